"""Runs one text job: a transaction, the engine calls without a connection, and a transaction."""

import logging
from functools import partial
from uuid import UUID, uuid4

from sqlmodel import Session

from tutti.core.clock import get_utc_now
from tutti.core.database import DATABASE_UNAVAILABLE_ERRORS
from tutti.core.hashing import hash_with_key
from tutti.schemas.events import SyncChangedEvent
from tutti.schemas.translation import JobStatus, TranslateRequest, TranslationJob
from tutti.services.caller import Caller
from tutti.services.context import ServiceContext
from tutti.services.text_jobs.admission import (
    check_engine_mode,
    check_text_length,
    enforce_daily_cap,
)
from tutti.services.text_jobs.charges import (
    AttemptKind,
    Charge,
    confirm_charge,
    refund_charge,
    reserve_charge,
)
from tutti.services.text_jobs.history import find_own_job_record, store_job
from tutti.services.translation.service import translate_text
from tutti.services.translation.status import compute_job_status
from tutti.services.usage import get_current_month

logger = logging.getLogger(__name__)


async def run_text_job(
    context: ServiceContext, caller: Caller, request: TranslateRequest
) -> TranslationJob:
    caller.check_target_count(len(request.target_langs))
    check_text_length(request.source_text, caller.limits.characters_per_job)
    check_engine_mode(context, caller, request.engine_mode)

    job_id = request.job_id or uuid4()
    charge = _create_charge(context, caller, request, job_id)
    run_transaction = context.database.run_transaction
    attempt_kind = await run_transaction(_begin_attempt, caller, job_id, charge)
    try:
        if attempt_kind is not AttemptKind.FREE_RESEND:
            await enforce_daily_cap(context, caller, charge.character_count)
        job = await _translate_job(context, caller, request, job_id)
    except Exception:
        await run_transaction(refund_charge, charge, attempt_kind)
        raise

    try:
        job = await run_transaction(_finish_attempt, job, charge, attempt_kind)
    except DATABASE_UNAVAILABLE_ERRORS:
        # The result is paid for, so it is returned. The app uploads a job without `syncedAt`.
        logger.exception("Could not finish job_id=%s in the database", job_id)
    if job.synced_at:
        context.event_publisher.publish_event(job.user_id, SyncChangedEvent())
    return job


def _create_charge(
    context: ServiceContext, caller: Caller, request: TranslateRequest, job_id: UUID
) -> Charge:
    request_json = request.model_copy(update={"job_id": job_id}).model_dump_json()
    return Charge(
        subject_id=caller.subject_id,
        request_hash=hash_with_key(context.settings.secret_key, request_json),
        month=get_current_month(),
        character_count=len(request.source_text) * len(request.target_langs),
    )


def _begin_attempt(session: Session, caller: Caller, job_id: UUID, charge: Charge) -> AttemptKind:
    find_own_job_record(session, caller.user_id, job_id)
    return reserve_charge(session, charge, caller.limits)


async def _translate_job(
    context: ServiceContext, caller: Caller, request: TranslateRequest, job_id: UUID
) -> TranslationJob:
    created_at = get_utc_now()
    publish_event = partial(context.event_publisher.publish_event, caller.recipient_id)
    outcome = await translate_text(
        context.engines, request, job_id, caller.limits.engines, publish_event
    )
    return TranslationJob(
        id=job_id,
        user_id=caller.user_id,
        source_text=request.source_text,
        source_lang=request.source_lang,
        detected_lang=outcome.detected_lang,
        target_langs=request.target_langs,
        engine_mode=request.engine_mode,
        tone=request.tone,
        context=request.context,
        status=compute_job_status(outcome.results),
        favourite=False,
        created_at=created_at,
        synced_at=None,
        results=outcome.results,
    )


def _finish_attempt(
    session: Session, job: TranslationJob, charge: Charge, attempt_kind: AttemptKind
) -> TranslationJob:
    stored_job = store_job(session, job.user_id, job) if job.user_id else job
    if job.status is JobStatus.FAILED:
        refund_charge(session, charge, attempt_kind)
    else:
        confirm_charge(session, charge)
    return stored_job
