"""Monthly usage counters. Months are UTC."""

from datetime import UTC, datetime

from sqlalchemy import bindparam
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, update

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
_NEW_CHARS = col(UsageCounter.chars) + bindparam("character_count")
_ADD_CHARS_WITHIN_LIMIT = (
    update(UsageCounter)
    .where(
        col(UsageCounter.subject_id) == bindparam("counter_subject_id"),
        col(UsageCounter.month) == bindparam("counter_month"),
        bindparam("max_character_count") >= _NEW_CHARS,
    )
    .values(chars=_NEW_CHARS)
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
    """Check the month's limit and add to the counter in one atomic statement."""
    parameters = {
        "counter_subject_id": subject_id,
        "counter_month": month,
        "character_count": character_count,
        "max_character_count": limits.characters_per_month,
    }
    if session.connection().execute(_ADD_CHARS_WITHIN_LIMIT, parameters).rowcount:
        return
    # The month's first job has no counter yet.
    add_usage(session, subject_id, month)
    if not session.connection().execute(_ADD_CHARS_WITHIN_LIMIT, parameters).rowcount:
        raise LimitExceededError(
            LimitName.CHARACTERS_PER_MONTH,
            f"character_count={character_count} exceeds the rest of "
            f"characters_per_month={limits.characters_per_month}",
        )
