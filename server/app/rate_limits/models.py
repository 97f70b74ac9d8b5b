from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    # An HMAC, so that the table holds no email or IP address.
    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
