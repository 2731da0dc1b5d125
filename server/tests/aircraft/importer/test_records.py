from datetime import date

import pytest
from sqlalchemy import select

from dev.samples.registry import load_sample_registry
from tailscope.aircraft.models import AircraftModel, Registration
from tests.aircraft.archive_builder import build_files


def test_imported_registration_is_served_with_the_release_date(import_files, client):
    result = import_files(build_files())

    body = client.get("/aircraft/N734AB").json()
    assert result.exit_code == 0
    assert (body["make"], body["model"], body["marketingName"]) == ("Cessna", "172N", "Skyhawk")
    assert body["dataset"]["sourceDate"] == "2026-10-26"
    assert body["registration"] == {
        "tailNumber": "N734AB",
        "serialNumber": "17268921",
        "year": 1977,
        "status": "valid",
        "ownerType": "llc",
        "airworthinessClass": "standard",
        "modeSCode": "A9D9E9",
        "expirationDate": "2031-08-31",
        "cancellationDate": None,
        "lastActionDate": "2024-08-12",
    }


@pytest.mark.parametrize(
    ("column", "value", "attribute", "expected"),
    [
        ("YEAR MFR", "0000", "year", None),
        ("YEAR MFR", "", "year", None),
        ("ENG MFR MDL", "99999", "engine_code", None),
        ("TYPE REGISTRANT", "", "owner_type", None),
        ("TYPE REGISTRANT", "6", "owner_type", "other"),
        ("STATUS CODE", "7", "status", "sale_reported"),
        ("STATUS CODE", "29", "status", "expired"),
        ("STATUS CODE", "Q", "status", "unknown"),
        ("EXPIRATION DATE", "20310231", "expiration_date", None),
    ],
)
def test_column_value_is_decoded(import_files, session, column, value, attribute, expected):
    import_files(build_files(current=[{column: value}]))

    assert getattr(session.get(Registration, "N734AB"), attribute) == expected


@pytest.mark.parametrize(("model", "expected"), [("0-320 SERIES", None), ("O-360-A4M", 180)])
def test_only_a_specific_engine_has_horsepower(import_files, session, model, expected):
    import_files(build_files(engines=[{"MODEL": model}]))

    assert session.get(Registration, "N734AB").engine.horsepower == expected


@pytest.mark.parametrize("numbers", [["1", "734AB"], ["9", "734AB"]], ids=["sorted", "unsorted"])
def test_reassigned_number_shows_its_current_aircraft(import_files, session, numbers):
    rows = [{"N-NUMBER": number, "CANCEL-DATE": "20260101"} for number in numbers]

    import_files(build_files(deregistered=rows))

    assert session.get(Registration, "N734AB").serial_number == "17268921"


@pytest.mark.parametrize("other_rows", [[], [{"N-NUMBER": "1"}]], ids=["sorted", "unsorted"])
def test_unused_number_shows_its_latest_deregistered_aircraft(import_files, session, other_rows):
    rows = [{"CANCEL-DATE": value} for value in ("19800101", "20120612", "", "19990101")]
    rows[2:2] = other_rows

    import_files(build_files(deregistered=rows))

    registration = session.get(Registration, "N900XY")
    assert (registration.status, registration.cancellation_date) == (
        "deregistered",
        date(2012, 6, 12),
    )


def test_superseded_record_does_not_describe_its_model(import_files, session):
    rows = [
        {"N-NUMBER": "734AB", "YEAR-MFR": "1950"},
        {"YEAR-MFR": "1951", "CANCEL-DATE": "19600101"},
        {"YEAR-MFR": "1979"},
    ]

    import_files(build_files(deregistered=rows))

    model = session.get(AircraftModel, "cessna-172n")
    assert (model.year_from, model.year_to, model.registration_count) == (1977, 1979, 1)


def test_comma_and_multibyte_character_do_not_shift_columns(import_files, session):
    import_files(build_files(deregistered=[{"CITY-MAIL": "SÃO PAULO, SP"}]))

    assert session.get(Registration, "N900XY").cancellation_date == date(2012, 6, 12)


