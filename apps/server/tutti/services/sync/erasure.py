from datetime import datetime

from sqlalchemy import and_, func
from sqlmodel import Session, col, select, update

from tutti.models.sync_record import SyncRecord
from tutti.services.sync.records import allocate_revisions


def erase_records(session: Session, user_id: str, erased_at: datetime) -> None:
    """Turn all of a locked user's records into tombstones that every device will pull."""
    is_live = and_(col(SyncRecord.user_id) == user_id, col(SyncRecord.data_length) > 0)
    first_revision, last_revision = session.exec(
        select(func.min(SyncRecord.revision), func.max(SyncRecord.revision)).where(is_live)
    ).one()
    if first_revision is None:
        return
    # One offset moves every record past the current revision and keeps the revisions unique.
    new_revisions = allocate_revisions(session, user_id, last_revision - first_revision + 1)
    session.connection().execute(
        update(SyncRecord)
        .where(is_live)
        .values(
            revision=SyncRecord.revision + (new_revisions.start - first_revision),
            edited_at=erased_at,
            device_id=None,
            data=None,
            data_length=0,
        )
    )
