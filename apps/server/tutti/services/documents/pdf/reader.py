"""Takes the text out of every page, leaving a template for the translations."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from pathlib import Path

from pikepdf import Pdf

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.services.documents.pdf.characters import UNREADABLE
from tutti.services.documents.pdf.extraction.content import GraphicKind, PageContent
from tutti.services.documents.pdf.extraction.glyphs import mark_orphaned_spaces, position_glyphs
from tutti.services.documents.pdf.extraction.interpreter import interpret_page
from tutti.services.documents.pdf.extraction.resources import ResourceCache
from tutti.services.documents.pdf.extraction.vertical_text import is_vertical_page
from tutti.services.documents.pdf.extraction.visibility import select_readable_words
from tutti.services.documents.pdf.extraction.words import Word, build_words
from tutti.services.documents.pdf.layout.page import lay_out_page
from tutti.services.documents.pdf.removal import TextRemover
from tutti.services.documents.pdf.text.blocks import build_page_text
from tutti.services.documents.pdf.text.model import PageText, get_plain_text
from tutti.services.documents.source_document import DocumentLimits

# Pages are read in batches that share one font probe. Both limits bound a batch's memory.
MAX_BATCH_PAGE_COUNT = 16
MAX_BATCH_INSTRUCTION_COUNT = 50_000
# A page with this many shapes and no text probably has its text converted to outlines.
MIN_OUTLINED_TEXT_GRAPHIC_COUNT = 200
MAX_UNREADABLE_WORD_SHARE = 0.7


@dataclass
class DocumentText:
    pages: list[PageText] = field(default_factory=list)
    pages_without_text: list[int] = field(default_factory=list)


def extract_and_remove_text(pdf: Pdf, path: Path, limits: DocumentLimits) -> DocumentText:
    """Modify `pdf` in memory. `path` is its file, which is only read."""
    result = DocumentText()
    remover = TextRemover(pdf)
    character_count = 0
    for content in _interpret_pages(pdf):
        words = _read_words(content, path)
        page = _extract_page([] if _is_garbled(words) else words, content)
        remover.rewrite_page(content)
        if page.stacks:
            result.pages.append(page)
        elif _is_garbled(words) or _may_be_scan(content):
            result.pages_without_text.append(content.page_index + 1)
        lines = (line for block in page.blocks for line in block.lines)
        character_count += sum(len(get_plain_text(line)) for line in lines)
        limits.check_character_count(character_count)
    return result


def _interpret_pages(pdf: Pdf) -> Iterator[PageContent]:
    cache = ResourceCache(pdf)
    batch: list[PageContent] = []
    last_index = len(pdf.pages) - 1
    for index, page in enumerate(pdf.pages):
        batch.append(interpret_page(page, index, cache))
        instruction_count = sum(content.instruction_count for content in batch)
        is_full = (
            len(batch) == MAX_BATCH_PAGE_COUNT or instruction_count > MAX_BATCH_INSTRUCTION_COUNT
        )
        if is_full or index == last_index:
            cache.resolve_pending()
            while batch:
                yield batch.pop(0)


def _read_words(content: PageContent, path: Path) -> list[Word]:
    position_glyphs(content.text_runs)
    words = select_readable_words(build_words(content.text_runs), content, path)
    if is_vertical_page(words):
        detail = f"page_index={content.page_index} is written vertically"
        raise DocumentError(DocumentErrorCode.VERTICAL_TEXT, detail)
    return words


def _extract_page(words: Sequence[Word], content: PageContent) -> PageText:
    stacks = lay_out_page(words, content)
    for frame in (frame for stack in stacks for frame in stack.frames):
        for word in frame.paragraph.all_words:
            word.mark_removed()
    mark_orphaned_spaces(content.text_runs)
    return build_page_text(stacks, content)


def _is_garbled(words: Sequence[Word]) -> bool:
    """Return whether the page's fonts do not say which characters their glyphs are."""
    return sum(UNREADABLE in word.text for word in words) > MAX_UNREADABLE_WORD_SHARE * len(words)


def _may_be_scan(content: PageContent) -> bool:
    has_image = any(graphic.kind is GraphicKind.IMAGE for graphic in content.graphics)
    return has_image or len(content.graphics) >= MIN_OUTLINED_TEXT_GRAPHIC_COUNT
