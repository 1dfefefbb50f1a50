"""Finds the end edge of the column that a start-aligned paragraph is in. Thresholds are in ems.

The end edge is the right one for left-to-right text. An extent is a position of that edge,
negated for right-to-left text, so that a larger extent is always a wider box.
"""

from collections.abc import Sequence

from tutti.services.documents.pdf.geometry import Box
from tutti.services.documents.pdf.layout.alignment import get_start_alignment
from tutti.services.documents.pdf.layout.line_breaks import MIN_PROSE_LINE_COUNT, MIN_PROSE_WIDTH
from tutti.services.documents.pdf.layout.model import Frame, Paragraph
from tutti.services.documents.pdf.layout.surroundings import Surroundings

MAX_INDENT = 5.0
MAX_RAGGED_MARGIN = 2.0
MAX_SEQUENCE_GAP = 3.5
ROOM_TOLERANCE = 0.8


def is_running_text(paragraph: Paragraph) -> bool:
    is_wide = paragraph.box.width >= MIN_PROSE_WIDTH * paragraph.size
    return is_wide and len(paragraph.lines) >= MIN_PROSE_LINE_COUNT


def measure_column(
    paragraph: Paragraph, neighbors: Sequence[Paragraph], room: Box, page: Surroundings
) -> Box:
    """Extend the box as far as the neighbours that start with it, or across an empty row."""
    max_extent = _get_extent(room, paragraph)
    if is_running_text(paragraph):
        own_extent = _get_extent(paragraph.box, paragraph)
        max_extent = min(max_extent, own_extent + MAX_RAGGED_MARGIN * paragraph.size)
    elif not any(page.find_beside(paragraph.box)):
        return _set_extent(paragraph, min(max_extent, _get_extent(page.text_area, paragraph)))
    extents = (
        _get_extent(other.box, paragraph)
        for other in (paragraph, *neighbors)
        if _start_together(paragraph, other)
    )
    reach = max_extent + ROOM_TOLERANCE * paragraph.size
    return _set_extent(paragraph, min(max_extent, max(item for item in extents if item <= reach)))


def unify_column_edges(frames: Sequence[Frame]) -> None:
    """Give paragraphs that follow each other one end edge, the nearest that all of them fit in."""
    for sequence in _find_sequences(frames):
        first = sequence[0].paragraph
        widest_extent = max(_get_extent(frame.paragraph.box, first) for frame in sequence)
        column_extents = [_get_extent(frame.column, first) for frame in sequence]
        box_extents = [_get_extent(frame.box, first) for frame in sequence]
        shared_column = min(extent for extent in column_extents if extent >= widest_extent)
        shared_box = min(extent for extent in box_extents if extent >= shared_column)
        for frame, column_extent, box_extent in zip(
            sequence, column_extents, box_extents, strict=True
        ):
            paragraph = frame.paragraph
            frame.column = _set_extent(paragraph, min(column_extent, shared_column))
            if paragraph.lines[0].marker or len(paragraph.lines) > 1:
                frame.box = _set_extent(paragraph, min(box_extent, shared_box))


def _find_sequences(frames: Sequence[Frame]) -> list[list[Frame]]:
    sequences: list[list[Frame]] = []
    for frame in sorted(frames, key=lambda frame: frame.box.top):
        paragraph = frame.paragraph
        if frame.alignment is not get_start_alignment(paragraph):
            continue
        matches = (item for item in reversed(sequences) if _follows(item[-1].paragraph, paragraph))
        if sequence := next(matches, None):
            sequence.append(frame)
        else:
            sequences.append([frame])
    return sequences


def _follows(above: Paragraph, paragraph: Paragraph) -> bool:
    return (
        paragraph.box.top - above.box.bottom <= MAX_SEQUENCE_GAP * max(above.size, paragraph.size)
        and above.box.overlaps_horizontally(paragraph.box)
        and above.is_right_to_left == paragraph.is_right_to_left
        and _start_together(above, paragraph)
    )


def _start_together(paragraph: Paragraph, other: Paragraph) -> bool:
    if paragraph.is_right_to_left:
        return abs(other.box.right - paragraph.box.right) <= MAX_INDENT * paragraph.size
    return abs(other.box.left - paragraph.box.left) <= MAX_INDENT * paragraph.size


def _get_extent(box: Box, paragraph: Paragraph) -> float:
    return -box.left if paragraph.is_right_to_left else box.right


def _set_extent(paragraph: Paragraph, extent: float) -> Box:
    """Return the paragraph's box, extended to `extent`. It never gets narrower."""
    box = paragraph.box
    if paragraph.is_right_to_left:
        return box._replace(left=min(box.left, -extent))
    return box._replace(right=max(box.right, extent))
