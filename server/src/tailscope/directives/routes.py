from typing import Annotated

from fastapi import APIRouter, Path

from tailscope.datasets.service import get_dataset_status
from tailscope.dependencies import CurrentTime, DatabaseSession
from tailscope.directives import service
from tailscope.directives.schemas import (
    MAX_ID_LENGTH,
    DirectiveDetail,
    DirectiveLookup,
    DirectiveLookupRequest,
)
from tailscope.entitlements.dependencies import CallerTier, require_paid_tier

router = APIRouter(tags=["directives"])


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
