from fastapi import APIRouter, status

from app.auth import service, sessions
from app.auth.schemas import LoginRequest, RefreshTokenRequest, RegisterRequest, SessionResponse
from app.core.dependencies import ClientIpDep, ResourcesDep
from app.core.schemas import describe_errors
from app.rate_limits.service import enforce_login_limits, enforce_register_limit

router = APIRouter(prefix="/auth", tags=["auth"], responses=describe_errors(422))


@router.post("/register", status_code=status.HTTP_201_CREATED, responses=describe_errors(409, 429))
async def register_account(
    body: RegisterRequest, client_ip: ClientIpDep, resources: ResourcesDep
) -> SessionResponse:
    await enforce_register_limit(resources, client_ip)
    return await service.register_account(resources, body.email, body.password)


@router.post("/login", responses=describe_errors(401, 429))
async def log_in(
    body: LoginRequest, client_ip: ClientIpDep, resources: ResourcesDep
) -> SessionResponse:
    await enforce_login_limits(resources, client_ip, body.email)
    return await service.log_in(resources, body.email, body.password)


@router.post("/refresh", responses=describe_errors(401, 410))
async def refresh_session(body: RefreshTokenRequest, resources: ResourcesDep) -> SessionResponse:
    """Rotate the refresh token. The request can be repeated until the new token is used."""
    return await sessions.refresh_session(resources, body.refresh_token)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT, responses=describe_errors(410))
async def log_out(body: RefreshTokenRequest, resources: ResourcesDep) -> None:
    """Revoke the session's access and refresh tokens."""
    await sessions.log_out(resources, body.refresh_token)
