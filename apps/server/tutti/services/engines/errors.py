from tutti.schemas.translation import EngineErrorCategory

_TRANSIENT_CATEGORIES = frozenset(
    {
        EngineErrorCategory.RATE_LIMITED,
        EngineErrorCategory.UNAVAILABLE,
        EngineErrorCategory.TIMEOUT,
        EngineErrorCategory.INVALID_RESPONSE,
    }
)


class EngineError(Exception):
    """A failed engine call. It holds no vendor message, which could quote user text or a key."""

    def __init__(
        self, category: EngineErrorCategory, retry_after_seconds: float | None = None
    ) -> None:
        super().__init__(category)
        self.category = category
        self.retry_after_seconds = retry_after_seconds

    @property
    def is_retryable(self) -> bool:
        """Whether the same request can succeed later."""
        return self.category in _TRANSIENT_CATEGORIES
