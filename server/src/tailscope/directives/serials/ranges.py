"""Compares a serial number with one range, across the formats that the sources use.

The registry and the directives spell one serial differently: "R1720255" and "R172-0255", or "647"
and "35-647". A serial is a fixed prefix, a counter and a fixed suffix, and only counters are
ordered.
"""

import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from typing import Literal

# "unrelated" is another numbering scheme. "doubtful" can be inside under some reading.
Comparison = Literal["inside", "outside", "unrelated", "doubtful"]
Runs = tuple[str, ...]

RUN_PATTERN = re.compile(r"[0-9]{1,18}|[A-Z]+")
# A counter this long encodes a model or a year (17280001, 28-7405001), so it has a fixed width.
MIN_FIXED_WIDTH = 6
MIN_CODED_COUNTER_WIDTH = 4


@dataclass(frozen=True, kw_only=True)
class SerialRange:
    prefix: str = ""
    suffix: str = ""
    # The counter's runs of digits and letters: ("78", "A", "0001"). None is unbounded.
    low: Runs | None = None
    high: Runs | None = None
    # The bounds have different formats or are reversed, as after a misprint.
    is_malformed: bool = False

    @property
    def bounds(self) -> list[Runs]:
        return [bound for bound in (self.low, self.high) if bound]

    @property
    def is_unbounded(self) -> bool:
        return not self.bounds and not self.is_malformed


def split_runs(serial: str) -> Runs:
    return tuple(RUN_PATTERN.findall(serial.upper().replace(",", "")))


def split_suffix(serial: str) -> tuple[Runs, str]:
    """Split after the last run of digits, which `serial` must have."""
    runs = split_runs(serial)
    end_index = max(index for index, run in enumerate(runs) if run.isdigit()) + 1
    return runs[:end_index], "".join(runs[end_index:])


def get_shape(runs: Runs) -> Runs:
    return tuple("0" if run.isdigit() else run for run in runs)


def get_values(runs: Runs) -> tuple[int, ...]:
    return tuple(int(run) for run in runs if run.isdigit())


def get_letters(text: str) -> str:
    return "".join(filter(str.isalpha, text))


def create_range(first: str | None, last: str | None) -> SerialRange:
    """Return the inclusive range between two serials. None leaves that end open."""
    bound = first or last
    if bound is None:
        return SerialRange()
    low, low_suffix = split_suffix(first or bound)
    high, high_suffix = split_suffix(last or bound)
    # One bound can omit the prefix: "24-100 through -357".
    if len(high) == 1:
        high = low[:-1] + high
    elif len(low) == 1:
        low = high[:-1] + low
    # "E-10-E-20" is a range with a dash, not one serial.
    half_length = len(low) // 2
    is_doubled = half_length > 1 and low[0] == low[half_length]
    if (
        is_doubled
        or get_shape(low) != get_shape(high)
        or low_suffix != high_suffix
        or get_values(low) > get_values(high)
    ):
        return SerialRange(is_malformed=True)

    start_index = next((i for i in range(len(low)) if low[i] != high[i]), len(low) - 1)
    return SerialRange(
        prefix="".join(low[:start_index]),
        suffix=low_suffix,
        low=low[start_index:] if first else None,
        high=high[start_index:] if last else None,
    )


def contains_counter(serial_range: SerialRange, counter: Runs) -> bool:
    low, high, values = serial_range.low, serial_range.high, get_values(counter)
    return (not low or get_values(low) <= values) and (not high or values <= get_values(high))


def list_counters(
    serial_range: SerialRange, runs: Runs, model_keys: Collection[str]
) -> Iterator[Runs]:
    """Yield each reading of `runs` as a counter of the range's numbering scheme."""
    prefix, joined = serial_range.prefix, "".join(runs)
    widths = {len("".join(bound)) for bound in serial_range.bounds}
    for index in range(len(runs)):
        if "".join(runs[:index]) == prefix:
            yield runs[index:]
    # The separators differ, so only the width shows where the counter starts.
    if joined.startswith(prefix) and len(joined) - len(prefix) in widths:
        yield split_runs(joined.removeprefix(prefix))
    # One side omits a prefix that only repeats the model.
    serial_prefix = "".join(runs[:-1])
    is_one_omitted = bool(prefix) != bool(serial_prefix)
    may_include_prefix = bool(prefix) and joined.startswith(prefix) and len(joined) > 3
    if (
        is_one_omitted
        and not may_include_prefix
        and any(prefix + serial_prefix in model_key for model_key in model_keys)
    ):
        yield runs[-1:]


def is_comparable(serial_range: SerialRange, counter: Runs) -> bool:
    if get_shape(counter) != get_shape(serial_range.bounds[0]):
        return False
    width = len(counter[-1])
    bound_widths = [len(bound[-1]) for bound in serial_range.bounds]
    # Some makers put a code before the counter, and the text omits it: 11800 is "1873 and below".
    if serial_range.low is None and width > bound_widths[0] >= MIN_CODED_COUNTER_WIDTH:
        return False
    if width in bound_widths or max(width, *bound_widths) < MIN_FIXED_WIDTH:
        return True
    # Piper's 32-297 precedes its year-coded 32-7300001. A width that is off by one is a typing
    # error, and a scheme that followed an open-ended range can have any width.
    return (
        bool(serial_range.prefix)
        and serial_range.high is not None
        and all(
            abs(width - bound_width) > 1 or max(width, bound_width) < MIN_FIXED_WIDTH
            for bound_width in bound_widths
        )
    )


def may_contain(serial_range: SerialRange, runs: Runs) -> bool:
    """Return whether a serial in another format could be a spelling of one in the range."""
    range_letters, serial_letters = get_letters(serial_range.prefix), get_letters("".join(runs))
    if range_letters and serial_letters and range_letters != serial_letters:
        return False
    if not serial_range.low or not serial_range.high or len(serial_range.low) > 1:
        return True
    # Either side can lack leading digits, so compare the trailing digits that both have.
    low, high = int(serial_range.low[0]), int(serial_range.high[0])
    for digits in filter(str.isdigit, runs[-2:]):
        modulus = 10 ** min(len(digits), len(serial_range.high[0]))
        if (int(digits) - low) % modulus <= high - low:
            return True
    # "101-150" reads as one serial with the prefix 101, but can be a range.
    prefix_runs = split_runs(serial_range.prefix)
    prefix_values = get_values(prefix_runs)
    return low == high and bool(prefix_values) and prefix_values[-1] <= int(runs[-1]) <= high


def compare_serial(
    serial_range: SerialRange, serial: str, model_keys: Collection[str]
) -> Comparison:
    """`serial` must contain a digit. `model_keys` are the aircraft's names without separators."""
    if serial_range.is_malformed:
        return "doubtful"
    if serial_range.is_unbounded:
        return "inside"

    runs, suffix = split_suffix(serial)
    counters = [
        counter
        for counter in list_counters(serial_range, runs, model_keys)
        if suffix == serial_range.suffix and is_comparable(serial_range, counter)
    ]
    if not counters:
        return "doubtful" if may_contain(serial_range, runs) else "unrelated"
    if any(contains_counter(serial_range, counter) for counter in counters):
        return "inside"
    # In "300-0001 through 301-0688" the models share one counter, so 302-0400 can be inside.
    last_run_range = SerialRange(
        low=serial_range.low and serial_range.low[-1:],
        high=serial_range.high and serial_range.high[-1:],
    )
    is_shared = any(contains_counter(last_run_range, counter[-1:]) for counter in counters)
    return "doubtful" if is_shared else "outside"
