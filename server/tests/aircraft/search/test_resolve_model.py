import pytest

from tailscope.aircraft.search.service import resolve_model
from tests.aircraft.factories import create_model

pytestmark = pytest.mark.usefixtures("sample_registry")


@pytest.mark.parametrize(
    ("make", "model", "expected"),
    [
        ("cessna", "172 n", "cessna-172n"),
        ("Cesna", "C172N Skyhawk", "cessna-172n"),
        ("Beechcraft", "Bonanza A36", "beech-a36"),
        ("Piper", "Archer II", "piper-pa28181"),
        ("Piper", "Cherokee 140", "piper-pa28140"),
        ("Vans", "RV7", "vans-rv7"),
        ("Boeing", "737-8H4", "boeing-737800"),
    ],
)
def test_name_of_one_model_resolves(session, make, model, expected):
    assert resolve_model(session, make, model).id == expected


@pytest.mark.parametrize(
    ("make", "model"), [("Cessna", "Skyhawk"), ("Cessna", "210"), ("Piper", "172N"), ("", "")]
)
def test_ambiguous_or_unknown_name_does_not_resolve(session, make, model):
    assert resolve_model(session, make, model) is None


@pytest.mark.parametrize("make", ["Piper", "Piper Aircraft"])
def test_longest_name_resolves_for_any_spelling_of_the_make(session, make):
    expected = create_model(session, "Piper", "PA-34-200T", marketing_name="Seneca II")
    spellings = [("PIPER AIRCRAFT INC", "PA-34-220T")]
    create_model(session, "Piper", "PA-34-220T", marketing_name="Seneca", spellings=spellings)

    assert resolve_model(session, make, "Seneca II") == expected
