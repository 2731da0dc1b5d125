import json
from datetime import date, timedelta
from http.server import BaseHTTPRequestHandler
from urllib.parse import parse_qsl, urlsplit

import pytest
from tenacity import wait_none

from tailscope.datasets.models import Dataset
from tailscope.directives.drs.download import fetch_page
from tailscope.directives.models import Directive
from tests.directives.factories import add_directive, build_document, build_page
from tests.directives.importing import list_numbers, run_import
from tests.http_server import run_http_server

API_KEY = "test-api-key"


class MockDrsHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        status, body = self.server.faults.pop(0) if self.server.faults else self.build_reply()
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body.encode())

    def build_reply(self):
        if self.headers["x-api-key"] != API_KEY:
            return 403, ""
        url = urlsplit(self.path)
        query = dict(parse_qsl(url.query))
        self.server.date_filter = query.get("docLastModifiedDate")
        documents = [
            document
            for document in self.server.documents[url.path.removeprefix("/data-pull/")]
            if document["docLastModifiedDate"] > (self.server.date_filter or "")
        ]
        return 200, json.dumps(build_page(documents, offset=int(query["offset"]), page_size=2))

    def log_message(self, *_arguments):
        pass


@pytest.fixture
def drs(monkeypatch, clock):
    # With the system time, the start of a month would turn an incremental download into a full one.
    monkeypatch.setattr("tailscope.clock.get_system_time", clock)
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    monkeypatch.setattr(fetch_page.retry, "wait", wait_none())
    with run_http_server(MockDrsHandler) as server:
        server.faults = []
        server.documents = {
            "ADFRAWD": [build_document(f"2020-01-0{sequence}") for sequence in (1, 2, 3)],
            "ADFREAD": [build_document("2020-01-51", document_type="ADFREAD")],
        }
        yield server


@pytest.fixture
def run_download(drs, data_directory):
    url = f"http://127.0.0.1:{drs.server_port}/data-pull"
    return lambda api_key=API_KEY: run_import(data_directory, drs_url=url, drs_api_key=api_key)


def test_first_download_reads_every_page_of_both_types(run_download, session):
    run_download()

    assert list_numbers(session) == ["2020-01-01", "2020-01-02", "2020-01-03", "2020-01-51"]


def test_next_download_starts_an_hour_before_the_newest_document(run_download, drs):
    run_download()
    run_download()

    assert drs.date_filter == "2026-08-30T09:00:00.000Z"


def test_incremental_download_applies_changes_and_keeps_the_rest(run_download, drs, session):
    run_download()
    modified = {"docLastModifiedDate": "2026-09-02T00:00:00.000Z"}
    drs.documents["ADFRAWD"] = [
        build_document("2020-01-01", status="Historical", **modified),
        build_document("2026-18-01", SupersededAD=["2020-01-01"], **modified),
    ]

    run_download()

    assert len(list_numbers(session)) == 5
    assert session.get(Directive, "ADFRAWD-2020-01-01").superseded_by == "2026-18-01"
    assert session.get(Dataset, "directives").source_date == date(2026, 9, 2)


def test_download_without_changes_keeps_the_source_date(run_download, drs, session):
    run_download()
    drs.documents = {"ADFRAWD": [], "ADFREAD": []}

    assert run_download().exit_code == 0
    assert session.get(Dataset, "directives").source_date == date(2026, 8, 30)


def test_first_download_of_a_month_is_full(run_download, drs, session):
    run_download()
    session.get(Dataset, "directives").imported_at -= timedelta(days=31)
    session.commit()

    run_download()

    assert drs.date_filter is None


def test_retries_a_temporary_failure(run_download, drs, session):
    drs.faults = [(503, ""), (429, ""), (502, "")]

    run_download()

    assert len(list_numbers(session)) == 4


@pytest.mark.parametrize(
    ("fault", "expected_cause"),
    [
        ((403, ""), "status 403. Check TAILSCOPE_DRS_API_KEY"),
        ((503, ""), "status 503"),
        ((400, '{"errorMessage": "Invalid filter"}'), "Invalid filter"),
        ((200, '{"errorMessage": "Unknown type"}'), "an error from DRS: Unknown type"),
        ((200, "<html>Maintenance</html>"), "It starts with b'<html>"),
    ],
)
def test_fault_keeps_the_previous_data(run_download, drs, session, fault, expected_cause):
    add_directive(session, "99-01-01")
    drs.faults = [fault] * 4

    result = run_download()

    assert result.exit_code == 1
    assert expected_cause in result.stderr
    assert API_KEY not in result.output
    assert list_numbers(session) == ["99-01-01"]


def test_missing_key_names_the_setting(run_download):
    assert "TAILSCOPE_DRS_API_KEY is not set" in run_download(api_key="").stderr
