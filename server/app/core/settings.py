"""Configuration, read from environment variables with the same names in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, PositiveInt, RedisDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.core.units import GIB

POSTGRESQL_SCHEMES = ("postgres", "postgresql", "postgresql+psycopg")
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_SECRET_WORDS = ("change", "development", "example", "password", "replace", "secret")


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, database_url: str) -> str:
        scheme, _, address = database_url.partition("://")
        if scheme not in POSTGRESQL_SCHEMES:
            raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
        return f"postgresql://{address}"


class Settings(DatabaseSettings):
    secret_key: SecretStr
    public_url: HttpUrl
    photo_directory: Path

    database_pool_size: PositiveInt = 6
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)

    access_token_ttl_seconds: PositiveInt = 15 * 60
    refresh_token_ttl_days: PositiveInt = 180
    reset_token_ttl_minutes: PositiveInt = 60

    photo_quota_bytes: PositiveInt = 50 * GIB
    record_quota_bytes: PositiveInt = 1 * GIB

    # A restored database reuses revisions, so a higher epoch makes phones discard their cursors.
    sync_epoch: int = Field(default=0, ge=0)

    rate_limit_window_seconds: PositiveInt = 15 * 60
    login_limit_per_ip: PositiveInt = 100
    login_limit_per_email_and_ip: PositiveInt = 10
    login_limit_per_email: PositiveInt = 50
    register_limit_per_ip: PositiveInt = 10
    reset_limit_per_ip: PositiveInt = 20
    reset_limit_per_email: PositiveInt = 3


class ProductionSettings(Settings):
    """Adds the Redis and SMTP connections, and rejects values that are unsafe in production."""

    bcrypt_rounds: int = Field(default=12, ge=10, le=16)

    redis_url: RedisDsn = Field(repr=False)
    job_queue_name: str = "coatbook:jobs"
    mail_from: str
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_SECRET_WORDS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: HttpUrl) -> HttpUrl:
        if public_url.scheme != "https":
            raise ValueError("PUBLIC_URL must start with https://")
        return public_url
