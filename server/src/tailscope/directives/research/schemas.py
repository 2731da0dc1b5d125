from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from tailscope.aircraft.models import Certification
from tailscope.datasets.schemas import DatasetStatus
from tailscope.directives.schemas import DirectiveSummary, SerialMatch
from tailscope.schemas import ApiModel

MAX_NAME_LENGTH = 80
MAX_CATEGORY_COUNT = 100

Name = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH)]
Product = Literal["airframe", "engine", "propeller", "appliance"]
MatchBasis = Literal["model", "text", "series", "make", "category"]
ResearchState = Literal["not_loaded", "not_installed", "not_identified", "no_match", "matched"]
ProductSource = Literal["registry", "typical", "user"]


class EquipmentQuery(ApiModel):
    """What the user says is installed. A make without a model is ignored."""

    engine_make: Name = ""
    engine_model: Name = ""
    propeller_make: Name = ""
    propeller_model: Name = ""
    category_ids: list[Name] = Field(default_factory=list, max_length=MAX_CATEGORY_COUNT)


class AircraftDirective(DirectiveSummary):
    product: Product
    """The part of the aircraft that it is listed under, which can differ from `kind`."""
    match_basis: MatchBasis
    """It lists the model, names it only in its text, lists another model of the series or only the
    make, or belongs to a chosen equipment category."""
    serial_match: SerialMatch


class ProductResearch(ApiModel):
    state: ResearchState
    """`not_identified`: the engine is unknown, or no propeller or equipment category is chosen.
    Only `matched` and `no_match` mean that the product was researched."""
    name: str | None = None
    source: ProductSource | None = None
    """`typical` is the engine that most registrations of the model name."""
    is_series: bool = False
    closest_models: list[str] = Field(default_factory=list)
    """The models whose directives are shown, if no directive lists the product's own model."""
    directive_count: int = 0
    """Includes locked directives, and those that list the aircraft whatever `state` is."""
    is_locked: bool = False


class ResearchedAircraft(ApiModel):
    id: str
    tail_number: str | None
    serial_number: str | None
    make: str
    model: str
    engine_count: int | None
    certification: Certification


class AircraftDirectives(ApiModel):
    aircraft: ResearchedAircraft
    airframe: ProductResearch
    engine: ProductResearch
    propeller: ProductResearch
    appliance: ProductResearch
    items: list[AircraftDirective]
    """By product; within one, those outside the serial range last, then by basis, newest first."""
    dataset: DatasetStatus


class ProductChoice(ApiModel):
    make: str
    """Empty if the manufacturer is unknown."""
    model: str
    is_listed: bool
    """False for the model as it was typed, which no directive lists under that name."""


class EquipmentCategory(ApiModel):
    id: str
    name: str
    group: str
    directive_count: int
