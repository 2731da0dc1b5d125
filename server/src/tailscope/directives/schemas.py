from datetime import date
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from tailscope.datasets.schemas import DatasetStatus
from tailscope.directives.models import DirectiveKind, DirectiveStatus
from tailscope.schemas import ApiModel

MAX_ID_LENGTH = 100
MAX_LOOKUP_ID_COUNT = 2000
MAX_SEARCH_TEXT_LENGTH = 100
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_OFFSET = 1_000_000

SearchText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_SEARCH_TEXT_LENGTH)
]
SerialMatch = Literal["all_serials", "in_range", "out_of_range", "unknown"]


class DirectiveSummary(ApiModel):
    """What a list row shows and a report keeps as its snapshot."""

    id: str
    number: str
    subject: str
    kind: DirectiveKind
    status: DirectiveStatus
    effective_date: date | None
    amendment: str | None
    superseded_by: str | None
    """The successor's number. A current directive has one until the successor takes effect."""
    is_recurring: bool
    """True if the text requires repeated action. False does not mean one-time."""
    is_emergency: bool
    is_rescission_notice: bool
    """The document rescinds another directive and requires nothing. Its status is `rescinded`."""
    document_url: str | None
    content_hash: str
    """Changes with the directive's content, status or successor, and not with a new import."""


class SupersedureEntry(ApiModel):
    number: str
    directive: DirectiveSummary | None
    """Null if the FAA's data names the number but has no document for it."""


class DirectiveListItem(DirectiveSummary):
    product_name: str | None


class DirectiveContent(DirectiveListItem):
    issue_date: date | None
    docket: str | None
    makes: list[str]
    models: list[str]
    summary: str | None
    applicability: str | None
    full_text: str | None


class DirectiveDetail(DirectiveContent):
    supersedure_chain: list[SupersedureEntry]
    """Predecessors, this directive and successors, oldest first. Empty if it stands alone."""
    dataset: DatasetStatus


class DirectiveSearch(ApiModel):
    kind: DirectiveKind = "aircraft"
    make: SearchText = ""
    model: SearchText = ""
    status: Literal["current", "historical"] = "current"
    """`historical` adds superseded and rescinded directives to the current ones."""
    q: SearchText = ""
    """A directive number or keywords."""
    offset: Annotated[int, Field(ge=0, le=MAX_OFFSET)] = 0
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class KindCount(ApiModel):
    kind: DirectiveKind
    count: int


class DirectivePage(ApiModel):
    items: list[DirectiveListItem]
    total_count: int
    next_offset: int | None
    locked_count: int
    """Further results that the same search gives in the paid tier."""
    historical_count: int
    """Further results with `status=historical`."""
    other_kinds: list[KindCount]
    """The results of a keyword search under each other `kind`."""
    dataset: DatasetStatus


class DirectiveLookupRequest(ApiModel):
    ids: Annotated[
        list[Annotated[str, Field(max_length=MAX_ID_LENGTH)]],
        Field(max_length=MAX_LOOKUP_ID_COUNT),
    ]


class DirectiveLookupItem(ApiModel):
    directive: DirectiveSummary
    applicability: str | None
    successors: list[DirectiveSummary]
    """The current directives that replace it, directly or through others. Oldest first."""


class DirectiveLookup(ApiModel):
    items: list[DirectiveLookupItem]
    """In request order. An id that is not in the data has no item."""
    dataset: DatasetStatus
