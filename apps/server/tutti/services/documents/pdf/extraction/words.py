"""Joins glyphs into words, in reading coordinates. Thresholds are in ems."""

import math
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from typing import NamedTuple

from tutti.services.documents.pdf.bidi import get_reading_order
from tutti.services.documents.pdf.extraction.content import Glyph, Graphic, Rgb, TextRun
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.extraction.glyphs import get_text_space_scale
from tutti.services.documents.pdf.geometry import Box, enclose_boxes, get_reading_matrix

ASCENT = 0.76
DESCENT = 0.22
MIN_SPACE_WIDTH = 0.14
MAX_BASELINE_JITTER = 0.08
MAX_DIACRITIC_OFFSET = 1.0
MAX_OVERPRINT_OFFSET = 0.07
OVERPRINT_LOOKBACK_WORD_COUNT = 20
MIN_ITALIC_SKEW = 0.15
MIN_FONT_SIZE_POINTS = 0.5
# Scans are rarely straight: text this close to a right angle, in degrees, is read as upright.
MAX_SCAN_SKEW = 2.5
INVISIBLE_MODE = 3
STROKE_ONLY_MODES = (1, 5)
FILL_AND_STROKE_MODES = (2, 6)

# TeX draws an accented letter as a spacing accent over a plain letter.
_COMBINING_ACCENTS = dict(
    zip(
        "`´ˆ˜¯˘˙¨˚˝ˇ¸˛",
        "\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327\u0328",
        strict=True,
    )
)


class Style(NamedTuple):
    family: FontFamily
    size: float
    color: Rgb
    opacity: float = 1
    is_bold: bool = False
    is_italic: bool = False
    is_underlined: bool = False
    is_struck: bool = False
    highlight: Rgb | None = None
    link_index: int | None = None


@dataclass(eq=False, slots=True)
class Word:
    """Adjacent glyphs of one style.

    A verbatim word (a formula, icon or bullet) is never translated: its glyphs and `graphics` are
    redrawn. The `graphics` of other words are decorations. `scan_background` is the colour of the
    paper under a word of an OCR layer.
    """

    style: Style
    angle: int
    baseline: float
    paint_order: int
    left: float
    right: float
    glyphs: list[Glyph]
    text: str = ""
    follows_space: bool = False
    is_verbatim: bool = False
    graphics: list[Graphic] = field(default_factory=list)
    scan_background: Rgb | None = None

    @property
    def box(self) -> Box:
        size = self.style.size
        return Box(
            self.left, self.baseline - ASCENT * size, self.right, self.baseline + DESCENT * size
        )

    @property
    def ink_box(self) -> Box:
        """The vertical extent is that of the outlines, not of the font size."""
        boxes = [graphic.box for graphic in self.graphics]
        for glyph in self.glyphs:
            metrics = glyph.font.metrics[glyph.code]
            top = glyph.baseline - metrics.ascent * glyph.scale
            boxes.append(
                Box(glyph.left, top, glyph.right, glyph.baseline + metrics.descent * glyph.scale)
            )
        return enclose_boxes(boxes)

    def select_glyphs(self, glyphs: list[Glyph]) -> "Word":
        return replace(
            self,
            glyphs=glyphs,
            text=_join_glyph_texts(glyphs),
            left=min(glyph.left for glyph in glyphs),
            right=max(glyph.right for glyph in glyphs),
            follows_space=self.follows_space and glyphs[0] is self.glyphs[0],
        )

    def mark_removed(self) -> None:
        for glyph in self.glyphs:
            glyph.is_removed = True
            for overprint in glyph.overprints:
                overprint.is_removed = True
        for graphic in self.graphics:
            if graphic.path:
                graphic.path.is_removed = True


def join_words(words: Sequence[Word]) -> Word:
    """Return one word in the style of the first of `words`."""
    return replace(
        words[0],
        left=min(word.left for word in words),
        right=max(word.right for word in words),
        text="".join(word.text for word in words),
        glyphs=[glyph for word in words for glyph in word.glyphs],
        graphics=[graphic for word in words for graphic in word.graphics],
    )


class _RunPlacement(NamedTuple):
    style: Style
    angle: int
    baseline: float
    paint_order: int


def build_words(runs: Sequence[TextRun]) -> list[Word]:
    """Return the words of `runs` in painting order."""
    words: list[Word] = []
    follows_space = False
    for run in runs:
        if placement := _place_run(run):
            for glyph in _unmirror_glyphs(run.glyphs) if _is_mirrored_ocr(run) else run.glyphs:
                if glyph.text != " ":
                    _add_glyph(words, glyph, placement, follows_space)
                follows_space = glyph.text == " "
    for word in words:
        word.text = _join_glyph_texts(word.glyphs)
        if word.glyphs[0].overprints:
            word.style = word.style._replace(is_bold=True)
    return words


