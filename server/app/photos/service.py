import asyncio
import logging
from uuid import UUID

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
from app.photos.images import validate_image
from app.photos.models import Photo
from app.photos.storage import generate_storage_path, get_account_path

logger = logging.getLogger(__name__)

MAX_PHOTO_BYTES = 10 * MIB


async def save_photo(
    resources: Resources, account_id: UUID, photo_id: str, quote_id: str | None, content: bytes
) -> None:
    """Store the file, then the row, so that a row never refers to a missing file."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError
    image_format = await asyncio.to_thread(validate_image, content)
    photo = Photo(
        account_id=account_id,
        id=photo_id,
        quote_id=quote_id,
        storage_path=generate_storage_path(account_id, image_format.extension),
        media_type=image_format.media_type,
        size_bytes=len(content),
    )
    await resources.photo_storage.write_file(photo.storage_path, content)
    try:
        await upsert_photo(resources, photo)
    except AccountDeletedError:
        # The write may have recreated the directory of an account deleted during the upload.
        await resources.photo_storage.delete_path(get_account_path(account_id))
        raise
    except ApiError:
        await resources.photo_storage.delete_path(photo.storage_path)
        raise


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
