"""Turns links, underlines, strike-throughs and highlights into styles, so they follow the text.

Thresholds are in ems. Offsets are measured downwards from the baseline.
"""

from collections.abc import Callable, Sequence
from dataclasses import replace
from itertools import groupby, pairwise
from typing import NamedTuple

from tutti.services.documents.pdf.extraction.content import Graphic, GraphicKind
from tutti.services.documents.pdf.extraction.words import Style, Word
from tutti.services.documents.pdf.geometry import Box, BoxIndex
from tutti.services.documents.pdf.layout.model import Line

MAX_LINE_THICKNESS = 0.16
UNDERLINE_OFFSETS = (0.0, 0.3)
STRIKE_OFFSETS = (-0.42, -0.18)
MAX_LINE_OVERHANG = 0.35
HIGHLIGHT_HEIGHTS = (0.9, 1.8)
MAX_HIGHLIGHT_PADDING = 0.55
MAX_TIGHT_PADDING = 0.08
MAX_SPACE_WIDTH = 1.0
MAX_BASELINE_OFFSET = 0.1


class LinkArea(NamedTuple):
    box: Box
    annotation_index: int


def apply_decorations(row: Line, graphics: BoxIndex[Graphic], links: BoxIndex[LinkArea]) -> Line:
    words = row.words
    center_line = row.box._replace(top=row.box.center_y, bottom=row.box.center_y)
    for link in links.find_overlapping(center_line):
        if link.box.height <= HIGHLIGHT_HEIGHTS[1] * row.size:
            words = _apply_link(words, link, row)
    for graphic in graphics.find_overlapping(row.box.expand(0, UNDERLINE_OFFSETS[1] * row.size)):
        if graphic.path and (restyle := _classify_graphic(graphic, row)):
            words = _restyle_words(words, graphic.box, restyle, [graphic])
    return row if words is row.words else Line(words)


def _apply_link(words: Sequence[Word], link: LinkArea, row: Line) -> Sequence[Word]:
    """A link much wider than its text is a button or a table row, and stays where it is."""
    if _measure_overhang(row, link.box) > MAX_SPACE_WIDTH:
        return words
    index = link.annotation_index
    return _restyle_words(words, link.box, lambda style: style._replace(link_index=index), [])


def _classify_graphic(graphic: Graphic, row: Line) -> Callable[[Style], Style] | None:
    box = graphic.box
    height, offset = box.height / row.size, (box.center_y - row.baseline) / row.size
    if box.width > row.box.width + 2 * MAX_HIGHLIGHT_PADDING * row.size:
        return None
    if height <= MAX_LINE_THICKNESS and _measure_overhang(row, box) <= MAX_LINE_OVERHANG:
        if UNDERLINE_OFFSETS[0] <= offset <= UNDERLINE_OFFSETS[1]:
            return lambda style: style._replace(is_underlined=True)
        if STRIKE_OFFSETS[0] <= offset <= STRIKE_OFFSETS[1]:
            return lambda style: style._replace(is_struck=True)
    is_line_high = HIGHLIGHT_HEIGHTS[0] <= height <= HIGHLIGHT_HEIGHTS[1]
    if is_line_high and graphic.kind is GraphicKind.FILL and graphic.paint:
        color = graphic.paint.rgb
        if _is_highlight(box, row):
            return lambda style: style._replace(highlight=color)
    return None


def _is_highlight(box: Box, row: Line) -> bool:
    """A padded fill is a highlight only within running text; alone, it is a cell or a label."""
    if not box.top < row.box.center_y < box.bottom:
        return False
    reach = box.expand(MAX_HIGHLIGHT_PADDING * row.size, 0)
    has_neighbor = any(
        reach.overlaps(word.box) and not box.overlaps_horizontally(word.box) for word in row.words
    )
    max_padding = 2 * MAX_HIGHLIGHT_PADDING if has_neighbor else 2 * MAX_TIGHT_PADDING
    return _measure_overhang(row, box) <= max_padding


def _measure_overhang(row: Line, box: Box) -> float:
    """Return the total distance from the ends of `box` to the ends of the phrase that it spans."""
    glyphs = [
        glyph
        for word in row.words
        if word.left < box.right and box.left < word.right
        if abs(word.baseline - row.baseline) <= MAX_BASELINE_OFFSET * row.size
        for glyph in word.glyphs
        if box.left <= (glyph.left + glyph.right) / 2 <= box.right
    ]
    gaps = (glyph.left - previous.right for previous, glyph in pairwise(glyphs))
    if not glyphs or max(gaps, default=0) > MAX_SPACE_WIDTH * row.size:
        return float("inf")
    return (abs(glyphs[0].left - box.left) + abs(glyphs[-1].right - box.right)) / row.size


def _restyle_words(
    words: Sequence[Word], box: Box, restyle: Callable[[Style], Style], graphics: list[Graphic]
) -> list[Word]:
    result = []
    for word in words:
        if word.right <= box.left or box.right <= word.left:
            result.append(word)
            continue
        for is_inside, glyphs in groupby(
            word.glyphs, key=lambda glyph: box.left <= (glyph.left + glyph.right) / 2 <= box.right
        ):
            part = word.select_glyphs(list(glyphs))
            if is_inside:
                part = replace(part, style=restyle(part.style), graphics=part.graphics + graphics)
            result.append(part)
    return result
