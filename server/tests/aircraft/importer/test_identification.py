import pytest

from tailscope.aircraft.importer.fleets import Fleet
from tailscope.aircraft.importer.identification import identify_model
from tailscope.aircraft.importer.model_rows import build_model_row
from tailscope.aircraft.importer.records import ModelRecord

RECORD = ModelRecord("05601AB", "", "", "4", "1", "0", "01", "004", "CLASS 1")


def identify_variant(make, model, airworthiness="1N", kit=("", ""), **overrides):
    record = RECORD._replace(make=make, model=model, **overrides)
    return identify_model(record, airworthiness, *kit).variant


@pytest.mark.parametrize(
    ("make", "model", "expected"),
    [
        ("TEXTRON AVIATION INC", "172S", "cessna-172s"),
        ("TEXTRON AVIATION INC", "G36", "beech-g36"),
        ("BELL HELICOPTER TEXTRON CANADA", "206-L4", "bell-206l4"),
        ("RAYTHEON AIRCRAFT COMPANY", "HAWKER 800XP", "hawker-800xp"),
        ("BEECH", "95-B55 (T42A)", "beech-95b55"),
        ("NEW PIPER AIRCRAFT INC", "PA 28-181", "piper-pa28181"),
        ("PIPER/DOE JOHN Q", "PA-18-150", "piper-pa18150"),
        ("SILVAIRE", "LUSCOMBE 8A", "luscombe-8a"),
        ("CHAMPION", "AERONCA 7AC", "aeronca-7ac"),
        ("GULFSTREAM AMERICAN CORP", "AA-5B", "grumman-american-aa5b"),
        ("BOEING", "737-8H4", "boeing-737800"),
        ("BOEING", "737-8", "boeing-7378"),
        ("EUROCOPTER", "AS 350 B2 ECUREUIL", "airbus-helicopters-as350b2"),
        ("EUROCOPTER DEUTSCHLAND GMBH", "EC 135 P2+", "airbus-helicopters-ec135p2plus"),
        ("ANGEL AIRCRAFT CORP", "44", "angel-aircraft-44"),
    ],
)
def test_registry_spelling_gives_a_stable_model_id(make, model, expected):
    assert identify_variant(make, model).model_id == expected


@pytest.mark.parametrize(
    ("builder", "model", "kit", "expected"),
    [
        ("DOE JOHN Q", "VANS RV7", ("", ""), ("Van's", "RV-7")),
        ("DOE JOHN Q", "RV 6-A", ("", ""), ("Van's", "RV-6A")),
        ("DOE JOHN Q", "DOE SPECIAL", ("VANS AIRCRAFT INC", "RV-8"), ("Van's", "RV-8")),
        ("DOE JOHN Q", "ONE", ("EXAMPLE AERO LLC", "SWIFT"), ("Example Aero", "Swift")),
        ("DOE JOHN Q", "DOE'S SPECIAL", ("", ""), ("Homebuilt", "Special")),
        ("BELL", "SKYBOLT", ("", ""), ("Steen", "Skybolt")),
        ("PITTS SPECIAL", "S1C", ("", ""), ("Pitts", "S-1C")),
    ],
)
def test_homebuilt_is_named_after_its_design(builder, model, kit, expected):
    variant = identify_variant(builder, model, "42", kit, builder_certification="1")

    assert (variant.make, variant.model) == expected


@pytest.mark.parametrize(
    ("make", "builder_certification", "airworthiness", "expected"),
    [
        ("CESSNA", "0", "43", "type_certificated"),
        ("GULFSTREAM AEROSPACE CORP", "1", "1T", "type_certificated"),
        ("YAKOVLEV", "1", "43", "other"),
        ("VANS AIRCRAFT INC", "2", "9A", "light_sport"),
        ("VANS AIRCRAFT INC", "1", "42", "amateur_built"),
        ("BELL JOHN R", "1", "", "amateur_built"),
    ],
)
def test_certification_combines_maker_and_certificate(
    make, builder_certification, airworthiness, expected
):
    variant = identify_variant(
        make, "X1", airworthiness, builder_certification=builder_certification
    )

    assert variant.certification == expected


@pytest.mark.parametrize(
    ("make", "model", "overrides", "expected"),
    [
        ("CESSNA", "172N", {}, "high_wing_single"),
        ("CESSNA", "A188B", {}, "low_wing_single"),
        ("CESSNA", "T337G", {}, "propeller_twin"),
        ("CIRRUS DESIGN CORP", "SF50", {}, "business_jet"),
        ("SHIELD AI INC", "V-BAT", {}, "drone"),
        ("TECNAM", "P2006T", {"aircraft_type": "5", "engine_count": "02"}, "propeller_twin"),
        ("AERO COMMANDER", "1121", {}, "business_jet"),
        ("WACO", "UPF-7", {}, "unknown"),
        ("BOEING", "A75N1(PT17)", {}, "unknown"),
        ("BOEING", "757-222", {}, "airliner"),
        ("ENSTROM", "280C", {"aircraft_type": "6"}, "helicopter"),
        ("XAG", "P100", {"aircraft_type": "6", "engine_type": "10", "seat_count": "000"}, "drone"),
    ],
)
def test_configuration_is_listed_inferred_or_unknown(make, model, overrides, expected):
    row = build_model_row([Fleet(identify_variant(make, model, **overrides), "")])

    assert row["configuration"] == expected


@pytest.mark.parametrize(
    ("make", "expected"),
    [("ELAN TOVARNA SPORTNEGA ORODJA", "DG Flugzeugbau"), ("FLUG & FAHRZEUGWERKE", "FFA")],
)
def test_listed_factory_without_a_company_word_keeps_its_code(make, expected):
    record = RECORD._replace(make=make, model="18", builder_certification="1")

    variant, model_code, _ = identify_model(record, "43", "", "")

    assert (variant.make, model_code) == (expected, RECORD.code)


def test_unrecognized_maker_is_not_called_homebuilt_under_another_certificate():
    variant = identify_variant("POLAND", "MIG 17", "43", builder_certification="1")

    assert (variant.make, variant.certification) == ("Unlisted make", "other")


def test_year_range_ignores_a_mistyped_year():
    years = ["1907", *["1977"] * 49, *["1980"] * 49, "2023", ""]

    row = build_model_row([Fleet(identify_variant("CESSNA", "172N"), "", years)])

    assert (row["year_from"], row["year_to"]) == (1977, 1980)
