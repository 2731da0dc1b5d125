"""Converts and inserts registrations.

Rows are tuples that go straight to the driver: there are 700,000, and SQLAlchemy's parameter
processing would take longer than the rest of the import.
"""

from collections import Counter
from collections.abc import Collection, Iterable, Mapping
from datetime import date
from functools import cache, lru_cache
from itertools import islice

from sqlalchemy.orm import Session

from tailscope.aircraft.importer import codes
from tailscope.aircraft.importer.identification import (
    UNKNOWN_MODEL,
    Identification,
    ModelVariant,
    identify_model,
)
from tailscope.aircraft.importer.records import ModelRecord, RegistrationRecord
from tailscope.aircraft.models import Registration
from tailscope.aircraft.tail_numbers import is_valid_tail_number
from tailscope.datasets.importing import DataImportError

BATCH_SIZE = 2_000
YEARS = {str(year): year for year in range(1900, 2100)}

COLUMNS = Registration.__table__.columns.keys()
INSERT_SQL = f"INTO {Registration.__table__} VALUES ({', '.join('?' for _ in COLUMNS)})"
REPLACE_SQL = f"REPLACE {INSERT_SQL}"
KEEP_LATEST_SQL = f"""
    INSERT {INSERT_SQL}
    ON CONFLICT DO UPDATE SET {", ".join(f"{name} = excluded.{name}" for name in COLUMNS[1:])}
    WHERE coalesce(excluded.cancellation_date, excluded.last_action_date, '')
        >= coalesce(cancellation_date, last_action_date, '')
"""

RegistrationRow = tuple[str | int | None, ...]


@cache
def convert_date(text: str) -> str | None:
    """Convert YYYYMMDD to the stored form, or to None if it is blank or not a date."""
    try:
        return date.fromisoformat(text).isoformat()
    except ValueError:
        return None


class RegistrationWriter:
    def __init__(
        self, session: Session, models: Mapping[str, ModelRecord], engine_codes: Collection[str]
    ) -> None:
        self._connection = session.connection()
        self._models = models
        self._engine_codes = engine_codes
        self._identify_cached = lru_cache(maxsize=8192)(self._identify_code)
        self.variant_counts: Counter[ModelVariant] = Counter()
        self.unknown_engine_count = 0

    @property
    def unknown_model_count(self) -> int:
        return self.variant_counts[UNKNOWN_MODEL.variant]

    def insert_deregistered(self, records: Iterable[RegistrationRecord]) -> int:
        """Keep the latest record of each tail number, and return the count of records read."""
        return self._insert_records(KEEP_LATEST_SQL, records, is_current=False)

    def insert_current(self, records: Iterable[RegistrationRecord]) -> int:
        """Replace earlier records of each tail number, and return the count of records read."""
        return self._insert_records(REPLACE_SQL, records, is_current=True)

    def _insert_records(
        self, sql: str, records: Iterable[RegistrationRecord], *, is_current: bool
    ) -> int:
        rows = (self._build_row(record, is_current) for record in records)
        row_count = 0
        while batch := list(islice(rows, BATCH_SIZE)):
            self._connection.exec_driver_sql(sql, batch)
            row_count += len(batch)
        return row_count

    def _identify_code(
        self, code: str, airworthiness: str, kit_make: str, kit_model: str
    ) -> Identification:
        model = self._models.get(code)
        return identify_model(model, airworthiness, kit_make, kit_model) if model else UNKNOWN_MODEL

    def _resolve_engine_code(self, code: str) -> str | None:
        if code in self._engine_codes:
            return code
        if code and code not in codes.PLACEHOLDER_ENGINE_CODES:
            self.unknown_engine_count += 1
        return None

    def _build_row(self, record: RegistrationRecord, is_current: bool) -> RegistrationRow:
        """Return the values in the order of COLUMNS."""
        tail_number = f"N{record.number}"
        if not is_valid_tail_number(tail_number):
            raise DataImportError(f"N-NUMBER {record.number!r} is not a valid tail number.")
        variant, model_code, builder_words = self._identify_cached(
            record.model_code, record.airworthiness[:2], record.kit_make, record.kit_model
        )
        self.variant_counts[variant] += 1
        serial_number = record.serial_number
        # Amateur builders choose their own serial numbers, such as "DOE-001".
        if builder_words and any(word in serial_number for word in builder_words):
            serial_number = ""
        end_date = convert_date(record.end_date)
        return (
            tail_number,
            variant.model_id,
            model_code,
            self._resolve_engine_code(record.engine_code),
            serial_number or None,
            YEARS.get(record.year),
            variant.certification,
            codes.AIRWORTHINESS_CLASSES.get(record.airworthiness[:1]),
            codes.OWNER_TYPES.get(record.owner_type, "other"),
            # The status in DEREG.txt is the one before the cancellation.
            codes.STATUSES.get(record.status, "unknown") if is_current else "deregistered",
            end_date if is_current else None,
            None if is_current else end_date,
            convert_date(record.last_action_date),
        )
