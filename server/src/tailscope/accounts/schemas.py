import re
import unicodedata
from datetime import UTC, datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, Field

from tailscope.accounts.models import DEFAULT_DISPLAY_NAME
from tailscope.entitlements.tiers import Tier
from tailscope.schemas import ApiModel

CODE_LENGTH = 6
MAX_DISPLAY_NAME_LENGTH = 50
# Applies before normalization, which removes spaces.
MAX_INPUT_LENGTH = 320


def normalize_email(text: str) -> str:
    try:
        address = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address.") from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(rf"[0-9]{{{CODE_LENGTH}}}", code):
        raise ValueError(f"Enter the {CODE_LENGTH}-digit code.")
    return code


def normalize_display_name(text: str) -> str:
    name = " ".join(text.split())
    if not any(character.isalnum() for character in name):
        raise ValueError("Enter a name.")
    # This name marks an account that has none, so the app would keep asking for one.
    if name == DEFAULT_DISPLAY_NAME:
        raise ValueError("Choose a name of your own.")
    if len(name) > MAX_DISPLAY_NAME_LENGTH:
        raise ValueError(f"Use at most {MAX_DISPLAY_NAME_LENGTH} characters.")
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise ValueError("The name contains a character that can’t be shown.")
    return name


BoundedText = Annotated[str, Field(max_length=MAX_INPUT_LENGTH)]
EmailAddress = Annotated[BoundedText, AfterValidator(normalize_email)]
# A device's clock can be wrong, so the bounds exclude only values that overflow in UTC.
DeviceTime = Annotated[
    AwareDatetime, Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[BoundedText, AfterValidator(normalize_code)]
    accepted_disclaimer_at: DeviceTime | None = None


class Account(ApiModel):
    id: int
    email: str
    display_name: str
    needs_display_name: bool
    created_at: datetime
    accepted_disclaimer_at: datetime | None
    entitlement: Tier
    """The tier that an operator granted. It applies until entitlementExpiresAt."""
    entitlement_expires_at: datetime | None


class AccountUpdate(ApiModel):
    display_name: Annotated[BoundedText, AfterValidator(normalize_display_name)]


class SignInResult(ApiModel):
    token: str
    user: Account
