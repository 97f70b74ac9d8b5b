"""Photo files on disk, at `<root>/<account id>/<random name>.<extension>`."""

import asyncio
import os
import shutil
import time
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from typing import TypedDict
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from app.photos.images import validate_image

TEMPORARY_DIRECTORY_NAME = ".incoming"


class StoredFile(TypedDict):
    storage_path: str
    media_type: str
    size_bytes: int


def get_account_path(account_id: UUID) -> str:
    return str(account_id)


def generate_storage_path(account_id: UUID, extension: str) -> str:
    """Names are never reused, so a delayed deletion cannot remove a later upload."""
    return f"{get_account_path(account_id)}/{uuid4().hex}.{extension}"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class PhotoStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory
        self._temporary_directory = root_directory / TEMPORARY_DIRECTORY_NAME

    async def create_directories(self) -> None:
        await aiofiles.os.makedirs(self._temporary_directory, exist_ok=True)

    async def read_file(self, storage_path: str) -> bytes:
        async with aiofiles.open(self._root_directory / storage_path, "rb") as file:
            return await file.read()

    async def write_image(self, account_id: UUID, content: bytes) -> StoredFile:
        """Validate `content`, then write it atomically and durably under a new name."""
        # One thread dispatch for the whole sequence; aiofiles would make one per system call.
        return await asyncio.to_thread(self._write_image, account_id, content)

    async def delete_path(self, storage_path: str) -> None:
        """Remove a file or a directory tree. A missing path is not an error."""
        await asyncio.to_thread(self._delete_path, self._root_directory / storage_path)

    async def delete_temporary_files(self, min_age: timedelta) -> None:
        """Remove the partial files that a killed process left behind."""
        await asyncio.to_thread(self._delete_temporary_files, min_age)

    def _write_image(self, account_id: UUID, content: bytes) -> StoredFile:
        image_format = validate_image(content)
        storage_path = generate_storage_path(account_id, image_format.extension)
        self._write_file(self._root_directory / storage_path, content)
        return StoredFile(
            storage_path=storage_path, media_type=image_format.media_type, size_bytes=len(content)
        )

    def _write_file(self, path: Path, content: bytes) -> None:
        temporary_path = self._temporary_directory / path.name
        try:
            with temporary_path.open("xb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            if not path.parent.exists():
                path.parent.mkdir(exist_ok=True)
                sync_directory(self._root_directory)
            temporary_path.replace(path)
        except OSError:
            temporary_path.unlink(missing_ok=True)
            raise
        sync_directory(path.parent)

    def _delete_path(self, path: Path) -> None:
        if path.is_dir():
            shutil.rmtree(path)
        else:
            path.unlink(missing_ok=True)

    def _delete_temporary_files(self, min_age: timedelta) -> None:
        cutoff_timestamp = time.time() - min_age.total_seconds()
        for path in self._temporary_directory.iterdir():
            # A running upload can rename its file after the directory was listed.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < cutoff_timestamp:
                    path.unlink()
