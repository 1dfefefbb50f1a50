"""The steps by which text shrinks until it fits."""

from functools import cache
from typing import NamedTuple

from tutti.services.documents.pdf.typesetting.typefaces import Typeface

SIZE_STEP = 0.975
WIDTH_STEP = 0.03
MIN_SIZE_SCALE = 0.15


class Scale(NamedTuple):
    """`size` scales the font size, and `width` narrows the glyphs on top of that."""

    size: float
    width: float


@cache
def get_scales(typeface: Typeface) -> list[Scale]:
    """The first step only narrows, so that text that nearly fits keeps its size."""
    scales = [Scale(1.0, 1.0), Scale(1.0, 1 - WIDTH_STEP)]
    while scales[-1].size > MIN_SIZE_SCALE:
        size, width = scales[-1]
        scales.append(Scale(size * SIZE_STEP, max(typeface.min_width_scale, width - WIDTH_STEP)))
    return scales
