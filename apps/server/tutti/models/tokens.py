from datetime import datetime

from sqlmodel import Field, SQLModel

from tutti.models.base import HASH_LENGTH, ID_LENGTH, TABLE_OPTIONS, PreciseDateTime


class SignInToken(SQLModel, table=True):
    """An unused sign-in link. Using the link deletes the row."""

    __tablename__ = "sign_in_tokens"
    __table_args__ = TABLE_OPTIONS

    token_hash: str = Field(primary_key=True, max_length=HASH_LENGTH)
    email: str = Field(index=True, max_length=320)
    expires_at: datetime = Field(index=True, sa_type=PreciseDateTime)


class SessionToken(SQLModel, table=True):
    """A signed-in device. A null `user_id` tells the device that its account was deleted."""

    __tablename__ = "session_tokens"
    __table_args__ = TABLE_OPTIONS

    token_hash: str = Field(primary_key=True, max_length=HASH_LENGTH)
    user_id: str | None = Field(
        foreign_key="users.id", ondelete="SET NULL", index=True, max_length=ID_LENGTH
    )
    expires_at: datetime = Field(index=True, sa_type=PreciseDateTime)
