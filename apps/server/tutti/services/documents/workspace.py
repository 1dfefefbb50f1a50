"""The temporary directory and the thread in which one attempt reads and writes files."""

import asyncio
import shutil
import tempfile
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, ExitStack, suppress
from pathlib import Path
from typing import TypeVar, TypeVarTuple
from uuid import uuid4

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

DIRECTORY_PREFIX = "tutti-workspace-"
THREAD_STOP_TIMEOUT_SECONDS = 10


class UnresponsiveThreadError(Exception):
    """A blocking call has outlived its attempt. Only the end of the process can stop it."""


class Workspace:
    """PDFium is not thread-safe, so all blocking calls run on one thread, in order."""

    def __init__(self, call_timeout_seconds: float) -> None:
        self.directory = Path(tempfile.gettempdir(), DIRECTORY_PREFIX + uuid4().hex)
        self._call_timeout_seconds = call_timeout_seconds
        self._executor = ThreadPoolExecutor(1, "document")
        self._executor_lock = asyncio.Lock()
        self._exit_stack = ExitStack()

    def create_directory(self) -> None:
        self.directory.mkdir(mode=0o700)

    async def run_blocking(
        self, function: Callable[[*Arguments], Result], *arguments: *Arguments
    ) -> Result:
        # The lock keeps the wait for earlier calls out of this call's timeout.
        async with self._executor_lock, asyncio.timeout(self._call_timeout_seconds):
            loop = asyncio.get_running_loop()
            return await loop.run_in_executor(self._executor, function, *arguments)

    async def enter_context(self, context_manager: AbstractContextManager[Result]) -> Result:
        """Enter context_manager on the thread. aclose exits it there."""
        return await self.run_blocking(lambda: self._exit_stack.enter_context(context_manager))

    async def aclose(self) -> None:
        close_future = asyncio.wrap_future(self._executor.submit(self._exit_stack.close))
        try:
            await asyncio.wait_for(close_future, THREAD_STOP_TIMEOUT_SECONDS)
        except TimeoutError:
            raise UnresponsiveThreadError from None
        finally:
            self._executor.shutdown(wait=False)
            shutil.rmtree(self.directory, ignore_errors=True)


def remove_abandoned_workspaces(max_age_seconds: float) -> None:
    """Remove the directories that killed workers left on this machine."""
    for directory in Path(tempfile.gettempdir()).glob(f"{DIRECTORY_PREFIX}*"):
        with suppress(FileNotFoundError):
            if time.time() - directory.stat().st_mtime > max_age_seconds:
                shutil.rmtree(directory, ignore_errors=True)
