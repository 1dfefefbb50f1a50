"""Opens a PDF as a SourceDocument."""

import gc
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

import pikepdf
import pypdfium2 as pdfium

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.languages import Language
from tutti.core.plans import MEBIBYTE
from tutti.services.documents.markup import serialize_markup, strip_markup
from tutti.services.documents.pdf.catalog import find_bookmarks, remove_stale_entries
from tutti.services.documents.pdf.reader import extract_and_remove_text
from tutti.services.documents.pdf.text.continuations import chain_blocks
from tutti.services.documents.pdf.text.hyphenation import LineJoiner
from tutti.services.documents.pdf.text.model import Block, PageText, Piece
from tutti.services.documents.pdf.text.segment import Segment
from tutti.services.documents.pdf.typesetting.stamping import Stamper
from tutti.services.documents.pdf.typesetting.typesetter import Typesetter
from tutti.services.documents.source_document import DocumentLimits, SourceDocument

MAX_DECODED_STREAM_BYTES = 32 * MEBIBYTE

# By default qpdf inflates without limit, and drops the rest of a content stream after 15 errors.
pikepdf.settings.set_qpdf_limits(
    flate_max_memory=MAX_DECODED_STREAM_BYTES,
    run_length_max_memory=MAX_DECODED_STREAM_BYTES,
    parser_max_errors=0,
)


@contextmanager
def open_pdf(path: Path, limits: DocumentLimits) -> Iterator[SourceDocument]:
    """Raise DocumentError if the file cannot be translated. PDFium allows one thread at a time."""
    with _convert_library_errors():
        pdf = pikepdf.open(path)
    with pdf:
        with _convert_library_errors(), _pause_garbage_collection():
            document = _PdfDocument(pdf, path, limits)
        yield document


class _PdfDocument:
    """`segments` holds the paragraphs, then the bookmark titles."""

    def __init__(self, pdf: pikepdf.Pdf, path: Path, limits: DocumentLimits) -> None:
        self.page_count = len(pdf.pages)
        limits.check_page_count(self.page_count)
        text = extract_and_remove_text(pdf, path, limits)
        if not text.pages:
            detail = f"none of page_count={self.page_count} pages has readable text"
            raise DocumentError(DocumentErrorCode.NO_TEXT, detail, self.page_count)
        remove_stale_entries(pdf)
        self.pages_without_text = text.pages_without_text
        self._pdf = pdf
        self._stamper = Stamper(pdf, text.pages)
        self._paragraphs = _build_segments(text.pages)
        self._bookmarks = find_bookmarks(pdf)
        self.segments = [paragraph.markup for paragraph in self._paragraphs]
        self.segments += [serialize_markup([str(bookmark.Title)]) for bookmark in self._bookmarks]
        limits.check_character_count(sum(len(strip_markup(segment)) for segment in self.segments))

    def write_translation(
        self, translations: Sequence[str], target: Language, output_path: Path
    ) -> None:
        titles = translations[len(self._paragraphs) :]
        for bookmark, title in zip(self._bookmarks, titles, strict=True):
            bookmark.Title = strip_markup(title)
        pieces_by_block: dict[Block, list[Piece]] = {}
        for paragraph, translation in zip(self._paragraphs, translations, strict=False):
            pieces_by_block |= paragraph.distribute_translation(translation)
        self._stamper.stamp_translation(Typesetter(pieces_by_block, target))
        self._pdf.Root.Lang = target.code
        with _convert_library_errors():
            self._pdf.save(
                output_path,
                min_version="1.7",
                fix_metadata_version=False,
                object_stream_mode=pikepdf.ObjectStreamMode.generate,
            )
            self._verify_output(output_path)

    def _verify_output(self, output_path: Path) -> None:
        with pdfium.PdfDocument(output_path) as output:
            if len(output) != self.page_count:
                detail = f"the output has {len(output)} pages, not page_count={self.page_count}"
                raise DocumentError(DocumentErrorCode.DAMAGED_FILE, detail)


def _build_segments(pages: Sequence[PageText]) -> list[Segment]:
    blocks = [block for page in pages for block in page.blocks]
    joiner = LineJoiner([line for block in blocks for line in block.lines])
    return [
        Segment(chain, joiner.join_lines([line for block in chain for line in block.lines]))
        for chain in chain_blocks(blocks)
    ]


@contextmanager
def _pause_garbage_collection() -> Iterator[None]:
    """Reading allocates an object for each glyph but no cycles, so collections only cost time."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@contextmanager
def _convert_library_errors() -> Iterator[None]:
    """The libraries' messages can quote the file, so only the type of the error is kept."""
    try:
        yield
    except pikepdf.PasswordError:
        detail = "the file needs a user password"
        raise DocumentError(DocumentErrorCode.PASSWORD_PROTECTED, detail) from None
    except (pikepdf.PdfError, pikepdf.DataDecodingError, pdfium.PdfiumError) as error:
        raise DocumentError(DocumentErrorCode.DAMAGED_FILE, type(error).__name__) from None
