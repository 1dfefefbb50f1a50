"""Infers how a paragraph is aligned. Thresholds are in ems."""

from collections import defaultdict
from collections.abc import Sequence

from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.geometry import Box
from tutti.services.documents.pdf.layout.line_breaks import (
    MIN_PROSE_LINE_COUNT,
    MIN_PROSE_WIDTH,
    find_shared_alignment,
)
from tutti.services.documents.pdf.layout.model import Alignment, Paragraph
from tutti.services.documents.pdf.layout.obstacles import Obstacle
from tutti.services.documents.pdf.layout.surroundings import Surroundings

EXACT_TOLERANCE = 0.15
LOOSE_TOLERANCE = 0.35
MIN_SPREAD_RATIO = 8
MIN_JUSTIFIED_WIDTH = 10.0
MIN_JUSTIFIED_LINE_SHARE = 0.8
MAX_CELL_PADDING = 1.0
MAX_LABEL_WIDTH = 12.0
NEIGHBORHOOD_HEIGHT = 14.0
RELIABLE_VOTE_WEIGHT = 2
# One distant neighbour can share a centre or an end edge by chance.
MIN_VOTE_WEIGHT = 11


def find_column_neighbors(paragraph: Paragraph, page: Surroundings) -> list[Paragraph]:
    """Return the paragraphs near enough above and below to share a column with `paragraph`."""
    area = paragraph.box.expand(0, NEIGHBORHOOD_HEIGHT * paragraph.size)
    nearby = page.texts.find_overlapping(area)
    return [other for other in nearby if isinstance(other, Paragraph) and other is not paragraph]


def is_running_text(paragraph: Paragraph) -> bool:
    is_wide = paragraph.box.width >= MIN_PROSE_WIDTH * paragraph.size
    return is_wide and len(paragraph.lines) >= MIN_PROSE_LINE_COUNT


def is_justified(paragraph: Paragraph, neighbors: Sequence[Paragraph]) -> bool:
    """Two lines prove nothing, so they count as justified only beside justified text."""
    box, tolerance = paragraph.box, LOOSE_TOLERANCE * paragraph.size
    *full_lines, _ = paragraph.lines
    if not full_lines or box.width < MIN_JUSTIFIED_WIDTH * paragraph.size:
        return False
    if len(full_lines) == 1:
        return any(
            abs(other.box.right - box.right) <= tolerance and is_justified(other, ())
            for other in neighbors
        )
    if paragraph.is_right_to_left:
        flush_count = sum(line.box.left - box.left <= tolerance for line in full_lines)
    else:
        flush_count = sum(box.right - line.box.right <= tolerance for line in full_lines)
    return flush_count >= MIN_JUSTIFIED_LINE_SHARE * len(full_lines)


def infer_alignment(
    paragraph: Paragraph, neighbors: Sequence[Paragraph], page: Surroundings
) -> Alignment:
    start = get_start_alignment(paragraph)
    if paragraph.lines[0].marker or paragraph.lines[-1].leader:
        return start
    return (
        _infer_from_lines(paragraph)
        or _infer_from_cell(paragraph, page)
        or _infer_from_neighbors(paragraph, neighbors)
        or _infer_from_position(paragraph, page)
        or start
    )


def get_start_alignment(paragraph: Paragraph) -> Alignment:
    return Alignment.get_start(paragraph.is_right_to_left)


def _measure_spreads(boxes: Sequence[Box]) -> dict[Alignment, float]:
    lefts, _, rights, _ = zip(*boxes, strict=True)
    centers = [box.center_x for box in boxes]
    return {
        Alignment.LEFT: max(lefts) - min(lefts),
        Alignment.CENTER: max(centers) - min(centers),
        Alignment.RIGHT: max(rights) - min(rights),
    }


def _find_only_alignment(boxes: Sequence[Box], size: float) -> Alignment | None:
    """Return the one edge that `boxes` share, or None if they share none or have equal widths."""
    spreads = _measure_spreads(boxes)
    best = min(spreads, key=spreads.__getitem__)
    max_spread = max(spreads.values())
    is_distinct = max_spread > max(2 * LOOSE_TOLERANCE * size, MIN_SPREAD_RATIO * spreads[best])
    return best if spreads[best] <= LOOSE_TOLERANCE * size and is_distinct else None


