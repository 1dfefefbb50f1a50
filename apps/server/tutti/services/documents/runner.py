"""Runs one attempt of a job. It owns the job's status, and DocumentHandler does the work."""

import asyncio
import errno
import logging
from collections.abc import Callable
from contextlib import aclosing, suppress
from typing import NoReturn, TypeVar, TypeVarTuple

from sqlmodel import Session
from tenacity import AsyncRetrying, retry_if_exception_type, stop_after_delay, wait_exponential

from tutti.core.database import DATABASE_UNAVAILABLE_ERRORS
from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.plans import PLAN_LIMITS
from tutti.models.document import DocumentJob
from tutti.services.documents import job_state
from tutti.services.documents.handler import DocumentHandler
from tutti.services.documents.job_state import AttemptRevokedError, JobResult
from tutti.services.documents.progress import ProgressTracker, publish_progress
from tutti.services.documents.recovery import close_unfinished_attempt, discard_attempt_outputs
from tutti.services.documents.worker_context import WorkerContext
from tutti.services.documents.workspace import Workspace
from tutti.services.engines.registry import open_engines
from tutti.services.storage.base import StorageError
from tutti.services.sync.records import list_glossary_terms

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

DATABASE_RETRY_TIMEOUT_SECONDS = 120

logger = logging.getLogger(__name__)


async def process_next_job(context: WorkerContext) -> None:
    attempt = await context.database.run_transaction(job_state.claim_next_job)
    if attempt is None:
        return
    publish_progress(context.event_publisher, attempt)
    async with aclosing(Workspace(context.worker_settings.file_timeout_seconds)) as workspace:
        try:
            await _AttemptRunner(context, attempt, workspace).run_attempt()
        except AttemptRevokedError:
            logger.info("Job document_id=%s was deleted or reassigned", attempt.id)
            await discard_attempt_outputs(context.storage, attempt)


class _AttemptRunner:
    def __init__(self, context: WorkerContext, attempt: DocumentJob, workspace: Workspace) -> None:
        self._context = context
        self._attempt = attempt
        self._workspace = workspace
        self._progress = ProgressTracker(attempt.target_langs)
        self._engine_call_lock = asyncio.Lock()

    async def run_attempt(self) -> None:
        try:
            result = await self._supervise_handler()
        except AttemptRevokedError:
            raise
        except Exception as exception:
            error = _classify_exception(exception)
            logger.info("Job document_id=%s failed with %s", self._attempt.id, error)
            job = await self._run_transaction(job_state.fail_job, self._attempt, error)
            await close_unfinished_attempt(self._context, job)
        else:
            job = await self._run_transaction(job_state.complete_job, self._attempt, result)
            logger.info("Job document_id=%s is done, page_count=%d", job.id, job.page_count)
            publish_progress(self._context.event_publisher, job)

    async def _supervise_handler(self) -> JobResult:
        """Run the handler until it ends, the job times out or a heartbeat is refused."""
        tasks = [
            asyncio.create_task(self._run_handler()),
            asyncio.create_task(self._send_heartbeats()),
        ]
        try:
            async with asyncio.timeout(self._context.worker_settings.job_timeout_seconds):
                done_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            return done_tasks.pop().result()
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)

    async def _run_handler(self) -> JobResult:
        glossary_terms = await self._run_transaction(list_glossary_terms, self._attempt.user_id)
        async with open_engines(self._context.engine_settings) as registry:
            handler = DocumentHandler(
                job=self._attempt,
                glossary_terms=glossary_terms,
                engines=registry.get_engines(PLAN_LIMITS[self._attempt.plan].engines),
                storage=self._context.storage,
                workspace=self._workspace,
                progress=self._progress,
                before_engine_call=self._record_first_engine_call,
            )
            return await handler.translate_document()

    async def _send_heartbeats(self) -> NoReturn:
        published_progress = self._attempt.progress
        while True:
            await asyncio.sleep(self._context.worker_settings.heartbeat_interval_seconds)
            with suppress(*DATABASE_UNAVAILABLE_ERRORS):
                job = await self._context.database.run_transaction(
                    job_state.record_heartbeat, self._attempt, self._progress.percent
                )
                if job.progress > published_progress:
                    published_progress = job.progress
                    publish_progress(self._context.event_publisher, job)

    async def _record_first_engine_call(self, page_count: int) -> None:
        async with self._engine_call_lock:
            if not self._attempt.has_called_engine:
                await self._run_transaction(job_state.record_engine_call, self._attempt, page_count)
                self._attempt.has_called_engine = True

    async def _run_transaction(
        self, function: Callable[[Session, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        """Retry through a MySQL restart, so that engine calls already paid for are not lost."""
        call_with_retries = AsyncRetrying(
            retry=retry_if_exception_type(DATABASE_UNAVAILABLE_ERRORS),
            stop=stop_after_delay(DATABASE_RETRY_TIMEOUT_SECONDS),
            wait=wait_exponential(multiplier=0.05, max=2),
            reraise=True,
        )
        return await call_with_retries(self._context.database.run_transaction, function, *arguments)


def _classify_exception(exception: Exception) -> DocumentError:
    match exception:
        case DocumentError():
            return exception
        case TimeoutError():
            code = DocumentErrorCode.TIME_LIMIT
        case MemoryError():
            code = DocumentErrorCode.COMPLEXITY_LIMIT
        case StorageError() | OSError(errno=errno.ENOSPC | errno.EDQUOT):
            code = DocumentErrorCode.STORAGE_UNAVAILABLE
        case _:
            code = DocumentErrorCode.INTERNAL_ERROR
    logger.error("A job's handler raised an exception", exc_info=exception)
    return DocumentError(code, type(exception).__name__)
