"""Guesses a text's language from the phrasebook, its script and a few frequent words."""

from functools import lru_cache

from dev.stub.phrasebook import find_phrase_language
from tutti.core.languages import LANGUAGES, Language
from tutti.services.translation.detection import select_script_variant
from tutti.services.translation.scripts import count_script_characters
from tutti.services.translation.text_profile import TextProfile

_SAMPLE_LENGTH = 300
# Order breaks ties: text without letters is English, and ideographs without kana are Chinese.
_DEFAULT_CODES = (
    "en zh-Hans ja ko ru ar hi he el th am bn bo dv gu hy iu ka km kn lo ml mni-Mtei my or pa si "
    "ta te"
)
_DEFAULT_LANGUAGES = [LANGUAGES[code] for code in _DEFAULT_CODES.split()]
_FREQUENT_WORDS = {
    code: frozenset(words.split())
    for code, words in {
        "en": "the is are and of to in it you we for this that with",
        "es": "el los las es está y que por para con una del muy gracias",
        "fr": "le les est et je vous nous une des du pour avec pas merci",
        "de": "der die das ist und ich nicht ein eine mit für wir sie bitte",
        "it": "il è che di per non sono gli della questo grazie",
        "pt-BR": "é não você uma os com em muito obrigado",
        "nl": "het een ik niet van zijn voor dat wij",
    }.items()
}


def detect_language(text: str) -> Language:
    return _detect_sample_language(text[:_SAMPLE_LENGTH])


@lru_cache(maxsize=1_024)
def _detect_sample_language(sample: str) -> Language:
    if phrase_language := find_phrase_language(sample):
        return phrase_language
    profile = TextProfile(sample)
    languages = _DEFAULT_LANGUAGES[:1] if sample.isascii() else _DEFAULT_LANGUAGES
    language = max(
        languages, key=lambda item: count_script_characters(profile.letters, item.script)
    )
    if language.script != "Latn":
        return select_script_variant(language, sample)
    words = {word.lower() for word in profile.words}
    return LANGUAGES[max(_FREQUENT_WORDS, key=lambda code: len(words & _FREQUENT_WORDS[code]))]
