"""File deletion that survives a crash: recorded in PostgreSQL first, retried until it succeeds."""

import logging

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.resources import Resources
from app.photos.models import PendingDeletion

logger = logging.getLogger(__name__)


def record_deletion(db: AsyncSession, storage_path: str) -> PendingDeletion:
    """Call in the transaction that removes the last reference to `storage_path`."""
    deletion = PendingDeletion(storage_path=storage_path)
    db.add(deletion)
    return deletion


async def run_deletion(resources: Resources, deletion: PendingDeletion) -> None:
    """Call after the commit. A failure leaves the row for `run_pending_deletions`."""
    try:
        await resources.photo_storage.delete_path(deletion.storage_path)
    except OSError as error:
        logger.warning(
            "Deletion of %s failed and will be retried: %s", deletion.storage_path, error
        )
        return
    async with resources.begin_transaction() as db:
        await db.exec(delete(PendingDeletion).where(col(PendingDeletion.id) == deletion.id))


async def run_pending_deletions(resources: Resources) -> None:
    async with resources.begin_transaction() as db:
        deletions = (await db.exec(select(PendingDeletion))).all()
    for deletion in deletions:
        await run_deletion(resources, deletion)
