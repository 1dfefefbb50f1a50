import pytest

from tests.engines.support import open_stub_engines
from tutti.core.languages import LANGUAGES, get_source_language
from tutti.services.engines.base import TranslationOptions
from tutti.services.engines.errors import EngineError


@pytest.fixture
def translate_text(stub):
    """Call one adapter against the stub. Other keyword arguments override settings."""

    async def call_engine(name, text="The shop is open.", source="auto", target="fr", **overrides):
        async with open_stub_engines(stub, **overrides) as registry:
            [engine] = registry.get_engines([name])
            languages = get_source_language(source), LANGUAGES[target]
            return await engine.translate_text(text, *languages, TranslationOptions())

    return call_engine


@pytest.fixture
def translate_segments(stub):
    """Translate document segments into German with one adapter."""

    async def call_engine(name, segments):
        async with open_stub_engines(stub) as registry:
            [engine] = registry.get_engines([name])
            return await engine.translate_segments(
                segments, None, LANGUAGES["de"], TranslationOptions()
            )

    return call_engine


@pytest.fixture
def get_error_category(translate_text):
    async def call_engine(name, **arguments):
        with pytest.raises(EngineError) as raised:
            await translate_text(name, **arguments)
        return raised.value.category

    return call_engine
