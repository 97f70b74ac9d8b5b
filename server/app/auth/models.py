from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class AuthSession(SQLModel, table=True):
    """One sign-in on one phone. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    # The generation of the newest refresh token. Each rotation increments it.
    generation: int = Field(default=0, sa_type=BigInteger)
    expires_at: datetime = Field(index=True)
