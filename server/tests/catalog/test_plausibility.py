"""Rules that every entry and table of the shipped catalog must satisfy."""

import re
from itertools import pairwise

import pytest

from tailscope.catalog.loader import get_catalog
from tailscope.catalog.serials import SERIAL_PATTERN
from tests.catalog.factories import get_figures

ENTRIES = get_catalog().entries
MODELS = [entry.model for entry in ENTRIES]
TABLES = [(entry, table) for entry in ENTRIES for table in entry.tables]
FUEL_LB_PER_GAL = {"avgas": 6.0, "jet": 6.7}
PILOT_WEIGHT_LB = 170


def list_serials(model):
    values = (*model.engine_limits, *model.weight_limits, *model.fuel_capacities, *model.typical)
    return {serial for item in values for serial in re.findall(SERIAL_PATTERN, item.serials or "")}


def list_variants(entry):
    """Return the figures for every serial and model year that the entry names."""
    model = entry.model
    years = {item.model_years[0] for item in model.typical if item.model_years}
    return [
        get_figures(entry, serial=serial, year=year)
        for serial in (None, *sorted(list_serials(model)))
        for year in (None, *sorted(years))
    ]


VARIANTS = [(entry.model.model, figures) for entry in ENTRIES for figures in list_variants(entry)]


@pytest.mark.parametrize(
    ("numerator", "denominator", "minimum", "maximum"),
    [
        ("empty_weight_lb", "gross_weight_lb", 0.45, 0.76),
        ("stall_kt", "cruise_kt", 0.18, 0.55),
        ("range_nm", "cruise_kt", 2, 8.5),
        ("gross_weight_lb", "horsepower", 7, 24),
        ("length_ft", "span_ft", 0.55, 1.0),
        ("height_ft", "length_ft", 0.24, 0.45),
    ],
)
def test_ratio_is_within_bounds(numerator, denominator, minimum, maximum):
    ratios = {
        (name, getattr(figures, numerator) / getattr(figures, denominator))
        for name, figures in VARIANTS
        if getattr(figures, numerator) and getattr(figures, denominator)
    }

    assert ratios
    assert [(name, ratio) for name, ratio in ratios if not minimum <= ratio <= maximum] == []


def test_ceiling_is_within_bounds():
    ceilings_ft = {(name, figures.ceiling_ft) for name, figures in VARIANTS if figures.ceiling_ft}

    assert [name for name, feet in ceilings_ft if not 10_000 <= feet <= 51_000] == []


def test_useful_load_covers_full_fuel_and_a_pilot():
    overloaded = {
        name
        for name, item in VARIANTS
        if item.empty_weight_lb
        and item.fuel_gal
        and item.empty_weight_lb + item.fuel_gal * FUEL_LB_PER_GAL[item.fuel_kind] + PILOT_WEIGHT_LB
        > item.gross_weight_lb
    }

    assert overloaded == set()


def test_each_figure_has_exactly_one_source():
    for name, figures in VARIANTS:
        body = figures.model_dump(by_alias=True, exclude_none=True)
        present = [key for key in body if key == "engine" or type(body[key]) in (int, float)]
        credited = [key for source in figures.sources for key in source.figures]

        assert sorted(credited) == sorted(present), name


def test_unlisted_serial_does_not_select_a_secondary_configuration():
    conditions = {
        entry.model.model: get_figures(entry, serial="UNKNOWN").gross_weight_condition or ""
        for entry in ENTRIES
    }

    pattern = re.compile("utility|seaplane|floatplane|amphibian", re.IGNORECASE)
    assert [name for name, text in conditions.items() if pattern.match(text)] == []


def test_listed_serials_match_the_serial_format():
    unmatched = [
        (model.model, serial)
        for model in MODELS
        for serial in list_serials(model)
        if model.serial_format and not model.serial_format.fullmatch(serial)
    ]

    assert unmatched == []


def test_usable_fuel_is_most_of_the_total():
    implausible = [
        model.model
        for model in MODELS
        for fuel in model.fuel_capacities
        if fuel.usable_gal and fuel.total_gal and not 0.75 < fuel.usable_gal / fuel.total_gal < 1
    ]

    assert implausible == []


@pytest.mark.parametrize("name", ["takeoff_weights", "fuel_capacities"])
def test_each_of_several_values_states_its_condition(name):
    unconditional = [
        model.model
        for model in MODELS
        if len(values := getattr(model, name)) > 1
        and not all(value.condition or value.serials for value in values)
    ]

    assert unconditional == []


def test_each_of_several_engines_states_its_condition():
    unconditional = [
        model.model
        for model in MODELS
        if len({limit.engine for limit in model.engine_limits}) > 1
        and not all(limit.condition or limit.serials for limit in model.engine_limits)
    ]

    assert unconditional == []


def test_typical_figures_describe_a_certified_weight():
    uncertified = [
        model.model
        for model in MODELS
        for typical in model.typical
        if model.takeoff_weights
        and typical.gross_weight_lb not in {limit.weight_lb for limit in model.takeoff_weights}
    ]

    assert uncertified == []


def test_production_ends_after_it_starts():
    periods = [(model.model, model.production) for model in MODELS if model.production]

    assert [name for name, item in periods if item.year_to and item.year_to < item.year_from] == []


def test_no_table_exceeds_the_certified_weight():
    for entry, table in TABLES:
        index = table.row_axes.index("weight_lb")
        table_lb = max(row[index] for output in table.outputs for row in output.rows)

        assert table_lb <= max(limit.weight_lb for limit in entry.model.takeoff_weights), table.id


def test_runway_distances_never_decrease_along_an_axis():
    runway_tables = [table for _, table in TABLES if table.kind in ("takeoff", "landing")]
    for table in runway_tables:
        for output in table.outputs:
            cells = {key: value for key, value in table.index_cells(output).items() if value}
            for index in range(len(table.row_axes) + 1):
                for lower, higher in pairwise(sorted({key[index] for key in cells})):
                    for key in (key for key in cells if key[index] == lower):
                        neighbor = (*key[:index], higher, *key[index + 1 :])
                        assert cells.get(neighbor, cells[key]) >= cells[key], (table.id, key)
