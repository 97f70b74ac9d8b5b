from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from app.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, validate_new_password
from app.core.schemas import ApiModel


def normalize_email(email: str) -> str:
    try:
        # test_environment skips the DNS lookup and admits the reserved .test domain.
        address = validate_email(email.strip().lower(), test_environment=True)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@shop.com.") from error
    return address.normalized


Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Token = Annotated[str, Field(min_length=1, max_length=2048)]
NewPassword = Annotated[
    str,
    Field(max_length=MAX_PASSWORD_LENGTH, json_schema_extra={"minLength": MIN_PASSWORD_LENGTH}),
    AfterValidator(validate_new_password),
]


class RegisterRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class User(ApiModel):
    id: UUID
    email: str


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: User
