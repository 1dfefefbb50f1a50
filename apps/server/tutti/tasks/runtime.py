"""Runs a task's coroutine in a Celery pool process."""

import asyncio
import logging
import os
import resource
import sys
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import cached_property
from typing import TypeVarTuple

from tutti.core.database import Database
from tutti.core.plans import MEBIBYTE
from tutti.core.worker_settings import WorkerSettings
from tutti.services.context import Dependencies
from tutti.services.documents.queue import DocumentQueue
from tutti.services.documents.worker_context import WorkerContext, open_worker_context
from tutti.services.documents.workspace import UnresponsiveThreadError

Arguments = TypeVarTuple("Arguments")

logger = logging.getLogger(__name__)


@dataclass
class TaskRuntime:
    dependencies: Dependencies
    worker_settings: WorkerSettings
    queue: DocumentQueue

    @cached_property
    def _database(self) -> Database:
        """Created on first use, because connections and threads do not survive the pool's fork."""
        return Database(self.dependencies.settings)

    def run_task(
        self, task: Callable[[WorkerContext, *Arguments], Awaitable[None]], *arguments: *Arguments
    ) -> None:
        async def run_in_context() -> None:
            async with open_worker_context(
                self.dependencies, self.worker_settings, self._database, self.queue
            ) as context:
                await task(context, *arguments)

        try:
            asyncio.run(run_in_context())
        except UnresponsiveThreadError:
            logger.error("A document library does not return; Celery will replace this process")
            # sys.exit would wait for the unresponsive thread.
            os._exit(1)
        except Exception:
            # Celery would log the exception's message, which can quote user text.
            logger.exception("Task %s failed", task.__name__)

    def limit_process_memory(self, **_: object) -> None:
        """Make allocations fail past the limit. Only Linux applies RLIMIT_DATA to mapped memory."""
        if sys.platform == "linux":
            limit_bytes = self.worker_settings.memory_limit_mebibytes * MEBIBYTE
            resource.setrlimit(resource.RLIMIT_DATA, (limit_bytes, limit_bytes))
