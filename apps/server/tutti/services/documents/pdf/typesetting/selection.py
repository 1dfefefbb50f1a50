"""Makes the text of an overlay select and copy well."""

import pikepdf
from pikepdf import Array, Dictionary, Name, Object, Page, Pdf, String

from tutti.services.documents.pdf.extraction.content import Instruction, create_instruction
from tutti.services.documents.pdf.objects import get_array, get_dictionary, get_numbers
from tutti.services.documents.pdf.typesetting.typefaces import Typeface

# In ems.
SELECTION_MARGIN = 0.1
SELECTION_ASCENT_SHARE = 0.75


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
    result: list[Instruction] = []
    spacing_codes: set[bytes] = set()
    text_object_start, has_only_marks = 0, True
    for instruction in pikepdf.parse_content_stream(page):
        result.append(instruction)
        match instruction.operator.unparse():
            case b"BT":
                text_object_start, has_only_marks = len(result) - 1, True
            case b"Tf":
                spacing_codes = spacing_codes_by_font.get(str(instruction.operands[0]), set())
            case b"Tj" | b"TJ" if has_only_marks:
                has_only_marks = not _shows_any(instruction.operands[0], spacing_codes)
            case b"ET" if has_only_marks:
                result[text_object_start:] = _mute_text_object(result[text_object_start:])
    page.Contents.write(pikepdf.unparse_content_stream(result))


def _shows_any(operand: Object, codes: set[bytes]) -> bool:
    items = operand if isinstance(operand, Array) else [operand]
    strings = (bytes(item) for item in items if isinstance(item, String))
    return any(
        data[start : start + 2] in codes for data in strings for start in range(0, len(data), 2)
    )


def _mute_text_object(instructions: list[Instruction]) -> list[Instruction]:
    return [
        create_instruction("BDC", Name.Span, Dictionary(ActualText="")),
        *(item for item in instructions if item.operator.unparse() not in (b"BDC", b"EMC")),
        create_instruction("EMC"),
    ]
