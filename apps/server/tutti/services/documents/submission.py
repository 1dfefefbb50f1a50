"""Admits uploads and retries to the queue. Every `caller` here is signed in."""

import asyncio
from dataclasses import dataclass
from typing import BinaryIO

from sqlmodel import Session

from tutti.core.errors import ErrorCode, LimitExceededError, ServiceError
from tutti.core.plans import LimitName, Limits, Plan
from tutti.models.document import DocumentJob
from tutti.models.user import User
from tutti.schemas.documents import DocumentStatus, DocumentUploadFields
from tutti.services.accounts.users import lock_user
from tutti.services.caller import Caller
from tutti.services.context import ServiceContext
from tutti.services.documents.file_names import normalize_file_name
from tutti.services.documents.file_types import FileType, detect_file_type
from tutti.services.documents.job_state import queue_job
from tutti.services.documents.progress import publish_progress
from tutti.services.documents.queries import get_job
from tutti.services.documents.quota import check_document_quota, get_failure_rate_key
from tutti.services.documents.storage_keys import get_source_key
from tutti.services.storage.local_files import read_open_file


@dataclass(frozen=True, slots=True)
class Upload:
    file: BinaryIO
    file_name: str
    size_bytes: int
    fields: DocumentUploadFields


def check_document_size(size_bytes: int, limits: Limits) -> None:
    if size_bytes > limits.document_size_bytes:
        message = f"The file exceeds document_size_bytes={limits.document_size_bytes}"
        raise LimitExceededError(LimitName.DOCUMENT_SIZE, message)


async def check_upload_allowed(context: ServiceContext, user: User) -> None:
    """Refuse early, before the body is read. queue_job repeats the quota check under a lock."""
    await context.database.run_transaction(check_document_quota, user)
    await _check_failure_rate(context, user.id)


async def submit_upload(context: ServiceContext, caller: Caller, upload: Upload) -> DocumentJob:
    check_document_size(upload.size_bytes, caller.limits)
    caller.check_target_count(len(upload.fields.target_langs))
    file_type = await asyncio.to_thread(detect_file_type, upload.file)
    await _enforce_daily_cap(context, caller)
    job = _create_job(caller.subject_id, upload, file_type)
    source_key = get_source_key(job)
    await context.storage.write_file(source_key, read_open_file(upload.file))
    try:
        await context.database.run_transaction(_queue_new_job, job)
    except ServiceError:
        # After any other error the commit may have succeeded, so the daily cleanup decides.
        await context.storage.delete_file(source_key)
        raise
    await _announce_queued_job(context, job)
    return job


async def retry_job(context: ServiceContext, caller: Caller, document_id: str) -> DocumentJob:
    await _check_failure_rate(context, caller.subject_id)
    job = await context.database.run_transaction(_queue_failed_job, caller, document_id)
    await _announce_queued_job(context, job)
    return job


def _create_job(user_id: str, upload: Upload, file_type: FileType) -> DocumentJob:
    return DocumentJob(
        user_id=user_id,
        file_name=normalize_file_name(upload.file_name, file_type),
        mime_type=file_type.value,
        size_bytes=upload.size_bytes,
        source_lang=upload.fields.source_lang,
        target_langs=upload.fields.target_langs,
        tone=upload.fields.tone,
        context=upload.fields.context,
    )


def _queue_new_job(session: Session, job: DocumentJob) -> None:
    queue_job(session, lock_user(session, job.user_id), job)


def _queue_failed_job(session: Session, caller: Caller, document_id: str) -> DocumentJob:
    user = lock_user(session, caller.subject_id)
    job = get_job(session, user.id, document_id, for_update=True)
    if job.status is not DocumentStatus.FAILED:
        raise ServiceError(ErrorCode.CONFLICT, f"A job with status={job.status} cannot be retried")
    check_document_size(job.size_bytes, caller.limits)
    caller.check_target_count(len(job.target_langs))
    queue_job(session, user, job)
    return job


async def _check_failure_rate(context: ServiceContext, user_id: str) -> None:
    rate = context.settings.failed_document_rate_per_user
    await context.rate_limiter.check_rate(rate, get_failure_rate_key(user_id))


async def _enforce_daily_cap(context: ServiceContext, caller: Caller) -> None:
    if caller.plan is Plan.FREE:
        await context.rate_limiter.enforce_rate(
            context.settings.free_documents_per_ip,
            f"free-documents:{caller.ip_hash}",
            error_code=ErrorCode.DAILY_CAP_REACHED,
        )


async def _announce_queued_job(context: ServiceContext, job: DocumentJob) -> None:
    publish_progress(context.event_publisher, job)
    await asyncio.to_thread(context.document_queue.enqueue_job)
