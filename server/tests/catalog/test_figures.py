import pytest

from tailscope.catalog.figures import find_common_horsepower
from tests.catalog.factories import get_entry, get_figures


@pytest.mark.parametrize(
    ("model_id", "serial", "expected_lb"),
    [
        ("cirrus-sr20", "1147", 2900),
        ("cirrus-sr20", "1148", 3000),
        ("cirrus-sr20", "1878", 3050),
        ("cirrus-sr20", "2220", 3150),
        ("cirrus-sr20", "2338", 3050),
        ("cirrus-sr22", "3914", 3400),
        ("cirrus-sr22", "3915", 3600),
        ("beech-a36", "E-1945", 3600),
        ("beech-a36", "E-1946", 3650),
        ("piper-pa28140", "28-20939", 1950),
        ("piper-pa28140", "28-7125001", 2150),
        ("piper-pa28161", "28-7716001", 2325),
        ("piper-pa28161", "2842001", 2440),
        ("mooney-m20j", "24-1686-14", 2740),
        ("mooney-m20j", "243220", 2900),
        ("piper-j3c65", "2357A", 1220),
        ("piper-j3c65", "2357", 1100),
        ("piper-j3c65", "8277-22", 1170),
        ("piper-j3c65", "43-1232", 1100),
        ("aeronca-7gcbc", "1210-80", 1650),
        ("aeronca-7gcbc", "1200-94", 1800),
        ("aeronca-7gcbc", "13502003", 1800),
        ("aeronca-7gcaa", "460-74", 1650),
        ("aeronca-7ec", "7EC-704", 1450),
        ("aeronca-7ec", "705", 1500),
        ("aeronca-7ec", "1010-2007", 1320),
        ("aeronca-7ec", "7AC-4291", 1450),
        ("aeronca-7fc", "428", 1500),
    ],
)
def test_gross_weight_follows_the_serial(model_id, serial, expected_lb):
    assert get_figures(get_entry(model_id), serial=serial).gross_weight_lb == expected_lb


def test_engine_follows_the_serial():
    figures = get_figures(get_entry("cirrus-sr20"), serial="2500")

    assert (figures.engine, figures.horsepower) == ("Lycoming IO-390-C3B6", 215)


@pytest.mark.parametrize("serial", [None, "UNKNOWN"])
def test_figure_for_an_unknown_serial_names_its_serials(serial):
    figures = get_figures(get_entry("cirrus-sr22"), serial=serial)

    assert figures.gross_weight_lb == 3400
    assert figures.gross_weight_condition == "Serials 0002 through 3914"


def test_figure_that_depends_on_category_names_the_category():
    figures = get_figures(get_entry("cessna-172n"))

    assert figures.gross_weight_condition == "Normal category, landplane"


@pytest.mark.parametrize(
    ("model_id", "expected"),
    [
        ("cessna-172s", (53, "usable")),
        ("piper-pa31350", (192, "total")),
        ("piper-pa28181", (50, "unspecified")),
    ],
)
def test_fuel_states_its_basis(model_id, expected):
    figures = get_figures(get_entry(model_id))

    assert (figures.fuel_gal, figures.fuel_basis) == expected


@pytest.mark.parametrize(
    ("year", "expected"),
    [
        (None, (115, "1973–1975 models")),
        (1972, (115, "1973–1975 models")),
        (1976, (119, "1976 model")),
    ],
)
def test_typical_figures_are_those_of_the_nearest_model_years(year, expected):
    figures = get_figures(get_entry("cessna-172m"), year=year)

    assert (figures.cruise_kt, figures.typical_condition) == expected


def test_typical_figures_follow_the_serial():
    figures = get_figures(get_entry("piper-pa32r301"), serial="3246100")

    assert figures.typical_condition == "Saratoga II HP"


def test_empty_weight_of_another_version_is_withheld():
    figures = get_figures(get_entry("cirrus-sr22"), serial="4000")

    assert (figures.empty_weight_lb, figures.typical_condition) == (None, "3,400 lb version")


@pytest.mark.parametrize(
    ("model_id", "serial", "year", "expected_lb"),
    [
        ("piper-pa28181", "28-7690001", 1975, 1416),
        ("piper-pa28181", "2881100", None, None),
        ("piper-pa32260", "32-100", 1965, None),
    ],
)
def test_empty_weight_is_limited_to_its_serials_and_years(model_id, serial, year, expected_lb):
    assert get_figures(get_entry(model_id), serial=serial, year=year).empty_weight_lb == expected_lb


@pytest.mark.parametrize(
    ("model_id", "serial", "expected"),
    [
        ("cessna-182p", "18262251", (56, None)),
        ("cessna-r182", "R18200583", (56, None)),
        ("cessna-r182", "R18200584", (88, 845)),
    ],
)
def test_range_published_for_larger_tanks_is_absent(model_id, serial, expected):
    figures = get_figures(get_entry(model_id), serial=serial)

    assert (figures.fuel_gal, figures.range_nm) == expected


def test_figure_that_the_sheet_lacks_is_credited_to_its_secondary_source():
    figures = get_figures(get_entry("diamond-da40"))

    assert figures.horsepower == 180
    assert [item.kind for item in figures.sources if "horsepower" in item.figures] == ["typical"]


def test_model_without_a_sheet_has_only_secondary_sources():
    figures = get_figures(get_entry("beech-b200"))

    assert (figures.gross_weight_lb, figures.tcds_id) == (12500, None)
    assert {source.kind for source in figures.sources} == {"typical"}


@pytest.mark.parametrize(
    ("serial", "expected"), [(None, True), ("2220", True), ("2338", False), ("2339", True)]
)
def test_tables_are_offered_only_for_their_serials(serial, expected):
    assert get_figures(get_entry("cirrus-sr20"), serial=serial).has_performance_tables is expected


@pytest.mark.parametrize(
    ("model_id", "expected_hp"),
    [
        ("cessna-172n", 160),
        ("cessna-t210n", 310),
        ("beech-v35b", 285),
        ("cirrus-sr20", None),
        ("cessna-172r", None),
        ("robinson-r44", None),
    ],
)
def test_summary_has_horsepower_only_if_it_holds_for_every_airframe(model_id, expected_hp):
    assert find_common_horsepower(get_entry(model_id).model) == expected_hp
