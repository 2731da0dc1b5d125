import json
import os
import subprocess
import sys
from datetime import date

import pytest

from dev.samples.directives import load_sample_directives
from tailscope.datasets.models import Dataset
from tests.commands import build_environment
from tests.directives.factories import add_directive, build_document, write_pages
from tests.directives.importing import build_import_settings, list_numbers, run_import

NUMBERS = ["2020-01-01", "2020-01-02", "2020-01-03", "2020-01-04", "2020-01-05"]
SECOND_PAGE_NAME = "ADFRAWD-00002.json"


@pytest.fixture
def pages_directory(tmp_path):
    return write_pages(tmp_path / "pages", list(map(build_document, NUMBERS)), page_size=2)


def edit_page(change_page):
    def rewrite_file(path):
        page = json.loads(path.read_text())
        change_page(page)
        path.write_text(json.dumps(page))

    return rewrite_file


def test_imports_every_page_and_deletes_unlisted_directives(
    data_directory, pages_directory, session
):
    add_directive(session, "99-01-01")

    result = run_import(data_directory, pages_directory)

    assert "Imported 5 directives" in result.output
    assert list_numbers(session) == NUMBERS


def test_replaces_the_samples(data_directory, pages_directory, session, settings):
    load_sample_directives(session, settings)
    session.commit()

    run_import(data_directory, pages_directory)

    assert list_numbers(session) == NUMBERS
    assert session.get(Dataset, "directives", populate_existing=True).is_sample is False


def test_source_date_is_that_of_the_newest_final_rule(data_directory, tmp_path, session):
    emergency = build_document(
        "2026-18-51", document_type="ADFREAD", docLastModifiedDate="2026-09-05T15:00:00.000Z"
    )

    run_import(data_directory, write_pages(tmp_path / "pages", [build_document()], [emergency]))

    assert session.get(Dataset, "directives").source_date == date(2026, 8, 30)


def test_skips_a_note_that_is_not_a_directive(data_directory, tmp_path, session):
    documents = [build_document("00-00-00"), build_document("2011-10-09")]

    run_import(data_directory, write_pages(tmp_path / "pages", documents))

    assert list_numbers(session) == ["2011-10-09"]


def test_listing_with_a_repeated_document_deletes_nothing(data_directory, tmp_path, session):
    add_directive(session, "99-01-01")

    run_import(data_directory, write_pages(tmp_path / "pages", [build_document()] * 2))

    assert list_numbers(session) == ["99-01-01", "2011-10-09"]


@pytest.mark.parametrize(
    ("damage_file", "expected_cause"),
    [
        (lambda path: path.unlink(), "No such file"),
        (lambda path: path.write_bytes(path.read_bytes()[:300]), "is truncated or is not JSON"),
        (lambda path: path.write_text("[]"), "field (root)"),
        (edit_page(lambda page: page["documents"].pop()), "has 1 documents, expected 2"),
        (edit_page(lambda page: page.pop("summary")), "field summary is missing"),
        (edit_page(lambda page: page["summary"].update(offset=0)), "has offset 0, expected 2"),
        (edit_page(lambda page: page["summary"].update(hasMoreItems=False)), "totalItems is 5"),
        (
            edit_page(lambda page: page["documents"][1].pop("drs:adfrawdModel")),
            "document 1: field drs:adfrawdModel is missing",
        ),
        (
            edit_page(lambda page: page["documents"][0].update({"drs:status": "Active"})),
            "field drs:status is 'Active'",
        ),
    ],
)
def test_damaged_page_keeps_the_previous_data(
    data_directory, pages_directory, session, damage_file, expected_cause
):
    add_directive(session, "99-01-01")
    damage_file(pages_directory / SECOND_PAGE_NAME)

    result = run_import(data_directory, pages_directory)

    assert result.exit_code == 1
    assert expected_cause in result.stderr
    assert list_numbers(session) == ["99-01-01"]


def test_too_small_a_source_keeps_the_previous_data(data_directory, pages_directory, session):
    add_directive(session, "99-01-01")

    result = run_import(data_directory, pages_directory, directives_min_row_count=6)

    assert "has 5 directives, expected at least 6" in result.stderr
    assert list_numbers(session) == ["99-01-01"]


@pytest.mark.skipif(not hasattr(os, "mkfifo"), reason="A named pipe suspends the import.")
def test_server_works_during_an_import_and_after_it_is_killed(
    data_directory, pages_directory, session, client, sign_in
):
    add_directive(session, "99-01-01")
    pipe_path = pages_directory / SECOND_PAGE_NAME
    pipe_path.unlink()
    os.mkfifo(pipe_path)
    command = [
        sys.executable,
        "-m",
        "tailscope",
        "import-directives",
        "--directory",
        pages_directory,
    ]
    environment = os.environ | build_environment(**build_import_settings(data_directory))

    # Opening the pipe blocks until the importer has written the first page and reads the second.
    with (
        subprocess.Popen(command, env=environment) as process,
        pipe_path.open("wb"),
    ):
        total_count = client.get("/directives").json()["totalCount"]
        profile_response = client.get("/me", headers=sign_in("pilot@example.com"))
        process.kill()

    assert (total_count, profile_response.status_code) == (1, 200)
    assert list_numbers(session) == ["99-01-01"]
