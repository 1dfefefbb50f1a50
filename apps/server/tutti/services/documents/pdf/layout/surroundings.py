"""Measures the free space around text."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from tutti.services.documents.pdf.geometry import Box, BoxIndex, HasBox
from tutti.services.documents.pdf.layout.obstacles import Obstacle

# Boxes of neighbouring text and rules often overlap by this many points without touching in ink.
CONTACT_TOLERANCE = 1.2

Neighbors = tuple[HasBox | None, HasBox | None]


@dataclass(frozen=True)
class Surroundings:
    """Each `find` method returns the nearest item in its direction. Items that cross the box
    already overlap the source text, so they limit nothing."""

    page_box: Box
    text_area: Box
    obstacles: BoxIndex[Obstacle]
    texts: BoxIndex[HasBox]
    _beside_cache: dict[Box, Neighbors] = field(default_factory=dict, init=False)

    def find_overlapping(self, box: Box) -> Sequence[HasBox]:
        return [*self.obstacles.find_overlapping(box), *self.texts.find_overlapping(box)]

    def find_beside(self, box: Box) -> Neighbors:
        """Return the nearest items on the left and on the right."""
        if box not in self._beside_cache:
            self._beside_cache[box] = self._search_row(box)
        return self._beside_cache[box]

    def _search_row(self, box: Box) -> Neighbors:
        core = get_core(box)
        row = self.find_overlapping(
            core._replace(left=self.page_box.left, right=self.page_box.right)
        )
        on_left = (item for item in row if item.box.right <= core.left)
        on_right = (item for item in row if item.box.left >= core.right)
        return (
            max(on_left, key=lambda item: item.box.right, default=None),
            min(on_right, key=lambda item: item.box.left, default=None),
        )

    def find_above(self, box: Box, max_distance: float) -> HasBox | None:
        core = get_core(box)
        items = self.find_overlapping(core._replace(top=box.top - max_distance, bottom=core.top))
        above = (
            item for item in items if item.box.top < core.top and item.box.bottom < core.bottom
        )
        return max(above, key=lambda item: item.box.bottom, default=None)

    def find_below(self, box: Box, max_distance: float) -> HasBox | None:
        core = get_core(box)
        items = self.find_overlapping(
            core._replace(top=core.bottom, bottom=box.bottom + max_distance)
        )
        below = (
            item for item in items if item.box.bottom > core.bottom and item.box.top > core.top
        )
        return min(below, key=lambda item: item.box.top, default=None)


def get_core(box: Box) -> Box:
    """Return `box` without the margin in which contact with a neighbour is harmless."""
    return box.expand(
        -min(CONTACT_TOLERANCE, box.width / 4), -min(CONTACT_TOLERANCE, box.height / 4)
    )
