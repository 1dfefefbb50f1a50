"""Builds the JSON that overlay.typ typesets."""

import json
from collections.abc import Mapping, Sequence

import regex

from tutti.core.languages import Language
from tutti.services.documents.pdf.characters import UNSPACED
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.extraction.words import ASCENT, DESCENT, Style
from tutti.services.documents.pdf.layout.model import Alignment
from tutti.services.documents.pdf.text.model import (
    Block,
    BlockStack,
    Link,
    PageText,
    Piece,
    Snippet,
    get_plain_text,
)
from tutti.services.documents.pdf.typesetting.scales import get_scales
from tutti.services.documents.pdf.typesetting.typefaces import Typeface

# The largest page that PDF allows. Its top left corner stands for the origin of the source page.
PAGE_SIZE = 14_400
# No word is wider than this many ems for each of its characters.
MAX_CHARACTER_WIDTH = 1.1
MAX_UNBROKEN_LENGTH = 40
ZERO_WIDTH_SPACE = "\u200b"

_UNBREAKABLE_TEXT = regex.compile(rf"[[^ /\-\u200b]--{UNSPACED.pattern}]+", regex.V1)
_OVERLONG_WORD = regex.compile(rf"[!-~]{{{MAX_UNBROKEN_LENGTH}}}(?=[!-~])(?<![/-][!-~]*)")
# Right-to-left text would reverse the groups of a telephone number, a date or "1 000 000".
_DIGIT_GROUPS = regex.compile(r"(?<![\w+])[+(]?[0-9]+(?:\)?[ \-]\(?[0-9]+)+")


class OverlayInput:
    """The template reports `snippets` and `links` by their indexes."""

    def __init__(
        self, translations: Mapping[Block, list[Piece]], target: Language, typeface: Typeface
    ) -> None:
        self.snippets: list[tuple[Snippet, Block]] = []
        self.links: list[Link] = []
        self._translations = translations
        self._target = target
        self._typeface = typeface
        self._style_indexes: dict[Style, int] = {}

    def serialize_pages(self, pages: Sequence[PageText]) -> str:
        described_pages = [[self._describe_stack(stack) for stack in page.stacks] for page in pages]
        overlay = {
            "pages": described_pages,
            "styles": [style._asdict() for style in self._style_indexes],
            "fonts": {family: self._typeface.get_font_names(family) for family in FontFamily},
            "scales": [scale._asdict() for scale in get_scales(self._typeface)],
            "language": self._target.code.partition("-")[0],
            "is_right_to_left": self._target.direction == "rtl",
            "min_line_pitch": self._typeface.min_line_pitch,
            "ascent": ASCENT,
            "descent": DESCENT,
            "page_size": PAGE_SIZE,
        }
        return json.dumps(overlay, ensure_ascii=False)

    def _describe_stack(self, stack: BlockStack) -> dict[str, object]:
        return {
            "top": stack.box.top,
            "bottom": stack.box.bottom,
            "angle": stack.blocks[0].angle,
            "is_vertically_centered": stack.is_vertically_centered,
            "paragraphs": [
                {"frame": self._describe_frame(block), "content": self._describe_content(block)}
                for block in stack.blocks
            ],
        }

    def _describe_frame(self, block: Block) -> dict[str, object]:
        source_start = Alignment.RIGHT if block.is_right_to_left else Alignment.LEFT
        target_start = Alignment.RIGHT if self._target.direction == "rtl" else Alignment.LEFT
        is_flush = block.alignment is source_start
        is_mirrored = is_flush and source_start is not target_start
        snippet_heights = (
            piece.ink_height for piece in self._translations[block] if isinstance(piece, Snippet)
        )
        return {
            "style_key": f"{block.style.family} {block.style.size} {block.style.is_bold}",
            "size": block.style.size,
            "left": block.box.left,
            "max_width": block.box.width,
            "min_width": (block.column if is_mirrored else block.box).width,
            "anchor": block.alignment,
            "alignment": target_start if is_flush else block.alignment,
            "is_justified": block.is_justified,
            "top": block.source_box.top,
            "bottom": block.source_box.bottom,
            "baseline": block.baseline,
            "line_count": len(block.lines),
            "line_pitch": block.line_pitch,
            "snippet_height": max(snippet_heights, default=0) / block.style.size,
            "first_line_indent": block.first_line_indent if is_flush else 0,
            "hanging_indent": block.hanging_indent if is_flush else 0,
            "marker_width": block.marker_width,
            "leader_pitch": block.leader_pitch,
        }

    def _describe_content(self, block: Block) -> dict[str, object]:
        pieces = self._translations[block]
        words = _UNBREAKABLE_TEXT.findall(get_plain_text(pieces))
        safe_length = block.box.width / (MAX_CHARACTER_WIDTH * block.style.size)
        return {
            "style": self._get_style_index(block.style),
            "marker": [self._describe_piece(piece, block) for piece in block.marker],
            "pieces": [self._describe_piece(piece, block) for piece in pieces],
            "long_words": sorted({word for word in words if len(word) > safe_length}),
        }

    def _describe_piece(self, piece: Piece, block: Block) -> dict[str, object]:
        if isinstance(piece, Snippet):
            self.snippets.append((piece, block))
            return {"snippet": len(self.snippets) - 1, "width": piece.box.width}
        text = _OVERLONG_WORD.sub(rf"\g<0>{ZERO_WIDTH_SPACE}", piece.text)
        if self._target.direction == "rtl":
            text = _DIGIT_GROUPS.sub("\N{LEFT-TO-RIGHT MARK}\\g<0>", text)
        description = {"text": text, "style": self._get_style_index(piece.style)}
        if piece.link and piece.link.page_index == block.page_index:
            self.links.append(piece.link)
            description["link"] = len(self.links) - 1
        return description

    def _get_style_index(self, style: Style) -> int:
        return self._style_indexes.setdefault(style, len(self._style_indexes))
