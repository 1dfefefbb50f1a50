"""Applies a device's changes. Of two edits to one record, the later one wins."""

from datetime import datetime, timedelta

from sqlmodel import Session

from tutti.core.clock import get_utc_now
from tutti.models.sync_record import SyncRecord
from tutti.models.user import User
from tutti.schemas.events import SyncChangedEvent
from tutti.schemas.sync import JobChange, SyncChange, SyncPushRequest, SyncPushResult
from tutti.services.accounts.users import lock_user
from tutti.services.context import ServiceContext
from tutti.services.sync.records import (
    allocate_revisions,
    convert_to_change,
    find_records,
    write_changes,
)

MAX_EDIT_AGE = timedelta(days=50 * 365)


async def push_changes(
    context: ServiceContext, user_id: str, device_id: str | None, request: SyncPushRequest
) -> SyncPushResult:
    received_at = get_utc_now()
    for change in request.changes:
        change.edited_at = _convert_to_server_time(change.edited_at, request.sent_at, received_at)
        if isinstance(change, JobChange) and change.data:
            change.data.id = change.id
            change.data.user_id = user_id
            change.data.synced_at = received_at
    changes = list({change.id: change for change in request.changes}.values())
    result = await context.database.run_transaction(_apply_changes, user_id, device_id, changes)
    if result.revision > result.previous_revision:
        context.event_publisher.publish_event(user_id, SyncChangedEvent())
    return result


def _convert_to_server_time(
    edited_at: datetime, sent_at: datetime, received_at: datetime
) -> datetime:
    """Use the edit's age, which is right even when the device's clock is not."""
    return received_at - min(max(sent_at - edited_at, timedelta(0)), MAX_EDIT_AGE)


def _apply_changes(
    session: Session, user_id: str, device_id: str | None, changes: list[SyncChange]
) -> SyncPushResult:
    user = lock_user(session, user_id)
    records = find_records(session, [str(change.id) for change in changes])
    accepted_changes, newer_changes, rejected_ids = [], [], []
    for change in changes:
        record = records.get(str(change.id))
        if record and (record.user_id != user_id or record.kind != change.kind):
            rejected_ids.append(change.id)
        elif newer_change := _find_newer_change(user, device_id, change, record):
            newer_changes.append(newer_change)
        else:
            if record:
                change.edited_at = max(change.edited_at, record.edited_at)
            accepted_changes.append(change)
    revisions = allocate_revisions(session, user_id, len(accepted_changes))
    changes_by_revision = dict(zip(revisions, accepted_changes, strict=True))
    write_changes(session, user_id, device_id, changes_by_revision, records.keys())
    return SyncPushResult(
        newer_changes=newer_changes,
        rejected_ids=rejected_ids,
        previous_revision=revisions.start - 1,
        revision=revisions.stop - 1,
    )


def _find_newer_change(
    user: User, device_id: str | None, change: SyncChange, record: SyncRecord | None
) -> SyncChange | None:
    """Return the state that supersedes `change`, or None when `change` wins."""
    if record and record.edited_at > change.edited_at:
        # A device pushes its own edits in order, although network delay can reorder their times.
        is_same_device = device_id is not None and record.device_id == device_id
        if not is_same_device:
            return convert_to_change(record)
    elif user.deletion_requested_at and user.deletion_requested_at > change.edited_at:
        return change.model_copy(update={"data": None, "edited_at": user.deletion_requested_at})
    return None
