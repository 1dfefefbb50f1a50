from datetime import datetime

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel

from tutti.models.base import HASH_LENGTH, ID_LENGTH, TABLE_OPTIONS, LongText, PreciseDateTime


class SyncRecord(SQLModel, table=True):
    """A text job with its results, a preset or a glossary term, as JSON of its API schema.

    Null `data` is a tombstone. `device_id` identifies the device of the latest edit, and is null
    when the server made it.
    """

    __tablename__ = "sync_records"
    __table_args__ = (
        Index("ix_sync_records_user_revision", "user_id", "revision", "data_length"),
        Index("ix_sync_records_user_kind", "user_id", "kind"),
        TABLE_OPTIONS,
    )

    # MySQL stores rows in key order, and random ids would scatter writes over the whole table.
    row_id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    id: str = Field(unique=True, max_length=ID_LENGTH)
    user_id: str = Field(foreign_key="users.id", ondelete="CASCADE", max_length=ID_LENGTH)
    kind: str = Field(max_length=16)
    revision: int = Field(sa_type=BigInteger)
    edited_at: datetime = Field(sa_type=PreciseDateTime)
    device_id: str | None = Field(max_length=HASH_LENGTH)
    data: str | None = Field(sa_type=LongText)
    data_length: int
