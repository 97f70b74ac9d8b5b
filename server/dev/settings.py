from pathlib import Path

from pydantic import PositiveInt, SecretStr

from app.core.settings import Settings
from dev.paths import SERVER_DIRECTORY

RATE_LIMIT = 10_000


class DevelopmentSettings(Settings):
    """Defaults that need no configuration. Environment variables override them."""

    # Constant, so that sessions survive a restart. ProductionSettings rejects this value.
    secret_key: SecretStr = SecretStr("coatbook-development-secret-not-for-production")
    photo_directory: Path = SERVER_DIRECTORY / ".data" / "photos"

    login_limit_per_ip: PositiveInt = RATE_LIMIT
    login_limit_per_email_and_ip: PositiveInt = RATE_LIMIT
    login_limit_per_email: PositiveInt = RATE_LIMIT
    register_limit_per_ip: PositiveInt = RATE_LIMIT
    reset_limit_per_ip: PositiveInt = RATE_LIMIT
    reset_limit_per_email: PositiveInt = RATE_LIMIT
