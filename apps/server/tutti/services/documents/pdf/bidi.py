"""Restores the reading order of a line that a PDF stores in visual order."""

import re
import unicodedata
from collections.abc import Sequence

# A line is matched as a string with one class for each glyph: right-to-left (R), left-to-right (L),
# digit (N), separator within a number (s) and neutral (a space).
_CLASSES = {"R": "R", "AL": "R", "NSM": "R", "L": "L", "EN": "N", "AN": "N", "CS": "s", "ES": "s"}
_NUMBER = r"N(?:s?N)*"
_LEFT_TO_RIGHT_RUN = re.compile(rf"(?:{_NUMBER})?L(?:[^R]*[LN])?|{_NUMBER}")
_RIGHT_TO_LEFT_RUN = re.compile(r"R(?:[^L]*R)?")
_BRACKET_BEFORE_WORD = re.compile(r"(?<!\S)[)\]](?=\w)")
_BRACKET_AFTER_WORD = re.compile(r"(?<=\S)[(\[](?!\w)")
_MIRRORED_BRACKETS = str.maketrans("()[]", ")(][")


def get_reading_order(glyph_texts: Sequence[str], *, is_right_to_left: bool) -> list[int]:
    """Return the indexes of `glyph_texts`, which run from left to right, in reading order."""
    classes = "".join(_CLASSES.get(unicodedata.bidirectional(text[0]), " ") for text in glyph_texts)
    if is_right_to_left:
        return _reverse_range(classes, 0, len(classes))
    order = list(range(len(classes)))
    for run in _RIGHT_TO_LEFT_RUN.finditer(classes):
        order[run.start() : run.end()] = _reverse_range(classes, run.start(), run.end())
    return order


def has_mirrored_brackets(text: str) -> bool:
    """Some producers record the shape of a bracket in right-to-left text, not its meaning."""
    return bool(_BRACKET_BEFORE_WORD.search(text) or _BRACKET_AFTER_WORD.search(text))


def mirror_brackets(text: str) -> str:
    return text.translate(_MIRRORED_BRACKETS)


def _reverse_range(classes: str, start: int, end: int) -> list[int]:
    order = list(range(start, end))
    for run in _LEFT_TO_RIGHT_RUN.finditer(classes[start:end]):
        order[run.start() : run.end()] = reversed(order[run.start() : run.end()])
    return order[::-1]
