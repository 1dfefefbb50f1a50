"""Finds the end edge of the column that a start-aligned paragraph is in. Thresholds are in ems.

The end edge is the right one for left-to-right text. An extent is a position of that edge,
negated for right-to-left text, so that a larger extent is always a wider box.
"""

from collections.abc import Sequence
from math import inf

from tutti.services.documents.pdf.geometry import Box, Matrix, enclose_boxes
from tutti.services.documents.pdf.layout.alignment import get_start_alignment, is_running_text
from tutti.services.documents.pdf.layout.model import Frame, Paragraph
from tutti.services.documents.pdf.layout.obstacles import MAX_RULE_THICKNESS, Obstacle
from tutti.services.documents.pdf.layout.surroundings import Surroundings

MAX_INDENT = 5.0
MAX_RAGGED_MARGIN = 2.0
MAX_SEQUENCE_GAP = 3.5
ROOM_TOLERANCE = 0.8
MAX_ANCHOR_SIZE = 2.0
MIN_FORM_ANCHORED_SHARE = 0.4
MAX_LIST_INDENT_SHARE = 0.2


def measure_column(
    paragraph: Paragraph, neighbors: Sequence[Paragraph], room: Box, page: Surroundings
) -> Box:
    """Extend the box as far as the neighbours that start with it, or across an empty row."""
    members = [other for other in (paragraph, *neighbors) if _start_together(paragraph, other)]
    extents = [_get_extent(member.box, paragraph) for member in members]
    max_extent = _get_extent(room, paragraph)
    if is_running_text(paragraph):
        max_extent = min(max_extent, extents[0] + MAX_RAGGED_MARGIN * paragraph.size)
    elif not any(page.find_beside(paragraph.box)):
        column = enclose_boxes(member.box for member in members)
        mirrored_column = column.transform(Matrix(a=-1, e=2 * page.text_area.center_x))
        extents.append(_get_extent(mirrored_column, paragraph))
    reach = max_extent + ROOM_TOLERANCE * paragraph.size
    return _set_extent(paragraph, min(max_extent, max(item for item in extents if item <= reach)))


def unify_columns(frames: Sequence[Frame], page: Surroundings) -> None:
    """Make paragraphs that follow each other behave as one column."""
    for sequence in _find_sequences(frames):
        _share_end_edge(sequence)
        anchored_frames = {frame for frame in sequence if _is_anchored(frame.paragraph, page)}
        is_form = len(anchored_frames) >= MIN_FORM_ANCHORED_SHARE * len(sequence)
        for frame in sequence:
            is_label = is_form and not is_running_text(frame.paragraph)
            frame.is_anchored = frame in anchored_frames or is_label
            if frame.paragraph.lines[0].marker:
                frame.list_indent = _measure_list_indent(frame, sequence)


def _share_end_edge(sequence: Sequence[Frame]) -> None:
    """Use the nearest end edge that every paragraph of `sequence` fits in."""
    first = sequence[0].paragraph
    widest_extent = max(_get_extent(frame.paragraph.box, first) for frame in sequence)
    column_extents = [_get_extent(frame.column, first) for frame in sequence]
    box_extents = [_get_extent(frame.box, first) for frame in sequence]
    shared_column = min((item for item in column_extents if item >= widest_extent), default=inf)
    shared_box = min((item for item in box_extents if item >= shared_column), default=inf)
    for frame, column_extent, box_extent in zip(sequence, column_extents, box_extents, strict=True):
        paragraph = frame.paragraph
        frame.column = _set_extent(paragraph, min(column_extent, shared_column))
        if paragraph.lines[0].marker or len(paragraph.lines) > 1:
            frame.box = _set_extent(paragraph, min(box_extent, shared_box))


def _is_anchored(paragraph: Paragraph, page: Surroundings) -> bool:
    """Return whether the text leads to a value with dots, or follows a check box or an icon."""
    if paragraph.lines[-1].leader:
        return True
    line = paragraph.lines[0]
    before = page.find_beside(line.box)[1 if paragraph.is_right_to_left else 0]
    max_size = MAX_ANCHOR_SIZE * line.size
    return (
        isinstance(before, Obstacle)
        and before.box.expand(max_size, 0).overlaps(line.box)
        and max(before.graphic_box.width, before.graphic_box.height) <= max_size
        and before.graphic_box.width > MAX_RULE_THICKNESS
    )


def _measure_list_indent(frame: Frame, sequence: Sequence[Frame]) -> float:
    indents = (_get_indent(frame.paragraph, other.paragraph) for other in sequence)
    max_indent = min(MAX_INDENT * frame.paragraph.size, MAX_LIST_INDENT_SHARE * frame.column.width)
    return max(indent for indent in indents if indent <= max_indent)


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


def _get_indent(paragraph: Paragraph, other: Paragraph) -> float:
    if paragraph.is_right_to_left:
        return other.box.right - paragraph.box.right
    return paragraph.box.left - other.box.left


def _start_together(paragraph: Paragraph, other: Paragraph) -> bool:
    return abs(_get_indent(paragraph, other)) <= MAX_INDENT * paragraph.size


def _get_extent(box: Box, paragraph: Paragraph) -> float:
    return -box.left if paragraph.is_right_to_left else box.right


def _set_extent(paragraph: Paragraph, extent: float) -> Box:
    """Return the paragraph's box, extended to `extent`. It never gets narrower."""
    box = paragraph.box
    if paragraph.is_right_to_left:
        return box._replace(left=min(box.left, -extent))
    return box._replace(right=max(box.right, extent))
