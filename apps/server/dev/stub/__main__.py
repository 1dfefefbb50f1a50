import asyncio
import os
import signal

import uvloop

from dev.stub.server import serve_stub


async def serve_until_stopped() -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    http_port = int(os.environ.get("STUB_PORT", "8010"))
    smtp_port = int(os.environ.get("SMTP_PORT", "8025"))
    async with serve_stub(http_port, smtp_port) as stub:
        print(f"Stub engines and inbox: {stub.url} (SMTP port {stub.smtp_port})", flush=True)
        await stop_event.wait()


uvloop.run(serve_until_stopped())
