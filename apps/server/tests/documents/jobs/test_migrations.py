from contextlib import closing
from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import column, insert, table

from dev.databases import open_temporary_database
from tutti.core.database import Database
from tutti.migrations.runner import migrate_database
from tutti.models.document import DocumentJob
from tutti.services.accounts.users import get_or_create_user
from tutti.services.documents.queries import convert_to_document

CREATED_AT = datetime(2026, 5, 4, 3, 2, 1, 123456, tzinfo=UTC)
REVISION_0002_ROW = {
    "id": str(uuid4()),
    "created_at": CREATED_AT,
    "file_name": "履歴書 🎉.pdf",
    "mime_type": "application/pdf",
    "size_bytes": 2048,
    "source_lang": "auto",
    "target_langs": ["de"],
    "status": "done",
    "progress": 100,
    "page_count": 3,
    "pages_without_text": [2],
    "detected_lang": "ja",
    "outputs": [{"lang": "de", "file_key": "documents/a/b/de", "size_bytes": 4096}],
    "error_code": None,
    "plan": "free",
    "priority_time": CREATED_AT,
    "attempt_id": str(uuid4()),
    "attempt_count": 1,
    "heartbeat_at": CREATED_AT,
    "has_called_engine": True,
}


def insert_job_row(session, row):
    """Insert only the row's columns. The model would add those of later revisions."""
    columns = [column(name, DocumentJob.__table__.c[name].type) for name in row]
    session.exec(insert(table("document_jobs", *columns)).values(row))


def test_job_stored_before_tone_and_context_opens_whole():
    with open_temporary_database() as settings, closing(Database(settings)) as database:
        migrate_database(settings, "0002")
        with database.begin_transaction() as session:
            row = REVISION_0002_ROW | {"user_id": get_or_create_user(session, "a@example.com").id}
            insert_job_row(session, row)

        migrate_database(settings)

        with database.begin_transaction() as session:
            job = session.get(DocumentJob, row["id"])

    assert job.model_dump() == row | {"tone": "automatic", "context": ""}
    assert convert_to_document(job).outputs[0].file_name == "履歴書 🎉 (German).pdf"
