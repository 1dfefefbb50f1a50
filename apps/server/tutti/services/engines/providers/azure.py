"""Azure AI Translator."""

from collections.abc import Sequence

from pydantic import AliasPath, BaseModel, Field, SecretStr

from tutti.core.engine_names import EngineName
from tutti.core.engine_settings import EngineSettings
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.engines.base import TextTranslation
from tutti.services.engines.chunking import SizeLimit, count_utf16_units
from tutti.services.engines.errors import EngineError, classify_status
from tutti.services.engines.language_codes import VendorCodes
from tutti.services.engines.nmt_engine import NmtEngine
from tutti.services.engines.transport import VendorRequest, encode_json
from tutti.services.engines.vendor_engine import JSON_CONTENT_TYPE, TranslationParameters

_API_VERSION = "2026-06-06"
# The HTTP status classifies every other code.
_CODE_CATEGORIES = {
    **dict.fromkeys((400003, 400019, 400023, 400035, 400036), Category.UNSUPPORTED_LANGUAGE),
    **dict.fromkeys((400050, 400072, 400077), Category.INPUT_TOO_LARGE),
    403001: Category.QUOTA_EXHAUSTED,
}


class _Translation(BaseModel):
    text: str = Field(validation_alias=AliasPath("translations", 0, "text"))
    detected_code: str = Field(
        default="", validation_alias=AliasPath("detectedLanguage", "language")
    )


class _ResponseBody(BaseModel):
    value: list[_Translation]


class _ErrorBody(BaseModel):
    code: int = Field(validation_alias=AliasPath("error", "code"))


class AzureEngine(NmtEngine):
    """Sends one target per call, so that a target that Azure rejects fails alone."""

    name = EngineName.AZURE
    codes = VendorCodes(lambda language: language.azure_code)
    size_limit = SizeLimit(max_size=50_000, measure_size=count_utf16_units, max_text_count=1_000)

    @staticmethod
    def get_secret(settings: EngineSettings) -> SecretStr | None:
        return settings.azure_api_key

    def _build_request(
        self, texts: Sequence[str], parameters: TranslationParameters, is_html: bool
    ) -> VendorRequest:
        input_fields: dict[str, object] = {"targets": [{"language": parameters.target.azure_code}]}
        if parameters.source:
            input_fields["language"] = parameters.source.azure_code
        if is_html:
            input_fields["textType"] = "Html"
        headers = {
            "Content-Type": JSON_CONTENT_TYPE,
            "Ocp-Apim-Subscription-Key": self._secret.get_secret_value(),
        }
        if self._settings.azure_region:
            headers["Ocp-Apim-Subscription-Region"] = self._settings.azure_region
        return VendorRequest(
            url=f"{self._settings.azure_base_url}/translate?api-version={_API_VERSION}",
            headers=headers,
            body=encode_json({"inputs": [{"text": text, **input_fields} for text in texts]}),
            character_count=sum(map(len, texts)),
            parse_error=_parse_error,
        )

    def _parse_translations(self, body: bytes) -> list[TextTranslation]:
        return [
            TextTranslation(item.text, self.codes.find_language(item.detected_code))
            for item in _ResponseBody.model_validate_json(body).value
        ]


def _parse_error(status: int, body: bytes) -> EngineError:
    code = _ErrorBody.model_validate_json(body).code
    return EngineError(_CODE_CATEGORIES.get(code) or classify_status(status))
