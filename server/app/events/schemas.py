from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from app.auth.schemas import Token
from app.core.schemas import ApiModel


class AuthenticationMessage(ApiModel):
    access_token: Token


class RecordsChangedEvent(ApiModel):
    type: Literal["records_changed"] = "records_changed"
    revision: int


class SessionRevokedEvent(ApiModel):
    type: Literal["session_revoked"] = "session_revoked"


class AccountDeletedEvent(ApiModel):
    type: Literal["account_deleted"] = "account_deleted"


Event = RecordsChangedEvent | SessionRevokedEvent | AccountDeletedEvent


class Notification(BaseModel):
    """The NOTIFY payload. A null `session_id` addresses every session of the account."""

    account_id: UUID
    session_id: UUID | None
    event: Event = Field(discriminator="type")
