from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class Account(SQLModel, table=True):
    """A user. Writers of the account's photos, records and password lock this row first."""

    __tablename__ = "accounts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    latest_revision: int = Field(default=0, sa_type=BigInteger)
    record_bytes: int = Field(default=0, sa_type=BigInteger)
    photo_bytes: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))


class DeletedAccount(SQLModel, table=True):
    """A tombstone that distinguishes a deleted account (410) from an unknown one (401)."""

    __tablename__ = "deleted_accounts"

    id: UUID = Field(primary_key=True)
