"""Makes the text of an overlay select and copy well."""

import re
from functools import cache

from pikepdf import Array, Object, Page, Pdf, String

from tutti.services.documents.pdf.extraction.content import get_elements
from tutti.services.documents.pdf.objects import get_array, get_dictionary, get_numbers
from tutti.services.documents.pdf.typesetting.typefaces import Typeface

# In ems.
SELECTION_MARGIN = 0.1
SELECTION_ASCENT_SHARE = 0.75

# A text object of a few glyphs, as Typst writes it. Parsing the whole page would double the time.
_SHORT_TEXT_OBJECT = re.compile(
    rb"^BT(?:/Span<<.*>>BDC)?"
    rb"(?P<body> 0 Tr(?P<font>/f\d+) [-\d. ]+Tf[-\d. ]+Tm(?P<operand>.{1,40})T[jJ])"
    rb"\n(?:EMC\n)?ET$",
    re.MULTILINE,
)


def improve_selection(overlay: Pdf, typeface: Typeface, *, has_marks: bool) -> None:
    fonts = {font.objgen: font for page in overlay.pages for font in _get_fonts(page).values()}
    for font in fonts.values():
        _fit_selection_height(font, typeface)
    if has_marks:
        spacing_codes = {font_id: _find_spacing_codes(font) for font_id, font in fonts.items()}
        for page in overlay.pages:
            _mute_marks(
                page, {name: spacing_codes[font.objgen] for name, font in _get_fonts(page).items()}
            )


def _get_fonts(page: Page) -> dict[str, Object]:
    """Return the CID fonts by resource name. Emoji come in Type 3 fonts, which are left out."""
    return {
        name: descendant
        for name, font in get_dictionary(page.Resources, "/Font").items()
        for descendant in get_array(font, "/DescendantFonts")
    }


def _fit_selection_height(font: Object, typeface: Typeface) -> None:
    """Viewers select text by a font's declared height. Noto's is up to 2.1 ems, or two lines."""
    height = 1000 * (typeface.min_line_pitch + SELECTION_MARGIN)
    font.FontDescriptor.Ascent = round(height * SELECTION_ASCENT_SHARE)
    font.FontDescriptor.Descent = round(height * (SELECTION_ASCENT_SHARE - 1))


def _find_spacing_codes(font: Object) -> set[bytes]:
    """Return the codes of the glyphs that have a width. Typst writes /W as first, last, width."""
    numbers = get_numbers(font, "/W")
    return {
        code.to_bytes(2)
        for first, last, width in zip(numbers[::3], numbers[1::3], numbers[2::3], strict=True)
        if width
        for code in range(int(first), int(last) + 1)
    }


def _mute_marks(page: Page, spacing_codes_by_font: dict[str, set[bytes]]) -> None:
    """Give an empty text to marks that are drawn apart from their letter.

    Typst gives such a mark the text of its whole syllable, which would be copied twice.
    """

    @cache
    def has_width(font_name: bytes, operand: bytes) -> bool:
        codes = spacing_codes_by_font.get(font_name.decode())
        return codes is None or _shows_any(Object.parse(operand), codes)

    def mute_text_object(match: re.Match[bytes]) -> bytes:
        if has_width(match["font"], match["operand"]):
            return match[0]
        return b"/Span<</ActualText()>>BDC BT%b\nET EMC" % match["body"]

    page.Contents.write(_SHORT_TEXT_OBJECT.sub(mute_text_object, page.Contents.read_bytes()))


def _shows_any(operand: Object, codes: set[bytes]) -> bool:
    items = get_elements(operand) if isinstance(operand, Array) else [operand]
    data = b"".join(bytes(item) for item in items if isinstance(item, String))
    return any(data[start : start + 2] in codes for start in range(0, len(data), 2))
