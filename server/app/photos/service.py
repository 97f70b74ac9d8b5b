import logging
from uuid import UUID

from psycopg.errors import UniqueViolation

from app.accounts.access import lock_account
from app.core.errors import (
    AccountDeletedError,
    ApiError,
    NotFoundError,
    PayloadTooLargeError,
    QuotaExceededError,
)
from app.core.resources import Resources
from app.core.units import MIB
from app.photos.deletions import record_deletion, run_deletion
from app.photos.models import Photo
from app.photos.storage import StoredFile, get_account_path

logger = logging.getLogger(__name__)

MAX_PHOTO_BYTES = 10 * MIB

INSERT_WITHIN_QUOTA = """
    WITH charged_account AS (
        UPDATE accounts SET photo_bytes = photo_bytes + %(size_bytes)s
        WHERE id = %(account_id)s AND photo_bytes + %(size_bytes)s <= %(quota_bytes)s
        RETURNING id
    )
    INSERT INTO photos (account_id, id, quote_id, storage_path, media_type, size_bytes)
    SELECT id, %(id)s, %(quote_id)s, %(storage_path)s, %(media_type)s, %(size_bytes)s
    FROM charged_account
"""


class PhotoColumns(StoredFile):
    account_id: UUID
    id: str
    quote_id: str | None


async def save_photo(
    resources: Resources, account_id: UUID, photo_id: str, quote_id: str | None, content: bytes
) -> None:
    """Store the file, then the row, so that a row never refers to a missing file."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError
    stored_file = await resources.photo_storage.write_image(account_id, content)
    columns = PhotoColumns(account_id=account_id, id=photo_id, quote_id=quote_id, **stored_file)
    try:
        if not await insert_new_photo(resources, columns):
            await upsert_photo(resources, Photo(**columns))
    except AccountDeletedError:
        # The write may have recreated the directory of an account deleted during the upload.
        await resources.photo_storage.delete_path(get_account_path(account_id))
        raise
    except ApiError:
        await resources.photo_storage.delete_path(stored_file["storage_path"])
        raise


async def insert_new_photo(resources: Resources, columns: PhotoColumns) -> bool:
    """The common case in one statement, so the account is not locked across round trips.

    Returns False and changes nothing if the id exists, the quota is full or the account is gone.
    """
    parameters = {**columns, "quota_bytes": resources.settings.photo_quota_bytes}
    try:
        return await resources.execute_statement(INSERT_WITHIN_QUOTA, parameters) == 1
    except UniqueViolation:
        return False


async def upsert_photo(resources: Resources, photo: Photo) -> None:
    async with resources.begin_transaction() as db:
        account = await lock_account(db, photo.account_id)
        previous_photo = await db.get(Photo, (photo.account_id, photo.id))
        added_bytes = photo.size_bytes - (previous_photo.size_bytes if previous_photo else 0)
        account.photo_bytes += added_bytes
        if added_bytes > 0 and account.photo_bytes > resources.settings.photo_quota_bytes:
            raise QuotaExceededError
        deletion = record_deletion(db, previous_photo.storage_path) if previous_photo else None
        await db.merge(photo)
    if deletion:
        await run_deletion(resources, deletion)


async def read_photo(resources: Resources, account_id: UUID, photo_id: str) -> tuple[bytes, str]:
    """Return the photo's content and media type."""
    async with resources.begin_transaction() as db:
        # The shared lock keeps a concurrent replacement from deleting the file during the read.
        photo = await db.get(Photo, (account_id, photo_id), with_for_update={"read": True})
        if photo is None:
            raise NotFoundError
        try:
            return await resources.photo_storage.read_file(photo.storage_path), photo.media_type
        except FileNotFoundError as error:
            logger.error("Photo file %s is missing from PHOTO_DIRECTORY", photo.storage_path)
            raise NotFoundError from error


async def delete_photo(resources: Resources, account_id: UUID, photo_id: str) -> None:
    async with resources.begin_transaction() as db:
        account = await lock_account(db, account_id)
        photo = await db.get(Photo, (account_id, photo_id))
        if photo is None:
            return
        account.photo_bytes -= photo.size_bytes
        await db.delete(photo)
        deletion = record_deletion(db, photo.storage_path)
    await run_deletion(resources, deletion)
