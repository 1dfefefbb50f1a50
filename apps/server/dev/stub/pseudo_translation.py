"""A deterministic stand-in for translation that nobody can mistake for a real one."""

import string
import unicodedata
from functools import cache, lru_cache
from zlib import crc32

import regex

from dev.stub.alphabets import (
    ACCENTED_LETTERS,
    ALPHABETS,
    DEFAULT_LATIN_LENGTH_RATIO,
    LATIN_LENGTH_RATIOS,
    Alphabet,
)
from tutti.core.languages import Language
from tutti.services.translation.protected_tokens import split_protected_tokens
from tutti.services.translation.scripts import SCRIPTS_WITHOUT_SPACES, build_character_class

_VOWELS = "aeiou"
_CJK = build_character_class("Jpan")
_UNSPACED = build_character_class(*SCRIPTS_WITHOUT_SPACES)
# A run without spaces is cut into pieces of about one word's length.
_WORD_PATTERN = regex.compile(
    rf"""(?P<word>
        [\p{{L}}&&[{_CJK}]]{{1,3}}
        | (?:[\p{{L}}&&[{_UNSPACED}]]\p{{M}}*){{1,4}}
        | (?:[\p{{L}}--[\p{{Emoji}}{_UNSPACED}]]\p{{M}}*)+
    )(?P<separator>[ ་]?(?=\p{{L}}))?""",
    regex.V1 | regex.VERBOSE,
)
_IDEOGRAPH_PATTERN = regex.compile(r"\p{Han}")
_SYLLABLE_PATTERN = regex.compile(f"[{build_character_class('Jpan', 'Kore', 'Ethi', 'Cans')}]")


@lru_cache(maxsize=1_024)
def pseudo_translate(text: str, target: Language) -> str:
    """Map every letter into the script of `target`, at the length of a typical translation.

    Digits, punctuation, emoji, line breaks and protected tokens are kept.
    """
    word_separator = _get_word_separator(target)

    def replace_word(match: regex.Match[str]) -> str:
        word = _translate_word(match["word"], target.code, target.script)
        return word if match["separator"] is None else word + word_separator

    parts = split_protected_tokens(text)
    parts[::2] = [_WORD_PATTERN.sub(replace_word, part) for part in parts[::2]]
    return "".join(parts)


def romanize_text(text: str) -> str:
    """Return a pseudo-pronunciation in ASCII letters."""
    return " ".join(_romanize_word(match["word"]) for match in _WORD_PATTERN.finditer(text))


def _get_word_separator(target: Language) -> str:
    if target.script == "Tibt":
        return "་"
    return "" if target.script in SCRIPTS_WITHOUT_SPACES else " "


@lru_cache(maxsize=65_536)
def _translate_word(word: str, language_code: str, script: str) -> str:
    letters = _romanize_word(word)
    if script == "Latn":
        translated_word = _accent_letters(letters, language_code)
    else:
        translated_word = _map_letters(letters, ALPHABETS[script])
    if script == "Geor" or not word[0].isupper():
        return translated_word
    is_all_capitals = len(word) > 1 and word.isupper()
    return translated_word.upper() if is_all_capitals else translated_word.capitalize()


def _romanize_word(word: str) -> str:
    return "".join(map(_romanize_character, word))


@cache
def _romanize_character(character: str) -> str:
    base_letter = unicodedata.normalize("NFKD", character).lower()[0]
    if base_letter in string.ascii_lowercase:
        return base_letter
    code_point = ord(character)
    letter = string.ascii_lowercase[code_point % 26]
    if _IDEOGRAPH_PATTERN.match(character):
        return letter + _VOWELS[code_point % 5] + "lmnrst"[code_point % 6]
    return letter + _VOWELS[code_point % 5] if _SYLLABLE_PATTERN.match(character) else letter


def _accent_letters(letters: str, language_code: str) -> str:
    length_ratio = LATIN_LENGTH_RATIOS.get(language_code, DEFAULT_LATIN_LENGTH_RATIO)
    padded_letters = (letters * 2)[: round(len(letters) * length_ratio)]
    return padded_letters.translate(_build_accent_table(language_code))


@cache
def _build_accent_table(language_code: str) -> dict[int, str]:
    """Choose accents by language, so that two Latin-script targets get different text."""
    return {
        ord(letter): variants[(crc32(f"{letter}{language_code}".encode()) // 7) % len(variants)]
        for letter, variants in ACCENTED_LETTERS.items()
    }


def _map_letters(letters: str, alphabet: Alphabet) -> str:
    output_length = max(1, round(len(letters) * alphabet.length_ratio))
    checksum = crc32(letters.encode())
    characters: list[str] = []
    for index in range(output_length):
        letter = letters[index * len(letters) // output_length]
        checksum = crc32(letter.encode(), checksum)
        follows_base_letter = bool(characters) and characters[-1] in alphabet.letters
        is_vowel_sign = alphabet.vowel_signs and letter in _VOWELS and follows_base_letter
        choices = alphabet.vowel_signs if is_vowel_sign else alphabet.letters
        characters.append(choices[checksum % len(choices)])
    return "".join(characters)
