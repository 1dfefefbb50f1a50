from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tutti.api.error_responses import create_error_response
from tutti.core.errors import ErrorCode, ServiceError


class BodySizeErrorMiddleware:
    """Replaces the plain-text 413 of FastAPI's `max_body_size` with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            is_too_large = is_too_large or message.get("status") == 413
            if not is_too_large:
                await send(message)

        await self._app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = ServiceError(ErrorCode.REQUEST_TOO_LARGE, "The body exceeds the route's limit")
            await create_error_response(error)(scope, receive, send)
