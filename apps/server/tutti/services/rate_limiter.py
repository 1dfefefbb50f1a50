import math
import time
from functools import cache
from typing import Any

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis

from tutti.core.errors import ErrorCode, ServiceError
from tutti.core.settings import Settings

_parse_rate = cache(limits.parse)


class RateLimiter:
    """Fixed-window counters in Redis, shared by all API processes."""

    def __init__(self, settings: Settings, redis: Redis) -> None:
        # RedisStorage documents connection_pool, but its annotation omits the type.
        options: dict[str, Any] = {"connection_pool": redis.connection_pool}
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:rate",
            **options,
        )
        self._strategy = FixedWindowRateLimiter(storage)

    async def enforce_rate(
        self, rate: str, key: str, cost: int = 1, error_code: ErrorCode = ErrorCode.RATE_LIMITED
    ) -> None:
        """Count `cost` against `key`, and raise when it passes a `rate` such as "5/minute"."""
        if not await self._strategy.hit(_parse_rate(rate), key, cost=cost):
            raise await self._create_error(rate, key, error_code)

    async def record_hit(self, rate: str, key: str) -> None:
        """Count one hit against `key` without raising."""
        await self._strategy.hit(_parse_rate(rate), key)

    async def check_rate(self, rate: str, key: str) -> None:
        """Raise when `key` has no hit left, without counting one."""
        if not await self._strategy.test(_parse_rate(rate), key):
            raise await self._create_error(rate, key, ErrorCode.RATE_LIMITED)

    async def _create_error(self, rate: str, key: str, error_code: ErrorCode) -> ServiceError:
        window = await self._strategy.get_window_stats(_parse_rate(rate), key)
        retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
        return ServiceError(error_code, f"rate={rate} is exceeded", retry_after_seconds)
