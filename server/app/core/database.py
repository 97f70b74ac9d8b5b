import psycopg
from psycopg_pool import AsyncConnectionPool
from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
# Below the app's 15 s request timeout, so that an overloaded server answers 503 in time.
POOL_TIMEOUT_SECONDS = 5

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError, psycopg.OperationalError)


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_sqlalchemy_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Keeps password hashes and record contents out of logged exceptions.
        hide_parameters=True,
    )


def create_autocommit_pool(settings: Settings) -> AsyncConnectionPool:
    return AsyncConnectionPool(
        settings.database_url,
        kwargs={"autocommit": True, "connect_timeout": CONNECT_TIMEOUT_SECONDS},
        min_size=0,
        max_size=settings.database_pool_size,
        timeout=POOL_TIMEOUT_SECONDS,
        # The default backs off for minutes, which would delay recovery after an outage.
        reconnect_timeout=POOL_TIMEOUT_SECONDS,
        open=False,
    )
