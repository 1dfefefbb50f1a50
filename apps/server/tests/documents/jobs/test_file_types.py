import io
import zipfile
from tempfile import SpooledTemporaryFile

import pytest

from tutti.core.errors import ErrorCode, ServiceError
from tutti.services.documents.file_types import FileType, detect_file_type


def build_archive(*entry_names):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        for entry_name in entry_names:
            archive.writestr(entry_name, "")
    return buffer.getvalue()


def build_package(*part_names):
    return build_archive("[Content_Types].xml", "_rels/.rels", *part_names)


def build_compound_file(stream_name):
    return b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1".ljust(1024, b"\0") + stream_name.encode("utf-16-le")


def detect_content_type(content):
    with SpooledTemporaryFile() as file:
        file.write(content)
        return detect_file_type(file)


SUPPORTED_FILES = {
    "pdf": (b"%PDF-1.7\n", FileType.PDF),
    "pdf after a byte order mark": (b"\xef\xbb\xbf\r\n%PDF-1.4\n", FileType.PDF),
    "docx": (build_package("word/document.xml"), FileType.DOCX),
    "docx with another main part": (build_package("main.xml"), FileType.DOCX),
    "docx with a workbook": (build_package("word/document.xml", "xl/workbook.xml"), FileType.DOCX),
}
REFUSED_FILES = {
    "empty": (b"", ErrorCode.EMPTY_FILE),
    "text": (b"Dear Ana,", ErrorCode.UNSUPPORTED_TYPE),
    "xlsx": (build_package("xl/workbook.xml"), ErrorCode.UNSUPPORTED_TYPE),
    "pptx": (build_package("ppt/presentation.xml"), ErrorCode.UNSUPPORTED_TYPE),
    "odt": (build_archive("mimetype", "content.xml"), ErrorCode.UNSUPPORTED_TYPE),
    "xls": (build_compound_file("Workbook"), ErrorCode.UNSUPPORTED_TYPE),
    "doc": (build_compound_file("WordDocument"), ErrorCode.LEGACY_WORD_FORMAT),
    "encrypted docx": (build_compound_file("EncryptedPackage"), ErrorCode.PASSWORD_PROTECTED),
    "truncated docx": (build_package("word/document.xml")[:100], ErrorCode.DAMAGED_FILE),
}


@pytest.mark.parametrize("file_kind", SUPPORTED_FILES)
def test_supported_file_is_detected(file_kind):
    content, expected_type = SUPPORTED_FILES[file_kind]

    assert detect_content_type(content) is expected_type


@pytest.mark.parametrize("file_kind", REFUSED_FILES)
def test_other_file_is_refused_with_its_own_code(file_kind):
    content, expected_code = REFUSED_FILES[file_kind]

    with pytest.raises(ServiceError) as raised:
        detect_content_type(content)

    assert raised.value.code is expected_code
