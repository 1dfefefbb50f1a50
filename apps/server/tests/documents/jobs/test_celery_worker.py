"""The Celery application, in real worker processes where their behaviour matters."""

import os
import resource
import sys
from datetime import timedelta
from unittest.mock import patch

import pytest
from celery.signals import worker_process_init

from dev.processes import run_process
from tests.documents.jobs.support import wait_until
from tests.support import dump_database
from tutti.core.clock import get_utc_now
from tutti.core.plans import MEBIBYTE
from tutti.core.worker_settings import WorkerSettings
from tutti.models.tokens import SignInToken
from tutti.tasks.app import create_worker_app


@pytest.fixture
def run_worker(settings, storage_settings, stub, temporary_directory):
    """Return a context manager that starts the dev worker and ends it with SIGKILL."""
    environment = {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "STORAGE_DIRECTORY": str(storage_settings.storage_directory),
        "STUB_PORT": stub.url.rpartition(":")[2],
        "TMPDIR": str(temporary_directory),
        "WORKER_RECOVERY_INTERVAL_SECONDS": "0.2",
    }
    command = [sys.executable, "-m", "dev.worker", "--concurrency=1"]
    return lambda **variables: run_process(command, environment | variables)


def test_job_survives_a_killed_worker_and_counts_once(api, stub, run_worker, list_stored_files):
    stub.set_engine("gemini", mode="timeout")
    document_id = api.upload_document()
    with run_worker():
        wait_until(lambda: stub.get_requests("gemini"))
    assert api.get_status(document_id) == "processing"
    stub.reset()

    with run_worker(WORKER_HEARTBEAT_TIMEOUT_SECONDS="1"):
        wait_until(lambda: api.get_status(document_id) == "done")

    assert api.get_document_usage() == {"documents": 1, "pages": 3}
    assert list_stored_files() == ["ja", "source"]


def test_worker_removes_the_files_of_a_deleted_account(api, run_worker, list_stored_files):
    api.upload_document()
    api.request("DELETE", "/account")
    assert list_stored_files() == ["source"]

    with run_worker():
        wait_until(lambda: list_stored_files() == [])


def test_pool_process_starts_under_the_memory_limit(dependencies):
    with (
        create_worker_app(dependencies, WorkerSettings(memory_limit_mebibytes=700)),
        patch.object(sys, "platform", "linux"),
        patch.object(resource, "setrlimit") as set_limit,
    ):
        worker_process_init.send(sender=None)

    set_limit.assert_called_with(resource.RLIMIT_DATA, (700 * MEBIBYTE, 700 * MEBIBYTE))


def run_scheduled_tasks(dependencies):
    with create_worker_app(dependencies, WorkerSettings()) as app:
        for entry in app.conf.beat_schedule.values():
            app.tasks[entry["task"]]()


def test_scheduled_tasks_remove_expired_tokens(dependencies, database, temporary_directory):
    expires_at = get_utc_now() - timedelta(days=1)
    with database.begin_transaction() as session:
        session.add(SignInToken(token_hash="expired", email="a@example.com", expires_at=expires_at))

    run_scheduled_tasks(dependencies)

    assert "expired" not in dump_database(database)


def test_scheduled_tasks_remove_orphaned_files(dependencies, storage_settings, temporary_directory):
    orphan_path = storage_settings.storage_directory / "documents" / "deleted" / "source"
    orphan_path.parent.mkdir(parents=True)
    orphan_path.touch()
    os.utime(orphan_path, (0, 0))

    run_scheduled_tasks(dependencies)

    assert not orphan_path.exists()
