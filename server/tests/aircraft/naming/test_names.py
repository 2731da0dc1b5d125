import pytest

from tailscope.aircraft.naming.data_files import read_data_file
from tailscope.aircraft.naming.designs import find_design, load_designs
from tailscope.aircraft.naming.engine_names import format_engine_name
from tailscope.aircraft.naming.makes import MAKES_BY_SPELLING, get_public_spelling


@pytest.mark.parametrize(
    ("make", "model", "expected"),
    [
        ("LYCOMING", "0-320 SERIES", "Lycoming O-320 series"),
        ("LYCOMING", "I0360 SER", "Lycoming IO-360 series"),
        ("LYCOMING", "O&VO-360 SER", "Lycoming O-360 or VO-360 series"),
        ("CONT MOTOR", "TSIO-550-K", "Continental TSIO-550-K"),
        ("P & WC", "PT6A-60A", "Pratt & Whitney Canada PT6A-60A"),
        ("CFM INTL.", "CFM56 SERIES", "CFM CFM56 series"),
        ("ROTAX", "582SER", "Rotax 582 series"),
        ("BOMBARDIER", "ROTAX (ALL)", "Rotax"),
    ],
)
def test_engine_name_is_readable(make, model, expected):
    assert format_engine_name(make, model) == expected


@pytest.mark.parametrize(
    ("registry_make", "expected"),
    [
        ("PIPER/DOE JOHN Q", "PIPER"),
        ("CESSNA DOE", "CESSNA"),
        ("DOE JOHN DBA EXAMPLE AERO", "EXAMPLE AERO"),
        ("TEXTRON AVIATION INC", "TEXTRON AVIATION INC"),
    ],
)
def test_stored_spelling_omits_the_rebuilder(registry_make, expected):
    assert get_public_spelling(registry_make) == expected


@pytest.mark.parametrize(
    ("make", "model", "family", "marketing_name"),
    [
        ("Cessna", "172N", "Cessna 172", "Skyhawk"),
        ("Cessna", "172RG", "Cessna 172", "Cutlass RG"),
        ("Cessna", "210-5", "Cessna 205", None),
        ("Piper", "PA-28R-201T", "Piper PA-28R", "Turbo Arrow III"),
        ("Beech", "35-B33", "Beech Bonanza 33", "Debonair"),
        ("Beech", "1900D", "Beech 1900", None),
    ],
)
def test_most_specific_design_applies(make, model, family, marketing_name):
    design = find_design(make, model)

    assert (design.family, design.marketing_name) == (family, marketing_name)


def test_data_files_refer_only_to_makes_that_an_import_produces():
    search_data = read_data_file("search.toml")
    used_makes = {
        *load_designs(),
        *search_data["make_aliases"],
        *search_data["designator_prefixes"],
    }

    assert used_makes - {*MAKES_BY_SPELLING.values(), *read_data_file("kits.toml")} == {"Homebuilt"}
