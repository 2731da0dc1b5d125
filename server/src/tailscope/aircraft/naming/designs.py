"""Marketing names, families and configurations, none of which the registry records."""

import re
from functools import cache
from typing import NamedTuple, get_args

from tailscope.aircraft.identifiers import normalize_designator
from tailscope.aircraft.models import Configuration
from tailscope.aircraft.naming.data_files import DATA_DIRECTORY, read_data_file


class Design(NamedTuple):
    pattern: re.Pattern[str]
    configuration: Configuration
    family: str | None
    marketing_name: str | None
    aliases: list[str]


@cache
def load_designs() -> dict[str, list[Design]]:
    designs_by_make: dict[str, list[Design]] = {}
    for configuration in get_args(Configuration):
        relative_path = f"designs/{configuration}.toml"
        if not (DATA_DIRECTORY / relative_path).exists():
            continue
        for make, entries_by_pattern in read_data_file(relative_path).items():
            designs_by_make.setdefault(make, []).extend(
                Design(
                    pattern=re.compile(pattern),
                    configuration=configuration,
                    family=f"{make} {entry['family']}" if "family" in entry else None,
                    marketing_name=entry.get("name"),
                    aliases=entry.get("aliases", []),
                )
                for pattern, entry in entries_by_pattern.items()
            )
    return designs_by_make


def find_design(make: str, model: str) -> Design | None:
    """Return the first design of `make` whose pattern matches the start of the designator."""
    designator = normalize_designator(model)
    designs = load_designs().get(make, [])
    return next((design for design in designs if design.pattern.match(designator)), None)
