"""The order in which one target's batches try the engines."""

import logging
import time
from collections.abc import Awaitable, Callable, Iterable
from typing import TypeVar

from tutti.core.engine_names import EngineName
from tutti.schemas.translation import EngineErrorCategory
from tutti.services.engines.base import Engine
from tutti.services.engines.errors import EngineError

COOLDOWN_SECONDS = 60

_logger = logging.getLogger(__name__)
_Result = TypeVar("_Result")

# Gemini leads because it reads a batch as context and applies tone and glossary.
_ENGINE_ORDER = sorted(EngineName, key=lambda name: name is not EngineName.GEMINI)
_INPUT_ERROR_CATEGORIES = frozenset(
    {
        EngineErrorCategory.CONTENT_BLOCKED,
        EngineErrorCategory.INPUT_TOO_LARGE,
        EngineErrorCategory.INVALID_REQUEST,
        EngineErrorCategory.INVALID_RESPONSE,
        EngineErrorCategory.OUTPUT_TRUNCATED,
        EngineErrorCategory.VALIDATION_FAILED,
    }
)


class EngineChain:
    """An engine that is down moves last for COOLDOWN_SECONDS, so few batches await its timeout."""

    def __init__(
        self, engines: Iterable[Engine], before_engine_call: Callable[[], Awaitable[None]]
    ) -> None:
        self._engines = sorted(engines, key=lambda engine: _ENGINE_ORDER.index(engine.name))
        self._before_engine_call = before_engine_call
        self._cooldown_deadlines: dict[EngineName, float] = {}
        self._successful_names: set[EngineName] = set()

    def get_ordered_engines(self) -> list[Engine]:
        now = time.monotonic()
        return sorted(
            self._engines, key=lambda engine: self._cooldown_deadlines.get(engine.name, now) > now
        )

    async def call_engine(
        self, engine: Engine, send_request: Callable[[], Awaitable[_Result]]
    ) -> _Result | EngineError:
        await self._before_engine_call()
        try:
            result = await send_request()
        except EngineError as error:
            _logger.warning("Document call failed: engine=%s category=%s", engine.name, error)
            if not is_input_error(error) and error.category != EngineErrorCategory.RATE_LIMITED:
                self._cooldown_deadlines[engine.name] = time.monotonic() + COOLDOWN_SECONDS
            return error
        self._successful_names.add(engine.name)
        return result

    def is_temporary_error(self, engine: Engine, error: EngineError) -> bool:
        """Return True for a rate limit, and for an outage of an engine that answered earlier."""
        if error.category == EngineErrorCategory.RATE_LIMITED:
            return True
        has_succeeded = engine.name in self._successful_names
        return has_succeeded and error.is_retryable and not is_input_error(error)


def is_input_error(error: EngineError) -> bool:
    """Return whether the engine works, and may accept the same text in another form."""
    return error.category in _INPUT_ERROR_CATEGORIES
