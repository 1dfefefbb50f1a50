import asyncio

import pytest

from tests.documents.segments.support import FakeEngine, create_segments, run_translation
from tutti.schemas.translation import Tone
from tutti.services.documents.segments.translator import MAX_CONCURRENT_BATCH_COUNT
from tutti.services.engines.base import TranslationOptions


async def test_repeated_segment_is_sent_once():
    engine = FakeEngine("google")

    result = await run_translation([engine], ["Yes", "No", "Yes"])

    assert engine.batches == [["Yes", "No"]]
    assert result.translations == ["google:Yes", "google:No", "google:Yes"]


async def test_segments_without_a_letter_are_not_sent():
    engine = FakeEngine("google")
    segments = ['<g id="0">12</g> &amp; 13', " ", ""]

    result = await run_translation([engine], segments)

    assert (result.translations, engine.batches) == (segments, [])


async def test_outer_whitespace_is_kept():
    result = await run_translation([FakeEngine("google")], ["  Page "])

    assert result.translations == ["  google:Page "]


async def test_neighbours_share_a_batch():
    engine = FakeEngine("google")
    segments = create_segments(60)

    await run_translation([engine], segments)

    assert engine.batches == [segments[:50], segments[50:]]


async def test_batches_run_concurrently_up_to_the_limit():
    engine = FakeEngine("google")

    await run_translation([engine], create_segments(500))

    assert engine.max_active_call_count == MAX_CONCURRENT_BATCH_COUNT


async def test_progress_is_the_translated_share_of_characters():
    fractions = []

    await run_translation(
        [FakeEngine("google")], ["a" * 3_000, "b" * 2_000], on_progress=fractions.append
    )

    assert fractions == [0.6, 1.0]


async def test_tone_and_context_reach_the_engine():
    engine = FakeEngine("gemini")
    options = TranslationOptions(Tone.FORMAL, "A lease")

    await run_translation([engine], ["Rent"], options=options)

    assert engine.batch_options == [options]


async def test_batch_gets_only_the_glossary_terms_that_it_contains():
    engine = FakeEngine("gemini")
    options = TranslationOptions(glossary={"clause": "Ziffer", "flat rate": "Pauschale", "x": "y"})
    segments = [*create_segments(50), 'A <g id="0">flat</g> rate<x id="1"/>']

    await run_translation([engine], segments, options=options)

    glossaries = [batch_options.glossary for batch_options in engine.batch_options]
    assert glossaries == [{"clause": "Ziffer"}, {"flat rate": "Pauschale"}]


async def test_callback_precedes_the_first_engine_call():
    engine = FakeEngine("google")

    async def stop_job():
        raise InterruptedError

    with pytest.raises(InterruptedError):
        await run_translation([engine], ["Rent"], source="auto", before_engine_call=stop_job)

    assert (engine.batches, engine.plain_texts) == ([], [])


async def test_callback_exception_cancels_the_other_batches():
    engine = FakeEngine("google")
    outcomes = iter([None] * 5 + [InterruptedError()])

    async def stop_job_once():
        if error := next(outcomes, None):
            raise error

    with pytest.raises(InterruptedError):
        await run_translation([engine], create_segments(2_000), before_engine_call=stop_job_once)
    await asyncio.sleep(0.01)

    assert len(engine.batches) < 20
