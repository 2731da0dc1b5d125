"""Fictional registrations of real models, in the registry's own spellings and codes.

In registrations.csv, a row without a status is deregistered. `days_until_end` dates the expiration
or the cancellation relative to today, so that the statuses do not age.
"""

import csv
from datetime import date, timedelta
from pathlib import Path

from sqlalchemy.orm import Session

from tailscope.aircraft.importer.records import (
    EngineRecord,
    ModelRecord,
    RegistrationRecord,
    RegistryRecords,
)
from tailscope.aircraft.importer.service import replace_registry
from tailscope.clock import get_system_time
from tailscope.datasets.models import Dataset
from tailscope.datasets.service import record_import
from tailscope.settings import Settings

DATA_DIRECTORY = Path(__file__).parent / "registry_data"


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def build_registration(row: dict[str, str], today: date) -> RegistrationRecord:
    day_count = row.pop("days_until_end")
    end_date = (today + timedelta(days=int(day_count))).isoformat() if day_count else ""
    return RegistrationRecord(
        **row,
        kit_make="",
        kit_model="",
        expiration_date=end_date if row["status"] else "",
        last_action_date="",
        cancellation_date="" if row["status"] else end_date,
    )


def load_sample_registry(session: Session, _settings: Settings) -> None:
    if session.get(Dataset, "registry"):
        return
    now = get_system_time()
    registrations = [build_registration(row, now.date()) for row in read_rows("registrations.csv")]
    records = RegistryRecords(
        models=[ModelRecord(**row) for row in read_rows("models.csv")],
        engines=[EngineRecord(**row) for row in read_rows("engines.csv")],
        deregistered=[record for record in registrations if not record.status],
        current=[record for record in registrations if record.status],
    )
    row_count = replace_registry(session, records)
    record_import(
        session, "registry", source_date=now.date(), row_count=row_count, now=now, is_sample=True
    )
