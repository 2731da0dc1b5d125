"""Converts and inserts registrations.

Rows are tuples that go straight to the driver: there are 550,000, and SQLAlchemy's parameter
processing would take longer than the rest of the import.
"""

import heapq
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping
from datetime import date
from functools import cache, lru_cache
from itertools import count, islice
from operator import attrgetter

from sqlalchemy.orm import Session

from tailscope.aircraft.importer import codes
from tailscope.aircraft.importer.identification import (
    UNKNOWN_MODEL,
    Identification,
    ModelVariant,
    identify_model,
)
from tailscope.aircraft.importer.records import DeregisteredRecord, ModelRecord, RegistrationRecord
from tailscope.aircraft.models import Registration
from tailscope.aircraft.tail_numbers import is_valid_tail_number
from tailscope.datasets.importing import DataImportError

BATCH_SIZE = 500
YEARS = {str(year): year for year in range(1900, 2100)}

COLUMNS = Registration.__table__.columns.keys()
# A row has "" for null, because the driver binds None several times slower than a string.
PLACEHOLDERS = ", ".join("nullif(?, '')" for _ in COLUMNS)
# Of a tail number's records, the current one is kept, or else the latest.
PRECEDENCE_SQL = """(
    {0}.status != 'deregistered', coalesce({0}.cancellation_date, {0}.last_action_date, '')
)"""
INSERT_SQL = f"""
    INSERT INTO {Registration.__table__} VALUES ({PLACEHOLDERS})
    ON CONFLICT DO UPDATE SET {", ".join(f"{name} = excluded.{name}" for name in COLUMNS[1:])}
    WHERE {PRECEDENCE_SQL.format("excluded")} >= {PRECEDENCE_SQL.format("registrations")}
"""

RegistrationRow = tuple[str | int, ...]


@cache
def convert_date(text: str) -> str:
    """Convert YYYYMMDD to the stored form, or to "" if it is blank or not a date."""
    try:
        return date.fromisoformat(text).isoformat()
    except ValueError:
        return ""


def merge_records(
    deregistered: Iterable[DeregisteredRecord], current: Iterable[RegistrationRecord]
) -> Iterator[RegistrationRecord]:
    """Interleave the files by tail number, and skip the former aircraft of a number in use.

    The FAA sorts both files, so this saves a fifth of the inserts and makes the others sequential.
    The insert statement gives the same result in any order.
    """
    number_in_use = None
    for record in heapq.merge(current, deregistered, key=attrgetter("number")):
        if not isinstance(record, DeregisteredRecord):
            number_in_use = record.number
            yield record
        elif record.number != number_in_use:
            yield record


class RegistrationWriter:
    def __init__(self, models: Mapping[str, ModelRecord], engine_codes: Collection[str]) -> None:
        self._models = models
        self._engine_codes = engine_codes
        self._identify_cached = lru_cache(maxsize=8192)(self._identify_code)
        # Rows are counted by index, because hashing a variant for each row takes seconds.
        self._indexes_by_variant: defaultdict[ModelVariant, int] = defaultdict(count().__next__)
        self._row_counts: defaultdict[int, int] = defaultdict(int)
        self.unknown_engine_count = 0

    def insert_records(self, session: Session, records: Iterable[RegistrationRecord]) -> None:
        connection = session.connection()
        rows = map(self._build_row, records)
        while batch := list(islice(rows, BATCH_SIZE)):
            connection.exec_driver_sql(INSERT_SQL, batch)

    def count_variants(self) -> Counter[ModelVariant]:
        indexes = self._indexes_by_variant
        return Counter({variant: self._row_counts[index] for variant, index in indexes.items()})

    def _identify_code(
        self, code: str, airworthiness: str, kit_make: str, kit_model: str
    ) -> tuple[Identification, int]:
        identification = UNKNOWN_MODEL
        if model := self._models.get(code):
            identification = identify_model(model, airworthiness, kit_make, kit_model)
        return identification, self._indexes_by_variant[identification.variant]

    def _build_row(self, record: RegistrationRecord) -> RegistrationRow:
        """Return the values in the order of COLUMNS."""
        (
            number, serial_number, code, engine_code, year, owner_type, airworthiness, kit_make,
            kit_model, last_action_date, status, end_date,
        ) = record  # fmt: skip
        tail_number = f"N{number}"
        if not is_valid_tail_number(tail_number):
            raise DataImportError(f"N-NUMBER {number!r} is not a valid tail number.")
        (variant, model_code, builder_words), variant_index = self._identify_cached(
            code, airworthiness[:2], kit_make, kit_model
        )
        self._row_counts[variant_index] += 1
        # Amateur builders choose their own serial numbers, such as "DOE-001".
        for word in builder_words:
            if word in serial_number:
                serial_number = ""
        if engine_code and engine_code not in self._engine_codes:
            self.unknown_engine_count += engine_code not in codes.PLACEHOLDER_ENGINE_CODES
            engine_code = ""
        is_current = not isinstance(record, DeregisteredRecord)
        return (
            tail_number,
            variant.model_id,
            model_code or "",
            engine_code,
            serial_number,
            YEARS.get(year, ""),
            variant.certification,
            codes.AIRWORTHINESS_CLASSES.get(airworthiness[:1], ""),
            owner_type and codes.OWNER_TYPES.get(owner_type, "other"),
            # The status in DEREG.txt is the one before the cancellation.
            codes.STATUSES.get(status, "unknown") if is_current else "deregistered",
            convert_date(end_date) if is_current else "",
            "" if is_current else convert_date(end_date),
            convert_date(last_action_date),
        )
