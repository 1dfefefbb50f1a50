import pytest

from tests.documents.pdf.samples import add_form_xobject, build_unicode_pdf
from tests.documents.pdf_builder import (
    build_pdf,
    build_text_pdf,
    create_pdf,
    draw_image,
    draw_text,
    serialize_pdf,
)
from tutti.core.document_errors import DocumentErrorCode
from tutti.services.documents.pdf.document import MAX_DECODED_STREAM_BYTES
from tutti.services.documents.pdf.extraction import interpreter
from tutti.services.documents.source_document import DocumentLimits

JAPANESE_TEXT = "春の朝に川の近くを歩くと小さな花がたくさん咲いています"


def test_scan_without_text_is_refused(read_error):
    assert read_error(build_pdf(draw_image())).code is DocumentErrorCode.NO_TEXT


def test_scan_with_only_a_page_number_is_refused(read_error):
    assert read_error(build_pdf(draw_image() + draw_text("12"))).code is DocumentErrorCode.NO_TEXT


def test_scanned_pages_are_reported_and_blank_ones_are_not(open_document):
    with open_document(build_pdf(draw_text("Hello"), draw_image(), "", draw_image())) as document:
        assert document.pages_without_text == [2, 4]


def test_file_that_needs_a_password_is_refused(read_error):
    error = read_error(build_pdf(draw_text("Hello"), user_password="secret"))

    assert error.code is DocumentErrorCode.PASSWORD_PROTECTED


def test_file_with_only_an_owner_password_is_translated(translate_pdf):
    assert translate_pdf(build_pdf(draw_text("Hello"), user_password=""), ["Hallo"]).text == "Hallo"


def test_file_without_pdf_structure_is_refused(read_error):
    assert read_error(b"%PDF-1.7\nnothing else").code is DocumentErrorCode.DAMAGED_FILE


def test_file_with_a_broken_cross_reference_table_is_repaired(read_segments):
    data = build_pdf(draw_text("Hello")).replace(b"startxref\n", b"startxref\n9")

    assert read_segments(data) == ["Hello"]


def test_page_limit_error_holds_the_page_count(read_error):
    error = read_error(build_text_pdf(3), DocumentLimits(2, 1000))

    assert (error.code, error.page_count) == (DocumentErrorCode.PAGE_LIMIT, 3)


def test_text_over_the_character_limit_is_refused(read_error):
    error = read_error(build_text_pdf(3), DocumentLimits(3, 20))

    assert error.code is DocumentErrorCode.CHARACTER_LIMIT


def test_page_with_too_many_operators_is_refused(read_error, monkeypatch):
    monkeypatch.setattr(interpreter, "MAX_INSTRUCTIONS_PER_PAGE", 100)

    assert read_error(build_pdf("q Q " * 51)).code is DocumentErrorCode.COMPLEXITY_LIMIT


def test_page_with_too_many_glyphs_is_refused(read_error):
    data = build_pdf(draw_text("1" * (interpreter.MAX_TEXT_BYTES_PER_PAGE + 1)))

    assert read_error(data).code is DocumentErrorCode.COMPLEXITY_LIMIT


def test_content_that_inflates_past_the_limit_is_refused(read_error):
    pdf = create_pdf(draw_text("Hello") + " " * (MAX_DECODED_STREAM_BYTES + 1))

    assert read_error(serialize_pdf(pdf)).code is DocumentErrorCode.DAMAGED_FILE


def test_form_that_draws_itself_is_read_once(read_segments):
    pdf = create_pdf("/Form Do")
    add_form_xobject(pdf, draw_text("Hello") + "/Form Do")

    assert read_segments(serialize_pdf(pdf)) == ["Hello"]


def test_malformed_operators_are_skipped(read_segments):
    assert read_segments(build_pdf("Q (a) w 1 2 re f Do 5 Tf " + draw_text("Hello"))) == ["Hello"]


@pytest.mark.parametrize(
    ("rows", "encoding"),
    [([JAPANESE_TEXT], "/Identity-V"), (list(JAPANESE_TEXT), "/Identity-H")],
    ids=["vertical font", "stacked glyphs"],
)
def test_vertical_text_is_refused(read_error, rows, encoding):
    error = read_error(build_unicode_pdf(*rows, encoding=encoding))

    assert error.code is DocumentErrorCode.VERTICAL_TEXT
