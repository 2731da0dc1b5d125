"""Runs the real `tailscope serve` on the loopback interface, with a mock of every data source."""

import os
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2
import pytest

from benchmarks.harness import find_free_port, wait_until_ready
from benchmarks.traffic import run_replay_feed
from tailscope.settings import ServerSettings


@dataclass(frozen=True)
class Server:
    process: subprocess.Popen
    client: httpx2.Client
    environment: dict[str, str]
    log_path: Path


@pytest.fixture(scope="session")
def mock_source_url():
    with run_replay_feed() as feed:
        yield feed.url


@pytest.fixture(scope="session")
def run_server(mock_source_url, tmp_path_factory):
    @contextmanager
    def run_server_process(settings, python=sys.executable):
        port = find_free_port()
        log_path = tmp_path_factory.mktemp("logs") / "server.log"
        environment = {
            **{name: os.environ[name] for name in os.environ if not name.startswith("TAILSCOPE_")},
            "TAILSCOPE_DATA_DIRECTORY": str(settings.data_directory),
            "TAILSCOPE_SECRET_KEY": settings.secret_key.get_secret_value(),
            "TAILSCOPE_REGISTRY_URL": mock_source_url,
            "TAILSCOPE_DRS_URL": mock_source_url,
            "TAILSCOPE_TRAFFIC_FEED_URL": mock_source_url + "/{lat}/{lon}",
            # The server has to ignore this, or each worker would run the daily imports.
            "WEB_CONCURRENCY": "4",
        }
        command = [python, "-m", "tailscope", "serve", "--port", str(port)]
        with (
            log_path.open("w") as log,
            subprocess.Popen(
                command, cwd=log_path.parent, env=environment, stdout=log, stderr=log
            ) as process,
            httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=60) as client,
        ):
            try:
                wait_until_ready(client)
                yield Server(process, client, environment, log_path)
            finally:
                process.kill()

    return run_server_process


@pytest.fixture(scope="session")
def server(run_server, tmp_path_factory):
    settings = ServerSettings(data_directory=tmp_path_factory.mktemp("data"), secret_key="k" * 32)
    with run_server(settings) as server:
        yield server
