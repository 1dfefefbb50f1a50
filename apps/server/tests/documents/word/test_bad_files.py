from zipfile import ZIP_BZIP2, ZIP_STORED

import pytest

from tests.documents.docx_builder import (
    MAIN_PART_NAME,
    build_docx,
    build_field_end,
    build_field_start,
    build_paged_docx,
    build_paragraph,
    build_zip,
    read_zip,
)
from tests.documents.word.fragments import PICTURE, build_word_part
from tutti.core.document_errors import DocumentError
from tutti.core.document_errors import DocumentErrorCode as Code
from tutti.services.documents.docx import package
from tutti.services.documents.source_document import DocumentLimits

BODY = build_paragraph("Lease")
ENTRIES = read_zip(build_docx(BODY))


@pytest.fixture
def get_refusal(open_file):
    def get_error(*arguments):
        with pytest.raises(DocumentError) as error_info:
            open_file(*arguments)
        return error_info.value

    return get_error


def replace_in_part(name, old, new):
    return build_zip(ENTRIES | {name: ENTRIES[name].replace(old, new)})


def test_truncated_file_is_damaged(get_refusal):
    assert get_refusal(build_docx(BODY)[:-40]).code == Code.DAMAGED_FILE


@pytest.mark.parametrize("missing_name", [MAIN_PART_NAME, "_rels/.rels", "[Content_Types].xml"])
def test_missing_part_is_damaged(get_refusal, missing_name):
    entries = {name: content for name, content in ENTRIES.items() if name != missing_name}

    assert get_refusal(build_zip(entries)).code == Code.DAMAGED_FILE


def test_malformed_xml_is_damaged_without_being_quoted(get_refusal):
    error = get_refusal(replace_in_part(MAIN_PART_NAME, b"Lease", b"<secret>"))

    assert error.code == Code.DAMAGED_FILE
    assert "secret" not in str(error)


@pytest.mark.parametrize("length", [0, -20])
def test_truncated_xml_is_damaged_after_many_tolerated_errors(get_refusal, length):
    entries = read_zip(build_docx('<w:p xmlns:tag="urn:my smart tags"/>' * 200, BODY))
    entries[MAIN_PART_NAME] = entries[MAIN_PART_NAME][:length]

    assert get_refusal(build_zip(entries)).code == Code.DAMAGED_FILE


def test_corrupt_picture_is_found_before_translation(get_refusal):
    content = build_zip(ENTRIES | {"word/media/image1.png": b"pixels"}, ZIP_STORED)

    assert get_refusal(content.replace(b"pixels", b"pixelz")).code == Code.DAMAGED_FILE


def test_compression_that_word_cannot_read_is_damaged(get_refusal):
    assert get_refusal(build_zip(ENTRIES, ZIP_BZIP2)).code == Code.DAMAGED_FILE


def test_encrypted_zip_entry_is_password_protected(get_refusal):
    content = bytearray(build_docx(BODY))
    flags_offset = content.index(b"PK\x01\x02") + 8
    content[flags_offset] |= 1

    assert get_refusal(content).code == Code.PASSWORD_PROTECTED


def test_plain_zip_is_unsupported(get_refusal):
    assert get_refusal(build_zip({"notes.txt": b"Lease"})).code == Code.UNSUPPORTED_TYPE


def test_spreadsheet_is_unsupported(get_refusal):
    content = replace_in_part(
        "[Content_Types].xml", b"wordprocessingml.document", b"spreadsheetml.sheet"
    )

    assert get_refusal(content).code == Code.UNSUPPORTED_TYPE


@pytest.mark.parametrize("body", ["", build_paragraph(PICTURE), build_paragraph("12 + 30")])
def test_body_without_letters_has_no_text(get_refusal, body):
    numbering = build_word_part("numbering", '<w:lvl><w:lvlText w:val="Article %1"/></w:lvl>')

    assert get_refusal(build_docx(body, parts=[numbering])).code == Code.NO_TEXT


def test_embedded_html_is_refused_rather_than_left_untranslated(get_refusal):
    assert get_refusal(build_docx(BODY, '<w:altChunk r:id="rId1"/>')).code == Code.EMBEDDED_CONTENT


def test_external_entity_is_refused(get_refusal, tmp_path):
    secret_path = tmp_path / "secret.txt"
    secret_path.write_text("secret")
    doctype = f'<!DOCTYPE d [<!ENTITY e SYSTEM "{secret_path.as_uri()}">]>'.encode()
    part = doctype + ENTRIES[MAIN_PART_NAME].replace(b"Lease", b"Lease &e;")

    assert get_refusal(build_zip(ENTRIES | {MAIN_PART_NAME: part})).code == Code.DAMAGED_FILE


def test_internal_entity_is_refused(get_refusal):
    part = b'<!DOCTYPE d [<!ENTITY e "Lease">]>' + ENTRIES[MAIN_PART_NAME].replace(b"Lease", b"&e;")

    assert get_refusal(build_zip(ENTRIES | {MAIN_PART_NAME: part})).code == Code.DAMAGED_FILE


def test_page_limit_reports_the_page_count(get_refusal):
    error = get_refusal(build_paged_docx(12))

    assert (error.code, error.page_count) == (Code.PAGE_LIMIT, 12)


def test_character_limit_includes_headers(get_refusal):
    header = build_word_part("header", build_paragraph("a" * 96), "hdr")
    limits = DocumentLimits(max_page_count=10, max_character_count=100)

    assert get_refusal(build_docx(BODY, parts=[header]), limits).code == Code.CHARACTER_LIMIT


@pytest.mark.parametrize(
    "limit_name", ["MAX_PART_COUNT", "MAX_UNPACKED_BYTES", "MAX_XML_BYTES", "MAX_XML_TAG_COUNT"]
)
def test_package_over_a_limit_is_too_complex(get_refusal, monkeypatch, limit_name):
    monkeypatch.setattr(package, limit_name, 3)

    assert get_refusal(build_docx(BODY)).code == Code.COMPLEXITY_LIMIT


def test_deeply_nested_elements_are_too_complex(get_refusal):
    body = "<w:customXml>" * 300 + BODY + "</w:customXml>" * 300

    assert get_refusal(build_docx(body)).code == Code.COMPLEXITY_LIMIT


def test_deeply_nested_fields_are_too_complex(get_refusal):
    body = build_paragraph(build_field_start("QUOTE") * 100, "Lease", build_field_end() * 100)

    assert get_refusal(build_docx(body)).code == Code.COMPLEXITY_LIMIT
