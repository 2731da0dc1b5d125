"""Selects one airframe's headline figures from a catalog entry."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

from pydantic.alias_generators import to_camel

from tailscope.catalog.certificates import CatalogModel, TypicalFigures
from tailscope.catalog.loader import CatalogEntry
from tailscope.catalog.schemas import AircraftFigures, CertifiedValue, FigureSource
from tailscope.catalog.serials import includes_serial
from tailscope.catalog.tables import HandbookTable

TABLE_KIND_ORDER = ("takeoff", "climb", "cruise", "landing")

Value = TypeVar("Value", bound=CertifiedValue)
# Values by field name of AircraftFigures.
Fields = dict[str, Any]


def select_value(values: Sequence[Value], serial: str | None) -> Value:
    """Return the first value that holds for `serial`, or else the first of all."""
    if serial:
        for value in values:
            if value.serials is None or includes_serial(value.serials, serial):
                return value
    return values[0]


def join_conditions(*conditions: str | None) -> str | None:
    text = ", ".join(filter(None, conditions))
    return text[:1].upper() + text[1:] or None


def describe_condition(value: CertifiedValue) -> str | None:
    return join_conditions(value.condition, value.serials and f"serials {value.serials}")


def select_certified_fields(model: CatalogModel, serial: str | None) -> Fields:
    engine = select_value(model.engine_limits, serial)
    weight = select_value([item for item in model.weight_limits if item.kind == "takeoff"], serial)
    fields: Fields = {
        "engine": engine.engine,
        "horsepower": engine.horsepower,
        "thrust_lb": engine.thrust_lb,
        "engine_condition": describe_condition(engine),
        "gross_weight_lb": weight.weight_lb,
        "gross_weight_condition": describe_condition(weight),
        "fuel_kind": model.fuel_kind,
    }
    if model.fuel_capacities:
        fuel = select_value(model.fuel_capacities, serial)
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


def select_typical(model: CatalogModel, gross_weight_lb: int, year: int | None) -> TypicalFigures:
    """Prefer the version with the airframe's gross weight, then the nearest model years."""
    return min(
        model.typical,
        key=lambda item: (item.gross_weight_lb != gross_weight_lb, count_years_outside(item, year)),
    )


def describe_model_years(first_year: int, last_year: int) -> str:
    return f"{first_year} model" if first_year == last_year else f"{first_year}–{last_year} models"


def build_typical_fields(typical: TypicalFigures, gross_weight_lb: int) -> Fields:
    fields = typical.model_dump(exclude={"source", "gross_weight_lb", "model_years"})
    version = None
    if typical.gross_weight_lb != gross_weight_lb:
        version = f"{typical.gross_weight_lb:,} lb version"
        # Another version's empty weight would give a wrong useful load.
        del fields["empty_weight_lb"]
    years = describe_model_years(*typical.model_years) if typical.model_years else None
    return fields | {"typical_condition": join_conditions(years, version)}


def build_production_fields(model: CatalogModel) -> Fields:
    if model.production is None:
        return {}
    return {
        "year_from": model.production.year_from,
        "year_to": model.production.year_to,
        "year_basis": "production",
    }


def build_summary_fields(model: CatalogModel) -> Fields:
    """A summary shows no condition, so it has horsepower only if every engine agrees."""
    rating = model.engine_limits[0].rating
    ratings_hp = {limit.horsepower for limit in model.engine_limits if limit.rating == rating}
    horsepower = ratings_hp.pop() if len(ratings_hp) == 1 else None
    return build_production_fields(model) | {"horsepower": horsepower}


def list_figure_names(fields: Fields) -> list[str]:
    return [
        to_camel(name)
        for name, value in fields.items()
        if value is not None and not name.endswith(("_condition", "_basis", "_kind"))
    ]


def list_tables(entry: CatalogEntry, serial: str | None) -> list[HandbookTable]:
    """Return the tables for `serial`, or all of the model's if it is None."""
    tables = [
        table
        for table in entry.tables
        if not (table.serials and serial) or includes_serial(table.serials, serial)
    ]
    return sorted(tables, key=lambda table: TABLE_KIND_ORDER.index(table.kind))


def build_figures(
    entry: CatalogEntry, source_titles: Mapping[str, str], *, serial: str | None, year: int | None
) -> AircraftFigures:
    certificate, model = entry.certificate, entry.model
    fields = select_certified_fields(model, serial)
    title = (
        f"FAA type certificate data sheet {certificate.number}, "
        f"revision {certificate.revision} ({certificate.revision_date.year})"
    )
    sources = [
        FigureSource(kind="type_certificate", title=title, figures=list_figure_names(fields))
    ]

    fields_by_source: dict[str, Fields] = {source: {} for source in source_titles}
    if model.typical:
        typical = select_typical(model, fields["gross_weight_lb"], year)
        fields_by_source[typical.source] |= build_typical_fields(typical, fields["gross_weight_lb"])
    if model.dimensions:
        fields_by_source[model.dimensions.source] |= model.dimensions.model_dump(exclude={"source"})
    if model.production:
        fields_by_source[model.production.source] |= build_production_fields(model)
    for source, source_fields in fields_by_source.items():
        if names := list_figure_names(source_fields):
            sources.append(FigureSource(kind="typical", title=source_titles[source], figures=names))
            fields |= source_fields

    return AircraftFigures(
        **fields,
        tcds_id=certificate.number,
        has_performance_tables=bool(list_tables(entry, serial)),
        sources=sources,
    )
