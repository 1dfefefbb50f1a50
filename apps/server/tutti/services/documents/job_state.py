"""Every status change of a document job: queued, processing, then done or failed.

`attempt` is the row as claim_next_job returned it. Functions that take one raise
AttemptRevokedError once the job is deleted or handed to another attempt.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import Session, col, func, select

from tutti.core.clock import get_utc_now
from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.plans import Plan
from tutti.models.base import generate_id
from tutti.models.document import ACTIVE_STATUSES, DocumentJob, StoredOutput
from tutti.models.user import User
from tutti.schemas.documents import DocumentStatus
from tutti.services.documents.quota import charge_job, check_document_quota

MAX_ATTEMPT_COUNT = 3
# A premium job overtakes only the free jobs that have waited less than this, so none starves.
PRIORITY_OFFSETS = {Plan.PREMIUM: timedelta(0), Plan.FREE: timedelta(minutes=5)}


class AttemptRevokedError(Exception):
    """The attempt's job was deleted, or was recovered after a heartbeat timeout."""


@dataclass(frozen=True, slots=True)
class JobResult:
    page_count: int
    pages_without_text: list[int]
    detected_lang: str | None
    outputs: list[StoredOutput]


def queue_job(session: Session, locked_user: User, job: DocumentJob) -> None:
    """Queue a new or failed job under the user's current plan."""
    check_document_quota(session, locked_user)
    job.plan = locked_user.plan
    job.priority_time = get_utc_now() + PRIORITY_OFFSETS[job.plan]
    job.status = DocumentStatus.QUEUED
    job.progress = 0
    job.error_code = None
    job.attempt_count = 0
    job.has_called_engine = False
    session.add(job)


def claim_next_job(session: Session) -> DocumentJob | None:
    job = session.exec(
        select(DocumentJob)
        .where(DocumentJob.status == DocumentStatus.QUEUED)
        .order_by(col(DocumentJob.priority_time))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if job is not None:
        job.status = DocumentStatus.PROCESSING
        job.attempt_id = generate_id()
        job.attempt_count += 1
        job.heartbeat_at = get_utc_now()
    return job


def record_heartbeat(session: Session, attempt: DocumentJob, progress: int) -> DocumentJob:
    job = _lock_running_job(session, attempt)
    job.heartbeat_at = get_utc_now()
    # A recovered job starts again, but the progress that its user has seen does not.
    job.progress = max(job.progress, progress)
    return job


def record_engine_call(session: Session, attempt: DocumentJob, page_count: int) -> None:
    job = _lock_running_job(session, attempt)
    job.has_called_engine = True
    job.page_count = page_count


def complete_job(session: Session, attempt: DocumentJob, result: JobResult) -> DocumentJob:
    session.get(User, attempt.user_id, with_for_update=True)
    job = _lock_job(session, attempt)
    # The caller repeats this transaction when the reply to its commit is lost.
    if job.status is DocumentStatus.DONE:
        return job
    _check_running(job)
    job.status = DocumentStatus.DONE
    job.progress = 100
    job.page_count = result.page_count
    job.pages_without_text = result.pages_without_text
    job.detected_lang = result.detected_lang
    job.outputs = result.outputs
    charge_job(session, job)
    return job


def fail_job(session: Session, attempt: DocumentJob, error: DocumentError) -> DocumentJob:
    job = _lock_running_job(session, attempt)
    job.status = DocumentStatus.FAILED
    job.error_code = error.code
    job.page_count = error.page_count or job.page_count
    return job


def release_stalled_jobs(session: Session, heartbeat_timeout: timedelta) -> Sequence[DocumentJob]:
    """Queue each job whose worker is gone, or fail it after MAX_ATTEMPT_COUNT attempts."""
    jobs = session.exec(
        select(DocumentJob)
        .where(
            DocumentJob.status == DocumentStatus.PROCESSING,
            col(DocumentJob.heartbeat_at) < get_utc_now() - heartbeat_timeout,
        )
        .with_for_update(skip_locked=True)
    ).all()
    for job in jobs:
        if job.attempt_count < MAX_ATTEMPT_COUNT:
            job.status = DocumentStatus.QUEUED
        else:
            job.status = DocumentStatus.FAILED
            job.error_code = DocumentErrorCode.INTERNAL_ERROR
    return jobs


def count_active_jobs(session: Session) -> dict[DocumentStatus, int]:
    """Return the number of queued and of processing jobs."""
    job_counts = session.exec(
        select(DocumentJob.status, func.count())
        .where(col(DocumentJob.status).in_(ACTIVE_STATUSES))
        .group_by(col(DocumentJob.status))
    ).all()
    return {status: dict(job_counts).get(status, 0) for status in ACTIVE_STATUSES}


def _lock_job(session: Session, attempt: DocumentJob) -> DocumentJob:
    job = session.get(DocumentJob, attempt.id, with_for_update=True)
    if job is None or job.attempt_id != attempt.attempt_id:
        raise AttemptRevokedError(f"attempt_id={attempt.attempt_id} is not the latest attempt")
    return job


def _lock_running_job(session: Session, attempt: DocumentJob) -> DocumentJob:
    job = _lock_job(session, attempt)
    _check_running(job)
    return job


def _check_running(job: DocumentJob) -> None:
    if job.status is not DocumentStatus.PROCESSING:
        raise AttemptRevokedError(f"document_id={job.id} has status={job.status}")
