"""Builds the index and the categories from the database, once per import."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.datasets.cache import DatasetCache
from tailscope.directives.matching.categories import group_by_category
from tailscope.directives.matching.index import DirectiveIndex, IndexedDirective
from tailscope.directives.models import Directive


def build_index(session: Session) -> DirectiveIndex:
    query = select(
        Directive.id,
        Directive.sort_key,
        Directive.kinds,
        Directive.status,
        Directive.title,
        Directive.subject,
        Directive.makes,
        Directive.models,
        Directive.applicability,
    )
    return DirectiveIndex(
        IndexedDirective(
            id=row.id,
            sort_key=row.sort_key,
            kind=row.kinds[0],
            is_current=row.status == "current",
            title=row.title or "",
            subject=row.subject,
            makes=row.makes,
            models=row.models,
            applicability=row.applicability or "",
        )
        for row in session.execute(query)
    )


get_index = DatasetCache("directives", build_index).get_value
get_directives_by_category = DatasetCache(
    "directives", lambda session: group_by_category(get_index(session))
).get_value
