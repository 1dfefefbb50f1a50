from collections.abc import Sequence

from tutti.schemas.translation import JobStatus, TranslationResult


def compute_job_status(results: Sequence[TranslationResult]) -> JobStatus:
    """`failed` if every target failed, `partial` if a target, an engine or an AI step did."""
    if all(result.chosen_engine == "none" for result in results):
        return JobStatus.FAILED
    return JobStatus.PARTIAL if any(map(has_failure, results)) else JobStatus.DONE


def has_failure(result: TranslationResult) -> bool:
    outputs = [*result.engine_outputs, result.combiner_output]
    return result.chosen_engine == "none" or any(output and output.error for output in outputs)
