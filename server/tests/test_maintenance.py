import asyncio
import os

import pytest

from app.core.resources import open_resources
from app.jobs import maintenance
from app.photos.storage import TEMPORARY_DIRECTORY_NAME, PhotoStorage


class UndeletableStorage(PhotoStorage):
    async def delete_path(self, storage_path):
        raise PermissionError(storage_path)


@pytest.fixture
def run_maintenance(settings, mailer):
    async def run_with_resources():
        storage = PhotoStorage(settings.photo_directory)
        async with open_resources(settings, mailer, storage) as resources:
            await maintenance.run_maintenance(resources)

    return lambda: asyncio.run(run_with_resources())


@pytest.fixture
def user_with_undeletable_photo(start_api, photo_directory):
    user = start_api(photo_storage=UndeletableStorage(photo_directory)).create_user()
    user.upload_photo("photo-1")
    return user


def test_failed_photo_deletion_is_retried(user_with_undeletable_photo, list_files, run_maintenance):
    user = user_with_undeletable_photo
    assert user.delete_photo("photo-1").status_code == 204
    assert len(list_files(user)) == 1

    run_maintenance()

    assert list_files(user) == []


def test_failed_account_file_deletion_is_retried(
    user_with_undeletable_photo, list_files, database, run_maintenance
):
    user = user_with_undeletable_photo
    assert user.delete_account().status_code == 204
    assert len(list_files(user)) == 1

    run_maintenance()

    assert list_files(user) == []
    assert database.find_tables_containing(user.id) == ["deleted_accounts"]


def test_retried_deletion_keeps_a_later_upload_with_the_same_id(
    user_with_undeletable_photo, run_maintenance
):
    user = user_with_undeletable_photo
    user.delete_photo("photo-1")
    user.upload_photo("photo-1")

    run_maintenance()

    assert user.download_photo("photo-1").status_code == 200


def test_only_expired_sessions_are_deleted(user, other_user, database, run_maintenance):
    database.execute("UPDATE auth_sessions SET expires_at = 'epoch' WHERE account_id = %s", user.id)

    run_maintenance()

    assert "auth_sessions" not in database.find_tables_containing(user.id)
    assert "auth_sessions" in database.find_tables_containing(other_user.id)


def test_only_old_temporary_files_are_deleted(photo_directory, run_maintenance):
    directory = photo_directory / TEMPORARY_DIRECTORY_NAME
    directory.mkdir(exist_ok=True)
    old_path, recent_path = directory / "old.jpg", directory / "recent.jpg"
    old_path.touch()
    recent_path.touch()
    os.utime(old_path, (0, 0))

    run_maintenance()

    assert (old_path.exists(), recent_path.exists()) == (False, True)
