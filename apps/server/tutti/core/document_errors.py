from enum import StrEnum


class DocumentErrorCode(StrEnum):
    """The reason that a document job failed."""

    UNSUPPORTED_TYPE = "unsupported_type"
    LEGACY_WORD_FORMAT = "legacy_word_format"
    PASSWORD_PROTECTED = "password_protected"
    DAMAGED_FILE = "damaged_file"
    EMPTY_FILE = "empty_file"
    NO_TEXT = "no_text"
    PAGE_LIMIT = "page_limit"
    CHARACTER_LIMIT = "character_limit"
    COMPLEXITY_LIMIT = "complexity_limit"
    EMBEDDED_CONTENT = "embedded_content"
    VERTICAL_TEXT = "vertical_text"
    MISSING_FONT = "missing_font"
    UNSUPPORTED_LANGUAGE = "unsupported_language"
    ENGINES_UNAVAILABLE = "engines_unavailable"
    STORAGE_UNAVAILABLE = "storage_unavailable"
    TIME_LIMIT = "time_limit"
    INTERNAL_ERROR = "internal_error"


class DocumentError(Exception):
    """A document cannot be translated. `detail` is logged, so it never holds document text."""

    def __init__(self, code: DocumentErrorCode, detail: str, page_count: int | None = None) -> None:
        super().__init__(f"{code}: {detail}")
        self.code = code
        self.page_count = page_count
