"""The connections and adapters that one Celery task uses."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass

from tutti.core.database import Database
from tutti.core.engine_settings import EngineSettings
from tutti.core.redis_client import create_redis_client
from tutti.core.settings import Settings
from tutti.core.worker_settings import WorkerSettings
from tutti.services.context import Dependencies
from tutti.services.documents.queue import DocumentQueue
from tutti.services.events.publisher import EventPublisher
from tutti.services.rate_limiter import RateLimiter
from tutti.services.storage.base import Storage
from tutti.services.storage.factory import create_storage


@dataclass(frozen=True)
class WorkerContext:
    settings: Settings
    worker_settings: WorkerSettings
    engine_settings: EngineSettings
    database: Database
    document_queue: DocumentQueue
    storage: Storage
    rate_limiter: RateLimiter
    event_publisher: EventPublisher


@asynccontextmanager
async def open_worker_context(
    dependencies: Dependencies,
    worker_settings: WorkerSettings,
    database: Database,
    document_queue: DocumentQueue,
) -> AsyncIterator[WorkerContext]:
    """The arguments outlive the task. The Redis client belongs to the task's event loop."""
    settings = dependencies.settings
    async with (
        create_redis_client(settings) as redis,
        aclosing(EventPublisher(settings, redis)) as event_publisher,
    ):
        yield WorkerContext(
            settings=settings,
            worker_settings=worker_settings,
            engine_settings=dependencies.engine_settings,
            database=database,
            document_queue=document_queue,
            storage=create_storage(dependencies.storage_settings),
            rate_limiter=RateLimiter(settings, redis),
            event_publisher=event_publisher,
        )