@pytest.mark.parametrize(
    "convert_file",
    [
        pytest.param(lambda name, data: (name, data.replace(b"\r\n", b"\n")), id="LF"),
        pytest.param(lambda name, data: (name, data[3:]), id="no BOM"),
        pytest.param(lambda name, data: (name, data + b"\r\n\r\n"), id="empty lines"),
        pytest.param(lambda name, data: (name, data.rstrip()), id="no final newline"),
        pytest.param(lambda name, data: (f"Registry/{name}", data), id="directory"),
    ],
)
def test_resaved_archive_gives_the_same_rows(import_files, list_tail_numbers, convert_file):
    import_files(dict(convert_file(name, data) for name, data in build_files().items()))

    assert list_tail_numbers() == ["N734AB", "N900XY"]


@pytest.mark.parametrize(
    ("difference", "attribute", "expected"),
    [({"TYPE-ACFT": "2"}, "aircraft_type", "balloon"), ({"NO-SEATS": "001"}, "seat_count", None)],
)
def test_homebuilt_takes_no_fact_from_another_of_the_same_name(
    import_files, session, difference, attribute, expected
):
    homebuilt = {"MFR": "DOE JOHN Q", "MODEL": "SPECIAL", "BUILD-CERT-IND": "1"}
    models = [homebuilt, homebuilt | difference | {"CODE": "05601AB"}]
    current = [{}, {"N-NUMBER": "8", "MFR MDL CODE": "05601AB"}]

    import_files(build_files(models=models, current=current))

    assert getattr(session.get(Registration, "N8").model, attribute) == expected


def test_make_spellings_merge_into_one_model_that_keeps_them(import_files, session):
    import_files(
        build_files(
            models=[{}, {"CODE": "2076601", "MFR": "TEXTRON AVIATION INC"}],
            current=[{}, {"N-NUMBER": "8", "MFR MDL CODE": "2076601", "YEAR MFR": "1980"}],
        )
    )

    model = session.scalars(select(AircraftModel)).one()
    assert (model.id, model.registration_count) == ("cessna-172n", 2)
    assert (model.year_from, model.year_to) == (1977, 1980)
    assert {code.registry_make for code in model.codes} == {"CESSNA", "TEXTRON AVIATION INC"}


@pytest.mark.parametrize(
    ("make", "model", "builder_certification", "airworthiness"),
    [
        ("QUILLFEATHER OSWALD T", "RV-7", "1", "42"),
        ("QUILLFEATHER", "QUILLFEATHER SPECIAL", "1", ""),
        ("QUILLFEATHER AVIATION LLC", "MODEL 1", "1", "42"),
        ("OSWALD QUILLFEATHER", "TRIKE", "2", "48A"),
        ("JOHN QUILLFEATHER", "PA-18-150", "0", "1N"),
    ],
)
def test_database_contains_no_owner_or_builder_name(
    import_files, data_directory, make, model, builder_certification, airworthiness
):
    import_files(
        build_files(
            models=[{"MFR": make, "MODEL": model, "BUILD-CERT-IND": builder_certification}],
            current=[{"CERTIFICATION": airworthiness, "SERIAL NUMBER": "QUILLFEATHER-1"}],
            deregistered=[],
        )
    )

    content = b"".join(path.read_bytes() for path in data_directory.glob("*.sqlite3*")).upper()
    assert b"N734AB" in content
    assert b"QUILLFEATHER" not in content
    assert b"LARKSPUR" not in content


def test_import_replaces_the_samples(import_files, list_tail_numbers, session, settings, client):
    load_sample_registry(session, settings)
    session.commit()
    assert client.get("/search?q=archer").json()["modelCount"] == 1

    import_files(build_files())

    body = client.get("/search?q=archer").json()
    assert (body["modelCount"], body["dataset"]["state"]) == (0, "outdated")
    assert list_tail_numbers() == ["N734AB", "N900XY"]


def test_samples_never_replace_an_import(import_files, list_tail_numbers, session, settings):
    import_files(build_files())

    load_sample_registry(session, settings)

    assert list_tail_numbers() == ["N734AB", "N900XY"]
