from typing import Literal

from aiohttp import web
from pydantic import BaseModel, Field

from dev.stub.credentials import STUB_API_KEY
from dev.stub.state import Mode
from dev.stub.vendors import common
from dev.stub.vendors.language_model import UserMessage, generate_completion

_CURRENT_MODEL = "ernie-5.1"


class _Message(BaseModel):
    role: Literal["system", "user", "assistant"]
    content: str = Field(min_length=1)


class _Body(BaseModel):
    model: str
    stream: Literal[False] = False
    max_tokens: int = Field(le=65_536)
    messages: list[_Message] = Field(min_length=1)


def _create_error(status: int, code: str, error_type: str) -> common.ResponseError:
    error = {"code": code, "type": error_type, "message": "The request failed."}
    return common.create_error(status, {"error": error, "id": "as-stub"})


def _create_argument_error() -> common.ResponseError:
    return _create_error(400, "invalid_argument", "invalid_request_error")


_MODE_ERRORS = {
    Mode.ERROR: lambda: _create_error(500, "internal_error", "Internal_error"),
    Mode.RATE_LIMITED: lambda: _create_error(429, "rpm_rate_limit_exceeded", "rate_limit_exceeded"),
}


async def handle_chat_completion(request: web.Request) -> web.Response:
    if request.headers.get("Authorization") != f"Bearer {STUB_API_KEY}":
        raise _create_error(401, "invalid_iam_token", "invalid_request_error")
    body = common.parse_body(await request.read(), _Body, _create_argument_error)
    if not body.model.startswith("ernie-"):
        raise _create_error(401, "invalid_model", "invalid_request_error")
    if body.model != _CURRENT_MODEL:
        raise _create_error(403, "model_offline", "access_denied")

    message = common.parse_body(body.messages[-1].content, UserMessage, _create_argument_error)
    config = await common.begin_call(request, "qianfan", message.source_texts, _MODE_ERRORS)
    if config.mode is Mode.BLOCKED:
        return _create_response("很抱歉，我无法回答这个问题。", "content_filter", flag=3)
    completion = generate_completion(body.messages[0].content, message, "qianfan", config)
    if completion.is_truncated:
        return _create_response(f"```json\n{completion.text}", "length")
    return _create_response(f"```json\n{completion.text}\n```", "stop")


def _create_response(content: str, finish_reason: str, flag: int = 0) -> web.Response:
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "finish_reason": finish_reason, "flag": flag, "message": message}
    return common.create_json_response(
        {"id": "as-stub", "object": "chat.completion", "model": _CURRENT_MODEL, "choices": [choice]}
    )
