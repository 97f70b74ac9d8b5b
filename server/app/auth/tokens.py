import time
from typing import Literal
from uuid import UUID

import jwt
from pydantic import BaseModel, ConfigDict, Field, SecretStr, ValidationError

from app.core.errors import InvalidTokenError

SIGNING_ALGORITHM = "HS256"

TokenType = Literal["access", "refresh"]


class TokenClaims(BaseModel):
    model_config = ConfigDict(frozen=True, validate_by_name=True)

    token_type: TokenType = Field(alias="type")
    account_id: UUID = Field(alias="sub")
    session_id: UUID = Field(alias="sid")
    generation: int = Field(alias="gen")
    expiry_timestamp: int = Field(alias="exp")

    @property
    def remaining_seconds(self) -> float:
        return self.expiry_timestamp - time.time()

    def is_usable_as(self, token_type: TokenType) -> bool:
        return self.token_type == token_type and self.remaining_seconds > 0


def encode_token(claims: TokenClaims, secret_key: SecretStr) -> str:
    payload = claims.model_dump(mode="json", by_alias=True)
    return jwt.encode(payload, secret_key.get_secret_value(), SIGNING_ALGORITHM)


def decode_token(token: str, secret_key: SecretStr) -> TokenClaims:
    """Verify the signature only: an expired token must still identify a deleted account.

    Callers check the type and expiry with `TokenClaims.is_usable_as`.
    """
    try:
        payload = jwt.decode(
            token,
            secret_key.get_secret_value(),
            algorithms=[SIGNING_ALGORITHM],
            options={"verify_exp": False},
        )
        return TokenClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise InvalidTokenError from error
