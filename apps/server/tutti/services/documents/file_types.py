"""Detects a file's type from its content.

This runs in the API process, so it only searches for signatures. The worker parses the file,
under its time and memory limits.
"""

import mmap
import os
from enum import StrEnum
from typing import BinaryIO

from tutti.core.document_errors import DocumentErrorCode
from tutti.core.errors import ErrorCode, ServiceError
from tutti.services.documents.failure_reasons import FAILURE_REASONS

_ZIP_SIGNATURE = b"PK\x03\x04"
_ZIP_END_SIGNATURE = b"PK\x05\x06"
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
_PDF_SIGNATURE = b"%PDF-"
# PDF readers accept other bytes before the signature, up to this offset.
_HEADER_SIZE_BYTES = 1024
_OTHER_OFFICE_PART_NAMES = (b"xl/workbook", b"ppt/presentation")


class FileType(StrEnum):
    """The supported formats, by MIME type."""

    PDF = "application/pdf"
    DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"

    @property
    def extension(self) -> str:
        return f".{self.name.lower()}"


def detect_file_type(file: BinaryIO) -> FileType:
    """Return the file's type, or raise a ServiceError that names why it is refused."""
    if file.seek(0, os.SEEK_END) == 0:
        raise _create_refusal(DocumentErrorCode.EMPTY_FILE)
    # fileno() moves a spooled file to disk, so flush after it.
    file_descriptor = file.fileno()
    file.flush()
    with mmap.mmap(file_descriptor, 0, access=mmap.ACCESS_READ) as content:
        header = content[:_HEADER_SIZE_BYTES]
        if header.startswith(_ZIP_SIGNATURE):
            _check_word_package(content)
            return FileType.DOCX
        if header.startswith(_COMPOUND_FILE_SIGNATURE):
            raise _create_refusal(_classify_compound_file(content))
    if _PDF_SIGNATURE in header:
        return FileType.PDF
    raise _create_refusal(DocumentErrorCode.UNSUPPORTED_TYPE)


def _check_word_package(content: mmap.mmap) -> None:
    """A ZIP archive stores its entry names uncompressed, so a byte search finds them."""
    if not _contains_any(content, _ZIP_END_SIGNATURE):
        raise _create_refusal(DocumentErrorCode.DAMAGED_FILE)
    if not _contains_any(content, b"_rels/.rels", b"[Content_Types].xml"):
        raise _create_refusal(DocumentErrorCode.UNSUPPORTED_TYPE)
    # A Word file with a chart embeds a workbook, whose entry names can be visible too.
    if _contains_any(content, *_OTHER_OFFICE_PART_NAMES) and not _contains_any(content, b"word/"):
        raise _create_refusal(DocumentErrorCode.UNSUPPORTED_TYPE)


def _classify_compound_file(content: mmap.mmap) -> DocumentErrorCode:
    """Word stores both .doc files and encrypted .docx files in this container."""
    if _contains_any(content, "EncryptedPackage".encode("utf-16-le")):
        return DocumentErrorCode.PASSWORD_PROTECTED
    if _contains_any(content, "WordDocument".encode("utf-16-le")):
        return DocumentErrorCode.LEGACY_WORD_FORMAT
    return DocumentErrorCode.UNSUPPORTED_TYPE


def _contains_any(content: mmap.mmap, *markers: bytes) -> bool:
    return any(content.rfind(marker) >= 0 for marker in markers)


def _create_refusal(code: DocumentErrorCode) -> ServiceError:
    return ServiceError(ErrorCode(code.value), FAILURE_REASONS[code])
