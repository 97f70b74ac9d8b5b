import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from psycopg import sql
from pydantic import ValidationError

from app.core.database import CONNECT_TIMEOUT_SECONDS
from app.events.schemas import Event, Notification
from app.events.service import NOTIFICATION_CHANNEL

logger = logging.getLogger(__name__)

LISTENER_APPLICATION_NAME = "coatbook-events"
RECONNECT_DELAY_SECONDS = 1
# The connection only receives, so only TCP keepalives can detect that its peer is gone.
KEEPALIVE_INTERVAL_SECONDS = 15


@dataclass(eq=False)
class Subscription:
    session_id: UUID
    # None marks a lost database connection, after which events may have been missed.
    events: asyncio.Queue[Event | None] = field(default_factory=asyncio.Queue)


class EventListener:
    """Dispatches PostgreSQL notifications to this process's WebSocket connections."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions_by_account: dict[UUID, set[Subscription]] = {}
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def wait_until_listening(self) -> None:
        await self._is_listening.wait()

    @contextmanager
    def open_subscription(self, account_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        subscriptions = self._subscriptions_by_account.setdefault(account_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_account[account_id]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed and will be reopened: %s", error)
            self._is_listening.clear()
            self._interrupt_subscriptions()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
            keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
            keepalives_count=2,
        ) as connection:
            channel = sql.Identifier(NOTIFICATION_CHANNEL)
            await connection.execute(sql.SQL("LISTEN {}").format(channel))
            self._is_listening.set()
            async for notify in connection.notifies():
                self._dispatch_notification(notify.payload)

    def _dispatch_notification(self, payload: str) -> None:
        try:
            notification = Notification.model_validate_json(payload)
        except ValidationError:
            # During a rolling upgrade, a newer process can publish an unknown event type.
            logger.warning("Ignored an unrecognized notification: %s", payload)
            return
        for subscription in self._subscriptions_by_account.get(notification.account_id, ()):
            if notification.session_id in (None, subscription.session_id):
                subscription.events.put_nowait(notification.event)

    def _interrupt_subscriptions(self) -> None:
        for subscriptions in self._subscriptions_by_account.values():
            for subscription in subscriptions:
                subscription.events.put_nowait(None)
