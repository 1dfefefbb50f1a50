"""The stub, API and worker as processes on free ports, with a temporary database and storage.

`python -m dev.stack` prints the URLs as one line of JSON and runs until standard input closes.
"""

import json
import os
import sys
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from subprocess import Popen
from tempfile import TemporaryDirectory
from typing import IO

import typer

from dev.databases import open_temporary_database
from dev.processes import LOOPBACK, find_free_port, run_process, wait_for_port
from dev.settings import DevSettings
from tutti.migrations.runner import migrate_database

# No other variable is inherited, so vendor keys and real services are never used.
INHERITED_VARIABLE_NAMES = ("PATH", "HOME", "LANG", "TMPDIR")


@dataclass(frozen=True)
class Server:
    url: str
    process: Popen[bytes]


@dataclass(frozen=True)
class Stack:
    settings: DevSettings
    environment: Mapping[str, str]
    exit_stack: ExitStack
    log_file: IO[str] | None

    def start_stub(self) -> Server:
        smtp_port = str(self.settings.smtp_port)
        return self.start_server(self.settings.stub_port, "dev.stub", SMTP_PORT=smtp_port)

    def start_api(self) -> Server:
        port = find_free_port()
        public_url = f"http://{LOOPBACK}:{port}"
        return self.start_server(port, "dev.api", API_PORT=str(port), PUBLIC_URL=public_url)

    def start_worker(self) -> Popen[bytes]:
        return self.start_module("dev.worker")

    def start_file_server(self, directory: Path) -> Server:
        port = find_free_port()
        options = (f"--bind={LOOPBACK}", f"--directory={directory.resolve()}")
        return self.start_server(port, "http.server", str(port), *options)

    def start_server(self, port: int, *arguments: str, **variables: str) -> Server:
        process = self.start_module(*arguments, **variables)
        wait_for_port(port)
        return Server(f"http://{LOOPBACK}:{port}", process)

    def start_module(self, *arguments: str, **variables: str) -> Popen[bytes]:
        """Run `python -m <arguments>` until the stack closes."""
        command = [sys.executable, "-m", *arguments]
        environment = {**self.environment, **variables}
        return self.exit_stack.enter_context(run_process(command, environment, self.log_file))


@contextmanager
def open_stack(log_file: IO[str] | None = None, **variables: str) -> Iterator[Stack]:
    """Yield a stack with no process started yet. `variables` go to every process."""
    with open_temporary_database() as settings, ExitStack() as exit_stack:
        migrate_database(settings)
        settings.stub_port, settings.smtp_port = find_free_port(), find_free_port()
        environment = {
            **{name: os.environ[name] for name in INHERITED_VARIABLE_NAMES if name in os.environ},
            "DATABASE_URL": settings.database_url.get_secret_value(),
            "REDIS_URL": settings.redis_url,
            "REDIS_KEY_PREFIX": settings.redis_key_prefix,
            "STORAGE_DIRECTORY": exit_stack.enter_context(TemporaryDirectory()),
            "API_HOST": LOOPBACK,
            "STUB_PORT": str(settings.stub_port),
            "SMTP_PORT": str(settings.smtp_port),
            **variables,
        }
        yield Stack(settings, environment, exit_stack, log_file)


def main(preview_directory: Path | None = None) -> None:
    # A short timeout keeps the tests of unresponsive engines fast.
    with open_stack(ENGINE_TIMEOUT_SECONDS="5") as stack:
        stack.start_worker()
        urls = {"stubUrl": stack.start_stub().url, "apiUrl": stack.start_api().url}
        if preview_directory:
            urls["previewUrl"] = stack.start_file_server(preview_directory).url
        print(json.dumps(urls), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    typer.run(main)
