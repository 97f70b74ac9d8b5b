from collections.abc import Sequence
from uuid import UUID

import orjson
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.access import deny_access, lock_account
from app.accounts.models import Account
from app.core.errors import PayloadTooLargeError, QuotaExceededError
from app.core.resources import Resources
from app.events.schemas import RecordsChangedEvent
from app.events.service import publish_event
from app.sync.limits import (
    MAX_PAGE_BYTES,
    MAX_PUSH_STORED_BYTES,
    MAX_RECORD_BYTES,
    RECORD_OVERHEAD_BYTES,
)
from app.sync.models import StoredRecord
from app.sync.schemas import Change, PullResponse, PushResult, PushStatus, Record

RecordsByKey = dict[tuple[str, str], StoredRecord]


def build_record(stored: StoredRecord) -> Record:
    return Record(
        kind=stored.kind,
        id=stored.id,
        revision=stored.revision,
        change_id=stored.change_id,
        schema_version=stored.schema_version,
        deleted=stored.deleted,
        data=orjson.Fragment(stored.data_json),
    )


def build_result(stored: StoredRecord, status: PushStatus) -> PushResult:
    return PushResult(
        kind=stored.kind,
        id=stored.id,
        status=status,
        revision=stored.revision,
        record=build_record(stored) if status == "conflict" else None,
    )


async def push_changes(
    resources: Resources, account_id: UUID, changes: Sequence[Change]
) -> list[PushResult]:
    """Apply `changes` in order, in one transaction.

    The account lock makes revisions commit in ascending order, so a cursor never skips one.
    """
    if any(len(change.data) > MAX_RECORD_BYTES for change in changes):
        raise PayloadTooLargeError

    async with resources.begin_transaction() as db:
        account = await lock_account(db, account_id)
        initial_revision = account.latest_revision
        # An account that is already over its quota can still shrink.
        max_total_bytes = max(account.record_bytes, resources.settings.record_quota_bytes)

        records = await load_changed_records(db, account_id, changes)
        results = [apply_change(account, records, change) for change in changes]
        if account.record_bytes > max_total_bytes:
            raise QuotaExceededError

        new_records = [record for record in records.values() if record.revision > initial_revision]
        if new_records:
            await upsert_records(db, new_records)
            event = RecordsChangedEvent(revision=account.latest_revision)
            await publish_event(db, account_id, event)
    return results


async def load_changed_records(
    db: AsyncSession, account_id: UUID, changes: Sequence[Change]
) -> RecordsByKey:
    # Two lists can match a few extra records, but PostgreSQL plans a list of pairs badly.
    conditions = (
        col(StoredRecord.account_id) == account_id,
        col(StoredRecord.kind).in_({change.kind for change in changes}),
        col(StoredRecord.id).in_({change.id for change in changes}),
    )
    stored_bytes = sum(await db.exec(select(StoredRecord.size_bytes).where(*conditions)))
    if stored_bytes == 0:
        return {}
    if stored_bytes > MAX_PUSH_STORED_BYTES:
        raise PayloadTooLargeError
    records = await db.exec(select(StoredRecord).where(*conditions))
    return {(record.kind, record.id): record for record in records}


def apply_change(account: Account, records: RecordsByKey, change: Change) -> PushResult:
    """Update `account` and `records` with `change`, unless it is a repeat or a conflict."""
    key = (change.kind, change.id)
    stored = records.get(key)
    if stored and stored.change_id == change.change_id:
        return build_result(stored, "applied")
    if stored and stored.revision != change.base_revision:
        return build_result(stored, "conflict")

    size_bytes = len(change.data) + RECORD_OVERHEAD_BYTES
    account.record_bytes += size_bytes - (stored.size_bytes if stored else 0)
    account.latest_revision += 1
    records[key] = StoredRecord(
        account_id=account.id,
        kind=change.kind,
        id=change.id,
        revision=account.latest_revision,
        change_id=change.change_id,
        schema_version=change.schema_version,
        deleted=change.deleted,
        data_json=change.data.decode(),
        size_bytes=size_bytes,
    )
    return build_result(records[key], "applied")


async def upsert_records(db: AsyncSession, records: Sequence[StoredRecord]) -> None:
    statement = insert(StoredRecord)
    await db.exec(
        statement.on_conflict_do_update(
            index_elements=["account_id", "kind", "id"], set_=dict(statement.excluded)
        ),
        params=[record.model_dump() for record in records],
    )


async def pull_records(
    resources: Resources, account_id: UUID, cursor: int, limit: int
) -> PullResponse:
    async with resources.begin_transaction() as db:
        # One snapshot for the page, the remaining count and the latest revision.
        await db.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        account = await db.get(Account, account_id)
        if account is None:
            await deny_access(db, account_id)
        records = await load_page(db, account_id, cursor, limit)
        next_cursor = records[-1].revision if records else cursor
        remaining_count = await count_records_after(db, account_id, next_cursor)

    return PullResponse(
        records=[build_record(record) for record in records],
        cursor=next_cursor,
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        latest_revision=account.latest_revision,
        epoch=resources.settings.sync_epoch,
    )


async def load_page(
    db: AsyncSession, account_id: UUID, cursor: int, limit: int
) -> Sequence[StoredRecord]:
    """Load at most `limit` records and MAX_PAGE_BYTES of data after `cursor`."""
    revision = col(StoredRecord.revision)
    conditions = (col(StoredRecord.account_id) == account_id, revision > cursor)
    sizes_statement = select(revision, StoredRecord.size_bytes).where(*conditions)

    last_revision = cursor
    page_bytes = 0
    for next_revision, size_bytes in await db.exec(sizes_statement.order_by(revision).limit(limit)):
        page_bytes += size_bytes
        if page_bytes > MAX_PAGE_BYTES:
            break
        last_revision = next_revision

    page_statement = select(StoredRecord).where(*conditions, revision <= last_revision)
    return (await db.exec(page_statement.order_by(revision))).all()


async def count_records_after(db: AsyncSession, account_id: UUID, cursor: int) -> int:
    statement = select(func.count()).where(
        StoredRecord.account_id == account_id, StoredRecord.revision > cursor
    )
    return (await db.exec(statement)).one()
