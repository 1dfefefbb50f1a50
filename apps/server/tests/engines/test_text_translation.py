import pytest

from dev.stub.pseudo_translation import pseudo_translate
from tests.engines.support import (
    AI_ENGINES,
    ALL_ENGINES,
    NMT_ENGINES,
    get_prompt,
    get_request_bodies,
)
from tutti.core.languages import LANGUAGES

FRENCH = LANGUAGES["fr"]


@pytest.mark.parametrize("name", ALL_ENGINES)
@pytest.mark.parametrize(
    "text",
    [
        "It's the hotel's \"R&D\" room.",
        "Type &amp; here.",
        "Bring:\n- milk\n- eggs\n\nThanks",
        "We landed 🎉 Meet us at gate 4.",
        "\n  Indented text \t\n",
    ],
    ids=["quotes", "typed entity", "line breaks", "emoji", "outer whitespace"],
)
async def test_only_the_words_change(translate_text, name, text):
    translation = await translate_text(name, text)

    assert translation.text == pseudo_translate(text, FRENCH)


@pytest.mark.parametrize("name", ALL_ENGINES)
@pytest.mark.parametrize(
    ("text", "expected_code"), [("שלום", "he"), ("請問車站在哪裡？", "zh-Hant")]
)
async def test_detected_vendor_code_maps_to_the_app_code(translate_text, name, text, expected_code):
    translation = await translate_text(name, text)

    assert translation.detected_language.code == expected_code


def get_target_code(body):
    if "inputs" in body:
        return body["inputs"][0]["targets"][0]["language"]
    return body.get("target") or body["TargetLanguageCode"]


@pytest.mark.parametrize(
    ("name", "expected_codes"),
    [
        ("google", {"ckb": "ckb", "kmr": "ku", "he": "iw", "fil": "tl", "nb": "no"}),
        ("azure", {"ckb": "ku", "kmr": "kmr", "he": "he", "fil": "fil", "nb": "nb"}),
        ("amazon", {"he": "he", "fil": "tl", "nb": "no", "zh-Hans": "zh"}),
    ],
)
async def test_each_vendor_gets_its_own_language_code(stub, translate_text, name, expected_codes):
    for app_code in expected_codes:
        await translate_text(name, target=app_code)

    sent_codes = [get_target_code(body) for body in get_request_bodies(stub, name)]
    assert sent_codes == list(expected_codes.values())


@pytest.mark.parametrize("name", AI_ENGINES)
async def test_prompt_names_the_target_by_name_code_and_script(stub, translate_text, name):
    await translate_text(name, target="ckb")

    instruction, _ = get_prompt(stub, name)
    assert "Kurdish (Sorani) (code ckb, script Arab)" in instruction


@pytest.mark.parametrize("name", ALL_ENGINES)
async def test_selected_source_language_decides_the_meaning(translate_text, name):
    translation = await translate_text(name, "Gift", source="de", target="es")

    assert translation.text == "Veneno"


@pytest.mark.parametrize("arguments", [{"text": " \n "}, {"source": "fr"}])
async def test_blank_or_same_language_text_is_not_sent(stub, translate_text, arguments):
    await translate_text("google", **arguments)

    assert stub.get_requests() == []


async def test_later_chunks_carry_the_first_chunks_language(stub, translate_text):
    await translate_text("amazon", "駅はどこですか。" * 1_000)

    source_codes = [body["SourceLanguageCode"] for body in get_request_bodies(stub, "amazon")]
    assert source_codes == ["auto", "ja", "ja"]


async def test_chunks_in_the_target_language_are_not_sent_as_a_bad_pair(translate_text):
    text = "駅はどこですか。" * 1_250

    translation = await translate_text("google", text, target="ja")

    assert translation.text == text


@pytest.mark.parametrize(("target", "expected_text"), [("fr", "A. A."), ("zh-Hans", "A.A.")])
async def test_chunks_are_joined_as_the_target_spaces_sentences(
    stub, translate_text, target, expected_text
):
    stub.set_engine("amazon", output_text="A.")

    translation = await translate_text("amazon", "駅はどこですか。" * 500, target=target)

    assert translation.text == expected_text


@pytest.mark.parametrize("name", NMT_ENGINES)
async def test_largest_text_of_emoji_fits_every_request(translate_text, name):
    translation = await translate_text(name, "🎉" * 10_000)

    assert translation.text.count("🎉") == 10_000


async def test_text_that_the_vendor_finds_too_large_is_resent_in_halves(stub, translate_text):
    text = "The shop is open. " * 40
    stub.queue_response("azure", 400, {"error": {"code": 400050}})

    translation = await translate_text("azure", text)

    assert translation.text == pseudo_translate(text, FRENCH)


async def test_gemini_is_told_not_to_store_the_request(stub, translate_text):
    await translate_text("gemini")

    assert get_request_bodies(stub, "gemini")[0]["store"] is False


async def test_gemini_thought_part_is_left_out(stub, translate_text):
    parts = [{"thought": True, "text": "Let me think."}, {"text": '{"translated_text": "Ouvert."}'}]
    candidate = {"finishReason": "STOP", "content": {"parts": parts}}
    stub.queue_response("gemini", 200, {"candidates": [candidate]})

    assert (await translate_text("gemini")).text == "Ouvert."


@pytest.mark.parametrize(
    "fields", [{"finish_reason": "normal"}, {"finish_reason": "stop", "flag": 1}]
)
async def test_qianfan_reply_with_a_harmless_status_is_accepted(stub, translate_text, fields):
    message = {"content": '{"translated_text": "Ouvert."}', "reasoning_content": "Let me think."}
    stub.queue_response("qianfan", 200, {"choices": [{"message": message, **fields}]})

    assert (await translate_text("qianfan")).text == "Ouvert."


async def test_pronunciation_that_is_not_in_latin_letters_is_dropped(stub, translate_text):
    content = '{"translated_text": "営業中です。", "pronunciation": "えいぎょうちゅうです"}'
    choice = {"finish_reason": "stop", "message": {"content": content}}
    stub.queue_response("qianfan", 200, {"choices": [choice]})

    translation = await translate_text("qianfan", target="ja")

    assert (translation.text, translation.pronunciation) == ("営業中です。", None)
