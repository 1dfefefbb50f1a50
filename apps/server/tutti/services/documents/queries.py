"""Reads a user's document jobs. Another user's job is indistinguishable from a missing one."""

from sqlmodel import Session, col, select

from tutti.core.errors import ErrorCode, ServiceError
from tutti.core.languages import LANGUAGES
from tutti.core.plans import PLAN_LIMITS
from tutti.models.document import DocumentJob, StoredOutput
from tutti.schemas.documents import Document, DocumentOutput
from tutti.services.documents.failure_reasons import format_failure_reason
from tutti.services.documents.file_names import format_output_name
from tutti.services.documents.storage_keys import get_source_key


def get_job(
    session: Session, user_id: str, document_id: str, *, for_update: bool = False
) -> DocumentJob:
    job = session.get(DocumentJob, document_id, with_for_update=for_update)
    if job is None or job.user_id != user_id:
        raise ServiceError(ErrorCode.NOT_FOUND, f"document_id={document_id} does not exist")
    return job


def list_documents(
    session: Session, user_id: str, before_id: str | None, limit: int
) -> list[Document]:
    """Return the newest jobs that are older than before_id, which need not exist any more."""
    statement = select(DocumentJob).where(DocumentJob.user_id == user_id)
    if before_id is not None:
        statement = statement.where(DocumentJob.id < before_id)
    jobs = session.exec(statement.order_by(col(DocumentJob.id).desc()).limit(limit))
    return [convert_to_document(job) for job in jobs]


def get_output(job: DocumentJob, lang: str) -> DocumentOutput:
    for output in job.outputs:
        if output["lang"] == lang:
            return _convert_to_output(job, output)
    raise ServiceError(ErrorCode.NOT_FOUND, f"document_id={job.id} has no output in that language")


def convert_to_document(job: DocumentJob) -> Document:
    limits = PLAN_LIMITS[job.plan]
    derived_fields = {
        "source_key": get_source_key(job),
        "outputs": [_convert_to_output(job, output) for output in job.outputs],
        "error": job.error_code and format_failure_reason(job.error_code, job.page_count, limits),
    }
    return Document.model_validate(job.model_dump() | derived_fields)


def _convert_to_output(job: DocumentJob, output: StoredOutput) -> DocumentOutput:
    file_name = format_output_name(job.file_name, LANGUAGES[output["lang"]])
    return DocumentOutput(file_name=file_name, **output)
