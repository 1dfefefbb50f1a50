"""The interface between the document job and a file format."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.languages import Language


@dataclass(frozen=True, slots=True)
class DocumentLimits:
    max_page_count: int
    max_character_count: int

    def check_page_count(self, page_count: int) -> None:
        if page_count > self.max_page_count:
            detail = f"page_count={page_count} exceeds max_page_count={self.max_page_count}"
            raise DocumentError(DocumentErrorCode.PAGE_LIMIT, detail, page_count)

    def check_character_count(self, character_count: int) -> None:
        if character_count > self.max_character_count:
            raise DocumentError(
                DocumentErrorCode.CHARACTER_LIMIT,
                f"character_count={character_count} exceeds "
                f"max_character_count={self.max_character_count}",
            )


class SourceDocument(Protocol):
    """An opened file whose segments are extracted. Its methods block and are not thread-safe."""

    @property
    def page_count(self) -> int: ...

    @property
    def pages_without_text(self) -> Sequence[int]:
        """One-based numbers of the scanned pages, which stay untranslated."""

    @property
    def segments(self) -> Sequence[str]:
        """Paragraphs in reading order, in the inline markup of the `markup` module."""

    def write_translation(
        self, translations: Sequence[str], target: Language, output_path: Path
    ) -> None:
        """Write the translated file and reopen it to verify it.

        `translations[i]` holds every tag of `segments[i]` exactly once, well nested, or holds
        only its placeholders when no engine kept the paired tags.
        """
