"""Links directives to their successors and derives each directive's status."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, defer, undefer

from tailscope.directives.models import Directive, DirectiveStatus, Supersedure


def get_model_keys(directive: Directive) -> set[str]:
    return {re.sub(r"\W", "", model.upper()) for model in directive.models}


def shares_product(first: Directive, second: Directive) -> bool:
    return bool(
        set(first.makes) & set(second.makes) or get_model_keys(first) & get_model_keys(second)
    )


def select_referenced(source: Directive, candidates: Sequence[Directive]) -> list[Directive]:
    """Of the documents with a number that `source` names, return those that it means."""
    others = [candidate for candidate in candidates if candidate is not source]
    if len(candidates) == 1:
        return others
    return [candidate for candidate in others if shares_product(source, candidate)]


def is_published_as(emergency: Directive, final_rule: Directive) -> bool:
    """DRS keeps an emergency directive Current after a final rule repeats it under its number."""
    return (
        not emergency.is_final_rule
        and final_rule.is_final_rule
        and emergency.number == final_rule.number
        and get_model_keys(emergency) <= get_model_keys(final_rule)
    )


def is_rescinded_under_same_number(original: Directive, notice: Directive) -> bool:
    return (
        notice.is_rescission_notice
        and not original.is_rescission_notice
        and shares_product(original, notice)
    )


def find_links(directives: Sequence[Directive]) -> Iterator[tuple[Directive, Directive]]:
    """Yield (predecessor, successor) pairs. Either document can be the one that names the other."""
    directives_by_number = defaultdict(list)
    for directive in directives:
        directives_by_number[directive.number].append(directive)

    for directive in directives:
        for number in set(directive.predecessor_numbers) - {directive.number}:
            for predecessor in select_referenced(directive, directives_by_number[number]):
                yield predecessor, directive
        for number in set(directive.successor_numbers) - {directive.number}:
            for successor in select_referenced(directive, directives_by_number[number]):
                yield directive, successor
        for other in directives_by_number[directive.number]:
            if is_published_as(directive, other) or is_rescinded_under_same_number(
                directive, other
            ):
                yield directive, other


def derive_status(directive: Directive, successors: Sequence[Directive]) -> DirectiveStatus:
    if directive.is_rescission_notice:
        return "rescinded"
    # A successor alone ends nothing: it can take effect later, or cover only some of the models.
    is_duplicate = any(is_published_as(directive, successor) for successor in successors)
    if not directive.is_historical and not is_duplicate:
        return "current"
    if successors and all(successor.is_rescission_notice for successor in successors):
        return "rescinded"
    return "superseded"


def derive_superseded_by(directive: Directive, successors: Sequence[Directive]) -> str | None:
    replacements = [successor for successor in successors if not successor.is_rescission_notice]
    if replacements:
        return max(replacements, key=lambda successor: successor.sort_key).number
    if successors or directive.is_rescission_notice:
        return None
    # The successor has no document in DRS.
    return next((n for n in directive.successor_numbers if n != directive.number), None)


def resolve_supersedure(session: Session) -> None:
    """Rebuild the supersedures table, and set `status` and `superseded_by` on every directive."""
    directives = session.scalars(
        select(Directive)
        .options(
            defer(Directive.applicability),
            undefer(Directive.predecessor_numbers),
            undefer(Directive.successor_numbers),
        )
        .execution_options(populate_existing=True)
    ).all()

    session.execute(delete(Supersedure))
    successors_by_id = defaultdict(list)
    for predecessor, successor in set(find_links(directives)):
        session.add(Supersedure(predecessor_id=predecessor.id, successor_id=successor.id))
        successors_by_id[predecessor.id].append(successor)
    for directive in directives:
        directive.status = derive_status(directive, successors_by_id[directive.id])
        directive.superseded_by = derive_superseded_by(directive, successors_by_id[directive.id])
    session.flush()
