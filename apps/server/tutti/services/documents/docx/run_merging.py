"""Joins the runs that editing history split, so that engines see whole words."""

import regex

from tutti.services.documents.docx.inlines import Inline, Opaque, Text

# Letters of the scripts that put spaces between words.
_WORD_PATTERN = regex.compile(
    r"[[\p{L}\p{M}]--[\p{Line_Break=Ideographic}\p{Line_Break=Complex_Context}]]+", regex.V1
)


def merge_runs(inlines: list[Inline]) -> list[Inline]:
    """Merge adjacent text of equal appearance. The Text nodes of `inlines` are reused."""
    merged: list[Inline] = []
    for inline in inlines:
        if isinstance(inline, Text) and merged:
            _append_text(merged, inline)
        else:
            merged.append(inline)
    return merged


def _append_text(merged: list[Inline], node: Text) -> None:
    if len(merged) > 1 and not node.format.is_visible_on_spaces:
        _absorb_space(merged, node)
    index = len(merged) - 1
    while index > 0 and _is_range_marker(merged[index]):
        index -= 1
    previous = merged[index]
    if isinstance(previous, Text) and _have_same_appearance(previous, node):
        is_adjacent = index == len(merged) - 1
        length = len(node.text) if is_adjacent else _get_word_remainder_length(previous, node)
        previous.text += node.text[:length]
        node.text = node.text[length:]
    if node.text:
        merged.append(node)


def _absorb_space(merged: list[Inline], node: Text) -> None:
    """Give a plain space the format of the text on both its sides."""
    previous, space = merged[-2:]
    if (
        isinstance(space, Text)
        and space.text == " "
        and not space.format.is_visible_on_spaces
        and isinstance(previous, Text)
        and _have_same_appearance(previous, node)
    ):
        merged.pop()
        previous.text += space.text


def _get_word_remainder_length(previous: Text, node: Text) -> int:
    """Return the length of the rest of a word that a bookmark or comment range interrupts."""
    remainder = _WORD_PATTERN.match(node.text)
    return remainder.end() if remainder and _WORD_PATTERN.match(previous.text[-1]) else 0


def _is_range_marker(inline: Inline) -> bool:
    return isinstance(inline, Opaque) and inline.format is None and inline.order_key is not None


def _have_same_appearance(first: Text, second: Text) -> bool:
    return first.format.appearance_id == second.format.appearance_id
