from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from app.auth.sessions import verify_access
from app.auth.tokens import decode_token
from app.core.dependencies import get_resources
from app.core.errors import InvalidTokenError
from app.core.schemas import describe_errors

bearer_scheme = HTTPBearer(auto_error=False)


async def authenticate_request(request: Request) -> UUID:
    credentials = await bearer_scheme(request)
    if credentials is None:
        raise InvalidTokenError
    resources = await get_resources(request)
    claims = decode_token(credentials.credentials, resources.settings.secret_key)
    await verify_access(resources, claims)
    return claims.account_id


class AuthenticatedRoute(APIRoute):
    """Checks the access token before the body is read. A dependency would run only after it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            request.state.account_id = await authenticate_request(request)
            return await handle_request(request)

        return handle_authenticated_request


def create_authenticated_router(prefix: str, tag: str) -> APIRouter:
    return APIRouter(
        prefix=prefix,
        tags=[tag],
        route_class=AuthenticatedRoute,
        # Declares the security scheme in the OpenAPI document.
        dependencies=[Depends(bearer_scheme)],
        responses=describe_errors(401, 410),
    )


async def get_account_id(request: Request) -> UUID:
    account_id: UUID = request.state.account_id
    return account_id


AccountIdDep = Annotated[UUID, Depends(get_account_id)]
