"""Separates visible words from hidden ones and from the OCR layer of a scan."""

import statistics
from collections.abc import Sequence
from pathlib import Path

from tutti.services.documents.pdf.extraction.content import (
    BLACK,
    WHITE,
    Graphic,
    GraphicKind,
    PageContent,
    get_color_distance,
)
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.extraction.rendering import PageRendering
from tutti.services.documents.pdf.extraction.words import Style, Word
from tutti.services.documents.pdf.geometry import Box, BoxIndex, enclose_boxes, get_reading_matrix

INVISIBLE_RENDER_MODES = (3, 7)
MAX_CAMOUFLAGE_DISTANCE = 12
# The height of a word's centre above its baseline, in ems.
CENTER_HEIGHT = 0.3
CORE_INSET_SHARE = 0.125
# Painted text under an image is an OCR layer only if this share of the page's words is unseen.
MIN_OCR_WORD_SHARE = 0.7
# OCR guesses each word's size. Sizes within this ratio of the page's median become the median.
MAX_OCR_SIZE_RATIO = 1.3
MIN_LIGHT_PAPER_LEVEL = 110
MIN_WATERMARK_SIZE_POINTS = 36
MIN_WATERMARK_LEVEL = 140


def select_readable_words(words: Sequence[Word], content: PageContent, path: Path) -> list[Word]:
    """Return the words that a reader sees, as text or in a scan, and mark the others as removed."""
    areas = BoxIndex(item for item in content.graphics if item.kind is not GraphicKind.STROKE)
    hidden_words, suspects = set(), []
    for word in words:
        center = _get_center(word)
        overlapping_areas = areas.find_overlapping(center)
        if _is_clipped(word, center) or _is_unpainted_symbol(word):
            hidden_words.add(word)
        elif _may_be_hidden(word, overlapping_areas):
            suspects.append(word)
        if word.style.size >= MIN_WATERMARK_SIZE_POINTS:
            _make_watermark_translucent(word, overlapping_areas)
    if suspects:
        rendering = PageRendering(path, content, enclose_boxes(map(_get_page_box, suspects)))
        for word in _find_overprinting_words(words, suspects):
            rendering.ignore_text(_get_page_box(word))
        hidden_words |= _find_hidden_words(suspects, len(words), areas, rendering)
    for word in hidden_words:
        word.mark_removed()
    return [word for word in words if word not in hidden_words]


def _find_overprinting_words(words: Sequence[Word], suspects: Sequence[Word]) -> set[Word]:
    """Return the other words drawn over a suspect, whose ink must not be taken for its own."""
    others = BoxIndex(set(words) - set(suspects))
    return {
        other
        for word in suspects
        for other in others.find_overlapping(_get_core(word))
        if other.paint_order > word.paint_order and other.angle == word.angle
    }


def _find_hidden_words(
    suspects: Sequence[Word],
    page_word_count: int,
    areas: BoxIndex[Graphic],
    rendering: PageRendering,
) -> set[Word]:
    """Return the suspects that leave no mark, except those of an OCR layer, which are restyled."""
    unseen_words = [
        word
        for word in suspects
        if _is_unpainted(word) or not rendering.shows_text(_get_page_core(word))
    ]
    is_scan = len(unseen_words) >= MIN_OCR_WORD_SHARE * page_word_count
    ocr_words = [
        word
        for word in unseen_words
        if (is_scan and _is_on_image(word, areas)) or _describes_drawn_text(word, rendering)
    ]
    _restyle_ocr_words(ocr_words, rendering)
    return set(unseen_words) - set(ocr_words)


def _make_watermark_translucent(word: Word, overlapping_areas: Sequence[Graphic]) -> None:
    """Translations are drawn last, so give pale text on bare paper a colour that hides nothing."""
    style, level = word.style, min(word.style.color)
    is_on_paper = all(
        area.paint_order > word.paint_order or (area.paint and area.paint.rgb == WHITE)
        for area in overlapping_areas
    )
    if is_on_paper and MIN_WATERMARK_LEVEL <= level < 255:
        opacity = 1 - level / 255
        red, green, blue = (round((channel - level) / opacity) for channel in style.color)
        word.style = style._replace(color=(red, green, blue), opacity=opacity * style.opacity)


def _get_center(word: Word) -> Box:
    x, y = get_reading_matrix(word.angle).transform_point(
        (word.left + word.right) / 2, word.baseline - CENTER_HEIGHT * word.style.size
    )
    return Box(x, y, x, y)


def _get_core(word: Word) -> Box:
    """Return the middle of the word, which no neighbour reaches."""
    box = word.box
    return box.expand(-CORE_INSET_SHARE * box.width, -CORE_INSET_SHARE * box.height)


def _get_page_core(word: Word) -> Box:
    return _get_core(word).transform(get_reading_matrix(word.angle))


def _get_page_box(word: Word) -> Box:
    return word.box.transform(get_reading_matrix(word.angle))


def _is_clipped(word: Word, center: Box) -> bool:
    clip = word.glyphs[0].state.clip
    return not (clip.overlaps(center) or clip.overlaps(_get_page_core(word)))


def _is_unpainted(word: Word) -> bool:
    return word.style.opacity == 0 or word.glyphs[0].state.render_mode in INVISIBLE_RENDER_MODES


def _is_unpainted_symbol(word: Word) -> bool:
    return word.style.opacity == 0 and not any(map(str.isalnum, word.text))


def _is_on_image(word: Word, areas: BoxIndex[Graphic]) -> bool:
    """A shape over the image, such as a redaction, hides the word."""
    overlapping_areas = areas.find_overlapping(_get_center(word))
    top_area = max(overlapping_areas, key=lambda area: area.paint_order, default=None)
    return top_area is not None and top_area.kind is GraphicKind.IMAGE


def _describes_drawn_text(word: Word, rendering: PageRendering) -> bool:
    """Return whether the word is an unpainted copy of text in an image or in outlines."""
    return _is_unpainted(word) and rendering.has_background_ink(_get_page_core(word))


def _may_be_hidden(word: Word, overlapping_areas: Sequence[Graphic]) -> bool:
    """Return whether the word is unpainted, under a graphic, or in its background's colour."""
    if _is_unpainted(word):
        return True
    background = WHITE
    if overlapping_areas:
        top_area = max(overlapping_areas, key=lambda area: area.paint_order)
        if top_area.paint_order > word.paint_order:
            return True
        if top_area.paint:
            background = top_area.paint.rgb
    return get_color_distance(word.style.color, background) <= MAX_CAMOUFLAGE_DISTANCE


def _restyle_ocr_words(words: Sequence[Word], rendering: PageRendering) -> None:
    if not words:
        return
    median_size = statistics.median(word.style.size for word in words)
    is_serif = statistics.mode(word.style.family for word in words) is FontFamily.SERIF
    for word in words:
        paper = rendering.get_background_color(_get_page_box(word))
        is_body = 1 / MAX_OCR_SIZE_RATIO <= word.style.size / median_size <= MAX_OCR_SIZE_RATIO
        word.scan_background = paper
        word.style = Style(
            family=FontFamily.SERIF if is_serif else FontFamily.SANS,
            size=median_size if is_body else word.style.size,
            color=BLACK if statistics.fmean(paper) >= MIN_LIGHT_PAPER_LEVEL else WHITE,
        )
