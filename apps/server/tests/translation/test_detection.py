import pytest

from tests.translation.support import get_engine_names
from tutti.core.languages import LANGUAGES
from tutti.services.translation.detection import SourceLanguage


def queue_google_reply(stub, text, detected_code):
    translation = {"translatedText": text, "detectedSourceLanguage": detected_code}
    stub.queue_response("google", 200, {"data": {"translations": [translation]}})


def create_detected_source(text, *codes):
    source = SourceLanguage(text, selected_language=None)
    for code in codes:
        source.record_detection(LANGUAGES[code])
    return source


async def test_detected_language_is_reported(run_job):
    assert (await run_job("Wo ist der Bahnhof?")).detected_lang == "de"


async def test_selected_source_reports_no_detection(run_job):
    assert (await run_job(source_lang="en")).detected_lang is None


async def test_unlisted_detected_language_keeps_the_translation(stub, run_job):
    queue_google_reply(stub, "Hola", "ace")

    outcome = await run_job(engine_mode="google")

    assert (outcome.detected_lang, outcome.results[0].combined_text) == (None, "Hola")


async def test_detected_target_is_returned_unchanged(get_result):
    result = await get_result(" Where is the station? ", target="en")

    assert (result.chosen_engine, result.combined_text) == (
        "same_language",
        " Where is the station? ",
    )


async def test_same_language_target_gets_no_draft(get_result, events):
    await get_result(target="en")

    assert [event.type for event in events] == ["result"]


async def test_selected_source_equal_to_the_target_calls_no_engine(stub, get_result):
    result = await get_result(target="en", source_lang="en")

    assert (result.chosen_engine, stub.get_requests()) == ("same_language", [])


async def test_only_the_matching_chinese_script_is_the_same_language(run_job):
    outcome = await run_job("請問車站在哪裡？", ["zh-Hans", "zh-Hant"])

    assert [result.chosen_engine for result in outcome.results] == ["combined", "same_language"]


@pytest.mark.parametrize(
    ("output_text", "expected_engine"),
    [("Onde fica o trem?", "google"), ("Onde fica o comboio?", "same_language")],
)
async def test_detected_portuguese_is_the_same_language_only_if_unchanged(
    stub, get_result, output_text, expected_engine
):
    queue_google_reply(stub, output_text, "pt")

    result = await get_result("Onde fica o comboio?", target="pt-BR", engine_mode="google")

    assert result.chosen_engine == expected_engine


async def test_regional_variant_may_equal_its_source(stub, get_result):
    text = "Je voudrais une table pour deux."
    stub.set_engine("gemini", output_text=text)

    assert (await get_result(text, target="fr-CA", engine_mode="gemini")).combined_text == text


async def test_engine_without_the_detected_language_is_skipped(get_result):
    result = await get_result("សួស្តី")

    assert get_engine_names(result) == ["google", "azure", "gemini", "qianfan"]


@pytest.mark.parametrize(
    ("text", "reported_code", "expected_code"),
    [
        ("請問車站在哪裡？", "zh-Hans", "zh-Hant"),
        ("请问车站在哪里？", "zh-Hant", "zh-Hans"),
        ("你好", "zh-Hant", "zh-Hant"),
        ("Gde je stanica?", "sr-Cyrl", "sr-Latn"),
    ],
)
def test_text_decides_the_script_variant(text, reported_code, expected_code):
    assert create_detected_source(text, reported_code).detected_code == expected_code


def test_first_detection_is_kept():
    assert create_detected_source("Gift", "en", "de").detected_code == "en"


def test_romanized_text_is_not_the_same_language():
    assert not create_detected_source("aap kaise hain", "hi").is_same_language(LANGUAGES["hi"])
