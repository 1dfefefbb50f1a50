"""Splits rows at rules, leaders and column gaps. Thresholds are in ems."""

import re
from collections.abc import Sequence
from itertools import groupby
from statistics import median_low

from tutti.services.documents.pdf.characters import UNSPACED
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.extraction.words import MIN_SPACE_WIDTH, Word
from tutti.services.documents.pdf.geometry import Box, BoxIndex
from tutti.services.documents.pdf.layout.model import Line
from tutti.services.documents.pdf.layout.obstacles import Obstacle

MAX_PLAIN_SPACE = 0.7
MAX_MONOSPACE_SPACE = 1.3
MAX_RUN_IN_SPACE = 1.3
# OCR leaves a gap for each symbol that it cannot read.
MAX_OCR_SPACE = 3.0
MAX_SPACE_VARIATION = 1.35
MAX_SENTENCE_SPACE_VARIATION = 3.2
NEIGHBOR_DISTANCE = 1.0
EDGE_TOLERANCE = 0.4
EVEN_SPACE_TOLERANCE = 0.06
MIN_LEADER_LENGTH = 4
MAX_LEADER_GAP = 2.5

_FILLER = re.compile(r"[._·…]+")
_POSSIBLE_FILLER = re.compile(r"(?:^|[ ._·…])[._·…]")
_EMBEDDED_FILLER = re.compile(rf"[._·…]{{{MIN_LEADER_LENGTH}}}")


def split_rows(rows: Sequence[Line], obstacles: BoxIndex[Obstacle]) -> list[Line]:
    segments = [segment for row in rows for segment in _split_at_fillers(row)]
    index = BoxIndex(segments)
    return [line for segment in segments for line in _split_at_gaps(segment, index, obstacles)]


def _split_at_fillers(row: Line) -> list[Line]:
    """Dots become the leader of the text before them. Underscores are a blank, and stay."""
    if not _POSSIBLE_FILLER.search(" ".join([word.text for word in row.words])):
        return [row]
    words = [part for word in row.words for part in _detach_filler(word)]
    lines: list[Line] = []
    text: list[Word] = []
    for is_filler, grouped in groupby(words, key=lambda word: bool(_FILLER.fullmatch(word.text))):
        group = list(grouped)
        if not is_filler or not _is_filler_run(group, text, row.size):
            text += group
            continue
        is_adjacent = text and group[0].left - text[-1].right <= MAX_LEADER_GAP * row.size
        if is_adjacent and "_" not in group[0].text and not row.is_right_to_left:
            lines.append(Line(text, leader=group))
        else:
            lines += [Line(part) for part in (text, group) if part]
        text = []
    if not lines:
        return [row]
    return [*lines, Line(text)] if text else lines


def _is_filler_run(fillers: Sequence[Word], preceding: Sequence[Word], size: float) -> bool:
    if fillers[0].scan_background:
        return fillers[-1].right - fillers[0].left > MAX_OCR_SPACE * size
    if sum(len(word.text) for word in fillers) >= MIN_LEADER_LENGTH:
        return True
    *_, before_last, last = [fillers[0], *preceding, *fillers]
    return last.left - before_last.right > MAX_PLAIN_SPACE * size


def _detach_filler(word: Word) -> list[Word]:
    if not _EMBEDDED_FILLER.search(word.text):
        return [word]
    groups = groupby(word.glyphs, key=lambda glyph: bool(_FILLER.fullmatch(glyph.text)))
    return [word.select_glyphs(list(glyphs)) for _, glyphs in groups]


def _find_gaps(row: Line) -> dict[int, Box]:
    """Return the spaces of `row` at half height, by the index of the word after each."""
    gaps = {}
    y, min_width = row.box.center_y, MIN_SPACE_WIDTH * row.size
    right = row.words[0].right
    for index, word in enumerate(row.words):
        if word.left - right >= min_width:
            gaps[index] = Box(right, y, word.left, y)
        right = max(right, word.right)
    return gaps


