"""Runs the layout steps on one page, once for each text angle."""

from collections.abc import Sequence
from dataclasses import replace

from tutti.services.documents.pdf.extraction.content import Graphic, GraphicKind, PageContent
from tutti.services.documents.pdf.extraction.words import Word
from tutti.services.documents.pdf.geometry import Box, BoxIndex, enclose_boxes, get_reading_matrix
from tutti.services.documents.pdf.layout.cells import split_rows
from tutti.services.documents.pdf.layout.decorations import LinkArea, apply_decorations
from tutti.services.documents.pdf.layout.formulas import group_formulas
from tutti.services.documents.pdf.layout.frames import build_frames
from tutti.services.documents.pdf.layout.markers import attach_markers
from tutti.services.documents.pdf.layout.model import Line, Stack
from tutti.services.documents.pdf.layout.obstacles import (
    Obstacle,
    build_obstacles,
    find_backdrops,
    remove_obstacles,
    rotate_graphics,
    select_visible_graphics,
)
from tutti.services.documents.pdf.layout.paragraphs import build_paragraphs
from tutti.services.documents.pdf.layout.rows import build_rows
from tutti.services.documents.pdf.layout.stacks import build_stacks
from tutti.services.documents.pdf.layout.surroundings import Surroundings
from tutti.services.documents.pdf.layout.vocabulary import is_prose
from tutti.services.documents.pdf.objects import get_annotation_boxes


def lay_out_page(words: Sequence[Word], content: PageContent) -> list[Stack]:
    """Return the stacks of the paragraphs to translate, in reading order."""
    field_boxes = get_annotation_boxes(content.stream.owner, "/Widget").values()
    graphics = select_visible_graphics(content.graphics)
    graphics += [Graphic(GraphicKind.FORM_FIELD, box) for box in field_boxes]
    # Text along a curve has an angle for each letter, and no words to translate.
    angles = dict.fromkeys(word.angle for word in words if word.angle % 90 == 0 or is_prose(word))
    return [stack for angle in angles for stack in _lay_out_angle(angle, words, graphics, content)]


def _lay_out_angle(
    angle: int, page_words: Sequence[Word], page_graphics: Sequence[Graphic], content: PageContent
) -> list[Stack]:
    matrix = get_reading_matrix(angle)
    page_box = content.box.transform(matrix)
    graphics = rotate_graphics(page_graphics, angle)
    obstacles = build_obstacles(graphics, page_box)
    link_boxes = get_annotation_boxes(content.stream.owner, "/Link")
    links = BoxIndex(LinkArea(box.transform(matrix), index) for index, box in link_boxes.items())
    words = [word for word in page_words if word.angle == angle]
    lines = _build_lines(words, BoxIndex(graphics), links, obstacles)

    text_boxes = [line.box for line in lines]
    turned_boxes = _get_turned_word_boxes(page_words, angle)
    if len(turned_boxes) > len(words):
        text_boxes += turned_boxes
    text_area = _measure_text_area(text_boxes, page_box)
    for box in filter(text_area.overlaps, turned_boxes):
        obstacles.add_item(Obstacle(box, box))
    return _arrange_lines(lines, Surroundings(page_box, text_area, obstacles, BoxIndex(lines)))


def _build_lines(
    words: Sequence[Word],
    graphics: BoxIndex[Graphic],
    links: BoxIndex[LinkArea],
    obstacles: BoxIndex[Obstacle],
) -> list[Line]:
    """Graphics that become part of the text, such as underlines, leave `obstacles`."""
    rows = [apply_decorations(row, graphics, links) for row in build_rows(words)]
    remove_obstacles(obstacles, _get_own_graphic_boxes(rows) | find_backdrops(rows, obstacles))
    lines = [
        part for line in split_rows(rows, obstacles) for part in group_formulas(line, graphics)
    ]
    lines = attach_markers(lines, graphics, obstacles)
    remove_obstacles(obstacles, _get_own_graphic_boxes(lines))
    return lines


def _get_own_graphic_boxes(lines: Sequence[Line]) -> set[Box]:
    words = (word for line in lines for word in (*line.words, *line.attachments))
    return {graphic.box for word in words for graphic in word.graphics}


def _get_turned_word_boxes(words: Sequence[Word], angle: int) -> list[Box]:
    """Return the boxes of the words at other right angles. Diagonal text may cross anything."""
    matrix = get_reading_matrix(angle)
    return [
        word.box.transform(get_reading_matrix(word.angle).multiply(matrix))
        for word in words
        if (word.angle - angle) % 360 in (90, 180, 270)
    ]


def _arrange_lines(lines: Sequence[Line], page: Surroundings) -> list[Stack]:
    paragraphs = build_paragraphs(lines, page)
    translated = [paragraph for paragraph in paragraphs if paragraph.has_prose]
    untranslated = [paragraph for paragraph in paragraphs if not paragraph.has_prose]
    frames = build_frames(translated, replace(page, texts=BoxIndex(paragraphs)))
    return build_stacks(frames, replace(page, texts=BoxIndex([*frames, *untranslated])))


def _measure_text_area(boxes: Sequence[Box], page_box: Box) -> Box:
    """Return the area within the page margins, taking the narrower margin for both sides."""
    extent = enclose_boxes(boxes)
    margin = max(0, min(extent.left - page_box.left, page_box.right - extent.right))
    return extent._replace(left=page_box.left + margin, right=page_box.right - margin)
