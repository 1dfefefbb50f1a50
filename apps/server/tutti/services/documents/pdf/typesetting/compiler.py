"""Runs Typst on the templates in this directory."""

import json
import re
from functools import cache
from pathlib import Path

import typst

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.services.documents.pdf.characters import UNREADABLE

MEASURE_TEMPLATE = Path(__file__).with_name("measure.typ")
OVERLAY_TEMPLATE = Path(__file__).with_name("overlay.typ")
# More distinct characters without a glyph mean that a whole font is missing.
MAX_REPLACED_CHARACTER_COUNT = 8
CACHE_LIFETIME_COMPILATIONS = 11

_MISSING_GLYPH_ERROR = re.compile(r'the text `"(.+?)"` could not be displayed')
_ESCAPED_CHARACTER = re.compile(r"\\u\{([0-9a-f]+)\}")


@cache
def load_fonts() -> typst.Fonts:
    return typst.Fonts()


def release_fonts() -> None:
    """Loaded fonts stay in memory, at about 25 MB for each CJK face."""
    load_fonts.cache_clear()


def measure_paragraphs(inputs: dict[str, str]) -> list[tuple[float, float]]:
    """Return the width and height of each paragraph of `inputs`."""
    sizes = typst.query(
        MEASURE_TEMPLATE, "metadata", "value", one=True, font_paths=load_fonts(), sys_inputs=inputs
    )
    return [(width, height) for width, height in json.loads(sizes)]


def compile_overlay(inputs: dict[str, str]) -> bytes:
    """Return the overlay PDF. A stray character that no font has becomes U+FFFD."""
    replaced_characters: set[str] = set()
    while True:
        try:
            # Typst draws a missing glyph as a box, unless it has to conform to PDF/A.
            return typst.compile(
                OVERLAY_TEMPLATE,
                font_paths=load_fonts(),
                sys_inputs=inputs,
                pdf_standards=["a-2b"],
                pdf_tags=False,
            )
        except typst.TypstError as error:
            missing_characters = _find_missing_characters(error.diagnostic) - replaced_characters
        # Raised outside the handler, because Typst's diagnostics quote the document's text.
        if not missing_characters:
            raise DocumentError(DocumentErrorCode.INTERNAL_ERROR, "Typst rejected the overlay")
        replaced_characters |= missing_characters
        if len(replaced_characters) > MAX_REPLACED_CHARACTER_COUNT:
            detail = f"no installed font has {len(replaced_characters)} of the characters"
            raise DocumentError(DocumentErrorCode.MISSING_FONT, detail)
        replacements = dict.fromkeys(map(ord, missing_characters), UNREADABLE)
        inputs = inputs | {"content": inputs["content"].translate(replacements)}


def release_cache() -> None:
    """Typst has no call for this, but drops the layouts that recent compilations did not use."""
    no_fonts = typst.Fonts(include_system_fonts=False, include_embedded_fonts=False)
    for _ in range(CACHE_LIFETIME_COMPILATIONS):
        typst.compile(b"", font_paths=no_fonts)


def _find_missing_characters(diagnostic: str) -> set[str]:
    escaped_text = "".join(_MISSING_GLYPH_ERROR.findall(diagnostic))
    text = _ESCAPED_CHARACTER.sub(lambda match: chr(int(match[1], 16)), escaped_text)
    return {character for character in text if not character.isascii()}
