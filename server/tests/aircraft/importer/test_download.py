from http.server import BaseHTTPRequestHandler
from typing import NamedTuple

import pytest

from tailscope.aircraft.importer.download import download_archive
from tests.aircraft.archive_builder import build_files, write_archive
from tests.aircraft.factories import create_registration
from tests.http_server import run_http_server


class Reply(NamedTuple):
    status_code: int
    body: bytes = b""
    missing_byte_count: int = 0


class RegistryHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.user_agents.append(self.headers["User-Agent"])
        reply = self.server.replies.pop(0)
        self.send_response_only(reply.status_code)
        self.send_header("Content-Length", str(len(reply.body) + reply.missing_byte_count))
        self.end_headers()
        self.wfile.write(reply.body)


@pytest.fixture(autouse=True)
def mock_server(import_settings, monkeypatch):
    monkeypatch.setattr(download_archive.retry, "sleep", lambda _seconds: None)
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with run_http_server(RegistryHandler) as server:
        server.user_agents = []
        import_settings["registry_url"] = f"http://127.0.0.1:{server.server_port}/archive.zip"
        yield server


@pytest.fixture
def archive_bytes(archive_path):
    return write_archive(archive_path, build_files()).read_bytes()


def test_download_sends_the_configured_user_agent(
    mock_server, import_settings, run_import, archive_bytes, list_tail_numbers
):
    import_settings["user_agent"] = "Example/2.0 (test)"
    mock_server.replies = [Reply(200, archive_bytes)]

    run_import()

    assert mock_server.user_agents == ["Example/2.0 (test)"]
    assert list_tail_numbers() == ["N734AB", "N900XY"]


def test_unavailable_server_and_dropped_connection_are_retried(
    mock_server, run_import, archive_bytes, list_tail_numbers
):
    dropped_reply = Reply(200, archive_bytes[:100], missing_byte_count=900)
    mock_server.replies = [Reply(503), dropped_reply, Reply(200, archive_bytes)]

    run_import()

    assert list_tail_numbers() == ["N734AB", "N900XY"]


@pytest.mark.parametrize(
    ("reply", "attempt_count", "expected"),
    [
        (Reply(403), 1, "set TAILSCOPE_USER_AGENT"),
        (Reply(404), 1, "answered HTTP 404"),
        (Reply(503), 4, "answered HTTP 503"),
        (Reply(200, b"<html>Maintenance</html>"), 1, "did not send a ZIP archive"),
    ],
)
def test_failed_download_is_named_and_keeps_the_previous_data(
    mock_server, run_import, session, list_tail_numbers, reply, attempt_count, expected
):
    create_registration(session, "N12345")
    session.commit()
    mock_server.replies = [reply] * 10

    result = run_import()

    assert result.exit_code == 1
    assert expected in result.stderr
    assert len(mock_server.user_agents) == attempt_count
    assert list_tail_numbers() == ["N12345"]
