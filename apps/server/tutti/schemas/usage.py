from datetime import datetime

from pydantic import Field

from tutti.core.engine_names import EngineName
from tutti.core.plans import Plan
from tutti.schemas.base import ApiModel


class PlanLimits(ApiModel):
    targets_per_job: int
    characters_per_job: int
    characters_per_month: int
    documents_per_month: int
    pages_per_document: int
    document_size_bytes: int
    engines: list[EngineName]
    shows_ads: bool


class Usage(ApiModel):
    plan: Plan
    plan_expires_at: datetime | None
    month: str = Field(description="The UTC month, as YYYY-MM.")
    resets_at: datetime
    chars: int
    documents: int
    pages: int
    limits: PlanLimits
    configured_engines: list[EngineName] = Field(description="The engines that have a key.")
