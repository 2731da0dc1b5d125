"""Searches directives by product, number and keyword."""

import re
from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.datasets.cache import DatasetCache
from tailscope.datasets.service import get_dataset_status
from tailscope.directives.keyword_index import find_row_ids, list_stems, normalize_words
from tailscope.directives.matching.search import find_directive_ids
from tailscope.directives.models import Directive, DirectiveKind, DirectiveStatus
from tailscope.directives.numbers import parse_number, replace_dashes
from tailscope.directives.schemas import (
    DirectiveListItem,
    DirectivePage,
    DirectiveSearch,
    KindCount,
)
from tailscope.directives.service import is_in_free_tier, load_directives

# A number that is still being typed, such as "AD 2011-1".
NUMBER_START_PATTERN = re.compile(r"(?:AD ?)?((?:\d\d){1,2}-[\d-]*)", re.IGNORECASE)


class SearchEntry(NamedTuple):
    row_id: int
    id: str
    number: str
    sort_key: str
    kinds: list[DirectiveKind]
    status: DirectiveStatus


@dataclass(frozen=True, kw_only=True)
class SearchIndex:
    # Newest first.
    entries: list[SearchEntry]
    indexes_by_row_id: dict[int, int]
    subject_words_by_row_id: dict[int, str]
    # Each list holds all revisions of one number.
    entries_by_base_key: dict[str, list[SearchEntry]]

    def list_entries(self, row_ids: set[int]) -> list[SearchEntry]:
        indexes = [self.indexes_by_row_id.get(row_id) for row_id in row_ids]
        return [self.entries[index] for index in sorted(i for i in indexes if i is not None)]

    def filter_by_subject(self, row_ids: set[int], keywords: str) -> set[int]:
        """An FTS5 query on the subject column would read every position in the long texts again."""
        subjects = self.subject_words_by_row_id
        for stem in list_stems(keywords):
            row_ids = {row_id for row_id in row_ids if stem in subjects.get(row_id, "")}
        return row_ids


def build_search_index(session: Session) -> SearchIndex:
    columns = [getattr(Directive, name) for name in SearchEntry._fields]
    rows = session.execute(
        select(*columns).order_by(Directive.sort_key.desc(), Directive.status, Directive.id)
    )
    entries = [SearchEntry(*row) for row in rows]
    entries_by_base_key: dict[str, list[SearchEntry]] = {}
    for entry in entries:
        entries_by_base_key.setdefault(entry.sort_key.split()[0], []).append(entry)
    subjects = session.execute(select(Directive.row_id, Directive.subject))
    return SearchIndex(
        entries=entries,
        indexes_by_row_id={entry.row_id: index for index, entry in enumerate(entries)},
        subject_words_by_row_id={row.row_id: normalize_words(row.subject) for row in subjects},
        entries_by_base_key=entries_by_base_key,
    )


index_cache = DatasetCache("directives", build_search_index)


def find_by_number(index: SearchIndex, text: str) -> list[SearchEntry]:
    """Return every revision of the number, because a logbook often omits the revision."""
    number = parse_number(text)
    return index.entries_by_base_key.get(number.base_sort_key, []) if number else []


def find_by_text(session: Session, index: SearchIndex, text: str) -> list[SearchEntry]:
    """Return the matches, with those in the number or subject first."""
    row_ids = find_row_ids(session, text)
    best_row_ids = index.filter_by_subject(row_ids, text)
    if match := NUMBER_START_PATTERN.fullmatch(replace_dashes(text)):
        best_row_ids |= {
            entry.row_id for entry in index.entries if entry.number.startswith(match[1])
        }
    return index.list_entries(best_row_ids) + index.list_entries(row_ids - best_row_ids)


def find_entries(
    session: Session, index: SearchIndex, search: DirectiveSearch
) -> tuple[list[SearchEntry], list[SearchEntry]]:
    """Return the matches of every status, and the keyword's matches that are of another kind."""
    entries = find_by_text(session, index, search.q) if search.q else index.entries
    if search.make or search.model:
        ids = find_directive_ids(session, kind=search.kind, make=search.make, model=search.model)
        return [entry for entry in entries if entry.id in ids], []
    other_entries = (
        [entry for entry in entries if search.kind not in entry.kinds] if search.q else []
    )
    return [entry for entry in entries if search.kind in entry.kinds], other_entries


def filter_by_status(entries: list[SearchEntry], search: DirectiveSearch) -> list[SearchEntry]:
    if search.status == "historical":
        return entries
    return [entry for entry in entries if entry.status == "current"]


def search_directives(
    session: Session, search: DirectiveSearch, *, is_paid: bool, now: datetime
) -> DirectivePage:
    index = index_cache.get_value(session)
    historical_count = 0
    other_entries: list[SearchEntry] = []
    # A whole number identifies its directive, so the other fields do not apply to it.
    entries = find_by_number(index, search.q)
    if not entries:
        entries_of_any_status, other_entries = find_entries(session, index, search)
        entries = filter_by_status(entries_of_any_status, search)
        historical_count = len(entries_of_any_status) - len(entries)

    allowed_ids = [
        entry.id for entry in entries if is_paid or is_in_free_tier(entry.kinds[0], entry.status)
    ]
    end_offset = search.offset + search.limit
    page_ids = allowed_ids[search.offset : end_offset]
    directives = load_directives(session, page_ids)
    kind_counts = Counter(entry.kinds[0] for entry in filter_by_status(other_entries, search))
    return DirectivePage(
        # An import can commit between the two reads.
        items=[
            DirectiveListItem.model_validate(directives[directive_id])
            for directive_id in page_ids
            if directive_id in directives
        ],
        total_count=len(allowed_ids),
        next_offset=end_offset if end_offset < len(allowed_ids) else None,
        locked_count=len(entries) - len(allowed_ids),
        historical_count=historical_count,
        other_kinds=[
            KindCount(kind=kind, count=count) for kind, count in kind_counts.most_common()
        ],
        dataset=get_dataset_status(session, "directives", now=now),
    )
