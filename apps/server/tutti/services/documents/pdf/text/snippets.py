"""Writes the content that redraws a verbatim word or covers a scanned one."""

import pikepdf

from tutti.services.documents.pdf.extraction.content import Glyph, GraphicsState, PaintedPath, Rgb
from tutti.services.documents.pdf.extraction.fonts import Font
from tutti.services.documents.pdf.extraction.words import ASCENT, DESCENT, Word
from tutti.services.documents.pdf.geometry import (
    Box,
    Matrix,
    enclose_boxes,
    format_numbers,
    get_reading_matrix,
)
from tutti.services.documents.pdf.layout.model import Paragraph
from tutti.services.documents.pdf.text.model import Link, Snippet

# OCR boxes are approximate, so a cover extends past its line by these margins, in ems.
COVER_MARGIN_X = 0.4
COVER_MARGIN_Y = 0.17


def build_snippet(word: Word, link: Link | None) -> Snippet:
    drawings = [_draw_glyph(glyph) for glyph in word.glyphs]
    drawings += [_draw_path(graphic.path) for graphic in word.graphics if graphic.path]
    fonts = {_get_font_name(glyph.font): glyph.font.dictionary for glyph in word.glyphs}
    return Snippet(b"\n".join(drawings), fonts, word.box, word.ink_box.height, word.style, link)


def draw_scan_covers(paragraph: Paragraph) -> bytes:
    """Cover each line across the paragraph's width, since OCR skips what it cannot read."""
    covers = []
    for line in paragraph.lines:
        if colors := sorted(word.scan_background for word in line.words if word.scan_background):
            box = enclose_boxes(_get_scanned_box(word) for word in line.words)
            box = box._replace(left=paragraph.box.left, right=paragraph.box.right)
            box = box.expand(COVER_MARGIN_X * line.size, COVER_MARGIN_Y * line.size)
            matrix = format_numbers(get_reading_matrix(paragraph.angle))
            rectangle = format_numbers((box.left, box.top, box.width, box.height))
            color = _format_color(colors[len(colors) // 2])
            covers.append(f"q {matrix} cm {color} rg {rectangle} re f Q\n")
    return "".join(covers).encode()


def _get_scanned_box(word: Word) -> Box:
    """Return the word's box at the size that OCR reported, if that is above its evened-out size."""
    size = max([word.style.size, *(glyph.scale for glyph in word.glyphs)])
    return Box(word.left, word.baseline - ASCENT * size, word.right, word.baseline + DESCENT * size)


def _get_font_name(font: Font) -> str:
    return f"/Source{font.dictionary.objgen[0]}"


def _format_color(color: Rgb) -> str:
    return format_numbers(channel / 255 for channel in color)


def _set_colors(state: GraphicsState) -> str:
    return f"{_format_color(state.fill.rgb)} rg {_format_color(state.stroke.rgb)} RG"


def _draw_glyph(glyph: Glyph) -> bytes:
    state = glyph.state
    x, y = (0, glyph.offset) if glyph.font.is_vertical else (glyph.offset, 0)
    matrix = Matrix(a=state.horizontal_scale, e=x, f=y + state.rise).multiply(glyph.line_matrix)
    return (
        f"BT {_format_color(state.fill.rgb)} rg "
        f"{_get_font_name(glyph.font)} {format_numbers([state.font_size])} Tf "
        f"{format_numbers(matrix)} Tm <{glyph.code.hex()}> Tj ET"
    ).encode()


def _draw_path(path: PaintedPath) -> bytes:
    state = path.state
    setup = (
        f"q {format_numbers(state.matrix)} cm {format_numbers([state.line_width])} w "
        f"{_set_colors(state)} "
    )
    return setup.encode() + pikepdf.unparse_content_stream(path.instructions) + b" Q"
