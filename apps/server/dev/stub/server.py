"""Runs the stub's HTTP and SMTP servers on the loopback interface."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import AsyncExitStack, asynccontextmanager, contextmanager
from dataclasses import dataclass

from aiohttp import web
from aiosmtpd.smtp import SMTP
from anyio.from_thread import start_blocking_portal
from pydantic_core import to_json

from dev.stub.app import create_stub_app
from dev.stub.mail_sink import MailSink
from dev.stub.state import (
    ENGINE_NAMES,
    EngineConfig,
    Mode,
    QueuedResponse,
    RecordedEmail,
    RecordedRequest,
    StubState,
)

_HOST = "127.0.0.1"


@dataclass(frozen=True, slots=True)
class StubServer:
    url: str
    smtp_port: int
    state: StubState

    def set_engine(
        self,
        name: str,
        mode: str = "ok",
        latency_ms: int = 0,
        output_text: str | None = None,
        max_output_length: int | None = None,
    ) -> None:
        if name not in ENGINE_NAMES:
            raise ValueError(f"name={name} is not one of {ENGINE_NAMES}")
        self.state.configs[name] = EngineConfig(
            mode=Mode(mode),
            latency_ms=latency_ms,
            output_text=output_text,
            max_output_length=max_output_length,
        )

    def queue_response(
        self, name: str, status: int, body: object, headers: dict[str, str] | None = None
    ) -> None:
        """Answer the engine's next request with `body`, as JSON unless it is bytes."""
        content = body if isinstance(body, bytes) else to_json(body)
        self.state.queued_responses[name].append(QueuedResponse(status, content, headers or {}))

    def get_emails(self) -> list[RecordedEmail]:
        """Return the received messages, newest first."""
        return list(self.state.emails)

    def get_requests(self, engine: str | None = None) -> list[RecordedRequest]:
        """Return the latest calls to one engine or to all, oldest first."""
        return [item for item in list(self.state.requests) if engine in (None, item["engine"])]

    def reset(self) -> None:
        self.state.reset()


@asynccontextmanager
async def serve_stub(http_port: int = 0, smtp_port: int = 0) -> AsyncIterator[StubServer]:
    """Serve on the running event loop. Port 0 selects a free port."""
    state = StubState()
    runner = web.AppRunner(
        create_stub_app(state), access_log=None, handler_cancellation=True, shutdown_timeout=0.1
    )
    async with AsyncExitStack() as stack:
        await runner.setup()
        stack.push_async_callback(runner.cleanup)
        await web.TCPSite(runner, _HOST, http_port, backlog=2_048).start()
        smtp_server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(MailSink(state), hostname="localhost", enable_SMTPUTF8=True),
            _HOST,
            smtp_port,
        )
        stack.callback(smtp_server.close)
        url = f"http://{_HOST}:{runner.addresses[0][1]}"
        yield StubServer(url, smtp_server.sockets[0].getsockname()[1], state)


@contextmanager
def run_stub_server(http_port: int = 0, smtp_port: int = 0) -> Iterator[StubServer]:
    """Serve from a background thread."""
    with (
        start_blocking_portal() as portal,
        portal.wrap_async_context_manager(serve_stub(http_port, smtp_port)) as stub,
    ):
        yield stub
