"""Classifies a word as prose, mathematics or neither."""

from collections.abc import Sequence
from functools import lru_cache

import regex

from tutti.services.documents.pdf.characters import UNREADABLE, UNSPACED
from tutti.services.documents.pdf.extraction.words import Word

MAX_FORMULA_WORD_COUNT = 1

# Two letters, or one letter of a script without case.
_PROSE = regex.compile(r"(?:[\p{LC}--[\U0001d400-\U0001d7ff]]\p{M}*){2}|\p{Lo}", regex.V1)
_ADDRESS = regex.compile(r"://|^\W*www\.|\w@\w+\.")
_MATH_CHARACTER = regex.compile(
    r"[[\p{Sm}--[\x00-\xff\u2212\uff00-\uffef]]\U0001d400-\U0001d7ff\u210e]", regex.V1
)
_FORMULA_SIGN = regex.compile(r"\p{Sm}|\w\(")
_UNTYPESETTABLE = regex.compile(rf"[\p{{Co}}{UNREADABLE}]")
_FUNCTION_NAME = regex.compile(
    r"\P{L}*(?:(?:(?:arc)?(?:sin|cos|tan|cot)h?|log|ln|exp|lim|max|min|sup|inf|arg|det|dim|mod|ker)"
    r"\P{L}*)+"
)


def is_prose(word: Word) -> bool:
    """Return whether the word is worth translating. Numbers, symbols and addresses are not."""
    return not word.is_verbatim and _is_prose_text(word.text) and not _has_symbolic_font(word)


def is_scanned_formula(words: Sequence[Word]) -> bool:
    """OCR misreads formulas, so a line that is mostly one is better left as it was scanned."""
    if not words[0].scan_background or not any(_FORMULA_SIGN.search(word.text) for word in words):
        return False
    plain_word_count = sum(is_prose(word) and not _FORMULA_SIGN.search(word.text) for word in words)
    return plain_word_count <= MAX_FORMULA_WORD_COUNT and not any(
        UNSPACED.search(word.text) for word in words
    )


def is_symbolic(word: Word) -> bool:
    """Return whether the word is mathematics, an icon or a glyph that has no standard character."""
    return _has_symbolic_font(word) or (not word.text.isascii() and _is_symbolic_text(word.text))


def is_function_name(word: Word) -> bool:
    return bool(_FUNCTION_NAME.fullmatch(word.text))


def is_untypesettable(text: str) -> bool:
    """Return whether only the source font can draw a character of `text`."""
    return not text.isascii() and bool(_UNTYPESETTABLE.search(text))


def _has_symbolic_font(word: Word) -> bool:
    return word.glyphs[0].font.is_symbolic


@lru_cache(maxsize=16_384)
def _is_prose_text(text: str) -> bool:
    return bool(_PROSE.search(text)) and not _ADDRESS.search(text)


def _is_symbolic_text(text: str) -> bool:
    return not _is_prose_text(text) and bool(
        _MATH_CHARACTER.search(text) or is_untypesettable(text)
    )
