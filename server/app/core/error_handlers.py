"""Converts every failure to a `{code, message}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.core.database import DATABASE_OUTAGE_ERRORS
from app.core.errors import (
    ApiError,
    InternalError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from app.core.schemas import FieldError, ValidationErrorResponse

logger = logging.getLogger(__name__)

API_ERRORS_BY_STATUS: dict[int, type[ApiError]] = {404: NotFoundError, 413: PayloadTooLargeError}
FIELD_MESSAGES_BY_ERROR_TYPE = {
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "This is too long.",
    "too_long": "There are too many of these.",
}
MAX_FIELD_ERROR_COUNT = 20


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.status, error.get_headers())


def build_field_error(details: Mapping[str, Any]) -> FieldError:
    """Describe one Pydantic error without its `input`, which can hold a password."""
    if details["type"] == "json_invalid":
        return FieldError(field="body", message="This could not be read.")

    source, *path = details["loc"]
    field = ".".join(str(segment) for segment in path) or source
    if details["type"] == "value_error":
        return FieldError(field=field, message=str(details["ctx"]["error"]))
    message = FIELD_MESSAGES_BY_ERROR_TYPE.get(details["type"], "This is not valid.")
    return FieldError(field=field, message=message)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        reported_errors = error.errors()[:MAX_FIELD_ERROR_COUNT]
        body = ValidationErrorResponse(
            code="validation_failed",
            message="Check what you entered and try again.",
            field_errors=[build_field_error(details) for details in reported_errors],
        )
        return JSONResponse(body.model_dump(by_alias=True), HTTPStatus.UNPROCESSABLE_ENTITY)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code in API_ERRORS_BY_STATUS:
            return build_error_response(API_ERRORS_BY_STATUS[error.status_code]())
        code = HTTPStatus(error.status_code).name.lower()
        body = {"code": code, "message": "The request was not understood."}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_interrupted_upload(request: Request, _error: Exception) -> JSONResponse:
        return await handle_framework_error(request, HTTPException(HTTPStatus.BAD_REQUEST))

    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL is unavailable: %s", error)
        return build_error_response(ServiceUnavailableError())

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)

    # Starlette re-raises the exception after this handler, and uvicorn logs its traceback.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(InternalError())
