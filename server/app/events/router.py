import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from app.auth.sessions import verify_access
from app.auth.tokens import decode_token
from app.core.database import DATABASE_OUTAGE_ERRORS
from app.core.dependencies import ResourcesDep
from app.core.errors import AccountDeletedError, InvalidTokenError
from app.core.resources import Resources
from app.events.listener import EventListener, Subscription
from app.events.schemas import AccountDeletedEvent, AuthenticationMessage, SessionRevokedEvent

HANDSHAKE_TIMEOUT_SECONDS = 15

router = APIRouter()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_TOKEN = 4401
    ACCOUNT_DELETED = 4410


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: ResourcesDep) -> None:
    """The access token arrives as the first message, because proxies log URLs."""
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            close_code = await serve_connection(websocket, resources)
        except InvalidTokenError:
            close_code = CloseCode.INVALID_TOKEN
        except AccountDeletedError:
            close_code = CloseCode.ACCOUNT_DELETED
        except (TimeoutError, *DATABASE_OUTAGE_ERRORS):
            close_code = CloseCode.TRY_AGAIN_LATER
        await websocket.close(close_code)


async def serve_connection(websocket: WebSocket, resources: Resources) -> CloseCode:
    listener: EventListener = websocket.state.event_listener
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        claims = decode_token(await receive_access_token(websocket), resources.settings.secret_key)
        await listener.wait_until_listening()

    # Subscribing precedes the check, so that a revocation between the two is not missed.
    with listener.open_subscription(claims.account_id, claims.session_id) as subscription:
        await verify_access(resources, claims)
        await websocket.send_json({"type": "ready"})
        return await forward_until_closed(websocket, subscription, claims.remaining_seconds)


async def receive_access_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return AuthenticationMessage.model_validate_json(message.get("text") or "").access_token
    except ValidationError as error:
        raise InvalidTokenError from error


async def forward_until_closed(
    websocket: WebSocket, subscription: Subscription, token_ttl_seconds: float
) -> CloseCode:
    """Forward events until one ends the session, the token expires or the client disconnects."""
    forwarding = asyncio.create_task(forward_events(websocket, subscription))
    disconnection = asyncio.create_task(wait_for_disconnect(websocket))
    try:
        finished_tasks, _ = await asyncio.wait(
            [forwarding, disconnection],
            timeout=token_ttl_seconds,
            return_when=asyncio.FIRST_COMPLETED,
        )
    finally:
        forwarding.cancel()
        disconnection.cancel()

    if disconnection in finished_tasks:
        raise WebSocketDisconnect
    return forwarding.result() if forwarding in finished_tasks else CloseCode.INVALID_TOKEN


async def forward_events(websocket: WebSocket, subscription: Subscription) -> CloseCode:
    while event := await subscription.events.get():
        await websocket.send_text(event.model_dump_json(by_alias=True))
        if isinstance(event, SessionRevokedEvent):
            return CloseCode.INVALID_TOKEN
        if isinstance(event, AccountDeletedEvent):
            return CloseCode.ACCOUNT_DELETED
    return CloseCode.TRY_AGAIN_LATER


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
