import subprocess
import sys

from benchmarks.harness import find_free_port


def test_second_server_on_the_same_data_directory_is_refused(server):
    command = [sys.executable, "-m", "tailscope", "serve", "--port", str(find_free_port())]

    result = subprocess.run(
        command, env=server.environment, capture_output=True, text=True, timeout=60
    )

    assert result.returncode == 1
    assert "Another `tailscope serve` is using" in result.stderr
