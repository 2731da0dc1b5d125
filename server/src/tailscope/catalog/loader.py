"""Reads and validates the data files, and indexes them by model id."""

import tomllib
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path
from typing import TypeVar

from pydantic import ValidationError

from tailscope.aircraft.identifiers import build_model_id
from tailscope.catalog.certificates import CatalogModel, TypeCertificate
from tailscope.catalog.schemas import CatalogRecord
from tailscope.catalog.tables import HandbookTable
from tailscope.toml_files import read_toml

DATA_DIRECTORY = Path(__file__).parent / "data"

Record = TypeVar("Record", bound=CatalogRecord)


class CatalogError(Exception):
    """A data file is malformed or inconsistent with another."""


@dataclass(frozen=True)
class CatalogEntry:
    certificate: TypeCertificate
    model: CatalogModel
    tables: list[HandbookTable] = field(default_factory=list)


@dataclass(frozen=True)
class Catalog:
    entries: list[CatalogEntry]
    entries_by_model_id: dict[str, CatalogEntry]
    source_titles: dict[str, str]


def read_records(directory: Path, record_type: type[Record]) -> list[Record]:
    records = []
    for path in sorted(directory.glob("*.toml")):
        try:
            records.append(record_type.model_validate(read_toml(path)))
        except (tomllib.TOMLDecodeError, ValidationError) as error:
            raise CatalogError(f"{path.name}: {error}") from error
    return records


def index_entries(entries: list[CatalogEntry]) -> dict[str, CatalogEntry]:
    entries_by_model_id: dict[str, CatalogEntry] = {}
    for entry in entries:
        for make in entry.certificate.makes:
            for designator in (entry.model.model, *entry.model.aliases):
                model_id = build_model_id(make, designator)
                if entries_by_model_id.setdefault(model_id, entry) is not entry:
                    raise CatalogError(f"model id {model_id} belongs to two models")
    return entries_by_model_id


def attach_tables(entries: list[CatalogEntry], tables: list[HandbookTable]) -> None:
    entries_by_key = {(entry.certificate.number, entry.model.model): entry for entry in entries}
    for table in tables:
        entry = entries_by_key.get((table.certificate, table.model))
        if entry is None:
            raise CatalogError(f"table {table.id}: {table.certificate} has no model {table.model}")
        entry.tables.append(table)


def validate_sources(model: CatalogModel, source_titles: dict[str, str]) -> None:
    for record in (model.published, model.production, model.dimensions, *model.typical):
        if record and record.source not in source_titles:
            raise CatalogError(f"model {model.model}: sources.toml has no key {record.source!r}")


def load_catalog(directory: Path) -> Catalog:
    source_titles = read_toml(directory / "sources.toml")
    entries = [
        CatalogEntry(certificate, model)
        for certificate in read_records(directory / "certificates", TypeCertificate)
        for model in certificate.models
    ]
    for entry in entries:
        validate_sources(entry.model, source_titles)
    attach_tables(entries, read_records(directory / "tables", HandbookTable))
    return Catalog(entries, index_entries(entries), source_titles)


@cache
def get_catalog() -> Catalog:
    """Return the catalog that ships in the package, which is read once per process."""
    return load_catalog(DATA_DIRECTORY)
