"""The two kinds of deletion. Rows go at once, and a task removes the stored files."""

import asyncio
from collections.abc import Sequence

from sqlmodel import Session, col, delete

from tutti.core.clock import get_utc_now
from tutti.models.tokens import SignInToken
from tutti.models.usage import JobCharge, UsageCounter
from tutti.models.user import User
from tutti.schemas.events import SyncChangedEvent
from tutti.services.accounts.users import lock_user
from tutti.services.context import ServiceContext
from tutti.services.documents.deletion import delete_user_documents
from tutti.services.sync.erasure import erase_records


async def erase_user_data(context: ServiceContext, user_id: str) -> User:
    """Erase history, documents, presets and glossary. The account, plan and usage stay."""
    user, document_ids = await context.database.run_transaction(_erase_data_rows, user_id)
    await _finish_deletion(context, user_id, document_ids)
    return user


async def delete_user(context: ServiceContext, user_id: str) -> None:
    document_ids = await context.database.run_transaction(_delete_user_rows, user_id)
    await _finish_deletion(context, user_id, document_ids)
    context.event_publisher.request_reauthentication(user_id)


def _erase_data_rows(session: Session, user_id: str) -> tuple[User, Sequence[str]]:
    user = lock_user(session, user_id)
    user.deletion_requested_at = get_utc_now()
    erase_records(session, user_id, user.deletion_requested_at)
    return user, delete_user_documents(session, user_id)


def _delete_user_rows(session: Session, user_id: str) -> Sequence[str]:
    user = lock_user(session, user_id)
    # A text job locks its charge before its counter, which delete_user_documents also locks.
    session.exec(delete(JobCharge).where(col(JobCharge.subject_id) == user_id))
    document_ids = delete_user_documents(session, user_id)
    session.exec(delete(UsageCounter).where(col(UsageCounter.subject_id) == user_id))
    session.exec(delete(SignInToken).where(col(SignInToken.email) == user.email))
    # Foreign keys delete the sync records and unlink the session tokens.
    session.delete(user)
    return document_ids


async def _finish_deletion(
    context: ServiceContext, user_id: str, document_ids: Sequence[str]
) -> None:
    await asyncio.to_thread(context.document_queue.enqueue_file_removal, document_ids)
    context.event_publisher.publish_event(user_id, SyncChangedEvent())
