"""Measurements of a text that output validation compares. Each is computed on first use."""

import html
import re
import zlib
from functools import cached_property

import regex
from rapidfuzz.distance import Levenshtein

from tutti.services.translation.protected_tokens import split_protected_tokens
from tutti.services.translation.scripts import extract_foreign_letters

# The number of Latin letters that one character of each range typically translates to.
_CHARACTER_WEIGHTS = (
    (re.compile("[\u3400-\u9fff]+"), 3.0),  # Han
    (re.compile("[\uac00-\ud7a3]+"), 2.3),  # Hangul
    (re.compile("[\u3040-\u30ff\u1200-\u167f]+"), 1.5),  # Kana, Ethiopic, Canadian syllabics
)
_WEIGHTED_CHARACTER_PATTERN = re.compile("[\u1200-\u167f\u3040-\ud7a3]")
_WORD_PATTERN = regex.compile(r"\p{Alphabetic}+")
_MARKDOWN_CODE_PATTERN = re.compile("```[^`]*```|`[^`\n]+`")
# A call, index, snake_case or dotted name, an assignment, a brace, or a command-line option.
_CODE_SYNTAX_PATTERN = re.compile(r"[A-Za-z][(\[_]|[a-z]\.[a-z]{2}|[={}]|^--?[a-z]")
_MIN_CODE_TOKEN_SHARE = 0.2
# With fewer lowercase words, a text may be a name or a term that stays as it is.
_MIN_PROSE_WORD_COUNT = 4
_SAMPLE_WINDOW_COUNT = 16
_SAMPLE_WINDOW_LENGTH = 24
_PROBE_LENGTH = 8
_PREFIX_LENGTH = 128
_MIN_PREFIX_SIMILARITY = 0.7
_MIN_COPY_SIMILARITY = 0.9


class TextProfile:
    def __init__(self, text: str) -> None:
        self.text = text.strip()

    @cached_property
    def weighted_length(self) -> float:
        """The length in Latin letters, which is comparable between scripts."""
        sample = _sample_text(self.text)
        return len(self.text) * _compute_weighted_length(sample) / max(len(sample), 1)

    @cached_property
    def line_count(self) -> int:
        """The number of lines that are not blank."""
        return sum(1 for line in self.text.split("\n") if line.strip())

    @cached_property
    def information_density(self) -> float:
        """Compressed bytes per unit of length. A repetition loop lowers it."""
        return len(zlib.compress(self.text.encode(), level=1)) / max(self.weighted_length, 1)

    @property
    def has_recurring_middle(self) -> bool:
        """A cheap precondition of a loop that fills most of the text."""
        middle = len(self.text) // 2
        return self.text.count(self.text[middle : middle + _PROBE_LENGTH]) > 2

    @property
    def protected_tokens(self) -> list[str]:
        """The tokens to copy. `&As;` in `Q&As;` has an entity's form, but is not one."""
        tokens = self._parts[1::2]
        return [token for token in tokens if token[0] != "&" or html.unescape(token) != token]

    @cached_property
    def words(self) -> list[str]:
        """The runs of letters outside protected tokens and Markdown code."""
        return _WORD_PATTERN.findall(self._free_text)

    @property
    def is_prose(self) -> bool:
        return sum(1 for word in self.words if word == word.lower()) >= _MIN_PROSE_WORD_COUNT

    @cached_property
    def is_source_code(self) -> bool:
        tokens = self._free_text.split()
        code_tokens = [
            token for token in tokens if token.isascii() and _CODE_SYNTAX_PATTERN.search(token)
        ]
        return len(code_tokens) > _MIN_CODE_TOKEN_SHARE * len(tokens)

    @cached_property
    def letters(self) -> str:
        return "".join(self.words).lower()

    @cached_property
    def ngrams(self) -> set[str]:
        """Letter sequences of about a syllable: one character in CJK text, otherwise three."""
        size = 1 if _WEIGHTED_CHARACTER_PATTERN.search(self.text) else 3
        letters = self.letters
        return {letters[index : index + size] for index in range(len(letters) - size + 1)}

    def compute_script_share(self, script: str) -> float:
        """Return the share of the letters that belong to `script`, or 1 without letters."""
        sample = _sample_text(self._free_text)
        foreign_letters = extract_foreign_letters(sample, script)
        if not foreign_letters:
            return 1.0
        letters = "".join(_WORD_PATTERN.findall(sample))
        return 1 - _compute_weighted_length(foreign_letters) / _compute_weighted_length(letters)

    def has_similar_prefix(self, other: "TextProfile") -> bool:
        prefixes = self.text[:_PREFIX_LENGTH], other.text[:_PREFIX_LENGTH]
        return _are_similar(*prefixes, _MIN_PREFIX_SIMILARITY)

    def is_copy_of(self, source: "TextProfile") -> bool:
        """Whether the letters are nearly those of `source`. Most texts differ in their prefixes."""
        return (
            self.has_similar_prefix(source)
            and bool(source.letters)
            and _are_similar(self.letters, source.letters, _MIN_COPY_SIMILARITY)
        )

    @cached_property
    def _parts(self) -> list[str]:
        return split_protected_tokens(self.text)

    @property
    def _free_text(self) -> str:
        return _MARKDOWN_CODE_PATTERN.sub(" ", " ".join(self._parts[::2]))


def _sample_text(text: str) -> str:
    """Return evenly spaced windows of a long text, which estimate a share at a fixed cost."""
    step = len(text) // _SAMPLE_WINDOW_COUNT
    if step <= _SAMPLE_WINDOW_LENGTH:
        return text
    return "".join(
        text[start : start + _SAMPLE_WINDOW_LENGTH] for start in range(0, len(text), step)
    )


def _compute_weighted_length(text: str) -> float:
    if not _WEIGHTED_CHARACTER_PATTERN.search(text):
        return len(text)
    return len(text) + sum(
        (weight - 1) * sum(map(len, pattern.findall(text)))
        for pattern, weight in _CHARACTER_WEIGHTS
    )


def _are_similar(first: str, second: str, min_similarity: float) -> bool:
    return Levenshtein.normalized_similarity(first, second, score_cutoff=min_similarity) > 0
