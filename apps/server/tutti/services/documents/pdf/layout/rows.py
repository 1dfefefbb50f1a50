"""Joins words into rows, which may still span several cells. Thresholds are in ems."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise
from statistics import median

from tutti.services.documents.pdf.extraction.words import ASCENT, MIN_SPACE_WIDTH, Word, join_words
from tutti.services.documents.pdf.geometry import BoxIndex
from tutti.services.documents.pdf.layout.cells import MAX_LEADER_GAP
from tutti.services.documents.pdf.layout.model import Line
from tutti.services.documents.pdf.layout.vocabulary import is_function_name, is_prose, is_symbolic

MAX_WORD_GAP = 5.0
MAX_SCRIPT_OFFSET = 0.55
MAX_SIZE_RATIO = 2.2
MAX_FORMULA_PART_DISTANCE = 0.6
FORMULA_LOOKBACK_WORD_COUNT = 12
MAX_FRAGMENT_GAP = 0.6
MAX_FRAGMENT_OFFSET = 0.45
MAX_SHADOW_OFFSET = 0.15
MIN_DROP_CAP_RATIO = 1.8
MIN_DROP_CAP_SIZE_POINTS = 20
MIN_TRACKED_LETTER_COUNT = 4
MIN_TRACKED_LETTER_SHARE = 0.7
MAX_TRACKING = 0.6


def build_rows(words: Sequence[Word]) -> list[Line]:
    """`words` share one angle and are in painting order."""
    chains: list[_Chain] = []
    for word in (_shrink_drop_cap(word, words) for word in words):
        if chains and chains[-1].accepts_word(word):
            chains[-1].add_word(word)
        else:
            chains.append(_Chain(word))
    fragments = [Line(sorted(chain.words, key=_get_left)) for chain in chains]
    return [_build_row(members) for members in _merge_fragments(fragments)]


def _build_row(fragments: Sequence[Line]) -> Line:
    words = sorted((word for fragment in fragments for word in fragment.words), key=_get_left)
    words = _join_tracked_letters(_drop_shadows(words))
    return fragments[0] if words == fragments[0].words else Line(words)


def _get_left(word: Word) -> float:
    return word.left


def _is_running_text(word: Word) -> bool:
    return is_prose(word) and not is_function_name(word)


class _Chain:
    """Consecutively painted words of one row. `_anchor` is the word that defines the baseline."""

    def __init__(self, word: Word) -> None:
        self.words = [word]
        self._anchor = word
        self._left, self._right = word.left, word.right

    def add_word(self, word: Word) -> None:
        self.words.append(word)
        self._left, self._right = min(self._left, word.left), max(self._right, word.right)
        growth = word.style.size - self._anchor.style.size
        if (growth >= 0 and is_prose(word)) or (growth > 0 and not is_prose(self._anchor)):
            self._anchor = word

    def accepts_word(self, word: Word) -> bool:
        smaller_size, size = sorted((word.style.size, self._anchor.style.size))
        gap = max(word.left - self._right, self._left - word.right)
        if gap > MAX_WORD_GAP * size or size > MAX_SIZE_RATIO * smaller_size:
            return False
        is_on_baseline = abs(word.baseline - self._anchor.baseline) <= MAX_SCRIPT_OFFSET * size
        return is_on_baseline or self._continues_formula(word, size)

    def _continues_formula(self, word: Word, size: float) -> bool:
        """Return whether the word is a stacked part of a formula, or the text that follows one."""
        recent_words = self.words[-FORMULA_LOOKBACK_WORD_COUNT:]
        is_small = word.style.size < size and not is_prose(word)
        if not (is_small or any(map(is_symbolic, (word, *recent_words)))):
            return False
        if _is_running_text(word) and word.style.size == size:
            if _is_running_text(self._anchor) or word.left < self._right:
                return False
        elif _is_running_text(self._anchor) and word.right <= self._anchor.right:
            return False
        distance = MAX_FORMULA_PART_DISTANCE * size
        reach = word.ink_box.expand(distance, distance)
        return any(reach.overlaps(other.ink_box) for other in recent_words)


def _merge_fragments(fragments: Sequence[Line]) -> list[list[Line]]:
    """Group touching fragments of a row that was not painted in one pass."""
    index = BoxIndex(fragments)
    visited: set[Line] = set()
    rows = {}
    for first in fragments:
        if first in visited:
            continue
        visited.add(first)
        members = [first]
        for member in members:
            for other in index.find_overlapping(member.box.expand(MAX_LEADER_GAP * member.size, 0)):
                if other not in visited and _share_row(member, other):
                    visited.add(other)
                    members.append(other)
        longest = max(members, key=lambda member: member.box.width)
        rows[longest] = members
    return [rows[fragment] for fragment in fragments if fragment in rows]


def _share_row(first: Line, second: Line) -> bool:
    smaller_size, size = sorted((first.size, second.size))
    gap = max(second.box.left - first.box.right, first.box.left - second.box.right)
    on_right = first if first.box.left > second.box.left else second
    is_leader = not on_right.words[0].text.strip(".")
    return (
        gap <= (MAX_LEADER_GAP if is_leader else MAX_FRAGMENT_GAP) * smaller_size
        and size <= MAX_SIZE_RATIO * smaller_size
        and abs(first.baseline - second.baseline) <= MAX_FRAGMENT_OFFSET * smaller_size
    )


def _shrink_drop_cap(cap: Word, words: Sequence[Word]) -> Word:
    """If `cap` is a drop cap, give it the style and baseline of the word that it begins."""
    if cap.style.size < MIN_DROP_CAP_SIZE_POINTS or len(cap.text) != 1 or not cap.text.isupper():
        return cap
    beside = [
        word
        for word in words
        if cap.style.size >= MIN_DROP_CAP_RATIO * word.style.size
        and abs(word.left - cap.right) <= word.style.size
        and word.style.size / 2 <= cap.baseline - word.baseline <= ASCENT * cap.style.size
    ]
    if not beside:
        return cap
    first = min(beside, key=lambda word: word.baseline)
    return replace(cap, style=first.style, baseline=first.baseline, right=first.left)


def _drop_shadows(words: Sequence[Word]) -> list[Word]:
    """Keep one copy of a word that is painted twice for a shadow, an outline or false bold."""
    result = [words[0]]
    for word in words[1:]:
        previous = result[-1]
        if word.text == previous.text and _is_in_same_position(previous, word):
            top_copy = word if word.paint_order > previous.paint_order else previous
            result[-1] = replace(top_copy, glyphs=[*previous.glyphs, *word.glyphs])
            for glyph in word.glyphs:
                glyph.text = ""
        else:
            result.append(word)
    return result


def _is_in_same_position(previous: Word, word: Word) -> bool:
    max_offset = min(MAX_SHADOW_OFFSET * word.style.size, (word.right - word.left) / 2)
    return max(word.left - previous.left, abs(word.baseline - previous.baseline)) <= max_offset


def _join_tracked_letters(words: list[Word]) -> list[Word]:
    """Rebuild the words of a row that is letter-spaced or painted backwards, glyph by glyph."""
    letter_count = sum(
        len(word.text) == 1 and word.text.isalpha() and not is_symbolic(word) for word in words
    )
    if letter_count < max(MIN_TRACKED_LETTER_COUNT, MIN_TRACKED_LETTER_SHARE * len(words)):
        return words
    gaps = [(word.left - previous.right) / word.style.size for previous, word in pairwise(words)]
    tracking = median(gaps)
    if tracking > MAX_TRACKING:
        return words
    groups = [[words[0]]]
    for word, gap in zip(words[1:], gaps, strict=True):
        is_spaced = word.follows_space and gap >= MIN_SPACE_WIDTH
        if is_spaced or gap >= tracking + MIN_SPACE_WIDTH or word.style != groups[-1][0].style:
            groups.append([])
        groups[-1].append(word)
    joined_words = [join_words(group) for group in groups]
    for word in joined_words[:-1]:
        word.right += max(0, tracking) * word.style.size
    return joined_words
