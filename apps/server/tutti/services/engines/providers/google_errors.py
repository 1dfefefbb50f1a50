"""The error body that Cloud Translation and Gemini share."""

from pydantic import BaseModel, Field


class QuotaViolation(BaseModel):
    quota_id: str = Field(default="", alias="quotaId")


class ErrorDetail(BaseModel):
    reason: str = ""
    retry_delay: str = Field(default="", alias="retryDelay", pattern=r"^[0-9]+(\.[0-9]+)?s$")
    violations: list[QuotaViolation] = []


class GoogleError(BaseModel):
    message: str = ""
    details: list[ErrorDetail] = []

    @property
    def is_key_invalid(self) -> bool:
        has_reason = any(detail.reason == "API_KEY_INVALID" for detail in self.details)
        return has_reason or self.message.startswith("API key not valid")

    @property
    def is_daily_quota_exhausted(self) -> bool:
        quota_ids = [item.quota_id for detail in self.details for item in detail.violations]
        return "Daily Limit" in self.message or any("PerDay" in quota_id for quota_id in quota_ids)

    @property
    def retry_delay_seconds(self) -> float | None:
        delays = [detail.retry_delay for detail in self.details if detail.retry_delay]
        return float(delays[0].removesuffix("s")) if delays else None


class GoogleErrorBody(BaseModel):
    error: GoogleError
