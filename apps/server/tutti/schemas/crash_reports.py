from datetime import UTC, datetime

from pydantic import AwareDatetime, Field

from tutti.core.input_limits import MAX_CRASH_STACK_LENGTH
from tutti.schemas.base import ApiModel


class CrashReportRequest(ApiModel):
    app_version: str = Field(max_length=32)
    os: str = Field(max_length=64)
    stack: str = Field(max_length=MAX_CRASH_STACK_LENGTH)
    occurred_at: AwareDatetime = Field(
        ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)
    )
