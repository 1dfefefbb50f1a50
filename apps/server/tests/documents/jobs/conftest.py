import errno
import os
import tempfile
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from unittest.mock import patch

import pytest

from dev.engines import create_stub_engine_settings
from dev.purchase_verifier import FakePurchaseVerifier
from tests.documents.jobs.support import DocumentsApi, EngineBlocker, InProcessWorker
from tutti.services.context import Dependencies
from tutti.services.documents.queue import DocumentQueue
from tutti.services.documents.segments import batch_translator
from tutti.services.engines.providers.gemini import GeminiEngine
from tutti.services.storage import disk


@pytest.fixture
def api(client, user):
    return DocumentsApi(client, user)


@pytest.fixture
def other_api(client, other_user):
    return DocumentsApi(client, other_user)


@pytest.fixture
def premium_api(client, premium_user):
    return DocumentsApi(client, premium_user)


@pytest.fixture
def temporary_directory(tmp_path, monkeypatch):
    directory = tmp_path / "temporary"
    directory.mkdir()
    monkeypatch.setattr(tempfile, "tempdir", str(directory))
    return directory


@pytest.fixture
def dependencies(settings, storage_settings, stub):
    engine_settings = create_stub_engine_settings(stub.url, engine_retry_backoff_seconds=0.001)
    return Dependencies(settings, engine_settings, storage_settings, FakePurchaseVerifier())


@pytest.fixture
def worker(dependencies, settings, database, temporary_directory, monkeypatch):
    monkeypatch.setattr(batch_translator, "RETRY_DELAYS_SECONDS", ())
    queue = DocumentQueue(settings.redis_url, settings.redis_key_prefix)
    with closing(queue), ThreadPoolExecutor() as executor:
        yield InProcessWorker(dependencies, database, queue, executor)


@pytest.fixture
def engine_blocker(worker, monkeypatch):
    blocker = EngineBlocker()
    translate_segments = GeminiEngine.translate_segments

    async def translate_after_release(engine, segments, source, target, options):
        if target.code == "ja":
            await blocker.block_call()
        return await translate_segments(engine, segments, source, target, options)

    monkeypatch.setattr(GeminiEngine, "translate_segments", translate_after_release)
    yield blocker
    blocker.release()


@pytest.fixture
def failing_engines(stub):
    for engine_name in ("gemini", "google"):
        stub.set_engine(engine_name, mode="error")


@pytest.fixture
def list_stored_files(storage_settings):
    def list_file_names():
        paths = os.walk(storage_settings.storage_directory)
        return sorted(file_name for _, _, file_names in paths for file_name in file_names)

    return list_file_names


@pytest.fixture
def fill_storage():
    """Return a context manager in which each write fails midway, as on a full disk."""

    async def write_until_full(path, _):
        path.write_bytes(b"partial")
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    return lambda: patch.object(disk, "write_chunks", write_until_full)
