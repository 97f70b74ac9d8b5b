from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import create_database_engine
from app.core.mail import Mailer
from app.core.settings import Settings
from app.photos.storage import PhotoStorage


@dataclass(frozen=True)
class Resources:
    """The process-wide objects that request handlers and background jobs share."""

    settings: Settings
    engine: AsyncEngine
    mailer: Mailer
    photo_storage: PhotoStorage

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back if it raises."""
        async with AsyncSession(self.engine, expire_on_commit=False) as db, db.begin():
            yield db


@asynccontextmanager
async def open_resources(
    settings: Settings, mailer: Mailer, photo_storage: PhotoStorage
) -> AsyncIterator[Resources]:
    await photo_storage.create_directories()
    engine = create_database_engine(settings)
    try:
        yield Resources(settings, engine, mailer, photo_storage)
    finally:
        await engine.dispose()
