import os
import socket
import subprocess
import sys
from unittest.mock import Mock

from tailscope.scan.ocr import load_engine


def test_importing_the_application_does_not_import_the_engine():
    script = "import sys, tailscope.app; print({'rapidocr', 'onnxruntime'} & set(sys.modules))"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "set()"


def test_the_engine_loads_without_a_download_or_telemetry(monkeypatch):
    resolve_host = Mock(side_effect=OSError)
    monkeypatch.setattr(socket, "getaddrinfo", resolve_host)
    monkeypatch.delenv("ORT_DISABLE_TELEMETRY", raising=False)
    load_engine.cache_clear()

    load_engine()

    resolve_host.assert_not_called()
    assert os.environ["ORT_DISABLE_TELEMETRY"] == "1"