def _split_at_gaps(row: Line, rows: BoxIndex[Line], obstacles: BoxIndex[Obstacle]) -> list[Line]:
    gaps = _find_gaps(row)
    nearby_obstacles = obstacles.find_overlapping(row.text_box) if gaps else []
    max_space = _get_max_plain_space(row)
    starts = [
        index
        for index, gap in gaps.items()
        if (nearby_obstacles and _has_divider(gap, nearby_obstacles))
        or (gap.width > max_space and not _is_stretched_space(row, index, gaps, rows))
    ]
    if not starts:
        return [row]
    lines = [Line(row.words[start:end]) for start, end in zip([0, *starts], starts, strict=False)]
    return [*lines, Line(row.words[starts[-1] :], leader=row.leader)]


def _get_max_plain_space(row: Line) -> float:
    is_monospace = row.style.family is FontFamily.MONO
    return (MAX_MONOSPACE_SPACE if is_monospace else MAX_PLAIN_SPACE) * row.size


def _has_divider(gap: Box, obstacles: Sequence[Obstacle]) -> bool:
    return any(gap.overlaps(box) and box.width < gap.width for box, _ in obstacles)


def _is_stretched_space(row: Line, index: int, gaps: dict[int, Box], rows: BoxIndex[Line]) -> bool:
    """A wide space of running text has text above or below it; a column gap has other gaps."""
    gap, before, after = gaps[index], row.words[index - 1], row.words[index]
    is_narrow = (
        gap.width <= (MAX_OCR_SPACE if before.scan_background else MAX_RUN_IN_SPACE) * row.size
    )
    if is_narrow and UNSPACED.fullmatch(before.text) and UNSPACED.fullmatch(after.text):
        return True
    reach = gap.expand(0, row.box.height / 2 + NEIGHBOR_DISTANCE * row.size)
    neighbors = [other for other in rows.find_overlapping(reach) if other is not row]
    bridges = [other for other in neighbors if _bridges_gap(other, gap)]
    is_run_in = is_narrow and (
        bridges or before.text.endswith(":") or _is_ideographic_space(before, after)
    )
    if is_run_in and not any(_shares_gap(other, gap) for other in neighbors):
        return True
    if _is_evenly_justified(row, [*gaps.values()], neighbors):
        return True
    follows_punctuation = not before.text[-1:].isalnum()
    variation = MAX_SENTENCE_SPACE_VARIATION if follows_punctuation else MAX_SPACE_VARIATION
    if gap.width > variation * median_low(other.width for other in gaps.values()):
        return False
    tolerance = EDGE_TOLERANCE * row.size
    if any(abs(other.box.right - row.box.right) <= tolerance for other in bridges):
        return True
    is_lowercase_phrase = before.text[-1:].isalpha() and after.text[:1].islower()
    return is_lowercase_phrase and not any(_shares_gap(other, gap) for other in neighbors)


def _is_ideographic_space(before: Word, after: Word) -> bool:
    is_one_run = after.follows_space and before.paint_order == after.paint_order
    return is_one_run and bool(UNSPACED.match(after.text))


def _is_evenly_justified(row: Line, gaps: Sequence[Box], neighbors: Sequence[Line]) -> bool:
    """Justification makes all spaces equal, and does not line them up from row to row."""
    widths, tolerance = [gap.width for gap in gaps], EVEN_SPACE_TOLERANCE * row.size
    if len(gaps) == 1 or max(widths) - min(widths) > tolerance or not row.has_prose:
        return False
    return any(
        abs(other.box.right - row.box.right) <= EDGE_TOLERANCE * row.size
        and all(abs(gap.right - gaps[0].right) > tolerance for gap in _find_gaps(other).values())
        for other in neighbors
    )


def _find_wide_gaps(row: Line, gap: Box) -> list[Box]:
    max_space = _get_max_plain_space(row)
    gaps = _find_gaps(row).values()
    return [other for other in gaps if other.width > max_space and other.overlaps_horizontally(gap)]


def _bridges_gap(row: Line, gap: Box) -> bool:
    spans_gap = row.text_box.left < gap.left and gap.right < row.text_box.right
    return spans_gap and not _find_wide_gaps(row, gap)


def _shares_gap(row: Line, gap: Box) -> bool:
    starts_after_gap = abs(row.text_box.left - gap.right) <= EDGE_TOLERANCE * row.size
    return starts_after_gap or bool(_find_wide_gaps(row, gap))
