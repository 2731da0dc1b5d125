"""The SQLite FTS5 index over the directives' subjects, products and texts."""

from sqlalchemy import text
from sqlalchemy.orm import Session


def rebuild_keyword_index(session: Session) -> None:
    session.execute(
        text("INSERT INTO reference.directive_keywords (directive_keywords) VALUES ('rebuild')")
    )
