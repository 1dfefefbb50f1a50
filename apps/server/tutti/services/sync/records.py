"""Reads and writes sync records. Every write takes the user's next revision."""

from collections.abc import Collection, Sequence

from pydantic import TypeAdapter
from pydantic_core import from_json
from sqlalchemy import bindparam, func
from sqlmodel import Session, col, insert, select, update

from tutti.models.sync_record import SyncRecord
from tutti.models.user import User
from tutti.schemas.glossary import GlossaryTerm
from tutti.schemas.sync import SyncChange
from tutti.services.accounts.users import AccountDeletedError

_CHANGE_ADAPTER: TypeAdapter[SyncChange] = TypeAdapter(SyncChange)

# LAST_INSERT_ID(value) returns the new value with the UPDATE, which saves a SELECT.
_ADVANCE_REVISION = (
    update(User)
    .where(col(User.id) == bindparam("user_id"))
    .values(sync_revision=func.last_insert_id(User.sync_revision + bindparam("revision_count")))
)
_SELECT_RECORDS = select(SyncRecord).where(col(SyncRecord.id).in_(bindparam("record_ids")))
_INSERT_RECORD = insert(SyncRecord)
_UPDATE_RECORD = update(SyncRecord).where(col(SyncRecord.id) == bindparam("record_id"))


def allocate_revisions(session: Session, user_id: str, revision_count: int) -> range:
    """Return unused revisions. The user's row stays locked, so revisions commit in order."""
    parameters = {"user_id": user_id, "revision_count": revision_count}
    result = session.connection().execute(_ADVANCE_REVISION, parameters)
    if result.rowcount == 0:
        raise AccountDeletedError
    return range(result.lastrowid - revision_count + 1, result.lastrowid + 1)


def find_records(session: Session, record_ids: Collection[str]) -> dict[str, SyncRecord]:
    """Return the records by id, whichever user they belong to."""
    records = session.exec(_SELECT_RECORDS, params={"record_ids": list(record_ids)})
    return {record.id: record for record in records}


def write_changes(
    session: Session,
    user_id: str,
    device_id: str | None,
    changes_by_revision: dict[int, SyncChange],
    existing_ids: Collection[str],
) -> None:
    """Update the records in `existing_ids` and insert the others.

    An upsert could overwrite a record that another user created since it was looked up.
    """
    inserted_rows, updated_rows = [], []
    for revision, change in changes_by_revision.items():
        record_id = str(change.id)
        data = change.data.model_dump_json() if change.data else None
        row = {
            "revision": revision,
            "edited_at": change.edited_at,
            "device_id": device_id,
            "data": data,
            "data_length": len(data or ""),
        }
        if record_id in existing_ids:
            updated_rows.append({**row, "record_id": record_id})
        else:
            inserted_rows.append({**row, "id": record_id, "user_id": user_id, "kind": change.kind})
    if inserted_rows:
        session.connection().execute(_INSERT_RECORD, inserted_rows)
    if updated_rows:
        session.connection().execute(_UPDATE_RECORD, updated_rows)


def convert_to_change(record: SyncRecord) -> SyncChange:
    data = from_json(record.data) if record.data else None
    return _CHANGE_ADAPTER.validate_python(
        {"kind": record.kind, "id": record.id, "editedAt": record.edited_at, "data": data}
    )


def list_glossary_terms(session: Session, user_id: str) -> Sequence[GlossaryTerm]:
    statement = select(SyncRecord.data).where(
        SyncRecord.user_id == user_id, SyncRecord.kind == "glossary_term"
    )
    return [GlossaryTerm.model_validate_json(data) for data in session.exec(statement) if data]
