import asyncio
from collections.abc import AsyncIterator, Collection, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass

import aiohttp

from tutti.core.engine_names import EngineName
from tutti.core.engine_settings import EngineSettings
from tutti.core.languages import Language
from tutti.services.engines.base import Engine
from tutti.services.engines.language_model_engine import LanguageModelEngine
from tutti.services.engines.metrics import COMBINER_LABEL
from tutti.services.engines.providers.amazon import AmazonEngine
from tutti.services.engines.providers.azure import AzureEngine
from tutti.services.engines.providers.gemini import GeminiEngine
from tutti.services.engines.providers.google import GoogleEngine
from tutti.services.engines.providers.qianfan import QianfanEngine
from tutti.services.engines.transport import Transport
from tutti.services.engines.vendor_engine import VendorEngine

# In fallback order.
_ENGINE_CLASSES: Sequence[type[VendorEngine]] = (
    GoogleEngine,
    AzureEngine,
    AmazonEngine,
    GeminiEngine,
    QianfanEngine,
)


@dataclass(frozen=True, slots=True)
class EngineRegistry:
    """The configured engines of one event loop, in fallback order."""

    settings: EngineSettings
    engines: Sequence[Engine]
    combiner: LanguageModelEngine | None = None

    @property
    def configured_names(self) -> list[EngineName]:
        return [engine.name for engine in self.engines]

    def get_engines(self, names: Collection[EngineName]) -> list[Engine]:
        """Return the configured engines among `names`, in fallback order."""
        return [engine for engine in self.engines if engine.name in names]


def get_configured_engine_names(settings: EngineSettings) -> list[EngineName]:
    return [engine.name for engine in _ENGINE_CLASSES if engine.get_secret(settings)]


def get_supporting_engine_names(language: Language) -> list[EngineName]:
    return [engine.name for engine in _ENGINE_CLASSES if engine.supports_language(language)]


@asynccontextmanager
async def open_engines(settings: EngineSettings) -> AsyncIterator[EngineRegistry]:
    """Create the configured engines on one connection pool, which closes on exit."""
    names = get_configured_engine_names(settings)
    semaphores = {name: asyncio.Semaphore(settings.get_max_concurrency(name)) for name in names}
    # The semaphores bound the connections; a shared limit would let a hung engine block the rest.
    connector = aiohttp.TCPConnector(limit=0, keepalive_timeout=60, ttl_dns_cache=60)
    async with aiohttp.ClientSession(
        connector=connector, cookie_jar=aiohttp.DummyCookieJar(), timeout=aiohttp.ClientTimeout()
    ) as session:
        engines = [
            engine(settings, Transport(session, settings, semaphores[engine.name], engine.name))
            for engine in _ENGINE_CLASSES
            if engine.name in names
        ]
        combiner = None
        if EngineName.GEMINI in names:
            transport = Transport(session, settings, semaphores[EngineName.GEMINI], COMBINER_LABEL)
            model = settings.gemini_combiner_model or settings.gemini_model
            combiner = GeminiEngine(settings.model_copy(update={"gemini_model": model}), transport)
        yield EngineRegistry(settings, engines, combiner)
