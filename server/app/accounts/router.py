from fastapi import status

from app.accounts import service
from app.auth.dependencies import AccountIdDep, create_authenticated_router
from app.core.dependencies import ResourcesDep

router = create_authenticated_router(prefix="/account", tag="account")


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(account_id: AccountIdDep, resources: ResourcesDep) -> None:
    """Delete the account with its sessions, records and photos."""
    await service.delete_account(resources, account_id)
