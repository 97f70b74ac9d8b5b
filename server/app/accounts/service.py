from uuid import UUID

from app.accounts.access import lock_account
from app.accounts.models import DeletedAccount
from app.core.resources import Resources
from app.events.schemas import AccountDeletedEvent
from app.events.service import publish_event
from app.photos.deletions import record_deletion, run_deletion
from app.photos.storage import get_account_path


async def delete_account(resources: Resources, account_id: UUID) -> None:
    """Replace the account with a tombstone. Foreign keys cascade to all of its other rows."""
    async with resources.begin_transaction() as db:
        await db.delete(await lock_account(db, account_id))
        db.add(DeletedAccount(id=account_id))
        deletion = record_deletion(db, get_account_path(account_id))
        await publish_event(db, account_id, AccountDeletedEvent())
    await run_deletion(resources, deletion)
