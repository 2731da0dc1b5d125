"""Display names of engines."""

import re

from tailscope.aircraft.identifiers import normalize_designator
from tailscope.aircraft.naming.casing import format_name
from tailscope.aircraft.naming.data_files import read_data_file

ENGINE_DATA = read_data_file("engines.toml")
MAKES_BY_SPELLING: dict[str, str] = {
    normalize_designator(spelling): make
    for make, spellings in ENGINE_DATA["makes"].items()
    for spelling in spellings
}
SERIES_PATTERN = re.compile(r"-?(?<![A-Z])SER(IES|IE|I|S)?\b\.?")
# An opposed engine's prefix ends in the letter O, which the registry often writes as a zero.
OPPOSED_PREFIX_PATTERN = re.compile(r"^([AEGHILSTVY]{0,4})[O0][- ]?(?=\d{3}(?!\d))")


def format_engine_name(registry_make: str, registry_model: str) -> str:
    """Return "Lycoming O-320 series" for "LYCOMING" and "0-320 SERIES"."""
    make = MAKES_BY_SPELLING.get(normalize_designator(registry_make)) or format_name(registry_make)
    model = ENGINE_DATA["models"].get(registry_model)
    if model is None:
        model = OPPOSED_PREFIX_PATTERN.sub(
            r"\1O-", registry_model.removeprefix(f"{registry_make} ")
        )
        model = format_name(SERIES_PATTERN.sub(" series", model))
    return f"{make} {model}".strip()


def is_engine_series(registry_model: str) -> bool:
    """Return whether the row stands for several models, so that its rating is not reliable."""
    return registry_model in ENGINE_DATA["models"] or bool(SERIES_PATTERN.search(registry_model))
