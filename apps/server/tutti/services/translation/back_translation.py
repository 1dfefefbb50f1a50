from collections.abc import Collection
from uuid import uuid4

from tutti.core.engine_names import EngineName
from tutti.core.errors import ErrorCode, ServiceError
from tutti.schemas.translation import BackTranslation, BackTranslationRequest, TranslateRequest
from tutti.services.engines.registry import EngineRegistry
from tutti.services.translation.service import translate_text


async def translate_back(
    registry: EngineRegistry,
    request: BackTranslationRequest,
    allowed_engines: Collection[EngineName],
) -> BackTranslation:
    """Return the first engine's translation that succeeds, or raise ServiceError.

    The engine that wrote the text is tried last, because it tends to reverse its own mistakes.
    """
    is_combined = request.original_engine == "combined"
    original_engine = EngineName.GEMINI if is_combined else request.original_engine
    engines = registry.get_engines(allowed_engines)
    for engine in sorted(engines, key=lambda engine: engine.name == original_engine):
        engine_request = TranslateRequest(
            source_text=request.source_text,
            source_lang=request.source_lang,
            target_langs=[request.target_lang],
            engine_mode=engine.name,
        )
        outcome = await translate_text(
            registry, engine_request, uuid4(), allowed_engines, publish_event=lambda event: None
        )
        if text := outcome.results[0].combined_text:
            return BackTranslation(text=text, engine=engine.name)
    raise ServiceError(ErrorCode.ENGINES_UNAVAILABLE, "no engine returned a back-translation")
