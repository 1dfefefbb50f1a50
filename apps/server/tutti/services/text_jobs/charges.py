"""Bills a text job once, however often it is resent, and refunds it when it delivers nothing."""

from dataclasses import dataclass
from enum import Enum, auto

from sqlalchemy import bindparam
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, update

from tutti.core.clock import get_utc_now
from tutti.core.plans import Limits
from tutti.models.usage import JobCharge
from tutti.services.usage import add_usage, reserve_characters

MAX_FREE_RESEND_COUNT = 3

_UPSERT_CHARGE = insert(JobCharge).on_duplicate_key_update(resend_count=JobCharge.resend_count + 1)
_MARK_DELIVERED = (
    update(JobCharge)
    .where(
        col(JobCharge.subject_id) == bindparam("charge_subject_id"),
        col(JobCharge.request_hash) == bindparam("charge_request_hash"),
    )
    .values(has_delivered_text=True)
)


class AttemptKind(Enum):
    FIRST = auto()
    FREE_RESEND = auto()
    BILLED_RESEND = auto()


@dataclass(frozen=True, slots=True)
class Charge:
    subject_id: str
    request_hash: str
    month: str
    character_count: int


def reserve_charge(session: Session, charge: Charge, limits: Limits) -> AttemptKind:
    attempt_kind = _record_attempt(session, charge)
    if attempt_kind is not AttemptKind.FREE_RESEND:
        reserve_characters(session, charge.subject_id, charge.month, charge.character_count, limits)
    return attempt_kind


def confirm_charge(session: Session, charge: Charge) -> None:
    """Record that the job delivered text, after which no resend refunds it."""
    if not _mark_delivered(session, charge):
        # A simultaneous attempt at this job failed and refunded it.
        if _record_attempt(session, charge) is AttemptKind.FIRST:
            add_usage(session, charge.subject_id, charge.month, chars=charge.character_count)
        _mark_delivered(session, charge)


def refund_charge(session: Session, charge: Charge, attempt_kind: AttemptKind) -> None:
    """Refund an attempt that delivered no text, unless another attempt at the job did."""
    if attempt_kind is AttemptKind.BILLED_RESEND:
        add_usage(session, charge.subject_id, charge.month, chars=-charge.character_count)
        return
    row = session.get(JobCharge, (charge.subject_id, charge.request_hash), with_for_update=True)
    if row and not row.has_delivered_text:
        add_usage(session, charge.subject_id, row.month, chars=-charge.character_count)
        session.delete(row)


def _record_attempt(session: Session, charge: Charge) -> AttemptKind:
    new_row = {
        "subject_id": charge.subject_id,
        "request_hash": charge.request_hash,
        "month": charge.month,
        "created_at": get_utc_now(),
    }
    # MySQL reports one affected row for an insert and two for an update.
    if session.connection().execute(_UPSERT_CHARGE, new_row).rowcount == 1:
        return AttemptKind.FIRST
    row = session.get_one(JobCharge, (charge.subject_id, charge.request_hash))
    if row.resend_count <= MAX_FREE_RESEND_COUNT:
        return AttemptKind.FREE_RESEND
    return AttemptKind.BILLED_RESEND


def _mark_delivered(session: Session, charge: Charge) -> bool:
    key = {"charge_subject_id": charge.subject_id, "charge_request_hash": charge.request_hash}
    return session.connection().execute(_MARK_DELIVERED, key).rowcount == 1
