"""Deletes rows first and files second, so that no row points to a missing file.

A worker notices at its next heartbeat that its job's row is gone, and stops.
"""

import asyncio
import logging
from collections.abc import Sequence

from sqlmodel import Session, col, delete, select

from tutti.models.document import ACTIVE_STATUSES, DocumentJob
from tutti.services.accounts.users import lock_user
from tutti.services.context import ServiceContext
from tutti.services.documents.queries import get_job, get_output
from tutti.services.documents.quota import charge_job
from tutti.services.documents.storage_keys import get_document_directory
from tutti.services.storage.base import StorageError

logger = logging.getLogger(__name__)


async def delete_document(context: ServiceContext, user_id: str, document_id: str) -> None:
    await context.database.run_transaction(_delete_job_row, user_id, document_id)
    try:
        await context.storage.delete_directory(get_document_directory(document_id))
    except StorageError:
        await asyncio.to_thread(context.document_queue.enqueue_file_removal, [document_id])


async def delete_output(context: ServiceContext, user_id: str, document_id: str, lang: str) -> None:
    file_key = await context.database.run_transaction(_detach_output, user_id, document_id, lang)
    try:
        await context.storage.delete_file(file_key)
    except StorageError:
        logger.warning("File storage is unavailable; the daily cleanup removes key=%s", file_key)


def delete_user_documents(session: Session, user_id: str) -> Sequence[str]:
    """Delete the rows of a locked user, and return their ids for enqueue_file_removal."""
    is_owned = col(DocumentJob.user_id) == user_id
    is_active = col(DocumentJob.status).in_(ACTIVE_STATUSES)
    for job in session.exec(select(DocumentJob).where(is_owned, is_active).with_for_update()).all():
        _charge_if_interrupted(session, job)
    document_ids = session.exec(select(DocumentJob.id).where(is_owned)).all()
    session.exec(delete(DocumentJob).where(is_owned))
    return document_ids


def _delete_job_row(session: Session, user_id: str, document_id: str) -> None:
    lock_user(session, user_id)
    job = get_job(session, user_id, document_id, for_update=True)
    _charge_if_interrupted(session, job)
    session.delete(job)


def _charge_if_interrupted(session: Session, job: DocumentJob) -> None:
    if job.status in ACTIVE_STATUSES and job.has_called_engine:
        charge_job(session, job)


def _detach_output(session: Session, user_id: str, document_id: str, lang: str) -> str:
    job = get_job(session, user_id, document_id, for_update=True)
    file_key = get_output(job, lang).file_key
    job.outputs = [output for output in job.outputs if output["lang"] != lang]
    return file_key
