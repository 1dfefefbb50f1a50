"""The monthly document limit. The lock on the user's row orders checks and charges.

An active job occupies one unit of the limit without being in the usage counter. It enters the
counter in the transaction that ends it, so it is counted once and a failure needs no refund.
"""

from sqlmodel import Session, col, func, select

from tutti.core.errors import LimitExceededError
from tutti.core.plans import PLAN_LIMITS, LimitName
from tutti.models.document import ACTIVE_STATUSES, DocumentJob
from tutti.models.user import User
from tutti.services.usage import add_usage, get_current_month, get_usage_counter


def check_document_quota(session: Session, user: User) -> None:
    active_count = session.exec(
        select(func.count()).where(
            col(DocumentJob.status).in_(ACTIVE_STATUSES), DocumentJob.user_id == user.id
        )
    ).one()
    used_count = get_usage_counter(session, user.id, get_current_month()).documents
    documents_per_month = PLAN_LIMITS[user.plan].documents_per_month
    if used_count + active_count >= documents_per_month:
        raise LimitExceededError(
            LimitName.DOCUMENTS_PER_MONTH,
            f"used_count={used_count} and active_count={active_count} reach "
            f"documents_per_month={documents_per_month}",
        )


def charge_job(session: Session, job: DocumentJob) -> None:
    add_usage(session, job.user_id, get_current_month(), documents=1, pages=job.page_count)


def get_failure_rate_key(user_id: str) -> str:
    """Failed jobs are free, so those that called an engine are rate-limited under this key."""
    return f"failed-documents:{user_id}"
