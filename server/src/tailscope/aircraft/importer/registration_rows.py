"""Converts and inserts registrations.

There are 535,000, so each distinct value is decoded once, and rows are tuples that go straight to
the driver. "" stands for null, because the driver binds None several times slower than a string.
"""

from collections.abc import Iterable, Iterator
from datetime import date
from functools import cache, lru_cache
from itertools import chain, groupby, islice
from operator import itemgetter

from sqlalchemy.orm import Session

from tailscope.aircraft.importer import codes
from tailscope.aircraft.importer.fleets import FleetIndex
from tailscope.aircraft.importer.records import RegistrationFields
from tailscope.aircraft.models import Registration
from tailscope.aircraft.tail_numbers import is_valid_tail_number
from tailscope.datasets.importing import DataImportError

# A statement with many rows takes two thirds of the time of executemany.
ROWS_PER_STATEMENT = 200
YEARS = {year: year for year in map(str, range(1900, 2100))}

COLUMNS = Registration.__table__.columns
ROW_SQL = f"""({", ".join("nullif(?, '')" if column.nullable else "?" for column in COLUMNS)})"""
# Of a tail number's records, the current one is kept, or else the latest.
PRECEDENCE_SQL = """(
    {0}.status != 'deregistered', coalesce({0}.cancellation_date, {0}.last_action_date, '')
)"""
CONFLICT_SQL = f"""
    ON CONFLICT DO UPDATE SET {", ".join(f"{item.name} = excluded.{item.name}" for item in COLUMNS)}
    WHERE {PRECEDENCE_SQL.format("excluded")} >= {PRECEDENCE_SQL.format("registrations")}
"""

RegistrationRow = tuple[str, ...]


@cache
def decode_date(text: str) -> str:
    """Convert YYYYMMDD to the stored form, or to "" if it is blank or not a date."""
    try:
        return date.fromisoformat(text).isoformat()
    except ValueError:
        return ""


@cache
def decode_owner_type(code: str) -> str:
    return code.strip() and codes.OWNER_TYPES.get(code, "other")


@cache
def decode_status(code: str) -> str:
    return codes.STATUSES.get(code.strip(), "unknown") if code else "deregistered"


def get_deregistration_date(fields: RegistrationFields) -> str:
    last_action_date, cancellation_date = fields[-2:]
    return decode_date(cancellation_date) or decode_date(last_action_date)


def select_latest_record(records: Iterator[RegistrationFields]) -> RegistrationFields:
    latest = next(records)
    for fields in records:
        latest = max(fields, latest, key=get_deregistration_date)
    return latest


def merge_records(
    current: Iterable[RegistrationFields], deregistered: Iterable[RegistrationFields]
) -> Iterator[RegistrationFields]:
    """Yield each tail number's current record, or else its latest.

    The FAA sorts both files by tail number. In another order a number can be yielded twice, and
    CONFLICT_SQL then keeps the same record.
    """
    current = iter(current)
    next_current = next(current, None)
    for number, records in groupby(deregistered, key=itemgetter(0)):
        while next_current and next_current[0] < number:
            yield next_current
            next_current = next(current, None)
        if not next_current or next_current[0] != number:
            yield select_latest_record(records)
    if next_current:
        yield next_current
        yield from current


class RegistrationConverter:
    def __init__(self, fleet_index: FleetIndex, engine_codes: Iterable[str]) -> None:
        self._identify_fleet = lru_cache(maxsize=8192)(fleet_index.identify_fleet)
        # A lookup returns one shared string for each code, which the fleets keep.
        self._engine_codes = {code: code for code in engine_codes}
        self.unknown_engine_count = 0

    def convert_record(self, fields: RegistrationFields) -> RegistrationRow:
        """Add the record to its fleet, and return its values in the order of COLUMNS."""
        (
            number, serial_number, model_code, engine_field, year_field, owner_type, airworthiness,
            kit_make, kit_model, status_code, expiration_date, last_action_date, cancellation_date,
        ) = fields  # fmt: skip
        tail_number = "N" + number.strip()
        if not is_valid_tail_number(tail_number):
            raise DataImportError(f"N-NUMBER {number!r} is not a valid tail number.")
        fleet, builder_words = self._identify_fleet(
            model_code, airworthiness[:2], kit_make.strip(), kit_model.strip()
        )
        # Amateur builders choose their own serial numbers, such as "DOE-001".
        for word in builder_words:
            if word in serial_number:
                serial_number = ""
        engine_code = self._engine_codes.get(engine_field, "")
        if not engine_code and engine_field.strip() not in codes.PLACEHOLDER_ENGINE_CODES:
            self.unknown_engine_count += 1
        year = YEARS.get(year_field, "")
        status = decode_status(status_code)

        fleet.years.append(year)
        fleet.engine_codes.append(engine_code)
        if status != "deregistered":
            fleet.registration_count += 1
        return (
            tail_number,
            fleet.variant.model_id,
            fleet.model_code,
            engine_code,
            serial_number.strip(),
            year,
            fleet.variant.certification,
            codes.AIRWORTHINESS_CLASSES.get(airworthiness[:1], ""),
            decode_owner_type(owner_type),
            status,
            decode_date(expiration_date),
            decode_date(cancellation_date),
            decode_date(last_action_date),
        )


@cache
def build_insert_sql(row_count: int) -> str:
    values_sql = ", ".join([ROW_SQL] * row_count)
    # OR FAIL omits the statement's own rollback journal. Any error rolls back the whole import.
    return f"INSERT OR FAIL INTO {Registration.__table__} VALUES {values_sql} {CONFLICT_SQL}"


def insert_registrations(session: Session, rows: Iterator[RegistrationRow]) -> None:
    connection = session.connection()
    while batch := list(islice(rows, ROWS_PER_STATEMENT)):
        connection.exec_driver_sql(build_insert_sql(len(batch)), tuple(chain.from_iterable(batch)))
