"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from app.core.database import CONNECT_TIMEOUT_SECONDS
from app.core.settings import DatabaseSettings
from dev.paths import SERVER_DIRECTORY

DEFAULT_DATABASE_NAME = "coatbook_dev"
DEFAULT_DATABASE_URL = f"postgresql://localhost:5432/{DEFAULT_DATABASE_NAME}"


class DatabaseSetupError(Exception):
    """The message is one line that tells the developer what to change."""


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or DEFAULT_DATABASE_NAME


def get_database_url() -> str:
    configured_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    try:
        database_url = DatabaseSettings(database_url=configured_url).database_url
        return replace_database_name(database_url, get_database_name(database_url))
    except ValueError as error:
        raise DatabaseSetupError(
            "DATABASE_URL must have the form postgresql://user:password@host:5432/database."
        ) from error


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    """Connect to the maintenance database of the server in `database_url`."""
    try:
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise DatabaseSetupError(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start PostgreSQL, or set DATABASE_URL to a server where you can create databases."
        ) from error


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    database_url = replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex[:12]}")
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
