"""Looks up registrations and models by their identifiers."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.aircraft.mode_s import decode_mode_s
from tailscope.aircraft.models import AircraftModel, Certification, Engine, ModelCode, Registration
from tailscope.aircraft.tail_numbers import parse_tail_number
from tailscope.errors import NotFoundError


@dataclass(frozen=True)
class Aircraft:
    """One registered aircraft, or a model in general if `registration` is None."""

    model: AircraftModel
    registration: Registration | None

    @property
    def id(self) -> str:
        return self.registration.tail_number if self.registration else self.model.id

    @property
    def certification(self) -> Certification:
        return (self.registration or self.model).certification

    @property
    def engine(self) -> Engine | None:
        return (self.registration or self.model).engine

    @property
    def codes(self) -> list[ModelCode]:
        """The registration's own model code, or else all of the model's, most common first."""
        if self.registration and self.registration.code:
            return [self.registration.code]
        return self.model.codes


def get_aircraft(session: Session, aircraft_id: str) -> Aircraft:
    """Return the aircraft for a model id or a tail number, or raise NotFoundError."""
    if model := session.get(AircraftModel, aircraft_id.lower()):
        return Aircraft(model, None)
    tail_number = parse_tail_number(aircraft_id)
    if tail_number is None:
        raise NotFoundError("This aircraft is not in our copy of the FAA registry.")
    registration = session.get(Registration, tail_number)
    if registration is None:
        raise NotFoundError(f"{tail_number} is not in our copy of the FAA registry.")
    return Aircraft(registration.model, registration)


def list_registrations(session: Session, tail_numbers: Iterable[str]) -> list[Registration]:
    """Return the registrations that exist for normalized `tail_numbers`, with their models."""
    query = select(Registration).where(Registration.tail_number.in_(list(tail_numbers)))
    return list(session.scalars(query))


def list_registrations_by_mode_s(session: Session, codes: Iterable[str]) -> list[Registration]:
    """Return the registrations for hexadecimal `codes` in either case.

    A code identifies a tail number, not an airframe. A deregistered record is omitted, because the
    aircraft that now transmits its code is probably another one.
    """
    registrations = list_registrations(session, filter(None, map(decode_mode_s, codes)))
    return [registration for registration in registrations if registration.status != "deregistered"]
