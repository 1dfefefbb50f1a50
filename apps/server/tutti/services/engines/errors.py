from tutti.schemas.translation import EngineErrorCategory

_TRANSIENT_CATEGORIES = frozenset(
    {
        EngineErrorCategory.RATE_LIMITED,
        EngineErrorCategory.UNAVAILABLE,
        EngineErrorCategory.TIMEOUT,
        EngineErrorCategory.INVALID_RESPONSE,
    }
)

_STATUS_CATEGORIES = {
    401: EngineErrorCategory.AUTHENTICATION_FAILED,
    402: EngineErrorCategory.QUOTA_EXHAUSTED,
    403: EngineErrorCategory.AUTHENTICATION_FAILED,
    408: EngineErrorCategory.UNAVAILABLE,
    413: EngineErrorCategory.INPUT_TOO_LARGE,
    429: EngineErrorCategory.RATE_LIMITED,
}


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


def classify_status(status: int) -> EngineErrorCategory:
    """Return the category of an HTTP error whose body does not identify the cause."""
    if status >= 500:
        return EngineErrorCategory.UNAVAILABLE
    return _STATUS_CATEGORIES.get(status, EngineErrorCategory.INVALID_REQUEST)
