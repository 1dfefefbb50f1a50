"""The base of the AI engines, which take a prompt and reply in JSON."""

from abc import abstractmethod
from collections import Counter
from collections.abc import Sequence
from typing import TypeVar

from pydantic import BaseModel

from tutti.core.languages import Language
from tutti.schemas.base import NonBlankText
from tutti.services.engines.base import TextTranslation, TranslationOptions
from tutti.services.engines.chunking import SizeLimit
from tutti.services.engines.language_codes import find_language_by_tag
from tutti.services.engines.prompts import (
    Prompt,
    build_segments_prompt,
    build_text_prompt,
    needs_pronunciation,
)
from tutti.services.engines.segment_markup import normalize_reply_markup
from tutti.services.engines.transport import VendorRequest
from tutti.services.engines.vendor_engine import (
    TranslationParameters,
    VendorEngine,
    restore_outer_whitespace,
)
from tutti.services.translation.scripts import extract_foreign_letters

MAX_OUTPUT_TOKEN_COUNT = 32_768

_MAX_PRONUNCIATION_LENGTH_RATIO = 8

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class _TextReply(BaseModel):
    translated_text: NonBlankText
    detected_language: str | None = None
    pronunciation: str | None = None


class _Segment(BaseModel):
    id: int
    text: str


class _SegmentsReply(BaseModel):
    segments: list[_Segment]


class LanguageModelEngine(VendorEngine):
    is_language_model = True
    # Far below the models' token limits: chunks are generated in parallel, so they finish sooner.
    size_limit = SizeLimit(max_size=5_000, measure_size=len, max_text_count=100)

    @abstractmethod
    def _build_request(self, prompt: Prompt) -> VendorRequest: ...

    @abstractmethod
    def _extract_reply(self, body: bytes) -> str:
        """Return the model's JSON text, or raise EngineError if it is blocked or incomplete."""

    async def combine_candidates(
        self,
        text: str,
        candidates: Sequence[str],
        source: Language | None,
        target: Language,
        options: TranslationOptions,
    ) -> TextTranslation:
        """Return the best version of `candidates`. They cannot be split, so it is one call."""
        unique_candidates = list(dict.fromkeys(candidate.strip() for candidate in candidates))
        parameters = TranslationParameters(source, target, options)
        translation = await self._translate_chunk(text.strip(), parameters, unique_candidates)
        return restore_outer_whitespace(text, translation)

    async def _translate_chunk(
        self, text: str, parameters: TranslationParameters, candidates: Sequence[str] = ()
    ) -> TextTranslation:
        reply = await self._fetch_reply(build_text_prompt(text, parameters, candidates), _TextReply)
        is_pronounced = needs_pronunciation(text, parameters.target)
        return TextTranslation(
            text=reply.translated_text,
            detected_language=find_language_by_tag(reply.detected_language or ""),
            pronunciation=_get_valid_pronunciation(reply) if is_pronounced else None,
        )

    async def _translate_batch(
        self, segments: dict[int, str], parameters: TranslationParameters
    ) -> dict[int, str]:
        reply = await self._fetch_reply(build_segments_prompt(segments, parameters), _SegmentsReply)
        id_counts = Counter(segment.id for segment in reply.segments)
        return {
            segment.id: normalize_reply_markup(segment.text)
            for segment in reply.segments
            if segment.id in segments and id_counts[segment.id] == 1
        }

    async def _fetch_reply(self, prompt: Prompt, reply_class: type[ReplyT]) -> ReplyT:
        return await self._transport.send_request(
            self._build_request(prompt),
            lambda body: reply_class.model_validate_json(self._extract_reply(body)),
        )


def _get_valid_pronunciation(reply: _TextReply) -> str | None:
    pronunciation = (reply.pronunciation or "").strip()
    max_length = len(reply.translated_text) * _MAX_PRONUNCIATION_LENGTH_RATIO
    is_valid = (
        0 < len(pronunciation) <= max_length
        and extract_foreign_letters(reply.translated_text, "Latn")
        and not extract_foreign_letters(pronunciation, "Latn")
    )
    return pronunciation if is_valid else None
