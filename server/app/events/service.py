from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.schemas import Event, Notification

NOTIFICATION_CHANNEL = "coatbook_events"


async def publish_event(
    db: AsyncSession, account_id: UUID, event: Event, session_id: UUID | None = None
) -> None:
    """Notify every API process. PostgreSQL delivers the event only if the transaction commits."""
    notification = Notification(account_id=account_id, session_id=session_id, event=event)
    await db.exec(select(func.pg_notify(NOTIFICATION_CHANNEL, notification.model_dump_json())))