def _place_run(run: TextRun) -> _RunPlacement | None:
    """Set `left` and `right` of the run's glyphs. Return None if the run cannot be seen."""
    matrix, state, font = run.line_matrix, run.state, run.font
    em_length = get_text_space_scale(run)
    axis_x, axis_y = (-matrix.c, -matrix.d) if font.is_vertical else (matrix.a, matrix.b)
    angle = _snap_angle(math.degrees(math.atan2(axis_y * em_length, axis_x * em_length)))
    if _is_mirrored_ocr(run):
        angle = (angle + 180) % 360
    matrix = matrix.multiply(get_reading_matrix(angle))
    along, across = (matrix.c, matrix.b) if font.is_vertical else (matrix.a, matrix.d)
    size = abs(state.font_size * across) * font.em_size
    if size < MIN_FONT_SIZE_POINTS or not em_length or run.marked_content.is_in_hidden_layer:
        return None
    baseline, scale = matrix.f + state.rise * matrix.d, size / font.em_size
    for glyph in run.glyphs:
        glyph.baseline, glyph.scale = baseline, scale
        start = matrix.e + glyph.offset * along
        end = start + font.metrics[glyph.code].advance * em_length * along
        glyph.left, glyph.right = (start, end) if start <= end else (end, start)
    is_skewed = not font.is_vertical and abs(matrix.c) > MIN_ITALIC_SKEW * abs(across)
    style = Style(
        family=font.family,
        size=round(size, 1),
        color=(state.stroke if state.render_mode in STROKE_ONLY_MODES else state.fill).rgb,
        opacity=state.opacity * state.group_opacity,
        is_bold=font.is_bold or state.render_mode in FILL_AND_STROKE_MODES,
        is_italic=font.is_italic or is_skewed,
    )
    return _RunPlacement(style, angle, baseline, run.paint_order)


def _is_mirrored_ocr(run: TextRun) -> bool:
    """Tesseract writes a right-to-left word in reading order, under a mirroring matrix."""
    a, b, c, d, _, _ = run.line_matrix
    return run.state.render_mode == INVISIBLE_MODE and a * d < b * c


def _unmirror_glyphs(glyphs: list[Glyph]) -> list[Glyph]:
    """Return `glyphs` from left to right, with their texts in visual order like any other run's."""
    texts = [glyph.text or " " for glyph in glyphs]
    visual_order = get_reading_order(texts, is_right_to_left=True)
    for glyph, index in zip(reversed(glyphs), visual_order, strict=True):
        glyph.text = texts[index]
    return glyphs[::-1]


def _snap_angle(angle: float) -> int:
    right_angle = round(angle / 90) * 90
    return (right_angle if abs(angle - right_angle) <= MAX_SCAN_SKEW else round(angle)) % 360


def _continues_word(word: Word, glyph: Glyph, placement: _RunPlacement) -> bool:
    style, angle, baseline, _ = placement
    previous = word.glyphs[-1]
    if glyph.left - word.right >= MIN_SPACE_WIDTH * style.size:
        return False
    if style is word.style and glyph.left >= previous.left:
        return True
    if style != word.style or angle != word.angle:
        return False
    if glyph.font.is_symbolic != previous.font.is_symbolic:
        return False
    offset = max(previous.left - glyph.left, abs(baseline - word.baseline)) / style.size
    if offset <= MAX_BASELINE_JITTER:
        return True
    return offset <= MAX_DIACRITIC_OFFSET and (_is_diacritic(glyph) or _is_diacritic(previous))


def _is_diacritic(glyph: Glyph) -> bool:
    return glyph.left == glyph.right or not glyph.text or glyph.text in _COMBINING_ACCENTS


def _add_glyph(
    words: list[Word], glyph: Glyph, placement: _RunPlacement, follows_space: bool
) -> None:
    last = words[-1] if words else None
    is_backwards = last and glyph.left + glyph.right < 2 * last.right
    if is_backwards and (original := _find_overprinted_glyph(words, glyph, placement)):
        original.overprints += (glyph,)
    elif last and _continues_word(last, glyph, placement):
        last.glyphs.append(glyph)
        if glyph.right > last.right:
            last.right = glyph.right
    else:
        words.append(
            Word(*placement, glyph.left, glyph.right, [glyph], follows_space=follows_space)
        )


def _find_overprinted_glyph(
    words: list[Word], glyph: Glyph, placement: _RunPlacement
) -> Glyph | None:
    tolerance = MAX_OVERPRINT_OFFSET * placement.style.size
    for word in reversed(words[-OVERPRINT_LOOKBACK_WORD_COUNT:]):
        if word.style != placement.style or abs(word.baseline - placement.baseline) > tolerance:
            break
        for other in word.glyphs:
            if other.code == glyph.code and abs(other.left - glyph.left) <= tolerance:
                return other
    return None


def _join_glyph_texts(glyphs: Sequence[Glyph]) -> str:
    texts = [glyph.text for glyph in glyphs]
    if _COMBINING_ACCENTS.keys().isdisjoint(texts):
        return "".join(texts)
    for index, accent in enumerate(glyphs):
        if accent.text not in _COMBINING_ACCENTS:
            continue
        center = (accent.left + accent.right) / 2
        for base in (index + 1, index - 1):
            if 0 <= base < len(glyphs) and glyphs[base].left < center < glyphs[base].right:
                texts[base] = texts[base].replace("ı", "i") + _COMBINING_ACCENTS[accent.text]
                texts[index] = ""
                break
    return unicodedata.normalize("NFC", "".join(texts))