def _infer_from_lines(paragraph: Paragraph) -> Alignment | None:
    boxes = [line.text_box for line in paragraph.lines]
    if len(boxes) == 1:
        return None
    start = get_start_alignment(paragraph)
    alignment = _find_only_alignment(boxes, paragraph.size)
    if paragraph.box.width <= MAX_LABEL_WIDTH * paragraph.size:
        return alignment
    # A justified paragraph with an indent and a full last line shares only its end edge.
    is_indented = boxes[0].width < boxes[1].width and alignment is not Alignment.CENTER
    if is_indented and _measure_spreads(boxes[1:])[start] <= LOOSE_TOLERANCE * paragraph.size:
        return start
    return alignment or start


def _infer_from_cell(paragraph: Paragraph, page: Surroundings) -> Alignment | None:
    """Text that fills its cell has equal margins too, so they must be wider than padding."""
    on_left, on_right = page.find_beside(paragraph.box)
    if not (isinstance(on_left, Obstacle) and isinstance(on_right, Obstacle)):
        return None
    left_room = (paragraph.box.left - on_left.box.right) / paragraph.size
    right_room = (on_right.box.left - paragraph.box.right) / paragraph.size
    is_centered = left_room > 2 * LOOSE_TOLERANCE and abs(left_room - right_room) <= EXACT_TOLERANCE
    return Alignment.CENTER if is_centered and on_left.box.height == on_right.box.height else None


def _infer_from_neighbors(paragraph: Paragraph, neighbors: Sequence[Paragraph]) -> Alignment | None:
    """Each neighbour that shares exactly one edge votes for it; nearer ones count for more."""
    votes: defaultdict[Alignment, float] = defaultdict(float)
    box, start = paragraph.box, get_start_alignment(paragraph)
    for other in neighbors:
        if alignment := _get_vote(paragraph, other):
            distance = max(other.box.top - box.bottom, box.top - other.box.bottom) / paragraph.size
            weight = RELIABLE_VOTE_WEIGHT if alignment is start or is_running_text(other) else 1
            votes[alignment] += weight * (NEIGHBORHOOD_HEIGHT - distance + 1)
    credible = (
        side for side, weight in votes.items() if side is start or weight >= MIN_VOTE_WEIGHT
    )
    return max(credible, key=votes.__getitem__, default=None)


def _get_vote(paragraph: Paragraph, other: Paragraph) -> Alignment | None:
    """A line that fills its column shares the end edge by chance, so it counts for the start."""
    box, size = paragraph.box, paragraph.size
    alignment = find_shared_alignment(box, other.box, EXACT_TOLERANCE * size)
    if alignment is None:
        return None
    width_difference = abs(other.box.width - box.width) / size
    is_long = box.width > 2 * MAX_LABEL_WIDTH * size and alignment is not Alignment.CENTER
    if is_long or (is_running_text(other) and width_difference <= MAX_CELL_PADDING):
        return get_start_alignment(paragraph)
    return alignment if width_difference > 2 * EXACT_TOLERANCE else None


def _infer_from_position(paragraph: Paragraph, page: Surroundings) -> Alignment | None:
    box, size = paragraph.box, paragraph.size
    on_left, on_right = page.find_beside(box)
    left_room = (box.left - (on_left.box.right if on_left else page.text_area.left)) / size
    right_room = ((on_right.box.left if on_right else page.text_area.right) - box.right) / size
    is_boxed = isinstance(on_left, Obstacle) and isinstance(on_right, Obstacle)
    if is_boxed and abs(left_room - right_room) <= 2 * LOOSE_TOLERANCE:
        return Alignment.CENTER
    if min(left_room, right_room) <= MAX_CELL_PADDING:
        if max(left_room, right_room) <= MAX_CELL_PADDING or box.width > page.text_area.width / 2:
            return None
        return Alignment.LEFT if left_room < right_room else Alignment.RIGHT
    centers = (page.page_box.center_x, page.text_area.center_x)
    is_centered = any(abs(box.center_x - center) <= LOOSE_TOLERANCE * size for center in centers)
    is_in_figure = isinstance(on_left, Obstacle) or isinstance(on_right, Obstacle)
    is_code = paragraph.style.family is FontFamily.MONO
    is_label = is_in_figure and not is_code and box.width <= MAX_LABEL_WIDTH * size
    return Alignment.CENTER if is_centered or is_label else None
