from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager

from tutti.core.errors import ErrorCode, ServiceError


class ConcurrencyLimit:
    """Bounds simultaneous work in this process. Excess work is refused, never queued."""

    def __init__(self, max_active_count: int) -> None:
        self._max_active_count = max_active_count
        self._active_counts: Counter[str] = Counter()

    @contextmanager
    def acquire_slot(self, key: str = "") -> Iterator[None]:
        if self._active_counts[key] >= self._max_active_count:
            message = f"max_active_count={self._max_active_count} is reached"
            raise ServiceError(ErrorCode.OVERLOADED, message, retry_after_seconds=1)
        self._active_counts[key] += 1
        try:
            yield
        finally:
            self._active_counts[key] -= 1
            if self._active_counts[key] == 0:
                del self._active_counts[key]
