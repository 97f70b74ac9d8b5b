from typing import NoReturn
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import Account, DeletedAccount
from app.core.errors import AccountDeletedError, InvalidTokenError


async def deny_access(db: AsyncSession, account_id: UUID) -> NoReturn:
    """Raise 410 only if a tombstone exists, because that status makes a phone erase its data."""
    if await db.get(DeletedAccount, account_id):
        raise AccountDeletedError
    raise InvalidTokenError


async def lock_account(db: AsyncSession, account_id: UUID) -> Account:
    """Load the account and block its other writers until the transaction ends."""
    account = await db.get(Account, account_id, with_for_update=True, populate_existing=True)
    if account is None:
        await deny_access(db, account_id)
    return account
