from datetime import datetime

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from tutti.core.clock import get_utc_now
from tutti.core.plans import Plan
from tutti.models.base import ID_LENGTH, TABLE_OPTIONS, PreciseDateTime, generate_id


class User(SQLModel, table=True):
    __tablename__ = "users"
    __table_args__ = TABLE_OPTIONS

    id: str = Field(default_factory=generate_id, primary_key=True, max_length=ID_LENGTH)
    email: str = Field(unique=True, max_length=320)
    created_at: datetime = Field(default_factory=get_utc_now, sa_type=PreciseDateTime)
    plan_expires_at: datetime | None = Field(default=None, sa_type=PreciseDateTime)
    purchase_id: str | None = Field(default=None, unique=True, max_length=255)
    crash_reports_on: bool = True
    deletion_requested_at: datetime | None = Field(default=None, sa_type=PreciseDateTime)
    sync_revision: int = Field(default=0, sa_type=BigInteger)

    @property
    def plan(self) -> Plan:
        is_premium = self.plan_expires_at is not None and self.plan_expires_at > get_utc_now()
        return Plan.PREMIUM if is_premium else Plan.FREE
