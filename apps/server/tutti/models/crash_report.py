from datetime import datetime

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

from tutti.models.base import ID_LENGTH, TABLE_OPTIONS, PreciseDateTime, generate_id


class CrashReport(SQLModel, table=True):
    __tablename__ = "crash_reports"
    __table_args__ = TABLE_OPTIONS

    id: str = Field(default_factory=generate_id, primary_key=True, max_length=ID_LENGTH)
    app_version: str = Field(max_length=32)
    os: str = Field(max_length=64)
    stack: str = Field(sa_type=Text)
    occurred_at: datetime = Field(sa_type=PreciseDateTime)
