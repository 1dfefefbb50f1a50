"""The fonts and spacing of each script."""

from collections.abc import Collection
from dataclasses import dataclass

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.languages import Language
from tutti.services.documents.pdf.extraction.fonts import FontFamily

# Libertinus Serif and DejaVu Sans Mono are built into Typst. Libertinus is about as narrow as
# Times, where Noto Serif is a fifth wider.
_BASE_FONTS = {
    FontFamily.SANS: ("Noto Sans",),
    FontFamily.SERIF: ("Libertinus Serif", "Noto Serif"),
    FontFamily.MONO: ("DejaVu Sans Mono", "Noto Sans"),
}
_SYMBOL_FONTS = ("Noto Sans Math", "Noto Sans Symbols", "Noto Sans Symbols2", "Noto Color Emoji")


@dataclass(frozen=True, slots=True)
class Typeface:
    """`min_line_pitch` is in ems. Glyphs may be narrowed to `min_width_scale` to save space.

    A script whose only spaces are between phrases has too few of them to be justified.
    """

    sans: str
    serif: str
    min_line_pitch: float
    min_width_scale: float = 0.92
    is_justifiable: bool = True

    @property
    def has_large_fonts(self) -> bool:
        return "CJK" in self.sans

    def get_font_names(self, family: FontFamily) -> list[str]:
        if self is _EUROPEAN:
            return [*_BASE_FONTS[family], *_SYMBOL_FONTS]
        script_font = self.serif if family is FontFamily.SERIF else self.sans
        return [script_font, *_BASE_FONTS[family], *_SYMBOL_FONTS]


def _pair_noto_fonts(
    suffix: str, min_line_pitch: float, *, is_justifiable: bool = True
) -> Typeface:
    return Typeface(
        f"Noto Sans {suffix}", f"Noto Serif {suffix}", min_line_pitch, is_justifiable=is_justifiable
    )


_EUROPEAN = Typeface("Noto Sans", "Noto Serif", 1.0, min_width_scale=0.88)
_TYPEFACES = {
    "Latn": _EUROPEAN,
    "Cyrl": _EUROPEAN,
    "Grek": _EUROPEAN,
    "Arab": Typeface("Noto Sans Arabic", "Noto Naskh Arabic", 1.3),
    "Armn": _pair_noto_fonts("Armenian", 1.1),
    "Beng": _pair_noto_fonts("Bengali", 1.3),
    "Cans": Typeface("Noto Sans CanAborig", "Noto Sans CanAborig", 1.15),
    "Deva": _pair_noto_fonts("Devanagari", 1.3),
    "Ethi": _pair_noto_fonts("Ethiopic", 1.15),
    "Geor": _pair_noto_fonts("Georgian", 1.15),
    "Gujr": _pair_noto_fonts("Gujarati", 1.3),
    "Guru": _pair_noto_fonts("Gurmukhi", 1.3),
    "Hans": _pair_noto_fonts("CJK SC", 1.2),
    "Hant": _pair_noto_fonts("CJK TC", 1.2),
    "Hebr": _pair_noto_fonts("Hebrew", 1.1),
    "Jpan": _pair_noto_fonts("CJK JP", 1.2),
    "Khmr": _pair_noto_fonts("Khmer", 1.5, is_justifiable=False),
    "Knda": _pair_noto_fonts("Kannada", 1.4),
    "Kore": _pair_noto_fonts("CJK KR", 1.2),
    "Laoo": _pair_noto_fonts("Lao", 1.35, is_justifiable=False),
    "Mlym": _pair_noto_fonts("Malayalam", 1.3),
    "Mtei": Typeface("Noto Sans MeeteiMayek", "Noto Sans MeeteiMayek", 1.3),
    "Mymr": _pair_noto_fonts("Myanmar", 1.65, is_justifiable=False),
    "Orya": Typeface("Noto Sans Oriya", "Noto Sans Oriya", 1.4),
    "Sinh": _pair_noto_fonts("Sinhala", 1.3),
    "Taml": _pair_noto_fonts("Tamil", 1.25),
    "Telu": _pair_noto_fonts("Telugu", 1.4),
    "Thaa": Typeface("Noto Sans Thaana", "Noto Sans Thaana", 1.45),
    "Thai": _pair_noto_fonts("Thai", 1.35, is_justifiable=False),
    "Tibt": Typeface("Noto Serif Tibetan", "Noto Serif Tibetan", 1.7, is_justifiable=False),
}


def select_typeface(target: Language, installed_families: Collection[str]) -> Typeface:
    typeface = _TYPEFACES[target.script]
    if typeface.sans not in installed_families and typeface.serif not in installed_families:
        detail = f"target={target.code} needs the font family {typeface.sans!r}"
        raise DocumentError(DocumentErrorCode.MISSING_FONT, detail)
    return typeface
