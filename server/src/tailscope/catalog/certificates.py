"""The format of data/certificates: one file per type certificate."""

from datetime import date
from typing import Annotated

from pydantic import Field, PositiveFloat, PositiveInt

from tailscope.catalog.schemas import (
    CatalogRecord,
    EngineLimit,
    FuelCapacity,
    FuelGrade,
    FuelKind,
    LaterRevision,
    WeightLimit,
)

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


class TypicalFigures(SecondaryRecord):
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
    sections: tuple[str, ...] = Field(min_length=1)
    """The parts of the sheet that state the certified values, such as "VIII" or "Note 4"."""
    eligible_serials: str | None = None
    certification_basis: str
    engine_limits: tuple[EngineLimit, ...] = Field(min_length=1)
    weight_limits: tuple[WeightLimit, ...] = Field(min_length=1)
    fuel_kind: FuelKind = "avgas"
    fuel_grades: tuple[FuelGrade, ...] = ()
    fuel_capacities: tuple[FuelCapacity, ...] = ()
    notes: tuple[str, ...] = ()
    production: ProductionYears | None = None
    dimensions: Dimensions | None = None
    typical: tuple[TypicalFigures, ...] = ()


class TypeCertificate(CatalogRecord):
    number: str
    revision: int
    revision_date: date
    holder: str
    makes: tuple[str, ...] = Field(min_length=1)
    """Every make under which the registry import lists these models."""
    later_revision: LaterRevision | None = None
    models: tuple[CatalogModel, ...] = Field(min_length=1)
