"""Keeps a signed-in user's text jobs as sync records."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from tutti.core.clock import get_utc_now
from tutti.core.errors import ErrorCode, ServiceError
from tutti.models.sync_record import SyncRecord
from tutti.schemas.sync import JobChange
from tutti.schemas.translation import JobStatus, TranslationJob
from tutti.services.sync.records import allocate_revisions, write_changes
from tutti.services.translation.status import compute_job_status

_SELECT_RECORD = select(SyncRecord).where(col(SyncRecord.id) == bindparam("job_id"))


def find_own_job_record(session: Session, user_id: str | None, job_id: UUID) -> SyncRecord | None:
    """Return the job's record or None for an unused id, and refuse an id that is in other use."""
    record = session.exec(_SELECT_RECORD, params={"job_id": str(job_id)}).first()
    if record and (record.user_id != user_id or record.kind != "job"):
        raise ServiceError(ErrorCode.NOT_FOUND, f"jobId={job_id} is not a job of the caller")
    return record


def store_job(session: Session, user_id: str, job: TranslationJob) -> TranslationJob:
    """Merge `job` with its earlier attempt and store it. `synced_at` is set when it is stored."""
    [revision] = allocate_revisions(session, user_id, 1)
    record = find_own_job_record(session, user_id, job.id)
    if record and record.data:
        job = _merge_attempts(TranslationJob.model_validate_json(record.data), job)
    was_deleted_meanwhile = record and not record.data and record.edited_at > job.created_at
    if job.status is JobStatus.FAILED or was_deleted_meanwhile:
        return job
    now = get_utc_now()
    job = job.model_copy(update={"synced_at": now})
    change = JobChange(kind="job", id=job.id, edited_at=now, data=job)
    write_changes(session, user_id, None, {revision: change}, [record.id] if record else [])
    return job


def _merge_attempts(stored_job: TranslationJob, new_job: TranslationJob) -> TranslationJob:
    """Keep the stored result of each target that failed in `new_job`."""
    results = new_job.results
    if stored_job.source_text == new_job.source_text:
        stored_results = {
            result.target_lang: result for result in stored_job.results if result.combined_text
        }
        results = [
            result if result.combined_text else stored_results.get(result.target_lang, result)
            for result in results
        ]
    return new_job.model_copy(
        update={
            "results": results,
            "status": compute_job_status(results),
            "detected_lang": new_job.detected_lang or _get_earlier_detection(stored_job, new_job),
            "favourite": stored_job.favourite,
            "created_at": stored_job.created_at,
        }
    )


def _get_earlier_detection(stored_job: TranslationJob, new_job: TranslationJob) -> str | None:
    is_same_source = (
        stored_job.source_text == new_job.source_text
        and stored_job.source_lang == new_job.source_lang
    )
    return stored_job.detected_lang if is_same_source else None
