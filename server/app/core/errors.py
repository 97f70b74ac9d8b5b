"""Errors that services raise. The app branches on `code` and may show `message` to the user."""

from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus
    code: str
    message: str

    def get_headers(self) -> dict[str, str]:
        return {}


class InvalidImageError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_image"
    message = "This file is not a complete JPEG or PNG picture."


class ImageTooLargeError(InvalidImageError):
    message = "This picture is larger than 50 megapixels."


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"
    message = "The email or password is not right."


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"
    message = "Sign in again to continue."

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "This could not be found."


class EmailTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "email_taken"
    message = "There is already an account with this email."


class AccountDeletedError(ApiError):
    status = HTTPStatus.GONE
    code = "account_deleted"
    message = "This account has been deleted."


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "This is too large to upload."


class QuotaExceededError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "quota_exceeded"
    message = "Your account's storage is full."


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "Too many tries. Wait a few minutes and try again."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(retry_after_seconds)
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Coatbook is not available right now. Try again in a moment."
