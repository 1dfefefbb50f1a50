"""Backend selection, and the behaviour that is particular to one backend."""

import os
import socket

import pytest
from pydantic import ValidationError

from tests.storage.seaweedfs import BUCKET, CREDENTIALS
from tests.storage.test_storage import write_files
from tutti.core.storage_settings import S3Settings, StorageSettings
from tutti.services.storage.base import StorageError
from tutti.services.storage.disk import DiskStorage
from tutti.services.storage.factory import create_storage
from tutti.services.storage.s3 import S3Storage

S3_LOCATION = {"S3_ENDPOINT_URL": "http://127.0.0.1:8333", "S3_BUCKET": BUCKET}
S3_CREDENTIALS = {"S3_ACCESS_KEY_ID": "access-key", "S3_SECRET_ACCESS_KEY": "secret-key"}


def test_storage_directory_selects_the_disk_backend(monkeypatch, tmp_path):
    monkeypatch.setattr(os, "environ", {"STORAGE_DIRECTORY": str(tmp_path), "S3_BUCKET": ""})

    assert isinstance(create_storage(StorageSettings()), DiskStorage)


def test_s3_variables_select_the_s3_backend(monkeypatch):
    monkeypatch.setattr(os, "environ", S3_LOCATION | S3_CREDENTIALS)

    assert isinstance(create_storage(StorageSettings()), S3Storage)


@pytest.mark.parametrize("environment", [{}, S3_LOCATION, S3_CREDENTIALS | {"S3_BUCKET": BUCKET}])
def test_incomplete_settings_are_refused(monkeypatch, environment):
    monkeypatch.setattr(os, "environ", dict(environment))

    with pytest.raises(ValidationError):
        StorageSettings()


async def test_unreachable_s3_server_fails_the_access_check():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        endpoint_url = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"
        storage = S3Storage(S3Settings(endpoint_url=endpoint_url, bucket=BUCKET, **CREDENTIALS))

        with pytest.raises(StorageError):
            await storage.check_access()


async def test_disk_storage_refuses_a_key_outside_its_root(tmp_path):
    with pytest.raises(ValueError, match="not a normalised relative path"):
        await write_files(DiskStorage(tmp_path / "root"), "../outside")


async def test_disk_storage_removes_directories_that_become_empty(tmp_path):
    storage = DiskStorage(tmp_path)
    await write_files(storage, "files/a/outputs/ja")

    await storage.delete_file("files/a/outputs/ja")

    assert list((tmp_path / "files").iterdir()) == []
