"""Amazon Translate. botocore only signs the request, with explicit credentials."""

from collections.abc import Sequence

from botocore.auth import SigV4Auth
from botocore.awsrequest import AWSRequest
from botocore.credentials import Credentials
from pydantic import BaseModel, Field, SecretStr

from tutti.core.engine_names import EngineName
from tutti.core.engine_settings import EngineSettings
from tutti.core.languages import Language
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.schemas.translation import OptionName, Tone
from tutti.services.engines.base import TextTranslation
from tutti.services.engines.chunking import SizeLimit, count_utf8_bytes
from tutti.services.engines.errors import EngineError, classify_status
from tutti.services.engines.language_codes import VendorCodes
from tutti.services.engines.nmt_engine import NmtEngine
from tutti.services.engines.transport import VendorRequest, encode_json
from tutti.services.engines.vendor_engine import TranslationParameters

_HEADERS = {
    "Content-Type": "application/x-amz-json-1.1",
    "X-Amz-Target": "AWSShineFrontendService_20170701.TranslateText",
}
_FORMALITY_CODES = frozenset({"de", "es", "es-MX", "fr", "hi", "it", "ja", "ko", "nl"})
# The HTTP status classifies every other name.
_NAME_CATEGORIES = {
    "UnsupportedLanguagePairException": Category.UNSUPPORTED_LANGUAGE,
    "TextSizeLimitExceededException": Category.INPUT_TOO_LARGE,
    "AccessDeniedException": Category.AUTHENTICATION_FAILED,
    "ExpiredTokenException": Category.AUTHENTICATION_FAILED,
    "UnrecognizedClientException": Category.AUTHENTICATION_FAILED,
    "InvalidSignatureException": Category.AUTHENTICATION_FAILED,
    "TooManyRequestsException": Category.RATE_LIMITED,
    "ThrottlingException": Category.RATE_LIMITED,
}


class _ResponseBody(BaseModel):
    text: str = Field(alias="TranslatedText")
    source_code: str = Field(default="", alias="SourceLanguageCode")


class _ErrorBody(BaseModel):
    type: str = Field(alias="__type")
    detected_code: str = Field(default="", alias="DetectedLanguageCode")


class _LowConfidenceError(EngineError):
    def __init__(self, detected_code: str) -> None:
        super().__init__(Category.UNSUPPORTED_LANGUAGE)
        self.detected_code = detected_code


class AmazonEngine(NmtEngine):
    name = EngineName.AMAZON
    codes = VendorCodes(lambda language: language.amazon_code)
    size_limit = SizeLimit(max_size=10_000, measure_size=count_utf8_bytes, max_text_count=1)

    @staticmethod
    def get_secret(settings: EngineSettings) -> SecretStr | None:
        return settings.amazon_secret_access_key

    def supports_option(self, option_name: OptionName, target: Language) -> bool:
        return option_name == "tone" and target.amazon_code in _FORMALITY_CODES

    async def _fetch_translations(
        self, texts: Sequence[str], parameters: TranslationParameters, is_html: bool
    ) -> list[TextTranslation]:
        try:
            return await super()._fetch_translations(texts, parameters, is_html)
        except _LowConfidenceError as error:
            if error.detected_code == parameters.target.amazon_code:
                return [TextTranslation(texts[0], parameters.target)]
            request = self._build_signed_request(texts[0], error.detected_code, parameters)
            return await self._send_request(request, text_count=1)

    def _build_request(
        self, texts: Sequence[str], parameters: TranslationParameters, is_html: bool
    ) -> VendorRequest:
        source_code = parameters.source.amazon_code if parameters.source else "auto"
        return self._build_signed_request(texts[0], source_code, parameters)

    def _build_signed_request(
        self, text: str, source_code: str, parameters: TranslationParameters
    ) -> VendorRequest:
        payload: dict[str, object] = {
            "Text": text,
            "SourceLanguageCode": source_code,
            "TargetLanguageCode": parameters.target.amazon_code,
        }
        tone = parameters.options.tone
        if tone is not Tone.AUTOMATIC and self.supports_option("tone", parameters.target):
            payload["Settings"] = {"Formality": tone.upper()}
        url = self._settings.amazon_base_url.format(region=self._settings.amazon_region) + "/"
        body = encode_json(payload)
        return VendorRequest(url, self._sign_request(url, body), body, len(text), _parse_error)

    def _sign_request(self, url: str, body: bytes) -> dict[str, str]:
        settings = self._settings
        credentials = Credentials(settings.amazon_access_key_id, self._secret.get_secret_value())
        request = AWSRequest("POST", url, _HEADERS, body)
        SigV4Auth(credentials, "translate", settings.amazon_region).add_auth(request)
        return dict(request.headers.items())

    def _parse_translations(self, body: bytes) -> list[TextTranslation]:
        response = _ResponseBody.model_validate_json(body)
        return [TextTranslation(response.text, self.codes.find_language(response.source_code))]


def _parse_error(status: int, body: bytes) -> EngineError:
    error = _ErrorBody.model_validate_json(body)
    name = error.type.partition(":")[0].rpartition("#")[2]
    if name == "DetectedLanguageLowConfidenceException" and error.detected_code:
        return _LowConfidenceError(error.detected_code)
    return EngineError(_NAME_CATEGORIES.get(name) or classify_status(status))
