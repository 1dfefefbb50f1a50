"""Display names of uploads and outputs. A name is never part of a storage key."""

import re
import unicodedata
from urllib.parse import quote

from tutti.core.languages import Language
from tutti.services.documents.file_types import FileType

# File systems allow 255 bytes per name. The remainder is for the language and the extension.
MAX_STEM_BYTES = 200
_DEFAULT_STEM = "Document"
# Control characters, lone surrogates, and bidirectional overrides that can disguise an extension.
_INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff\u2028-\u202e\u2066-\u2069]")
_RESERVED_CHARACTERS = re.compile(r'[<>:"|?*/\\]')
_DIRECTORY_SEPARATORS = re.compile(r"[/\\]")
_DOCUMENT_EXTENSION = re.compile(r"\.(pdf|docx?)$", re.IGNORECASE)
_UNSAFE_HEADER_CHARACTERS = re.compile(r"[^A-Za-z0-9 ().,_-]")


def normalize_file_name(raw_name: str, file_type: FileType) -> str:
    """Return a name that every file system accepts, with an extension that matches file_type."""
    name = _DIRECTORY_SEPARATORS.split(raw_name)[-1]
    name = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", name))
    name = _RESERVED_CHARACTERS.sub("_", name).strip()
    stem = _DOCUMENT_EXTENSION.sub("", name)
    extension = name.removeprefix(stem)
    if extension.lower() != file_type.extension:
        extension = file_type.extension
    stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore").lstrip(". ").rstrip()
    return (stem or _DEFAULT_STEM) + extension


def format_output_name(file_name: str, target: Language) -> str:
    """Return `Lease (Japanese).docx` for the normalised file_name `Lease.docx`."""
    stem, _, extension = file_name.rpartition(".")
    return f"{stem} ({_RESERVED_CHARACTERS.sub('_', target.english_name)}).{extension.lower()}"


def format_content_disposition(file_name: str) -> str:
    """Return an RFC 6266 header value with the UTF-8 name and an ASCII fallback."""
    ascii_name = _UNSAFE_HEADER_CHARACTERS.sub("_", file_name)
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(file_name, safe='')}"
