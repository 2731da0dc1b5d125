"""Builds the rows of engines, model codes and models."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby
from operator import attrgetter
from statistics import mode
from typing import Any

from tailscope.aircraft.importer import codes
from tailscope.aircraft.importer.fleets import Fleet, FleetIndex
from tailscope.aircraft.importer.identification import ModelVariant
from tailscope.aircraft.importer.records import EngineRecord
from tailscope.aircraft.models import Configuration
from tailscope.aircraft.naming.designs import find_design
from tailscope.aircraft.naming.engine_names import format_engine_name, is_engine_series
from tailscope.aircraft.naming.makes import get_public_spelling
from tailscope.aircraft.naming.model_names import PLACEHOLDER_MAKES

# Owners report the year themselves, so this share at each end of a model's years is ignored.
YEAR_OUTLIER_SHARE = 0.02

Row = dict[str, Any]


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


def find_most_common_variant(fleets: Iterable[Fleet]) -> ModelVariant:
    record_counts: dict[ModelVariant, int] = {}
    for fleet in fleets:
        record_counts[fleet.variant] = record_counts.get(fleet.variant, 0) + fleet.record_count
    return max(record_counts, key=record_counts.__getitem__)


def omit_conflicting_fields(variant: ModelVariant, fleets: Sequence[Fleet]) -> ModelVariant:
    """Clear each figure of `variant` that differs among `fleets`."""
    for fleet in fleets:
        if fleet.variant.engine_count != variant.engine_count:
            variant = variant._replace(engine_count="")
        if fleet.variant.seat_count != variant.seat_count:
            variant = variant._replace(seat_count="")
    return variant


def build_model_row(fleets: Sequence[Fleet]) -> Row:
    """`fleets` are those of one model."""
    variant = find_most_common_variant(fleets)
    design = find_design(variant.make, variant.model)
    marketing_name = design.marketing_name if design else None
    if marketing_name and marketing_name.upper() in variant.model.upper():
        marketing_name = None
    configuration = design.configuration if design else infer_configuration(variant)
    if variant.make in PLACEHOLDER_MAKES:
        variant = omit_conflicting_fields(variant, fleets)
    years = sorted([year for fleet in fleets for year in fleet.years if year])
    engine_codes = [code for fleet in fleets for code in fleet.engine_codes if code]
    outlier_count = int(len(years) * YEAR_OUTLIER_SHARE)
    return {
        "id": variant.model_id,
        "make": variant.make,
        "model": variant.model,
        "marketing_name": marketing_name,
        "family": design.family if design else None,
        "configuration": configuration,
        "certification": variant.certification,
        "aircraft_type": codes.AIRCRAFT_TYPES.get(variant.aircraft_type, "other"),
        "engine_type": codes.ENGINE_TYPES.get(variant.engine_type),
        "engine_count": parse_count(variant.engine_count),
        "seat_count": parse_count(variant.seat_count),
        "engine_code": mode(engine_codes) if engine_codes else None,
        "year_from": int(years[outlier_count]) if years else None,
        "year_to": int(years[-1 - outlier_count]) if years else None,
        "registration_count": sum(fleet.registration_count for fleet in fleets),
    }


def build_model_rows(fleets: Iterable[Fleet]) -> Iterator[Row]:
    """Yield a row for each model that the registrations refer to."""
    get_model_id = attrgetter("variant.model_id")
    for _, model_fleets in groupby(sorted(fleets, key=get_model_id), key=get_model_id):
        yield build_model_row(list(model_fleets))


def build_code_rows(fleet_index: FleetIndex) -> Iterator[Row]:
    """Yield a row for each model code that the registrations refer to."""
    model_ids: dict[str, str] = {}
    registration_counts: Counter[str] = Counter()
    for fleet in fleet_index.list_fleets():
        if fleet.model_code:
            model_ids[fleet.model_code] = fleet.variant.model_id
            registration_counts[fleet.model_code] += fleet.registration_count
    for code, model_id in sorted(model_ids.items()):
        record = fleet_index.get_model_record(code)
        yield {
            "code": code,
            "model_id": model_id,
            "registry_make": get_public_spelling(record.make),
            "registry_model": record.model,
            "registration_count": registration_counts[code],
        }
