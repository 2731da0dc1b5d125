"""Builds the index and the categories from the database, once per import."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tailscope.datasets.cache import DatasetCache
from tailscope.directives.matching.categories import group_by_category
from tailscope.directives.matching.index import DirectiveIndex, IndexedDirective
from tailscope.directives.models import Directive


def build_index(session: Session) -> DirectiveIndex:
    # instr returns 0 if the phrase is absent, which selects an empty string.
    open_applicability = func.substr(
        Directive.applicability, 1, func.instr(Directive.applicability, "not limited to")
    )
    query = select(
        Directive.id,
        Directive.kinds,
        Directive.status,
        Directive.title,
        Directive.subject,
        Directive.makes,
        Directive.models,
        open_applicability.label("open_applicability"),
    )
    return DirectiveIndex(
        IndexedDirective(
            id=row.id,
            kind=row.kinds[0],
            is_current=row.status == "current",
            title=row.title or "",
            subject=row.subject,
            makes=row.makes,
            models=row.models,
            open_applicability=row.open_applicability or "",
        )
        for row in session.execute(query)
    )


get_index = DatasetCache("directives", build_index).get_value
get_directives_by_category = DatasetCache(
    "directives", lambda session: group_by_category(get_index(session))
).get_value
