"""`WS /events`. It only delivers data sooner than HTTP, so any failure simply closes the socket."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from tutti.api.dependencies import Context, IpHash
from tutti.core.database import DATABASE_UNAVAILABLE_ERRORS
from tutti.core.errors import ErrorCode, ServiceError
from tutti.schemas.events import EventsAuthentication, ReadyEvent
from tutti.services.authentication import identify_caller
from tutti.services.context import ServiceContext
from tutti.services.events.channel import REAUTHENTICATE_PAYLOAD

AUTHENTICATION_TIMEOUT_SECONDS = 5
# Bounds how long a socket outlives its session if the reauthentication message is lost.
MAX_SOCKET_LIFETIME_SECONDS = 3600
CLOSE_UNAUTHENTICATED = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context, ip_hash: IpHash) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            with (
                context.socket_limit.acquire_slot(),
                context.socket_limit_per_ip.acquire_slot(ip_hash),
            ):
                credentials = await _receive_credentials(websocket)
                await _EventStream(websocket, context, credentials, ip_hash).serve_events()
        except ServiceError as error:
            is_overloaded = error.code is ErrorCode.OVERLOADED
            close_code = status.WS_1013_TRY_AGAIN_LATER if is_overloaded else CLOSE_UNAUTHENTICATED
            await websocket.close(close_code, error.code)
        except DATABASE_UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, ErrorCode.INVALID_REQUEST)


async def _receive_credentials(websocket: WebSocket) -> EventsAuthentication:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return EventsAuthentication.model_validate_json(message.get("text") or "")


class _EventStream:
    def __init__(
        self,
        websocket: WebSocket,
        context: ServiceContext,
        credentials: EventsAuthentication,
        ip_hash: str,
    ) -> None:
        self._websocket = websocket
        self._context = context
        self._credentials = credentials
        self._ip_hash = ip_hash

    async def serve_events(self) -> None:
        """Send events until the client disconnects or sends a second message."""
        with self._context.event_subscriber.open_queue(await self._identify_recipient()) as queue:
            await self._websocket.send_text(ReadyEvent().model_dump_json())
            send_task = asyncio.create_task(self._forward_payloads(queue))
            receive_task = asyncio.create_task(self._websocket.receive())
            try:
                finished_tasks, _ = await asyncio.wait(
                    [send_task, receive_task],
                    timeout=MAX_SOCKET_LIFETIME_SECONDS,
                    return_when=asyncio.FIRST_COMPLETED,
                )
            finally:
                send_task.cancel()
                receive_task.cancel()
            for task in finished_tasks:
                task.result()

    async def _forward_payloads(self, queue: asyncio.Queue[bytes]) -> None:
        while True:
            payload = await queue.get()
            if payload == REAUTHENTICATE_PAYLOAD:
                await self._identify_recipient()
            else:
                await self._websocket.send_text(payload.decode())

    async def _identify_recipient(self) -> str:
        token = self._credentials.session_token
        authorization = f"Bearer {token}" if token else None
        caller = await identify_caller(
            self._context, authorization, self._credentials.install_id, self._ip_hash
        )
        if caller.recipient_id is None:
            raise ServiceError(ErrorCode.UNAUTHENTICATED, "sessionToken or installId is required")
        return caller.recipient_id
