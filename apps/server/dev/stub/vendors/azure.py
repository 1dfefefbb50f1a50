from typing import Literal

from aiohttp import web
from pydantic import Field

from dev.stub.credentials import STUB_API_KEY
from dev.stub.state import EngineConfig, Mode
from dev.stub.vendors import common
from tutti.core.languages import Language
from tutti.services.engines.chunking import count_utf16_units

_MAX_REQUEST_UNITS = 50_000
_MAX_INPUT_COUNT = 1_000
_LANGUAGES = common.index_languages(lambda language: language.azure_code)


class _Target(common.StrictBody):
    language: str


class _Input(common.StrictBody):
    text: str
    targets: list[_Target] = Field(min_length=1)
    language: str | None = None
    text_type: Literal["Plain", "Html"] = "Plain"


class _Body(common.StrictBody):
    inputs: list[_Input]


def _create_error(code: int, message: str) -> common.ResponseError:
    return common.create_error(code // 1000, {"error": {"code": code, "message": message}})


_MODE_ERRORS = {
    Mode.ERROR: lambda: _create_error(503000, "The service is temporarily unavailable."),
    Mode.RATE_LIMITED: lambda: _create_error(429001, "The client exceeded the request limits."),
    Mode.BLOCKED: lambda: _create_error(403000, "The operation is not allowed."),
    Mode.TRUNCATED: common.create_truncated_body_error,
}


async def handle_translate(request: web.Request) -> web.Response:
    if request.headers.get("Ocp-Apim-Subscription-Key") != STUB_API_KEY:
        raise _create_error(401000, "The credentials are missing or invalid.")
    if request.query.get("api-version") != "2026-06-06":
        raise _create_error(400021, "The API version is missing or invalid.")
    body = common.parse_body(
        await request.read(), _Body, lambda: _create_error(400074, "The body is not valid.")
    )
    texts = [item.text for item in body.inputs]
    config = await common.begin_call(request, "azure", texts, _MODE_ERRORS)
    if len(texts) > _MAX_INPUT_COUNT:
        raise _create_error(400072, "The input array has too many elements.")
    unit_count = sum(count_utf16_units(item.text) * len(item.targets) for item in body.inputs)
    if unit_count > _MAX_REQUEST_UNITS:
        raise _create_error(400077, "The maximum request size was exceeded.")
    return common.create_json_response(
        {"value": [_translate_input(item, config) for item in body.inputs]}
    )


def _translate_input(item: _Input, config: EngineConfig) -> dict[str, object]:
    source = None if item.language is None else _get_language(item.language, error_code=400035)
    translations: list[dict[str, object]] = []
    result: dict[str, object] = {"translations": translations}
    for requested_target in item.targets:
        target = _get_language(requested_target.language, error_code=400036)
        text, language = common.translate_nmt_text(item.text, source, target, "azure", config)
        if item.text_type == "Html":
            text = common.render_as_html(text)
        translations.append(
            {"language": target.azure_code, "text": text, "sourceCharacters": len(item.text)}
        )
        if source is None:
            result["detectedLanguage"] = {"language": language.azure_code, "score": 1.0}
    return result


def _get_language(code: str, error_code: int) -> Language:
    if code.lower() not in _LANGUAGES:
        raise _create_error(error_code, "The language is not valid.")
    return _LANGUAGES[code.lower()]
