from datetime import date
from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tailscope.aircraft.mode_s import encode_mode_s
from tailscope.database import REFERENCE_SCHEMA, Base

Configuration = Literal[
    "high_wing_single",
    "low_wing_single",
    "propeller_twin",
    "business_jet",
    "airliner",
    "helicopter",
    "glider",
    "balloon",
    "drone",
    "unknown",
]
# "other" is factory-built without a type certificate on record: military types and drones.
Certification = Literal["type_certificated", "light_sport", "amateur_built", "other"]
AircraftType = Literal[
    "glider",
    "balloon",
    "airship",
    "single_engine_airplane",
    "multi_engine_airplane",
    "rotorcraft",
    "weight_shift",
    "powered_parachute",
    "gyroplane",
    "hybrid_lift",
    "other",
]
EngineType = Literal[
    "piston", "turboprop", "turboshaft", "turbojet", "turbofan", "ramjet", "electric", "rotary"
]
OwnerType = Literal[
    "individual",
    "partnership",
    "corporation",
    "co_owned",
    "government",
    "llc",
    "non_citizen_corporation",
    "non_citizen_co_owned",
    "other",
]
RegistrationStatus = Literal[
    "valid",
    "past_expiration",
    "expired",
    "pending",
    "sale_reported",
    "unregistered",
    "revoked",
    "deregistered",
    "unknown",
]
AirworthinessClass = Literal[
    "standard",
    "limited",
    "restricted",
    "experimental",
    "provisional",
    "multiple",
    "primary",
    "special_flight_permit",
    "light_sport",
]

# An import replaces these four tables together, so they declare no foreign key constraints, which
# SQLite would check for each of 535,000 rows.


class Engine(Base):
    """One row of the FAA's engine reference file."""

    __tablename__ = "engines"
    __table_args__ = ({"schema": REFERENCE_SCHEMA},)

    code: Mapped[str] = mapped_column(primary_key=True)
    # The registry's spellings, such as "CONT MOTOR" and "0-200 SERIES".
    registry_make: Mapped[str]
    registry_model: Mapped[str]
    # The display name, such as "Continental O-200 series".
    name: Mapped[str]
    engine_type: Mapped[EngineType | None] = mapped_column(String)
    # Null for a series, whose members have different ratings.
    horsepower: Mapped[int | None]
    thrust_lb: Mapped[int | None]


class ModelCode(Base):
    """One FAA manufacturer and model code. A code that names an individual builder has no row."""

    __tablename__ = "model_codes"
    __table_args__ = ({"schema": REFERENCE_SCHEMA},)

    code: Mapped[str] = mapped_column(primary_key=True)
    model_id: Mapped[str] = mapped_column(index=True)
    # The registry's spellings, such as "TEXTRON AVIATION INC" and "95-B55 (T42A)".
    registry_make: Mapped[str]
    registry_model: Mapped[str]
    registration_count: Mapped[int]


class AircraftModel(Base):
    """A make and model, merged from every model code that spells it."""

    __tablename__ = "aircraft_models"
    __table_args__ = ({"schema": REFERENCE_SCHEMA},)

    # Derived from make and model alone, such as "piper-pa28181", so it is stable across imports.
    id: Mapped[str] = mapped_column(primary_key=True)
    make: Mapped[str]
    model: Mapped[str]
    marketing_name: Mapped[str | None]
    # Includes the make, such as "Cessna 172".
    family: Mapped[str | None] = mapped_column(index=True)
    configuration: Mapped[Configuration] = mapped_column(String)
    certification: Mapped[Certification] = mapped_column(String)
    aircraft_type: Mapped[AircraftType] = mapped_column(String)
    engine_type: Mapped[EngineType | None] = mapped_column(String)
    engine_count: Mapped[int | None]
    seat_count: Mapped[int | None]
    # The engine that most registrations of this model name.
    engine_code: Mapped[str | None]
    # The years of manufacture of the registered fleet, without outliers.
    year_from: Mapped[int | None]
    year_to: Mapped[int | None]
    # Excludes deregistered aircraft.
    registration_count: Mapped[int]

    codes: Mapped[list[ModelCode]] = relationship(
        primaryjoin="AircraftModel.id == foreign(ModelCode.model_id)",
        order_by=ModelCode.registration_count.desc(),
    )
    engine: Mapped[Engine | None] = relationship(
        primaryjoin="foreign(AircraftModel.engine_code) == Engine.code"
    )


class Registration(Base):
    """The current record of a tail number, or its latest deregistered record."""

    __tablename__ = "registrations"
    __table_args__ = ({"schema": REFERENCE_SCHEMA, "sqlite_with_rowid": False},)

    tail_number: Mapped[str] = mapped_column(primary_key=True)
    model_id: Mapped[str]
    model_code: Mapped[str | None]
    engine_code: Mapped[str | None]
    serial_number: Mapped[str | None]
    year: Mapped[int | None]
    # Can differ from the model's: an RV-12 is light sport or amateur-built.
    certification: Mapped[Certification] = mapped_column(String)
    airworthiness_class: Mapped[AirworthinessClass | None] = mapped_column(String)
    owner_type: Mapped[OwnerType | None] = mapped_column(String)
    # As the FAA lists it. responses.get_effective_status also applies expiration_date.
    status: Mapped[RegistrationStatus] = mapped_column(String)
    expiration_date: Mapped[date | None]
    cancellation_date: Mapped[date | None]
    last_action_date: Mapped[date | None]

    model: Mapped[AircraftModel] = relationship(
        primaryjoin="foreign(Registration.model_id) == AircraftModel.id",
        lazy="joined",
        innerjoin=True,
    )
    code: Mapped[ModelCode | None] = relationship(
        primaryjoin="foreign(Registration.model_code) == ModelCode.code"
    )
    engine: Mapped[Engine | None] = relationship(
        primaryjoin="foreign(Registration.engine_code) == Engine.code"
    )

    @property
    def mode_s_code(self) -> str:
        return encode_mode_s(self.tail_number)
