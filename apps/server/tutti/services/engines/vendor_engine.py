"""What every vendor's adapter shares: fitting texts and segments into requests."""

from abc import abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass, replace

from pydantic import SecretStr

from tutti.core.engine_settings import EngineSettings
from tutti.core.languages import Language
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.engines.base import Engine, TextTranslation, TranslationOptions
from tutti.services.engines.chunking import SizeLimit, group_indexes, split_text
from tutti.services.engines.concurrency import gather_results
from tutti.services.engines.errors import EngineError
from tutti.services.engines.transport import Transport
from tutti.services.translation.scripts import SCRIPTS_WITHOUT_SPACES

JSON_CONTENT_TYPE = "application/json; charset=utf-8"

_SIZE_CATEGORIES = frozenset({Category.INPUT_TOO_LARGE, Category.OUTPUT_TRUNCATED})
_MAX_SPLIT_DEPTH = 3
_MIN_SPLIT_LENGTH = 200
# Slightly over a half, so that a split at a sentence boundary gives two chunks and not three.
_SPLIT_RATIO = 0.6


@dataclass(frozen=True, slots=True)
class TranslationParameters:
    source: Language | None
    target: Language
    options: TranslationOptions


class VendorEngine(Engine):
    size_limit: SizeLimit

    def __init__(self, settings: EngineSettings, transport: Transport) -> None:
        secret = self.get_secret(settings)
        if secret is None:
            raise ValueError(f"engine={self.name} has no key in settings")
        self._secret = secret
        self._settings = settings
        self._transport = transport

    @staticmethod
    @abstractmethod
    def get_secret(settings: EngineSettings) -> SecretStr | None:
        """Return the vendor's key, or None when the engine is not configured."""

    @abstractmethod
    async def _translate_chunk(
        self, text: str, parameters: TranslationParameters
    ) -> TextTranslation:
        """Translate a stripped, non-empty text that fits one request."""

    @abstractmethod
    async def _translate_batch(
        self, segments: dict[int, str], parameters: TranslationParameters
    ) -> dict[int, str]:
        """Translate markup segments that fit one request."""

    def _measure_segment(self, segment: str) -> int:
        return self.size_limit.measure_size(segment)

    async def translate_text(
        self, text: str, source: Language | None, target: Language, options: TranslationOptions
    ) -> TextTranslation:
        if source == target:
            return TextTranslation(text)
        parameters = TranslationParameters(source, target, options)
        return await self._translate_within_limit(text, parameters, self.size_limit, depth=0)

    async def translate_segments(
        self,
        segments: Sequence[str],
        source: Language | None,
        target: Language,
        options: TranslationOptions,
    ) -> dict[int, str]:
        if source == target:
            return dict(enumerate(segments))
        parameters = TranslationParameters(source, target, options)
        sizes = {
            index: self._measure_segment(segment)
            for index, segment in enumerate(segments)
            if segment.strip()
        }

        async def translate_batches(batches: list[list[int]], depth: int) -> dict[int, str]:
            replies = await gather_results(translate_or_split(batch, depth) for batch in batches)
            return {
                index: text for reply in replies for index, text in reply.items() if text.strip()
            }

        async def translate_or_split(indexes: list[int], depth: int) -> dict[int, str]:
            try:
                batch = {index: segments[index] for index in indexes}
                return await self._translate_batch(batch, parameters)
            except EngineError as error:
                if not _can_split(error, depth) or len(indexes) == 1:
                    raise
            middle = len(indexes) // 2
            return await translate_batches([indexes[:middle], indexes[middle:]], depth + 1)

        return await translate_batches(group_indexes(sizes, self.size_limit), depth=0)

    async def _translate_within_limit(
        self, text: str, parameters: TranslationParameters, limit: SizeLimit, depth: int
    ) -> TextTranslation:
        chunks = split_text(text, limit)
        if len(chunks) == 1:
            return await self._translate_or_split(text, parameters, depth)
        translations = await self._translate_chunks(chunks, parameters, depth)
        return _join_translations(translations, parameters.target)

    async def _translate_chunks(
        self, chunks: Sequence[str], parameters: TranslationParameters, depth: int
    ) -> list[TextTranslation]:
        return await gather_results(
            self._translate_or_split(chunk, parameters, depth) for chunk in chunks
        )

    async def _translate_or_split(
        self, chunk: str, parameters: TranslationParameters, depth: int
    ) -> TextTranslation:
        """Translate a chunk and restore its outer whitespace. A size error splits it further."""
        content = chunk.strip()
        if not content:
            return TextTranslation(chunk)
        try:
            translation = await self._translate_chunk(content, parameters)
        except EngineError as error:
            if not _can_split(error, depth) or len(content) < _MIN_SPLIT_LENGTH:
                raise
            max_size = int(self.size_limit.measure_size(content) * _SPLIT_RATIO)
            limit = replace(self.size_limit, max_size=max_size)
            translation = await self._translate_within_limit(content, parameters, limit, depth + 1)
        return restore_outer_whitespace(chunk, translation)


def restore_outer_whitespace(source_text: str, translation: TextTranslation) -> TextTranslation:
    leading_length = len(source_text) - len(source_text.lstrip())
    trailing_start = len(source_text.rstrip())
    text = source_text[:leading_length] + translation.text.strip() + source_text[trailing_start:]
    return TextTranslation(text, translation.detected_language, translation.pronunciation)


def _can_split(error: EngineError, depth: int) -> bool:
    return error.category in _SIZE_CATEGORIES and depth < _MAX_SPLIT_DEPTH


def _join_translations(
    translations: Sequence[TextTranslation], target: Language
) -> TextTranslation:
    text = ""
    detected_language = None
    for translation in translations:
        lacks_separator = text and not text[-1].isspace() and not translation.text[0].isspace()
        if lacks_separator and target.script not in SCRIPTS_WITHOUT_SPACES:
            text += " "
        text += translation.text
        detected_language = detected_language or translation.detected_language
    return TextTranslation(text, detected_language)
