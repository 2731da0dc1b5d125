"""Selects one airframe's headline figures from a catalog entry."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

from pydantic.alias_generators import to_camel

from tailscope.catalog.certificates import CatalogModel, SecondaryRecord, TypicalFigures
from tailscope.catalog.loader import CatalogEntry
from tailscope.catalog.schemas import (
    AircraftFigures,
    ConditionalValue,
    EngineLimit,
    FigureSource,
    SourceKind,
)
from tailscope.catalog.serials import includes_serial
from tailscope.catalog.tables import HandbookTable

TABLE_KIND_ORDER = ("takeoff", "climb", "cruise", "landing")
TYPICAL_FIGURE_NAMES = {"cruise_kt", "stall_kt", "range_nm", "ceiling_ft", "empty_weight_lb"}
# The registry gives the year of manufacture, which can differ from the model year by one.
MODEL_YEAR_TOLERANCE = 1

Value = TypeVar("Value", bound=ConditionalValue)
# Values by field name of AircraftFigures.
Fields = dict[str, Any]


def matches_serial(model: CatalogModel, serials: str | None, serial: str | None) -> bool:
    """Return True if `serials` includes `serial`, or if either is absent."""
    return not serials or not serial or includes_serial(serials, serial, model.serial_format)


def select_value(model: CatalogModel, values: Sequence[Value], serial: str | None) -> Value:
    """Return the first value that holds for `serial`, or else the first of all."""
    return next((item for item in values if matches_serial(model, item.serials, serial)), values[0])


def join_conditions(*conditions: str | None) -> str | None:
    text = ", ".join(filter(None, conditions))
    return text[:1].upper() + text[1:] or None


def describe_condition(value: ConditionalValue) -> str | None:
    return join_conditions(value.condition, value.serials and f"serials {value.serials}")


def select_certified_fields(model: CatalogModel, serial: str | None) -> Fields:
    engine = select_value(model, model.engine_limits, serial)
    weight = select_value(model, model.takeoff_weights, serial)
    fields: Fields = {
        "engine": engine.engine,
        "horsepower": engine.horsepower,
        "thrust_lb": engine.thrust_lb,
        "engine_condition": describe_condition(engine),
        "gross_weight_lb": weight.weight_lb,
        "gross_weight_condition": describe_condition(weight),
    }
    if model.fuel_capacities:
        fuel = select_value(model, model.fuel_capacities, serial)
        fields["fuel_gal"] = fuel.usable_gal or fuel.total_gal or fuel.unspecified_gal
        fields["fuel_basis"] = (
            "usable" if fuel.usable_gal else "total" if fuel.total_gal else "unspecified"
        )
        fields["fuel_condition"] = describe_condition(fuel)
    return fields


def count_years_outside(typical: TypicalFigures, year: int | None) -> int:
    if typical.model_years is None or year is None:
        return 0
    first_year, last_year = typical.model_years
    return max(first_year - year, year - last_year, 0)


def select_typical(
    model: CatalogModel, gross_weight_lb: int, *, serial: str | None, year: int | None
) -> TypicalFigures:
    """Select by serial, then by the airframe's gross weight, then by the nearest model years."""
    candidates = sorted(
        model.typical,
        key=lambda item: (item.gross_weight_lb != gross_weight_lb, count_years_outside(item, year)),
    )
    return select_value(model, candidates, serial)


def describe_model_years(first_year: int, last_year: int) -> str:
    return f"{first_year} model" if first_year == last_year else f"{first_year}–{last_year} models"


def build_typical_fields(
    model: CatalogModel,
    typical: TypicalFigures,
    gross_weight_lb: int,
    *,
    serial: str | None,
    year: int | None,
) -> Fields:
    fields = typical.model_dump(include=TYPICAL_FIGURE_NAMES)
    has_other_weight = typical.gross_weight_lb != gross_weight_lb
    if (
        has_other_weight
        or count_years_outside(typical, year) > MODEL_YEAR_TOLERANCE
        or not matches_serial(model, typical.serials, serial)
    ):
        # Another version's empty weight would give a wrong useful load.
        del fields["empty_weight_lb"]
    version = f"{typical.gross_weight_lb:,} lb version" if has_other_weight else None
    years = describe_model_years(*typical.model_years) if typical.model_years else None
    return fields | {"typical_condition": join_conditions(typical.condition, years, version)}


