"""Serial number lists of the data files, such as "1005 through 1267, 2339 and up, except 1140".

Unlike a directive's free text, these lists have a validated format and one model's serials only.
"""

import re

SERIAL_PATTERN = r"[A-Z0-9-]*\d"
RANGE_PATTERN = rf"({SERIAL_PATTERN})(?: through ({SERIAL_PATTERN})|( and up))?"
RANGE_LIST_PATTERN = rf"{RANGE_PATTERN}(?:, {RANGE_PATTERN})*"
SERIAL_LIST_PATTERN = rf"^{RANGE_LIST_PATTERN}(?:, except {RANGE_LIST_PATTERN})?$"

SerialFormat = re.Pattern[str] | None


def build_sort_key(serial: str, serial_format: SerialFormat) -> tuple[str, int]:
    """Return the series and the number. An unreadable `serial` sorts before every range.

    Without `serial_format`, the number is all of the digits: "172-68662" equals "17268662".
    """
    if serial_format is None:
        return "", int(re.sub(r"[^0-9]", "", serial) or 0)
    match = serial_format.fullmatch(serial)
    if match is None:
        return "", 0
    # Padding sorts the year "94" before "2004".
    series = (match.groupdict().get("series") or "").zfill(4)
    return series, int(match["number"])


def is_in_ranges(serial: str, ranges: str, serial_format: SerialFormat) -> bool:
    key = build_sort_key(serial, serial_format)
    return any(
        build_sort_key(first, serial_format) <= key
        and (open_end or key <= build_sort_key(last or first, serial_format))
        for first, last, open_end in re.findall(RANGE_PATTERN, ranges)
    )


def includes_serial(serials: str, serial: str, serial_format: SerialFormat = None) -> bool:
    included, _, excluded = serials.partition(", except ")
    if is_in_ranges(serial, excluded, serial_format):
        return False
    return is_in_ranges(serial, included, serial_format)
