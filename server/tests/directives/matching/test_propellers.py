import pytest

from tailscope.directives.matching.products import match_propeller
from tests.directives.matching.factories import build_model_index, get_ids

INDEX = build_model_index(
    {
        "Hartzell Propeller, Inc.": ["HC-C2Y", "HC-C2YK-1", "HC-C2YR-2", "HC-C3Y"],
        "Sensenich Propeller": ["74DM6", "FIXED-PITCH METAL PROPELLERS"],
    },
    kind="propeller",
)


@pytest.mark.parametrize(
    ("make", "model", "expected_models"),
    [
        ("Hartzell", "HC-C2YK-1BF", {"HC-C2Y", "HC-C2YK-1"}),
        ("Hartzell", "HC-C2Y", {"HC-C2Y", "HC-C2YK-1", "HC-C2YR-2"}),
        ("hartzell", "hc c3yr 1rf", {"HC-C3Y"}),
        ("", "69CK", {"FIXED-PITCH METAL PROPELLERS"}),
        ("Sensenich", "74DM6-0-58", {"74DM6", "FIXED-PITCH METAL PROPELLERS"}),
    ],
)
def test_propeller_matches_its_family_and_its_variants(make, model, expected_models):
    assert get_ids(match_propeller(INDEX, make, model)) == expected_models
