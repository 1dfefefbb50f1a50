"""Groups frames that may share vertical space, and extends each group. Thresholds are in ems."""

from collections.abc import Sequence

from tutti.services.documents.pdf.geometry import Box, HasBox, enclose_boxes
from tutti.services.documents.pdf.layout.line_breaks import MIN_PROSE_WIDTH
from tutti.services.documents.pdf.layout.model import Frame, Stack
from tutti.services.documents.pdf.layout.obstacles import Obstacle
from tutti.services.documents.pdf.layout.surroundings import Surroundings, get_core

MAX_PARAGRAPH_GAP = 2.5
ROW_TOLERANCE = 0.5
MAX_ROW_ITEM_HEIGHT = 3.0
OBSTACLE_CLEARANCE = 0.15
MAX_CELL_PADDING = 6.0
CENTERING_TOLERANCE = 0.5
MIN_GROWTH = 1.4
MAX_GROWTH_SHARE = 0.6
# The share of the gap to the next text, graphic or page edge that a stack may take.
TEXT_GAP_SHARE = 0.55
OBSTACLE_GAP_SHARE = 0.8
PAGE_MARGIN_SHARE = 0.3


def build_stacks(frames: Sequence[Frame], page: Surroundings) -> list[Stack]:
    """`frames` are in painting order. `page.texts` holds them and the untranslated paragraphs."""
    stacks: list[Stack] = []
    for index, frame in enumerate(frames):
        is_free = not _belongs_to_row(frame, frames[max(0, index - 1) : index + 2], page)
        if stacks and is_free and _continues_stack(stacks[-1], frame, page):
            stacks[-1].box = enclose_boxes((stacks[-1].box, frame.box))
        else:
            stacks.append(Stack(frame.box))
        stacks[-1].frames.append(frame)
    for stack in stacks:
        _extend_stack(stack, page)
    return stacks


def _belongs_to_row(frame: Frame, adjacent_frames: Sequence[Frame], page: Surroundings) -> bool:
    """Return whether a value, field or other cell beside `frame` ties it to its position."""
    size = frame.paragraph.size
    for other in page.find_beside(frame.box):
        if isinstance(other, Frame):
            offsets = (other.box.top - frame.box.top, other.box.center_y - frame.box.center_y)
            is_level = min(map(abs, offsets)) <= ROW_TOLERANCE * size
            is_narrow = min(other.column.width, frame.column.width) < MIN_PROSE_WIDTH * size
            is_list_item = frame.paragraph.lines[0].marker is not None
            if is_level and (other in adjacent_frames or (is_narrow and not is_list_item)):
                return True
        elif other and other.box.height <= max(MAX_ROW_ITEM_HEIGHT * size, frame.box.height):
            return True
    return False


def _continues_stack(stack: Stack, frame: Frame, page: Surroundings) -> bool:
    last = stack.frames[-1]
    max_gap = MAX_PARAGRAPH_GAP * max(frame.paragraph.size, last.paragraph.size)
    if page.find_above(frame.box, max_gap) is not last:
        return False
    if not last.paragraph.box.overlaps_horizontally(frame.paragraph.box):
        return False
    enclosed = page.find_overlapping(get_core(enclose_boxes((stack.box, frame.box))))
    return len(enclosed) <= len(stack.frames) + 1


def _extend_stack(stack: Stack, page: Surroundings) -> None:
    """Extend `stack` downwards, and also upwards if it is centred between two rules."""
    box, size = stack.box, stack.frames[-1].paragraph.size
    max_growth = max(MIN_GROWTH * size, MAX_GROWTH_SHARE * box.height)
    above = page.find_above(box, MAX_CELL_PADDING * size)
    below = page.find_below(box, max(MAX_CELL_PADDING * size, max_growth / TEXT_GAP_SHARE))
    top_growth = 0.0
    if isinstance(above, Obstacle) and isinstance(below, Obstacle):
        top_gap, bottom_gap = box.top - above.box.bottom, below.box.top - box.bottom
        if abs(top_gap - bottom_gap) <= CENTERING_TOLERANCE * size:
            stack.is_vertically_centered = len(stack.frames) == 1
            top_growth = _get_usable_gap(top_gap, above, size)
    if below:
        bottom_growth = _get_usable_gap(below.box.top - box.bottom, below, size)
    else:
        bottom_growth = PAGE_MARGIN_SHARE * (page.page_box.bottom - box.bottom)
    top = box.top - max(0, min(top_growth, max_growth))
    stack.box = Box(box.left, top, box.right, box.bottom + max(0, min(bottom_growth, max_growth)))
    page.texts.add_item(stack)


def _get_usable_gap(gap: float, neighbor: HasBox, size: float) -> float:
    if isinstance(neighbor, Obstacle):
        return min(gap - OBSTACLE_CLEARANCE * size, OBSTACLE_GAP_SHARE * gap)
    return TEXT_GAP_SHARE * gap
