"""Builders of registry rows. Each adds its row to the session, and the caller commits."""

from datetime import date

from tailscope.aircraft.identifiers import build_model_id
from tailscope.aircraft.models import AircraftModel, Engine, ModelCode, Registration
from tailscope.datasets.service import record_import
from tests.clock import FakeClock


def record_registry_import(session):
    """Mark the registry as current, which also invalidates the in-memory search index."""
    now = FakeClock()()
    record_import(session, "registry", source_date=now.date(), row_count=1, now=now)


def create_engine(session, registry_make="LYCOMING", registry_model="0-320 SERIES", **overrides):
    values = {
        "code": f"{registry_make} {registry_model}",
        "name": f"{registry_make.title()} {registry_model}",
        "engine_type": "piston",
    }
    return session.merge(
        Engine(registry_make=registry_make, registry_model=registry_model, **values | overrides)
    )


def create_model(session, make="Cessna", model="172N", *, spellings=None, **overrides):
    """`spellings` has one (registry_make, registry_model) pair for each model code."""
    model_id = build_model_id(make, model)
    if spellings is None:
        spellings = [(make.upper(), model.upper())]
    values = {
        "id": model_id,
        "configuration": "high_wing_single",
        "certification": "type_certificated",
        "aircraft_type": "single_engine_airplane",
        "engine_type": "piston",
        "engine_count": 1,
        "seat_count": 4,
        "registration_count": 1,
        "codes": [
            ModelCode(
                code=f"{model_id}-{index}",
                model_id=model_id,
                registry_make=registry_make,
                registry_model=registry_model,
                registration_count=1,
            )
            for index, (registry_make, registry_model) in enumerate(spellings)
        ],
    }
    aircraft_model = session.merge(AircraftModel(make=make, model=model, **values | overrides))
    record_registry_import(session)
    session.flush()
    return aircraft_model


def create_registration(session, tail_number="N12345", *, model=None, **overrides):
    """The default is a valid 1978 Cessna 172N. Pass `engine=create_engine(...)` for an engine."""
    model = model or create_model(session)
    values = {
        "code": model.codes[0] if model.codes else None,
        "serial_number": "17270569",
        "year": 1978,
        "certification": model.certification,
        "airworthiness_class": "standard",
        "owner_type": "individual",
        "status": "valid",
        "expiration_date": date(2099, 12, 31),
    }
    registration = Registration(tail_number=tail_number, model=model, **values | overrides)
    session.add(registration)
    session.flush()
    return registration
