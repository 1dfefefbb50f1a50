"""Groups lines into paragraphs. Thresholds are in ems."""

from collections.abc import Mapping, Sequence

from tutti.services.documents.pdf.characters import SENTENCE_END
from tutti.services.documents.pdf.geometry import Box, BoxIndex, enclose_boxes
from tutti.services.documents.pdf.layout.formulas import is_display_formula
from tutti.services.documents.pdf.layout.line_breaks import (
    EDGE_TOLERANCE,
    continues_in_lowercase,
    find_shared_alignment,
    is_prose_width,
    is_wrapped,
)
from tutti.services.documents.pdf.layout.model import Alignment, Line, Paragraph
from tutti.services.documents.pdf.layout.surroundings import Surroundings, get_core

MIN_LINE_PITCH = 0.75
MAX_LINE_PITCH = 1.75
MAX_PROSE_LINE_PITCH = 2.6
MAX_PITCH_VARIATION = 0.22
MAX_FORMULA_PITCH_EXCESS = 0.5
MAX_SIZE_RATIO = 1.08
MAX_INDENT = 5.0
BLOCK_CONTEXT_LINE_COUNT = 3
MIN_RULE_COVERAGE = 0.5
INK_MARGIN = 0.25


def build_paragraphs(lines: Sequence[Line], page: Surroundings) -> list[Paragraph]:
    """Return the paragraphs in painting order, including those without prose."""
    ranks = {line: rank for rank, line in enumerate(lines)}
    paragraphs = [
        paragraph
        for column in _build_columns(lines, page)
        for paragraph in _split_column(column, ranks, page)
    ]
    return sorted(paragraphs, key=lambda paragraph: ranks[paragraph.lines[0]])


def _build_columns(lines: Sequence[Line], page: Surroundings) -> list[list[Line]]:
    """Chain each line to the line above it, if they have one size and no rule between them."""
    index = BoxIndex(lines)
    columns: list[list[Line]] = []
    columns_by_last_line: dict[Line, list[Line]] = {}
    for line in sorted(lines, key=lambda line: (round(line.baseline), line.box.left)):
        above = _find_line_above(line, index)
        if above and above in columns_by_last_line and _may_share_paragraph(above, line, page):
            column = columns_by_last_line.pop(above)
        else:
            column = []
            columns.append(column)
        column.append(line)
        columns_by_last_line[line] = column
    return columns


def _find_line_above(line: Line, index: BoxIndex[Line]) -> Line | None:
    area = line.box._replace(top=line.baseline - MAX_PROSE_LINE_PITCH * line.size)
    max_baseline = line.baseline - MIN_LINE_PITCH * line.size
    candidates = (other for other in index.find_overlapping(area) if other.baseline <= max_baseline)
    return max(candidates, key=lambda other: (round(other.baseline), -other.box.left), default=None)


def _may_share_paragraph(above: Line, line: Line, page: Surroundings) -> bool:
    if max(above.size, line.size) > MAX_SIZE_RATIO * min(above.size, line.size):
        return False
    if is_display_formula(above) or is_display_formula(line):
        return False
    left, right = max(above.box.left, line.box.left), min(above.box.right, line.box.right)
    between = Box(left, above.baseline, right, line.box.center_y)
    return not any(
        obstacle.box.clip_to(between).width >= MIN_RULE_COVERAGE * between.width
        for obstacle in page.obstacles.find_overlapping(between)
    )


def _split_column(
    column: Sequence[Line], ranks: Mapping[Line, int], page: Surroundings
) -> list[Paragraph]:
    groups = [[column[0]]]
    for index in range(1, len(column)):
        lines, line = groups[-1], column[index]
        if (
            not (line.marker or lines[-1].leader)
            and any(member.has_prose for member in lines)
            and _follows_in_content(lines[-1], line, ranks, page)
            and _has_even_pitch(column, index, page)
            and _is_aligned(lines, line)
            and is_wrapped(lines[-1], line, _get_block(column, index), page)
            and not _would_enclose_neighbor(lines, line, page)
        ):
            lines.append(line)
        else:
            groups.append([line])
    return [Paragraph(lines) for lines in groups]


def _follows_in_content(
    above: Line, line: Line, ranks: Mapping[Line, int], page: Surroundings
) -> bool:
    """Producers paint a paragraph's lines in turn, but a table row by row."""
    if ranks[line] == ranks[above] + 1:
        return True
    return is_prose_width(above, page.page_box) and continues_in_lowercase(above, line)


def _get_pitch(column: Sequence[Line], index: int) -> float:
    """Return the distance from line `index` to the one above, or infinity outside `column`."""
    if not 0 < index < len(column):
        return float("inf")
    return (column[index].baseline - column[index - 1].baseline) / column[index].size


def _has_even_pitch(column: Sequence[Line], index: int, page: Surroundings) -> bool:
    """Running text may be double-spaced, and a formula may push two of its lines apart."""
    above, line, pitch = column[index - 1], column[index], _get_pitch(column, index)
    excess = pitch - min(_get_pitch(column, index - 1), _get_pitch(column, index + 1))
    if excess <= MAX_PITCH_VARIATION and pitch <= MAX_LINE_PITCH:
        return True
    if not is_prose_width(above, page.page_box):
        return False
    if excess <= MAX_PITCH_VARIATION:
        return not (line.style.is_bold and line.first_word.text[:1].isupper())
    has_formula = any(word.is_verbatim for word in (*above.words, *line.words))
    is_mid_sentence = continues_in_lowercase(above, line) or (
        has_formula and not SENTENCE_END.search(above.ending)
    )
    return is_mid_sentence and excess <= MAX_FORMULA_PITCH_EXCESS


def _get_block(column: Sequence[Line], index: int) -> Sequence[Line]:
    max_pitch = _get_pitch(column, index) + MAX_PITCH_VARIATION
    start, end = index - 1, index + 1
    while index - start <= BLOCK_CONTEXT_LINE_COUNT and _get_pitch(column, start) <= max_pitch:
        start -= 1
    while end - index <= BLOCK_CONTEXT_LINE_COUNT and _get_pitch(column, end) <= max_pitch:
        end += 1
    return column[start:end]


def _is_aligned(lines: Sequence[Line], line: Line) -> bool:
    """Only the first line of a paragraph may be indented or outdented."""
    above, box = lines[-1].text_box, line.text_box
    alignment = find_shared_alignment(above, box, EDGE_TOLERANCE * line.size)
    if lines[-1].is_right_to_left:
        start, indent = Alignment.RIGHT, abs(above.right - box.right) / line.size
    else:
        start, indent = Alignment.LEFT, abs(above.left - box.left) / line.size
    if len(lines) == 1:
        return (
            alignment is not None or indent <= MAX_INDENT or continues_in_lowercase(lines[0], line)
        )
    if alignment is start or indent <= 2 * INK_MARGIN:
        return True
    return alignment is not None and alignment is find_shared_alignment(
        lines[-2].text_box, above, EDGE_TOLERANCE * line.size
    )


def _would_enclose_neighbor(lines: Sequence[Line], line: Line, page: Surroundings) -> bool:
    """Return whether adding `line` would stretch the paragraph's box over something else."""
    current = enclose_boxes(member.box for member in lines)
    extended = enclose_boxes((current, line.box))
    margin = INK_MARGIN * line.size
    if extended.width - current.width <= margin:
        extended = extended._replace(top=line.box.top)
    return any(
        not item.box.overlaps(get_core(current)) and not item.box.overlaps(get_core(line.box))
        for item in page.find_overlapping(extended.expand(-margin, -margin))
    )
