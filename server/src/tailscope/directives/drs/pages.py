"""Reads DRS reply pages and verifies that they form a complete listing."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from pydantic import BaseModel, Field, ValidationError
from rich.progress import Progress

from tailscope.datasets.importing import DataImportError
from tailscope.directives.drs.documents import FINAL_RULES, DocumentType, DrsDocument, DrsFinalRule


class PageSummary(BaseModel):
    offset: int
    count: int
    total_count: int = Field(validation_alias="totalItems")
    has_more_items: bool = Field(validation_alias="hasMoreItems")


class Page(BaseModel):
    summary: PageSummary
    documents: list[dict[str, Any]]


def get_page_name(document_type: DocumentType, offset: int) -> str:
    return f"{document_type}-{offset:05}.json"


def describe_validation_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    field_path = ".".join(map(str, detail["loc"])) or "(root)"
    if detail["type"] == "missing":
        return f"field {field_path} is missing"
    return f"field {field_path} is {detail['input']!r:.80}: {detail['msg']}"


def parse_page(content: bytes, document_type: DocumentType, offset: int) -> Page:
    name = get_page_name(document_type, offset)
    try:
        reply = json.loads(content)
    except ValueError as error:
        raise DataImportError(
            f"{name} is truncated or is not JSON ({error}). It starts with {content[:40]!r}."
        ) from error
    # DRS reports some errors with status 200.
    if isinstance(reply, dict) and reply.get("errorMessage"):
        raise DataImportError(f"{name} holds an error from DRS: {reply['errorMessage']}")
    try:
        page = Page.model_validate(reply)
    except ValidationError as error:
        raise DataImportError(f"{name}: {describe_validation_error(error)}.") from error

    if page.summary.offset != offset:
        raise DataImportError(f"{name} has offset {page.summary.offset}, expected {offset}.")
    if len(page.documents) != page.summary.count:
        raise DataImportError(
            f"{name} has {len(page.documents)} documents, expected {page.summary.count}."
        )
    if page.summary.has_more_items and not page.documents:
        raise DataImportError(f"{name} has no documents, although hasMoreItems is true.")
    return page


def parse_documents(page: Page, document_type: DocumentType) -> list[DrsDocument]:
    document_class = DrsFinalRule if document_type == FINAL_RULES else DrsDocument
    documents = []
    for index, fields in enumerate(page.documents):
        try:
            documents.append(document_class.model_validate(fields))
        except ValidationError as error:
            name = get_page_name(document_type, page.summary.offset)
            # Pydantic reports a missing field under its first alias, which is the final rule's.
            cause = describe_validation_error(error).replace("adfrawd", document_type.lower())
            raise DataImportError(f"{name}, document {index}: {cause}.") from error
    return documents


def read_pages(
    directory: Path, document_type: DocumentType, progress: Progress
) -> Iterator[list[DrsDocument]]:
    """Yield the documents of each page in turn. Raise DataImportError if any are missing."""
    task_id = progress.add_task(f"Importing {document_type}", total=None)
    offset = 0
    while True:
        path = directory / get_page_name(document_type, offset)
        try:
            content = path.read_bytes()
        except OSError as error:
            raise DataImportError(f"Cannot read page {path}: {error.strerror}.") from error
        page = parse_page(content, document_type, offset)
        yield parse_documents(page, document_type)
        offset += page.summary.count
        progress.update(task_id, completed=offset, total=page.summary.total_count)
        if not page.summary.has_more_items:
            break
    if offset != page.summary.total_count:
        raise DataImportError(
            f"The {document_type} pages have {offset} documents, "
            f"but totalItems is {page.summary.total_count}."
        )
