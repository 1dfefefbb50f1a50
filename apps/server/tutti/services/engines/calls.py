"""Runs one engine operation and records its outcome and duration."""

import asyncio
import time
from collections.abc import Awaitable
from dataclasses import dataclass

from tutti.schemas.translation import EngineErrorCategory
from tutti.services.engines.base import Engine, TextTranslation
from tutti.services.engines.errors import EngineError

# Lets the transport's own deadline expire first, so that it logs and counts the timeout.
_TIMEOUT_MARGIN_SECONDS = 0.1
_EMPTY_TRANSLATION = TextTranslation("")


@dataclass(frozen=True, slots=True)
class EngineCall:
    """A finished call. `translation` has empty text when `error` is set."""

    engine: Engine
    duration_seconds: float
    translation: TextTranslation = _EMPTY_TRANSLATION
    error: EngineErrorCategory | None = None

    @property
    def duration_ms(self) -> int:
        return round(self.duration_seconds * 1000)


async def record_call(
    engine: Engine, operation: Awaitable[TextTranslation], timeout_seconds: float
) -> EngineCall:
    start_time = time.monotonic()
    try:
        async with asyncio.timeout(timeout_seconds + _TIMEOUT_MARGIN_SECONDS):
            translation = await operation
    except TimeoutError:
        category = EngineErrorCategory.TIMEOUT
    except EngineError as error:
        category = error.category
    else:
        return EngineCall(engine, time.monotonic() - start_time, translation)
    return EngineCall(engine, time.monotonic() - start_time, error=category)
