from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import LiteralString

from psycopg_pool import AsyncConnectionPool
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import create_autocommit_pool, create_database_engine
from app.core.mail import Mailer
from app.core.settings import Settings
from app.photos.storage import PhotoStorage


@dataclass(frozen=True)
class Resources:
    """The process-wide objects that request handlers and background jobs share."""

    settings: Settings
    engine: AsyncEngine
    autocommit_pool: AsyncConnectionPool
    mailer: Mailer
    photo_storage: PhotoStorage

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back if it raises."""
        async with AsyncSession(self.engine, expire_on_commit=False) as db, db.begin():
            yield db

    async def execute_statement(
        self, statement: LiteralString, parameters: Mapping[str, object] | None = None
    ) -> int:
        """Run one statement directly on the driver, and return its row count.

        Only for the hottest queries: it takes about a quarter of SQLAlchemy's CPU time.
        """
        async with self.autocommit_pool.connection() as connection:
            return (await connection.execute(statement, parameters)).rowcount


@asynccontextmanager
async def open_resources(
    settings: Settings, mailer: Mailer, photo_storage: PhotoStorage
) -> AsyncIterator[Resources]:
    await photo_storage.create_directories()
    engine = create_database_engine(settings)
    try:
        async with create_autocommit_pool(settings) as autocommit_pool:
            yield Resources(settings, engine, autocommit_pool, mailer, photo_storage)
    finally:
        await engine.dispose()
