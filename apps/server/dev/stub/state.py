from collections import deque
from dataclasses import dataclass, field
from enum import StrEnum
from typing import TypedDict

from aiohttp import web
from pydantic import ConfigDict, NonNegativeInt, PositiveInt

from tutti.core.engine_names import EngineName
from tutti.schemas.base import ApiModel

COMBINER = "combiner"
ENGINE_NAMES = (*(name.value for name in EngineName), COMBINER)

_MAX_RECORD_COUNT = 2_000


class Mode(StrEnum):
    OK = "ok"
    ERROR = "error"
    TIMEOUT = "timeout"
    RATE_LIMITED = "rate_limited"
    BLOCKED = "blocked"
    TRUNCATED = "truncated"


class EngineConfig(ApiModel):
    model_config = ConfigDict(extra="forbid")

    mode: Mode = Mode.OK
    latency_ms: NonNegativeInt = 0
    output_text: str | None = None
    max_output_length: PositiveInt | None = None
    """An AI engine reports a longer reply as truncated."""


@dataclass(frozen=True, slots=True)
class QueuedResponse:
    status: int
    body: bytes
    headers: dict[str, str] = field(default_factory=dict)


class RecordedRequest(TypedDict):
    engine: str
    sourceTexts: list[str]
    body: str


class RecordedEmail(TypedDict):
    to: str
    link: str


class StubState:
    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.configs = {name: EngineConfig() for name in ENGINE_NAMES}
        self.queued_responses = {name: deque[QueuedResponse]() for name in ENGINE_NAMES}
        self.requests = deque[RecordedRequest](maxlen=_MAX_RECORD_COUNT)
        self.emails = deque[RecordedEmail](maxlen=_MAX_RECORD_COUNT)


STATE_KEY = web.AppKey("state", StubState)
