from typing import Literal

from fastapi import APIRouter

from app.core.dependencies import ResourcesDep
from app.core.schemas import ApiModel, describe_errors

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(503))
async def get_health(resources: ResourcesDep) -> Health:
    """Succeeds when this process can query PostgreSQL."""
    await resources.execute_statement("SELECT 1")
    return Health(status="ok")
