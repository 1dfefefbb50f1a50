"""Decides whether a line wrapped into the next one or ended on purpose. Thresholds are in ems."""

from collections.abc import Sequence
from itertools import pairwise

import regex

from tutti.services.documents.pdf.characters import HYPHENS, SENTENCE_END, UNSPACED
from tutti.services.documents.pdf.extraction.fonts import FontFamily
from tutti.services.documents.pdf.geometry import Box, enclose_boxes
from tutti.services.documents.pdf.layout.markers import starts_like_list_item
from tutti.services.documents.pdf.layout.model import Alignment, Line
from tutti.services.documents.pdf.layout.obstacles import Obstacle
from tutti.services.documents.pdf.layout.surroundings import Surroundings
from tutti.services.documents.pdf.layout.vocabulary import is_prose

EDGE_TOLERANCE = 0.35
MIN_PROSE_WIDTH = 16.0
MIN_PROSE_PAGE_SHARE = 0.45
MIN_JUSTIFIED_WIDTH = 8.0
JUSTIFIED_EDGE_TOLERANCE = 0.05
MIN_PROSE_LINE_COUNT = 3
WRAP_MARGIN = 1.2
MAX_GUTTER_WIDTH = 4.0
MIN_LONG_LINE_SHARE = 0.6
ROW_TOLERANCE = 0.15
MAX_ENTRY_WORD_COUNT = 2
CASELESS_COMMAS = ("，", "、", "،")

_LOWERCASE_START = regex.compile(r"[\p{Ps}\p{Pi}]?\p{Ll}")
_OPEN_ENDING = regex.compile(r"\p{Ll}{1,3}|[&/]")
_LABEL = regex.compile(r"\p{Lu}[^:：]{0,24}[:：]")


def is_wrapped(line: Line, following: Line, block: Sequence[Line], page: Surroundings) -> bool:
    """`block` holds both lines and the evenly spaced lines around them."""
    continues_sentence = continues_in_lowercase(line, following) and not _is_entry(
        line, following, page
    )
    column = enclose_boxes(other.text_box for other in block)
    if _had_room(line, following, column, WRAP_MARGIN) and not _ends_at_figure(
        line, following, page
    ):
        return continues_sentence and _is_long(line, column)
    if starts_like_list_item(following) and _ends_list_item(line):
        return False
    if continues_sentence or is_hyphenated(line) or _splits_brackets(line, following):
        return True
    if _has_value_beside(line, page) and _has_value_beside(following, page):
        return _is_justified(line, block)
    if _OPEN_ENDING.fullmatch(line.ending) and len(line.words) > 1:
        return True
    if _changes_style(line, following) or (_is_labelled(line) and _is_labelled(following)):
        return False
    if _is_justified(line, block):
        return True
    return not _is_entry(line, following, page) and _is_full(line, following, block, page)


def _is_full(line: Line, following: Line, block: Sequence[Line], page: Surroundings) -> bool:
    """The widest line of any block looks full, so this asks for more evidence of a margin."""
    column = enclose_boxes(other.text_box for other in block)
    room = _get_room(line, page)
    if is_prose_width(line, page.page_box):
        if _is_caseless_sentence(line, following):
            return True
        return _is_running_text(block, column) or not _had_room(
            line, following, room, MAX_GUTTER_WIDTH
        )
    if column.width >= MIN_JUSTIFIED_WIDTH * line.size and _has_lowercase_continuation(block):
        return True
    is_enclosed = all(page.find_beside(line.box))
    return is_enclosed and not _had_room(line, following, room, WRAP_MARGIN)


def continues_in_lowercase(line: Line, following: Line) -> bool:
    word = following.first_word
    is_lowercase = is_prose(word) and _LOWERCASE_START.match(word.text)
    return bool(is_lowercase) and not SENTENCE_END.search(line.ending)


def is_hyphenated(line: Line) -> bool:
    return line.ending.endswith(HYPHENS) and line.ending[-2:-1].isalpha()


def is_prose_width(line: Line, page_box: Box) -> bool:
    return line.box.width >= min(MIN_PROSE_WIDTH * line.size, MIN_PROSE_PAGE_SHARE * page_box.width)


def find_shared_alignment(first: Box, second: Box, tolerance: float) -> Alignment | None:
    left_offset, right_offset = first.left - second.left, first.right - second.right
    if abs(left_offset) <= tolerance:
        return Alignment.LEFT
    if abs(left_offset + right_offset) / 2 <= tolerance:
        return Alignment.CENTER
    return Alignment.RIGHT if abs(right_offset) <= tolerance else None


def _had_room(line: Line, following: Line, bounds: Box, margin: float) -> bool:
    """Return whether the first word of `following` would have fitted on `line` within `bounds`."""
    box = line.text_box
    left_room, right_room = box.left - bounds.left, bounds.right - box.right
    alignment = find_shared_alignment(box, following.text_box, EDGE_TOLERANCE * line.size)
    is_flush_right = alignment is Alignment.RIGHT and box.width < MIN_PROSE_WIDTH * line.size
    if alignment is Alignment.CENTER:
        room = 2 * min(left_room, right_room)
    else:
        room = left_room if line.is_right_to_left or is_flush_right else right_room
    return room > _measure_first_word(following) + margin * line.size


