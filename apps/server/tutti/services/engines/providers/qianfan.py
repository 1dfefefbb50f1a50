"""Baidu Qianfan (ERNIE), through its v2 chat completions."""

from http import HTTPStatus

from pydantic import AliasPath, BaseModel, Field, SecretStr

from tutti.core.engine_names import EngineName
from tutti.core.engine_settings import EngineSettings
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.engines.errors import EngineError, classify_status
from tutti.services.engines.language_model_engine import MAX_OUTPUT_TOKEN_COUNT, LanguageModelEngine
from tutti.services.engines.prompts import Prompt
from tutti.services.engines.transport import VendorRequest, encode_json
from tutti.services.engines.vendor_engine import JSON_CONTENT_TYPE

_SAFE_FLAGS = (None, 0, 1)
_BLOCKING_FLAGS = (2, 3, 4)
# The HTTP status classifies every other code.
_CODE_CATEGORIES = {
    "characters_too_long": Category.INPUT_TOO_LARGE,
    "tokens_too_long": Category.INPUT_TOO_LARGE,
    "model_offline": Category.MODEL_UNAVAILABLE,
    "account_overdue": Category.QUOTA_EXHAUSTED,
    "system_unsafe": Category.CONTENT_BLOCKED,
    "user_setting_unsafe": Category.CONTENT_BLOCKED,
}


class _Choice(BaseModel):
    finish_reason: str = ""
    flag: int | None = None
    content: str | None = Field(default=None, validation_alias=AliasPath("message", "content"))


class _ResponseBody(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class _ErrorBody(BaseModel):
    code: str = Field(validation_alias=AliasPath("error", "code"))


class QianfanEngine(LanguageModelEngine):
    name = EngineName.QIANFAN

    @staticmethod
    def get_secret(settings: EngineSettings) -> SecretStr | None:
        return settings.qianfan_api_key

    def _build_request(self, prompt: Prompt) -> VendorRequest:
        payload = {
            "model": self._settings.qianfan_model,
            "stream": False,
            "max_tokens": MAX_OUTPUT_TOKEN_COUNT,
            "messages": [
                {"role": "system", "content": prompt.instruction},
                {"role": "user", "content": prompt.message},
            ],
        }
        return VendorRequest(
            url=f"{self._settings.qianfan_base_url}/v2/chat/completions",
            headers={
                "Content-Type": JSON_CONTENT_TYPE,
                "Authorization": f"Bearer {self._secret.get_secret_value()}",
            },
            body=encode_json(payload),
            character_count=prompt.character_count,
            parse_error=_parse_error,
        )

    def _extract_reply(self, body: bytes) -> str:
        choice = _ResponseBody.model_validate_json(body).choices[0]
        if choice.finish_reason == "content_filter" or choice.flag in _BLOCKING_FLAGS:
            raise EngineError(Category.CONTENT_BLOCKED)
        if choice.finish_reason == "length":
            raise EngineError(Category.OUTPUT_TRUNCATED)
        if choice.finish_reason not in ("stop", "normal") or choice.flag not in _SAFE_FLAGS:
            raise EngineError(Category.INVALID_RESPONSE)
        return _strip_code_fence(choice.content or "")


def _strip_code_fence(content: str) -> str:
    return content.strip().strip("`").removeprefix("json")


def _parse_error(status: int, body: bytes) -> EngineError:
    code = _ErrorBody.model_validate_json(body).code
    if code == "invalid_model" and status == HTTPStatus.UNAUTHORIZED:
        return EngineError(Category.MODEL_UNAVAILABLE)
    return EngineError(_CODE_CATEGORIES.get(code) or classify_status(status))
