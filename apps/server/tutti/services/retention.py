"""Removes rows that have outlived their purpose. The daily cleanup task calls it."""

from datetime import timedelta

from sqlmodel import Session, col, delete, func, select

from tutti.core.clock import get_utc_now
from tutti.models.base import ID_LENGTH
from tutti.models.tokens import SessionToken, SignInToken
from tutti.models.usage import JobCharge, UsageCounter
from tutti.models.user import User
from tutti.services.usage import format_month

JOB_CHARGE_RETENTION = timedelta(days=28)
USAGE_COUNTER_RETENTION = timedelta(days=62)


def delete_expired_rows(session: Session) -> None:
    now = get_utc_now()
    oldest_month = format_month(now - USAGE_COUNTER_RETENTION)
    session.exec(delete(SignInToken).where(col(SignInToken.expires_at) < now))
    session.exec(delete(SessionToken).where(col(SessionToken.expires_at) < now))
    session.exec(delete(JobCharge).where(col(JobCharge.created_at) < now - JOB_CHARGE_RETENTION))
    session.exec(delete(UsageCounter).where(col(UsageCounter.month) < oldest_month))
    _delete_counters_of_deleted_users(session)


def _delete_counters_of_deleted_users(session: Session) -> None:
    """A request in progress during an account's deletion can write its counter again."""
    subject_id = col(UsageCounter.subject_id)
    is_user_id = func.length(subject_id) == ID_LENGTH
    session.exec(delete(UsageCounter).where(is_user_id, subject_id.not_in(select(User.id))))
