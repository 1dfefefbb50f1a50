"""Attaches bullets and list numbers to their lines. Thresholds are in ems."""

from collections.abc import Sequence
from dataclasses import replace

import regex

from tutti.services.documents.pdf.extraction.content import Graphic
from tutti.services.documents.pdf.extraction.words import Word
from tutti.services.documents.pdf.geometry import Box, BoxIndex
from tutti.services.documents.pdf.layout.model import Line
from tutti.services.documents.pdf.layout.obstacles import Obstacle

MAX_MARKER_GAP = 3.0
MAX_SECTION_NUMBER_GAP = 1.3
MIN_TAB_WIDTH = 0.42
MIN_TAB_TO_SPACE_RATIO = 1.3
DRAWN_BULLET_SIZES = (0.15, 0.5)
MAX_DRAWN_BULLET_GAP = 1.5
MARKER_BAND_HEIGHT = 0.3

_BULLET = regex.compile(r"[•‣⁃∙＊※・\u25a0-\u25ff\u2605-\u27bf\p{Co}]")
_AMBIGUOUS_BULLET = regex.compile(r"[-–—*∗·◦o§\ufffd]")
_ENUMERATOR = regex.compile(
    r"[(（\[]?(?:\d{1,3}(?:\.\d{1,2})*|\p{L}|[ivx]{2,5}|[IVX]{2,5})[.)）\]、．]"
)
_SECTION_NUMBER = regex.compile(r"\d{1,2}(?:\.\d{1,2})*")


def attach_markers(
    lines: Sequence[Line], graphics: BoxIndex[Graphic], obstacles: BoxIndex[Obstacle]
) -> list[Line]:
    """Return `lines` without those that became the marker of another."""
    index = BoxIndex(lines)
    marker_lines: set[Line] = set()
    result = []
    for line in lines:
        if not line.has_prose:
            result.append(line)
        elif (other := _find_marker_line(line, index, obstacles)) and other not in marker_lines:
            marker_lines.add(other)
            result.append(replace(line, marker=_to_marker(other.words[0])))
        elif bullet := _find_drawn_bullet(line, graphics):
            result.append(replace(line, marker=bullet))
        else:
            result.append(_split_off_marker(line))
    return [line for line in result if line not in marker_lines]


def starts_like_list_item(line: Line) -> bool:
    """Return whether the line starts with a number or dash, which running text can do too."""
    return _may_be_marker(line.first_word, line) and len(line.words) > 1


def _may_be_marker(word: Word, line: Line) -> bool:
    text = word.text[::-1] if line.is_right_to_left else word.text
    return any(pattern.fullmatch(text) for pattern in (_BULLET, _AMBIGUOUS_BULLET, _ENUMERATOR))


def _to_marker(word: Word) -> Word:
    is_bullet = _BULLET.fullmatch(word.text) or _AMBIGUOUS_BULLET.fullmatch(word.text)
    return replace(word, is_verbatim=True) if is_bullet and not word.scan_background else word


def _get_area_before(line: Line, width: float) -> Box:
    box = line.text_box
    left = box.right if line.is_right_to_left else box.left - width
    area = Box(left, box.center_y, left + width, box.center_y)
    return area.expand(0, MARKER_BAND_HEIGHT * line.size / 2)


def _get_gap(first: Box, second: Box) -> float:
    return max(first.left - second.right, second.left - first.right)


def _find_marker_line(
    line: Line, lines: BoxIndex[Line], obstacles: BoxIndex[Obstacle]
) -> Line | None:
    area = _get_area_before(line, MAX_MARKER_GAP * line.size)
    candidates = [other for other in lines.find_overlapping(area) if other is not line]
    nearest = min(candidates, key=lambda other: _get_gap(line.box, other.box), default=None)
    if nearest is None or len(nearest.words) > 1 or nearest.leader or nearest.has_prose:
        return None
    word, gap = nearest.words[0], _get_gap(line.box, nearest.box)
    is_section_number = (
        _SECTION_NUMBER.fullmatch(word.text)
        and word.style.is_bold
        and gap <= MAX_SECTION_NUMBER_GAP * line.size
    )
    if not (_may_be_marker(word, line) or is_section_number):
        return None
    is_divided = obstacles.find_overlapping(_get_area_before(line, gap + nearest.box.width))
    return None if is_divided else nearest


def _find_drawn_bullet(line: Line, graphics: BoxIndex[Graphic]) -> Word | None:
    min_size, max_size = (size * line.size for size in DRAWN_BULLET_SIZES)
    area = _get_area_before(line, MAX_DRAWN_BULLET_GAP * line.size)
    shapes = [
        shape for shape in graphics.find_overlapping(area) if not shape.box.contains(line.box)
    ]
    if len(shapes) != 1 or not shapes[0].path:
        return None
    box = shapes[0].box
    if not (min_size <= box.width <= max_size and min_size <= box.height <= max_size):
        return None
    return replace(
        line.first_word,
        left=box.left,
        right=box.right,
        glyphs=[],
        graphics=shapes,
        is_verbatim=True,
    )


def _detach_bullet(line: Line) -> Line:
    """Chinese and Japanese put no space after a bullet."""
    word, *others = line.words
    if len(word.glyphs) == 1 or not _BULLET.fullmatch(word.glyphs[0].text) or word.is_verbatim:
        return line
    parts = [word.select_glyphs(word.glyphs[:1]), word.select_glyphs(word.glyphs[1:])]
    return replace(line, words=[*parts, *others])


def _split_off_marker(line: Line) -> Line:
    """A bullet is always a marker. A number or dash is one when a tab follows it."""
    line = _detach_bullet(line)
    if not starts_like_list_item(line):
        return line
    first, *others = reversed(line.words) if line.is_right_to_left else line.words
    gap = _get_gap(first.box, others[0].box)
    space = _get_gap(others[0].box, others[1].box) if len(others) > 1 else 0
    is_tab = gap >= max(MIN_TAB_WIDTH * line.size, MIN_TAB_TO_SPACE_RATIO * space)
    if not (is_tab or _BULLET.fullmatch(first.text)):
        return line
    return Line([word for word in line.words if word is not first], _to_marker(first), line.leader)
