"""What the stubs of the five vendors share."""

import asyncio
import html
import re
from collections.abc import Callable, Mapping
from typing import TypeVar

from aiohttp import web
from aiohttp.typedefs import Handler
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from dev.stub.detection import detect_language
from dev.stub.state import STATE_KEY, EngineConfig, Mode, QueuedResponse
from dev.stub.translator import select_wording
from tutti.core.languages import LANGUAGES, Language

ModelT = TypeVar("ModelT", bound=BaseModel)

_TAG_PATTERN = re.compile("(<[^<>]*>)")


class StrictBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ResponseError(Exception):
    """Ends a request with `response`."""

    def __init__(self, response: QueuedResponse) -> None:
        self.response = response


def create_error(status: int, payload: object) -> ResponseError:
    return ResponseError(QueuedResponse(status, to_json(payload)))


def create_json_response(payload: object) -> web.Response:
    return web.Response(body=to_json(payload), content_type="application/json")


@web.middleware
async def handle_response_errors(request: web.Request, handler: Handler) -> web.StreamResponse:
    try:
        return await handler(request)
    except ResponseError as error:
        headers = {"Content-Type": "application/json", **error.response.headers}
        return web.Response(status=error.response.status, body=error.response.body, headers=headers)


def parse_body(
    body: bytes | str, model: type[ModelT], create_rejection: Callable[[], ResponseError]
) -> ModelT:
    try:
        return model.model_validate_json(body)
    except ValidationError:
        raise create_rejection() from None


def index_languages(get_code: Callable[[Language], str]) -> dict[str, Language]:
    return {get_code(item).lower(): item for item in LANGUAGES.values() if get_code(item)}


async def begin_call(
    request: web.Request,
    engine_name: str,
    source_texts: list[str],
    mode_errors: Mapping[Mode, Callable[[], ResponseError]],
) -> EngineConfig:
    """Record the request, wait for the latency, and raise a queued response or the mode's error."""
    state = request.app[STATE_KEY]
    body = await request.text()
    state.requests.append({"engine": engine_name, "sourceTexts": source_texts, "body": body})
    config = state.configs[engine_name]
    if config.latency_ms:
        await asyncio.sleep(config.latency_ms / 1000)
    if state.queued_responses[engine_name]:
        raise ResponseError(state.queued_responses[engine_name].popleft())
    if config.mode is Mode.TIMEOUT:
        # The server cancels the handler when the client disconnects.
        await asyncio.Event().wait()
    if config.mode in mode_errors:
        raise mode_errors[config.mode]()
    return config


def create_truncated_body_error() -> ResponseError:
    """NMT vendors have no token limit, so their `truncated` mode cuts the response body."""
    return ResponseError(QueuedResponse(200, b'{"data": {"transl'))


def translate_nmt_text(
    text: str,
    source: Language | None,
    target: Language,
    engine_name: str,
    config: EngineConfig,
    tone: str = "",
) -> tuple[str, Language]:
    """Return the translation and its source language."""
    source = source or detect_language(text)
    if config.output_text is not None:
        return config.output_text, source
    return select_wording(text, source, target, engine_name, tone).text, source


def render_as_html(text: str) -> str:
    """Escape entities and remove line breaks outside tags, as a vendor's HTML mode does."""
    parts = _TAG_PATTERN.split(text)
    parts[::2] = [
        html.escape(html.unescape(part)).replace("&#x27;", "&#39;") for part in parts[::2]
    ]
    return "".join(parts).replace("\n", " ")
