from datetime import date

from tailscope.aircraft.models import (
    AircraftType,
    AirworthinessClass,
    Certification,
    Configuration,
    EngineType,
    OwnerType,
    RegistrationStatus,
)
from tailscope.catalog.schemas import AircraftFigures, SummaryFigures
from tailscope.datasets.schemas import DatasetStatus
from tailscope.schemas import ApiModel


class ModelSummary(SummaryFigures):
    id: str
    make: str
    model: str
    """The designator, such as 172N."""
    marketing_name: str | None
    family: str | None
    """Includes the make, such as Cessna 172."""
    configuration: Configuration
    certification: Certification
    seat_count: int | None
    registration_count: int
    """Aircraft of this model on the US registry."""


class RegistrationSummary(ApiModel):
    tail_number: str
    year: int | None
    status: RegistrationStatus
    model: ModelSummary


class RegistrationDetail(ApiModel):
    tail_number: str
    serial_number: str | None
    year: int | None
    status: RegistrationStatus
    owner_type: OwnerType | None
    airworthiness_class: AirworthinessClass | None
    mode_s_code: str
    expiration_date: date | None
    cancellation_date: date | None
    last_action_date: date | None


class RegistryEngine(ApiModel):
    name: str
    horsepower: int | None
    thrust_lb: int | None


class AircraftDetail(ModelSummary, AircraftFigures):
    id: str
    """The tail number of a registration, or else the model id."""
    model_id: str
    aircraft_type: AircraftType
    engine_type: EngineType | None
    engine_count: int | None
    registry_engine: RegistryEngine | None
    """The engine on the registration. For a model, the one that most registrations name."""
    registration: RegistrationDetail | None
    dataset: DatasetStatus
