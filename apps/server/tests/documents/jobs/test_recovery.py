import os
from datetime import timedelta
from unittest.mock import ANY, AsyncMock, call

from sqlalchemy.exc import OperationalError

from tests.documents.jobs.support import TIMEOUT_SECONDS, update_job, wait_until
from tutti.core.clock import get_utc_now
from tutti.services.documents import job_state
from tutti.services.documents.queue import JOB_QUEUE_NAME
from tutti.services.documents.recovery import recover_jobs
from tutti.services.documents.workspace import DIRECTORY_PREFIX


def run_transaction(database, function, *arguments):
    with database.begin_transaction() as session:
        return function(session, *arguments)


def recover_after_heartbeat_timeout(worker, database, document_id):
    update_job(database, document_id, heartbeat_at=get_utc_now() - timedelta(hours=1))
    worker.run_task(recover_jobs)


def test_job_with_a_recent_heartbeat_keeps_processing(api, worker, database):
    document_id = api.upload_document()
    run_transaction(database, job_state.claim_next_job)

    worker.run_task(recover_jobs)

    assert api.get_status(document_id) == "processing"


def test_job_that_loses_three_workers_fails(api, worker, database):
    document_id = api.upload_document()
    statuses = []

    for _ in range(3):
        run_transaction(database, job_state.claim_next_job)
        recover_after_heartbeat_timeout(worker, database, document_id)
        statuses.append(api.get_status(document_id))

    assert statuses == ["queued", "queued", "failed"]


def test_progress_of_a_recovered_job_does_not_go_back(api, worker, database):
    document_id = api.upload_document()
    first_attempt = run_transaction(database, job_state.claim_next_job)
    run_transaction(database, job_state.record_heartbeat, first_attempt, 60)
    recover_after_heartbeat_timeout(worker, database, document_id)

    second_attempt = run_transaction(database, job_state.claim_next_job)
    run_transaction(database, job_state.record_heartbeat, second_attempt, 5)

    assert api.get_document(document_id)["progress"] == 60


def test_superseded_attempt_neither_counts_nor_keeps_files(
    api, worker, database, engine_blocker, list_stored_files
):
    document_id = api.upload_document()
    superseded_job = worker.start_job(heartbeat_interval_seconds=TIMEOUT_SECONDS)
    engine_blocker.wait_for_call()
    recover_after_heartbeat_timeout(worker, database, document_id)
    current_job = worker.start_job()
    wait_until(lambda: api.get_status(document_id) == "processing")

    engine_blocker.release()
    superseded_job.result()
    current_job.result()

    assert api.get_document_usage() == {"documents": 1, "pages": 3}
    assert list_stored_files() == ["ja", "source"]
    assert api.download_output(document_id).status_code == 200


def test_repeated_completion_counts_once(api, database):
    api.upload_document()
    attempt = run_transaction(database, job_state.claim_next_job)
    result = job_state.JobResult(
        page_count=3, pages_without_text=[], detected_lang=None, outputs=[]
    )

    for _ in range(2):
        run_transaction(database, job_state.complete_job, attempt, result)

    assert api.get_document_usage() == {"documents": 1, "pages": 3}


def test_only_lost_broker_messages_are_replaced(api, worker):
    api.upload_document()
    worker.consume_messages(JOB_QUEUE_NAME)
    api.upload_document()

    worker.run_task(recover_jobs)

    assert len(worker.consume_messages(JOB_QUEUE_NAME)) == 2


def test_job_outlasts_a_database_outage(api, worker, database, engine_blocker, monkeypatch):
    transactions = AsyncMock(wraps=database.run_transaction)
    monkeypatch.setattr(database, "run_transaction", transactions)
    document_id = api.upload_document()
    job = worker.start_job()
    engine_blocker.wait_for_call()

    transactions.side_effect = OperationalError(None, None, ConnectionRefusedError())
    transactions.reset_mock()
    wait_until(lambda: call(job_state.record_heartbeat, ANY, ANY) in transactions.mock_calls)
    engine_blocker.release()
    wait_until(lambda: transactions.mock_calls.count(call(job_state.complete_job, ANY, ANY)) > 1)
    transactions.side_effect = None
    job.result()

    assert api.get_status(document_id) == "done"


def test_only_workspaces_older_than_the_task_timeout_are_removed(worker, temporary_directory):
    abandoned_directory = temporary_directory / f"{DIRECTORY_PREFIX}abandoned"
    active_directory = temporary_directory / f"{DIRECTORY_PREFIX}active"
    abandoned_directory.mkdir()
    active_directory.mkdir()
    os.utime(abandoned_directory, (0, 0))

    worker.run_task(recover_jobs)

    assert list(temporary_directory.iterdir()) == [active_directory]
