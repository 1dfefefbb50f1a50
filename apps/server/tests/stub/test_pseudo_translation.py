import pytest

from dev.stub.detection import detect_language
from dev.stub.phrasebook import load_phrases
from dev.stub.pseudo_translation import pseudo_translate
from tutti.core.languages import LANGUAGES
from tutti.services.translation.scripts import extract_foreign_letters
from tutti.services.translation.validation import OutputValidator

TEXT = "The tenant shall return all keys on the last day of the term, together with any copies."


def test_every_letter_is_in_the_targets_script():
    for language in LANGUAGES.values():
        assert extract_foreign_letters(pseudo_translate(TEXT, language), language.script) == ""


@pytest.mark.parametrize(
    "text",
    [TEXT, "OK", "a" * 1_999 + "😀", "駅はどこですか。" * 20, "Где здесь можно купить билет?"],
    ids=["sentence", "word", "one letter", "Japanese", "Russian"],
)
def test_output_passes_validation_in_every_language(text):
    validator = OutputValidator(text)
    for language in LANGUAGES.values():
        assert validator.find_fault(pseudo_translate(text, language), language) is None, (
            language.code
        )


@pytest.mark.parametrize(
    "token",
    [
        "42",
        "https://example.com/a?b=c",
        "ana@example.com",
        "@ana",
        '<g id="0">',
        "&amp;",
        "{name}",
        "🎉",
        "\n\n",
    ],
)
def test_token_is_kept(token):
    assert token in pseudo_translate(f"Before {token} after", LANGUAGES["ja"])


def test_german_is_about_30_percent_longer():
    assert len(pseudo_translate(TEXT, LANGUAGES["de"])) / len(TEXT) == pytest.approx(1.3, abs=0.05)


@pytest.mark.parametrize("code", ["ja", "zh-Hans", "th", "km", "bo"])
def test_script_without_spaces_gets_none(code):
    assert " " not in pseudo_translate("The shop is open", LANGUAGES[code])


def test_every_phrasebook_wording_passes_validation():
    for phrase in load_phrases():
        validator = OutputValidator(phrase["en"][0].text)
        for code, wordings in phrase.items():
            for wording in wordings:
                fault = validator.find_fault(wording.text, LANGUAGES[code], [wordings[0].text])
                assert fault is None, wording.text


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        (TEXT, "en"),
        ("Gdzie jest dworzec?", "pl"),
        ("Der Zug ist nicht pünktlich.", "de"),
        ("明日の会議は中止です。", "ja"),
        ("明天的会议取消了。", "zh-Hans"),
        ("明天的會議取消了。", "zh-Hant"),
        ("12345", "en"),
    ],
)
def test_language_is_detected(text, expected_code):
    assert detect_language(text).code == expected_code
