"""The ZIP container of a Word file: its limits, its parts and the writing of a copy."""

import posixpath
import shutil
import zlib
from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO
from urllib.parse import unquote
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.plans import MEBIBYTE
from tutti.services.documents.docx.ooxml import Element, parse_xml

MAX_PART_COUNT = 10_000
MAX_UNPACKED_BYTES = 500 * MEBIBYTE
MAX_XML_BYTES = 50 * MEBIBYTE
MAX_XML_TAG_COUNT = 1_500_000

_ZIP_DIRECTORY_ENTRY_SIGNATURE = b"PK\x01\x02"
_ZIP_ENCRYPTION_FLAG = 0x1
_COMPRESSION_LEVEL = 3


class Package:
    """Reads parts by name. Names are matched without regard to case or percent-encoding."""

    def __init__(self, archive: ZipFile) -> None:
        self._archive = archive
        self._entries = {
            _normalize_name(entry.filename): entry
            for entry in archive.infolist()
            if entry.filename and not entry.is_dir()
        }
        self._xml_byte_count = 0
        self._xml_tag_count = 0
        _check_entries(self._entries.values())

    def parse_part(self, name: str) -> Element:
        entry = self._entries.get(_normalize_name(name))
        if entry is None:
            raise DocumentError(DocumentErrorCode.DAMAGED_FILE, "a required part is missing")
        self._xml_byte_count += entry.file_size
        _check_limit("xml_byte_count", self._xml_byte_count, MAX_XML_BYTES)
        with _convert_zip_errors(), self._archive.open(entry) as stream:
            # The size argument bounds decompression when the header understates file_size.
            content = stream.read(entry.file_size)
        self._xml_tag_count += content.count(b"<")
        _check_limit("xml_tag_count", self._xml_tag_count, MAX_XML_TAG_COUNT)
        return parse_xml(content)

    def read_content_types(self) -> dict[str, str]:
        """Return the content type of every part, by part name."""
        if self._entries.keys().isdisjoint(("[content_types].xml", "_rels/.rels")):
            raise DocumentError(DocumentErrorCode.UNSUPPORTED_TYPE, "ZIP is not an OPC package")
        root = self.parse_part("[Content_Types].xml")
        defaults = {
            element.get("Extension", "").lower(): element.get("ContentType", "")
            for element in root.iter("{*}Default")
        }
        overrides = {
            _normalize_name(element.get("PartName", "")): element.get("ContentType", "")
            for element in root.iter("{*}Override")
        }
        return {
            _get_part_name(entry): overrides.get(key) or defaults.get(key.rpartition(".")[2], "")
            for key, entry in self._entries.items()
        }

    def read_root_relationships(self) -> dict[str, str]:
        """Return the names of existing parts, by the last path segment of the relationship type."""
        return {
            relationship.get("Type", "").rpartition("/")[2]: _get_part_name(entry)
            for relationship in self.parse_part("_rels/.rels")
            if (entry := self._entries.get(_normalize_name(relationship.get("Target", ""))))
        }

    def copy_parts(self, output: IO[bytes], excluded_names: Collection[str]) -> None:
        """Write a ZIP of all parts but excluded_names, which also verifies their checksums."""
        with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=_COMPRESSION_LEVEL) as copy:
            for entry in self._entries.values():
                name = _get_part_name(entry)
                if name in excluded_names:
                    continue
                # A bare ZipInfo is stored, which saves deflating pictures that do not shrink.
                is_compressible = entry.compress_size < entry.file_size * 0.9
                with copy.open(name if is_compressible else ZipInfo(name), "w") as destination:
                    destination.writelines(self._read_chunks(entry))

    def _read_chunks(self, entry: ZipInfo) -> Iterator[bytes]:
        with _convert_zip_errors(), self._archive.open(entry) as stream:
            while chunk := stream.read(MEBIBYTE):
                yield chunk


@contextmanager
def open_package(path: Path) -> Iterator[Package]:
    # Counted on the raw bytes, because ZipFile builds an object for every entry when it opens.
    part_count = path.read_bytes().count(_ZIP_DIRECTORY_ENTRY_SIGNATURE)
    _check_limit("part_count", part_count, MAX_PART_COUNT)
    with _convert_zip_errors():
        archive = ZipFile(path)
    with archive:
        yield Package(archive)


def write_package(
    base_archive: IO[bytes], xml_parts: Iterable[tuple[str, bytes]], output_path: Path
) -> None:
    """Write base_archive plus xml_parts to output_path, then reopen it and parse those parts."""
    base_archive.seek(0)
    with output_path.open("wb") as output:
        shutil.copyfileobj(base_archive, output)
    written_names = []
    with ZipFile(output_path, "a") as archive:
        for name, content in xml_parts:
            archive.writestr(ZipInfo(name), content, ZIP_DEFLATED, _COMPRESSION_LEVEL)
            written_names.append(name)
    try:
        with _convert_zip_errors(), ZipFile(output_path) as archive:
            for name in written_names:
                parse_xml(archive.read(name))
    except DocumentError as error:
        raise DocumentError(DocumentErrorCode.INTERNAL_ERROR, "output does not reopen") from error


def _check_entries(entries: Collection[ZipInfo]) -> None:
    unpacked_byte_count = sum(entry.file_size for entry in entries)
    _check_limit("unpacked_byte_count", unpacked_byte_count, MAX_UNPACKED_BYTES)
    for entry in entries:
        if entry.flag_bits & _ZIP_ENCRYPTION_FLAG:
            raise DocumentError(DocumentErrorCode.PASSWORD_PROTECTED, "ZIP entry is encrypted")
        if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            detail = f"compress_type={entry.compress_type} is not allowed in OPC"
            raise DocumentError(DocumentErrorCode.DAMAGED_FILE, detail)


def _check_limit(name: str, value: int, limit: int) -> None:
    if value > limit:
        detail = f"{name}={value} exceeds limit={limit}"
        raise DocumentError(DocumentErrorCode.COMPLEXITY_LIMIT, detail)


@contextmanager
def _convert_zip_errors() -> Iterator[None]:
    try:
        yield
    except (BadZipFile, zlib.error, EOFError, NotImplementedError, OSError, ValueError) as error:
        detail = f"ZIP reader raised {type(error).__name__}"
        raise DocumentError(DocumentErrorCode.DAMAGED_FILE, detail) from None


def _get_part_name(entry: ZipInfo) -> str:
    return entry.filename.replace("\\", "/")


def _normalize_name(name: str) -> str:
    return posixpath.normpath(unquote(name).replace("\\", "/")).lstrip("/").lower()
