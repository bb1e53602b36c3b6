"""The API's error body, and the handlers that produce it."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.exceptions import HTTPException

from obsteady.schemas import ApiModel

logger = logging.getLogger(__name__)


class FieldError(ApiModel):
    type: str
    loc: list[str | int]
    msg: str


class ErrorBody(ApiModel):
    code: str = Field(description="Stable identifier of the cause. Each response lists its codes.")
    message: str
    field_errors: list[FieldError] = Field(description="Empty unless code is validation_failed.")


class ApiError(Exception):
    """An error with an HTTP response. A subclass's docstring describes it in OpenAPI."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers

    def build_response(self, field_errors: Sequence[FieldError] = ()) -> JSONResponse:
        body = ErrorBody(code=self.code, message=str(self), field_errors=list(field_errors))
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class BadRequestError(ApiError):
    """The body cannot be decoded."""

    status_code = 400
    code = "bad_request"


class NotFoundError(ApiError):
    """The institution has no record with this id."""

    status_code = 404
    code = "not_found"


class BodyTooLargeError(ApiError):
    """The body exceeds the route's size limit."""

    status_code = 413
    code = "body_too_large"


class ValidationFailedError(ApiError):
    """The request is invalid; fieldErrors names each field."""

    status_code = 422
    code = "validation_failed"


class DatabaseUnavailableError(ApiError):
    """The database is unreachable. The token stays valid; retry later."""

    status_code = 503
    code = "database_unavailable"


BODY_ERRORS = (BadRequestError, BodyTooLargeError, ValidationFailedError)


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument."""
    descriptions: dict[int, list[str]] = {}
    for error_type in error_types:
        description = f"`{error_type.code}`: {error_type.__doc__}"
        descriptions.setdefault(error_type.status_code, []).append(description)
    return {
        status_code: {"model": ErrorBody, "description": " ".join(lines)}
        for status_code, lines in descriptions.items()
    }


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        if isinstance(error, DatabaseUnavailableError):
            logger.warning("database unavailable: %r", error.__cause__)
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default handler also returns `input`, which can hold a password or NaN.
        field_errors = [FieldError.model_validate(detail) for detail in error.errors()]
        return ValidationFailedError("request validation failed").build_response(field_errors)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == BodyTooLargeError.status_code:
            return BodyTooLargeError("request body exceeds the size limit").build_response()
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorBody(code=code, message=error.detail, field_errors=[])
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
