"""Keeps each directive's summary from its first use until the next import."""

from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from tailscope.datasets.cache import DatasetCache
from tailscope.directives.models import Directive
from tailscope.directives.schemas import DirectiveSummary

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