def build_production_fields(model: CatalogModel) -> Fields:
    if model.production is None:
        return {}
    return {
        "year_from": model.production.year_from,
        "year_to": model.production.year_to,
        "year_basis": "production",
    }


def is_primary_rating(limit: EngineLimit, model: CatalogModel) -> bool:
    """Each engine's highest rating is listed first."""
    first_limit = next(item for item in model.engine_limits if item.engine == limit.engine)
    return limit.rating == first_limit.rating


def find_common_horsepower(model: CatalogModel) -> int | None:
    """Return the takeoff horsepower of the model's engines, or None if it differs between them."""
    ratings_hp = {
        limit.horsepower
        for limit in model.engine_limits
        if limit.horsepower and is_primary_rating(limit, model)
    }
    if not ratings_hp and model.published:
        return model.published.horsepower
    return ratings_hp.pop() if len(ratings_hp) == 1 else None


def build_summary_fields(model: CatalogModel) -> Fields:
    return build_production_fields(model) | {"horsepower": find_common_horsepower(model)}


def list_tables(entry: CatalogEntry, serial: str | None) -> list[HandbookTable]:
    """Return the tables for `serial`, or all of the model's if it is None."""
    tables = [item for item in entry.tables if matches_serial(entry.model, item.serials, serial)]
    return sorted(tables, key=lambda table: TABLE_KIND_ORDER.index(table.kind))


def add_missing_fields(
    figures: AircraftFigures, fields: Fields, kind: SourceKind, title: str
) -> None:
    """Set each field that `figures` lacks, and credit the source with those that are figures."""
    for name, value in fields.items():
        if value is None or name in figures.model_fields_set:
            continue
        setattr(figures, name, value)
        if name.endswith(("_condition", "_basis")):
            continue
        source = next((source for source in figures.sources if source.title == title), None)
        if source is None:
            source = FigureSource(kind=kind, title=title, figures=[])
            figures.sources.append(source)
        source.figures.append(to_camel(name))


def build_figures(
    entry: CatalogEntry, source_titles: Mapping[str, str], *, serial: str | None, year: int | None
) -> AircraftFigures:
    """Merge the sources in order of precedence, starting with the data sheet."""
    model, sheet = entry.model, entry.certificate.sheet
    figures = AircraftFigures(
        fuel_kind=model.fuel_kind,
        has_performance_tables=bool(list_tables(entry, serial)),
        sources=[],
    )

    def add_secondary_fields(record: SecondaryRecord, fields: Fields) -> None:
        add_missing_fields(figures, fields, "typical", source_titles[record.source])

    if sheet:
        figures.tcds_id = entry.certificate.number
        title = (
            f"FAA type certificate data sheet {figures.tcds_id}, "
            f"revision {sheet.revision} ({sheet.revision_date.year})"
        )
        add_missing_fields(
            figures, select_certified_fields(model, serial), "type_certificate", title
        )
    for record in filter(None, (model.published, model.dimensions)):
        add_secondary_fields(record, record.model_dump(exclude={"source"}))
    if model.typical and (gross_weight_lb := figures.gross_weight_lb):
        typical = select_typical(model, gross_weight_lb, serial=serial, year=year)
        fields = build_typical_fields(model, typical, gross_weight_lb, serial=serial, year=year)
        add_secondary_fields(typical, fields)
    if model.production:
        add_secondary_fields(model.production, build_production_fields(model))
        # For a model still in production, an explicit null replaces the fleet's last year.
        figures.year_to = model.production.year_to
    if figures.fuel_gal and figures.fuel_basis is None:
        figures.fuel_basis = "unspecified"
    return figures
