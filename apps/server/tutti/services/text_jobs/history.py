"""Keeps a signed-in user's text jobs as sync records."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from tutti.core.clock import get_utc_now
from tutti.core.errors import ErrorCode, ServiceError
from tutti.models.sync_record import SyncRecord
from tutti.models.user import User
from tutti.schemas.sync import JobChange
from tutti.schemas.translation import JobStatus, TranslationJob
from tutti.services.sync.records import allocate_revisions, write_changes
from tutti.services.text_jobs.resend import merge_attempts

_SELECT_RECORD = select(SyncRecord).where(col(SyncRecord.id) == bindparam("job_id"))
_SELECT_ERASURE_TIME = select(User.deletion_requested_at).where(
    col(User.id) == bindparam("user_id")
)


def find_own_job_record(session: Session, user_id: str | None, job_id: UUID) -> SyncRecord | None:
    """Return the job's record or None for an unused id, and refuse an id that is in other use."""
    # Most ids are unused, and an ORM query costs more CPU time even when it finds nothing.
    row = session.connection().execute(_SELECT_RECORD, {"job_id": str(job_id)}).first()
    if row is None:
        return None
    if row.user_id != user_id or row.kind != "job":
        raise ServiceError(ErrorCode.NOT_FOUND, f"jobId={job_id} is not a job of the caller")
    return SyncRecord.model_validate(row)


def store_job(session: Session, user_id: str, job: TranslationJob) -> TranslationJob:
    """Merge `job` with its earlier attempt and store it. `synced_at` is set when it is stored."""
    [revision] = allocate_revisions(session, user_id, 1)
    record = find_own_job_record(session, user_id, job.id)
    if record and record.data:
        job = merge_attempts(TranslationJob.model_validate_json(record.data), job)
    elif _was_deleted_since(session, user_id, record, job.created_at):
        return job
    if job.status is JobStatus.FAILED:
        return job
    now = get_utc_now()
    job = job.model_copy(update={"synced_at": now})
    change = JobChange(kind="job", id=job.id, edited_at=now, data=job)
    write_changes(session, user_id, None, {revision: change}, [record.id] if record else [])
    return job


def _was_deleted_since(
    session: Session, user_id: str, record: SyncRecord | None, start_time: datetime
) -> bool:
    """Whether the user deleted the job, or requested data deletion, while it was running."""
    if record and not record.data and record.edited_at > start_time:
        return True
    erased_at = session.connection().execute(_SELECT_ERASURE_TIME, {"user_id": user_id}).scalar()
    return erased_at is not None and erased_at > start_time
