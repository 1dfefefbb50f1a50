from typing import Literal

from aiohttp import web

from dev.stub.credentials import STUB_API_KEY
from dev.stub.state import Mode
from dev.stub.vendors import common
from tutti.core.languages import LANGUAGES, Language

_MAX_BODY_BYTES = 100_000
_MAX_TEXT_COUNT = 128
_LANGUAGES = common.index_languages(lambda language: language.google_code) | {
    "he": LANGUAGES["he"],
    "jv": LANGUAGES["jv"],
    "fil": LANGUAGES["fil"],
    "zh": LANGUAGES["zh-Hans"],
}


class _Body(common.StrictBody):
    q: list[str]
    target: str
    source: str | None = None
    format: Literal["html", "text"] = "html"


def _create_error(status: int, message: str, reason: str) -> common.ResponseError:
    errors = [{"message": message, "domain": "global", "reason": reason}]
    error = {"code": status, "message": message, "errors": errors}
    return common.create_error(status, {"error": error})


_MODE_ERRORS = {
    Mode.ERROR: lambda: _create_error(503, "Backend Error", "backendError"),
    Mode.RATE_LIMITED: lambda: _create_error(403, "User Rate Limit Exceeded", "rateLimitExceeded"),
    Mode.BLOCKED: lambda: _create_error(403, "Requests to this API are blocked.", "forbidden"),
    Mode.TRUNCATED: common.create_truncated_body_error,
}


async def handle_translate(request: web.Request) -> web.Response:
    if request.headers.get("x-goog-api-key") != STUB_API_KEY:
        raise _create_error(400, "API key not valid. Please pass a valid API key.", "badRequest")
    raw_body = await request.read()
    if len(raw_body) > _MAX_BODY_BYTES:
        raise _create_error(400, "Request payload size exceeds the limit.", "badRequest")
    body = common.parse_body(
        raw_body, _Body, lambda: _create_error(400, "Parse Error", "parseError")
    )
    config = await common.begin_call(request, "google", body.q, _MODE_ERRORS)
    if len(body.q) > _MAX_TEXT_COUNT:
        raise _create_error(400, "Too many text segments", "invalid")
    source = None if body.source is None else _get_language(body.source)
    target = _get_language(body.target)
    if source == target:
        raise _create_error(400, f"Bad language pair: {body.source}|{body.target}", "badRequest")

    translations = []
    for source_text in body.q:
        text, language = common.translate_nmt_text(source_text, source, target, "google", config)
        item = {"translatedText": common.render_as_html(text) if body.format == "html" else text}
        if source is None:
            item["detectedSourceLanguage"] = language.google_code or "und"
        translations.append(item)
    return common.create_json_response({"data": {"translations": translations}})


def _get_language(code: str) -> Language:
    if code.lower() not in _LANGUAGES:
        raise _create_error(400, "Invalid Value", "invalid")
    return _LANGUAGES[code.lower()]
