from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError

from tutti.core.settings import Settings

TIMEOUT_SECONDS = 5
MAX_CONNECTION_COUNT = 32


def create_redis_client(settings: Settings) -> Redis:
    """Return a client to use with `async with`. It waits for a connection when all are busy."""
    pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        max_connections=MAX_CONNECTION_COUNT,
        timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        socket_connect_timeout=TIMEOUT_SECONDS,
        # One retry replaces a pooled connection that a Redis restart closed.
        retry=Retry(NoBackoff(), 1, supported_errors=(RedisConnectionError,)),
    )
    return Redis.from_pool(pool)
