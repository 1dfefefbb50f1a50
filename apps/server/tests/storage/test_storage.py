"""The behaviour that the disk and S3 backends share."""

import random
from datetime import UTC, datetime, timedelta

import pytest

from tutti.core.plans import MEBIBYTE
from tutti.services.storage.base import StorageError, StoredFileNotFoundError


async def iterate_chunks(*chunks):
    for chunk in chunks:
        yield chunk


async def fail_after_first_chunk():
    yield b"partial"
    raise ConnectionResetError


async def write_files(storage, *keys):
    for key in keys:
        await storage.write_file(key, iterate_chunks(b"content"))


async def read_file(storage, key):
    return b"".join([chunk async for chunk in await storage.open_file(key)])


async def list_keys(storage, directory="files"):
    return sorted([file.key async for file in storage.list_files(directory)])


async def test_written_chunks_are_read_back_in_order(storage):
    await storage.write_file("files/a/source", iterate_chunks(b"first ", b"second"))

    assert await read_file(storage, "files/a/source") == b"first second"


async def test_file_larger_than_one_upload_part_is_read_back_unchanged(storage):
    chunks = [random.Random(seed).randbytes(MEBIBYTE) for seed in range(11)]

    await storage.write_file("files/a/source", iterate_chunks(*chunks))

    assert await read_file(storage, "files/a/source") == b"".join(chunks)


async def test_interrupted_write_leaves_no_file(storage):
    with pytest.raises(StorageError):
        await storage.write_file("files/a/source", fail_after_first_chunk())

    assert await list_keys(storage) == []


async def test_opening_a_missing_file_raises_before_iteration(storage):
    with pytest.raises(StoredFileNotFoundError):
        await storage.open_file("files/a/missing")


async def test_delete_file_keeps_its_siblings(storage):
    await write_files(storage, "files/a/de", "files/a/ja")

    await storage.delete_file("files/a/de")

    assert await list_keys(storage) == ["files/a/ja"]


async def test_delete_directory_removes_nested_files(storage):
    await write_files(storage, "files/a/source", "files/a/outputs/ja")

    await storage.delete_directory("files/a")

    assert await list_keys(storage) == []


async def test_delete_directory_keeps_a_directory_whose_name_has_the_same_prefix(storage):
    await write_files(storage, "files/a/source", "files/ab/source")

    await storage.delete_directory("files/a")

    assert await list_keys(storage) == ["files/ab/source"]


@pytest.mark.parametrize("method_name", ["delete_file", "delete_directory"])
async def test_deleting_a_missing_key_changes_nothing(storage, method_name):
    await write_files(storage, "files/a/source")

    await getattr(storage, method_name)("files/a/missing")

    assert await list_keys(storage) == ["files/a/source"]


async def test_listed_file_has_its_modification_time(storage):
    await write_files(storage, "files/a/source")

    [file] = [file async for file in storage.list_files("files")]

    assert abs(datetime.now(UTC) - file.modified_at) < timedelta(minutes=5)


async def test_access_check_writes_nothing(storage):
    await storage.check_access()

    assert await list_keys(storage, "access-check") == []
