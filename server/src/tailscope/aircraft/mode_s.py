"""Converts between US tail numbers and Mode S codes (24-bit ICAO addresses).

The FAA numbers every possible tail number in sequence, from A00001 to ADF7C7:
N1, N1A, N1AA ... N1AZ, N1B ... N1ZZ, N10, N10A ... N99999.
"""

import re
from string import digits

from tailscope.aircraft.tail_numbers import MAX_TAIL_NUMBER_LENGTH

FIRST_ADDRESS = 0xA00001
LAST_ADDRESS = 0xADF7C7
LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ"
# How many tail numbers start with a given N and one to five digits, that number included.
COUNTS_BY_DIGIT_COUNT = {1: 101_711, 2: 10_111, 3: 951, 4: 35, 5: 1}
MODE_S_PATTERN = re.compile(r"[0-9A-Fa-f]{6}")


def list_extensions(prefix: str) -> list[tuple[str, int]]:
    """Return each character that can follow `prefix`, with the count of tail numbers under it."""
    if prefix == "N":
        return [(digit, COUNTS_BY_DIGIT_COUNT[1]) for digit in digits[1:]]
    if prefix[-1] in LETTERS:
        return [(letter, 1) for letter in LETTERS]
    allows_second_letter = len(prefix) + 2 <= MAX_TAIL_NUMBER_LENGTH
    letter_count = 1 + len(LETTERS) if allows_second_letter else 1
    return [(letter, letter_count) for letter in LETTERS] + [
        (digit, COUNTS_BY_DIGIT_COUNT[len(prefix)]) for digit in digits
    ]


def encode_mode_s(tail_number: str) -> str:
    """Return the code of a valid `tail_number` as six uppercase hexadecimal digits."""
    address = FIRST_ADDRESS - 1
    for index in range(1, len(tail_number)):
        address += 1
        for character, count in list_extensions(tail_number[:index]):
            if character == tail_number[index]:
                break
            address += count
    return f"{address:06X}"


def decode_mode_s(code: str) -> str | None:
    """Return the tail number of `code`, or None if it is not a US civil address."""
    if not MODE_S_PATTERN.fullmatch(code) or not FIRST_ADDRESS <= int(code, 16) <= LAST_ADDRESS:
        return None
    tail_number = "N"
    offset = int(code, 16) - FIRST_ADDRESS
    while offset >= 0:
        for character, count in list_extensions(tail_number):
            if offset < count:
                tail_number += character
                break
            offset -= count
        offset -= 1
    return tail_number
