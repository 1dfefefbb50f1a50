"""Removes stored files that no document job refers to."""

import logging
from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import Session, col, select

from tutti.core.clock import get_utc_now
from tutti.models.document import DocumentJob
from tutti.services.documents.storage_keys import (
    DOCUMENTS_DIRECTORY,
    get_document_directory,
    get_source_key,
    parse_document_id,
)
from tutti.services.documents.worker_context import WorkerContext

# A file is stored before its row refers to it, so a recent one may belong to work in progress.
MIN_ORPHAN_AGE = timedelta(hours=12)
_KEY_BATCH_SIZE = 500

logger = logging.getLogger(__name__)


async def remove_document_files(context: WorkerContext, document_ids: Sequence[str]) -> None:
    for document_id in document_ids:
        await context.storage.delete_directory(get_document_directory(document_id))


async def remove_orphaned_files(context: WorkerContext) -> None:
    modified_before = get_utc_now() - MIN_ORPHAN_AGE
    keys: set[str] = set()
    async for file in context.storage.list_files(DOCUMENTS_DIRECTORY):
        if file.modified_at < modified_before:
            keys.add(file.key)
        if len(keys) == _KEY_BATCH_SIZE:
            await _remove_unreferenced_files(context, keys)
            keys = set()
    await _remove_unreferenced_files(context, keys)


async def _remove_unreferenced_files(context: WorkerContext, keys: set[str]) -> None:
    document_ids = {parse_document_id(key) for key in keys}
    for key in keys - await context.database.run_transaction(_find_referenced_keys, document_ids):
        await context.storage.delete_file(key)
        logger.info("Removed the orphaned file key=%s", key)


def _find_referenced_keys(session: Session, document_ids: set[str]) -> set[str]:
    jobs = session.exec(select(DocumentJob).where(col(DocumentJob.id).in_(document_ids))).all()
    output_keys = {output["file_key"] for job in jobs for output in job.outputs}
    return output_keys | {get_source_key(job) for job in jobs}
