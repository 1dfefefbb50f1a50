"""Asks PDFium for the text and metrics of character codes and the RGB values of colours.

PDFium knows every font format and colour space, but its text API does not say which code a
character came from. So each distinct code is drawn alone on a row of a scratch page and read back.
"""

import ctypes
import io
import statistics
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from contextlib import closing

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_api
import regex
from pikepdf import Array, Dictionary, Name, Pdf, Stream, StreamDecodeLevel

from tutti.services.documents.pdf.characters import RIGHT_TO_LEFT, UNREADABLE
from tutti.services.documents.pdf.extraction.content import Paint
from tutti.services.documents.pdf.extraction.fonts import Font, GlyphMetrics
from tutti.services.documents.pdf.geometry import format_numbers

PROBE_FONT_SIZE = 10
ROW_HEIGHT = 100
TYPICAL_ADVANCE = 0.52
MIN_PLAUSIBLE_ADVANCE = 0.2
MAX_PLAUSIBLE_ADVANCE = 1.5
# A font without a Unicode mapping is read as ASCII if this share of its codes are ASCII letters.
MIN_ASCII_LETTER_SHARE = 0.55

_EXPANDED_ARABIC_LIGATURE = regex.compile(r"ل[آأإا]|الله")
_IDENTITY_RANGE = regex.compile(rb"(?i)beginbfrange\s*<0000>\s*<ffff>\s*<0000>")
_CONTROL_CHARACTER = regex.compile(r"[\p{Cc}\p{Cs}\p{Cn}]")
# Ligatures, Arabic presentation forms and the radicals that some producers write for ideographs.
_COMPATIBILITY_FORM = regex.compile(r"[\ufb00-\ufdff\ufe70-\ufefc\u2f00-\u2fd5]")


def probe_resources(pdf: Pdf, fonts: Sequence[Font], paints: Sequence[Paint]) -> None:
    """Set `metrics` for the new codes of `fonts`, and `rgb` for `paints`."""
    new_codes = {font: sorted(font.used_codes - font.metrics.keys()) for font in fonts}
    new_codes = {font: codes for font, codes in new_codes.items() if codes}
    output = io.BytesIO()
    with Pdf.new() as scratch:
        pages = [_draw_paints(paints), *(_draw_codes(*entry) for entry in new_codes.items())]
        for resources, content in pages:
            page = scratch.add_blank_page()
            page.Resources = scratch.copy_foreign(pdf.make_indirect(resources))
            page.Contents = scratch.make_stream(content.encode())
        scratch.save(output, compress_streams=False, stream_decode_level=StreamDecodeLevel.none)
    with closing(pdfium.PdfDocument(output.getvalue())) as document:
        _read_paints(document[0], paints)
        for page_index, (font, codes) in enumerate(new_codes.items(), start=1):
            _read_metrics(document[page_index], font, codes)


def _draw_paints(paints: Sequence[Paint]) -> tuple[Dictionary, str]:
    color_spaces = {
        f"/C{index}": Array([space]) if isinstance(space := paint.color_space, Name) else space
        for index, paint in enumerate(paints)
    }
    content = "".join(
        f"/C{index} cs {format_numbers(paint.components)} scn 0 0 1 1 re f\n"
        for index, paint in enumerate(paints)
    )
    return Dictionary(ColorSpace=Dictionary(color_spaces)), content


def _read_paints(page: pdfium.PdfPage, paints: Sequence[Paint]) -> None:
    red, green, blue, alpha = (ctypes.c_uint() for _ in range(4))
    for index, paint in enumerate(paints):
        rectangle = pdfium_api.FPDFPage_GetObject(page, index)
        if pdfium_api.FPDFPageObj_GetFillColor(rectangle, red, green, blue, alpha):
            paint.rgb = (red.value, green.value, blue.value)


def _draw_codes(font: Font, codes: Sequence[bytes]) -> tuple[Dictionary, str]:
    """Draw each code alone, then as a spaced pair, whose origin is the code's advance.

    The pair gives the text, because PDFium skips a lone glyph that has no outline.
    The slant gives a width to the pair of a vertical font.
    """
    rows = "".join(
        f"1 0 0.1 1 0 {-row * ROW_HEIGHT} Tm <{code}> Tj [<{code}> -2000 <{code}>] TJ\n"
        for row, code in enumerate(map(bytes.hex, codes))
    )
    return Dictionary(Font=Dictionary(F=font.dictionary)), f"BT /F {PROBE_FONT_SIZE} Tf {rows} ET"


