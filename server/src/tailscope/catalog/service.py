"""Catalog lookups for an aircraft of the registry."""

from tailscope.aircraft.service import Aircraft
from tailscope.catalog.figures import Fields, build_figures, build_summary_fields, list_tables
from tailscope.catalog.loader import CatalogEntry, get_catalog
from tailscope.catalog.schemas import PerformanceData, TypeData
from tailscope.catalog.tables import expand_table
from tailscope.errors import NotFoundError

CURRENT_SHEETS_URL = "https://drs.faa.gov/browse/TCDSMODEL/doctypeDetails"


def find_entry(aircraft: Aircraft) -> CatalogEntry | None:
    # A replica can carry a certificated model's name without conforming to its type design.
    if aircraft.certification == "amateur_built":
        return None
    return get_catalog().entries_by_model_id.get(aircraft.model.id)


def get_serial(aircraft: Aircraft) -> str | None:
    return aircraft.registration.serial_number if aircraft.registration else None


def get_summary_fields(model_id: str) -> Fields:
    """Return the fields of SummaryFigures that the catalog supplies, if any."""
    entry = get_catalog().entries_by_model_id.get(model_id)
    return build_summary_fields(entry.model) if entry else {}


def get_detail_fields(aircraft: Aircraft) -> Fields:
    """Return the fields of AircraftFigures that the catalog supplies, if any."""
    entry = find_entry(aircraft)
    if entry is None:
        return {}
    year = aircraft.registration.year if aircraft.registration else None
    source_titles = get_catalog().source_titles
    figures = build_figures(entry, source_titles, serial=get_serial(aircraft), year=year)
    return figures.model_dump(exclude_unset=True)


def get_type_data(aircraft: Aircraft) -> TypeData:
    entry = find_entry(aircraft)
    if entry is None or entry.certificate.sheet is None:
        raise NotFoundError("We have no type certificate data for this aircraft.")
    return TypeData(
        **entry.model.model_dump(include=set(TypeData.model_fields)),
        **entry.certificate.sheet.model_dump(),
        make=aircraft.model.make,
        tcds_id=entry.certificate.number,
        current_revision_url=CURRENT_SHEETS_URL,
    )


def get_performance_data(aircraft: Aircraft) -> PerformanceData:
    entry = find_entry(aircraft)
    tables = list_tables(entry, get_serial(aircraft)) if entry else []
    return PerformanceData(
        make=aircraft.model.make,
        model=aircraft.model.model,
        tables=[expand_table(table) for table in tables],
    )
