"""Builds a target's result from its engine calls."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from tutti.schemas.translation import (
    EngineMode,
    EngineOutput,
    OptionName,
    OutputNotes,
    Tone,
    TranslationResult,
)
from tutti.services.engines.calls import EngineCall
from tutti.services.translation.glossary import find_unapplied_terms
from tutti.services.translation.target_job import TargetJob


def build_result(
    job: TargetJob, calls: Sequence[EngineCall], combiner_call: EngineCall | None = None
) -> TranslationResult:
    """Choose the AI step's output, or else the first successful one of `calls`."""
    engine_outputs = [_build_output(job, call, call.engine.name) for call in calls]
    combiner_output = _build_output(job, combiner_call, "combined") if combiner_call else None
    outputs = [
        output for output in (combiner_output, *engine_outputs) if output and not output.error
    ]
    terms_by_text = find_unapplied_terms(job.options.glossary, (output.text for output in outputs))
    for output in outputs:
        output.unapplied_terms = terms_by_text[output.text]
    result = TranslationResult(
        id=_derive_result_id(job),
        job_id=job.job_id,
        target_lang=job.target.code,
        combined_text="",
        chosen_engine="none",
        engine_outputs=engine_outputs,
        combiner_output=combiner_output,
    )
    return apply_output(result, outputs[0]) if outputs else result


def apply_output(result: TranslationResult, output: EngineOutput) -> TranslationResult:
    """Return `result` with the text and notes of `output`."""
    notes = {name: getattr(output, name) for name in OutputNotes.model_fields}
    return result.model_copy(
        update={**notes, "combined_text": output.text, "chosen_engine": output.engine}
    )


def build_same_language_result(job: TargetJob) -> TranslationResult:
    return TranslationResult(
        id=_derive_result_id(job),
        job_id=job.job_id,
        target_lang=job.target.code,
        combined_text=job.text,
        chosen_engine="same_language",
        engine_outputs=[],
    )


def _derive_result_id(job: TargetJob) -> UUID:
    """A resent job keeps the ids of its results."""
    return uuid5(job.job_id, job.target.code)


def _build_output(job: TargetJob, call: EngineCall, engine: EngineMode) -> EngineOutput:
    if call.error:
        return EngineOutput(engine=engine, text="", ms=call.duration_ms, error=call.error)
    return EngineOutput(
        engine=engine,
        text=call.translation.text,
        ms=call.duration_ms,
        error=None,
        pronunciation=call.translation.pronunciation,
        unapplied_options=_find_unapplied_options(job, call),
    )


def _find_unapplied_options(job: TargetJob, call: EngineCall) -> list[OptionName]:
    option_names: list[OptionName] = []
    if job.options.tone is not Tone.AUTOMATIC:
        option_names.append("tone")
    if job.options.context.strip():
        option_names.append("context")
    return [name for name in option_names if not call.engine.supports_option(name, job.target)]
