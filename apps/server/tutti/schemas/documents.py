from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tutti.core.document_errors import DocumentErrorCode
from tutti.schemas.base import ApiModel, SourceLanguageCode, TargetLanguageCodes
from tutti.schemas.translation import ContextNote, Tone


class DocumentStatus(StrEnum):
    UPLOADING = "uploading"
    QUEUED = "queued"
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


class DocumentUploadFields(ApiModel):
    """The form fields that accompany `file`."""

    source_lang: SourceLanguageCode
    target_langs: TargetLanguageCodes
    file_name: str = Field(default="", description="Takes precedence over the file part's name.")
    tone: Tone = Tone.AUTOMATIC
    context: ContextNote = ""


class DocumentOutput(ApiModel):
    lang: str
    file_key: str
    file_name: str
    size_bytes: int


class Document(ApiModel):
    id: UUID
    user_id: str
    file_name: str
    mime_type: str
    size_bytes: int
    page_count: int = Field(description="0 until the pages are counted.")
    source_key: str
    source_lang: str
    detected_lang: str | None
    target_langs: list[str]
    tone: Tone
    context: str
    status: DocumentStatus
    progress: int
    outputs: list[DocumentOutput]
    pages_without_text: list[int] = Field(description="One-based numbers of scanned PDF pages.")
    error: str | None = Field(description="The reason for a failure, in the user's words.")
    error_code: DocumentErrorCode | None
    created_at: datetime
