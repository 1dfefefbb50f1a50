"""Converts a page's frames into blocks of styled text."""

from collections.abc import Sequence

from pikepdf import Object

from tutti.services.documents.pdf import bidi
from tutti.services.documents.pdf.characters import RIGHT_TO_LEFT, UNREADABLE, UNSPACED
from tutti.services.documents.pdf.extraction.content import PageContent
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.extraction.words import MIN_SPACE_WIDTH, Style, Word
from tutti.services.documents.pdf.layout.formulas import is_ordinal_suffix
from tutti.services.documents.pdf.layout.model import Frame, Line, Paragraph, Stack
from tutti.services.documents.pdf.objects import get_array
from tutti.services.documents.pdf.text.model import (
    Block,
    BlockStack,
    Link,
    PageText,
    Piece,
    Span,
    get_plain_text,
    merge_spans,
)
from tutti.services.documents.pdf.text.snippets import build_snippet, draw_scan_covers

# Smaller differences come from small capitals and fallback fonts, and are not worth a tag.
MIN_DISTINCT_SIZE_RATIO = 1.3
MIN_LEADER_PITCH = 0.25


def build_page_text(stacks: Sequence[Stack], content: PageContent) -> PageText:
    builder = _BlockBuilder(content)
    block_stacks = [
        BlockStack(
            stack.box, [*map(builder.build_block, stack.frames)], stack.is_vertically_centered
        )
        for stack in stacks
    ]
    covers = (draw_scan_covers(frame.paragraph) for stack in stacks for frame in stack.frames)
    return PageText(content.page_index, content.box, block_stacks, b"".join(covers))


class _BlockBuilder:
    def __init__(self, content: PageContent) -> None:
        self._page_index = content.page_index
        self._annotations = get_array(content.stream.owner, "/Annots")
        self._links: dict[bytes, Link] = {}

    def build_block(self, frame: Frame) -> Block:
        paragraph = frame.paragraph
        first_line, last_line = paragraph.lines[0], paragraph.lines[-1]
        first_line_indent, text_indent = _measure_indents(first_line, paragraph)
        marker = first_line.marker
        return Block(
            page_index=self._page_index,
            angle=paragraph.angle,
            style=paragraph.style,
            lines=[self._build_line(line, paragraph) for line in paragraph.lines],
            marker=self._build_line(Line([marker]), paragraph) if marker else [],
            marker_width=text_indent - first_line_indent,
            leader_pitch=_measure_leader_pitch(last_line),
            source_box=paragraph.box,
            box=frame.box,
            column=frame.column,
            baseline=first_line.baseline,
            line_pitch=paragraph.line_pitch,
            first_line_indent=first_line_indent,
            hanging_indent=_measure_indents(last_line, paragraph)[1],
            list_indent=frame.list_indent,
            last_line_width=last_line.box.width,
            alignment=frame.alignment,
            is_justified=frame.is_justified,
            is_right_to_left=paragraph.is_right_to_left,
            is_in_cell=frame.is_in_cell,
            is_anchored=frame.is_anchored,
        )

    def _build_line(self, line: Line, paragraph: Paragraph) -> list[Piece]:
        is_bidirectional = paragraph.is_right_to_left or RIGHT_TO_LEFT.search(
            "".join(word.text for word in line.words)
        )
        pieces: list[Piece] = []
        previous = line.words[0]
        for word in line.words:
            style, link = _simplify_style(word.style, paragraph.style), self._get_link(word)
            if is_ordinal_suffix(previous, word):
                style = _simplify_style(previous.style, paragraph.style)
            if _has_space_between(previous, word):
                pieces.append(Span(" ", style, link))
            if word.is_verbatim:
                pieces.append(build_snippet(word, link))
            else:
                texts = [glyph.text for glyph in word.glyphs] if is_bidirectional else [word.text]
                pieces += [Span(text, style, link) for text in texts if text.strip(UNREADABLE)]
            if word.right > previous.right:
                previous = word
        return merge_spans(_reorder_pieces(pieces, paragraph) if is_bidirectional else pieces)

    def _get_link(self, word: Word) -> Link | None:
        index = word.style.link_index
        if index is None:
            return None
        annotation = self._annotations[index]
        destination = annotation.get("/A", annotation.get("/Dest"))
        key = destination.unparse(resolved=True) if isinstance(destination, Object) else b""
        link = self._links.setdefault(key, Link(self._page_index))
        link.annotation_indexes.add(index)
        return link


def _has_space_between(previous: Word, word: Word) -> bool:
    """OCR boxes may touch across a space, and OCR puts spaces into scripts that have none."""
    is_ocr_space = word.scan_background is not None and word.follows_space and word is not previous
    if word.left - previous.right < MIN_SPACE_WIDTH * word.style.size and not is_ocr_space:
        return False
    is_unspaced = UNSPACED.match(word.text) and UNSPACED.match(previous.text[-1:])
    return (word.follows_space and not is_ocr_space) or not is_unspaced


def _simplify_style(style: Style, base: Style) -> Style:
    if style == base and style.link_index is None:
        return style
    smaller_size, size = sorted((style.size, base.size))
    has_distinct_family = FontFamily.MONO in (style.family, base.family)
    return style._replace(
        size=style.size if size >= MIN_DISTINCT_SIZE_RATIO * smaller_size else base.size,
        family=style.family if has_distinct_family else base.family,
        link_index=None,
    )


def _reorder_pieces(pieces: list[Piece], paragraph: Paragraph) -> list[Piece]:
    texts = [get_plain_text([piece]) for piece in pieces]
    order = bidi.get_reading_order(texts, is_right_to_left=paragraph.is_right_to_left)
    ordered = [pieces[index] for index in order]
    if not bidi.has_mirrored_brackets(get_plain_text(ordered)):
        return ordered
    return [
        piece._replace(text=bidi.mirror_brackets(piece.text)) if isinstance(piece, Span) else piece
        for piece in ordered
    ]


def _measure_indents(line: Line, paragraph: Paragraph) -> tuple[float, float]:
    """Return the distances from the paragraph's start edge to the line's marker and its text."""
    if paragraph.is_right_to_left:
        return paragraph.box.right - line.box.right, paragraph.box.right - line.text_box.right
    return line.box.left - paragraph.box.left, line.text_box.left - paragraph.box.left


def _measure_leader_pitch(line: Line) -> float | None:
    if not line.leader:
        return None
    dot_count = sum(len(word.text) for word in line.leader)
    return max(MIN_LEADER_PITCH * line.size, (line.box.right - line.text_box.right) / dot_count)
