import re

import pytest

from tailscope.directives.matching.families import (
    DATA_DIRECTORY,
    PRODUCT_KINDS,
    get_make_finder,
    load_families,
)
from tailscope.toml_files import read_toml


@pytest.mark.parametrize(
    ("make", "expected_names"),
    [
        ("TEXTRON AVIATION INC", {"Beech", "Cessna"}),
        ("BELL HELICOPTER TEXTRON", {"Bell"}),
        ("Airbus Helicopters Deutschland", {"Airbus Helicopters"}),
        ("JONES/CESSNA", {"Cessna"}),
        ("Yaborã Indústria Aeronáutica", {"Embraer"}),
        ("CAMPBELL", set()),
    ],
)
def test_make_finds_its_families(make, expected_names):
    families = get_make_finder("aircraft").find_families(make)

    assert {family.name for family in families} == expected_names


@pytest.mark.parametrize("kind", PRODUCT_KINDS)
def test_every_alias_table_belongs_to_a_family(kind):
    alias_tables = read_toml(DATA_DIRECTORY / "model_aliases.toml").get(kind, {})

    assert alias_tables.keys() <= {family.name for family in load_families(kind)}


@pytest.mark.parametrize("kind", PRODUCT_KINDS)
def test_alias_templates_refer_only_to_groups_of_their_pattern(kind):
    for family in load_families(kind):
        for pattern, templates in family.aliases.items():
            group_numbers = map(int, re.findall(r"\\(?:g<)?(\d)", " ".join(templates)))
            assert max(group_numbers, default=0) <= re.compile(pattern).groups, pattern
