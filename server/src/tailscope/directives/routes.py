from typing import Annotated

from fastapi import APIRouter, Path, Query

from tailscope.datasets.service import get_dataset_status
from tailscope.dependencies import CurrentTime, DatabaseSession
from tailscope.directives import service
from tailscope.directives.matching.search import suggest_makes, suggest_models
from tailscope.directives.models import DirectiveKind
from tailscope.directives.schemas import (
    MAX_ID_LENGTH,
    DirectiveDetail,
    DirectiveLookup,
    DirectiveLookupRequest,
    DirectivePage,
    DirectiveSearch,
    SearchText,
)
from tailscope.directives.search import search_directives
from tailscope.entitlements.dependencies import CallerTier, require_paid_tier

router = APIRouter(tags=["directives"])


@router.get("/directives")
def list_directives(
    search: Annotated[DirectiveSearch, Query()],
    session: DatabaseSession,
    tier: CallerTier,
    now: CurrentTime,
) -> DirectivePage:
    """Newest first. Without `make`, `model` and `q`, this lists all directives of the kind."""
    if search.kind != "aircraft" or search.status != "current":
        require_paid_tier(tier)
    return search_directives(session, search, is_paid=tier != "free", now=now)


@router.get("/directives/makes")
def suggest_directive_makes(
    session: DatabaseSession, kind: DirectiveKind = "aircraft", q: SearchText = ""
) -> list[str]:
    return suggest_makes(session, kind=kind, text=q)


@router.get("/directives/models")
def suggest_directive_models(
    session: DatabaseSession,
    kind: DirectiveKind = "aircraft",
    make: SearchText = "",
    q: SearchText = "",
) -> list[str]:
    return suggest_models(session, kind=kind, make=make, text=q)


@router.post("/directives/lookup")
def look_up_directives(
    body: DirectiveLookupRequest, session: DatabaseSession, now: CurrentTime
) -> DirectiveLookup:
    """Return the present state of saved directives. Free, so that a lapsed report shows changes."""
    return DirectiveLookup(
        items=service.look_up_directives(session, body.ids),
        dataset=get_dataset_status(session, "directives", now=now),
    )


@router.get("/directives/{directive_id}")
def get_directive(
    directive_id: Annotated[str, Path(max_length=MAX_ID_LENGTH)],
    session: DatabaseSession,
    tier: CallerTier,
    now: CurrentTime,
) -> DirectiveDetail:
    directive = service.get_directive(session, directive_id)
    if not service.is_in_free_tier(directive.kind, directive.status):
        require_paid_tier(tier)
    return service.build_detail(session, directive, now=now)
