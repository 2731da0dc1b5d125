import pytest

from tailscope.directives.drs.documents import DrsFinalRule, convert_document
from tests.directives.factories import build_document


def build_row(number="2011-10-09", **fields):
    return convert_document(DrsFinalRule.model_validate(build_document(number, **fields)))


@pytest.mark.parametrize(
    "fields",
    [
        {"Action": "Final rule; removal."},
        {"Action": "Final rule; removal; request for comments."},
        {"RegulatoryText": "This rescission is effective July 6, 2004."},
        {"number": "99-05-13 R1 WD"},
        {"Subject": "Rescinds AD 97-06-13."},
        {"title": "(Rescission) Airworthiness Directives; Bell Helicopters"},
    ],
)
def test_recognizes_a_rescission_notice(fields):
    assert build_row(**fields)["is_rescission_notice"] is True


@pytest.mark.parametrize(
    "fields",
    [
        {"Subject": "Removal of the fuel placard"},
        {"Subject": "Removes AD 97-06-13 and requires a new inspection"},
        {"Action": "Final rule; removal of a compliance date."},
        {"RegulatoryText": "The FAA amends 39.13 by removing AD 87-20-03 and adding a new AD."},
        {"Summary": "EASA has since rescinded its own directive."},
        {"Action": "Final rule; removal.", "RegulatoryText": "Comply with this AD in 30 days."},
    ],
)
def test_similar_wording_is_not_a_rescission(fields):
    assert build_row(**fields)["is_rescission_notice"] is False


@pytest.mark.parametrize(
    ("product_types", "expected"),
    [
        (["Propeller"], ["propeller"]),
        (["Appliance", "Engine"], ["engine", "appliance"]),
        (None, ["aircraft", "engine", "propeller", "appliance"]),
    ],
)
def test_reads_kinds(product_types, expected):
    assert build_row(ProductType=product_types)["kinds"] == expected


@pytest.mark.parametrize(("number", "expected"), [("2024-02-50", False), ("2024-02-51", True)])
def test_emergency_numbers_start_at_51(number, expected):
    assert build_row(number)["is_emergency"] is expected


def test_placeholders_become_null():
    row = build_row(DocketNo="Unknown", Make=["_EMPTY_"], Model=None)

    assert (row["docket"], row["makes"], row["models"]) == (None, [], [])


def test_title_replaces_a_missing_subject():
    assert build_row(Subject=None)["subject"] == "Cessna Airplanes"


def test_document_url_must_be_https():
    assert build_row(documentURL="file:///directive.pdf")["document_url"] is None


@pytest.mark.parametrize(
    ("changes", "is_same"),
    [
        ({"docLastModifiedDate": "2026-12-01T00:00:00.000Z"}, True),
        ({"RegulatoryText": r"Inspect \n\tthe rails."}, True),
        ({"Model": ["172n", "172M"]}, True),
        ({"RegulatoryText": "Replace the rails."}, False),
        ({"Model": ["172M", "172N", "172P"]}, False),
        ({"effectiveDate": "2011-07-01"}, False),
    ],
)
def test_hash_changes_only_with_the_content(changes, is_same):
    fields = {"RegulatoryText": "Inspect the rails.", "Model": ["172M", "172N"]}

    hashes = {build_row(**fields)["source_hash"], build_row(**fields | changes)["source_hash"]}

    assert (len(hashes) == 1) is is_same
