"""The sentences that tell a user why a document was not translated, and what to do next."""

from collections.abc import Mapping

from tutti.core.document_errors import DocumentErrorCode
from tutti.core.plans import Limits

FAILURE_REASONS: Mapping[DocumentErrorCode, str] = {
    DocumentErrorCode.UNSUPPORTED_TYPE: (
        "This file isn't a PDF or a Word document (.docx). Choose another file."
    ),
    DocumentErrorCode.LEGACY_WORD_FORMAT: (
        "This is an old Word file (.doc). Save it as .docx and upload it again."
    ),
    DocumentErrorCode.PASSWORD_PROTECTED: (
        "This file is password-protected. Remove the password and upload it again."
    ),
    DocumentErrorCode.DAMAGED_FILE: (
        "This file is damaged and can't be opened. Save a new copy and upload that."
    ),
    DocumentErrorCode.EMPTY_FILE: "This file is empty. Choose another file.",
    DocumentErrorCode.NO_TEXT: "No readable text found",
    DocumentErrorCode.PAGE_LIMIT: (
        "This document has {page_count:,} pages, which is over your plan's page limit of "
        "{limits.pages_per_document}."
    ),
    DocumentErrorCode.CHARACTER_LIMIT: (
        "This document is over your plan's limit of {limits.characters_per_document:,} "
        "characters. Split it into smaller files."
    ),
    DocumentErrorCode.COMPLEXITY_LIMIT: (
        "This document is too complex to translate. Split it into smaller files."
    ),
    DocumentErrorCode.EMBEDDED_CONTENT: (
        "Part of this file is in a format that Tutti can't read. "
        "Open it in Word, save it again as .docx, then upload that copy."
    ),
    DocumentErrorCode.VERTICAL_TEXT: (
        "This PDF has vertical text, which can't be translated in place. "
        "Upload it as a Word file instead."
    ),
    DocumentErrorCode.MISSING_FONT: (
        "A font for one of the chosen languages is missing, so the PDF can't be written. "
        "Upload it as a Word file instead."
    ),
    DocumentErrorCode.UNSUPPORTED_LANGUAGE: (
        "None of your plan's engines can translate between the chosen languages."
    ),
    DocumentErrorCode.ENGINES_UNAVAILABLE: (
        "The translation engines couldn't translate this document. Try again in a few minutes."
    ),
    DocumentErrorCode.STORAGE_UNAVAILABLE: (
        "Our file storage isn't available right now. Try again in a few minutes."
    ),
    DocumentErrorCode.TIME_LIMIT: (
        "This document took too long to translate. Try again, or choose fewer languages."
    ),
    DocumentErrorCode.INTERNAL_ERROR: (
        "Something went wrong while translating this document. Try again, or upload a new copy."
    ),
}


def format_failure_reason(code: DocumentErrorCode, page_count: int, limits: Limits) -> str:
    return FAILURE_REASONS[code].format(page_count=page_count, limits=limits)
