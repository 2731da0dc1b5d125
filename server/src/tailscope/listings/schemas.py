from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field

from tailscope.aircraft.schemas import RegistrationSummary
from tailscope.datasets.schemas import DatasetStatus
from tailscope.listings import fields
from tailscope.listings.models import EngineTimeBasis, ListingAbuseReason, ListingState
from tailscope.market.schemas import PriceEstimate
from tailscope.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_FILTER_YEAR = 9999

ListingSort = Literal["newest", "price_ascending", "price_descending"]
SellerState = Literal["draft", "active", "sold"]
RegistryField = Literal["model", "year"]

FilterText = Annotated[str, Field(max_length=fields.MAX_LINE_LENGTH)]
FilterPriceUsd = Annotated[int, Field(ge=0, le=fields.MAX_PRICE_USD)]
FilterYear = Annotated[int, Field(ge=0, le=MAX_FILTER_YEAR)]
# The sort value of the previous page's last listing, and its id.
Cursor = Annotated[str, Field(pattern=r"^[0-9]{1,16}_[0-9a-f-]{36}$")]


class ListingCreate(ApiModel):
    model_config = ConfigDict(extra="forbid")

    id: UUID = Field(default_factory=uuid4)
    """Repeating a request with the same id returns the existing listing, unchanged."""
    make: fields.Make
    model: fields.Model
    year: fields.Year
    tail_number: fields.TailNumber = None
    price_usd: fields.PriceUsd
    total_time_hr: fields.TimeHr
    engine_time_hr: fields.TimeHr | None = None
    engine_time_basis: EngineTimeBasis = "since_overhaul"
    location: fields.Location
    description: fields.Description


class ListingUpdate(ApiModel):
    """Null clears tailNumber and engineTimeHr, and leaves any other field unchanged."""

    model_config = ConfigDict(extra="forbid")

    make: fields.Make | None = None
    model: fields.Model | None = None
    year: fields.Year | None = None
    tail_number: fields.TailNumber = None
    price_usd: fields.PriceUsd | None = None
    total_time_hr: fields.TimeHr | None = None
    engine_time_hr: fields.TimeHr | None = None
    engine_time_basis: EngineTimeBasis | None = None
    location: fields.Location | None = None
    description: fields.Description | None = None
    photo_ids: Annotated[list[UUID], Field(max_length=fields.MAX_PHOTO_COUNT)] | None = None
    """The uploaded photos to keep, in order. The others are deleted."""
    state: SellerState | None = None


class ListingQuery(ApiModel):
    make: FilterText = ""
    model: FilterText = ""
    """A designator such as 172N, or a family such as 172."""
    min_price_usd: FilterPriceUsd | None = None
    max_price_usd: FilterPriceUsd | None = None
    min_year: FilterYear | None = None
    max_year: FilterYear | None = None
    sort: ListingSort = "newest"
    cursor: Cursor | None = None
    """The nextCursor of the previous page."""
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class ListingSummary(ApiModel):
    id: str
    state: ListingState
    title: str
    make: str
    model: str
    model_id: str | None
    year: int
    tail_number: str | None
    price_usd: int
    total_time_hr: float
    engine_time_hr: float | None
    engine_time_basis: EngineTimeBasis
    location: str
    description: str
    is_sample: bool
    published_at: datetime | None
    thumbnail_url: str | None = None
    """The first photo, relative to the server's address."""
    photo_count: int = 0
    market_estimate: PriceEstimate | None = None
    """From other aircraft of this model. Null with too few, or if priceUsd is not comparable."""


class ListingPage(ApiModel):
    items: list[ListingSummary]
    total_count: int
    next_cursor: str | None


class ListingPhotoLinks(ApiModel):
    """URLs relative to the server's address."""

    id: str
    url: str
    thumbnail_url: str


class Seller(ApiModel):
    id: int
    display_name: str
    created_at: datetime


class RegistryCheck(ApiModel):
    registration: RegistrationSummary | None
    """Null if the registry does not have the tail number."""
    mismatched_fields: list[RegistryField]
    dataset: DatasetStatus


class Moderation(ApiModel):
    report_count: int
    reasons: list[ListingAbuseReason]


class ListingDetail(ListingSummary):
    photos: list[ListingPhotoLinks]
    seller: Seller
    created_at: datetime
    updated_at: datetime
    aircraft_id: str | None
    """The tail number if it is registered as this model, or else the model id if it is certain."""
    registry_check: RegistryCheck | None
    """Null without a tail number, and while the registry is not loaded."""
    moderation: Moderation | None
    """Null unless the listing is hidden or removed."""
    is_reported_by_viewer: bool


class ListingFacet(ApiModel):
    """Values of the make and model filters, with the number of listings that they select."""

    make: str
    model: str | None
    marketing_name: str | None
    """Such as Skyhawk. Null for a make and for a family."""
    is_family: bool
    listing_count: int


class ListingFacets(ApiModel):
    makes: list[ListingFacet]
    models: list[ListingFacet]


class ListingAbuseReportCreate(ApiModel):
    reason: ListingAbuseReason
    comment: fields.Comment = ""
