"""Joins lines, and tells a hyphen that the typesetter added from one that the author wrote."""

from collections.abc import Sequence
from itertools import pairwise

import regex

from tutti.services.documents.pdf.characters import HYPHENS, UNSPACED
from tutti.services.documents.pdf.text.model import Piece, Span, get_plain_text, merge_spans

MIN_COMPOUND_PART_LENGTH = 3
# English words that are nearly always hyphenated when another word follows them directly.
COMPOUND_PREFIXES = frozenset(
    {"self", "well", "non", "half", "cross", "high", "low", "long", "short", "full", "third"}
)

_WORD = regex.compile(r"\p{L}+(?:[-‐]\p{L}+)*")
# The (?r) flag anchors `match` at the end of the text.
_BROKEN_WORD = regex.compile(rf"(?r)({_WORD.pattern})[-‐]")
_BREAK_WITHOUT_SPACE = regex.compile(r"(?r)\S[-‐–—/]|(?:://|www\.)\S*[._=?&]|https?:")


class LineJoiner:
    """Uses the document's own words as its dictionary, so it works in any language."""

    def __init__(self, lines: Sequence[list[Piece]]) -> None:
        self._words: set[str] = set()
        texts = ["", *(get_plain_text(line).lower() for line in lines)]
        breaks = []
        for previous, text in pairwise(texts):
            words = _WORD.findall(text)
            if parts := _find_broken_word(previous, text):
                breaks.append(parts)
                words = words[1:]
            self._words.update(words[:-1] if text.endswith(HYPHENS) else words)
        self._is_hyphenated = any(head + tail in self._words for head, tail in breaks)

    def join_lines(self, lines: Sequence[list[Piece]]) -> list[Piece]:
        pieces: list[Piece] = []
        for line in lines:
            if pieces and line:
                pieces[-1:] = self._end_line(pieces[-1], line)
            pieces += line
        return merge_spans(pieces)

    def _end_line(self, last: Piece, next_line: list[Piece]) -> list[Piece]:
        if not isinstance(last, Span):
            return [last, Span(" ", last.style)]
        following = get_plain_text(next_line)
        parts = _find_broken_word(last.text, following)
        if parts and self._is_one_word(*parts):
            return [last._replace(text=last.text[:-1])]
        is_unspaced = UNSPACED.match(last.text[-1]) or UNSPACED.match(following)
        ends_sentence = last.text.endswith(".") and not following[0].islower()
        if is_unspaced or (_BREAK_WITHOUT_SPACE.match(last.text) and not ends_sentence):
            return [last]
        return [last._replace(text=last.text + " ")]

    def _is_one_word(self, head: str, tail: str) -> bool:
        if head[-1].isupper() != tail[0].isupper():
            return False
        head, tail = head.lower(), tail.lower()
        if f"{head}-{tail}" in self._words:
            return False
        if head + tail in self._words:
            return True
        if head in COMPOUND_PREFIXES or not (head + tail).isalpha():
            return False
        known_part_count = sum(
            len(part) >= MIN_COMPOUND_PART_LENGTH and part in self._words for part in (head, tail)
        )
        return known_part_count < (2 if self._is_hyphenated else 1)


def _find_broken_word(line: str, next_line: str) -> tuple[str, str] | None:
    head, tail = _BROKEN_WORD.match(line), _WORD.match(next_line)
    return (head[1], tail[0]) if head and tail else None
