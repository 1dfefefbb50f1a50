"""Starts and stops local servers for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO

from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

SERVER_DIRECTORY = Path(__file__).parents[1]
LOOPBACK = "127.0.0.1"
START_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as listener:
        return int(listener.getsockname()[1])


@retry(
    retry=retry_if_exception_type(ConnectionRefusedError),
    wait=wait_fixed(0.05),
    stop=stop_after_delay(START_TIMEOUT_SECONDS),
    reraise=True,
)
def wait_for_port(port: int) -> None:
    socket.create_connection((LOOPBACK, port)).close()


@contextmanager
def run_process(
    command: Sequence[str],
    environment: Mapping[str, str] | None = None,
    log_file: IO[str] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in its own process group, and kill the group on exit."""
    with subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdin=subprocess.DEVNULL,
        stdout=log_file or sys.stderr,
        stderr=subprocess.STDOUT,
        start_new_session=True,
    ) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
