"""The base of the neural machine translation (NMT) engines, which take texts and language codes."""

from abc import abstractmethod
from collections.abc import Sequence
from dataclasses import replace

from tutti.core.languages import Language
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.documents.markup import serialize_markup, strip_markup
from tutti.services.engines.base import TextTranslation
from tutti.services.engines.errors import EngineError
from tutti.services.engines.language_codes import VendorCodes
from tutti.services.engines.segment_markup import convert_markup_to_html, normalize_reply_markup
from tutti.services.engines.transport import VendorRequest
from tutti.services.engines.vendor_engine import TranslationParameters, VendorEngine


class NmtEngine(VendorEngine):
    codes: VendorCodes

    @abstractmethod
    def _build_request(
        self, texts: Sequence[str], parameters: TranslationParameters, is_html: bool
    ) -> VendorRequest: ...

    @abstractmethod
    def _parse_translations(self, body: bytes) -> list[TextTranslation]: ...

    @classmethod
    def supports_language(cls, language: Language) -> bool:
        return bool(cls.codes.get_code(language))

    def _measure_segment(self, segment: str) -> int:
        return self.size_limit.measure_size(convert_markup_to_html(segment))

    async def _translate_chunks(
        self, chunks: Sequence[str], parameters: TranslationParameters, depth: int
    ) -> list[TextTranslation]:
        """Detect the language once, on the first chunk, because chunks can disagree."""
        if parameters.source is not None:
            return await super()._translate_chunks(chunks, parameters, depth)
        first_translation = await self._translate_or_split(chunks[0], parameters, depth)
        language = first_translation.detected_language
        if language and language != parameters.target and self.supports_language(language):
            parameters = replace(parameters, source=language)
        return [first_translation, *await super()._translate_chunks(chunks[1:], parameters, depth)]

    async def _translate_chunk(
        self, text: str, parameters: TranslationParameters
    ) -> TextTranslation:
        translations = await self._fetch_translations([text], parameters, is_html=False)
        return translations[0]

    async def _translate_batch(
        self, segments: dict[int, str], parameters: TranslationParameters
    ) -> dict[int, str]:
        has_tags = any("<" in segment for segment in segments.values())
        encode_segment = convert_markup_to_html if has_tags else strip_markup
        texts = [encode_segment(segment) for segment in segments.values()]
        translations = await self._fetch_translations(texts, parameters, is_html=has_tags)
        return {
            index: normalize_reply_markup(reply.text)
            if has_tags
            else serialize_markup([reply.text])
            for index, reply in zip(segments, translations, strict=True)
        }

    async def _fetch_translations(
        self, texts: Sequence[str], parameters: TranslationParameters, is_html: bool
    ) -> list[TextTranslation]:
        return await self._send_request(self._build_request(texts, parameters, is_html), len(texts))

    async def _send_request(self, request: VendorRequest, text_count: int) -> list[TextTranslation]:
        def parse_body(body: bytes) -> list[TextTranslation]:
            translations = self._parse_translations(body)
            has_text = any(translation.text.strip() for translation in translations)
            if len(translations) != text_count or not has_text:
                raise EngineError(Category.INVALID_RESPONSE)
            return translations

        return await self._transport.send_request(request, parse_body)
