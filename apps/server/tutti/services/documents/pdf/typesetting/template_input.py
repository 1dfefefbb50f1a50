"""Describes paragraphs as the JSON that paragraph.typ reads."""

import json
from collections.abc import Sequence

from tutti.core.languages import Language
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.extraction.words import ASCENT, DESCENT, Style
from tutti.services.documents.pdf.geometry import get_reading_matrix
from tutti.services.documents.pdf.text.model import Piece, Snippet, Span
from tutti.services.documents.pdf.typesetting.paragraph import LINE_HEIGHT, TargetParagraph
from tutti.services.documents.pdf.typesetting.typefaces import Typeface

Description = dict[str, object]

# The largest page that PDF allows. Its top left corner stands for the origin of the source page.
PAGE_SIZE = 14_400
# Keeps rounding from wrapping a line that just fits.
WIDTH_TOLERANCE_POINTS = 0.05
TRACKING_URL_PREFIX = "piece:"


class TemplateInput:
    """A snippet or link is reported at TRACKING_URL_PREFIX plus its index in `tracked_pieces`."""

    def __init__(self, target: Language, typeface: Typeface) -> None:
        self.tracked_pieces: list[tuple[Piece, TargetParagraph]] = []
        self._target = target
        self._typeface = typeface
        self._style_indexes: dict[Style, int] = {}

    def serialize_content(self, content: Sequence[object]) -> dict[str, str]:
        """Return Typst's `sys_inputs` for descriptions that this object made."""
        settings = {
            "styles": [style._asdict() for style in self._style_indexes],
            "fonts": {family: self._typeface.get_font_names(family) for family in FontFamily},
            "language": self._target.code.partition("-")[0],
            "ascent": ASCENT,
            "descent": DESCENT,
            "page_size": PAGE_SIZE,
        }
        return {
            "settings": json.dumps(settings),
            "content": json.dumps(content, ensure_ascii=False),
        }

    def describe_line(self, pieces: Sequence[Piece], paragraph: TargetParagraph) -> Description:
        """Describe `pieces` in the style of `paragraph`, on one line of any length."""
        style = paragraph.block.style
        return {
            "style": self._get_style_index(style),
            "size": paragraph.font_size,
            "pieces": [
                piece.text
                if isinstance(piece, Span) and _is_plain(piece, style)
                else self._describe_piece(piece, paragraph)
                for piece in pieces
            ],
            "alignment": paragraph.alignment,
            "is_right_to_left": paragraph.is_right_to_left,
            "width": None,
            "is_justified": False,
            "leading": 0,
            "first_line_indent": 0,
            "hanging_indent": 0,
            "marker": [],
            "leader_pitch": None,
        }

    def describe_paragraph(self, paragraph: TargetParagraph) -> Description:
        """Horizontal lengths are those before the paragraph is narrowed by its `width_scale`."""
        block, width_scale = paragraph.block, paragraph.width_scale
        _, width = paragraph.get_horizontal_extent()
        return self.describe_line(paragraph.pieces, paragraph) | {
            "width": (width + WIDTH_TOLERANCE_POINTS) / width_scale,
            "is_justified": block.is_justified and self._typeface.is_justifiable,
            "leading": (paragraph.line_pitch - LINE_HEIGHT) * paragraph.font_size,
            "first_line_indent": paragraph.first_line_indent / width_scale,
            "hanging_indent": paragraph.hanging_indent / width_scale,
            "marker": [self._describe_piece(piece, paragraph) for piece in block.marker],
            "marker_width": block.marker_width / width_scale,
            "leader_pitch": block.leader_pitch and block.leader_pitch / width_scale,
        }

    def describe_placement(self, paragraph: TargetParagraph) -> Description:
        angle = paragraph.block.angle
        left, _ = paragraph.get_horizontal_extent()
        x, y = get_reading_matrix(angle).transform_point(left, paragraph.top)
        return {
            "paragraph": self.describe_paragraph(paragraph),
            "x": x,
            "y": -y,
            "angle": angle,
            "width_scale": paragraph.width_scale,
        }

    def _describe_piece(self, piece: Piece, paragraph: TargetParagraph) -> Description:
        description: Description = {}
        if isinstance(piece, Snippet) or piece.link:
            description["url"] = f"{TRACKING_URL_PREFIX}{len(self.tracked_pieces)}"
            self.tracked_pieces.append((piece, paragraph))
        if isinstance(piece, Snippet):
            return description | {"width": piece.box.width * paragraph.size_scale}
        return description | {
            "text": piece.text,
            "style": self._get_style_index(piece.style),
            "size": piece.style.size * paragraph.size_scale,
        }

    def _get_style_index(self, style: Style) -> int:
        return self._style_indexes.setdefault(style, len(self._style_indexes))


def _is_plain(span: Span, paragraph_style: Style) -> bool:
    style = span.style
    is_decorated = span.link or style.is_underlined or style.is_struck or style.highlight
    return style == paragraph_style and not is_decorated
