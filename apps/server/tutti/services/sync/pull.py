from collections.abc import Sequence

from sqlmodel import Session, col, select

from tutti.models.sync_record import SyncRecord
from tutti.schemas.sync import SyncPage
from tutti.services.sync.records import convert_to_change

MAX_PAGE_RECORD_COUNT = 500
MAX_PAGE_DATA_LENGTH = 2_000_000


def pull_changes(session: Session, user_id: str, after_revision: int) -> SyncPage:
    """Return the next page of records. Lengths come from an index, before any text is read."""
    index_rows = session.exec(
        select(SyncRecord.id, SyncRecord.revision, SyncRecord.data_length)
        .where(SyncRecord.user_id == user_id, SyncRecord.revision > after_revision)
        .order_by(col(SyncRecord.revision))
        .limit(MAX_PAGE_RECORD_COUNT + 1)
    ).all()
    if not index_rows:
        return SyncPage(changes=[], revision=after_revision, has_more=False)
    record_ids, revisions, data_lengths = zip(*index_rows, strict=True)
    record_count = _count_page_records(data_lengths)
    records = session.exec(
        select(SyncRecord).where(col(SyncRecord.id).in_(record_ids[:record_count]))
    )
    ordered_records = sorted(records, key=lambda record: record.revision)
    return SyncPage(
        changes=[convert_to_change(record) for record in ordered_records],
        revision=revisions[record_count - 1],
        has_more=record_count < len(index_rows),
    )


def _count_page_records(data_lengths: Sequence[int]) -> int:
    total_length = 0
    for record_count, data_length in enumerate(data_lengths, start=1):
        total_length += data_length
        if total_length >= MAX_PAGE_DATA_LENGTH or record_count == MAX_PAGE_RECORD_COUNT:
            return record_count
    return len(data_lengths)
