"""Plan limits. The app's bundled copy is generated from this module."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from tutti.core.engine_names import EngineName

MEBIBYTE = 1024 * 1024
MAX_CHARACTERS_PER_PAGE = 10_000


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class LimitName(StrEnum):
    TARGETS_PER_JOB = "targets_per_job"
    CHARACTERS_PER_JOB = "characters_per_job"
    CHARACTERS_PER_MONTH = "characters_per_month"
    DOCUMENTS_PER_MONTH = "documents_per_month"
    DOCUMENT_SIZE = "document_size"
    ENGINES = "engines"


@dataclass(frozen=True, slots=True)
class Limits:
    targets_per_job: int
    characters_per_job: int
    characters_per_month: int
    documents_per_month: int
    pages_per_document: int
    document_size_bytes: int
    engines: tuple[EngineName, ...]
    shows_ads: bool

    @property
    def characters_per_document(self) -> int:
        return self.pages_per_document * MAX_CHARACTERS_PER_PAGE


PLAN_LIMITS: Mapping[Plan, Limits] = {
    Plan.FREE: Limits(
        targets_per_job=3,
        characters_per_job=2_000,
        characters_per_month=50_000,
        documents_per_month=5,
        pages_per_document=10,
        document_size_bytes=10 * MEBIBYTE,
        engines=(EngineName.GOOGLE, EngineName.GEMINI),
        shows_ads=True,
    ),
    Plan.PREMIUM: Limits(
        targets_per_job=10,
        characters_per_job=10_000,
        characters_per_month=1_000_000,
        documents_per_month=50,
        pages_per_document=100,
        document_size_bytes=50 * MEBIBYTE,
        engines=tuple(EngineName),
        shows_ads=False,
    ),
}
