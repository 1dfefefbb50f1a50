import secrets
import time
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Enum, Index
from sqlmodel import Field, SQLModel
from typing_extensions import TypedDict

from tutti.core.clock import get_utc_now
from tutti.core.document_errors import DocumentErrorCode
from tutti.core.input_limits import MAX_CONTEXT_LENGTH
from tutti.core.plans import Plan
from tutti.models.base import ID_LENGTH, TABLE_OPTIONS, PreciseDateTime
from tutti.schemas.documents import DocumentStatus
from tutti.schemas.translation import Tone

ACTIVE_STATUSES = (DocumentStatus.QUEUED, DocumentStatus.PROCESSING)


class StoredOutput(TypedDict):
    lang: str
    file_key: str
    size_bytes: int


def generate_ordered_id() -> str:
    """Return a version 7 UUID. These sort by creation time, so an id is also a list cursor."""
    milliseconds, nanoseconds = divmod(time.time_ns(), 1_000_000)
    millisecond_fraction = nanoseconds * 4096 // 1_000_000
    variant_and_random_bits = 0b10 << 62 | secrets.randbits(62)
    return str(UUID(f"{milliseconds:012x}7{millisecond_fraction:03x}{variant_and_random_bits:x}"))


def _create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store the enum's values as VARCHAR, so that a new member needs no migration."""
    values = [member.value for member in enum_class]
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda _: values)


class DocumentJob(SQLModel, table=True):
    __tablename__ = "document_jobs"
    __table_args__ = (
        Index("ix_document_jobs_user_id_id", "user_id", "id"),
        Index("ix_document_jobs_status_user_id", "status", "user_id"),
        Index("ix_document_jobs_status_priority_time", "status", "priority_time"),
        TABLE_OPTIONS,
    )

    id: str = Field(default_factory=generate_ordered_id, primary_key=True, max_length=ID_LENGTH)
    user_id: str = Field(foreign_key="users.id", ondelete="CASCADE", max_length=ID_LENGTH)
    created_at: datetime = Field(default_factory=get_utc_now, sa_type=PreciseDateTime)

    file_name: str = Field(max_length=255)
    mime_type: str = Field(max_length=100)
    size_bytes: int
    source_lang: str = Field(max_length=16)
    target_langs: list[str] = Field(sa_type=JSON)
    tone: Tone = Field(default=Tone.AUTOMATIC, sa_type=_create_enum_type(Tone))
    context: str = Field(default="", max_length=MAX_CONTEXT_LENGTH)

    status: DocumentStatus = Field(
        default=DocumentStatus.QUEUED, sa_type=_create_enum_type(DocumentStatus)
    )
    progress: int = 0
    page_count: int = 0
    pages_without_text: list[int] = Field(default_factory=list, sa_type=JSON)
    detected_lang: str | None = Field(default=None, max_length=16)
    outputs: list[StoredOutput] = Field(default_factory=list, sa_type=JSON)
    error_code: DocumentErrorCode | None = Field(
        default=None, sa_type=_create_enum_type(DocumentErrorCode)
    )

    plan: Plan = Field(default=Plan.FREE, sa_type=_create_enum_type(Plan))
    """The user's plan at the latest upload or retry. It sets the job's limits and engines."""
    priority_time: datetime = Field(default_factory=get_utc_now, sa_type=PreciseDateTime)
    """Workers take the queued job with the earliest value."""
    attempt_id: str | None = Field(default=None, max_length=ID_LENGTH)
    """The latest attempt. A worker that holds another id may not change the row."""
    attempt_count: int = 0
    heartbeat_at: datetime | None = Field(default=None, sa_type=PreciseDateTime)
    has_called_engine: bool = False
