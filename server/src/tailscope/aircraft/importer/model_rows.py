"""Builds the rows of engines, model codes and models."""

from collections import Counter
from collections.abc import Iterable, Iterator, Mapping
from statistics import mode
from typing import Any, NamedTuple

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tailscope.aircraft.importer import codes
from tailscope.aircraft.importer.identification import ModelVariant
from tailscope.aircraft.importer.records import EngineRecord, ModelRecord
from tailscope.aircraft.models import Configuration, Registration
from tailscope.aircraft.naming.designs import find_design
from tailscope.aircraft.naming.engine_names import format_engine_name, is_engine_series
from tailscope.aircraft.naming.makes import get_public_spelling

# Owners report the year themselves, so this share at each end of a model's years is ignored.
YEAR_OUTLIER_SHARE = 0.02
REGISTRATION_COUNT = func.count().filter(Registration.status != "deregistered")

Row = dict[str, Any]


class Fleet(NamedTuple):
    """The registrations of one model."""

    registration_count: int
    years: list[int]
    engine_codes: list[str]


def parse_count(text: str) -> int | None:
    """The registry writes an unknown count or rating as zero."""
    return (int(text) or None) if text.isdecimal() else None


def build_engine_rows(records: Iterable[EngineRecord]) -> Iterator[Row]:
    for record in records:
        if record.code in codes.PLACEHOLDER_ENGINE_CODES:
            continue
        is_series = is_engine_series(record.model)
        yield {
            "code": record.code,
            "registry_make": record.make,
            "registry_model": record.model,
            "name": format_engine_name(record.make, record.model),
            "engine_type": codes.ENGINE_TYPES.get(record.engine_type),
            "horsepower": None if is_series else parse_count(record.horsepower),
            "thrust_lb": None if is_series else parse_count(record.thrust_lb),
        }


def infer_configuration(variant: ModelVariant) -> Configuration:
    """Return the configuration if the registry's columns determine it. They omit wing position."""
    aircraft_type = codes.AIRCRAFT_TYPES.get(variant.aircraft_type)
    engine_type = codes.ENGINE_TYPES.get(variant.engine_type)
    has_seats = parse_count(variant.seat_count) is not None
    if aircraft_type == "glider" or aircraft_type == "balloon":
        return aircraft_type
    if not has_seats and (
        variant.weight_class == codes.SMALL_UNMANNED_WEIGHT_CLASS or engine_type == "electric"
    ):
        return "drone"
    # Most amateur-built rotorcraft are gyroplanes.
    if aircraft_type == "rotorcraft" and variant.certification in ("type_certificated", "other"):
        return "helicopter"
    is_twin = aircraft_type == "multi_engine_airplane" and parse_count(variant.engine_count) == 2
    return "propeller_twin" if is_twin and engine_type in ("piston", "turboprop") else "unknown"


def build_model_row(variant: ModelVariant, fleet: Fleet) -> Row:
    design = find_design(variant.make, variant.model)
    marketing_name = design.marketing_name if design else None
    if marketing_name and marketing_name.upper() in variant.model.upper():
        marketing_name = None
    years = fleet.years
    outlier_count = int(len(years) * YEAR_OUTLIER_SHARE)
    return {
        "id": variant.model_id,
        "make": variant.make,
        "model": variant.model,
        "marketing_name": marketing_name,
        "family": design.family if design else None,
        "configuration": design.configuration if design else infer_configuration(variant),
        "certification": variant.certification,
        "aircraft_type": codes.AIRCRAFT_TYPES.get(variant.aircraft_type, "other"),
        "engine_type": codes.ENGINE_TYPES.get(variant.engine_type),
        "engine_count": parse_count(variant.engine_count),
        "seat_count": parse_count(variant.seat_count),
        "engine_code": mode(fleet.engine_codes) if fleet.engine_codes else None,
        "year_from": years[outlier_count] if years else None,
        "year_to": years[-1 - outlier_count] if years else None,
        "registration_count": fleet.registration_count,
    }


def build_model_rows(session: Session, variant_counts: Counter[ModelVariant]) -> Iterator[Row]:
    """Yield a row for each model that the inserted registrations refer to."""
    # In ascending order of count, so that the most common variant of a model is assigned last.
    variants = {variant.model_id: variant for variant, _ in reversed(variant_counts.most_common())}
    query = select(
        Registration.model_id,
        REGISTRATION_COUNT,
        func.coalesce(func.group_concat(Registration.year, " "), ""),
        func.coalesce(func.group_concat(Registration.engine_code, " "), ""),
    ).group_by(Registration.model_id)
    for model_id, registration_count, years, engine_codes in session.connection().execute(query):
        fleet = Fleet(registration_count, sorted(map(int, years.split())), engine_codes.split())
        yield build_model_row(variants[model_id], fleet)


def build_code_rows(session: Session, records: Mapping[str, ModelRecord]) -> Iterator[Row]:
    """Yield a row for each model code that the inserted registrations refer to."""
    query = (
        select(Registration.model_code, Registration.model_id, REGISTRATION_COUNT)
        .where(Registration.model_code.is_not(None))
        .group_by(Registration.model_code)
    )
    for code, model_id, registration_count in session.connection().execute(query):
        record = records[str(code)]
        yield {
            "code": code,
            "model_id": model_id,
            "registry_make": get_public_spelling(record.make),
            "registry_model": record.model,
            "type_certificate_number": record.type_certificate_number or None,
            "type_certificate_holder": record.type_certificate_holder or None,
            "registration_count": registration_count,
        }
