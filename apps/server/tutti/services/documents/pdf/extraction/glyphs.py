"""Positions the glyphs of each text run in text space."""

import math
from collections.abc import Sequence
from itertools import groupby

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.services.documents.pdf.extraction.content import Glyph, TextRun
from tutti.services.documents.pdf.extraction.probe import normalize_text

# A longer /ActualText spans several words, whose positions only the glyphs can give.
MAX_ACTUAL_TEXT_LENGTH = 24


def position_glyphs(runs: Sequence[TextRun]) -> None:
    """Fill in `glyphs` and the offsets of `runs`, whose fonts must have been probed."""
    offset = 0.0
    for run in runs:
        run.start_offset = 0 if run.starts_line else offset
        offset = run.end_offset = _position_run(run)
        if not math.isfinite(sum(run.line_matrix) + offset + run.state.font_size + run.state.rise):
            raise DocumentError(DocumentErrorCode.DAMAGED_FILE, "a text position is not finite")
    for marked_content, marked_runs in groupby(runs, key=lambda run: run.marked_content):
        actual_text = normalize_text(marked_content.actual_text).strip()
        if 0 < len(actual_text) <= MAX_ACTUAL_TEXT_LENGTH:
            glyphs = [glyph for run in marked_runs for glyph in run.glyphs]
            for index, glyph in enumerate(glyphs):
                glyph.text = "" if index else actual_text


def get_text_space_scale(run: TextRun) -> float:
    """Return the length of one em along the writing direction, in text space."""
    return run.state.font_size * (1 if run.font.is_vertical else run.state.horizontal_scale)


def _position_run(run: TextRun) -> float:
    state, font = run.state, run.font
    scale = get_text_space_scale(run)
    spacing_scale = 1 if font.is_vertical else state.horizontal_scale
    offset = run.start_offset
    for item in run.items:
        if isinstance(item, bytes):
            metrics = font.metrics[item]
            spacing = state.character_spacing + (state.word_spacing if item == b" " else 0)
            advance = metrics.advance * scale + spacing * spacing_scale
            run.glyphs.append(
                Glyph(state, run.line_matrix, font, item, metrics.text, offset, advance)
            )
            offset += advance
        else:
            offset -= item * scale / 1000
    return offset


def mark_orphaned_spaces(runs: Sequence[TextRun]) -> None:
    """Mark each space as removed unless the glyph before it stays."""
    is_previous_removed = True
    for run in runs:
        for glyph in run.glyphs:
            if glyph.text == " ":
                glyph.is_removed = is_previous_removed
            is_previous_removed = glyph.is_removed
