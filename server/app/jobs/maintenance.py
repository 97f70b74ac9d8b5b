from datetime import UTC, datetime, timedelta

from sqlmodel import col, delete

from app.auth.models import AuthSession
from app.core.resources import Resources
from app.password_reset.models import PasswordResetToken
from app.photos.deletions import run_pending_deletions
from app.rate_limits.models import RateLimitCounter

TEMPORARY_FILE_MAX_AGE = timedelta(hours=1)


async def delete_expired_rows(resources: Resources) -> None:
    now = datetime.now(UTC)
    for model in (AuthSession, PasswordResetToken, RateLimitCounter):
        async with resources.begin_transaction() as db:
            await db.exec(delete(model).where(col(model.expires_at) < now))


async def run_maintenance(resources: Resources) -> None:
    """Runs every minute. Its work is listed in PostgreSQL and on disk, never in the job queue."""
    await run_pending_deletions(resources)
    await delete_expired_rows(resources)
    await resources.photo_storage.delete_temporary_files(TEMPORARY_FILE_MAX_AGE)
