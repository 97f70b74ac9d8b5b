import pytest
from pydantic import ValidationError

from app.core.settings import DatabaseSettings
from dev.settings import DevelopmentSettings

DEVELOPMENT_SECRET = DevelopmentSettings.model_fields["secret_key"].default.get_secret_value()


@pytest.mark.parametrize(
    "secret_key", ["4f9c2a7be1d08356", "ab" * 32, "change-me-0123456789" * 2, DEVELOPMENT_SECRET]
)
def test_production_rejects_a_weak_secret(load_production_settings, secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        load_production_settings(SECRET_KEY=secret_key)


def test_production_rejects_a_public_url_without_https(load_production_settings):
    with pytest.raises(ValidationError, match="PUBLIC_URL must start with https"):
        load_production_settings(PUBLIC_URL="http://api.coatbook.test")


def test_settings_error_does_not_print_the_value(load_production_settings):
    with pytest.raises(ValidationError, match="DATABASE_URL must start with") as error:
        load_production_settings(DATABASE_URL="mysql://a:hunter2@db/b")

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_accepts_each_postgresql_scheme(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://db.test/coatbook")

    assert settings.database_url == "postgresql://db.test/coatbook"
