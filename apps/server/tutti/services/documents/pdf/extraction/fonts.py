"""A source font: its style, and how its strings divide into character codes."""

import re
from dataclasses import dataclass, field
from enum import StrEnum
from typing import NamedTuple

from pikepdf import Dictionary, Object, Stream

from tutti.services.documents.pdf.objects import get_array, get_dictionary, get_number

MIN_BOLD_WEIGHT = 600
SERIF_FLAG = 1 << 1
ITALIC_FLAG = 1 << 6
FORCE_BOLD_FLAG = 1 << 18

_BOLD_NAME = re.compile(
    r"(?i:bold|black|heavy|demi|^(cm|sf|ec)(ss)?(bx|sx|b\d))|-Medi(?!um)|[-.](Bd|Blk|Hv|BI?$)|TBI?$"
)
_ITALIC_NAME = re.compile(r"(?i:ital|obli|slant|^(cm|sf|ec)(bx)?(ti|sl|ssi|si))|It$|TB?I$")
_MONO_NAME = re.compile(
    r"(?i)mono(?!type)|courier|consol|menlo|monaco|(?<!uni)code|nimbusmon|^(cm|sf|ec|tx)tt"
)
_SANS_NAME = re.compile(
    r"(?i)sans|sanl|arial|helv|calibri|aptos|verdana|tahoma|segoe|gothic|grotes|hei|roboto|lato"
    r"|frutiger|myriad|univers|futura|inter|meiryo|^(cm|sf)s[six]"
)
_SERIF_NAME = re.compile(
    r"(?i)serif|times|(?<!-)roman|nimbusrom|georgia|garamond|cambria|palat|pallad|minion|bookman"
    r"|antiqua|century|baskerv|caslon|charter|libertin|melior|merriw|playfair|utopia|stix|termes"
    r"|pagella|mincho|ming|song|simsun|batang|naskh|^(cm|sf|ec)[a-z]{1,4}\d"
    r"|#cb#ce|#e5#ae#8b|#96#be#92#a9"  # 宋 in GBK and UTF-8, and 明朝 in Shift JIS
)
_SYMBOLIC_NAME = re.compile(
    r"(?i)math|^(cm(mi|sy|ex|bsy)|ms[ab]m|eu[fsre][mbx]|rsfs|stmary|wasy|lasy|bbm|dsrom|xy[a-z]+\d"
    r"|r?mt(mi|sy|ex)|(r|n|new)?[tp]x(b?mi|b?sy|ex)|line\d|lcircle)"
    r"|mt-?extra|dingbat|w(ing|eb)dings|awesome|icons|^symbol|opensymbol"
)

_ONE_BYTE = rb"."
_TWO_BYTES = rb".."
# Character codes of the predefined CMaps, by a part of the CMap's name. Others use two bytes.
_CODE_PATTERNS = {
    "UTF16": rb"[\xd8-\xdb]...|..",
    "UTF32": rb"....",
    "UTF8": rb".[\x80-\xbf]*",
    "RKSJ": rb"[\x81-\x9f\xe0-\xfc].|.",
    "GBK2K": rb"[\x81-\xfe][0-9]..|[\x81-\xfe].|.",
    "EUC": rb"[\x81-\xfe].|.",
    "B5": rb"[\x81-\xfe].|.",
    "UHC": rb"[\x81-\xfe].|.",
}
_CODESPACE_SECTION = re.compile(rb"begincodespacerange([\s<>0-9A-Fa-f]*)")
_CODESPACE_RANGE = re.compile(rb"<((?:\w\w){1,4})>\s*<((?:\w\w){1,4})>")


class FontFamily(StrEnum):
    SANS = "sans"
    SERIF = "serif"
    MONO = "mono"


class GlyphMetrics(NamedTuple):
    """Lengths are fractions of the font size; `ascent` and `descent` bound the outline."""

    text: str
    advance: float
    ascent: float
    descent: float


@dataclass(eq=False, slots=True)
class Font:
    """`probe` fills `metrics`. A symbolic font holds mathematics or icons, never prose."""

    dictionary: Object
    code_pattern: re.Pattern[bytes]
    family: FontFamily
    is_bold: bool
    is_italic: bool
    is_symbolic: bool
    is_vertical: bool
    em_size: float = 1
    metrics: dict[bytes, GlyphMetrics] = field(default_factory=dict)
    used_codes: set[bytes] = field(default_factory=set)

    def split_codes(self, string: bytes) -> list[bytes]:
        codes = self.code_pattern.findall(string)
        self.used_codes.update(codes)
        return codes


def read_font(dictionary: Object) -> Font:
    descendants = get_array(dictionary, "/DescendantFonts")
    base_font = next((font for font in descendants if isinstance(font, Dictionary)), dictionary)
    descriptor = get_dictionary(base_font, "/FontDescriptor")
    full_name = _get_name(base_font, "/BaseFont") or _get_name(descriptor, "/FontName")
    name = full_name.rpartition("+")[2]
    flags = int(get_number(descriptor, "/Flags"))
    has_bold_weight = get_number(descriptor, "/FontWeight") >= MIN_BOLD_WEIGHT
    return Font(
        dictionary=dictionary,
        code_pattern=re.compile(_get_code_pattern(dictionary), re.DOTALL),
        family=_classify_family(name, flags),
        is_bold=bool(_BOLD_NAME.search(name) or flags & FORCE_BOLD_FLAG or has_bold_weight),
        is_italic=bool(_ITALIC_NAME.search(name) or flags & ITALIC_FLAG),
        is_symbolic=bool(_SYMBOLIC_NAME.search(name)),
        is_vertical=_is_vertical(dictionary),
    )


def _get_name(dictionary: Object, key: str) -> str:
    """Return a name without decoding it, since font names come in legacy encodings too."""
    value = dictionary.get(key)
    return value.unparse().decode("latin-1").lstrip("/") if isinstance(value, Object) else ""


def _classify_family(name: str, flags: int) -> FontFamily:
    if _MONO_NAME.search(name):
        return FontFamily.MONO
    if _SANS_NAME.search(name):
        return FontFamily.SANS
    return FontFamily.SERIF if _SERIF_NAME.search(name) or flags & SERIF_FLAG else FontFamily.SANS


def _is_vertical(dictionary: Object) -> bool:
    encoding = dictionary.get("/Encoding")
    if isinstance(encoding, Stream):
        return get_number(encoding, "/WMode") == 1
    return _get_name(dictionary, "/Encoding").rpartition("-")[2] == "V"


def _get_code_pattern(dictionary: Object) -> bytes:
    if dictionary.get("/Subtype") != "/Type0":
        return _ONE_BYTE
    encoding = dictionary.get("/Encoding")
    if isinstance(encoding, Stream):
        return _read_codespace_pattern(encoding.read_bytes()) or _TWO_BYTES
    name = _get_name(dictionary, "/Encoding")
    return next((pattern for part, pattern in _CODE_PATTERNS.items() if part in name), _TWO_BYTES)


def _read_codespace_pattern(cmap: bytes) -> bytes:
    alternatives = []
    for low, high in _CODESPACE_RANGE.findall(b"".join(_CODESPACE_SECTION.findall(cmap))):
        byte_ranges = zip(bytes.fromhex(low.decode()), bytes.fromhex(high.decode()), strict=False)
        alternatives.append(
            b"".join(rb"[\x%02x-\x%02x]" % (min(pair), max(pair)) for pair in byte_ranges)
        )
    return b"|".join(alternatives)
