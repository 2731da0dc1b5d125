"""Serial number lists of the data files, such as "1005 through 1267, 2339 and up, except 1140".

Unlike a directive's free text, these lists have a validated format and one model's serials only, so
the digits decide. A selected value is always shown with its list.
"""

import math
import re

SERIAL_PATTERN = r"[A-Z0-9-]*\d"
RANGE_PATTERN = rf"({SERIAL_PATTERN})(?: through ({SERIAL_PATTERN})|( and up))?"
RANGE_LIST_PATTERN = rf"{RANGE_PATTERN}(?:, {RANGE_PATTERN})*"
SERIAL_LIST_PATTERN = rf"^{RANGE_LIST_PATTERN}(?:, except {RANGE_LIST_PATTERN})?$"


def parse_serial(serial: str) -> int:
    """Return the digits as one number, so that "172-68662" equals "17268662", or 0 if none."""
    return int(re.sub(r"[^0-9]", "", serial) or 0)


def is_in_ranges(number: int, ranges: str) -> bool:
    return any(
        parse_serial(first) <= number <= (math.inf if open_end else parse_serial(last or first))
        for first, last, open_end in re.findall(RANGE_PATTERN, ranges)
    )


def includes_serial(serials: str, serial: str) -> bool:
    included, _, excluded = serials.partition(", except ")
    number = parse_serial(serial)
    return is_in_ranges(number, included) and not is_in_ranges(number, excluded)
