"""Serial number lists of the data files, such as "1005 through 1267, 2220, 2339 and up"."""

import math
import re

RANGE_PATTERN = re.compile(r"(?P<first>[\w-]+)(?: through (?P<last>[\w-]+)| (?P<open>and up))?")
SERIAL_LIST_PATTERN = r"^([A-Z0-9-]*\d( through [A-Z0-9-]*\d| and up)?(, |$))+$"


def parse_serial(serial: str) -> int | None:
    """Return the digits as one number, so that "172-68662" equals "17268662"."""
    digits = re.sub(r"[^0-9]", "", serial)
    return int(digits) if digits else None


def includes_serial(serials: str, serial: str) -> bool:
    number = parse_serial(serial)
    if number is None:
        return False
    for match in RANGE_PATTERN.finditer(serials):
        first = parse_serial(match["first"]) or 0
        last = math.inf if match["open"] else parse_serial(match["last"] or match["first"]) or 0
        if first <= number <= last:
            return True
    return False
