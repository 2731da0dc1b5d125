"""API errors. `code` is for the app's logic and `message` is shown to the user."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from tailscope.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str]
    """Messages by camelCase field path. Empty unless the status is 422."""


class ApiError(Exception):
    """Base class. A subject declares a subclass for each `code` that the app distinguishes."""

    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message
        self.field_errors: dict[str, str] = {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"

    def __init__(self, field_errors: Mapping[str, str]) -> None:
        super().__init__(next(iter(field_errors.values())))
        self.field_errors = dict(field_errors)


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


def convert_to_api_error(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        field_errors = {}
        for detail in exception.errors():
            # loc[0] is the request part: body, query, path or header.
            field_path = ".".join(map(str, detail["loc"][1:] or detail["loc"]))
            field_errors[field_path] = detail["msg"].removeprefix("Value error, ")
        return InvalidInputError(field_errors)
    if isinstance(exception, HTTPException):
        error = ApiError(exception.detail)
        error.status_code = exception.status_code
        error.code = HTTPStatus(exception.status_code).name.lower()
        error.headers = dict(exception.headers or {})
        return error
    return ApiError("Something went wrong on our side. Try again.")


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    error = convert_to_api_error(exception)
    body = ErrorBody(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(by_alias=True), error.status_code, error.headers)
