import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

from redis import RedisError
from redis.asyncio import Redis

from tutti.core.settings import Settings
from tutti.services.events.channel import decode_batch, get_channel_name

MAX_QUEUED_PAYLOAD_COUNT = 256
POLL_TIMEOUT_SECONDS = 1.0
RECONNECT_DELAY_SECONDS = 0.5

logger = logging.getLogger(__name__)


class EventSubscriber:
    """Shares one Redis subscription among all the sockets of a process."""

    def __init__(self, settings: Settings, redis: Redis) -> None:
        self._redis = redis
        self._channel_name = get_channel_name(settings)
        self._queues_by_recipient: dict[str, set[asyncio.Queue[bytes]]] = {}

    @contextmanager
    def open_queue(self, recipient_id: str) -> Iterator[asyncio.Queue[bytes]]:
        queue: asyncio.Queue[bytes] = asyncio.Queue(MAX_QUEUED_PAYLOAD_COUNT)
        queues = self._queues_by_recipient.setdefault(recipient_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_recipient[recipient_id]

    async def maintain_subscription(self) -> None:
        while True:
            try:
                await self._receive_messages()
            except RedisError:
                logger.warning("Redis is unavailable; resubscribing to events")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_messages(self) -> None:
        async with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(self._channel_name)
            while True:
                if message := await subscription.get_message(timeout=POLL_TIMEOUT_SECONDS):
                    self._dispatch_batch(message["data"])

    def _dispatch_batch(self, message: bytes) -> None:
        for recipient_id, payload in decode_batch(message):
            for queue in self._queues_by_recipient.get(recipient_id, ()):
                # A client that stops reading loses its oldest events, which bounds memory.
                if queue.full():
                    queue.get_nowait()
                queue.put_nowait(payload)


@asynccontextmanager
async def open_event_subscriber(settings: Settings, redis: Redis) -> AsyncIterator[EventSubscriber]:
    subscriber = EventSubscriber(settings, redis)
    task = asyncio.create_task(subscriber.maintain_subscription())
    try:
        yield subscriber
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
