"""Moves a page's link annotations to the translated text."""

from collections.abc import Mapping, Sequence

from pikepdf import Array, Object, Pdf

from tutti.services.documents.pdf.geometry import Box
from tutti.services.documents.pdf.objects import copy_dictionary, get_array
from tutti.services.documents.pdf.text.model import Link


class LinkMover:
    """Moved links are copies, so each call starts from the source's annotations."""

    def __init__(self, pdf: Pdf, page: Object) -> None:
        self._pdf = pdf
        self._page = page
        self._source_annotations = get_array(page, "/Annots")

    def move_links(self, boxes_by_link: Mapping[Link, Sequence[Box]]) -> None:
        """A link keeps all its annotations, and gains one for each extra line that it wraps to."""
        annotations = list(self._source_annotations)
        for link, boxes in boxes_by_link.items():
            indexes = sorted(link.annotation_indexes)
            for position, index in enumerate(indexes):
                annotations[index] = self._copy_annotation(
                    index, boxes[min(position, len(boxes) - 1)]
                )
            annotations += [
                self._copy_annotation(indexes[-1], box) for box in boxes[len(indexes) :]
            ]
        if annotations:
            self._page.Annots = Array(annotations)

    def _copy_annotation(self, index: int, box: Box) -> Object:
        annotation = copy_dictionary(self._source_annotations[index], ("/QuadPoints",))
        annotation.Rect = Array([round(coordinate, 2) for coordinate in box])
        return self._pdf.make_indirect(annotation)
