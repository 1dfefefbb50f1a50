import asyncio
import os
import shutil
from collections.abc import AsyncIterable, AsyncIterator, Iterator
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from itertools import islice
from pathlib import Path, PurePosixPath
from uuid import uuid4

import aiofiles.os

from tutti.services.storage.base import StorageError, StoredFile, StoredFileNotFoundError
from tutti.services.storage.local_files import read_chunks, write_chunks

_LIST_BATCH_SIZE = 500


class DiskStorage:
    """Files under a directory that every API process and worker mounts."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        partial_key = f"{key}.{uuid4().hex}.partial"
        partial_path = self._get_path(partial_key)
        try:
            with _convert_errors(key):
                await aiofiles.os.makedirs(partial_path.parent, exist_ok=True)
                await write_chunks(partial_path, chunks)
                await aiofiles.os.replace(partial_path, self._get_path(key))
        except BaseException:
            await self.delete_file(partial_key)
            raise

    async def open_file(self, key: str) -> AsyncIterator[bytes]:
        path = self._get_path(key)
        with _convert_errors(key):
            await aiofiles.os.stat(path)
        return read_chunks(path)

    async def delete_file(self, key: str) -> None:
        with _convert_errors(key), suppress(FileNotFoundError):
            await aiofiles.os.remove(self._get_path(key))
        await self._remove_empty_parents(key)

    async def delete_directory(self, directory: str) -> None:
        path = self._get_path(directory)
        # rmtree stops at an entry that another process deletes first, so repeat it.
        while await aiofiles.os.path.exists(path):
            with _convert_errors(directory), suppress(FileNotFoundError):
                await asyncio.to_thread(shutil.rmtree, path)
        await self._remove_empty_parents(directory)

    async def list_files(self, directory: str) -> AsyncIterator[StoredFile]:
        files = self._walk_files(directory)
        with _convert_errors(directory):
            while batch := await asyncio.to_thread(list, islice(files, _LIST_BATCH_SIZE)):
                for file in batch:
                    yield file

    async def check_access(self) -> None:
        with _convert_errors(""):
            await aiofiles.os.makedirs(self._root_directory, exist_ok=True)
        if not await aiofiles.os.access(self._root_directory, os.W_OK):
            raise StorageError(f"root_directory={self._root_directory} is not writable")

    def _get_path(self, key: str) -> Path:
        if any(part in ("", ".", "..") for part in key.split("/")):
            raise ValueError(f"key={key!r} is not a normalised relative path")
        return self._root_directory / key

    def _walk_files(self, directory: str) -> Iterator[StoredFile]:
        for parent, _, file_names in os.walk(self._get_path(directory)):
            for path in (Path(parent, file_name) for file_name in file_names):
                with suppress(FileNotFoundError):
                    modified_at = datetime.fromtimestamp(path.stat().st_mtime, UTC)
                    yield StoredFile(path.relative_to(self._root_directory).as_posix(), modified_at)

    async def _remove_empty_parents(self, key: str) -> None:
        """Top-level directories stay, because concurrent writers share them."""
        for parent in PurePosixPath(key).parents[:-2]:
            with suppress(OSError):
                await aiofiles.os.rmdir(self._root_directory / parent)


@contextmanager
def _convert_errors(key: str) -> Iterator[None]:
    try:
        yield
    except FileNotFoundError as error:
        raise StoredFileNotFoundError(f"key={key} does not exist") from error
    except OSError as error:
        raise StorageError(f"disk operation on key={key} failed: {error.strerror}") from error
