"""HTTP calls to a vendor, with the concurrency bound, deadline and retries of every engine."""

import asyncio
import logging
import random
import time
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import TypeVar

import aiohttp
from pydantic import ValidationError
from pydantic_core import to_json

from tutti.core.engine_settings import EngineSettings
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.engines.errors import EngineError, classify_status
from tutti.services.engines.metrics import ENGINE_CHARACTERS, ENGINE_ERRORS, ENGINE_LATENCY

logger = logging.getLogger(__name__)

T = TypeVar("T")

MAX_ATTEMPT_COUNT = 3
# An attempt gets this share of the deadline, which leaves time to retry one that hangs.
_ATTEMPT_TIMEOUT_RATIO = 2 / 3
# The vendor may have billed the failed attempt.
_CATEGORIES_RETRIED_ONCE = frozenset({Category.TIMEOUT, Category.INVALID_RESPONSE})


@dataclass(frozen=True, slots=True, repr=False)
class VendorRequest:
    url: str
    headers: Mapping[str, str]
    body: bytes
    character_count: int
    parse_error: Callable[[int, bytes], EngineError]
    """Classifies an HTTP status and its body. A ValidationError leaves that to the status."""


def encode_json(payload: object) -> bytes:
    """Serialize as raw UTF-8. ASCII escapes would triple the size that vendors limit."""
    return to_json(payload)


class Transport:
    def __init__(
        self,
        session: aiohttp.ClientSession,
        settings: EngineSettings,
        semaphore: asyncio.Semaphore,
        engine_label: str,
    ) -> None:
        self._session = session
        self._settings = settings
        self._semaphore = semaphore
        self._engine_label = engine_label
        self._latency_metric = ENGINE_LATENCY.labels(engine_label)
        self._character_metric = ENGINE_CHARACTERS.labels(engine_label)

    async def send_request(self, request: VendorRequest, parse_body: Callable[[bytes], T]) -> T:
        """Return the parsed body of a successful response, or raise EngineError."""
        timeout_seconds = self._settings.compute_timeout_seconds(request.character_count)
        start_time = time.monotonic()
        deadline = start_time + timeout_seconds
        attempt_count = 0
        # A plain loop: tenacity's setup took a fifth of a job's CPU time.
        while True:
            attempt_count += 1
            remaining_seconds = deadline - time.monotonic()
            attempt_seconds = min(remaining_seconds, timeout_seconds * _ATTEMPT_TIMEOUT_RATIO)
            try:
                result = _parse_success(
                    await self._fetch_body(request, attempt_seconds), parse_body
                )
            except EngineError as error:
                delay_seconds = self._compute_retry_delay(error, attempt_count)
                is_too_late = time.monotonic() + delay_seconds >= deadline
                if is_too_late or attempt_count >= _get_max_attempt_count(error):
                    self._record_failure(error)
                    raise
                await asyncio.sleep(delay_seconds)
            else:
                self._latency_metric.observe(time.monotonic() - start_time)
                return result

    async def _fetch_body(self, request: VendorRequest, timeout_seconds: float) -> bytes:
        try:
            async with asyncio.timeout(timeout_seconds), self._semaphore:
                self._character_metric.inc(request.character_count)
                # A redirect would carry the key header and the text to another host.
                async with self._session.post(
                    request.url, headers=request.headers, data=request.body, allow_redirects=False
                ) as response:
                    body = await response.read()
        except TimeoutError:
            raise EngineError(Category.TIMEOUT) from None
        except aiohttp.ClientError:
            raise EngineError(Category.UNAVAILABLE) from None
        if response.status != HTTPStatus.OK:
            raise _create_response_error(request, response, body)
        return body

    def _compute_retry_delay(self, error: EngineError, attempt_count: int) -> float:
        if error.retry_after_seconds is not None:
            return error.retry_after_seconds
        backoff_seconds = self._settings.engine_retry_backoff_seconds * attempt_count
        return backoff_seconds * random.uniform(0.5, 1.5)

    def _record_failure(self, error: EngineError) -> None:
        ENGINE_ERRORS.labels(self._engine_label, error.category).inc()
        logger.warning("engine=%s failed with category=%s", self._engine_label, error.category)


def _parse_success(body: bytes, parse_body: Callable[[bytes], T]) -> T:
    try:
        return parse_body(body)
    except ValidationError:
        raise EngineError(Category.INVALID_RESPONSE) from None


def _create_response_error(
    request: VendorRequest, response: aiohttp.ClientResponse, body: bytes
) -> EngineError:
    try:
        error = request.parse_error(response.status, body)
    except ValidationError:
        error = EngineError(classify_status(response.status))
    retry_after = response.headers.get("Retry-After", "")
    if retry_after.isdecimal():
        error.retry_after_seconds = float(retry_after)
    return error


def _get_max_attempt_count(error: EngineError) -> int:
    if not error.is_retryable:
        return 1
    return 2 if error.category in _CATEGORIES_RETRIED_ONCE else MAX_ATTEMPT_COUNT
