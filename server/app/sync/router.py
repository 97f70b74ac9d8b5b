from typing import Annotated

import orjson
from fastapi import Query, Response

from app.auth.dependencies import AccountIdDep, create_authenticated_router
from app.core.dependencies import ResourcesDep
from app.core.schemas import ApiModel, describe_errors
from app.sync import service
from app.sync.limits import DEFAULT_PAGE_RECORD_COUNT, MAX_PAGE_RECORD_COUNT
from app.sync.schemas import PullResponse, PushRequest, PushResponse, Revision

router = create_authenticated_router(prefix="/sync", tag="sync")


def build_json_response(body: ApiModel) -> Response:
    """Serialize with orjson, which copies each record's stored JSON text verbatim."""
    content = orjson.dumps(body.model_dump(by_alias=True))
    return Response(content, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.post("/push", response_model=PushResponse, responses=describe_errors(413, 422))
async def push_changes(
    body: PushRequest, account_id: AccountIdDep, resources: ResourcesDep
) -> Response:
    """Store a batch of changes. Results are in request order; an error stores none of them."""
    results = await service.push_changes(resources, account_id, body.changes)
    return build_json_response(PushResponse(results=results))


@router.get("/pull", response_model=PullResponse, responses=describe_errors(422))
async def pull_records(
    account_id: AccountIdDep,
    resources: ResourcesDep,
    cursor: Annotated[Revision, Query()] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_RECORD_COUNT)] = DEFAULT_PAGE_RECORD_COUNT,
) -> Response:
    """Return records after `cursor` in revision order. A page is also bounded in bytes."""
    return build_json_response(await service.pull_records(resources, account_id, cursor, limit))
