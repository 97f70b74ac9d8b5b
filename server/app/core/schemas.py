from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ERROR_DESCRIPTIONS = {
    400: "`invalid_image`, or `bad_request` for a body that cannot be parsed",
    401: "`invalid_token`, or `invalid_credentials` at login",
    404: "`not_found`",
    409: "`email_taken`",
    410: "`account_deleted`: the token, expired or not, belongs to a deleted account",
    413: "`payload_too_large` or `quota_exceeded`",
    422: "`validation_failed`",
    429: "`rate_limited`: Retry-After holds the delay in seconds",
    503: "`service_unavailable`",
}


class ApiModel(BaseModel):
    """A JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class ErrorResponse(ApiModel):
    code: str
    message: str


class FieldError(ApiModel):
    field: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    field_errors: list[FieldError]


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` argument for the errors that a route can return."""
    return {
        status_code: {
            "model": ValidationErrorResponse if status_code == 422 else ErrorResponse,
            "description": ERROR_DESCRIPTIONS[status_code],
        }
        for status_code in status_codes
    }
