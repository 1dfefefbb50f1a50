"""Translates the segments of a document into one target."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, replace

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.languages import Language
from tutti.schemas.glossary import GlossaryTerm
from tutti.services.documents.markup import contains_letter, strip_markup
from tutti.services.documents.segments.batch_translator import BatchTranslator
from tutti.services.documents.segments.detection import detect_document_language
from tutti.services.documents.segments.engine_chain import EngineChain
from tutti.services.documents.segments.replies import (
    convert_to_plain_text,
    has_source_tags,
    remove_paired_tags,
)
from tutti.services.documents.segments.splitting import create_batches, split_segment
from tutti.services.engines.base import Engine, TranslationOptions
from tutti.services.engines.concurrency import gather_results
from tutti.services.translation.glossary import find_terms
from tutti.services.translation.scripts import SCRIPTS_WITHOUT_SPACES

MAX_CONCURRENT_BATCH_COUNT = 4


@dataclass(frozen=True, slots=True)
class TranslatedSegments:
    translations: list[str]
    detected_lang: str | None
    is_same_language: bool
    """Whether the document is already in the target language, and so is returned unchanged."""


async def translate_segments(
    engines: Sequence[Engine],
    segments: Sequence[str],
    source: Language | None,
    target: Language,
    options: TranslationOptions,
    *,
    before_engine_call: Callable[[], Awaitable[None]],
    on_progress: Callable[[float], None],
) -> TranslatedSegments:
    """Return a translation of every segment, or raise DocumentError.

    before_engine_call can raise to stop the translation. on_progress receives the translated
    fraction of the characters.
    """
    if source == target:
        on_progress(1.0)
        return TranslatedSegments(list(segments), None, is_same_language=True)
    chain = EngineChain(_select_engines(engines, source, target), before_engine_call)
    split_segments = [split_segment(segment) for segment in segments]
    unique_pieces = dict.fromkeys(piece.strip() for split in split_segments for piece in split)
    pieces = [piece for piece in unique_pieces if contains_letter(strip_markup(piece))]

    detected_lang, is_same_language = None, False
    if source is None and pieces:
        detected_lang, is_same_language = await detect_document_language(chain, pieces, target)
    if is_same_language or not pieces:
        on_progress(1.0)
        return TranslatedSegments(list(segments), detected_lang, is_same_language)

    translations = await _translate_pieces(chain, pieces, source, target, options, on_progress)
    return TranslatedSegments(
        [_join_pieces(split, translations, target) for split in split_segments],
        detected_lang,
        is_same_language=False,
    )


def _select_engines(
    engines: Sequence[Engine], source: Language | None, target: Language
) -> list[Engine]:
    selected = [engine for engine in engines if engine.supports_languages(source, target)]
    if not engines:
        raise DocumentError(DocumentErrorCode.ENGINES_UNAVAILABLE, "no engine is configured")
    if not selected:
        detail = f"no engine supports the language pair with target={target.code}"
        raise DocumentError(DocumentErrorCode.UNSUPPORTED_LANGUAGE, detail)
    return selected


async def _translate_pieces(
    chain: EngineChain,
    pieces: Sequence[str],
    source: Language | None,
    target: Language,
    options: TranslationOptions,
    on_progress: Callable[[float], None],
) -> dict[str, str]:
    document_options = _filter_glossary(options, pieces)
    batches = create_batches(pieces)
    translations: dict[str, str] = {}
    total_length = sum(map(len, pieces))
    translated_length = 0

    async def consume_batches() -> None:
        nonlocal translated_length
        for batch in batches:
            batch_options = _filter_glossary(document_options, batch)
            translator = BatchTranslator(chain, batch, source, target, batch_options)
            translations.update(await translator.translate_batch())
            translated_length += sum(map(len, batch))
            on_progress(translated_length / total_length)

    await gather_results(consume_batches() for _ in range(MAX_CONCURRENT_BATCH_COUNT))
    return translations


def _filter_glossary(options: TranslationOptions, pieces: Sequence[str]) -> TranslationOptions:
    if not options.glossary:
        return options
    terms = [GlossaryTerm(term=term, translations={}) for term in options.glossary]
    matches = find_terms(terms, "\n".join(map(convert_to_plain_text, pieces)))
    return replace(
        options, glossary={match.term: options.glossary[match.term] for match in matches}
    )


def _join_pieces(pieces: Sequence[str], translations: Mapping[str, str], target: Language) -> str:
    """Concatenate the translations of a segment's pieces, with the source's outer whitespace."""
    joined = ""
    needs_space = False
    for piece in pieces:
        text = piece.strip()
        if needs_space and text in translations and not piece[0].isspace():
            joined += " "
        joined += piece.replace(text, translations.get(text, text), 1)
        ends_with_text = text in translations and not piece[-1].isspace()
        needs_space = ends_with_text and target.script not in SCRIPTS_WITHOUT_SPACES
    # A writer expects all paired tags or none, and one piece may have gone as plain text.
    if len(pieces) > 1 and not has_source_tags(joined, "".join(pieces)):
        return remove_paired_tags(joined)
    return joined
