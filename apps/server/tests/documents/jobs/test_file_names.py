import pytest

from tutti.core.languages import LANGUAGES
from tutti.services.documents.file_names import (
    format_content_disposition,
    format_output_name,
    normalize_file_name,
)
from tutti.services.documents.file_types import FileType


@pytest.mark.parametrize(
    ("raw_name", "expected_name"),
    [
        ("Résumé 履歴書 (final).PDF", "Résumé 履歴書 (final).PDF"),
        ("Re\u0301sume\u0301.pdf", "Résumé.pdf"),
        ("100% done 🎉.pdf", "100% done 🎉.pdf"),
        ("نامه\u200cها.pdf", "نامه\u200cها.pdf"),
        ("../reports/Lease.pdf", "Lease.pdf"),
        ("C:\\Users\\Ana\\Lease.pdf", "Lease.pdf"),
        ('Minutes: "May"\r\n\x00.pdf', "Minutes_ _May_.pdf"),
        ("Invoice\u202excod.pdf", "Invoicexcod.pdf"),
        ("Lease v1.2", "Lease v1.2.pdf"),
        ("Lease.docx", "Lease.pdf"),
        (".pdf", "Document.pdf"),
        ("..", "Document.pdf"),
        ("", "Document.pdf"),
    ],
)
def test_uploaded_name_is_normalised(raw_name, expected_name):
    assert normalize_file_name(raw_name, FileType.PDF) == expected_name


def test_output_is_named_after_the_source_and_the_target():
    assert format_output_name("Lease.docx", LANGUAGES["ja"]) == "Lease (Japanese).docx"


def test_output_name_of_a_long_upload_fits_a_file_system_in_every_language():
    file_name = normalize_file_name("履" * 300 + ".docx", FileType.DOCX)

    output_names = [format_output_name(file_name, target) for target in LANGUAGES.values()]

    assert max(len(name.encode()) for name in output_names) <= 255


def test_content_disposition_has_the_utf8_name_and_an_ascii_fallback():
    assert format_content_disposition("Café; 1.pdf") == (
        "attachment; filename=\"Caf__ 1.pdf\"; filename*=UTF-8''Caf%C3%A9%3B%201.pdf"
    )
