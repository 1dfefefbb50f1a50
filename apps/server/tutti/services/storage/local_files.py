"""Chunked access to local files that does not block the event loop."""

import asyncio
from collections.abc import AsyncIterable, AsyncIterator
from pathlib import Path
from typing import BinaryIO

import aiofiles

from tutti.services.storage.base import CHUNK_SIZE_BYTES


async def read_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_SIZE_BYTES):
            yield chunk


async def read_open_file(file: BinaryIO) -> AsyncIterator[bytes]:
    """Read from the start of a file that has no path, such as a spooled upload."""
    file.seek(0)
    while chunk := await asyncio.to_thread(file.read, CHUNK_SIZE_BYTES):
        yield chunk


async def write_chunks(path: Path, chunks: AsyncIterable[bytes]) -> None:
    async with aiofiles.open(path, "wb") as file:
        async for chunk in chunks:
            await file.write(chunk)