def _read_metrics(page: pdfium.PdfPage, font: Font, codes: Sequence[bytes]) -> None:
    texts = _read_texts(page, accepts_unmapped=_has_unicode_codes(font) or _has_ascii_codes(font))
    left, bottom, right, top = (ctypes.c_float() for _ in range(4))
    matrix = pdfium_api.FS_MATRIX()
    for row, code in enumerate(codes):
        baseline = -row * ROW_HEIGHT
        single = pdfium_api.FPDFPage_GetObject(page, 2 * row)
        pair = pdfium_api.FPDFPage_GetObject(page, 2 * row + 1)
        if not pair:
            font.metrics[code] = GlyphMetrics(UNREADABLE, 0, 0, 0)
            continue
        pdfium_api.FPDFPageObj_GetBounds(single, left, bottom, right, top)
        pdfium_api.FPDFPageObj_GetMatrix(pair, matrix)
        pair_text = texts.get(ctypes.addressof(pair.contents), "")
        text = _restore_ligature_order(pair_text[: max(1, len(pair_text) // 2)])
        # PDFium reports no text for a space. In Tesseract's font even the space has a bounding box.
        is_space = top.value <= bottom.value or (
            int.from_bytes(code) == ord(" ") and not text.strip()
        )
        font.metrics[code] = GlyphMetrics(
            text=normalize_text(text) or (" " if is_space else UNREADABLE),
            advance=(matrix.f - baseline if font.is_vertical else matrix.e) / PROBE_FONT_SIZE,
            ascent=(top.value - baseline) / PROBE_FONT_SIZE,
            descent=(baseline - bottom.value) / PROBE_FONT_SIZE,
        )
    if font.dictionary.get("/Subtype") == "/Type3":
        font.em_size = _estimate_em_size(font)


def _read_texts(page: pdfium.PdfPage, *, accepts_unmapped: bool) -> dict[int, str]:
    """Return the text of each text object, by the object's address. Unmapped codes give NUL."""
    texts: defaultdict[int, str] = defaultdict(str)
    with closing(page.get_textpage()) as text_page:
        handle = text_page.raw
        for index in range(text_page.count_chars()):
            if pdfium_api.FPDFText_IsGenerated(handle, index):
                continue
            is_hyphen = pdfium_api.FPDFText_IsHyphen(handle, index)
            character = "-" if is_hyphen else chr(pdfium_api.FPDFText_GetUnicode(handle, index))
            if pdfium_api.FPDFText_HasUnicodeMapError(handle, index) and not accepts_unmapped:
                character = "\0"
            if text_object := pdfium_api.FPDFText_GetTextObject(handle, index):
                texts[ctypes.addressof(text_object.contents)] += character
    return texts


def _restore_ligature_order(text: str) -> str:
    """PDFium reverses a right-to-left ligature, unless it expands one from a presentation form."""
    if not RIGHT_TO_LEFT.search(text) or _EXPANDED_ARABIC_LIGATURE.fullmatch(text):
        return text
    restored = text[::-1]
    return "".join(sorted(restored, key=unicodedata.combining))


def normalize_text(text: str) -> str:
    """Return the plain form of a glyph's text, or an empty string if it is not readable."""
    if text.isspace():
        return " "
    text = text.encode("utf-16", "surrogatepass").decode("utf-16", "replace")
    if _COMPATIBILITY_FORM.search(text):
        text = unicodedata.normalize("NFKC", text).strip()
    return _CONTROL_CHARACTER.sub("", text).replace("\N{SOFT HYPHEN}", "-")


def _has_unicode_codes(font: Font) -> bool:
    """Tesseract and others map all codes to themselves with one range, which PDFium cuts short."""
    mapping = font.dictionary.get("/ToUnicode")
    if isinstance(mapping, Stream):
        return bool(_IDENTITY_RANGE.search(mapping.read_bytes()))
    return mapping == Name("/Identity-H")


def _has_ascii_codes(font: Font) -> bool:
    letter_count = sum(len(code) == 1 and code.isalpha() for code in font.used_codes)
    return letter_count >= MIN_ASCII_LETTER_SHARE * len(font.used_codes)


def _estimate_em_size(font: Font) -> float:
    """A Type 3 font may use any unit, so its nominal size need not be its size on the page."""
    advance = statistics.median(abs(metrics.advance) for metrics in font.metrics.values())
    if advance == 0 or MIN_PLAUSIBLE_ADVANCE <= advance <= MAX_PLAUSIBLE_ADVANCE:
        return 1
    return advance / TYPICAL_ADVANCE
