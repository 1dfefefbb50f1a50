from collections.abc import AsyncIterable, AsyncIterator, Iterator
from contextlib import contextmanager
from datetime import timedelta

from obstore.exceptions import BaseError
from obstore.store import S3Store

from tutti.core.storage_settings import S3Settings
from tutti.services.storage.base import (
    CHUNK_SIZE_BYTES,
    StorageError,
    StoredFile,
    StoredFileNotFoundError,
)

_MAX_RETRY_COUNT = 3
# The timeout covers a whole response, and a download is read at the speed of the phone.
_REQUEST_TIMEOUT = timedelta(hours=1)
_READ_TIMEOUT = timedelta(seconds=30)
# Each part in flight buffers 5 MiB.
_MAX_CONCURRENT_PART_COUNT = 2


class S3Storage:
    """Files in a bucket of an S3-compatible server."""

    def __init__(self, settings: S3Settings) -> None:
        self._store = S3Store(
            settings.bucket,
            endpoint=str(settings.endpoint_url).rstrip("/"),
            region=settings.region,
            access_key_id=settings.access_key_id,
            secret_access_key=settings.secret_access_key.get_secret_value(),
            client_options={
                "allow_http": settings.endpoint_url.scheme == "http",
                "timeout": _REQUEST_TIMEOUT,
                "read_timeout": _READ_TIMEOUT,
            },
            retry_config={"max_retries": _MAX_RETRY_COUNT, "retry_timeout": _READ_TIMEOUT},
        )

    async def write_file(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        with _convert_errors(key):
            await self._store.put_async(key, chunks, max_concurrency=_MAX_CONCURRENT_PART_COUNT)

    async def open_file(self, key: str) -> AsyncIterator[bytes]:
        with _convert_errors(key):
            response = await self._store.get_async(key)
        return _read_stream(key, response.stream(min_chunk_size=CHUNK_SIZE_BYTES))

    async def delete_file(self, key: str) -> None:
        with _convert_errors(key):
            await self._store.delete_async(key)

    async def delete_directory(self, directory: str) -> None:
        keys = [file.key async for file in self.list_files(directory)]
        with _convert_errors(directory):
            await self._store.delete_async(keys)

    async def list_files(self, directory: str) -> AsyncIterator[StoredFile]:
        with _convert_errors(directory):
            async for batch in self._store.list(directory):
                for metadata in batch:
                    yield StoredFile(metadata["path"], metadata["last_modified"])

    async def check_access(self) -> None:
        with _convert_errors(""):
            await self._store.list_with_delimiter_async("access-check")


async def _read_stream(key: str, stream: AsyncIterable[bytes]) -> AsyncIterator[bytes]:
    with _convert_errors(key):
        async for chunk in stream:
            yield bytes(chunk)


@contextmanager
def _convert_errors(key: str) -> Iterator[None]:
    """The cause is dropped, because an S3 error body can quote the access key id."""
    try:
        yield
    except FileNotFoundError:
        raise StoredFileNotFoundError(f"key={key} does not exist") from None
    except (BaseError, OSError) as error:
        raise StorageError(f"S3 request for key={key} failed: {type(error).__name__}") from None
