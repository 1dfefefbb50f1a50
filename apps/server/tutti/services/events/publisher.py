import asyncio
import logging

from pydantic_core import to_json
from redis import RedisError
from redis.asyncio import Redis

from tutti.core.settings import Settings
from tutti.schemas.events import ServerEvent
from tutti.services.events.channel import REAUTHENTICATE_PAYLOAD, encode_batch, get_channel_name

MIN_BATCH_INTERVAL_SECONDS = 0.02

logger = logging.getLogger(__name__)


class EventPublisher:
    """Publishes events in batches. Delivery is best effort: HTTP responses hold the same data."""

    def __init__(self, settings: Settings, redis: Redis) -> None:
        self._redis = redis
        self._channel_name = get_channel_name(settings)
        self._pending: list[tuple[str, bytes]] = []
        self._send_task: asyncio.Task[None] | None = None

    def publish_event(self, recipient_id: str | None, event: ServerEvent) -> None:
        """Queue `event` without blocking. Call it on the event loop's thread."""
        if recipient_id is not None:
            self._enqueue_payload(recipient_id, to_json(event, by_alias=True))

    def request_reauthentication(self, user_id: str) -> None:
        """Close those of the user's sockets whose session has ended."""
        self._enqueue_payload(user_id, REAUTHENTICATE_PAYLOAD)

    async def aclose(self) -> None:
        """Send the events that are still queued."""
        if self._send_task:
            await self._send_task

    def _enqueue_payload(self, recipient_id: str, payload: bytes) -> None:
        self._pending.append((recipient_id, payload))
        if self._send_task is None or self._send_task.done():
            self._send_task = asyncio.create_task(self._send_batches())

    async def _send_batches(self) -> None:
        while self._pending:
            batch, self._pending = self._pending, []
            try:
                await self._redis.publish(self._channel_name, encode_batch(batch))
            except RedisError:
                logger.warning("Redis is unavailable; dropped event_count=%d", len(batch))
            await asyncio.sleep(MIN_BATCH_INTERVAL_SECONDS)
