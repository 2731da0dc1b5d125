"""Decides which model a registration belongs to, and whether its maker may be named."""

import sys
from typing import NamedTuple

from tailscope.aircraft.identifiers import build_model_id
from tailscope.aircraft.importer import codes
from tailscope.aircraft.importer.records import ModelRecord
from tailscope.aircraft.models import Certification
from tailscope.aircraft.naming.makes import (
    find_listed_make,
    format_company_name,
    is_company,
    is_personal_name,
)
from tailscope.aircraft.naming.model_names import (
    HOMEBUILT_MAKE,
    PLACEHOLDER_MAKES,
    UNLISTED_MAKE,
    find_kit_model,
    list_name_words,
    name_factory_model,
    name_homebuilt_model,
)

# 14 CFR 21.183 to 21.189: these airworthiness certificates require a type certificate.
CERTIFICATED_CLASSES = ("standard", "limited", "restricted", "multiple", "primary")


class ModelVariant(NamedTuple):
    """One description of a model. Its most common variant becomes its row."""

    model_id: str
    make: str
    model: str
    certification: Certification
    aircraft_type: str
    engine_type: str
    engine_count: str
    seat_count: str
    weight_class: str


class Identification(NamedTuple):
    variant: ModelVariant
    # Empty if the code names an individual builder.
    model_code: str
    builder_words: list[str]


def has_factory_code(record: ModelRecord) -> bool:
    """Return whether the code is in a manufacturer's block and does not name a person."""
    return not record.code.startswith(codes.SHARED_CODE_BLOCKS) and not is_personal_name(
        record.make
    )


def find_manufacturer(record: ModelRecord, *, is_amateur_built: bool) -> str | None:
    """Return the display name of the maker, or None if the MFR column may name an individual.

    BUILD-CERT-IND alone does not tell: the FAA marks warbirds, drones and some new airliners as not
    type-certificated. Such a name is published only if it is a listed make or a company's.
    """
    if record.builder_certification == codes.TYPE_CERTIFICATED:
        if make := find_listed_make(record.make, is_manufacturer=not is_personal_name(record.make)):
            return make
        is_kit = not is_company(record.make) and find_kit_model(record.make) is not None
        is_individual = is_amateur_built or is_kit or is_personal_name(record.make)
        return None if is_individual else format_company_name(record.make)
    if is_amateur_built:
        return None
    make = find_listed_make(record.make, is_manufacturer=has_factory_code(record))
    if make is None and is_company(record.make) and not find_kit_model(record.model):
        return format_company_name(record.make)
    return make


def get_certification(
    record: ModelRecord, airworthiness: str, *, is_factory_built: bool
) -> Certification:
    airworthiness_class = codes.AIRWORTHINESS_CLASSES.get(airworthiness[:1])
    # A certificated design keeps its directives even under an experimental certificate.
    if is_factory_built and record.builder_certification == codes.TYPE_CERTIFICATED:
        return "type_certificated"
    if airworthiness == codes.AMATEUR_BUILT_AIRWORTHINESS:
        return "amateur_built"
    if record.builder_certification == codes.TYPE_CERTIFICATED:
        return "type_certificated"
    if record.builder_certification == codes.LIGHT_SPORT or airworthiness_class == "light_sport":
        return "light_sport"
    if is_factory_built:
        return "type_certificated" if airworthiness_class in CERTIFICATED_CLASSES else "other"
    # A homebuilt is registered before it is finished and inspected.
    return "other" if airworthiness else "amateur_built"


def identify_model(
    record: ModelRecord, airworthiness: str, kit_make: str, kit_model: str
) -> Identification:
    """`airworthiness` is the first two characters of the CERTIFICATION column."""
    is_amateur_built = airworthiness == codes.AMATEUR_BUILT_AIRWORTHINESS or bool(kit_make)
    make = find_manufacturer(record, is_amateur_built=is_amateur_built)
    certification = get_certification(record, airworthiness, is_factory_built=make is not None)
    if make is None:
        name = name_homebuilt_model(record.make, record.model, kit_make, kit_model)
        if name.make == HOMEBUILT_MAKE and certification != "amateur_built":
            name = name._replace(make=UNLISTED_MAKE)
    else:
        name = name_factory_model(make, record.model)
        if record.builder_certification != codes.TYPE_CERTIFICATED:
            # A kit maker's own RV-12 is the same model as its customers'.
            kit_name = find_kit_model(f"{record.make} {record.model}")
            name = kit_name if kit_name and kit_name.make == make else name
    model_id = build_model_id(*name)
    if name.make in PLACEHOLDER_MAKES:
        model_id += f"-type{record.aircraft_type.lower()}"
    variant = ModelVariant(
        model_id=model_id,
        make=name.make,
        model=name.model,
        certification=certification,
        aircraft_type=record.aircraft_type,
        engine_type=record.engine_type,
        # An import keeps 30,000 variants, which share a few hundred of these values.
        engine_count=sys.intern(record.engine_count),
        seat_count=sys.intern(record.seat_count),
        weight_class=sys.intern(record.weight_class),
    )
    if make is None:
        return Identification(variant, "", list_name_words(record.make))
    return Identification(variant, record.code, [])


UNKNOWN_MODEL = Identification(
    ModelVariant("unknown-model", "Unknown", "model", "other", "", "", "", "", ""), "", []
)
