from tailscope.listings import fields
from tailscope.listings.models import EngineTimeBasis, ListingState
from tailscope.schemas import ApiModel


class MarketValueQuery(ApiModel):
    make: fields.Make
    model: fields.Model
    year: fields.Year | None = None
    """Without a year, the listings of all years are comparables."""


class PriceEstimate(ApiModel):
    low_usd: int
    """The 10th percentile."""
    median_usd: int
    high_usd: int
    """The 90th percentile."""
    comparable_count: int
    includes_outlier: bool
    """True if an outlier is counted because fewer than three comparables would remain."""


class PricePoint(ApiModel):
    price_usd: int
    is_sold: bool


class ComparableListing(ApiModel):
    id: str
    state: ListingState
    make: str
    model: str
    year: int
    price_usd: int
    total_time_hr: float
    engine_time_hr: float | None
    engine_time_basis: EngineTimeBasis
    is_sample: bool


class Valuation(ApiModel):
    estimate: PriceEstimate | None
    """Null with fewer than three comparables."""
    comparable_count: int
    comparables: list[ComparableListing]
    """At most 50: the nearest in year, and among those the newest."""
    outlier_count: int
    outliers: list[ComparableListing]
    """The listings excluded for their price, limited and ordered as comparables are."""
    distribution: list[PricePoint]
    """At most 60 comparables at evenly spaced ranks, from the lowest price to the highest."""
    includes_samples: bool


class FamilyValuation(Valuation):
    name: str


class MarketValue(Valuation):
    make: str
    model: str
    is_model_resolved: bool
    """False if make and model name no single registry model, and are returned as typed."""
    year_from: int | None
    year_to: int | None
    family: FamilyValuation | None
    """Null unless the model has no estimate and its family has one."""
