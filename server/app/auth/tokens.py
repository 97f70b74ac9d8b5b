import time
from functools import lru_cache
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


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), SIGNING_ALGORITHM)


def encode_token(claims: TokenClaims, secret_key: SecretStr) -> str:
    payload = claims.model_dump(mode="json", by_alias=True)
    return jwt.encode(payload, load_signing_key(secret_key), SIGNING_ALGORITHM)


# A phone sends the same token with every request, and the result depends only on the arguments.
@lru_cache(maxsize=1024)
def decode_token(token: str, secret_key: SecretStr) -> TokenClaims:
    """Verify the signature only: an expired token must still identify a deleted account.

    Callers check the type and expiry with `TokenClaims.is_usable_as`.
    """
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret_key),
            algorithms=[SIGNING_ALGORITHM],
            options={"verify_exp": False},
        )
        return TokenClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise InvalidTokenError from error
