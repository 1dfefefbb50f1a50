import socket
from datetime import timedelta
from unittest.mock import patch

from redis import Redis

from tutti.core.clock import get_utc_now
from tutti.services.documents import job_state
from tutti.services.documents.job_state import claim_next_job, count_active_jobs
from tutti.services.documents.queue import JOB_QUEUE_NAME, DocumentQueue


def claim_job_ids(database, job_count):
    with database.begin_transaction() as session:
        return [claim_next_job(session).id for _ in range(job_count)]


def test_premium_job_starts_ahead_of_waiting_free_jobs(api, premium_api, database):
    free_ids = [api.upload_document(), api.upload_document()]
    premium_id = premium_api.upload_document()

    assert claim_job_ids(database, 3) == [premium_id, *free_ids]


def test_free_job_that_waited_five_minutes_is_not_overtaken(api, premium_api, database):
    with patch.object(job_state, "get_utc_now", return_value=get_utc_now() - timedelta(minutes=5)):
        free_id = api.upload_document()
    premium_id = premium_api.upload_document()

    assert claim_job_ids(database, 2) == [free_id, premium_id]


def test_concurrent_workers_claim_different_jobs(api, database):
    document_ids = [api.upload_document(), api.upload_document()]

    with database.begin_transaction() as first, database.begin_transaction() as second:
        claimed_ids = [claim_next_job(first).id, claim_next_job(second).id]

    assert claimed_ids == document_ids


def test_duplicate_message_does_not_run_a_job_again(api, worker, stub):
    api.upload_document()
    worker.process_job()
    stub.reset()

    worker.process_job()

    assert stub.get_requests() == []


def test_queue_depth_counts_queued_and_processing_jobs(api, worker, database):
    for _ in range(4):
        api.upload_document()
    worker.process_job()
    claim_job_ids(database, 1)

    with database.begin_transaction() as session:
        assert count_active_jobs(session) == {"queued": 2, "processing": 1}


def test_broker_keys_are_under_the_redis_key_prefix(api, settings):
    api.upload_document()

    with Redis.from_url(settings.redis_url) as redis:
        assert redis.llen(f"{settings.redis_key_prefix}:celery:{JOB_QUEUE_NAME}") == 1


def test_unreachable_broker_is_logged_and_not_raised(caplog):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        queue = DocumentQueue(f"redis://127.0.0.1:{closed_socket.getsockname()[1]}", "tutti-test")

        queue.enqueue_job()

    assert "The broker is unavailable" in caplog.text