def _measure_first_word(line: Line) -> float:
    """Return the width of the text before the line's first break opportunity."""
    if UNSPACED.match(line.first_word.text):
        return 2 * line.size
    if line.is_right_to_left:
        return line.first_word.box.width
    right = line.words[0].right
    for word in line.words[1:]:
        if word.left - right >= ROW_TOLERANCE * line.size or UNSPACED.match(word.text):
            break
        right = word.right
    return right - line.words[0].left


def _get_room(line: Line, page: Surroundings) -> Box:
    """Return the free extent around `line`."""
    on_left, on_right = page.find_beside(line.box)
    left = on_left.box.right if on_left else page.text_area.left
    right = on_right.box.left if on_right else page.text_area.right
    return line.box._replace(left=left, right=right)


def _ends_at_figure(line: Line, following: Line, page: Surroundings) -> bool:
    neighbor = page.find_beside(line.box)[0 if line.is_right_to_left else 1]
    if not isinstance(neighbor, Obstacle):
        return False
    return not _had_room(line, following, _get_room(line, page), WRAP_MARGIN)


def _is_entry(line: Line, following: Line, page: Surroundings) -> bool:
    """Return whether `line` is code or a short list entry, whose next line may be in lowercase."""
    if line.style.family is not FontFamily.MONO:
        alignment = find_shared_alignment(
            line.text_box, following.text_box, EDGE_TOLERANCE * line.size
        )
        is_long = len(line.words) > MAX_ENTRY_WORD_COUNT or is_prose_width(line, page.page_box)
        if is_long or alignment is Alignment.CENTER:
            return False
    return _had_room(line, following, _get_room(line, page), MAX_GUTTER_WIDTH)


def _ends_list_item(line: Line) -> bool:
    is_punctuated = SENTENCE_END.search(line.ending) or line.ending.endswith((";", "；"))
    return bool(is_punctuated) or starts_like_list_item(line)


def _changes_style(line: Line, following: Line) -> bool:
    def get_styles(item: Line) -> set[object]:
        return {(word.style.is_bold, word.style.color, word.style.family) for word in item.words}

    return following.has_prose and get_styles(line).isdisjoint(get_styles(following))


def _is_labelled(line: Line) -> bool:
    return bool(_LABEL.match(" ".join(word.text for word in line.words)))


def _is_caseless_sentence(line: Line, following: Line) -> bool:
    """In a script without case, only punctuation shows that two lines hold one sentence."""
    last_character = line.ending[-1:]
    is_open = last_character.isalpha() and last_character.lower() == last_character.upper()
    return (is_open or last_character in CASELESS_COMMAS) and bool(
        SENTENCE_END.search(following.ending)
    )


def _is_long(line: Line, column: Box) -> bool:
    return line.text_box.width >= MIN_LONG_LINE_SHARE * column.width


def _splits_brackets(line: Line, following: Line) -> bool:
    def count_unclosed(item: Line) -> int:
        return sum(word.text.count("(") - word.text.count(")") for word in item.words)

    return count_unclosed(line) > 0 > count_unclosed(following)


def _has_lowercase_continuation(block: Sequence[Line]) -> bool:
    return any(continues_in_lowercase(line, following) for line, following in pairwise(block))


def _is_running_text(block: Sequence[Line], column: Box) -> bool:
    """Return False for a list of sentences or titles, and for a block too short to tell."""
    if sum(_is_long(line, column) for line in block[:-1]) < MIN_PROSE_LINE_COUNT - 1:
        return False
    if any(line.first_word.text[:1].isupper() for line in block) and not block[0].is_right_to_left:
        is_unspaced = any(UNSPACED.search(line.ending) for line in block)
        return is_unspaced or _has_lowercase_continuation(block)
    return not all(SENTENCE_END.search(line.ending) for line in block)


def _has_value_beside(line: Line, page: Surroundings) -> bool:
    """Return whether a number shares the line's baseline, as it does in a table row."""
    return any(
        isinstance(other, Line)
        and not other.has_prose
        and abs(other.baseline - line.baseline) <= ROW_TOLERANCE * line.size
        for other in page.find_beside(line.box)
    )


def _is_justified(line: Line, block: Sequence[Line]) -> bool:
    box, tolerance = line.text_box, JUSTIFIED_EDGE_TOLERANCE * line.size
    return box.width >= MIN_JUSTIFIED_WIDTH * line.size and any(
        other is not line
        and len(other.words) != len(line.words)
        and abs(other.text_box.left - box.left) <= tolerance
        and abs(other.text_box.right - box.right) <= tolerance
        for other in block
    )
