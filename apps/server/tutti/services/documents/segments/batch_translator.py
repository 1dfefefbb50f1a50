"""Translates one batch completely, or fails."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from functools import partial

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.languages import Language
from tutti.services.documents.segments.engine_chain import EngineChain, is_input_error
from tutti.services.documents.segments.replies import (
    append_placeholders,
    clean_reply,
    convert_to_plain_text,
    has_source_tags,
)
from tutti.services.engines.base import Engine, TranslationOptions
from tutti.services.engines.errors import EngineError
from tutti.services.translation.validation import find_segment_fault

# The sum exceeds one minute, the period of the vendors' rate limits.
RETRY_DELAYS_SECONDS = (2, 8, 20, 40)
MAX_RETRY_DELAY_SECONDS = 60


@dataclass(slots=True)
class BatchTranslator:
    """Each piece goes through the engines in order: in the batch, alone, and last as plain text."""

    chain: EngineChain
    pieces: Sequence[str]
    source: Language | None
    target: Language
    options: TranslationOptions
    _translations: dict[str, str] = field(default_factory=dict, init=False)

    async def translate_batch(self) -> dict[str, str]:
        """Return the translation of every piece, by piece."""
        errors = await self._translate_markup_with_retries()
        working_engines = [
            engine
            for engine in self.chain.get_ordered_engines()
            if all(is_input_error(error) for failed, error in errors if failed is engine)
        ]
        for piece in self._get_pending_pieces():
            if working_engines and len(self.pieces) > 1:
                self._translations |= await replace(self, pieces=[piece]).translate_batch()
            else:
                self._translations[piece] = await self._translate_plain_text(piece, working_engines)
        return self._translations

    async def _translate_markup_with_retries(self) -> list[tuple[Engine, EngineError]]:
        errors = await self._translate_markup()
        for delay_seconds in RETRY_DELAYS_SECONDS:
            requested_delays = [
                error.retry_after_seconds or 0
                for engine, error in errors
                if self.chain.is_temporary_error(engine, error)
            ]
            if not requested_delays or not self._get_pending_pieces():
                break
            requested_delay = min(*requested_delays, MAX_RETRY_DELAY_SECONDS)
            await asyncio.sleep(max(delay_seconds, requested_delay))
            errors = await self._translate_markup()
        return errors

    async def _translate_markup(self) -> list[tuple[Engine, EngineError]]:
        """Send the pending pieces to one engine after another, and return the failed calls."""
        errors = []
        for engine in self.chain.get_ordered_engines():
            pieces = self._get_pending_pieces()
            if not pieces:
                break
            replies = await self.chain.call_engine(
                engine,
                partial(engine.translate_segments, pieces, self.source, self.target, self.options),
            )
            if isinstance(replies, EngineError):
                errors.append((engine, replies))
                continue
            for index, piece in enumerate(pieces):
                reply = clean_reply(replies.get(index, ""), piece)
                if has_source_tags(reply, piece) and self._has_valid_text(engine, reply, piece):
                    self._translations[piece] = reply
        return errors

    async def _translate_plain_text(self, piece: str, engines: Sequence[Engine]) -> str:
        text = convert_to_plain_text(piece)
        for engine in engines:
            result = await self.chain.call_engine(
                engine, partial(engine.translate_text, text, self.source, self.target, self.options)
            )
            if not isinstance(result, EngineError):
                reply = append_placeholders(clean_reply(result.text, piece), piece)
                if self._has_valid_text(engine, reply, piece):
                    return reply
        raise DocumentError(
            DocumentErrorCode.ENGINES_UNAVAILABLE,
            f"no engine translated a segment of length={len(piece)} to target={self.target.code}",
        )

    def _get_pending_pieces(self) -> list[str]:
        return [piece for piece in self.pieces if piece not in self._translations]

    def _has_valid_text(self, engine: Engine, reply: str, piece: str) -> bool:
        reply_text = convert_to_plain_text(reply)
        if not engine.is_language_model:
            return bool(reply_text)
        source_text = convert_to_plain_text(piece)
        return not find_segment_fault(source_text, reply_text, self.target, self.options.glossary)
