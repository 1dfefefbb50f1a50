from tests.documents.segments.support import FakeEngine, run_translation
from tutti.schemas.translation import EngineErrorCategory
from tutti.services.engines.errors import EngineError


async def test_detected_language_is_reported():
    engine = FakeEngine("google", detect_code=lambda _text: "fr")

    assert (await run_translation([engine], ["Le loyer"], source="auto")).detected_lang == "fr"


async def test_selected_source_equal_to_the_target_needs_no_engine_call():
    engine = FakeEngine("google")

    result = await run_translation([engine], ["Rent"], source="en", target="en")

    assert (result.translations, result.is_same_language) == (["Rent"], True)
    assert (engine.batches, engine.plain_texts) == ([], [])


async def test_document_detected_as_the_target_is_unchanged():
    result = await run_translation([FakeEngine("google")], ["Rent"], source="auto", target="en")

    assert (result.translations, result.is_same_language) == (["Rent"], True)


async def test_bilingual_document_is_translated_into_its_main_language():
    engine = FakeEngine("google", detect_code=lambda text: "en" if "rent" in text else "es")

    result = await run_translation([engine], ["Pay rent", "Pague"], source="auto", target="en")

    assert result.translations == ["google:Pay rent", "google:Pague"]


async def test_traditional_chinese_is_translated_to_simplified():
    engine = FakeEngine("google", detect_code=lambda _text: "zh-Hans")

    result = await run_translation([engine], ["請問車站在哪裡？"], source="auto", target="zh-Hans")

    assert (result.detected_lang, result.is_same_language) == ("zh-Hant", False)


async def test_failed_detection_does_not_fail_the_translation():
    engine = FakeEngine("google", errors=[EngineError(EngineErrorCategory.CONTENT_BLOCKED)])

    result = await run_translation([engine], ["Rent"], source="auto")

    assert (result.translations, result.detected_lang) == (["google:Rent"], None)
