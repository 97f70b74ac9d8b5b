from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from app.core.database import build_sqlalchemy_url
from app.models import metadata
from dev.database import build_alembic_config, create_temporary_database


def open_connection(database_url):
    return create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool).connect()


def test_migrations_produce_the_schema_of_the_models(database):
    with open_connection(database.url) as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database("coatbook_test") as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with open_connection(database_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
