"""Measures, fits and draws the translated text of some pages."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple

import regex

from tutti.core.languages import Language
from tutti.services.documents.pdf.characters import UNSPACED
from tutti.services.documents.pdf.extraction.words import Style
from tutti.services.documents.pdf.text.model import (
    Block,
    PageText,
    Piece,
    Snippet,
    Span,
)
from tutti.services.documents.pdf.typesetting import compiler, fitting
from tutti.services.documents.pdf.typesetting.direction import resolve_direction
from tutti.services.documents.pdf.typesetting.paragraph import LINE_HEIGHT, TargetParagraph
from tutti.services.documents.pdf.typesetting.template_input import TemplateInput
from tutti.services.documents.pdf.typesetting.typefaces import select_typeface

# No word is wider than this many ems for each of its characters.
MAX_CHARACTER_WIDTH = 1.0
MEASURED_WORD_COUNT = 2
# The width of a longer paragraph only seeds an estimate, so it is extrapolated from a few others.
MIN_EXTRAPOLATED_LINE_COUNT = 3
SAMPLE_COUNT_PER_STYLE = 6
# Typst's cache takes about a kilobyte for each character.
MAX_CACHED_CHARACTER_COUNT = 20_000

_COMBINING_MARK = regex.compile(r"\p{M}")
_UNBREAKABLE_TEXT = regex.compile(rf"[[^ /\-\u200b]--{UNSPACED.pattern}]+[/\-]?", regex.V1)


class Overlay(NamedTuple):
    """A PDF with one page of text for each source page."""

    data: bytes
    tracked_pieces: Sequence[tuple[Piece, TargetParagraph]]
    has_marks: bool


class Typesetter:
    def __init__(self, translations: Mapping[Block, list[Piece]], target: Language) -> None:
        self.typeface = select_typeface(target, compiler.load_fonts().families())
        self._translations = translations
        self._target = target

    def typeset_pages(self, pages: Sequence[PageText]) -> Overlay:
        stacks_by_page = [self._create_stacks(page) for page in pages]
        stacks = [stack for page_stacks in stacks_by_page for stack in page_stacks]
        paragraphs = [paragraph for stack in stacks for paragraph in stack.paragraphs]
        self._measure_text_widths(paragraphs)
        self._measure_word_widths(paragraphs)
        for stack in stacks:
            fitting.fit_widths(stack)
        # Fitting works from estimated line counts, and is repeated until all of them are measured.
        while True:
            for page_stacks in stacks_by_page:
                fitting.fit_heights(page_stacks)
            unmeasured = [paragraph for paragraph in paragraphs if _needs_line_count(paragraph)]
            if not unmeasured:
                break
            self._measure_line_counts(unmeasured)
        for stack in stacks:
            fitting.position_paragraphs(stack)
        overlay = self._draw_pages(stacks_by_page)
        if sum(paragraph.character_count for paragraph in paragraphs) > MAX_CACHED_CHARACTER_COUNT:
            compiler.release_cache()
        return overlay

    def _create_stacks(self, page: PageText) -> list[fitting.TargetStack]:
        return [
            fitting.TargetStack(stack, [self._create_paragraph(block) for block in stack.blocks])
            for stack in page.stacks
        ]

    def _create_paragraph(self, block: Block) -> TargetParagraph:
        pieces, is_right_to_left = resolve_direction(self._translations[block], block, self._target)
        return TargetParagraph(block, pieces, self.typeface, is_right_to_left)

    def _measure_text_widths(self, paragraphs: Sequence[TargetParagraph]) -> None:
        samples: defaultdict[Style, list[TargetParagraph]] = defaultdict(list)
        for paragraph in paragraphs:
            if len(paragraph.block.lines) >= MIN_EXTRAPOLATED_LINE_COUNT and paragraph.pieces:
                style_samples = samples[paragraph.block.style]
                paragraph.is_width_measured = len(style_samples) < SAMPLE_COUNT_PER_STYLE
                if paragraph.is_width_measured:
                    style_samples.append(paragraph)
        lines = [
            (paragraph.pieces, paragraph) for paragraph in paragraphs if paragraph.is_width_measured
        ]
        for (_, paragraph), width in zip(lines, self._measure_lines(lines), strict=True):
            paragraph.text_width = width
        for paragraph in paragraphs:
            if not paragraph.is_width_measured:
                character_width = _get_character_width(samples[paragraph.block.style])
                paragraph.text_width = paragraph.character_count * character_width

    def _measure_word_widths(self, paragraphs: Sequence[TargetParagraph]) -> None:
        words = [
            ([word], paragraph)
            for paragraph in paragraphs
            if not paragraph.fits_one_line()
            for word in _find_wide_words(paragraph)
        ]
        for (_, paragraph), width in zip(words, self._measure_lines(words), strict=True):
            paragraph.word_width = max(paragraph.word_width, width)

    def _measure_lines(self, lines: Sequence[tuple[list[Piece], TargetParagraph]]) -> list[float]:
        if not lines:
            return []
        template_input = TemplateInput(self._target, self.typeface)
        content = [template_input.describe_line(*line) for line in lines]
        sizes = compiler.measure_paragraphs(template_input.serialize_content(content))
        return [width for width, _ in sizes]

    def _measure_line_counts(self, paragraphs: Sequence[TargetParagraph]) -> None:
        template_input = TemplateInput(self._target, self.typeface)
        content = [template_input.describe_paragraph(paragraph) for paragraph in paragraphs]
        sizes = compiler.measure_paragraphs(template_input.serialize_content(content))
        for paragraph, (_, height) in zip(paragraphs, sizes, strict=True):
            line_count = round(height / (LINE_HEIGHT * paragraph.font_size))
            paragraph.line_counts_by_step[paragraph.shrink_step] = max(1, line_count)

    def _draw_pages(self, stacks_by_page: Sequence[Sequence[fitting.TargetStack]]) -> Overlay:
        template_input = TemplateInput(self._target, self.typeface)
        content = [
            [
                template_input.describe_placement(paragraph)
                for stack in stacks
                for paragraph in stack.paragraphs
            ]
            for stacks in stacks_by_page
        ]
        inputs = template_input.serialize_content(content)
        has_marks = bool(_COMBINING_MARK.search(inputs["content"]))
        return Overlay(compiler.compile_overlay(inputs), template_input.tracked_pieces, has_marks)


def _get_character_width(samples: Sequence[TargetParagraph]) -> float:
    return sum(item.text_width for item in samples) / sum(item.character_count for item in samples)


def _needs_line_count(paragraph: TargetParagraph) -> bool:
    return not (paragraph.fits_one_line() or paragraph.shrink_step in paragraph.line_counts_by_step)


def _find_wide_words(paragraph: TargetParagraph) -> list[Piece]:
    """Return the snippets and the longest words that may be wider than a line."""
    width = paragraph.max_width - paragraph.get_line_width(0)
    words = [
        piece._replace(text=word)
        for piece in paragraph.pieces
        if isinstance(piece, Span)
        for word in _UNBREAKABLE_TEXT.findall(piece.text)
        if len(word) * MAX_CHARACTER_WIDTH * piece.style.size > width
    ]
    words.sort(key=lambda word: len(word.text), reverse=True)
    snippets = (piece for piece in paragraph.pieces if isinstance(piece, Snippet))
    return [*words[:MEASURED_WORD_COUNT], *(item for item in snippets if item.box.width > width)]
