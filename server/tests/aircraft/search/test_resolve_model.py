import pytest

from tailscope.aircraft.search.service import resolve_model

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
