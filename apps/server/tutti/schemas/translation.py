from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from tutti.core.engine_names import EngineName
from tutti.core.input_limits import MAX_CONTEXT_LENGTH, MAX_GLOSSARY_TERM_COUNT
from tutti.schemas.base import (
    ApiModel,
    LanguageCode,
    NonBlankText,
    SourceLanguageCode,
    TargetLanguageCodes,
    Text,
)
from tutti.schemas.glossary import GlossaryTerm

EngineMode = Literal["combined"] | EngineName
ChosenEngine = Literal["combined", "same_language", "none"] | EngineName
OptionName = Literal["tone", "context"]
ContextNote = Annotated[str, Field(max_length=MAX_CONTEXT_LENGTH)]


class Tone(StrEnum):
    AUTOMATIC = "automatic"
    FORMAL = "formal"
    INFORMAL = "informal"


class JobStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    PARTIAL = "partial"
    FAILED = "failed"


class EngineErrorCategory(StrEnum):
    RATE_LIMITED = "rate_limited"
    UNAVAILABLE = "unavailable"
    TIMEOUT = "timeout"
    INVALID_RESPONSE = "invalid_response"
    INPUT_TOO_LARGE = "input_too_large"
    OUTPUT_TRUNCATED = "output_truncated"
    AUTHENTICATION_FAILED = "authentication_failed"
    QUOTA_EXHAUSTED = "quota_exhausted"
    MODEL_UNAVAILABLE = "model_unavailable"
    UNSUPPORTED_LANGUAGE = "unsupported_language"
    INVALID_REQUEST = "invalid_request"
    CONTENT_BLOCKED = "content_blocked"
    VALIDATION_FAILED = "validation_failed"


class TranslateRequest(ApiModel):
    source_text: NonBlankText
    source_lang: SourceLanguageCode
    target_langs: TargetLanguageCodes
    engine_mode: EngineMode
    job_id: UUID | None = Field(default=None, description="Resending an id updates that job.")
    tone: Tone = Tone.AUTOMATIC
    context: ContextNote = ""
    glossary: list[GlossaryTerm] = Field(default=[], max_length=MAX_GLOSSARY_TERM_COUNT)


class OutputNotes(ApiModel):
    """What a card shows beside a translated text."""

    pronunciation: Text | None = None
    unapplied_options: list[OptionName] = Field(default=[])
    unapplied_terms: list[Text] = Field(default=[])


class EngineOutput(OutputNotes):
    engine: EngineMode
    text: Text = Field(description="Empty when `error` is set.")
    ms: int
    error: EngineErrorCategory | None


class TranslationResult(OutputNotes):
    id: UUID
    job_id: UUID
    target_lang: LanguageCode
    combined_text: Text
    chosen_engine: ChosenEngine = Field(description="`none` when the target failed.")
    engine_outputs: list[EngineOutput]
    combiner_output: EngineOutput | None = Field(
        default=None, description="The AI step's output, or null when it did not run."
    )


class TranslationJob(ApiModel):
    id: UUID
    user_id: Text | None
    source_text: NonBlankText
    source_lang: SourceLanguageCode
    detected_lang: LanguageCode | None
    target_langs: TargetLanguageCodes
    engine_mode: EngineMode
    tone: Tone = Tone.AUTOMATIC
    context: ContextNote = ""
    status: JobStatus
    favourite: bool
    created_at: AwareDatetime
    synced_at: AwareDatetime | None
    results: list[TranslationResult]


class BackTranslationRequest(ApiModel):
    source_text: NonBlankText = Field(description="The translation to check.")
    source_lang: LanguageCode
    target_lang: LanguageCode
    original_engine: EngineMode = Field(description="The engine that wrote `sourceText`.")


class BackTranslation(ApiModel):
    text: str
    engine: EngineName
