"""Google Cloud Translation, Basic edition (v2)."""

from collections.abc import Sequence

from pydantic import BaseModel, Field, SecretStr

from tutti.core.engine_names import EngineName
from tutti.core.engine_settings import EngineSettings
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.engines.base import TextTranslation
from tutti.services.engines.chunking import SizeLimit, count_utf8_bytes
from tutti.services.engines.errors import EngineError, classify_status
from tutti.services.engines.language_codes import VendorCodes
from tutti.services.engines.nmt_engine import NmtEngine
from tutti.services.engines.providers.google_errors import GoogleErrorBody
from tutti.services.engines.transport import VendorRequest, encode_json
from tutti.services.engines.vendor_engine import JSON_CONTENT_TYPE, TranslationParameters

_MESSAGE_CATEGORIES = {
    "Invalid Value": Category.UNSUPPORTED_LANGUAGE,
    "Bad language pair": Category.UNSUPPORTED_LANGUAGE,
    "Too many text segments": Category.INPUT_TOO_LARGE,
    "Request payload size exceeds": Category.INPUT_TOO_LARGE,
    "Text too long": Category.INPUT_TOO_LARGE,
    "Rate Limit Exceeded": Category.RATE_LIMITED,
}


class _Translation(BaseModel):
    text: str = Field(alias="translatedText")
    detected_code: str = Field(default="", alias="detectedSourceLanguage")


class _ResponseData(BaseModel):
    translations: list[_Translation]


class _ResponseBody(BaseModel):
    data: _ResponseData


class GoogleEngine(NmtEngine):
    name = EngineName.GOOGLE
    codes = VendorCodes(lambda language: language.google_code)
    # The limit of 100,000 bytes covers the JSON body, where an escaped byte can take six.
    size_limit = SizeLimit(max_size=15_000, measure_size=count_utf8_bytes, max_text_count=128)

    @staticmethod
    def get_secret(settings: EngineSettings) -> SecretStr | None:
        return settings.google_api_key

    def _build_request(
        self, texts: Sequence[str], parameters: TranslationParameters, is_html: bool
    ) -> VendorRequest:
        payload = {
            "q": texts,
            "target": parameters.target.google_code,
            "format": "html" if is_html else "text",
        }
        if parameters.source:
            payload["source"] = parameters.source.google_code
        return VendorRequest(
            url=f"{self._settings.google_base_url}/language/translate/v2",
            headers={
                "Content-Type": JSON_CONTENT_TYPE,
                "x-goog-api-key": self._secret.get_secret_value(),
            },
            body=encode_json(payload),
            character_count=sum(map(len, texts)),
            parse_error=_parse_error,
        )

    def _parse_translations(self, body: bytes) -> list[TextTranslation]:
        return [
            TextTranslation(item.text, self.codes.find_language(item.detected_code))
            for item in _ResponseBody.model_validate_json(body).data.translations
        ]


def _parse_error(status: int, body: bytes) -> EngineError:
    error = GoogleErrorBody.model_validate_json(body).error
    if error.is_key_invalid:
        return EngineError(Category.AUTHENTICATION_FAILED)
    if error.is_daily_quota_exhausted:
        return EngineError(Category.QUOTA_EXHAUSTED)
    for message, category in _MESSAGE_CATEGORIES.items():
        if message in error.message:
            return EngineError(category)
    return EngineError(classify_status(status), error.retry_delay_seconds)
