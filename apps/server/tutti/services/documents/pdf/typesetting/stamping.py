"""Puts a target's typeset text on the template's pages, with its snippets and links."""

import io
from collections import defaultdict
from collections.abc import Sequence

from pikepdf import Array, Page, Pdf

from tutti.services.documents.pdf.geometry import Box, Matrix, format_numbers, get_reading_matrix
from tutti.services.documents.pdf.objects import (
    copy_dictionary,
    get_array,
    get_dictionary,
    get_numbers,
)
from tutti.services.documents.pdf.removal import OVERLAY_NAME
from tutti.services.documents.pdf.text.model import Link, PageText, Snippet
from tutti.services.documents.pdf.typesetting.compiler import release_fonts
from tutti.services.documents.pdf.typesetting.links import LinkMover
from tutti.services.documents.pdf.typesetting.paragraph import TargetParagraph
from tutti.services.documents.pdf.typesetting.selection import improve_selection
from tutti.services.documents.pdf.typesetting.template_input import PAGE_SIZE, TRACKING_URL_PREFIX
from tutti.services.documents.pdf.typesetting.typesetter import Overlay, Typesetter

# Bounds the memory. Each compilation embeds its own font subsets, so fewer pages cost file size.
PAGES_PER_COMPILATION = 10

_OVERLAY_TO_PAGE = Matrix(f=-PAGE_SIZE)


class Stamper:
    """Each call of `stamp_translation` replaces what the previous one added to `template`."""

    def __init__(self, template: Pdf, pages: Sequence[PageText]) -> None:
        self._template = template
        self._pages = pages
        self._page_objects = [page.obj for page in template.pages]
        self._link_movers = [LinkMover(template, page) for page in self._page_objects]

    def stamp_translation(self, typesetter: Typesetter) -> None:
        for start in range(0, len(self._pages), PAGES_PER_COMPILATION):
            pages = self._pages[start : start + PAGES_PER_COMPILATION]
            overlay = typesetter.typeset_pages(pages)
            with Pdf.open(io.BytesIO(overlay.data)) as overlay_pdf:
                improve_selection(overlay_pdf, typesetter.typeface, has_marks=overlay.has_marks)
                for page, overlay_page in zip(pages, overlay_pdf.pages, strict=True):
                    self._stamp_page(page, overlay_page, overlay)
        if typesetter.typeface.has_large_fonts:
            release_fonts()

    def _stamp_page(self, page: PageText, overlay_page: Page, overlay: Overlay) -> None:
        form = self._template.copy_foreign(overlay_page.as_form_xobject())
        resources = copy_dictionary(form.Resources)
        resources.Font = copy_dictionary(get_dictionary(resources, "/Font"))
        drawings = [page.scan_covers, _transform_content(form.read_bytes(), _OVERLAY_TO_PAGE)]
        link_boxes: defaultdict[Link, list[Box]] = defaultdict(list)
        for annotation in get_array(overlay_page.obj, "/Annots"):
            box = Box(*get_numbers(annotation, "/Rect")).transform(_OVERLAY_TO_PAGE)
            index = int(str(annotation.A.URI).removeprefix(TRACKING_URL_PREFIX))
            piece, paragraph = overlay.tracked_pieces[index]
            if piece.link and piece.link.page_index == page.page_index:
                link_boxes[piece.link].append(box)
            if isinstance(piece, Snippet):
                matrix = _get_snippet_matrix(piece, paragraph, box)
                drawings.append(_transform_content(piece.content, matrix))
                for name, font in piece.fonts.items():
                    resources.Font[name] = font
        form.write(b"\n".join(drawings))
        form.Resources, form.BBox = resources, Array(page.box)
        self._page_objects[page.page_index].Resources.XObject[OVERLAY_NAME] = form
        self._link_movers[page.page_index].move_links(link_boxes)


def _transform_content(content: bytes, matrix: Matrix) -> bytes:
    return b"q %b cm\n%b\nQ" % (format_numbers(matrix).encode(), content)


def _get_snippet_matrix(snippet: Snippet, paragraph: TargetParagraph, page_box: Box) -> Matrix:
    """Return the matrix that moves `snippet` from its source position to `page_box`."""
    reading_matrix = get_reading_matrix(paragraph.block.angle)
    x, y = reading_matrix.transform_point(page_box.center_x, page_box.center_y)
    scale = paragraph.size_scale
    return (
        reading_matrix.multiply(Matrix(e=-snippet.box.center_x, f=-snippet.box.center_y))
        .multiply(Matrix(scale * paragraph.width_scale, 0, 0, scale, x, y))
        .multiply(reading_matrix)
    )
