"""Chooses the size, line pitch and position of each translated paragraph. Thresholds are in ems."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise

from tutti.services.documents.pdf.extraction.words import ASCENT
from tutti.services.documents.pdf.text.model import BlockStack
from tutti.services.documents.pdf.typesetting.paragraph import (
    LINE_HEIGHT,
    MAX_SHRINK_STEP,
    TargetParagraph,
)

# A paragraph that needs this many more steps than the median of its style shrinks alone.
MAX_SHARED_EXTRA_STEPS = 3
# A heading or label shrinks by up to this ratio in width to stay on one line.
MAX_ONE_LINE_COMPRESSION = 1.25
MAX_LOOSE_PITCH_RATIO = 1.12
# A paragraph this close to the one above follows it when that one gets shorter.
MAX_ATTACHED_GAP = 0.6
HEIGHT_TOLERANCE_POINTS = 0.05


@dataclass(frozen=True)
class TargetStack:
    source: BlockStack
    paragraphs: Sequence[TargetParagraph]


def fit_widths(stack: TargetStack) -> None:
    """Shrink each paragraph until its widest word fits, or all of it if it should not wrap."""
    for paragraph in stack.paragraphs:
        block = paragraph.block
        is_label = len(block.lines) == 1 and (block.style.is_bold or len(stack.paragraphs) == 1)
        nearly_fits = paragraph.text_width <= MAX_ONE_LINE_COMPRESSION * paragraph.max_width
        width = paragraph.text_width if is_label and nearly_fits else paragraph.word_width
        for step in range(MAX_SHRINK_STEP):
            paragraph.require_step(step)
            if paragraph.get_line_width(width) <= paragraph.max_width:
                break


def fit_heights(page_stacks: Sequence[TargetStack]) -> None:
    """Shrink until every stack fits, with one size for each style on the page."""
    paragraphs_by_style = defaultdict(list)
    for stack in page_stacks:
        _fit_height(stack)
        for paragraph in stack.paragraphs:
            style = paragraph.block.style
            paragraphs_by_style[style.family, style.size, style.is_bold].append(paragraph)
    for paragraphs in paragraphs_by_style.values():
        shared_step = _find_shared_step(paragraphs)
        for paragraph in paragraphs:
            paragraph.shrink_to_step(shared_step)


def position_paragraphs(stack: TargetStack) -> None:
    """Keep each paragraph where its source was, unless a neighbour needs the space."""
    _loosen_line_pitches(stack)
    placements = list(zip(stack.paragraphs, _get_gaps(stack), strict=True))
    limit = stack.source.box.top
    for paragraph, gap in placements:
        is_first = paragraph is stack.paragraphs[0]
        paragraph.top = limit + gap
        if is_first or gap > MAX_ATTACHED_GAP * paragraph.font_size:
            paragraph.top = max(paragraph.top, _get_source_top(paragraph, stack))
        limit = paragraph.top + paragraph.get_height(paragraph.line_pitch)
    limit = stack.source.box.bottom - min(0, _get_spare_height(stack))
    for paragraph, gap in reversed(placements):
        paragraph.top = min(paragraph.top, limit - paragraph.get_height(paragraph.line_pitch))
        limit = paragraph.top - gap


def _fit_height(stack: TargetStack) -> None:
    step = min(paragraph.shrink_step for paragraph in stack.paragraphs)
    while _get_spare_height(stack) < -HEIGHT_TOLERANCE_POINTS and step < MAX_SHRINK_STEP:
        step += 1
        for paragraph in stack.paragraphs:
            paragraph.require_step(step)


def _get_gaps(stack: TargetStack) -> list[float]:
    """Return the least space above each paragraph."""
    gaps = [0.0]
    for above, paragraph in pairwise(stack.paragraphs):
        source_gap = paragraph.block.source_box.top - above.block.source_box.bottom
        min_gap = (paragraph.typeface.min_line_pitch - LINE_HEIGHT) * paragraph.font_size
        gaps.append(max(min_gap, source_gap * paragraph.size_scale))
    return gaps


def _get_spare_height(stack: TargetStack) -> float:
    heights = (paragraph.get_height(paragraph.get_tight_pitch()) for paragraph in stack.paragraphs)
    return stack.source.box.height - sum(heights) - sum(_get_gaps(stack))


def _find_shared_step(paragraphs: Sequence[TargetParagraph]) -> int:
    ordered = sorted(paragraphs, key=lambda paragraph: paragraph.required_step)
    steps = [paragraph.required_step for paragraph in ordered]
    running_widths = list(accumulate(paragraph.text_width for paragraph in ordered))
    median_step = steps[bisect_left(running_widths, running_widths[-1] / 2)]
    return max(step for step in steps if step <= median_step + MAX_SHARED_EXTRA_STEPS)


def _loosen_line_pitches(stack: TargetStack) -> None:
    """Spend the stack's spare height on line pitch, up to that of the source."""
    ranges = {}
    for paragraph in stack.paragraphs:
        tight = paragraph.get_tight_pitch()
        ratio = min(MAX_LOOSE_PITCH_RATIO, 1 / paragraph.size_scale)
        ranges[paragraph] = (tight, max(tight, ratio * paragraph.block.line_pitch))
    extra_height = sum(
        paragraph.get_height(loose) - paragraph.get_height(tight)
        for paragraph, (tight, loose) in ranges.items()
    )
    growth = stack.source.box.bottom - stack.paragraphs[-1].block.source_box.bottom
    spare_height = max(0, _get_spare_height(stack) - growth)
    share = 1 if spare_height >= extra_height else spare_height / extra_height
    for paragraph, (tight, loose) in ranges.items():
        paragraph.line_pitch = tight + share * (loose - tight)


def _get_source_top(paragraph: TargetParagraph, stack: TargetStack) -> float:
    block = paragraph.block
    if stack.source.is_vertically_centered and max(len(block.lines), paragraph.count_lines()) > 1:
        return block.source_box.center_y - paragraph.get_height(paragraph.line_pitch) / 2
    return block.baseline - ASCENT * paragraph.font_size
