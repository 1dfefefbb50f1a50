"""Messages of `WS /events`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tutti.core.engine_names import EngineName
from tutti.schemas.base import ApiModel
from tutti.schemas.documents import DocumentStatus
from tutti.schemas.translation import TranslationResult


class EventsAuthentication(ApiModel):
    """The client's first and only message."""

    session_token: str | None = Field(default=None, max_length=512)
    install_id: str | None = Field(default=None, max_length=128)


class ReadyEvent(ApiModel):
    type: Literal["ready"] = "ready"


class DraftEvent(ApiModel):
    type: Literal["draft"] = "draft"
    job_id: UUID
    target_lang: str
    engine: EngineName
    text: str


class ResultEvent(ApiModel):
    type: Literal["result"] = "result"
    job_id: UUID
    detected_lang: str | None
    result: TranslationResult


class DocumentProgressEvent(ApiModel):
    type: Literal["document_progress"] = "document_progress"
    document_id: UUID
    status: DocumentStatus
    progress: int


class SyncChangedEvent(ApiModel):
    type: Literal["sync_changed"] = "sync_changed"


ServerEvent = Annotated[
    ReadyEvent | DraftEvent | ResultEvent | DocumentProgressEvent | SyncChangedEvent,
    Field(discriminator="type"),
]
