"""The meanings of the registry's codes, from the FAA's layout document ardata.pdf."""

from tailscope.aircraft.models import (
    AircraftType,
    AirworthinessClass,
    EngineType,
    OwnerType,
    RegistrationStatus,
)

# BUILD-CERT-IND
TYPE_CERTIFICATED = "0"
LIGHT_SPORT = "2"
# The start of CERTIFICATION: experimental, for operating an amateur-built aircraft.
AMATEUR_BUILT_AIRWORTHINESS = "42"
# The start of a model code identifies its maker, except in these blocks, which all builders share.
SHARED_CODE_BLOCKS = ("05", "06")
# AC-WEIGHT: an unmanned aircraft of up to 55 lb.
SMALL_UNMANNED_WEIGHT_CLASS = "CLASS 4"
# Blank, "none" and "unknown".
PLACEHOLDER_ENGINE_CODES = ("", "00000", "99999")

STATUS_CODES: dict[RegistrationStatus, list[str]] = {
    # After V, M and T, these record a notice or a missing report, which ends no registration.
    "valid": ["V", "M", "T", "A", "S", "N", "X", "1", "8", "14", "15", "24", "25", "26", "28"],
    "expired": ["13", "16", "27", "29", "D", "23"],
    "pending": ["R", "19"],
    "sale_reported": ["7", "17"],
    "unregistered": ["2", "3", "4", "5", "10", "11", "12", "Z"],
    "revoked": ["9", "21", "E", "W"],
    "deregistered": ["6", "18", "20", "22"],
}
STATUSES = {code: status for status, codes in STATUS_CODES.items() for code in codes}
OWNER_TYPES: dict[str, OwnerType] = {
    "1": "individual",
    "2": "partnership",
    "3": "corporation",
    "4": "co_owned",
    "5": "government",
    "7": "llc",
    "8": "non_citizen_corporation",
    "9": "non_citizen_co_owned",
}
AIRCRAFT_TYPES: dict[str, AircraftType] = {
    "1": "glider",
    "2": "balloon",
    "3": "airship",
    "4": "single_engine_airplane",
    "5": "multi_engine_airplane",
    "6": "rotorcraft",
    "7": "weight_shift",
    "8": "powered_parachute",
    "9": "gyroplane",
    "H": "hybrid_lift",
}
ENGINE_TYPES: dict[str, EngineType] = {
    "1": "piston",
    "2": "turboprop",
    "3": "turboshaft",
    "4": "turbojet",
    "5": "turbofan",
    "6": "ramjet",
    "7": "piston",
    "8": "piston",
    "10": "electric",
    "11": "rotary",
}
AIRWORTHINESS_CLASSES: dict[str, AirworthinessClass] = {
    "1": "standard",
    "2": "limited",
    "3": "restricted",
    "4": "experimental",
    "5": "provisional",
    "6": "multiple",
    "7": "primary",
    "8": "special_flight_permit",
    "9": "light_sport",
}
