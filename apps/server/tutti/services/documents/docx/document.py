"""Opens a Word file as a SourceDocument."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.languages import Language
from tutti.services.documents.docx.drawing_paragraphs import extract_drawing_paragraphs
from tutti.services.documents.docx.inlines import TextUnit
from tutti.services.documents.docx.labels import extract_labels, extract_numbering_labels
from tutti.services.documents.docx.layout import adapt_layout
from tutti.services.documents.docx.ooxml import (
    Element,
    create_word_tags,
    get_word_name,
    serialize_xml,
)
from tutti.services.documents.docx.package import Package, open_package, write_package
from tutti.services.documents.docx.page_count import estimate_page_count
from tutti.services.documents.docx.run_formats import RunFormatTable
from tutti.services.documents.docx.scripts import is_mostly_rtl
from tutti.services.documents.docx.text_fitting import FontSizes, TextFitter
from tutti.services.documents.docx.word_paragraphs import extract_word_paragraphs
from tutti.services.documents.markup import strip_markup
from tutti.services.documents.source_document import DocumentLimits, SourceDocument

_OFFICE_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument"
_MAIN_CONTENT_TYPE = f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.document.main+xml"
# The other parts that a translation changes, in the order of their segments.
_EDITED_CONTENT_TYPES = (
    f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.footnotes+xml",
    f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.endnotes+xml",
    f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.header+xml",
    f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.footer+xml",
    f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.comments+xml",
    f"{_OFFICE_TYPE_PREFIX}.drawingml.chart+xml",
    f"{_OFFICE_TYPE_PREFIX}.drawingml.chartshapes+xml",
    "application/vnd.ms-office.chartex+xml",
    f"{_OFFICE_TYPE_PREFIX}.drawingml.diagramData+xml",
    "application/vnd.ms-office.drawingml.diagramDrawing+xml",
    f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.numbering+xml",
    f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.styles+xml",
    f"{_OFFICE_TYPE_PREFIX}.wordprocessingml.settings+xml",
)


class _WordDocument:
    pages_without_text: Sequence[int] = ()

    def __init__(
        self, parts: Mapping[str, Element], base_archive: IO[bytes], page_count: int
    ) -> None:
        self._base_archive = base_archive
        self._units = _extract_units(list(parts.values()))
        font_sizes = FontSizes(parts.values())
        self._fitters = {name: TextFitter(root, font_sizes) for name, root in parts.items()}
        self.page_count = page_count
        self.segments = [unit.markup for unit in self._units]
        self._is_rtl_source = is_mostly_rtl(strip_markup("".join(self.segments)))

    def write_translation(
        self, translations: Sequence[str], target: Language, output_path: Path
    ) -> None:
        for unit, translation in zip(self._units, translations, strict=True):
            unit.apply_translation(translation, target)
        write_package(self._base_archive, self._serialize_parts(target), output_path)

    def _serialize_parts(self, target: Language) -> Iterator[tuple[str, bytes]]:
        for name, fitter in self._fitters.items():
            root = adapt_layout(fitter.fit_translation(), target, self._is_rtl_source)
            yield name, serialize_xml(root)


@contextmanager
def open_docx(path: Path, limits: DocumentLimits) -> Iterator[SourceDocument]:
    """Extract the segments of the file at `path`, or raise DocumentError."""
    with TemporaryFile() as base_archive:
        with open_package(path) as package:
            parts, page_count = _read_parts(package)
            limits.check_page_count(page_count)
            limits.check_character_count(sum(map(_count_characters, parts.values())))
            document = _WordDocument(parts, base_archive, page_count)
            package.copy_parts(base_archive, excluded_names=parts.keys())
        yield document


def _read_parts(package: Package) -> tuple[dict[str, Element], int]:
    """Return the parts that a translation changes, by name, and the page count."""
    content_types = package.read_content_types()
    relationships = package.read_root_relationships()
    main_name = relationships.get("officeDocument")
    if main_name is None:
        raise DocumentError(DocumentErrorCode.DAMAGED_FILE, "package has no main part")
    if content_types[main_name] != _MAIN_CONTENT_TYPE:
        raise DocumentError(DocumentErrorCode.UNSUPPORTED_TYPE, "main part is not a DOCX body")
    parts = {main_name: package.parse_part(main_name)}
    if get_word_name(parts[main_name]) != "document":
        raise DocumentError(DocumentErrorCode.DAMAGED_FILE, "main part's root is not w:document")
    for edited_type in _EDITED_CONTENT_TYPES:
        for name, content_type in content_types.items():
            # Building blocks are not displayed, and have styles and numbering of their own.
            if content_type == edited_type and "/glossary/" not in name:
                parts[name] = package.parse_part(name)

    notes = [root for root in parts.values() if get_word_name(root) in ("footnotes", "endnotes")]
    properties_name = relationships.get("extended-properties") or relationships.get(
        "extendedProperties"
    )
    properties = package.parse_part(properties_name) if properties_name else None
    return parts, estimate_page_count(parts[main_name], notes, properties)


def _count_characters(root: Element) -> int:
    labels = (*extract_labels(root), *extract_numbering_labels(root))
    texts = root.itertext("{*}t", with_tail=False)
    return sum(map(len, texts)) + sum(len(label.markup) for label in labels)


def _extract_units(roots: Sequence[Element]) -> list[TextUnit]:
    formats = RunFormatTable()
    units: list[TextUnit] = []
    for root in roots:
        if next(root.iter(create_word_tags("altChunk")), None) is not None:
            raise DocumentError(DocumentErrorCode.EMBEDDED_CONTENT, "part holds a w:altChunk")
        units += extract_word_paragraphs(root, formats)
        units += extract_drawing_paragraphs(root)
        units += extract_labels(root)
    # Checked before the list labels are added, since an empty document can define some.
    if not units:
        raise DocumentError(DocumentErrorCode.NO_TEXT, "segment_count=0")
    for root in roots:
        units += extract_numbering_labels(root)
    return units
