from dataclasses import dataclass
from pathlib import Path

import pytest

from benchmarks.poppler import read_styled_texts, read_words, render_pages
from dev.stub.pseudo_translation import pseudo_translate
from tutti.core.document_errors import DocumentError
from tutti.core.languages import LANGUAGES
from tutti.services.documents.pdf.document import open_pdf
from tutti.services.documents.source_document import DocumentLimits

LIMITS = DocumentLimits(max_page_count=30, max_character_count=100_000)


@dataclass
class Output:
    """A translated file as poppler sees it. Word coordinates start at the top left."""

    path: Path
    source_path: Path

    @property
    def words(self):
        return read_words(self.path)[0]

    @property
    def text(self):
        return " ".join(word.text for word in self.words)

    def find_word(self, text):
        return next(word for word in self.words if text in word.text)

    def find_source_word(self, text):
        return next(word for word in read_words(self.source_path)[0] if text in word.text)

    def find_style(self, text):
        return next(styled for styled in read_styled_texts(self.path) if text in styled.text)

    def render_page(self):
        return next(render_pages(self.path))


@pytest.fixture
def open_document(tmp_path):
    def open_bytes(data, limits=LIMITS):
        path = tmp_path / "source.pdf"
        path.write_bytes(data)
        return open_pdf(path, limits)

    return open_bytes


@pytest.fixture
def read_segments(open_document):
    def read(data):
        with open_document(data) as document:
            return list(document.segments)

    return read


@pytest.fixture
def read_error(open_document):
    def read(data, limits=LIMITS):
        with pytest.raises(DocumentError) as caught, open_document(data, limits):
            pass
        return caught.value

    return read


@pytest.fixture
def translate_pdf(open_document, tmp_path):
    """Write `translations`, or by default a pseudo-translation of every segment."""

    def translate(data, translations=None, target_code="de"):
        target, output_path = LANGUAGES[target_code], tmp_path / "output.pdf"
        with open_document(data) as document:
            texts = translations or [pseudo_translate(text, target) for text in document.segments]
            document.write_translation(texts, target, output_path)
        return Output(output_path, tmp_path / "source.pdf")

    return translate
