import pytest

from tailscope.catalog.loader import CatalogError, load_catalog
from tailscope.catalog.tables import expand_table

CERTIFICATE = """
number = "T1"
makes = ["Example", "Example Two"]
sheet = { revision = 1, revision_date = 2020-01-01, holder = "Example Inc." }

[[models]]
model = "X-1"
aliases = ["X-1A"]
sections = ["I"]
certification_basis = "CAR 3."
engine_limits = [{ engine = "E-1", horsepower = 100, rpm = 2500 }]
weight_limits = [{ weight_lb = 1500, serials = "1 through 99" }]
dimensions = { source = "brochure", span_ft = 30 }
"""
TABLE = """
id = "x1_takeoff"
certificate = "T1"
model = 'X-1'
applicability = "Example X-1"
kind = "takeoff"
title = "Takeoff distance"
handbook = "X-1 handbook"
conditions = ["Flaps up"]
row_axes = ["weight_lb", "pressure_altitude_ft"]
column_axis = "temperature_c"
columns = [0, 20]

[[outputs]]
name = "ground_roll"
label = "Ground roll"
unit = "ft"
rows = [[1500, 0, 700, "-"], [1300, 0, 500, 550], [1300, 1000, 600, 650]]
"""


def write_catalog(directory, old="", new=""):
    files = {
        "sources.toml": 'brochure = "Brochure"',
        "certificates/T1.toml": CERTIFICATE.replace(old, new),
        "tables/x1_takeoff.toml": TABLE.replace(old, new),
    }
    for name, text in files.items():
        (directory / name).parent.mkdir(exist_ok=True)
        (directory / name).write_text(text)
    return directory


def test_model_is_indexed_under_every_make_and_alias(tmp_path):
    catalog = load_catalog(write_catalog(tmp_path))

    expected_ids = {"example-x1", "example-x1a", "example-two-x1", "example-two-x1a"}
    assert set(catalog.entries_by_model_id) == expected_ids


def test_table_expands_to_ascending_axes_with_null_for_blank_cells_and_missing_rows(tmp_path):
    table = expand_table(load_catalog(write_catalog(tmp_path)).entries[0].tables[0])

    assert [axis.values for axis in table.axes] == [[1300, 1500], [0, 1000], [0, 20]]
    assert table.outputs[0].values == [500, 550, 600, 650, 700, None, None, None]


@pytest.mark.parametrize(
    ("old", "new", "expected_message"),
    [
        ("horsepower =", "horse_power =", r"(?s)T1\.toml.*horse_power"),
        ("[[models]]", "[[models]", r"T1\.toml"),
        ("1 through 99", "1 to 99", r"(?s)T1\.toml.*serials"),
        ("weight_lb = 1500", 'kind = "ramp", weight_lb = 1500', "takeoff_weights is required"),
        ("aliases =", 'serial_format = "[0-9]+"\naliases =', "no group named number"),
        ("sheet = {", "# {", r"sections is not allowed without a \[sheet\]"),
        ('"brochure"', '"magazine"', "sources.toml has no key 'magazine'"),
        ("'X-1'", "'X-2'", "T1 has no model X-2"),
        ("500, 550", "500", "has 3 values, expected 4"),
        ("1300, 1000", "1300, 0", "repeats a row"),
    ],
)
def test_invalid_file_is_reported_with_its_cause(tmp_path, old, new, expected_message):
    with pytest.raises(CatalogError, match=expected_message):
        load_catalog(write_catalog(tmp_path, old, new))


def test_model_in_two_certificates_is_rejected(tmp_path):
    write_catalog(tmp_path)
    (tmp_path / "certificates/T2.toml").write_text(CERTIFICATE.replace("T1", "T2"))

    with pytest.raises(CatalogError, match="example-x1 belongs to two models"):
        load_catalog(tmp_path)
