"""What is kept of a page after its glyphs are released. Lengths are in reading coordinates."""

from dataclasses import dataclass, field
from itertools import groupby
from typing import NamedTuple

from pikepdf import Object

from tutti.services.documents.pdf.extraction.words import Style
from tutti.services.documents.pdf.geometry import Box
from tutti.services.documents.pdf.layout.model import Alignment


@dataclass(eq=False)
class Link:
    """The link annotations of a page that lie on translated text and share a destination."""

    page_index: int
    annotation_indexes: set[int] = field(default_factory=set)


class Span(NamedTuple):
    text: str
    style: Style
    link: Link | None = None


@dataclass(eq=False, frozen=True)
class Snippet:
    """Source glyphs and paths to redraw. `content` draws them where they were, at `box`."""

    content: bytes
    fonts: dict[str, Object]
    box: Box
    ink_height: float
    style: Style
    link: Link | None


Piece = Span | Snippet


@dataclass(eq=False, frozen=True)
class Block:
    """The content and geometry of a frame."""

    page_index: int
    angle: int
    style: Style
    lines: list[list[Piece]]
    marker: list[Piece]
    marker_width: float
    leader_pitch: float | None
    source_box: Box
    box: Box
    column: Box
    baseline: float
    line_pitch: float
    first_line_indent: float
    hanging_indent: float
    list_indent: float
    last_line_width: float
    alignment: Alignment
    is_justified: bool
    is_right_to_left: bool
    is_in_cell: bool
    is_anchored: bool


@dataclass(frozen=True)
class BlockStack:
    box: Box
    blocks: list[Block]
    is_vertically_centered: bool


@dataclass(frozen=True)
class PageText:
    """`scan_covers` is content that paints over the words of a scan."""

    page_index: int
    box: Box
    stacks: list[BlockStack]
    scan_covers: bytes

    @property
    def blocks(self) -> list[Block]:
        return [block for stack in self.stacks for block in stack.blocks]


def get_plain_text(pieces: list[Piece]) -> str:
    """Return the text of `pieces`, with one object replacement character for each snippet."""
    return "".join(piece.text if isinstance(piece, Span) else "\ufffc" for piece in pieces)


def merge_spans(pieces: list[Piece]) -> list[Piece]:
    merged: list[Piece] = []
    for _, grouped in groupby(pieces, key=lambda piece: (type(piece), piece.style, piece.link)):
        group = list(grouped)
        first = group[0]
        merged += [first._replace(text=get_plain_text(group))] if isinstance(first, Span) else group
    return merged


def has_same_format(first: Span, second: Span) -> bool:
    return first.style == second.style and first.link is second.link
