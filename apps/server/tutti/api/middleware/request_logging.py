import logging
import time
from uuid import uuid4

from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bound_contextvars

from tutti.api.error_responses import create_error_response
from tutti.core.errors import ErrorCode, ServiceError

logger = logging.getLogger(__name__)


class RequestLoggingMiddleware:
    """Gives each request an id, logs one line for it, and answers an unhandled error with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        with bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("Unhandled error")
                if status is None:
                    error = ServiceError(ErrorCode.INTERNAL_ERROR, f"request_id={request_id}")
                    await create_error_response(error)(scope, receive, send_with_request_id)
            fields = {
                "method": scope["method"],
                # The route's template is logged because a raw path is client input.
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000),
            }
            logger.info("Request finished", extra=fields)
