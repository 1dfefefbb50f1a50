"""Monthly usage counters. Months are UTC."""

from datetime import UTC, datetime

from sqlalchemy import bindparam
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, select

from tutti.core.clock import get_utc_now
from tutti.core.errors import LimitExceededError
from tutti.core.plans import LimitName, Limits
from tutti.models.usage import UsageCounter

# Statements on the path of every text job are built once, to save CPU time.
_INSERT_COUNTER = insert(UsageCounter)
_ADD_TO_COUNTER = _INSERT_COUNTER.on_duplicate_key_update(
    chars=UsageCounter.chars + _INSERT_COUNTER.inserted.chars,
    documents=UsageCounter.documents + _INSERT_COUNTER.inserted.documents,
    pages=UsageCounter.pages + _INSERT_COUNTER.inserted.pages,
)
_SELECT_CHARS = select(UsageCounter.chars).where(
    col(UsageCounter.subject_id) == bindparam("subject_id"),
    col(UsageCounter.month) == bindparam("month"),
)


def format_month(time: datetime) -> str:
    return time.strftime("%Y-%m")


def get_current_month() -> str:
    return format_month(get_utc_now())


def get_next_month_start(month: str) -> datetime:
    year, month_number = map(int, month.split("-"))
    return datetime(year + month_number // 12, month_number % 12 + 1, 1, tzinfo=UTC)


def get_usage_counter(session: Session, subject_id: str, month: str) -> UsageCounter:
    counter = session.get(UsageCounter, (subject_id, month))
    return counter or UsageCounter(subject_id=subject_id, month=month)


def add_usage(
    session: Session,
    subject_id: str,
    month: str,
    *,
    chars: int = 0,
    documents: int = 0,
    pages: int = 0,
) -> None:
    """Add to a counter without checking a limit. Negative amounts refund a reservation."""
    amounts = {"chars": chars, "documents": documents, "pages": pages}
    key = {"subject_id": subject_id, "month": month}
    session.connection().execute(_ADD_TO_COUNTER, {**key, **amounts})


def reserve_characters(
    session: Session, subject_id: str, month: str, character_count: int, limits: Limits
) -> None:
    """Add to a counter, or raise LimitExceededError, which must roll the transaction back.

    The addition locks the counter until the transaction ends, so concurrent reservations are
    checked one after another.
    """
    add_usage(session, subject_id, month, chars=character_count)
    key = {"subject_id": subject_id, "month": month}
    total_count = session.connection().execute(_SELECT_CHARS, key).scalar_one()
    if total_count > limits.characters_per_month:
        raise LimitExceededError(
            LimitName.CHARACTERS_PER_MONTH,
            f"chars={total_count} would exceed characters_per_month={limits.characters_per_month}",
        )
