"""Translates one text into every target of a job."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from tutti.core.engine_names import EngineName
from tutti.core.errors import ErrorCode, ServiceError
from tutti.core.languages import LANGUAGES, get_source_language
from tutti.schemas.events import ResultEvent
from tutti.schemas.translation import EngineErrorCategory as Category
from tutti.schemas.translation import EngineMode, TranslateRequest, TranslationResult
from tutti.services.engines.base import Engine, TranslationOptions
from tutti.services.engines.calls import EngineCall
from tutti.services.engines.concurrency import gather_results
from tutti.services.engines.language_model_engine import LanguageModelEngine
from tutti.services.engines.registry import EngineRegistry
from tutti.services.translation.combiner import call_combiner
from tutti.services.translation.detection import SourceLanguage
from tutti.services.translation.fan_out import call_engines
from tutti.services.translation.glossary import find_terms, resolve_terms
from tutti.services.translation.results import build_result, build_same_language_result
from tutti.services.translation.target_job import PublishEvent, TargetJob
from tutti.services.translation.validation import OutputValidator


@dataclass(frozen=True, slots=True)
class TranslationOutcome:
    detected_lang: str | None
    results: list[TranslationResult]


async def translate_text(
    registry: EngineRegistry,
    request: TranslateRequest,
    job_id: UUID,
    allowed_engines: Collection[EngineName],
    publish_event: PublishEvent,
) -> TranslationOutcome:
    """Return one result per target, in order, and publish drafts and results as they arrive.

    An engine's failure becomes part of a result. Raises ServiceError when none of
    `allowed_engines` is configured for `request.engine_mode`.
    """
    engines = select_engines(registry, request.engine_mode, allowed_engines)
    combiner = registry.combiner if request.engine_mode == "combined" else None
    source = SourceLanguage(request.source_text, get_source_language(request.source_lang))
    validator = OutputValidator(request.source_text)
    terms = find_terms(request.glossary, request.source_text)

    async def translate_and_publish(target_code: str) -> TranslationResult:
        target = LANGUAGES[target_code]
        job = TargetJob(
            job_id=job_id,
            text=request.source_text,
            source=source,
            target=target,
            options=TranslationOptions(request.tone, request.context, resolve_terms(terms, target)),
            settings=registry.settings,
            validator=validator,
            publish_event=publish_event,
        )
        result = await _translate_target(job, engines, combiner)
        publish_event(ResultEvent(job_id=job_id, detected_lang=source.detected_code, result=result))
        return result

    results = await gather_results(map(translate_and_publish, request.target_langs))
    return TranslationOutcome(source.detected_code, results)


def select_engines(
    registry: EngineRegistry, engine_mode: EngineMode, allowed_engines: Collection[EngineName]
) -> list[Engine]:
    names = [name for name in allowed_engines if engine_mode in ("combined", name)]
    engines = registry.get_engines(names)
    if not engines:
        message = f"no engine of the plan is configured for engine_mode={engine_mode}"
        raise ServiceError(ErrorCode.ENGINE_NOT_CONFIGURED, message)
    return engines


async def _translate_target(
    job: TargetJob, engines: Sequence[Engine], combiner: LanguageModelEngine | None
) -> TranslationResult:
    if job.source.is_same_language(job.target):
        return build_same_language_result(job)
    source = job.source.selected_language
    capable_engines = [
        engine for engine in engines if engine.supports_languages(source, job.target)
    ]
    if not capable_engines:
        calls = [EngineCall(engine, 0, error=Category.UNSUPPORTED_LANGUAGE) for engine in engines]
        return build_result(job, calls)

    calls = await call_engines(job, capable_engines)
    if job.source.is_same_language(job.target):
        return build_same_language_result(job)
    calls = [call for call in calls if not _lacks_detected_language(job, call)] or calls
    combiner_call = await call_combiner(job, combiner, calls) if combiner else None
    result = build_result(job, calls, combiner_call)
    # An unchanged text confirms a variant that detection alone could not establish.
    if job.source.detected_code == job.target.code and result.combined_text == job.text:
        return build_same_language_result(job)
    return result


def _lacks_detected_language(job: TargetJob, call: EngineCall) -> bool:
    is_supported = call.engine.supports_languages(job.source.language, job.target)
    return call.error is Category.UNSUPPORTED_LANGUAGE and not is_supported
