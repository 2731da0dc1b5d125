"""Builders of directive rows, and of documents and pages in the DRS format."""

import json
from datetime import date

from sqlalchemy import func, select

from tailscope.datasets.service import record_import
from tailscope.directives.importer import rebuild_derived_data
from tailscope.directives.models import Directive
from tailscope.directives.numbers import get_sort_key
from tests.clock import FakeClock


def add_directive(session, number="2011-10-09", **columns):
    """Commit a directive as an import would. Its id is "id-" followed by its number.

    The status is derived: pass `is_historical=True` for a superseded directive.
    """
    defaults = {
        "id": f"id-{number}",
        "sort_key": get_sort_key(number),
        "kinds": ["aircraft"],
        "subject": "Seat rails",
        "effective_date": date(2011, 6, 17),
        "source_hash": number,
        "makes": ["Cessna Aircraft Company"],
        "models": ["172N"],
    }
    directive = Directive(number=number, **defaults | columns)
    session.add(directive)
    rebuild_derived_data(session)
    now = FakeClock()()
    row_count = session.scalar(select(func.count()).select_from(Directive))
    record_import(session, "directives", source_date=now.date(), row_count=row_count, now=now)
    session.commit()
    return directive


def build_document(number="2011-10-09", *, document_type="ADFRAWD", **fields):
    """Return a DRS document. A keyword is a field name without "drs:" and the document type."""
    prefix = f"drs:{document_type.lower()}"
    plural = "s" if document_type == "ADFREAD" else ""
    document = {
        "documentGuid": f"{document_type}-{number}",
        "documentURL": f"https://drs.example/{number}",
        "docLastModifiedDate": "2026-08-30T10:00:00.000Z",
        "drs:documentNumber": number,
        "drs:status": "Current",
        "drs:title": "Airworthiness Directives; Cessna Airplanes",
        "drs:effectiveDate": "2011-06-17",
        f"{prefix}IssueDate": None,
        f"{prefix}Subject": "Seat rails",
        f"{prefix}Amendment": "39-16690",
        f"{prefix}DocketNo": "Unknown",
        f"{prefix}Make": ["Cessna Aircraft Company"],
        f"{prefix}Model": ["172N"],
        f"{prefix}ProductType{plural}": ["Aircraft"],
        f"{prefix}SupersededAD": None,
        f"{prefix}SupersededBy": None,
    }
    if document_type == "ADFRAWD":
        document |= dict.fromkeys(
            f"{prefix}{name}" for name in ("Action", "Summary", "RegulatoryText")
        )
    keys_by_name = {key.removeprefix(prefix).removeprefix("drs:"): key for key in document}
    return document | {keys_by_name[name]: value for name, value in fields.items()}


def build_page(documents, *, offset=0, page_size=750):
    """Return the page of `documents` that starts at `offset`."""
    page_documents = documents[offset : offset + page_size]
    summary = {
        "count": len(page_documents),
        "hasMoreItems": offset + page_size < len(documents),
        "totalItems": len(documents),
        "offset": offset,
    }
    return {"summary": summary, "documents": page_documents}


def write_pages(directory, final_rules, emergency_directives=(), *, page_size=750):
    directory.mkdir(exist_ok=True)
    for document_type, documents in (("ADFRAWD", final_rules), ("ADFREAD", emergency_directives)):
        for offset in range(0, len(documents) or 1, page_size):
            page = build_page(documents, offset=offset, page_size=page_size)
            (directory / f"{document_type}-{offset:05}.json").write_text(json.dumps(page))
    return directory
