from redis.asyncio import ConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError

from tutti.core.settings import Settings

TIMEOUT_SECONDS = 5
# A pool raises past this count, and its default of 100 is below one burst of requests.
# With a small BlockingConnectionPool, a busy process times out waiting for a connection.
MAX_CONNECTION_COUNT = 1_000


def create_redis_client(settings: Settings) -> Redis:
    """Return a client to use with `async with`."""
    pool = ConnectionPool.from_url(
        settings.redis_url,
        max_connections=MAX_CONNECTION_COUNT,
        socket_timeout=TIMEOUT_SECONDS,
        socket_connect_timeout=TIMEOUT_SECONDS,
        # One retry replaces a pooled connection that a Redis restart closed.
        retry=Retry(NoBackoff(), 1, supported_errors=(RedisConnectionError,)),
    )
    return Redis.from_pool(pool)
