"""Renders a page with and without its text, to settle what geometry cannot."""

import math
from contextlib import closing
from pathlib import Path
from statistics import median_low

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_api
from PIL import Image, ImageChops, ImageDraw

from tutti.services.documents.pdf.extraction.content import BLACK, PageContent, Rgb
from tutti.services.documents.pdf.extraction.interpreter import MAX_FORM_DEPTH
from tutti.services.documents.pdf.geometry import Box, Matrix

LONG_SIDE_PIXELS = 800
MIN_VISIBLE_DIFFERENCE = 6
MIN_INK_CONTRAST = 50
# Ink darkens the median of a word's box, so paper is sampled this many points around it too.
PAPER_SAMPLE_MARGIN = 3
PAPER_SAMPLE_GRID = (9, 9)


class PageRendering:
    """Only `region` is rendered. All boxes are in page coordinates."""

    def __init__(self, path: Path, content: PageContent, region: Box) -> None:
        scale = LONG_SIDE_PIXELS / max(content.box.width, content.box.height)
        region = region.expand(PAPER_SAMPLE_MARGIN, PAPER_SAMPLE_MARGIN).clip_to(content.box)
        with closing(pdfium.PdfDocument(path)) as document:
            page = document[content.page_index]
            page.set_mediabox(*region)
            page.set_cropbox(*region)
            page.set_rotation(0)
            with_text = _render_page(page, scale)
            for text_object in page.get_objects([pdfium_api.FPDF_PAGEOBJ_TEXT], MAX_FORM_DEPTH):
                pdfium_api.FPDFPageObj_SetIsActive(text_object, False)
            self._background = _render_page(page, scale)
        self._difference = ImageChops.difference(with_text, self._background)
        left, bottom = region.left, region.bottom
        self._pixel_matrix = Matrix(scale, 0, 0, -scale, -left * scale, bottom * scale)

    def ignore_text(self, box: Box) -> None:
        ImageDraw.Draw(self._difference).rectangle(box.transform(self._pixel_matrix), fill=BLACK)

    def shows_text(self, box: Box) -> bool:
        histogram = self._crop_image(self._difference, box).convert("L").histogram()
        return any(histogram[MIN_VISIBLE_DIFFERENCE:])

    def has_background_ink(self, box: Box) -> bool:
        pixels = self._crop_image(self._background, box).convert("L").tobytes()
        return max(pixels) - min(pixels) >= MIN_INK_CONTRAST

    def get_background_color(self, box: Box) -> Rgb:
        sample_box = box.expand(PAPER_SAMPLE_MARGIN, PAPER_SAMPLE_MARGIN)
        sample = self._crop_image(self._background, sample_box)
        pixels = sample.resize(PAPER_SAMPLE_GRID, Image.Resampling.NEAREST).tobytes()
        red, green, blue = (median_low(pixels[channel::3]) for channel in range(3))
        return red, green, blue

    def _crop_image(self, image: Image.Image, box: Box) -> Image.Image:
        pixels = box.transform(self._pixel_matrix).clip_to(Box(0, 0, *image.size))
        left, top = math.floor(pixels.left), math.floor(pixels.top)
        right, bottom = math.ceil(pixels.right), math.ceil(pixels.bottom)
        return image.crop((left, top, max(right, left + 1), max(bottom, top + 1)))


def _render_page(page: pdfium.PdfPage, scale: float) -> Image.Image:
    image: Image.Image = page.render(scale=scale, draw_annots=False, rev_byteorder=True).to_pil()
    return image
