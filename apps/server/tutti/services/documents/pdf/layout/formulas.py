"""Joins formulas, superscripts, subscripts and icons into verbatim words. Thresholds are in ems."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

import regex

from tutti.services.documents.pdf.extraction.content import Graphic
from tutti.services.documents.pdf.extraction.words import MIN_SPACE_WIDTH, Word, join_words
from tutti.services.documents.pdf.geometry import BoxIndex
from tutti.services.documents.pdf.layout.model import Line
from tutti.services.documents.pdf.layout.vocabulary import (
    is_function_name,
    is_prose,
    is_symbolic,
    is_untypesettable,
)

MAX_SCRIPT_SIZE = 0.88
MIN_SCRIPT_OFFSET = 0.07
MIN_STACKED_OFFSET = 0.3
MAX_BAR_THICKNESS = 0.15
MAX_BAR_DISTANCE = 0.3
# A taller formula is part of a display, and stays where it is.
MAX_INLINE_HEIGHT = 1.9

_ORDINAL_SUFFIX = regex.compile(r"st|nd|rd|th|e|er|re|ème|[oa]")
_OPERAND = regex.compile(r"(?:[\d\p{P}\p{S}\p{M}\p{Lm}]|\p{Greek}(?!\p{L}))*")
_OPERATOR = regex.compile(r"\p{Sm}")
_VARIABLE = regex.compile(r"\P{L}*(?:\p{LC}|\p{Lu}\p{LC})\P{L}*")
_SINGLE_LETTER = regex.compile(r"\P{L}*\p{LC}\P{L}*")
_SENTENCE_PUNCTUATION = set(".,;:?，。、；：")
_OPENING_BRACKETS = set("([{")
_CLOSING_BRACKETS = set(")]}")


def group_formulas(line: Line, graphics: BoxIndex[Graphic]) -> list[Line]:
    """Return `line` with verbatim words, split around any formula that is too tall to move."""
    if line.words[0].scan_background:
        return [line]
    words = [part for word in line.words for part in _detach_odd_glyphs(word)]
    flags = _flag_formula_words(words, line)
    if not any(flags):
        return [line]
    parts: list[list[Word]] = [[]]
    for is_formula, pairs in groupby(zip(words, flags, strict=True), key=lambda pair: pair[1]):
        group = [word for word, _ in pairs]
        if not is_formula:
            parts[-1] += group
            continue
        prefix, body, suffix = _trim_punctuation(group)
        formula = _build_formula(body, line, graphics)
        if formula.ink_box.height > MAX_INLINE_HEIGHT * line.size:
            parts[-1] += prefix
            parts += [[formula], suffix]
        else:
            parts[-1] += [*prefix, formula, *suffix]
    *first_parts, last_part = (part for part in parts if part)
    return [*map(Line, first_parts), Line(last_part, leader=line.leader)]


def is_display_formula(line: Line) -> bool:
    word = line.words[0]
    return word.is_verbatim and word.ink_box.height > MAX_INLINE_HEIGHT * line.size


def is_ordinal_suffix(previous: Word, word: Word) -> bool:
    return previous.text[-1:].isdigit() and bool(_ORDINAL_SUFFIX.fullmatch(word.text))


def _detach_odd_glyphs(word: Word) -> list[Word]:
    if not is_untypesettable(word.text):
        return [word]
    groups = groupby(word.glyphs, key=lambda glyph: is_untypesettable(glyph.text))
    return [word.select_glyphs(list(glyphs)) for _, glyphs in groups]


def _is_script(words: Sequence[Word], index: int, line: Line) -> bool:
    word = words[index]
    offset = abs(word.baseline - line.baseline) / line.size
    if offset < MIN_SCRIPT_OFFSET:
        return False
    if word.style.size > MAX_SCRIPT_SIZE * line.size:
        return offset >= MIN_STACKED_OFFSET and not is_prose(word)
    return index == 0 or not is_ordinal_suffix(words[index - 1], word)


def _flag_formula_words(words: Sequence[Word], line: Line) -> list[bool]:
    """Mathematics spreads to the digits and variables beside it, but a script only to its base."""
    flags = [is_symbolic(word) for word in words]
    script_indexes = {index for index in range(len(words)) if _is_script(words, index, line)}
    if not (script_indexes or any(flags)):
        return flags
    rightwards = [(index, index - 1) for index in range(1, len(words))]
    leftwards = [(neighbor, index) for index, neighbor in reversed(rightwards)]
    for index, neighbor in rightwards + leftwards:
        if flags[neighbor] and not flags[index]:
            flags[index] = index in script_indexes or _is_operand(words[index], words[neighbor])
    for index, neighbor in rightwards + leftwards:
        is_base = neighbor in script_indexes and _is_script_base(words[index], words[neighbor])
        flags[index] = flags[index] or is_base or index in script_indexes
    return flags


def _is_touching(word: Word, neighbor: Word) -> bool:
    gap = max(word.left - neighbor.right, neighbor.left - word.right)
    return gap < MIN_SPACE_WIDTH * word.style.size


def _is_script_base(word: Word, script: Word) -> bool:
    facing_character = word.text[-1:] if word.left < script.left else word.text[:1]
    is_short = _VARIABLE.fullmatch(word.text) or _OPERAND.fullmatch(word.text)
    return bool(is_short) and facing_character.isalnum() and _is_touching(word, script)


def _is_operand(word: Word, neighbor: Word) -> bool:
    if _OPERAND.fullmatch(word.text):
        return True
    if _is_touching(word, neighbor) and _VARIABLE.fullmatch(word.text):
        return True
    facing_character = neighbor.text[:1] if word.left < neighbor.left else neighbor.text[-1:]
    if _OPERATOR.match(facing_character) and _SINGLE_LETTER.fullmatch(word.text):
        return True
    return is_function_name(word)


def _trim_punctuation(words: list[Word]) -> tuple[list[Word], list[Word], list[Word]]:
    """Split off the punctuation and unpaired brackets that belong to the sentence."""
    glyphs = [word.select_glyphs([glyph]) for word in words for glyph in word.glyphs]
    depth = sum(
        (item.text in _OPENING_BRACKETS) - (item.text in _CLOSING_BRACKETS) for item in glyphs
    )
    start, end = 0, len(glyphs)
    while end > 1:
        if depth < 0 and glyphs[end - 1].text in _CLOSING_BRACKETS:
            depth += 1
        elif glyphs[end - 1].text not in _SENTENCE_PUNCTUATION:
            break
        end -= 1
    is_unpaired = depth > 0 and glyphs[0].text in _OPENING_BRACKETS
    if end > 1 and (is_unpaired or glyphs[0].text in _SENTENCE_PUNCTUATION):
        start = 1
    return glyphs[:start], glyphs[start:end], glyphs[end:]


def _build_formula(words: Sequence[Word], line: Line, graphics: BoxIndex[Graphic]) -> Word:
    formula = join_words(words)
    reach = formula.ink_box.expand(MAX_BAR_DISTANCE * line.size, MAX_BAR_DISTANCE * line.size)
    bars = [
        graphic
        for graphic in graphics.find_overlapping(reach)
        if graphic.path and reach.contains(graphic.box)
        if graphic.box.height <= MAX_BAR_THICKNESS * line.size
    ]
    return replace(
        formula,
        is_verbatim=True,
        style=formula.style._replace(size=line.size),
        baseline=line.baseline,
        left=min([formula.left, *(bar.box.left for bar in bars)]),
        right=max([formula.right, *(bar.box.right for bar in bars)]),
        graphics=bars,
    )
