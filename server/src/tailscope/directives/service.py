"""Reads directives by id, with their supersedure chains."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from tailscope.datasets.cache import DatasetCache
from tailscope.datasets.service import get_dataset_status
from tailscope.directives.models import Directive, DirectiveKind, DirectiveStatus, Supersedure
from tailscope.directives.numbers import get_sort_key
from tailscope.directives.schemas import (
    DirectiveContent,
    DirectiveDetail,
    DirectiveLookupItem,
    DirectiveSummary,
    SupersedureEntry,
)
from tailscope.errors import NotFoundError


@dataclass(frozen=True, kw_only=True)
class SupersedureGraph:
    predecessor_ids: Mapping[str, Sequence[str]]
    successor_ids: Mapping[str, Sequence[str]]


def build_supersedure_graph(session: Session) -> SupersedureGraph:
    predecessor_ids, successor_ids = defaultdict(list), defaultdict(list)
    for link in session.scalars(select(Supersedure)):
        predecessor_ids[link.successor_id].append(link.predecessor_id)
        successor_ids[link.predecessor_id].append(link.successor_id)
    return SupersedureGraph(
        predecessor_ids=dict(predecessor_ids), successor_ids=dict(successor_ids)
    )


graph_cache = DatasetCache("directives", build_supersedure_graph)


def is_in_free_tier(kind: DirectiveKind, status: DirectiveStatus) -> bool:
    return kind == "aircraft" and status == "current"


def find_reachable_ids(start_id: str, linked_ids: Mapping[str, Sequence[str]]) -> set[str]:
    """Follow links transitively. The FAA's references can form a cycle."""
    reached_ids, pending_ids = {start_id}, [start_id]
    while pending_ids:
        new_ids = set(linked_ids.get(pending_ids.pop(), ())) - reached_ids
        reached_ids |= new_ids
        pending_ids += new_ids
    return reached_ids - {start_id}


def load_directives(session: Session, ids: Collection[str]) -> dict[str, Directive]:
    query = select(Directive).where(Directive.id.in_(ids)).options(defer(Directive.models))
    return {directive.id: directive for directive in session.scalars(query)}


def sort_oldest_first(directives: Iterable[Directive]) -> list[Directive]:
    return sorted(
        directives,
        key=lambda item: (item.sort_key, item.is_final_rule, not item.is_historical, item.id),
    )


def get_directive(session: Session, directive_id: str) -> Directive:
    directive = session.get(Directive, directive_id)
    if directive is None:
        raise NotFoundError("This directive isn’t in the loaded FAA data. Search for its number.")
    return directive


def build_supersedure_chain(session: Session, directive: Directive) -> list[SupersedureEntry]:
    graph = graph_cache.get_value(session)
    earlier_ids = find_reachable_ids(directive.id, graph.predecessor_ids) | {directive.id}
    later_ids = find_reachable_ids(directive.id, graph.successor_ids) | {directive.id}
    members = sort_oldest_first(load_directives(session, earlier_ids | later_ids).values())

    named_numbers: set[str] = set()
    for member in members:
        named_numbers.update(member.predecessor_numbers if member.id in earlier_ids else ())
        named_numbers.update(member.successor_numbers if member.id in later_ids else ())
    entries = [
        SupersedureEntry(number=number, directive=None)
        for number in sorted(named_numbers - {member.number for member in members})
    ] + [
        SupersedureEntry(number=member.number, directive=DirectiveSummary.model_validate(member))
        for member in members
    ]
    return sorted(entries, key=lambda entry: get_sort_key(entry.number)) if entries[1:] else []


def build_detail(session: Session, directive: Directive, *, now: datetime) -> DirectiveDetail:
    return DirectiveDetail(
        **DirectiveContent.model_validate(directive).model_dump(),
        supersedure_chain=build_supersedure_chain(session, directive),
        dataset=get_dataset_status(session, "directives", now=now),
    )


def look_up_directives(session: Session, ids: Sequence[str]) -> list[DirectiveLookupItem]:
    graph = graph_cache.get_value(session)
    successor_ids_by_id = {
        directive_id: find_reachable_ids(directive_id, graph.successor_ids) for directive_id in ids
    }
    directives = load_directives(session, set(ids).union(*successor_ids_by_id.values()))
    return [
        DirectiveLookupItem(
            directive=DirectiveSummary.model_validate(directives[directive_id]),
            applicability=directives[directive_id].applicability,
            successors=[
                DirectiveSummary.model_validate(successor)
                for successor in sort_oldest_first(
                    directives[successor_id] for successor_id in successor_ids & directives.keys()
                )
                if successor.status == "current"
            ],
        )
        for directive_id, successor_ids in successor_ids_by_id.items()
        if directive_id in directives
    ]
