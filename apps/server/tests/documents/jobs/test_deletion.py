import os
from concurrent.futures import ThreadPoolExecutor, wait
from unittest.mock import patch

import pytest

from tests.documents.jobs.support import TIMEOUT_SECONDS, get_error
from tests.support import dump_database
from tutti.core.clock import get_utc_now
from tutti.models.usage import JobCharge
from tutti.services.documents import job_state
from tutti.services.documents.cleanup import remove_document_files, remove_orphaned_files
from tutti.services.documents.queue import MAINTENANCE_QUEUE_NAME
from tutti.services.storage.base import StorageError
from tutti.services.storage.disk import DiskStorage
from tutti.services.usage import add_usage, get_current_month

ACCOUNT_DELETIONS = [("DELETE", "/account"), ("POST", "/account/data-deletion")]


def run_file_removal_tasks(worker):
    for _, arguments in worker.consume_messages(MAINTENANCE_QUEUE_NAME):
        worker.run_task(remove_document_files, *arguments)


def backdate_stored_files(storage_settings):
    for path in storage_settings.storage_directory.rglob("*"):
        os.utime(path, (0, 0))


@pytest.fixture
def done_id(api, worker):
    document_id = api.upload_document(targetLangs=["de", "ja"])
    worker.process_job()
    return document_id


def test_deleting_a_document_leaves_no_row_or_file(api, done_id, database, list_stored_files):
    assert api.delete_document(done_id).status_code == 204

    assert done_id not in dump_database(database)
    assert list_stored_files() == []


def test_deleting_an_output_keeps_the_others(api, done_id, list_stored_files):
    api.request("DELETE", f"/documents/{done_id}/files/ja").raise_for_status()

    assert [output["lang"] for output in api.get_document(done_id)["outputs"]] == ["de"]
    assert list_stored_files() == ["de", "source"]


def test_deleted_output_is_not_found(api, done_id):
    api.request("DELETE", f"/documents/{done_id}/files/ja").raise_for_status()

    assert get_error(api.download_output(done_id, "ja")) == (404, "not_found")


def test_deleting_a_running_job_stops_it(api, worker, engine_blocker, temporary_directory):
    document_id = api.upload_document()
    job = worker.start_job()
    engine_blocker.wait_for_call()

    api.delete_document(document_id)

    job.result(TIMEOUT_SECONDS)
    assert list(temporary_directory.iterdir()) == []


def test_output_that_is_written_after_the_deletion_is_removed(
    api, worker, engine_blocker, storage_settings
):
    document_id = api.upload_document()
    job = worker.start_job(heartbeat_interval_seconds=TIMEOUT_SECONDS)
    engine_blocker.wait_for_call()

    api.delete_document(document_id)
    engine_blocker.release()
    job.result()

    assert list((storage_settings.storage_directory / "documents").iterdir()) == []


def test_task_removes_the_files_when_storage_was_down_at_the_deletion(
    api, worker, done_id, list_stored_files
):
    with patch.object(DiskStorage, "delete_directory", side_effect=StorageError):
        assert api.delete_document(done_id).status_code == 204

    run_file_removal_tasks(worker)

    assert list_stored_files() == []


@pytest.mark.parametrize(("method", "path"), ACCOUNT_DELETIONS)
def test_account_deletions_leave_no_row_or_file(
    api, worker, done_id, database, list_stored_files, method, path
):
    api.upload_document()

    api.request(method, path).raise_for_status()
    run_file_removal_tasks(worker)

    assert "Lease" not in dump_database(database)
    assert list_stored_files() == []


@pytest.mark.parametrize(("method", "path"), ACCOUNT_DELETIONS)
def test_account_deletions_keep_other_users_documents(
    api, other_api, worker, done_id, method, path
):
    other_api.upload_document()

    other_api.request(method, path).raise_for_status()
    run_file_removal_tasks(worker)

    assert api.download_output(done_id).status_code == 200


def test_upload_after_a_data_deletion_survives_the_removal_task(
    api, worker, done_id, list_stored_files
):
    api.request("POST", "/account/data-deletion")
    api.upload_document()

    run_file_removal_tasks(worker)

    assert list_stored_files() == ["source"]


def test_cleanup_removes_files_whose_removal_message_was_lost(
    api, worker, done_id, storage_settings, list_stored_files
):
    api.request("DELETE", "/account")
    backdate_stored_files(storage_settings)

    worker.run_task(remove_orphaned_files)

    assert list_stored_files() == []


def test_cleanup_keeps_exactly_the_files_that_a_job_refers_to(
    api, worker, done_id, storage_settings, list_stored_files
):
    with patch.object(DiskStorage, "delete_file", side_effect=StorageError):
        api.request("DELETE", f"/documents/{done_id}/files/ja").raise_for_status()
    backdate_stored_files(storage_settings)

    worker.run_task(remove_orphaned_files)

    assert list_stored_files() == ["de", "source"]


def test_cleanup_keeps_a_recent_file_whose_row_may_still_be_inserted(
    worker, storage_settings, list_stored_files
):
    directory = storage_settings.storage_directory / "documents" / "upload-in-progress"
    directory.mkdir(parents=True)
    (directory / "source").touch()

    worker.run_task(remove_orphaned_files)

    assert list_stored_files() == ["source"]


def test_account_deletion_does_not_deadlock_with_a_text_job(api, database, user):
    api.upload_document()
    with database.begin_transaction() as session:
        job_state.record_engine_call(session, job_state.claim_next_job(session), page_count=1)
    month = get_current_month()
    charge = JobCharge(subject_id=user.id, request_hash="a", month=month, created_at=get_utc_now())

    with ThreadPoolExecutor() as executor, database.begin_transaction() as session:
        session.add(charge)
        session.flush()
        deletion = executor.submit(api.request, "DELETE", "/account")
        # The deletion blocks on the charge's lock within this timeout.
        wait([deletion], timeout=0.3)
        add_usage(session, user.id, month, chars=1)

    assert deletion.result().status_code == 204
