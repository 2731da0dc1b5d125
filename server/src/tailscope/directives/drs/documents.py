"""Validates a DRS document and converts it to a row of the directives table."""

import json
import re
from datetime import date
from hashlib import sha256
from typing import Annotated, Any, Literal, get_args

from pydantic import AfterValidator, AliasChoices, AwareDatetime, BaseModel, BeforeValidator, Field

from tailscope.directives.models import DirectiveKind
from tailscope.directives.numbers import (
    get_sort_key,
    normalize_number,
    parse_number,
    replace_dashes,
)
from tailscope.directives.text import (
    clean_line,
    clean_text,
    extract_applicability,
    requires_recurring_action,
)

DocumentType = Literal["ADFRAWD", "ADFREAD"]
FINAL_RULES: DocumentType = "ADFRAWD"
EMERGENCY_DIRECTIVES: DocumentType = "ADFREAD"
DOCUMENT_TYPES = (FINAL_RULES, EMERGENCY_DIRECTIVES)

# DRS files notes about transferred type certificates under this number.
NOTE_NUMBER = "00-00-00"

TITLE_PREFIX_PATTERN = re.compile(r"^Airworthiness Directives?\s*[;:,]\s*", re.IGNORECASE)

# A false rescission hides a directive, so each marker is a statement about the document itself.
# "Removal" in a subject or "rescinded" in a text can refer to a part or to a foreign directive.
RESCISSION_SUFFIXES = frozenset({"RES", "REM", "WD"})
RESCISSION_ACTION_PATTERN = re.compile(
    r"; (?:removal|rescission|withdrawal)(?: of (?:an )?airworthiness directive.*)?(?:[.;]|$)",
    re.IGNORECASE,
)
RESCISSION_SUBJECT_PATTERN = re.compile(
    r"(?:this AD )?(?:rescinds|rescinding|rescission of|removes|withdrawal of) "
    r"(?:AD [\d-]+(?: ?R\d)?|other ADs|an airworthiness directive)\.?",
    re.IGNORECASE,
)
REQUIREMENT_PATTERN = re.compile(
    r"comply with this AD|compliance:? (?:is )?required", re.IGNORECASE
)


def clean_names(names: list[str]) -> list[str]:
    return list(dict.fromkeys(filter(None, map(clean_line, names))))


def create_field(*suffixes: str) -> Any:
    """Declare a required field whose name is the document type followed by one of `suffixes`."""
    names = [f"drs:{name.lower()}{suffix}" for name in DOCUMENT_TYPES for suffix in suffixes]
    return Field(validation_alias=AliasChoices(*names))


Line = Annotated[str | None, AfterValidator(clean_line)]
Text = Annotated[str | None, AfterValidator(clean_text)]
Names = Annotated[
    list[str], BeforeValidator(lambda names: names or []), AfterValidator(clean_names)
]


class DrsDocument(BaseModel):
    """An emergency directive. Nullable fields are required, so a renamed one fails the import."""

    guid: str = Field(validation_alias="documentGuid", min_length=1)
    number: str = Field(validation_alias="drs:documentNumber", min_length=1)
    status: Literal["Current", "Pending", "Historical"] = Field(validation_alias="drs:status")
    modified_at: AwareDatetime | None = Field(validation_alias="docLastModifiedDate")
    url: Line = Field(validation_alias="documentURL")
    title: Line = Field(validation_alias="drs:title")
    effective_date: date | None = Field(validation_alias="drs:effectiveDate")
    issue_date: date | None = create_field("IssueDate")
    subject: Line = create_field("Subject")
    amendment: Line = create_field("Amendment")
    docket: Line = create_field("DocketNo")
    makes: Names = create_field("Make")
    models: Names = create_field("Model")
    product_types: Names = create_field("ProductType", "ProductTypes")
    predecessor_numbers: Names = create_field("SupersededAD")
    successor_numbers: Names = create_field("SupersededBy")
    # DRS has an emergency directive's text only as a file.
    action: Line = None
    summary: Text = None
    text: Text = None


class DrsFinalRule(DrsDocument):
    action: Line = create_field("Action")
    summary: Text = create_field("Summary")
    text: Text = create_field("RegulatoryText")


def is_rescission_notice(document: DrsDocument) -> bool:
    """DRS has no rescinded status: it lists the notice as Current, with the original's models."""
    text = document.text or ""
    number = parse_number(document.number)
    has_marker = (
        (number and RESCISSION_SUFFIXES.intersection(number.suffixes))
        or RESCISSION_ACTION_PATTERN.search(document.action or "")
        or RESCISSION_SUBJECT_PATTERN.fullmatch(document.subject or "")
        or (document.title or "").startswith("(Rescission)")
        or "This rescission is effective" in text
    )
    return bool(has_marker) and not REQUIREMENT_PATTERN.search(text)


def get_kinds(document: DrsDocument) -> list[DirectiveKind]:
    """A document without a known product type gets every kind, so that no search misses it."""
    product_types = {product_type.lower() for product_type in document.product_types}
    all_kinds = list(get_args(DirectiveKind))
    return [kind for kind in all_kinds if kind in product_types] or all_kinds


def compute_source_hash(document: DrsDocument) -> str:
    """Hash what the directive says, ignoring case, spacing, list order and DRS's own metadata."""
    values = [
        normalize_number(document.number),
        document.subject,
        document.effective_date,
        document.amendment,
        document.summary,
        document.text,
        *sorted(model.upper() for model in document.models),
    ]
    content = ["".join(replace_dashes(str(value)).upper().split()) for value in values]
    return sha256(json.dumps(content).encode()).hexdigest()


def convert_document(document: DrsDocument) -> dict[str, Any]:
    """Return the values of every Directive column that one document determines."""
    number = parse_number(document.number)
    title = document.title and TITLE_PREFIX_PATTERN.sub("", document.title)
    is_final_rule = isinstance(document, DrsFinalRule)
    return {
        "id": document.guid,
        "number": normalize_number(document.number),
        "sort_key": get_sort_key(document.number),
        "kinds": get_kinds(document),
        "subject": document.subject or title or "No subject listed",
        "effective_date": document.effective_date,
        "issue_date": document.issue_date,
        "amendment": document.amendment,
        "docket": document.docket,
        # The app opens this address, and reports link to it.
        "document_url": document.url if (document.url or "").startswith("https://") else None,
        "is_emergency": not is_final_rule or (number is not None and number.is_emergency),
        "is_recurring": requires_recurring_action(
            f"{document.summary or ''} {document.text or ''}"
        ),
        "source_hash": compute_source_hash(document),
        "is_final_rule": is_final_rule,
        "is_historical": document.status == "Historical",
        "is_rescission_notice": is_rescission_notice(document),
        "predecessor_numbers": list(map(normalize_number, document.predecessor_numbers)),
        "successor_numbers": list(map(normalize_number, document.successor_numbers)),
        "title": title,
        "makes": document.makes,
        "models": document.models,
        "applicability": document.text and extract_applicability(document.text),
        "summary": document.summary,
        "full_text": document.text,
    }
