"""Widens each paragraph into the free space beside it. Thresholds are in ems."""

from collections.abc import Sequence

from tutti.services.documents.pdf.geometry import Box, HasBox, enclose_boxes
from tutti.services.documents.pdf.layout.alignment import (
    find_column_neighbors,
    get_start_alignment,
    infer_alignment,
    is_justified,
    is_running_text,
)
from tutti.services.documents.pdf.layout.columns import (
    measure_column,
    unify_columns,
)
from tutti.services.documents.pdf.layout.line_breaks import MIN_PROSE_WIDTH
from tutti.services.documents.pdf.layout.model import Alignment, Frame, Paragraph
from tutti.services.documents.pdf.layout.obstacles import Obstacle
from tutti.services.documents.pdf.layout.surroundings import Surroundings

OBSTACLE_CLEARANCE = 0.3
TEXT_CLEARANCE = 0.8
MAX_CELL_PADDING = 2.0
COLUMN_EDGE_TOLERANCE = 0.5
MIN_TABLE_RULE_RATIO = 2.0
MAX_MULTILINE_GROWTH = 0.4
# A label next to the page margin may use this share of it, unless a rule marks the margin.
USABLE_MARGIN_SHARE = 0.4


def build_frames(paragraphs: Sequence[Paragraph], page: Surroundings) -> list[Frame]:
    neighbors = {paragraph: find_column_neighbors(paragraph, page) for paragraph in paragraphs}
    alignments: dict[HasBox, Alignment] = {
        paragraph: infer_alignment(paragraph, neighbors[paragraph], page)
        for paragraph in paragraphs
    }
    frames = []
    for paragraph in paragraphs:
        alignment = alignments[paragraph]
        is_flush = alignment is get_start_alignment(paragraph)
        justified = is_flush and is_justified(paragraph, neighbors[paragraph])
        room, is_cell = _measure_room(paragraph, alignments, page)
        column = room if is_cell else measure_column(paragraph, neighbors[paragraph], room, page)
        if justified:
            room = column = paragraph.box
        elif not is_cell:
            room = _limit_growth(paragraph, neighbors[paragraph], room, column)
        box = _grow_box(paragraph.box, room, alignment)
        frames.append(Frame(paragraph, alignment, justified, is_cell, box, column.clip_to(box)))
    unify_columns(frames, page)
    return frames


def _measure_room(
    paragraph: Paragraph, alignments: dict[HasBox, Alignment], page: Surroundings
) -> tuple[Box, bool]:
    """Return the free extent around `paragraph`, and whether rules enclose it on both sides."""
    box, size = paragraph.box, paragraph.size
    on_left, on_right = page.find_beside(box)
    limits = _get_outer_limits(paragraph, page)
    left_room, right_room = box.left - limits.left, limits.right - box.right
    if on_left:
        is_contested = alignments.get(on_left) in (Alignment.LEFT, Alignment.CENTER)
        gap = box.left - on_left.box.right - _get_clearance(on_left) * size
        left_room = min(left_room, gap / 2 if is_contested else gap)
    if on_right:
        is_contested = alignments.get(on_right) in (Alignment.RIGHT, Alignment.CENTER)
        gap = on_right.box.left - box.right - _get_clearance(on_right) * size
        right_room = min(right_room, gap / 2 if is_contested else gap)
    room = box._replace(left=box.left - max(0, left_room), right=box.right + max(0, right_room))
    if cell := _find_cell_interior(paragraph, on_left, on_right):
        return (room if alignments[paragraph] is Alignment.CENTER else cell), True
    return room, False


def _get_clearance(neighbor: HasBox) -> float:
    return OBSTACLE_CLEARANCE if isinstance(neighbor, Obstacle) else TEXT_CLEARANCE


def _get_outer_limits(paragraph: Paragraph, page: Surroundings) -> Box:
    """Return the extent of the table that `paragraph` is in, or else of the page's text."""
    area, box, size = page.text_area, paragraph.box, paragraph.size
    nearby_obstacles = page.obstacles.find_overlapping(box.expand(0, MAX_CELL_PADDING * size))
    for rule, _ in nearby_obstacles:
        spans_text = rule.left <= box.left and box.right <= rule.right
        if spans_text and rule.width >= MIN_TABLE_RULE_RATIO * box.width:
            return area._replace(left=max(area.left, rule.left), right=min(area.right, rule.right))
    is_label = box.width < min(MIN_PROSE_WIDTH * size, area.width / 2)
    is_at_margin = min(box.left - area.left, area.right - box.right) <= box.width / 2
    if nearby_obstacles or not (is_label and is_at_margin):
        return area
    usable_margin = USABLE_MARGIN_SHARE * (area.left - page.page_box.left)
    if box.center_x < area.center_x:
        return area._replace(left=area.left - usable_margin)
    return area._replace(right=area.right + usable_margin)


def _find_cell_interior(
    paragraph: Paragraph, on_left: HasBox | None, on_right: HasBox | None
) -> Box | None:
    box = paragraph.box
    if not (isinstance(on_left, Obstacle) and isinstance(on_right, Obstacle)):
        return None
    padding = min(box.left - on_left.box.right, on_right.box.left - box.right)
    is_walled = min(on_left.box.height, on_right.box.height) >= box.height
    is_pair = abs(on_left.box.height - on_right.box.height) <= paragraph.size
    if not (is_walled and is_pair) or padding > MAX_CELL_PADDING * paragraph.size:
        return None
    return box._replace(left=on_left.box.right + padding, right=on_right.box.left - padding)


def _limit_growth(
    paragraph: Paragraph, neighbors: Sequence[Paragraph], room: Box, column: Box
) -> Box:
    """Keep text out of the gutter beside a column of running text."""
    if is_running_text(paragraph):
        return column
    box = paragraph.box
    interior = box.expand(-COLUMN_EDGE_TOLERANCE * paragraph.size, 0)
    columns = [
        other.box
        for other in neighbors
        if is_running_text(other)
        if other.box.left <= interior.left and interior.right <= other.box.right
    ]
    if columns:
        room = enclose_boxes([column, *columns]).clip_to(room)
    if len(paragraph.lines) > 1:
        room = enclose_boxes([column, box.expand(MAX_MULTILINE_GROWTH * box.width, 0)]).clip_to(
            room
        )
    return room


def _grow_box(box: Box, room: Box, alignment: Alignment) -> Box:
    match alignment:
        case Alignment.LEFT:
            return box._replace(right=room.right)
        case Alignment.RIGHT:
            return box._replace(left=room.left)
        case Alignment.CENTER:
            return box.expand(min(box.left - room.left, room.right - box.right), 0)
