"""Labels a directive for one aircraft.

A wrong `out_of_range` can make a mechanic skip a directive. It therefore needs a complete list
for the aircraft's own model, and no other number in the paragraph that could be its serial.
"""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from string import ascii_uppercase

from tailscope.directives.schemas import SerialMatch
from tailscope.directives.serials.parsing import ModelGroup, parse_applicability
from tailscope.directives.serials.ranges import (
    MIN_FIXED_WIDTH,
    Comparison,
    SerialRange,
    compare_serial,
    split_runs,
)
from tailscope.directives.serials.sections import get_model_keys, has_digit


@dataclass(frozen=True, kw_only=True)
class AircraftSerial:
    serial: str
    model_keys: frozenset[str]

    def compare_ranges(self, ranges: Iterable[SerialRange]) -> list[Comparison]:
        return [compare_serial(item, self.serial, self.model_keys) for item in ranges]


def is_in_series(group: ModelGroup, model_keys: Collection[str]) -> bool:
    return group.is_series and any(
        series_key in model_key for series_key in group.model_keys for model_key in model_keys
    )


def select_groups(groups: Sequence[ModelGroup], model_names: Collection[str]) -> list[ModelGroup]:
    """Return the groups that state the serials of the aircraft's model."""
    model_keys = get_model_keys(model_names)
    named_groups = [
        group for group in groups if group.model_keys & model_keys and not group.is_introduction
    ]
    series_groups = [group for group in groups if is_in_series(group, model_keys)]
    # DRS lists the 35A for a text that names only Model 35, and the PA-28-180 for the PA-28.
    base_keys = get_model_keys(name.rpartition("-")[0] for name in model_names) | {
        model_key.rstrip(ascii_uppercase) for model_key in model_keys
    }
    base_groups = [group for group in groups if group.model_keys & base_keys]
    unscoped_groups = list(groups) if len(groups) == 1 else []
    return named_groups or series_groups or base_groups or unscoped_groups


def has_all_serials(group: ModelGroup) -> bool:
    is_unqualified = group.is_exhaustive and not group.excluded
    return is_unqualified and any(item.is_unbounded for item in group.included)


def match_group(group: ModelGroup, aircraft: AircraftSerial) -> SerialMatch:
    included = aircraft.compare_ranges(group.included)
    excluded = aircraft.compare_ranges(group.excluded)
    if not group.is_exhaustive and any(item.is_unbounded for item in group.included):
        return "unknown"
    if "inside" in included:
        if "inside" not in excluded:
            return "unknown" if "doubtful" in excluded else "in_range"
        # A second range can include again what the first one excepts.
        is_outside = included.count("inside") == 1
    else:
        # In "1 to 9 except 5, 20 to 29", the last range reads as an exception but is not one.
        is_outside = "outside" in included and not {"inside", "doubtful"} & set(excluded)
    is_certain = is_outside and group.is_exhaustive and "doubtful" not in included
    return "out_of_range" if is_certain else "unknown"


def mentions_serial(group: ModelGroup, aircraft: AircraftSerial) -> bool:
    """Return whether a number that was not read as an aircraft's serial could be this one."""
    if split_runs(aircraft.serial)[-1].lstrip("0") in group.model_keys:
        return True
    ranges = [item for item in group.unassigned if not item.is_unbounded]
    return any(
        comparison == "inside" or (comparison == "doubtful" and item.low != item.high)
        for item, comparison in zip(ranges, aircraft.compare_ranges(ranges), strict=True)
    )


def may_apply(group: ModelGroup, aircraft: AircraftSerial) -> bool:
    """Return whether a group that does not name the aircraft's model could still cover it."""
    comparisons = set(aircraft.compare_ranges(group.included + group.excluded))
    if group.is_ambiguous or is_in_series(group, aircraft.model_keys):
        return not (group.included and group.is_exhaustive) or bool(
            comparisons & {"inside", "doubtful"}
        )
    # Several models can count from 1, but a longer serial in another model's range suggests a
    # converted or misregistered aircraft. A flattened table can put a range in the wrong row.
    is_plain_counter = aircraft.serial.isdigit() and len(aircraft.serial) < MIN_FIXED_WIDTH
    if is_plain_counter and not group.is_table_row:
        return False
    return "inside" in aircraft.compare_ranges(item for item in group.included if item.bounds)


def match_serial(
    applicability: str | None,
    *,
    listed_models: Sequence[str],
    model_names: Collection[str],
    serial: str | None,
) -> SerialMatch:
    """Label a directive by its applicability paragraph.

    `listed_models` are all models that DRS lists for the directive, and `model_names` are the
    aircraft's own names. With `serial=None` the result is `all_serials` or `unknown`.
    """
    if not applicability:
        return "unknown"
    parsed = parse_applicability(applicability, tuple(listed_models))
    if parsed.covers_all_serials:
        return "all_serials"
    if not parsed.groups:
        return "unknown"

    own_groups = select_groups(parsed.groups, model_names)
    if any(map(has_all_serials, own_groups)):
        return "all_serials"
    if serial is None or not has_digit(serial):
        return "unknown"

    aircraft = AircraftSerial(serial=serial.strip().upper(), model_keys=get_model_keys(model_names))
    matches = {match_group(group, aircraft) for group in own_groups}
    if "in_range" in matches:
        return "in_range"
    is_outside = (
        matches == {"out_of_range"}
        and parsed.is_exhaustive
        and not any(mentions_serial(group, aircraft) for group in parsed.groups)
        and not any(
            may_apply(group, aircraft) for group in parsed.groups if group not in own_groups
        )
    )
    return "out_of_range" if is_outside else "unknown"
