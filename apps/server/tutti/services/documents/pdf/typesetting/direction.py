"""Chooses a paragraph's direction, and adds the marks that keep mixed text in order."""

import regex

from tutti.core.languages import Language
from tutti.services.documents.pdf.characters import RIGHT_TO_LEFT
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.text.model import Block, Piece, Span, get_plain_text

LEFT_TO_RIGHT_MARK = "\N{LEFT-TO-RIGHT MARK}"

# Right-to-left text would reverse the groups of a telephone number, a date or "1 000 000".
_DIGIT_GROUPS = regex.compile(r"(?<![\w+])(?:\+?[0-9]+|\([0-9]+\))(?:[ \-][0-9]+| \([0-9]+\))+")


def resolve_direction(
    pieces: list[Piece], block: Block, target: Language
) -> tuple[list[Piece], bool]:
    """Return the marked pieces, and whether their paragraph starts at the right edge."""
    if target.direction == "ltr":
        return pieces, False
    if not RIGHT_TO_LEFT.search(get_plain_text(pieces)):
        mark = Span(LEFT_TO_RIGHT_MARK, block.style)
        is_code = block.style.family is FontFamily.MONO
        return [mark, *pieces, mark], not (is_code or block.is_anchored)
    marked = [_mark_digit_groups(piece) for piece in pieces]
    if block.is_right_to_left or not block.is_anchored:
        return marked, True
    start = Span("\N{RIGHT-TO-LEFT ISOLATE}", block.style)
    end = Span("\N{POP DIRECTIONAL ISOLATE}", block.style)
    return [start, *marked, end], False


def _mark_digit_groups(piece: Piece) -> Piece:
    if not isinstance(piece, Span):
        return piece
    return piece._replace(text=_DIGIT_GROUPS.sub(rf"{LEFT_TO_RIGHT_MARK}\g<0>", piece.text))
