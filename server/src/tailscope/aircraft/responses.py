"""Builds response bodies from registry rows."""

from datetime import date

from tailscope.aircraft.models import AircraftModel, Registration, RegistrationStatus
from tailscope.aircraft.schemas import (
    AircraftDetail,
    ModelSummary,
    RegistrationDetail,
    RegistrationSummary,
    RegistryEngine,
)
from tailscope.aircraft.service import Aircraft
from tailscope.catalog.service import get_detail_fields, get_summary_fields
from tailscope.datasets.schemas import DatasetStatus


def get_effective_status(
    status: RegistrationStatus, expiration_date: date | None, *, today: date
) -> RegistrationStatus:
    """Return "past_expiration" for a registration that is listed as valid after its last day.

    That is not "expired": the owner may have renewed it since the registry was imported.
    """
    if status == "valid" and expiration_date and expiration_date < today:
        return "past_expiration"
    return status


def summarize_model(model: AircraftModel) -> ModelSummary:
    return ModelSummary.model_validate(model).model_copy(update=get_summary_fields(model.id))


def summarize_registration(registration: Registration, *, today: date) -> RegistrationSummary:
    return RegistrationSummary(
        tail_number=registration.tail_number,
        year=registration.year,
        status=get_effective_status(registration.status, registration.expiration_date, today=today),
        model=summarize_model(registration.model),
    )


def describe_registration(registration: Registration, *, today: date) -> RegistrationDetail:
    detail = RegistrationDetail.model_validate(registration)
    detail.status = get_effective_status(
        registration.status, registration.expiration_date, today=today
    )
    return detail


def describe_aircraft(aircraft: Aircraft, dataset: DatasetStatus, *, today: date) -> AircraftDetail:
    model, registration, engine = aircraft.model, aircraft.registration, aircraft.engine
    registry_fields = ModelSummary.model_validate(model).model_dump(exclude={"id", "certification"})
    return AircraftDetail(
        **registry_fields | get_detail_fields(aircraft),
        id=aircraft.id,
        model_id=model.id,
        certification=aircraft.certification,
        aircraft_type=model.aircraft_type,
        engine_type=(engine.engine_type if engine else None) or model.engine_type,
        engine_count=model.engine_count,
        registry_engine=RegistryEngine.model_validate(engine) if engine else None,
        registration=describe_registration(registration, today=today) if registration else None,
        dataset=dataset,
    )
