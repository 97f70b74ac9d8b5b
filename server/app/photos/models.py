from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Photo(SQLModel, table=True):
    """Photo ids are scoped to the account, so one account cannot address another's photos."""

    __tablename__ = "photos"

    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", primary_key=True)
    id: str = Field(primary_key=True)
    # Null for a logo.
    quote_id: str | None
    storage_path: str
    media_type: str
    size_bytes: int


class PendingDeletion(SQLModel, table=True):
    """A file or directory that is no longer referenced, until its removal has succeeded."""

    __tablename__ = "pending_deletions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    storage_path: str
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
