from dataclasses import dataclass

from tutti.core.languages import LANGUAGES
from tutti.schemas.translation import EngineErrorCategory
from tutti.services.engines.base import Engine, TranslationOptions
from tutti.services.engines.calls import record_call
from tutti.services.engines.concurrency import gather_results
from tutti.services.engines.metrics import COMBINER_LABEL
from tutti.services.engines.registry import EngineRegistry

_SAMPLE_TEXT = "The shop is open."


@dataclass(frozen=True, slots=True)
class EngineCheck:
    engine: str
    text: str
    ms: int
    error: EngineErrorCategory | None


async def check_engines(registry: EngineRegistry) -> list[EngineCheck]:
    """Translate one sentence with each configured engine, and with a separate combiner model.

    The source language is detected, because Amazon needs another permission for that.
    """
    engines: dict[str, Engine] = {engine.name: engine for engine in registry.engines}
    if registry.combiner and registry.settings.gemini_combiner_model:
        engines[COMBINER_LABEL] = registry.combiner
    timeout_seconds = registry.settings.compute_timeout_seconds(len(_SAMPLE_TEXT))

    async def check_engine(label: str, engine: Engine) -> EngineCheck:
        operation = engine.translate_text(_SAMPLE_TEXT, None, LANGUAGES["fr"], TranslationOptions())
        call = await record_call(engine, operation, timeout_seconds)
        return EngineCheck(label, call.translation.text, call.duration_ms, call.error)

    return await gather_results(check_engine(label, engine) for label, engine in engines.items())
