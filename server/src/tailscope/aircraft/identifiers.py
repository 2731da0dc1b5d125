"""Spelling-independent keys for makes and models."""

import re
from functools import lru_cache

WORD_PATTERN = re.compile(r"[A-Z0-9]+")


def split_words(text: str) -> list[str]:
    """Return the uppercase runs of letters and digits: "Van's RV-7" gives VANS, RV and 7."""
    return WORD_PATTERN.findall(text.upper().replace("'", "").replace("’", ""))


def normalize_designator(text: str) -> str:
    """Return the uppercase letters and digits of `text`: "PA 28-181" gives "PA28181"."""
    return "".join(WORD_PATTERN.findall(text.upper()))


@lru_cache(maxsize=4096)
def build_model_id(make: str, model: str) -> str:
    """Return an id such as "piper-pa28181" or "vans-rv7"."""
    make_slug = "-".join(split_words(make))
    # An EC135 P2+ is not an EC135 P2.
    designator = normalize_designator(model.replace("+", "PLUS"))
    return f"{make_slug}-{designator}".lower()
