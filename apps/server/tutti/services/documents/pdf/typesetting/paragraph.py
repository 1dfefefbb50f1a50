"""A translated block, with the measurements and choices that fit it into its frame."""

import math
from dataclasses import dataclass, field

from tutti.services.documents.pdf.extraction.words import ASCENT, DESCENT
from tutti.services.documents.pdf.layout.model import Alignment
from tutti.services.documents.pdf.text.model import Block, Piece, Snippet, get_plain_text
from tutti.services.documents.pdf.typesetting.typefaces import Typeface

LINE_HEIGHT = ASCENT + DESCENT
# Each shrink step narrows the glyphs, and each one after the first also reduces the font size.
WIDTH_SCALE_STEP = 0.03
SIZE_SCALE_STEP = 0.975
MAX_SHRINK_STEP = 80
# Shrunk text gives up this share of its shrinkage again in line pitch, down to the tight pitch.
PITCH_TIGHTENING = 0.6
TIGHT_LINE_PITCH = 1.13
# Estimates assume that this many ems of each line stay empty, up to a share of its width.
EXPECTED_LINE_WASTE = 1.6
MAX_LINE_WASTE_SHARE = 0.1


@dataclass(eq=False)
class TargetParagraph:
    """`text_width` and `word_width` are the unscaled widths of the text and of its widest word."""

    block: Block
    pieces: list[Piece]
    typeface: Typeface
    is_right_to_left: bool
    text_width: float = 0
    word_width: float = 0
    is_width_measured: bool = True
    line_counts_by_step: dict[int, int] = field(default_factory=dict)
    top: float = 0
    line_pitch: float = LINE_HEIGHT

    def __post_init__(self) -> None:
        block = self.block
        is_flush = block.alignment is Alignment.get_start(block.is_right_to_left)
        is_mirrored = is_flush and block.is_right_to_left != self.is_right_to_left
        is_label = len(block.lines) == 1 and not block.marker
        self.alignment = Alignment.get_start(self.is_right_to_left) if is_flush else block.alignment
        list_indent = block.list_indent if is_mirrored else 0
        self.first_line_indent = list_indent + block.first_line_indent if is_flush else 0
        self.hanging_indent = list_indent + block.hanging_indent if is_flush else 0
        self.min_width = (block.column if is_mirrored else block.box).width
        self.max_width = block.box.width if is_label else self.min_width
        snippet_heights = [piece.ink_height for piece in self.pieces if isinstance(piece, Snippet)]
        self._min_line_pitch = max(
            self.typeface.min_line_pitch,
            min(block.line_pitch, TIGHT_LINE_PITCH),
            (max(snippet_heights, default=0) / block.style.size + TIGHT_LINE_PITCH) / 2,
        )
        self.character_count = len(get_plain_text(self.pieces))
        self.shrink_step = self.required_step = 0
        self.size_scale = self.width_scale = 1.0
        self.font_size = block.style.size

    def require_step(self, step: int) -> None:
        """Shrink because the text does not fit, and not merely to match its neighbours."""
        self.required_step = max(self.required_step, step)
        self.shrink_to_step(step)

    def shrink_to_step(self, step: int) -> None:
        if step > self.shrink_step:
            self.shrink_step = step
            self.size_scale = SIZE_SCALE_STEP ** (step - 1)
            self.width_scale = max(self.typeface.min_width_scale, 1 - WIDTH_SCALE_STEP * step)
            self.font_size = self.block.style.size * self.size_scale

    def get_line_width(self, unscaled_width: float) -> float:
        """Return the width of a first line that holds text of `unscaled_width`."""
        indent = self.first_line_indent + self.block.marker_width
        return indent + unscaled_width * self.size_scale * self.width_scale

    def fits_one_line(self) -> bool:
        return self.is_width_measured and self.get_line_width(self.text_width) <= self.max_width

    def count_lines(self) -> int:
        """Return the measured line count at the current step, or else an estimate."""
        if self.shrink_step in self.line_counts_by_step:
            return self.line_counts_by_step[self.shrink_step]
        if self.fits_one_line():
            return 1
        width = max(self.max_width - self.hanging_indent, self.font_size)
        waste = min(EXPECTED_LINE_WASTE * self.font_size, MAX_LINE_WASTE_SHARE * width)
        text_length = self.get_line_width(self.text_width) - self.hanging_indent
        return max(1, math.ceil((text_length - waste) / (width - waste)))

    def get_tight_pitch(self) -> float:
        tightened = self.block.line_pitch * (1 - PITCH_TIGHTENING * (1 - self.size_scale))
        return max(self._min_line_pitch, tightened)

    def get_height(self, line_pitch: float) -> float:
        return (LINE_HEIGHT + (self.count_lines() - 1) * line_pitch) * self.font_size

    def get_horizontal_extent(self) -> tuple[float, float]:
        """Return the left edge and the width. Mirrored text leaves its column only if it must."""
        width = min(max(self.get_line_width(self.text_width), self.min_width), self.max_width)
        box = self.block.box
        return (box.right - width if self.block.alignment is Alignment.RIGHT else box.left), width
