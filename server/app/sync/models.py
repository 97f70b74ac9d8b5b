from uuid import UUID

from sqlalchemy import BigInteger, Text, UniqueConstraint
from sqlmodel import Field, SQLModel


class StoredRecord(SQLModel, table=True):
    """The latest version of one of the app's records. The server does not interpret its data."""

    __tablename__ = "records"
    __table_args__ = (UniqueConstraint("account_id", "revision"),)

    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", primary_key=True)
    kind: str = Field(primary_key=True)
    id: str = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    change_id: str
    schema_version: int
    deleted: bool
    # Text, because jsonb rejects \u0000 and unpaired surrogates, and reorders keys.
    data_json: str = Field(sa_type=Text)
    size_bytes: int
