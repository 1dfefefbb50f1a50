"""Runs a target's engines concurrently and validates what the AI engines return."""

import asyncio
import time
from collections.abc import Sequence
from contextlib import suppress

from tutti.core.engine_names import EngineName
from tutti.schemas.events import DraftEvent
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.engines.base import Engine
from tutti.services.engines.calls import EngineCall, record_call
from tutti.services.engines.metrics import ENGINE_ERRORS, REJECTED_OUTPUTS
from tutti.services.translation.target_job import TargetJob


async def call_engines(job: TargetJob, engines: Sequence[Engine]) -> list[EngineCall]:
    """Return one validated call per engine, and publish the first good candidate as a draft.

    The list is empty when detection shows that the text is already in the target language.
    """
    start_time = time.monotonic()
    calls = await _collect_calls(job, engines)
    if job.source.is_same_language(job.target):
        return []
    elapsed_seconds = time.monotonic() - start_time
    for engine in engines:
        if engine.name not in calls:
            calls[engine.name] = EngineCall(engine, elapsed_seconds, error=Category.TIMEOUT)
            ENGINE_ERRORS.labels(engine.name, Category.TIMEOUT).inc()
    nmt_texts = [
        call.translation.text
        for call in calls.values()
        if not call.error and not call.engine.is_language_model
    ]
    return [validate_call(job, calls[engine.name], nmt_texts, engine.name) for engine in engines]


def validate_call(
    job: TargetJob, call: EngineCall, candidates: Sequence[str], engine_label: str
) -> EngineCall:
    """Return `call`, or a failed call without text if its AI output has a fault."""
    if call.error or not call.engine.is_language_model:
        return call
    fault = job.find_output_fault(call.translation.text, candidates)
    if fault is None:
        return call
    REJECTED_OUTPUTS.labels(engine_label, fault).inc()
    return EngineCall(call.engine, call.duration_seconds, error=Category.VALIDATION_FAILED)


async def _collect_calls(job: TargetJob, engines: Sequence[Engine]) -> dict[EngineName, EngineCall]:
    """Return the calls that finish before the grace period ends, and cancel the others."""
    calls: dict[EngineName, EngineCall] = {}
    tasks = [asyncio.create_task(_call_engine(job, engine)) for engine in engines]
    has_draft = False
    try:
        with suppress(TimeoutError):
            async with asyncio.timeout(None) as deadline:
                for next_call in asyncio.as_completed(tasks):
                    call = await next_call
                    calls[call.engine.name] = call
                    job.source.record_detection(call.translation.detected_language)
                    if job.source.is_same_language(job.target):
                        break
                    has_draft = has_draft or _publish_draft_if_valid(job, call)
                    grace_seconds = _compute_grace_seconds(job, engines, calls)
                    if grace_seconds and deadline.when() is None:
                        deadline.reschedule(asyncio.get_running_loop().time() + grace_seconds)
    finally:
        for task in tasks:
            task.cancel()
    return calls


async def _call_engine(job: TargetJob, engine: Engine) -> EngineCall:
    source = job.source.selected_language
    operation = engine.translate_text(job.text, source, job.target, job.options)
    return await record_call(engine, operation, job.timeout_seconds)


def _publish_draft_if_valid(job: TargetJob, call: EngineCall) -> bool:
    text = call.translation.text
    if call.error or (call.engine.is_language_model and job.find_output_fault(text, [])):
        return False
    job.publish_event(
        DraftEvent(
            job_id=job.job_id, target_lang=job.target.code, engine=call.engine.name, text=text
        )
    )
    return True


def _compute_grace_seconds(
    job: TargetJob, engines: Sequence[Engine], calls: dict[EngineName, EngineCall]
) -> float | None:
    """Return the time left to pending engines once Gemini and one other candidate are in."""
    pending_names = [engine.name for engine in engines if engine.name not in calls]
    has_other_candidate = any(
        name is not EngineName.GEMINI and not call.error for name, call in calls.items()
    )
    if not pending_names or EngineName.GEMINI in pending_names or not has_other_candidate:
        return None
    gemini_call = calls.get(EngineName.GEMINI)
    gemini_seconds = gemini_call.duration_seconds if gemini_call else 0.0
    return max(job.settings.engine_grace_period_seconds, gemini_seconds)
