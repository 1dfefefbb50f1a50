"""The file storage interface. A key is a relative POSIX path that the server generates."""

from collections.abc import AsyncIterable, AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

CHUNK_SIZE_BYTES = 256 * 1024


class StorageError(Exception):
    """The storage is full or unreachable, or refused the operation."""


class StoredFileNotFoundError(StorageError):
    """No file has the requested key."""


@dataclass(frozen=True, slots=True)
class StoredFile:
    key: str
    modified_at: datetime


class Storage(Protocol):
    """Every method raises StorageError when the backend fails."""

    async def write_file(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        """Store a file atomically: a failed write leaves nothing."""

    async def open_file(self, key: str) -> AsyncIterator[bytes]:
        """Return the file's chunks. A missing file raises here, before iteration."""

    async def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""

    async def delete_directory(self, directory: str) -> None:
        """Delete every file under directory, recursively."""

    def list_files(self, directory: str) -> AsyncIterator[StoredFile]:
        """Yield every file under directory, recursively and in no defined order."""

    async def check_access(self) -> None:
        """Raise StorageError unless the backend is reachable."""
