"""The AI step of Combined mode."""

from collections.abc import Sequence

from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.services.engines.calls import EngineCall, record_call
from tutti.services.engines.language_model_engine import LanguageModelEngine
from tutti.services.engines.metrics import COMBINED_RESULTS, COMBINER_LABEL
from tutti.services.translation.fan_out import validate_call
from tutti.services.translation.target_job import TargetJob

# After one of these on its own candidate, the combiner's vendor would fail the same way again.
_RECURRING_CATEGORIES = frozenset(
    {
        Category.TIMEOUT,
        Category.CONTENT_BLOCKED,
        Category.OUTPUT_TRUNCATED,
        Category.UNSUPPORTED_LANGUAGE,
        Category.AUTHENTICATION_FAILED,
        Category.QUOTA_EXHAUSTED,
    }
)


async def call_combiner(
    job: TargetJob, combiner: LanguageModelEngine, calls: Sequence[EngineCall]
) -> EngineCall | None:
    """Return the validated call of the AI step, or None when it is not tried."""
    candidates = [call.translation.text for call in calls if not call.error]
    is_failure_expected = any(
        call.engine.name is combiner.name and call.error in _RECURRING_CATEGORIES for call in calls
    )
    if not candidates or is_failure_expected:
        COMBINED_RESULTS.labels("fallback" if candidates else "failed").inc()
        return None
    operation = combiner.combine_candidates(
        job.text, candidates, job.source.selected_language, job.target, job.options
    )
    call = await record_call(combiner, operation, job.timeout_seconds)
    call = validate_call(job, call, candidates, COMBINER_LABEL)
    COMBINED_RESULTS.labels("fallback" if call.error else "combined").inc()
    return call
