from datetime import datetime

from sqlmodel import Field, SQLModel

from tutti.models.base import HASH_LENGTH, TABLE_OPTIONS, PreciseDateTime

MONTH_LENGTH = len("YYYY-MM")


class UsageCounter(SQLModel, table=True):
    """One month's usage. `subject_id` is a user id, or a hash of a guest's install id or IP."""

    __tablename__ = "usage_counters"
    __table_args__ = TABLE_OPTIONS

    subject_id: str = Field(primary_key=True, max_length=HASH_LENGTH)
    month: str = Field(primary_key=True, max_length=MONTH_LENGTH)
    chars: int = 0
    documents: int = 0
    pages: int = 0


class JobCharge(SQLModel, table=True):
    """A billed text job, without its text. `request_hash` covers the job id and every field."""

    __tablename__ = "job_charges"
    __table_args__ = TABLE_OPTIONS

    subject_id: str = Field(primary_key=True, max_length=HASH_LENGTH)
    request_hash: str = Field(primary_key=True, max_length=HASH_LENGTH)
    month: str = Field(max_length=MONTH_LENGTH)
    resend_count: int = 0
    has_delivered_text: bool = False
    created_at: datetime = Field(index=True, sa_type=PreciseDateTime)
