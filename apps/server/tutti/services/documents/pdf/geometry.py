"""Boxes, matrices and a spatial index. Lengths are in points.

Layout runs in reading coordinates: x grows along the text and y grows towards the next line.
Each text angle of a page has its own reading coordinates.
"""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import cache
from typing import Generic, NamedTuple, Protocol, TypeVar

Point = tuple[float, float]

INDEX_BAND_HEIGHT = 24.0
MAX_COORDINATE = 15_000.0


class Matrix(NamedTuple):
    a: float = 1
    b: float = 0
    c: float = 0
    d: float = 1
    e: float = 0
    f: float = 0

    def multiply(self, other: "Matrix") -> "Matrix":
        """Return the matrix that applies this one, then `other`."""
        a1, b1, c1, d1, e1, f1 = self
        a2, b2, c2, d2, e2, f2 = other
        return Matrix(
            a1 * a2 + b1 * c2,
            a1 * b2 + b1 * d2,
            c1 * a2 + d1 * c2,
            c1 * b2 + d1 * d2,
            e1 * a2 + f1 * c2 + e2,
            e1 * b2 + f1 * d2 + f2,
        )

    def transform_point(self, x: float, y: float) -> Point:
        return x * self.a + y * self.c + self.e, x * self.b + y * self.d + self.f


class Box(NamedTuple):
    """An axis-aligned rectangle. `top` is the smaller y, as it is in reading coordinates."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def expand(self, x: float, y: float) -> "Box":
        left, top, right, bottom = self
        return Box(left - x, top - y, right + x, bottom + y)

    def overlaps(self, other: "Box") -> bool:
        return (
            self.left <= other.right
            and other.left <= self.right
            and self.top <= other.bottom
            and other.top <= self.bottom
        )

    def overlaps_horizontally(self, other: "Box") -> bool:
        return self.left < other.right and other.left < self.right

    def contains(self, other: "Box") -> bool:
        return (
            self.left <= other.left
            and other.right <= self.right
            and self.top <= other.top
            and other.bottom <= self.bottom
        )

    def clip_to(self, other: "Box") -> "Box":
        """Return the intersection, which has no area if the boxes do not overlap."""
        left, top = max(self.left, other.left), max(self.top, other.top)
        right, bottom = min(self.right, other.right), min(self.bottom, other.bottom)
        return Box(left, top, max(left, right), max(top, bottom))

    def transform(self, matrix: Matrix) -> "Box":
        left, top, right, bottom = self
        a, b, c, d, e, f = matrix
        xs = (
            left * a + top * c,
            right * a + top * c,
            left * a + bottom * c,
            right * a + bottom * c,
        )
        ys = (
            left * b + top * d,
            right * b + top * d,
            left * b + bottom * d,
            right * b + bottom * d,
        )
        return Box(min(xs) + e, min(ys) + f, max(xs) + e, max(ys) + f)


def enclose_points(points: Sequence[Point]) -> Box:
    xs, ys = zip(*points, strict=True)
    return Box(min(xs), min(ys), max(xs), max(ys))


def enclose_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(*boxes, strict=True)
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


@cache
def get_reading_matrix(angle: int) -> Matrix:
    """Map page coordinates to those of text at `angle` degrees. The matrix is its own inverse."""
    cosine, sine = math.cos(math.radians(angle)), math.sin(math.radians(angle))
    return Matrix(cosine, sine, sine, -cosine)


def format_numbers(numbers: Iterable[float]) -> str:
    """Format operands for a content stream, which allows no exponents."""
    return " ".join(f"{number:.5f}".rstrip("0").rstrip(".") for number in numbers)


class HasBox(Protocol):
    @property
    def box(self) -> Box: ...


Item = TypeVar("Item", bound=HasBox)


class BoxIndex(Generic[Item]):
    """Finds the items that overlap a box. Items are bucketed by horizontal band."""

    def __init__(self, items: Iterable[Item] = ()) -> None:
        self._bands: defaultdict[int, list[tuple[Box, Item]]] = defaultdict(list)
        for item in items:
            self.add_item(item)

    def add_item(self, item: Item) -> None:
        box = item.box
        for band in _get_bands(box):
            self._bands[band].append((box, item))

    def discard_item(self, item: Item) -> None:
        for band in _get_bands(item.box):
            self._bands[band] = [entry for entry in self._bands[band] if entry[1] != item]

    def find_overlapping(self, box: Box) -> list[Item]:
        if not self._bands:
            return []
        left, top, right, bottom = box
        matches = {
            id(item): item
            for band in _get_bands(box)
            for (item_left, item_top, item_right, item_bottom), item in self._bands.get(band, ())
            if item_left <= right and left <= item_right
            if item_top <= bottom and top <= item_bottom
        }
        return list(matches.values())


def _get_bands(box: Box) -> range:
    _, top, _, bottom = box
    if bottom - top > MAX_COORDINATE:
        top, bottom = max(top, -MAX_COORDINATE), min(bottom, MAX_COORDINATE)
    return range(int(top / INDEX_BAND_HEIGHT), int(bottom / INDEX_BAND_HEIGHT) + 1)
