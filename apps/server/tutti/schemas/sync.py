from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from tutti.core.input_limits import MAX_PRESET_NAME_LENGTH, MAX_SYNC_PUSH_CHANGE_COUNT
from tutti.schemas.base import ApiModel, NonBlankText, TargetLanguageCodes
from tutti.schemas.glossary import GlossaryTerm
from tutti.schemas.translation import TranslationJob


class TargetPreset(ApiModel):
    name: Annotated[NonBlankText, Field(max_length=MAX_PRESET_NAME_LENGTH)]
    langs: TargetLanguageCodes


class ChangeBase(ApiModel):
    """The latest state of one record. Null `data` is a tombstone."""

    id: UUID
    edited_at: AwareDatetime


class JobChange(ChangeBase):
    kind: Literal["job"]
    data: TranslationJob | None


class PresetChange(ChangeBase):
    kind: Literal["preset"]
    data: TargetPreset | None


class GlossaryTermChange(ChangeBase):
    kind: Literal["glossary_term"]
    data: GlossaryTerm | None


SyncChange = Annotated[JobChange | PresetChange | GlossaryTermChange, Field(discriminator="kind")]


class SyncPushRequest(ApiModel):
    sent_at: AwareDatetime = Field(
        description="The device's clock at sending. The server corrects `editedAt` by its offset."
    )
    changes: list[SyncChange] = Field(max_length=MAX_SYNC_PUSH_CHANGE_COUNT)


class SyncPushResult(ApiModel):
    """Every pushed change that is not listed here was stored."""

    newer_changes: list[SyncChange] = Field(
        description="The server's version of each record whose pushed change was older."
    )
    rejected_ids: list[UUID] = Field(description="Ids that belong to another user or kind.")
    previous_revision: int = Field(description="The user's revision before this push.")
    revision: int = Field(
        description="The revision after it. A device at `previousRevision` can skip to it."
    )


class SyncPage(ApiModel):
    changes: list[SyncChange]
    revision: int = Field(description="The `afterRevision` of the next request.")
    has_more: bool
