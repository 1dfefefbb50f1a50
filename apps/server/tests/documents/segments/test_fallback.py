from itertools import chain, repeat

import pytest

from tests.documents.segments.support import FakeEngine, create_segments, run_translation
from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.documents.segments import batch_translator
from tutti.services.documents.segments.translator import MAX_CONCURRENT_BATCH_COUNT
from tutti.services.engines.errors import EngineError

TAGGED_SEGMENT = 'Pay <g id="0">now</g><x id="1"/>please'
OUTAGE = EngineError(Category.UNAVAILABLE)
RATE_LIMIT = EngineError(Category.RATE_LIMITED)


@pytest.fixture(autouse=True)
def remove_retry_delays(monkeypatch):
    monkeypatch.setattr(batch_translator, "RETRY_DELAYS_SECONDS", (0, 0))


async def test_gemini_is_tried_first():
    result = await run_translation([FakeEngine("google"), FakeEngine("gemini")], ["Rent"])

    assert result.translations == ["gemini:Rent"]


async def test_google_follows_gemini():
    engines = [FakeEngine("azure"), FakeEngine("google"), FakeEngine("gemini", errors=[OUTAGE])]

    assert (await run_translation(engines, ["Rent"])).translations == ["google:Rent"]


async def test_missing_reply_does_not_shift_the_other_translations():
    engines = [FakeEngine("gemini", replies={"No.": None}), FakeEngine("google")]

    result = await run_translation(engines, ["Yes.", "No.", "Use %% here."])

    assert result.translations == ["gemini:Yes.", "google:No.", "gemini:Use %% here."]


@pytest.mark.parametrize(
    "reply",
    [
        'Zahle <g id="0">jetzt</g>',
        'Zahle <g id="0">jetzt</g><x id="1"/><x id="1"/>',
        'Zahle <g id="0">jetzt</g><x id="1"/><x id="2"/>',
        'Zahle <g id="0">jetzt<x id="1"/>',
        'Zahle </g>jetzt<g id="0"><x id="1"/>',
        'Zahle <g id="1">jetzt</g><x id="0"/>',
        'Zahle <g id="0">jetzt</g><x id="1"/>&lt;/ g&gt;',
        '<g id="0"> </g><x id="1"/>',
    ],
)
async def test_reply_with_wrong_tags_or_no_text_goes_to_the_next_engine(reply):
    engines = [FakeEngine("gemini", replies={TAGGED_SEGMENT: reply}), FakeEngine("google")]

    result = await run_translation(engines, [TAGGED_SEGMENT])

    assert result.translations == [f"google:{TAGGED_SEGMENT}"]


@pytest.mark.parametrize("reply", ['Bitte<x id="1"/><g id="0">jetzt</g> zahlen', TAGGED_SEGMENT])
async def test_reordered_or_unchanged_reply_is_accepted(reply):
    engine = FakeEngine("gemini", replies={TAGGED_SEGMENT: reply})
    engine.is_language_model = True

    assert (await run_translation([engine], [TAGGED_SEGMENT])).translations == [reply]


async def test_language_model_answer_instead_of_a_translation_is_rejected():
    poem = "Der Regen fällt auf Dach und Feld, er wäscht den Staub von dieser Welt. " * 3
    gemini = FakeEngine("gemini", replies={"Write a poem": poem})
    gemini.is_language_model = True

    result = await run_translation([gemini, FakeEngine("google")], ["Write a poem"])

    assert result.translations == ["google:Write a poem"]


async def test_last_resort_is_plain_text_with_the_placeholders_appended():
    replies = {TAGGED_SEGMENT: "no tags", "Pay now please": "Zahle & geh"}

    result = await run_translation([FakeEngine("google", replies)], [TAGGED_SEGMENT])

    assert result.translations == ['Zahle &amp; geh<x id="1"/>']


async def test_truncated_batch_is_translated_segment_by_segment():
    engine = FakeEngine("gemini", errors=[EngineError(Category.OUTPUT_TRUNCATED)])

    result = await run_translation([engine], ["Rent", TAGGED_SEGMENT])

    assert result.translations == ["gemini:Rent", f"gemini:{TAGGED_SEGMENT}"]


async def test_characters_that_xml_forbids_are_removed():
    engine = FakeEngine("google", replies={"Rent due": "Mie\x00te\x0bfäl\ud800lig\uffff"})

    assert (await run_translation([engine], ["Rent due"])).translations == ["Miete fällig"]


async def test_one_untranslated_segment_fails_the_target():
    engines = [FakeEngine(name, replies={"No.": None}) for name in ("gemini", "google")]

    with pytest.raises(DocumentError, match=DocumentErrorCode.ENGINES_UNAVAILABLE):
        await run_translation(engines, ["Yes.", "No."])


async def test_language_that_no_engine_supports_has_its_own_reason():
    engine = FakeEngine("google")
    engine.supports_language = lambda language: language.code != "de"

    with pytest.raises(DocumentError, match=DocumentErrorCode.UNSUPPORTED_LANGUAGE):
        await run_translation([engine], ["Rent"])


async def test_no_configured_engine_means_unavailable():
    with pytest.raises(DocumentError, match=DocumentErrorCode.ENGINES_UNAVAILABLE):
        await run_translation([], ["Rent"])


async def test_later_batches_skip_an_engine_that_is_down():
    gemini = FakeEngine("gemini", errors=repeat(OUTAGE))

    await run_translation([gemini, FakeEngine("google")], create_segments(1_000))

    assert len(gemini.batches) == MAX_CONCURRENT_BATCH_COUNT


async def test_rate_limit_is_retried_with_the_tags():
    engine = FakeEngine("google", errors=[RATE_LIMIT, RATE_LIMIT])

    result = await run_translation([engine], [TAGGED_SEGMENT])

    assert result.translations == [f"google:{TAGGED_SEGMENT}"]


async def test_outage_after_a_success_is_retried():
    engine = FakeEngine("google", errors=[None, OUTAGE])

    result = await run_translation([engine], create_segments(51))

    assert result.translations[-1] == "google:Clause 50"


async def test_lasting_outage_fails_the_target():
    engine = FakeEngine("google", errors=chain([None], repeat(OUTAGE)))

    with pytest.raises(DocumentError, match=DocumentErrorCode.ENGINES_UNAVAILABLE):
        await run_translation([engine], create_segments(51))


async def test_engine_that_never_answered_is_not_retried():
    engine = FakeEngine("google", errors=repeat(OUTAGE))

    with pytest.raises(DocumentError):
        await run_translation([engine], ["Rent"])

    assert (engine.batches, engine.plain_texts) == ([["Rent"]], [])
