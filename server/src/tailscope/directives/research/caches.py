"""Keeps what every list needs of a directive: its summary and its parsed serial ranges."""

from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from tailscope.datasets.cache import DatasetCache
from tailscope.directives.matching.loading import get_index
from tailscope.directives.models import Directive
from tailscope.directives.schemas import DirectiveSummary
from tailscope.directives.serials.parsing import parse_applicability

BATCH_SIZE = 500

SUMMARY_CACHE: DatasetCache[dict[str, DirectiveSummary]] = DatasetCache("directives", lambda _: {})


def load_summaries(session: Session, directive_ids: set[str]) -> Mapping[str, DirectiveSummary]:
    """Return a mapping by id that includes `directive_ids`."""
    summaries = SUMMARY_CACHE.get_value(session)
    if missing_ids := [key for key in directive_ids if key not in summaries]:
        query = (
            select(Directive)
            .where(Directive.id.in_(missing_ids))
            .options(
                defer(Directive.makes), defer(Directive.models), defer(Directive.applicability)
            )
        )
        for directive in session.scalars(query):
            summaries[directive.id] = DirectiveSummary.model_validate(directive)
    return summaries


def fill_caches(session: Session) -> int:
    """Spare an airliner's first request 100 ms of parsing. Return the number of directives."""
    directives = [directive for directive in get_index(session).directives if directive.is_current]
    for offset in range(0, len(directives), BATCH_SIZE):
        load_summaries(session, {item.id for item in directives[offset : offset + BATCH_SIZE]})
    for directive in directives:
        parse_applicability(directive.applicability, tuple(directive.models))
    return len(directives)


fill_caches_once = DatasetCache("directives", fill_caches).get_value
