"""The SQLite FTS5 index over the directives' subjects, products and texts."""

import json
import re

from sqlalchemy import text
from sqlalchemy.orm import Session

# A shorter prefix matches so many words that it is slow and selects nothing useful.
MIN_PREFIX_LENGTH = 3

TOKEN_PATTERN = re.compile(r"[^\W_]+")
RUN_PATTERN = re.compile(r"\d+|[^\W\d_]+")
# Removed so that "switches" finds "switch" and "cracking" finds "cracks".
INFLECTION_PATTERN = re.compile(r"(?<=[a-z]{4})(?:ies|ing|es|ed|y)$|(?<=[a-z]{2}[a-rt-z])s$")

# One JSON value, because a common word matches 15,000 rows.
MATCH_QUERY = text(
    "SELECT json_group_array(rowid) FROM reference.directive_keywords "
    "WHERE directive_keywords MATCH :expression"
)


def rebuild_keyword_index(session: Session) -> None:
    session.execute(
        text("INSERT INTO reference.directive_keywords (directive_keywords) VALUES ('rebuild')")
    )


def normalize_words(words: str) -> str:
    """Put a space before each run of letters or digits, so that `in` tests for a word prefix."""
    return "".join(f" {run}" for run in RUN_PATTERN.findall(words.lower()))


def list_stems(keywords: str) -> list[str]:
    return [INFLECTION_PATTERN.sub("", normalize_words(word)) for word in keywords.split()]


def build_phrase(tokens: list[str]) -> str:
    if len(tokens[-1]) < MIN_PREFIX_LENGTH:
        return f'"{" ".join(tokens)}"'
    return f'"{INFLECTION_PATTERN.sub("", " ".join(tokens))}"*'


def build_term(word: str) -> str:
    """Return an FTS5 expression that also allows for an omitted dash: "o320" finds "O-320"."""
    phrases = {build_phrase(pattern.findall(word)) for pattern in (TOKEN_PATTERN, RUN_PATTERN)}
    return f"({' OR '.join(sorted(phrases))})"


def find_row_ids(session: Session, keywords: str) -> set[int]:
    """Return the `row_id` of each directive that contains every word of `keywords`."""
    words = filter(TOKEN_PATTERN.search, dict.fromkeys(keywords.lower().split()))
    expression = " AND ".join(map(build_term, words))
    if not expression:
        return set()
    return set(json.loads(session.scalars(MATCH_QUERY, {"expression": expression}).one()))
