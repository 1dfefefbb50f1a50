from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path

import pytest
from lxml import etree

from dev.stub.pseudo_translation import pseudo_translate
from tests.documents.docx_builder import MAIN_PART_NAME, NAMESPACES, read_paragraph_texts, read_zip
from tutti.core.languages import LANGUAGES
from tutti.services.documents.docx.document import open_docx
from tutti.services.documents.source_document import DocumentLimits, SourceDocument

LIMITS = DocumentLimits(max_page_count=10, max_character_count=100_000)


@dataclass
class Output:
    content: bytes

    def read_texts(self, part_name=MAIN_PART_NAME):
        return read_paragraph_texts(self.content, part_name)

    def select_nodes(self, xpath, part_name=MAIN_PART_NAME):
        root = etree.fromstring(read_zip(self.content)[part_name])
        return root.xpath(xpath, namespaces=NAMESPACES)

    def select_names(self, xpath, part_name=MAIN_PART_NAME):
        return [etree.QName(element).localname for element in self.select_nodes(xpath, part_name)]


@dataclass
class OpenedFile:
    document: SourceDocument
    source_path: Path
    output_path: Path

    @property
    def segments(self):
        return self.document.segments

    def write_output(self, *translations, target="de"):
        """Write the given translations, or a pseudo-translation when there are none."""
        language = LANGUAGES[target]
        translations = translations or [pseudo_translate(text, language) for text in self.segments]
        self.document.write_translation(translations, language, self.output_path)
        return Output(self.output_path.read_bytes())


@pytest.fixture
def open_file(tmp_path):
    """Return a function that opens DOCX bytes, and closes the file that it opened before."""
    with ExitStack() as stack:

        def open_content(content, limits=LIMITS):
            stack.close()
            source_path = tmp_path / "source.docx"
            source_path.write_bytes(content)
            document = stack.enter_context(open_docx(source_path, limits))
            return OpenedFile(document, source_path, tmp_path / "output.docx")

        yield open_content
