"""Detects pages of Chinese, Japanese or Korean that are written in columns."""

from collections.abc import Sequence
from itertools import pairwise

import regex

from tutti.services.documents.pdf.extraction.words import Word

# Fewer vertical characters are labels, which are translated along their column.
MIN_VERTICAL_CHARACTER_COUNT = 20
MIN_VERTICAL_SHARE = 0.5
# In ems.
MAX_COLUMN_DRIFT = 0.2
CHARACTER_PITCHES = (0.8, 1.25)

_WIDE_CHARACTER = regex.compile(r"[\p{East_Asian_Width=W}\p{East_Asian_Width=F}]")


def is_vertical_page(words: Sequence[Word]) -> bool:
    """Producers use a vertical font, or position each glyph of a horizontal one."""
    vertical_count = sum(len(word.text) for word in words if word.glyphs[0].font.is_vertical)
    vertical_count += sum(_is_stacked(upper, lower) for upper, lower in pairwise(words))
    character_count = sum(len(word.text) for word in words)
    return vertical_count >= max(MIN_VERTICAL_CHARACTER_COUNT, MIN_VERTICAL_SHARE * character_count)


def _is_stacked(upper: Word, lower: Word) -> bool:
    if len(lower.text) != 1 or not _WIDE_CHARACTER.match(lower.text):
        return False
    size = upper.style.size
    pitch = (lower.baseline - upper.baseline) / size
    is_in_column = abs(lower.left - upper.left) <= MAX_COLUMN_DRIFT * size
    return is_in_column and CHARACTER_PITCHES[0] <= pitch <= CHARACTER_PITCHES[1]
