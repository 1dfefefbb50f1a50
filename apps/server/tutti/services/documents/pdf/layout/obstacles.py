"""Reduces graphics and form fields to the edges that text must not cross. Lengths are in points."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from tutti.services.documents.pdf.extraction.content import (
    WHITE,
    Graphic,
    GraphicKind,
    get_color_distance,
)
from tutti.services.documents.pdf.geometry import Box, BoxIndex, get_reading_matrix
from tutti.services.documents.pdf.layout.model import Line

MIDLINE_INSET_SHARE = 0.35
MAX_RULE_THICKNESS = 3.0
MAX_SOLID_SIZE = 8.0
MAX_UNSEEN_COLOR_DISTANCE = 2
CONTAINMENT_TOLERANCE = 0.3
# Comparing fills is quadratic in the worst case, and a page with more of them is a drawing.
MAX_COMPARED_GRAPHIC_COUNT = 10_000


class Obstacle(NamedTuple):
    """`box` is an edge of the graphic at `graphic_box`, or all of a thin or small one."""

    box: Box
    graphic_box: Box


def select_visible_graphics(graphics: Sequence[Graphic]) -> list[Graphic]:
    """Drop fills in their background's colour, such as the shading that Word adds to each line."""
    if len(graphics) > MAX_COMPARED_GRAPHIC_COUNT:
        return list(graphics)
    backgrounds: BoxIndex[Graphic] = BoxIndex()
    visible_graphics = []
    for graphic in graphics:
        if graphic.kind is GraphicKind.STROKE or _is_solid(graphic.box):
            visible_graphics.append(graphic)
        elif not _matches_background(graphic, backgrounds):
            visible_graphics.append(graphic)
            backgrounds.add_item(graphic)
    return visible_graphics


def rotate_graphics(graphics: Iterable[Graphic], angle: int) -> list[Graphic]:
    matrix = get_reading_matrix(angle)
    return [
        Graphic(item.kind, item.box.transform(matrix), item.paint_order, item.paint, item.path)
        for item in graphics
    ]


def build_obstacles(graphics: Iterable[Graphic], page_box: Box) -> BoxIndex[Obstacle]:
    """An edge on the page's own edge belongs to a background, and is left out."""
    interior = page_box.expand(-MAX_RULE_THICKNESS, -MAX_RULE_THICKNESS)
    edges = dict.fromkeys(edge for graphic in graphics for edge in _get_edges(graphic.box))
    return BoxIndex(edge for edge in edges if edge.box.overlaps(interior))


def remove_obstacles(obstacles: BoxIndex[Obstacle], graphic_boxes: Iterable[Box]) -> None:
    for box in graphic_boxes:
        for edge in _get_edges(box):
            obstacles.discard_item(edge)


def find_backdrops(rows: Sequence[Line], obstacles: BoxIndex[Obstacle]) -> set[Box]:
    """Return the boxes of large graphics that the text runs across, such as a watermark."""
    return {
        graphic_box
        for row in rows
        for edge, graphic_box in obstacles.find_overlapping(_get_midline(row.box))
        if not _is_solid(graphic_box)
        if any(edge.overlaps(_get_midline(word.box)) for word in row.words)
    }


def _get_midline(box: Box) -> Box:
    return box.expand(-min(box.width / 2, box.height / 2), -MIDLINE_INSET_SHARE * box.height)


def _get_edges(box: Box) -> list[Obstacle]:
    """Text may lie inside a large graphic, so only its outline is an obstacle."""
    if _is_solid(box):
        return [Obstacle(box, box)]
    left, top, right, bottom = box
    return [
        *(Obstacle(Box(left, y, right, y), box) for y in (top, bottom)),
        *(Obstacle(Box(x, top, x, bottom), box) for x in (left, right)),
    ]


def _is_solid(box: Box) -> bool:
    width, height = box.width, box.height
    return min(width, height) <= MAX_RULE_THICKNESS or max(width, height) <= MAX_SOLID_SIZE


def _matches_background(graphic: Graphic, backgrounds: BoxIndex[Graphic]) -> bool:
    if graphic.kind is not GraphicKind.FILL or not graphic.paint:
        return False
    interior = graphic.box.expand(-CONTAINMENT_TOLERANCE, -CONTAINMENT_TOLERANCE)
    background_color = WHITE
    if underlying := backgrounds.find_overlapping(interior):
        top_most = max(underlying, key=lambda other: other.paint_order)
        if not top_most.paint or not top_most.box.contains(interior):
            return False
        background_color = top_most.paint.rgb
    return get_color_distance(graphic.paint.rgb, background_color) <= MAX_UNSEEN_COLOR_DISTANCE
