"""Measurements of a text that output validation compares. Each is computed on first use."""

import re
import zlib
from functools import cached_property

import regex

from tutti.services.translation.protected_tokens import PROTECTED_TOKEN_PATTERN
from tutti.services.translation.scripts import extract_script_characters

# The number of Latin letters that one character of each range typically translates to.
_CHARACTER_WEIGHTS = (
    (re.compile("[\u3400-\u9fff]+"), 3.0),  # Han
    (re.compile("[\u3040-\u30ff]+"), 1.5),  # Kana
    (re.compile("[\uac00-\ud7a3]+"), 2.3),  # Hangul
    (re.compile("[\u1200-\u167f]+"), 1.6),  # Ethiopic and Canadian syllabics
)
_WORD_PATTERN = regex.compile(r"\p{L}[\p{L}\p{M}]*")


def _compute_weighted_length(text: str) -> float:
    """Return the length in Latin letters, which is comparable between scripts."""
    if text.isascii():
        return len(text)
    return len(text) + sum(
        (weight - 1) * sum(map(len, pattern.findall(text)))
        for pattern, weight in _CHARACTER_WEIGHTS
    )


class TextProfile:
    def __init__(self, text: str) -> None:
        self.text = text.strip()

    @cached_property
    def weighted_length(self) -> float:
        return _compute_weighted_length(self.text)

    @cached_property
    def line_count(self) -> int:
        """The number of lines that are not blank."""
        return sum(1 for line in self.text.splitlines() if line.strip())

    @cached_property
    def information_density(self) -> float:
        """Compressed bytes per unit of length. A repetition loop lowers it."""
        return len(zlib.compress(self.text.encode(), level=1)) / max(self.weighted_length, 1)

    @cached_property
    def protected_tokens(self) -> list[str]:
        return self._parts[1::2]

    @cached_property
    def words(self) -> list[str]:
        """The runs of letters outside protected tokens."""
        return _WORD_PATTERN.findall(" ".join(self._parts[::2]))

    @cached_property
    def letters(self) -> str:
        return "".join(self.words).lower()

    @cached_property
    def ngrams(self) -> set[str]:
        """Letter sequences of about a syllable: one character in CJK text, otherwise three."""
        size = 1 if self.weighted_length > 1.3 * len(self.text) else 3
        letters = self.letters
        return {letters[index : index + size] for index in range(len(letters) - size + 1)}

    def compute_script_share(self, script: str) -> float:
        """Return the share of the letters that belong to `script`, or 1 without letters."""
        if not self.letters:
            return 1.0
        script_letters = extract_script_characters(self.letters, script)
        return _compute_weighted_length(script_letters) / _compute_weighted_length(self.letters)

    @cached_property
    def _parts(self) -> list[str]:
        return PROTECTED_TOKEN_PATTERN.split(self.text)
