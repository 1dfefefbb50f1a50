"""Merges a resent job with its stored attempt, so that a resend never makes a result worse."""

from tutti.schemas.translation import TranslationJob, TranslationResult
from tutti.services.translation.results import apply_output
from tutti.services.translation.status import compute_job_status, has_failure

_INPUT_FIELD_NAMES = {"source_text", "source_lang", "engine_mode", "tone", "context"}


def merge_attempts(stored_job: TranslationJob, new_job: TranslationJob) -> TranslationJob:
    results = new_job.results
    detected_lang = new_job.detected_lang
    if stored_job.source_text == new_job.source_text:
        is_same_input = _dump_input(stored_job) == _dump_input(new_job)
        stored_results = {result.target_lang: result for result in stored_job.results}
        results = [
            _merge_results(stored_results.get(result.target_lang), result, is_same_input)
            for result in results
        ]
        if stored_job.source_lang == new_job.source_lang:
            detected_lang = detected_lang or stored_job.detected_lang
    return new_job.model_copy(
        update={
            "results": results,
            "status": compute_job_status(results),
            "detected_lang": detected_lang,
            "favourite": stored_job.favourite,
            "created_at": stored_job.created_at,
        }
    )


def _dump_input(job: TranslationJob) -> dict[str, object]:
    return job.model_dump(include=_INPUT_FIELD_NAMES)


def _merge_results(
    stored: TranslationResult | None, new: TranslationResult, is_same_input: bool
) -> TranslationResult:
    if stored is None or not stored.combined_text:
        return new
    if not new.combined_text:
        return stored
    if not is_same_input:
        return new
    if has_failure(new) and not has_failure(stored):
        return stored
    if not _was_chosen_by_user(stored):
        return new
    for output in new.engine_outputs:
        if output.engine == stored.chosen_engine and not output.error:
            return apply_output(new, output)
    return stored


def _was_chosen_by_user(result: TranslationResult) -> bool:
    """The server always chooses a successful AI step, so another choice is "Use this one"."""
    combiner_output = result.combiner_output
    has_combined_text = combiner_output is not None and not combiner_output.error
    return has_combined_text and result.chosen_engine != "combined"
