"""Infers how a paragraph is aligned. Thresholds are in ems."""

from collections import Counter
from collections.abc import Sequence

from tutti.services.documents.pdf.geometry import Box
from tutti.services.documents.pdf.layout.model import Alignment, Paragraph
from tutti.services.documents.pdf.layout.obstacles import Obstacle
from tutti.services.documents.pdf.layout.surroundings import Surroundings

EXACT_TOLERANCE = 0.12
LOOSE_TOLERANCE = 0.35
MIN_JUSTIFIED_WIDTH = 10.0
MIN_JUSTIFIED_LINE_SHARE = 0.8
MAX_CELL_PADDING = 1.0
MAX_LABEL_WIDTH = 12.0
NEIGHBORHOOD_HEIGHT = 14.0
START_EDGE_VOTE_WEIGHT = 2


def find_column_neighbors(paragraph: Paragraph, page: Surroundings) -> list[Paragraph]:
    """Return the paragraphs near enough above and below to share a column with `paragraph`."""
    area = paragraph.box.expand(0, NEIGHBORHOOD_HEIGHT * paragraph.size)
    nearby = page.texts.find_overlapping(area)
    return [other for other in nearby if isinstance(other, Paragraph) and other is not paragraph]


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


def _find_only_alignment(boxes: Sequence[Box], size: float, tolerance: float) -> Alignment | None:
    """Return the one edge that `boxes` share, or None if they share none or have equal widths."""
    spreads = _measure_spreads(boxes)
    best = min(spreads, key=spreads.__getitem__)
    is_distinct = max(spreads.values()) > 2 * tolerance * size
    return best if spreads[best] <= tolerance * size and is_distinct else None


def _infer_from_lines(paragraph: Paragraph) -> Alignment | None:
    boxes = [line.text_box for line in paragraph.lines]
    if len(boxes) == 1:
        return None
    start = get_start_alignment(paragraph)
    alignment = _find_only_alignment(boxes, paragraph.size, LOOSE_TOLERANCE)
    if paragraph.box.width <= MAX_LABEL_WIDTH * paragraph.size:
        return alignment
    # A justified paragraph with an indent and a full last line shares only its end edge.
    is_indented = boxes[0].width < boxes[1].width and alignment is not Alignment.CENTER
    if is_indented and _measure_spreads(boxes[1:])[start] <= LOOSE_TOLERANCE * paragraph.size:
        return start
    return alignment or start


def _infer_from_neighbors(paragraph: Paragraph, neighbors: Sequence[Paragraph]) -> Alignment | None:
    """Each neighbour that shares exactly one edge votes for it; nearer ones count for more."""
    votes: Counter[Alignment] = Counter()
    box, size = paragraph.box, paragraph.size
    for other in neighbors:
        alignment = _find_only_alignment([box, other.box], size, EXACT_TOLERANCE)
        is_full_line = (
            alignment is Alignment.get_start(not paragraph.is_right_to_left)
            and box.width > 2 * MAX_LABEL_WIDTH * size
        )
        fills_column = len(other.lines) > 1 and abs(other.box.width - box.width) < size
        if alignment and not is_full_line and not fills_column:
            distance = max(other.box.top - box.bottom, box.top - other.box.bottom) / size
            votes[alignment] += round(NEIGHBORHOOD_HEIGHT - distance) + 1
    if votes:
        votes[get_start_alignment(paragraph)] *= START_EDGE_VOTE_WEIGHT
    return max(votes, key=votes.__getitem__, default=None)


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
    is_label = is_in_figure and box.width <= MAX_LABEL_WIDTH * size
    return Alignment.CENTER if is_centered or is_label else None
