import gc

import uvicorn
from fastapi import FastAPI

from tutti.core.settings import Settings

MAX_SOCKET_MESSAGE_BYTES = 4096
# Longer than a proxy keeps an idle connection, so that the proxy never reuses a closed one.
KEEP_ALIVE_SECONDS = 150
# At the default, collections keep scanning the objects of jobs that are waiting for an engine.
GC_ALLOCATION_THRESHOLD = 20_000


def serve_app(app: FastAPI, settings: Settings) -> None:
    # Start-up objects live for ever, and scanning them makes each full collection a visible pause.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        server_header=False,
        access_log=False,
        log_config=None,
        # At the info level, uvicorn logs the IP of each WebSocket client.
        log_level="warning",
    )
