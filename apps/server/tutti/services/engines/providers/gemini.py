"""Google Gemini, through generateContent."""

from http import HTTPStatus

from pydantic import AliasPath, BaseModel, Field, SecretStr

from tutti.core.engine_names import EngineName
from tutti.core.engine_settings import EngineSettings
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.engines.errors import EngineError, classify_status
from tutti.services.engines.language_model_engine import MAX_OUTPUT_TOKEN_COUNT, LanguageModelEngine
from tutti.services.engines.prompts import Prompt
from tutti.services.engines.providers.google_errors import GoogleErrorBody
from tutti.services.engines.transport import VendorRequest, encode_json
from tutti.services.engines.vendor_engine import JSON_CONTENT_TYPE

_BLOCK_REASONS = ("SAFETY", "RECITATION", "BLOCKLIST", "PROHIBITED_CONTENT", "SPII", "ESCALATION")
_FINISH_CATEGORIES = {
    **dict.fromkeys(_BLOCK_REASONS, Category.CONTENT_BLOCKED),
    "MAX_TOKENS": Category.OUTPUT_TRUNCATED,
    "CONTINUATION": Category.OUTPUT_TRUNCATED,
    "LANGUAGE": Category.UNSUPPORTED_LANGUAGE,
    "PUP_LIMITED_DISABLED": Category.AUTHENTICATION_FAILED,
}


class _Part(BaseModel):
    text: str = ""
    thought: bool = False


class _Candidate(BaseModel):
    finish_reason: str = Field(default="", alias="finishReason")
    parts: list[_Part] = Field(default=[], validation_alias=AliasPath("content", "parts"))


class _ResponseBody(BaseModel):
    candidates: list[_Candidate] = []
    block_reason: str = Field(
        default="", validation_alias=AliasPath("promptFeedback", "blockReason")
    )


class GeminiEngine(LanguageModelEngine):
    name = EngineName.GEMINI

    @staticmethod
    def get_secret(settings: EngineSettings) -> SecretStr | None:
        return settings.gemini_api_key

    def _build_request(self, prompt: Prompt) -> VendorRequest:
        settings = self._settings
        payload = {
            # Paid projects store requests unless this is false.
            "store": False,
            "systemInstruction": {"parts": [{"text": prompt.instruction}]},
            "contents": [{"role": "user", "parts": [{"text": prompt.message}]}],
            "generationConfig": {
                "maxOutputTokens": MAX_OUTPUT_TOKEN_COUNT,
                "thinkingConfig": {"thinkingLevel": settings.gemini_thinking_level.upper()},
                "responseMimeType": "application/json",
                "responseJsonSchema": prompt.reply_schema,
            },
        }
        path = f"{settings.gemini_api_version}/models/{settings.gemini_model}:generateContent"
        return VendorRequest(
            url=f"{settings.gemini_base_url}/{path}",
            headers={
                "Content-Type": JSON_CONTENT_TYPE,
                "x-goog-api-key": self._secret.get_secret_value(),
            },
            body=encode_json(payload),
            character_count=prompt.character_count,
            parse_error=_parse_error,
        )

    def _extract_reply(self, body: bytes) -> str:
        response = _ResponseBody.model_validate_json(body)
        if response.block_reason:
            raise EngineError(Category.CONTENT_BLOCKED)
        if not response.candidates:
            raise EngineError(Category.INVALID_RESPONSE)
        candidate = response.candidates[0]
        if candidate.finish_reason != "STOP":
            category = _FINISH_CATEGORIES.get(candidate.finish_reason, Category.INVALID_RESPONSE)
            raise EngineError(category)
        return "".join(part.text for part in candidate.parts if not part.thought)


def _parse_error(status: int, body: bytes) -> EngineError:
    error = GoogleErrorBody.model_validate_json(body).error
    if error.is_key_invalid:
        return EngineError(Category.AUTHENTICATION_FAILED)
    if error.is_daily_quota_exhausted:
        return EngineError(Category.QUOTA_EXHAUSTED)
    if status == HTTPStatus.NOT_FOUND:
        return EngineError(Category.MODEL_UNAVAILABLE)
    return EngineError(classify_status(status), error.retry_delay_seconds)
