"""Finds paragraphs that continue in the next column, on the next page or around a figure.

Thresholds are in ems.
"""

from collections.abc import Sequence

from tutti.services.documents.pdf.characters import HYPHENS, SENTENCE_END
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.layout.paragraphs import MAX_LINE_PITCH, MAX_SIZE_RATIO
from tutti.services.documents.pdf.text.model import Block, get_plain_text

MIN_COLUMN_WIDTH = 12.0
MIN_FULL_LINE_SHARE = 0.75
MIN_RAGGED_LINE_SHARE = 0.85
MIN_JUSTIFIED_LINE_SHARE = 0.98
MAX_WIDTH_RATIO = 1.2
MAX_INDENT = 0.5
# Footnotes, captions, footers and headers may lie between the two parts.
MAX_SKIPPED_BLOCK_COUNT = 30


def chain_blocks(blocks: Sequence[Block]) -> list[list[Block]]:
    """Group `blocks`, which are in reading order, into whole paragraphs."""
    chains: list[list[Block]] = []
    chains_by_next_block: dict[Block, list[Block]] = {}
    for index, block in enumerate(blocks):
        chain = chains_by_next_block.pop(block, [])
        if not chain:
            chains.append(chain)
        chain.append(block)
        if _is_cut_off(block):
            candidates = blocks[index + 1 : index + 2 + MAX_SKIPPED_BLOCK_COUNT]
            if continuation := _find_continuation(block, candidates):
                chains_by_next_block.setdefault(continuation, chain)
    return chains


def _is_cut_off(block: Block) -> bool:
    width = block.source_box.width
    return (
        width >= MIN_COLUMN_WIDTH * block.style.size
        and block.last_line_width >= MIN_FULL_LINE_SHARE * width
        and block.leader_pitch is None
        and not SENTENCE_END.search(get_plain_text(block.lines[-1]))
    )


def _find_continuation(block: Block, candidates: Sequence[Block]) -> Block | None:
    if candidates and _is_next_line(block, candidates[0]):
        return candidates[0] if _continues_sentence(block, candidates[0]) else None
    peers = [other for other in candidates if _is_peer(block, other)]
    if not peers or block.is_in_cell or any(_is_below(other, block) for other in peers):
        return None
    following = peers[0]
    is_in_next_column = following.page_index == block.page_index + 1 or (
        following.page_index == block.page_index
        and following.source_box.top < block.source_box.bottom
        and (len(block.lines) > 1 or following.baseline < block.source_box.top)
    )
    is_continued = _continues_sentence(block, following) or _continues_full_line(block, following)
    return following if is_in_next_column and is_continued else None


def _has_same_size(block: Block, other: Block) -> bool:
    smaller_size, size = sorted((block.style.size, other.style.size))
    return block.angle == other.angle and size <= MAX_SIZE_RATIO * smaller_size


def _is_next_line(block: Block, other: Block) -> bool:
    gap = (other.source_box.top - block.source_box.bottom) / block.style.size
    is_wide = block.source_box.width >= 2 * MIN_COLUMN_WIDTH * block.style.size
    is_code = block.style.family is FontFamily.MONO
    is_wrapped = len(block.lines) > 1 or len(other.lines) > 1 or (is_wide and not is_code)
    is_adjacent = _is_below(other, block) and gap <= MAX_LINE_PITCH - 1
    return is_wrapped and is_adjacent and _has_same_size(block, other) and not block.is_in_cell


def _is_below(other: Block, block: Block) -> bool:
    return (
        other.page_index == block.page_index
        and other.baseline > block.baseline
        and other.source_box.overlaps_horizontally(block.source_box)
    )


def _is_peer(block: Block, other: Block) -> bool:
    """Return whether `other` is running text like `block`, and not a header or a label."""
    if not _has_same_size(block, other) or block.style.family is not other.style.family:
        return False
    width_ratio = other.source_box.width / block.source_box.width
    if len(other.lines) == 1:
        return width_ratio <= MAX_WIDTH_RATIO and bool(SENTENCE_END.search(_get_first_line(other)))
    return 1 / MAX_WIDTH_RATIO <= width_ratio <= MAX_WIDTH_RATIO


def _get_first_line(block: Block) -> str:
    return get_plain_text(block.lines[0])


def _starts_paragraph(block: Block) -> bool:
    return bool(block.marker) or block.first_line_indent > MAX_INDENT * block.style.size


def _continues_sentence(block: Block, other: Block) -> bool:
    is_broken_word = get_plain_text(block.lines[-1]).endswith(HYPHENS)
    return not _starts_paragraph(other) and (is_broken_word or _get_first_line(other)[:1].islower())


def _continues_full_line(block: Block, other: Block) -> bool:
    """Before a capital, a number or a script without case, only a full last line is evidence."""
    line_width = block.source_box.width - block.hanging_indent
    min_share = MIN_JUSTIFIED_LINE_SHARE if block.is_justified else MIN_RAGGED_LINE_SHARE
    return (
        len(block.lines) > 1
        and block.last_line_width >= min_share * line_width
        and block.style == other.style
        and not _starts_paragraph(other)
    )
