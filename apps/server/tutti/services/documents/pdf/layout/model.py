"""Lines, paragraphs and frames, in reading coordinates."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from functools import cached_property
from itertools import groupby
from operator import attrgetter

from tutti.services.documents.pdf.characters import RIGHT_TO_LEFT
from tutti.services.documents.pdf.extraction.words import ASCENT, DESCENT, Style, Word
from tutti.services.documents.pdf.geometry import Box, enclose_boxes
from tutti.services.documents.pdf.layout.vocabulary import is_prose, is_scanned_formula

DEFAULT_LINE_PITCH = 1.2
MIN_RIGHT_TO_LEFT_SHARE = 0.3


@dataclass(eq=False)
class Line:
    """Words on one baseline of one column or cell, from left to right.

    `marker` is a bullet or list number before the text, and `leader` the dots after it.
    `box` includes both, and `text_box` neither.
    """

    words: Sequence[Word]
    marker: Word | None = None
    leader: Sequence[Word] = ()

    def __post_init__(self) -> None:
        prose_words = [word for word in self.words if is_prose(word)]
        self._main_words = prose_words or self.words
        self.has_prose = bool(prose_words) and not is_scanned_formula(self.words)
        self.style = get_dominant_style(self._main_words)
        self.size = self.style.size
        baselines = [word.baseline for word in self._main_words if word.style == self.style]
        self.baseline = baselines[len(baselines) // 2]
        top, bottom = self.baseline - ASCENT * self.size, self.baseline + DESCENT * self.size
        left, right = self.words[0].left, max(word.right for word in self.words)
        self.text_box = Box(left, top, right, bottom)
        for word in self.attachments:
            left, right = min(left, word.left), max(right, word.right)
        self.box = Box(left, top, right, bottom)

    @property
    def attachments(self) -> list[Word]:
        return [self.marker, *self.leader] if self.marker else [*self.leader]

    @cached_property
    def is_right_to_left(self) -> bool:
        text = "".join(word.text for word in self._main_words)
        if text.isascii():
            return False
        return len(RIGHT_TO_LEFT.findall(text)) > MIN_RIGHT_TO_LEFT_SHARE * len(text)

    @property
    def first_word(self) -> Word:
        return self.words[-1 if self.is_right_to_left else 0]

    @cached_property
    def ending(self) -> str:
        """The text of the last word in reading order."""
        return self.words[0].text[::-1] if self.is_right_to_left else self.words[-1].text


class Alignment(StrEnum):
    LEFT = "left"
    CENTER = "center"
    RIGHT = "right"

    @classmethod
    def get_start(cls, is_right_to_left: bool) -> "Alignment":
        return cls.RIGHT if is_right_to_left else cls.LEFT


@dataclass(eq=False)
class Paragraph:
    """Lines that wrap within one rectangle. A paragraph cut by a column end is two of these."""

    lines: Sequence[Line]

    def __post_init__(self) -> None:
        lines = self.lines
        words = (word for line in lines for word in line.words)
        self.style = lines[0].style if len(lines) == 1 else get_dominant_style(words)
        self.size = self.style.size
        self.has_prose = any(line.has_prose for line in lines)
        self.is_right_to_left = 2 * sum(line.is_right_to_left for line in lines) >= len(lines)
        boxes = [line.box for line in lines]
        if not self.has_prose:
            boxes += [word.ink_box for word in self.all_words if word.is_verbatim]
        self.box = enclose_boxes(boxes)

    @property
    def angle(self) -> int:
        return self.lines[0].words[0].angle

    @property
    def line_pitch(self) -> float:
        """The distance between baselines, in ems."""
        if len(self.lines) == 1:
            return DEFAULT_LINE_PITCH
        distance = self.lines[-1].baseline - self.lines[0].baseline
        return distance / (len(self.lines) - 1) / self.size

    @property
    def all_words(self) -> list[Word]:
        return [word for line in self.lines for word in (*line.words, *line.attachments)]


@dataclass(eq=False)
class Frame:
    """Where a paragraph's translation may go.

    `box` is the paragraph's box widened into free space. `column` is the extent that the paragraph
    shares with its neighbours, whose far edge the text moves to when its direction changes.
    A list item then keeps `list_indent` from that edge, and an anchored frame does not move.
    """

    paragraph: Paragraph
    alignment: Alignment
    is_justified: bool
    is_in_cell: bool
    box: Box
    column: Box
    list_indent: float = 0
    is_anchored: bool = False


@dataclass(eq=False)
class Stack:
    """Frames that follow each other in a column, and may shift up and down within `box`."""

    box: Box
    frames: list[Frame] = field(default_factory=list)
    is_vertically_centered: bool = False


def get_dominant_style(words: Iterable[Word]) -> Style:
    character_counts: defaultdict[Style, int] = defaultdict(int)
    for style, group in groupby(words, key=attrgetter("style")):
        character_counts[style] += sum(len(word.text) for word in group if not word.is_verbatim)
    return max(character_counts, key=character_counts.__getitem__)
