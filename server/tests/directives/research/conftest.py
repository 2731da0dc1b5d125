import pytest

from tests.aircraft.factories import create_engine, create_registration
from tests.directives.factories import add_directive

LYCOMING = {"kinds": ["engine"], "makes": ["Lycoming Engines"]}


@pytest.fixture
def skyhawk(session):
    """N12345, a Cessna 172N with an O-320 series engine, and directives of every kind."""
    create_registration(session, engine=create_engine(session), serial_number="17270569")
    add_directive(session, "79-08-03", applicability="Model 172N airplanes, all serial numbers.")
    add_directive(
        session,
        "2001-23-03",
        applicability="Model 172N airplanes, serial numbers 17267585 through 17268000.",
    )
    add_directive(session, "80-14-07", models=["O-320-H2AD"], **LYCOMING)
    add_directive(session, "96-09-10", models=["O-320-E2D"], **LYCOMING)
    add_directive(session, "97-15-11", models=["O-360-A4M"], **LYCOMING)
    add_directive(
        session, "82-27-01", kinds=["propeller"], makes=["McCauley"], models=["1C160/DTM"]
    )
    add_directive(
        session,
        "96-09-06",
        kinds=["appliance"],
        makes=["Brackett"],
        models=["172N"],
        subject="Air filters",
    )
    add_directive(
        session,
        "93-05-06",
        kinds=["appliance"],
        makes=["ACS Products Company"],
        models=["IGNITION SWITCHES"],
        subject="Ignition switches",
    )
