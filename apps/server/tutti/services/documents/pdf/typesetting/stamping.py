"""Puts a target's typeset text on the template's pages, with its snippets and links."""

import io
from collections import defaultdict
from collections.abc import Mapping, Sequence

from pikepdf import Array, Page, Pdf

from tutti.core.languages import Language
from tutti.services.documents.pdf.geometry import Box, Matrix, format_numbers, get_reading_matrix
from tutti.services.documents.pdf.objects import (
    copy_without,
    get_array,
    get_dictionary,
    get_numbers,
)
from tutti.services.documents.pdf.removal import OVERLAY_NAME
from tutti.services.documents.pdf.text.model import Block, Link, PageText, Piece, Snippet
from tutti.services.documents.pdf.typesetting import compiler
from tutti.services.documents.pdf.typesetting.links import LinkMover
from tutti.services.documents.pdf.typesetting.overlay_input import PAGE_SIZE, OverlayInput
from tutti.services.documents.pdf.typesetting.scales import Scale, get_scales
from tutti.services.documents.pdf.typesetting.typefaces import select_typeface

# Typst caches its recent compilations, so smaller ones bound the memory.
PAGES_PER_COMPILATION = 20

_OVERLAY_TO_PAGE = Matrix(f=-PAGE_SIZE)


class Stamper:
    """Each call of `stamp_translation` replaces what the previous one added to `template`."""

    def __init__(self, template: Pdf, pages: Sequence[PageText]) -> None:
        self._template = template
        self._pages = pages
        self._page_objects = [page.obj for page in template.pages]
        self._link_movers = [LinkMover(template, page) for page in self._page_objects]

    def stamp_translation(
        self, translations: Mapping[Block, list[Piece]], target: Language
    ) -> None:
        typeface = select_typeface(target, compiler.load_fonts().families())
        for start in range(0, len(self._pages), PAGES_PER_COMPILATION):
            pages = self._pages[start : start + PAGES_PER_COMPILATION]
            overlay_input = OverlayInput(translations, target, typeface)
            overlay_data = compiler.compile_overlay(overlay_input.serialize_pages(pages))
            with Pdf.open(io.BytesIO(overlay_data)) as overlay:
                for page, overlay_page in zip(pages, overlay.pages, strict=True):
                    self._stamp_page(page, overlay_page, overlay_input, get_scales(typeface))

    def _stamp_page(
        self, page: PageText, overlay_page: Page, source: OverlayInput, scales: Sequence[Scale]
    ) -> None:
        form = self._template.copy_foreign(overlay_page.as_form_xobject())
        fonts = copy_without(get_dictionary(form.Resources, "/Font"), ())
        drawings = [page.scan_covers, _transform_content(form.read_bytes(), _OVERLAY_TO_PAGE)]
        link_boxes: defaultdict[Link | None, list[Box]] = defaultdict(list)
        for annotation in get_array(overlay_page.obj, "/Annots"):
            box = Box(*get_numbers(annotation, "/Rect")).transform(_OVERLAY_TO_PAGE)
            match str(annotation.A.URI).split(":"):
                case ["link", index]:
                    link_boxes[source.links[int(index)]].append(box)
                case ["snippet", index, step]:
                    snippet, block = source.snippets[int(index)]
                    matrix = _get_snippet_matrix(snippet, block.angle, box, scales[int(step)])
                    drawings.append(_transform_content(snippet.content, matrix))
                    link_boxes[snippet.link].append(box)
                    for name, font in snippet.fonts.items():
                        fonts[name] = font
        resources = copy_without(form.Resources, ())
        resources.Font = fonts
        form.write(b"\n".join(drawings))
        form.Resources, form.BBox = resources, Array(page.box)
        self._page_objects[page.page_index].Resources.XObject[OVERLAY_NAME] = form
        self._link_movers[page.page_index].move_links(
            {
                link: boxes
                for link, boxes in link_boxes.items()
                if link and link.page_index == page.page_index
            }
        )


def _transform_content(content: bytes, matrix: Matrix) -> bytes:
    return b"q %b cm\n%b\nQ" % (format_numbers(matrix).encode(), content)


def _get_snippet_matrix(snippet: Snippet, angle: int, page_box: Box, scale: Scale) -> Matrix:
    """Return the matrix that moves `snippet` from its source position to `page_box`."""
    reading_matrix = get_reading_matrix(angle)
    x, y = reading_matrix.transform_point(page_box.center_x, page_box.center_y)
    return (
        reading_matrix.multiply(Matrix(e=-snippet.box.center_x, f=-snippet.box.center_y))
        .multiply(Matrix(scale.size * scale.width, 0, 0, scale.size, x, y))
        .multiply(reading_matrix)
    )
