"""Response bodies. The certified values also define their own format in the data files."""

from datetime import date
from typing import Annotated, Literal

from pydantic import ConfigDict, Field, PositiveFloat, PositiveInt

from tailscope.catalog.serials import SERIAL_LIST_PATTERN
from tailscope.schemas import ApiModel

SerialList = Annotated[str, Field(pattern=SERIAL_LIST_PATTERN)]
FuelKind = Literal["avgas", "jet"]
SourceKind = Literal["type_certificate", "typical"]
TableKind = Literal["takeoff", "landing", "climb", "cruise"]
AxisName = Literal["weight_lb", "pressure_altitude_ft", "rpm", "temperature_c", "isa_deviation_c"]


class CatalogRecord(ApiModel):
    """A record of a data file, where an unknown key is a typing error."""

    model_config = ConfigDict(extra="forbid", frozen=True)


class ConditionalValue(CatalogRecord):
    condition: str | None = None
    """The category, configuration or equipment for which the value holds."""
    serials: SerialList | None = None
    """The serial numbers for which the value holds, such as "2220, 2339 and up". Null for all."""


class EngineLimit(ConditionalValue):
    """One rating of one engine. Power and thrust are per engine."""

    engine: str
    rating: str = "All operations"
    horsepower: PositiveInt | None = None
    thrust_lb: PositiveInt | None = None
    rpm: PositiveInt | None = None
    manifold_pressure_in_hg: PositiveFloat | None = None


class WeightLimit(ConditionalValue):
    kind: Literal["takeoff", "landing", "ramp", "zero_fuel"] = "takeoff"
    weight_lb: PositiveInt


class FuelGrade(ConditionalValue):
    grade: str
    """For aviation gasoline, the minimum grade."""


class FuelCapacity(ConditionalValue):
    """US gallons, summed over the tanks. At least one of the three figures is present."""

    usable_gal: PositiveFloat | None = None
    total_gal: PositiveFloat | None = None
    unspecified_gal: PositiveFloat | None = None
    """A capacity that the sheet calls neither usable nor total."""


class LaterRevision(CatalogRecord):
    revision: int
    revision_date: date
    url: str


class TypeData(ApiModel):
    make: str
    model: str
    """The designator as the data sheet spells it."""
    tcds_id: str
    holder: str
    revision: int
    revision_date: date
    later_revision: LaterRevision | None
    """A revision known to be newer than the one that supplied these values."""
    current_revision_url: str
    """The FAA's list of current data sheets. The FAA has no stable address per sheet."""
    eligible_serials: str | None
    certification_basis: str
    engine_limits: list[EngineLimit]
    weight_limits: list[WeightLimit]
    fuel_kind: FuelKind
    fuel_grades: list[FuelGrade]
    fuel_capacities: list[FuelCapacity]
    notes: list[str]


class FigureSource(ApiModel):
    kind: SourceKind
    """`typical` marks typical published figures from a secondary source."""
    title: str
    figures: list[str]
    """The camelCase names of the fields that this source supplies."""


class SummaryFigures(ApiModel):
    year_from: int | None = None
    year_to: int | None = None
    """Null with a yearFrom for a model that is still in production."""
    year_basis: Literal["production", "registered_fleet"] = "registered_fleet"
    """Without production years, the years are those in which the registered fleet was built."""
    horsepower: int | None = None
    """Per engine, at takeoff. Null in a summary if it differs between approved engines."""


class AircraftFigures(SummaryFigures):
    """Headline figures. A condition, where present, must be shown beside its figures."""

    engine: str | None = None
    thrust_lb: int | None = None
    """Per engine, at takeoff."""
    engine_condition: str | None = None
    """Qualifies engine, horsepower and thrustLb."""
    gross_weight_lb: int | None = None
    gross_weight_condition: str | None = None
    fuel_gal: float | None = None
    fuel_basis: Literal["usable", "total", "unspecified"] | None = None
    fuel_kind: FuelKind | None = None
    fuel_condition: str | None = None
    cruise_kt: int | None = None
    stall_kt: int | None = None
    range_nm: int | None = None
    ceiling_ft: int | None = None
    empty_weight_lb: int | None = None
    typical_condition: str | None = None
    """Qualifies cruiseKt, stallKt, rangeNm, ceilingFt and emptyWeightLb."""
    length_ft: float | None = None
    span_ft: float | None = None
    height_ft: float | None = None
    tcds_id: str | None = None
    has_performance_tables: bool = False
    sources: list[FigureSource] = Field(default_factory=list)


class TableAxis(ApiModel):
    name: AxisName
    label: str
    unit: str
    values: list[int]
    """Ascending. A single value is a fixed condition of the table."""


class TableOutput(ApiModel):
    name: str
    label: str
    unit: str
    decimal_places: int
    values: list[float | None]
    """One cell per combination of axis values, the last axis varying fastest. Null is blank."""


class PerformanceTable(ApiModel):
    id: str
    kind: TableKind
    title: str
    handbook: str
    applicability: str
    """The exact variant that the table describes, with any serial numbers."""
    conditions: list[str]
    axes: list[TableAxis]
    outputs: list[TableOutput]


class PerformanceData(ApiModel):
    make: str
    model: str
    tables: list[PerformanceTable]
    """In the order takeoff, climb, cruise, landing."""
