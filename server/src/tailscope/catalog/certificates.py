"""The format of data/certificates: one file per type certificate."""

from datetime import date
from typing import Annotated, Self

from pydantic import Field, PositiveFloat, PositiveInt, field_validator, model_validator

from tailscope.catalog.schemas import (
    CatalogRecord,
    ConditionalValue,
    EngineLimit,
    FuelCapacity,
    FuelGrade,
    FuelKind,
    LaterRevision,
    WeightLimit,
)
from tailscope.catalog.serials import SerialFormat

Year = Annotated[int, Field(ge=1903, le=2100)]


class SecondaryRecord(CatalogRecord):
    """Figures that the data sheet does not certify."""

    source: str
    """A key of data/sources.toml."""


class ProductionYears(SecondaryRecord):
    year_from: Year
    year_to: Year | None = None


class Dimensions(SecondaryRecord):
    length_ft: PositiveFloat | None = None
    span_ft: PositiveFloat | None = None
    height_ft: PositiveFloat | None = None


class PublishedFigures(SecondaryRecord):
    """Figures that a sheet usually states. Each is used only where the sheet has none."""

    engine: str | None = None
    horsepower: PositiveInt | None = None
    gross_weight_lb: PositiveInt | None = None
    fuel_gal: PositiveFloat | None = None


class TypicalFigures(SecondaryRecord, ConditionalValue):
    gross_weight_lb: PositiveInt
    """The certified takeoff weight of the version that these figures describe."""
    model_years: tuple[Year, Year] | None = None
    """Absent if the figures describe every year of the model."""
    cruise_kt: PositiveInt | None = None
    stall_kt: PositiveInt | None = None
    range_nm: PositiveInt | None = None
    ceiling_ft: PositiveInt | None = None
    empty_weight_lb: PositiveInt | None = None


class CatalogModel(CatalogRecord):
    """One model. In each list, the first value that fits an airframe is its headline figure."""

    model: str
    aliases: tuple[str, ...] = ()
    """Other designators under which the registry lists the model."""
    sections: tuple[str, ...] = ()
    """The parts of the sheet that state the certified values, such as "VIII" or "Note 4"."""
    eligible_serials: str | None = None
    serial_format: SerialFormat = None
    """Has a group `number` and optionally `series`. For serials that their digits do not order."""
    certification_basis: str | None = None
    engine_limits: tuple[EngineLimit, ...] = ()
    weight_limits: tuple[WeightLimit, ...] = ()
    fuel_kind: FuelKind = "avgas"
    fuel_grades: tuple[FuelGrade, ...] = ()
    fuel_capacities: tuple[FuelCapacity, ...] = ()
    notes: tuple[str, ...] = ()
    published: PublishedFigures | None = None
    production: ProductionYears | None = None
    dimensions: Dimensions | None = None
    typical: tuple[TypicalFigures, ...] = ()

    @field_validator("serial_format")
    @classmethod
    def validate_serial_format(cls, serial_format: SerialFormat) -> SerialFormat:
        if serial_format and "number" not in serial_format.groupindex:
            raise ValueError(f"serial_format {serial_format.pattern!r} has no group named number")
        return serial_format

    @property
    def takeoff_weights(self) -> list[WeightLimit]:
        return [limit for limit in self.weight_limits if limit.kind == "takeoff"]


class DataSheet(CatalogRecord):
    revision: int
    revision_date: date
    holder: str
    later_revision: LaterRevision | None = None


class TypeCertificate(CatalogRecord):
    number: str
    makes: tuple[str, ...] = Field(min_length=1)
    """Every make under which the registry import lists these models."""
    sheet: DataSheet | None = None
    """Absent if the models have figures from secondary sources only."""
    models: tuple[CatalogModel, ...] = Field(min_length=1)

    @model_validator(mode="after")
    def validate_certified_values(self) -> Self:
        for model in self.models:
            for name in ("sections", "certification_basis", "engine_limits", "takeoff_weights"):
                if bool(getattr(model, name)) != (self.sheet is not None):
                    rule = "is required with" if self.sheet else "is not allowed without"
                    raise ValueError(f"model {model.model}: {name} {rule} a [sheet]")
        return self
