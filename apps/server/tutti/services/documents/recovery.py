"""Recovers jobs from killed workers and lost broker messages."""

import asyncio
import logging
from contextlib import suppress
from datetime import timedelta

from redis import RedisError

from tutti.models.document import DocumentJob
from tutti.schemas.documents import DocumentStatus
from tutti.services.documents.job_state import count_active_jobs, release_stalled_jobs
from tutti.services.documents.progress import publish_progress
from tutti.services.documents.quota import get_failure_rate_key
from tutti.services.documents.storage_keys import get_attempt_directory
from tutti.services.documents.worker_context import WorkerContext
from tutti.services.documents.workspace import remove_abandoned_workspaces
from tutti.services.storage.base import Storage, StorageError

logger = logging.getLogger(__name__)


async def recover_jobs(context: WorkerContext) -> None:
    heartbeat_timeout = timedelta(seconds=context.worker_settings.heartbeat_timeout_seconds)
    for job in await context.database.run_transaction(release_stalled_jobs, heartbeat_timeout):
        logger.warning("Job document_id=%s lost its worker and is now %s", job.id, job.status)
        await close_unfinished_attempt(context, job)
    job_counts = await context.database.run_transaction(count_active_jobs)
    queued_job_count = job_counts[DocumentStatus.QUEUED]
    await asyncio.to_thread(context.document_queue.restore_job_messages, queued_job_count)
    await asyncio.to_thread(
        remove_abandoned_workspaces, context.worker_settings.task_timeout_seconds
    )


async def close_unfinished_attempt(context: WorkerContext, job: DocumentJob) -> None:
    """Clean up after an attempt whose job is now failed or queued again, and tell the user."""
    if job.status is DocumentStatus.FAILED and job.has_called_engine:
        rate = context.settings.failed_document_rate_per_user
        with suppress(RedisError):
            await context.rate_limiter.record_hit(rate, get_failure_rate_key(job.user_id))
    publish_progress(context.event_publisher, job)
    await discard_attempt_outputs(context.storage, job)


async def discard_attempt_outputs(storage: Storage, attempt: DocumentJob) -> None:
    # The daily cleanup removes whatever an unavailable storage keeps.
    with suppress(StorageError):
        await storage.delete_directory(get_attempt_directory(attempt))
