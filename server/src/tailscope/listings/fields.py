"""The limits of a listing's fields. A test pins the app's form to them through openapi.json."""

from typing import Annotated

from pydantic import (
    AfterValidator,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from tailscope.aircraft.tail_numbers import parse_tail_number

MIN_YEAR = 1903
MAX_PRICE_USD = 100_000_000
MAX_TIME_HR = 200_000
MAX_LINE_LENGTH = 80
MIN_DESCRIPTION_LENGTH = 20
MAX_DESCRIPTION_LENGTH = 5_000
MAX_PHOTO_COUNT = 10
MAX_COMMENT_LENGTH = 500


def replace_error_message(message: str) -> WrapValidator:
    """Report a violation of the preceding constraints as `message`, which the user sees."""

    def validate_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError as error:
            raise ValueError(message) from error

    return WrapValidator(validate_value)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def parse_optional_tail_number(text: str | None) -> str | None:
    if not text or text.isspace():
        return None
    tail_number = parse_tail_number(text)
    if tail_number is None:
        raise ValueError("Enter a US tail number, such as N12345.")
    return tail_number


TextLine = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_LINE_LENGTH, pattern=r"\w"),
    AfterValidator(collapse_whitespace),
]
Make = Annotated[
    TextLine, replace_error_message(f"Enter a make of up to {MAX_LINE_LENGTH} characters.")
]
Model = Annotated[
    TextLine, replace_error_message(f"Enter a model of up to {MAX_LINE_LENGTH} characters.")
]
Location = Annotated[
    TextLine, replace_error_message(f"Enter a location of up to {MAX_LINE_LENGTH} characters.")
]
# The upper limit depends on the date: see service.validate_year.
Year = Annotated[
    int, Field(ge=MIN_YEAR), replace_error_message(f"Enter a year from {MIN_YEAR} to next year.")
]
TailNumber = Annotated[
    str | None, Field(max_length=MAX_LINE_LENGTH), AfterValidator(parse_optional_tail_number)
]
PriceUsd = Annotated[
    int,
    Field(ge=1, le=MAX_PRICE_USD),
    replace_error_message(f"Enter a price from $1 to ${MAX_PRICE_USD:,}, in whole dollars."),
]
TimeHr = Annotated[
    float,
    Field(ge=0, le=MAX_TIME_HR, allow_inf_nan=False),
    replace_error_message(f"Enter hours from 0 to {MAX_TIME_HR:,}."),
]
Description = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=MIN_DESCRIPTION_LENGTH, max_length=MAX_DESCRIPTION_LENGTH
    ),
    replace_error_message(
        f"Write a description of {MIN_DESCRIPTION_LENGTH} to {MAX_DESCRIPTION_LENGTH:,} characters."
    ),
]
Comment = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_COMMENT_LENGTH),
    replace_error_message(f"Use at most {MAX_COMMENT_LENGTH} characters."),
]
