"""The columns that are read from each file. Names and addresses of owners are not among them."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple


class ModelRecord(NamedTuple):
    code: str
    make: str
    model: str
    aircraft_type: str
    engine_type: str
    builder_certification: str
    engine_count: str
    seat_count: str
    weight_class: str


class EngineRecord(NamedTuple):
    code: str
    make: str
    model: str
    engine_type: str
    horsepower: str
    thrust_lb: str


class RegistrationRecord(NamedTuple):
    number: str
    serial_number: str
    model_code: str
    engine_code: str
    year: str
    owner_type: str
    airworthiness: str
    kit_make: str
    kit_model: str
    # Empty, without padding, in a deregistered record.
    status: str
    expiration_date: str
    last_action_date: str
    cancellation_date: str


# The values of a RegistrationRecord, which may still be padded with spaces.
RegistrationFields = tuple[str, ...]


@dataclass(frozen=True, kw_only=True)
class RegistryRecords:
    models: Iterable[ModelRecord]
    engines: Iterable[EngineRecord]
    deregistered: Iterable[RegistrationFields]
    current: Iterable[RegistrationFields]
