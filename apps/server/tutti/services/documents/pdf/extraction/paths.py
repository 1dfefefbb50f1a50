"""Measures the subpaths of a path."""

import math
from collections.abc import Sequence

from tutti.services.documents.pdf.extraction.content import (
    GraphicKind,
    GraphicsState,
    Instruction,
    get_operands,
)
from tutti.services.documents.pdf.geometry import Box, Point, enclose_points

# In a longer path, the end points of the curves bound it closely enough.
MAX_EXACT_SEGMENT_COUNT = 8

CONSTRUCTION_OPERATORS = {"m", "l", "c", "v", "y", "re", "h"}
CLIP_OPERATORS = {"W", "W*"}
PAINT_OPERATORS = {
    **dict.fromkeys(("f", "F", "f*"), GraphicKind.FILL),
    **dict.fromkeys(("S", "s"), GraphicKind.STROKE),
    **dict.fromkeys(("B", "B*", "b", "b*"), GraphicKind.FILL_AND_STROKE),
}


def measure_subpaths(path: Sequence[tuple[str, Instruction]], state: GraphicsState) -> list[Box]:
    """Return the bounds of each subpath's control points, in page coordinates."""
    subpaths: list[list[Point]] = [[]]
    for operator, instruction in path:
        if operator == "h" or operator in CLIP_OPERATORS:
            continue
        if operator == "c" and len(path) > MAX_EXACT_SEGMENT_COUNT:
            operands = instruction.operands
            subpaths[-1].append(
                state.matrix.transform_point(float(operands[4]), float(operands[5]))
            )
            continue
        numbers = [*map(float, get_operands(instruction))]
        if operator == "re":
            x, y, width, height = numbers
            numbers = [x, y, x + width, y, x + width, y + height, x, y + height]
        if operator in ("m", "re"):
            subpaths.append([])
        subpaths[-1] += map(state.matrix.transform_point, numbers[::2], numbers[1::2])
    return [enclose_points(points) for points in subpaths if len(points) > 1]


def add_stroke_width(box: Box, state: GraphicsState) -> Box:
    """Widen `box` by the stroke. A horizontal or vertical line does not grow in length."""
    radius = abs(state.line_width) * math.hypot(state.matrix.a, state.matrix.b) / 2
    return box.expand(radius if box.height else 0, radius if box.width else 0)
