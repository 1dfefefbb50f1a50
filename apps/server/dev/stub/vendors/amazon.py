import hashlib
import hmac
import re
from collections.abc import Mapping
from typing import Literal

from aiohttp import web
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_pascal

from dev.stub.credentials import STUB_ACCESS_KEY_ID, STUB_API_KEY
from dev.stub.state import Mode
from dev.stub.vendors import common
from tutti.core.languages import Language

_MAX_TEXT_BYTES = 10_000
_LANGUAGES = common.index_languages(lambda language: language.amazon_code)
_AUTHORIZATION_PATTERN = re.compile(
    rf"AWS4-HMAC-SHA256 Credential={STUB_ACCESS_KEY_ID}/(?P<scope>[^,]+/translate/aws4_request), "
    r"SignedHeaders=(?P<header_names>[^,]+), Signature=(?P<signature>\w+)"
)


class _Body(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal, extra="forbid")

    text: str = Field(min_length=1)
    source_language_code: str = Field(min_length=2, max_length=5)
    target_language_code: str = Field(min_length=2, max_length=5)
    settings: dict[Literal["Formality"], Literal["FORMAL", "INFORMAL"]] = {}


def _create_error(status: int, name: str) -> common.ResponseError:
    return common.create_error(status, {"__type": name, "Message": "The request was rejected."})


_MODE_ERRORS = {
    Mode.ERROR: lambda: _create_error(500, "InternalServerException"),
    Mode.RATE_LIMITED: lambda: _create_error(429, "TooManyRequestsException"),
    Mode.BLOCKED: lambda: _create_error(403, "AccessDeniedException"),
    Mode.TRUNCATED: common.create_truncated_body_error,
}


async def handle_translate(request: web.Request) -> web.Response:
    raw_body = await request.read()
    if request.headers.get("X-Amz-Target") != "AWSShineFrontendService_20170701.TranslateText":
        raise _create_error(400, "UnknownOperationException")
    if not _is_signature_valid(request.headers, raw_body):
        raise _create_error(400, "InvalidSignatureException")
    body = common.parse_body(raw_body, _Body, lambda: _create_error(400, "ValidationException"))
    config = await common.begin_call(request, "amazon", [body.text], _MODE_ERRORS)
    if len(body.text.encode()) > _MAX_TEXT_BYTES:
        raise _create_error(400, "TextSizeLimitExceededException")
    source = (
        None if body.source_language_code == "auto" else _get_language(body.source_language_code)
    )
    target = _get_language(body.target_language_code)
    tone = body.settings.get("Formality", "").lower()
    text, source = common.translate_nmt_text(body.text, source, target, "amazon", config, tone)
    return common.create_json_response(
        {
            "TranslatedText": text,
            "SourceLanguageCode": _get_language(source.amazon_code).amazon_code,
            "TargetLanguageCode": target.amazon_code,
        }
    )


def _is_signature_valid(headers: Mapping[str, str], body: bytes) -> bool:
    """Verify Signature Version 4 without botocore, which the adapter signs with."""
    match = _AUTHORIZATION_PATTERN.fullmatch(headers.get("authorization", ""))
    if match is None:
        return False
    header_lines = [f"{name}:{headers.get(name)}" for name in match["header_names"].split(";")]
    request_lines = ["POST", "/", "", *header_lines, "", match["header_names"], _hash_bytes(body)]
    request_hash = _hash_bytes("\n".join(request_lines).encode())
    signed_lines = ["AWS4-HMAC-SHA256", headers.get("x-amz-date", ""), match["scope"], request_hash]
    digest = f"AWS4{STUB_API_KEY}".encode()
    for message in [*match["scope"].split("/"), "\n".join(signed_lines)]:
        digest = hmac.digest(digest, message.encode(), "sha256")
    return digest.hex() == match["signature"]


def _hash_bytes(data: bytes) -> str:
    return hashlib.sha256(data).hexdigest()


def _get_language(code: str) -> Language:
    if code.lower() not in _LANGUAGES:
        raise _create_error(400, "UnsupportedLanguagePairException")
    return _LANGUAGES[code.lower()]
