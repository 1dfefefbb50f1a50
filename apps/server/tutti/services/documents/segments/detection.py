"""Detects a document's language from samples spread over its length."""

import math
from collections.abc import Sequence
from functools import partial

from tutti.core.languages import Language
from tutti.services.documents.segments.engine_chain import EngineChain
from tutti.services.documents.segments.replies import convert_to_plain_text
from tutti.services.engines.base import TranslationOptions
from tutti.services.engines.concurrency import gather_results
from tutti.services.engines.errors import EngineError
from tutti.services.translation.detection import SourceLanguage

SAMPLE_COUNT = 8
SAMPLE_LENGTH = 80


async def detect_document_language(
    chain: EngineChain, pieces: Sequence[str], target: Language
) -> tuple[str | None, bool]:
    """Return the detected language's code, and whether the whole document is in `target`."""
    samples = _select_samples(pieces)
    detection = await _detect_language(chain, "\n".join(samples), target)
    if not detection.is_same_language(target):
        return detection.detected_code, False
    # A bilingual document still needs translating, so every sample has to agree.
    sample_detections = await gather_results(
        _detect_language(chain, sample, target) for sample in samples
    )
    return target.code, all(sample.is_same_language(target) for sample in sample_detections)


def _select_samples(pieces: Sequence[str]) -> list[str]:
    """Return the start of the longest piece in each of SAMPLE_COUNT slices of the document."""
    texts = [convert_to_plain_text(piece) for piece in pieces]
    slice_length = math.ceil(len(texts) / SAMPLE_COUNT)
    return [
        max(texts[start : start + slice_length], key=len)[:SAMPLE_LENGTH]
        for start in range(0, len(texts), slice_length)
    ]


async def _detect_language(chain: EngineChain, text: str, target: Language) -> SourceLanguage:
    detection = SourceLanguage(text, selected_language=None)
    for engine in chain.get_ordered_engines():
        result = await chain.call_engine(
            engine, partial(engine.translate_text, text, None, target, TranslationOptions())
        )
        if not isinstance(result, EngineError):
            detection.record_detection(result.detected_language)
            break
    return detection
