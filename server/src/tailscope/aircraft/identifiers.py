"""Spelling-independent keys for makes and models."""

import re

NON_ALPHANUMERIC_PATTERN = re.compile(r"[^A-Z0-9]+")


def normalize_designator(text: str) -> str:
    """Return the uppercase letters and digits of `text`: "PA 28-181" gives "PA28181"."""
    return NON_ALPHANUMERIC_PATTERN.sub("", text.upper())


def build_model_id(make: str, model: str) -> str:
    """Return an id such as "piper-pa28181" or "vans-rv7"."""
    make_slug = NON_ALPHANUMERIC_PATTERN.sub("-", make.upper().replace("'", "")).strip("-")
    return f"{make_slug}-{normalize_designator(model)}".lower()
