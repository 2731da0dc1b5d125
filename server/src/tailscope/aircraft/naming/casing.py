"""Restores the case of names, which the registry writes in capitals."""

import re
from functools import lru_cache

from tailscope.aircraft.naming.data_files import read_data_file

SPELLINGS_BY_WORD: dict[str, str] = {
    word.upper(): word for word in read_data_file("words.toml")["spellings"]
}
WORD_PATTERN = re.compile(r"\b[A-Z]+(?:'S)?\b")
VOWEL_PATTERN = re.compile(r"[AEIOUY]")
MAX_ABBREVIATION_LENGTH = 3


def format_word(word: str) -> str:
    if word in SPELLINGS_BY_WORD:
        return SPELLINGS_BY_WORD[word]
    is_abbreviation = len(word) <= MAX_ABBREVIATION_LENGTH or not VOWEL_PATTERN.search(word)
    return word if is_abbreviation else word.capitalize()


@lru_cache(maxsize=1024)
def format_name(text: str) -> str:
    """Capitalize words and keep designators: "R22  BETA" gives "R22 Beta"."""
    return WORD_PATTERN.sub(lambda match: format_word(match[0]), " ".join(text.split()))
