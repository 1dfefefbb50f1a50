from typing import Literal

from aiohttp import web
from pydantic import Field

from dev.stub.credentials import STUB_API_KEY
from dev.stub.state import COMBINER, Mode
from dev.stub.vendors import common
from dev.stub.vendors.language_model import UserMessage, generate_completion

_SHUT_DOWN_MODEL_PREFIXES = ("gemini-1.5-", "gemini-2.0-", "gemini-3-pro-preview")
_RPC_TYPE_PREFIX = "type.googleapis.com/google.rpc."


class _Part(common.StrictBody):
    text: str


class _Content(common.StrictBody):
    role: Literal["user", "model"] = "user"
    parts: list[_Part] = Field(min_length=1)


class _ThinkingConfig(common.StrictBody):
    thinking_level: Literal["MINIMAL", "LOW", "MEDIUM", "HIGH", "XHIGH"]


class _GenerationConfig(common.StrictBody):
    max_output_tokens: int = Field(le=65_536)
    thinking_config: _ThinkingConfig
    response_mime_type: Literal["application/json"]
    response_json_schema: dict[str, object]


class _Body(common.StrictBody):
    store: bool = True
    system_instruction: _Content
    contents: list[_Content] = Field(min_length=1)
    generation_config: _GenerationConfig


def _create_error(code: int, status: str, *details: object) -> common.ResponseError:
    error = {"code": code, "status": status, "message": "The request failed.", "details": details}
    return common.create_error(code, {"error": error})


def _create_argument_error(*details: object) -> common.ResponseError:
    return _create_error(400, "INVALID_ARGUMENT", *details)


def _create_rate_limit_error() -> common.ResponseError:
    violation = {"quotaId": "GenerateRequestsPerMinutePerProjectPerModel"}
    return _create_error(
        429,
        "RESOURCE_EXHAUSTED",
        {"@type": f"{_RPC_TYPE_PREFIX}QuotaFailure", "violations": [violation]},
        {"@type": f"{_RPC_TYPE_PREFIX}RetryInfo", "retryDelay": "0.1s"},
    )


_MODE_ERRORS = {
    Mode.ERROR: lambda: _create_error(503, "UNAVAILABLE"),
    Mode.RATE_LIMITED: _create_rate_limit_error,
}


async def handle_generate_content(request: web.Request) -> web.Response:
    if request.headers.get("x-goog-api-key") != STUB_API_KEY:
        detail = {"@type": f"{_RPC_TYPE_PREFIX}ErrorInfo", "reason": "API_KEY_INVALID"}
        raise _create_argument_error(detail)
    model = request.match_info["model"]
    if not model.startswith("gemini-") or model.startswith(_SHUT_DOWN_MODEL_PREFIXES):
        raise _create_error(404, "NOT_FOUND")
    body = common.parse_body(await request.read(), _Body, _create_argument_error)
    thinking_level = body.generation_config.thinking_config.thinking_level
    if model.startswith("gemini-4-") and thinking_level == "MINIMAL":
        raise _create_argument_error()

    message = common.parse_body(
        body.contents[-1].parts[0].text, UserMessage, _create_argument_error
    )
    engine_name = COMBINER if message.candidates else "gemini"
    config = await common.begin_call(request, engine_name, message.source_texts, _MODE_ERRORS)
    if config.mode is Mode.BLOCKED:
        return common.create_json_response({"candidates": [{"index": 0, "finishReason": "SAFETY"}]})

    instruction = body.system_instruction.parts[0].text
    completion = generate_completion(instruction, message, engine_name, config)
    middle = len(completion.text) // 2
    parts = [
        {"thought": True, "text": "The user needs a translation."},
        {"text": completion.text[:middle]},
        {"text": completion.text[middle:]},
    ]
    candidate = {
        "index": 0,
        "finishReason": "MAX_TOKENS" if completion.is_truncated else "STOP",
        "content": {"role": "model", "parts": parts},
    }
    return common.create_json_response({"candidates": [candidate], "modelVersion": model})
