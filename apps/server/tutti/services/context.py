"""The connections and adapters that the API's services share."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, aclosing, asynccontextmanager, closing
from dataclasses import dataclass

from redis.asyncio import Redis

from tutti.core.database import Database
from tutti.core.engine_settings import EngineSettings
from tutti.core.redis_client import create_redis_client
from tutti.core.settings import Settings
from tutti.core.storage_settings import StorageSettings
from tutti.services.accounts.purchase_verifier import PurchaseVerifier
from tutti.services.concurrency_limit import ConcurrencyLimit
from tutti.services.documents.queue import DocumentQueue
from tutti.services.engines.registry import EngineRegistry, open_engines
from tutti.services.events.publisher import EventPublisher
from tutti.services.events.subscriber import EventSubscriber, open_event_subscriber
from tutti.services.rate_limiter import RateLimiter
from tutti.services.storage.base import Storage
from tutti.services.storage.factory import create_storage


@dataclass(frozen=True)
class Dependencies:
    """What an entry point chooses."""

    settings: Settings
    engine_settings: EngineSettings
    storage_settings: StorageSettings
    purchase_verifier: PurchaseVerifier


@dataclass(frozen=True)
class ServiceContext:
    settings: Settings
    database: Database
    redis: Redis
    rate_limiter: RateLimiter
    event_publisher: EventPublisher
    event_subscriber: EventSubscriber
    engines: EngineRegistry
    storage: Storage
    document_queue: DocumentQueue
    purchase_verifier: PurchaseVerifier
    text_job_limit: ConcurrencyLimit
    socket_limit: ConcurrencyLimit
    socket_limit_per_ip: ConcurrencyLimit
    upload_limit_per_ip: ConcurrencyLimit


@asynccontextmanager
async def open_service_context(dependencies: Dependencies) -> AsyncIterator[ServiceContext]:
    settings = dependencies.settings
    async with AsyncExitStack() as stack:
        enter_async_context = stack.enter_async_context
        redis = await enter_async_context(create_redis_client(settings))
        document_queue = DocumentQueue(settings.redis_url, settings.redis_key_prefix)
        yield ServiceContext(
            settings=settings,
            database=stack.enter_context(closing(Database(settings))),
            redis=redis,
            rate_limiter=RateLimiter(settings, redis),
            event_publisher=await enter_async_context(aclosing(EventPublisher(settings, redis))),
            event_subscriber=await enter_async_context(open_event_subscriber(settings, redis)),
            engines=await enter_async_context(open_engines(dependencies.engine_settings)),
            storage=create_storage(dependencies.storage_settings),
            document_queue=stack.enter_context(closing(document_queue)),
            purchase_verifier=dependencies.purchase_verifier,
            text_job_limit=ConcurrencyLimit(settings.max_concurrent_text_jobs),
            socket_limit=ConcurrencyLimit(settings.max_sockets),
            socket_limit_per_ip=ConcurrencyLimit(settings.max_sockets_per_ip),
            upload_limit_per_ip=ConcurrencyLimit(settings.max_uploads_per_ip),
        )
