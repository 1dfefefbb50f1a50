import pytest

from dev.engines import create_stub_engine_settings
from dev.stub.pseudo_translation import pseudo_translate
from tests.documents.segments.support import run_translation
from tutti.core.engine_names import EngineName
from tutti.core.languages import LANGUAGES
from tutti.services.engines.registry import open_engines


@pytest.mark.parametrize("engine_name", EngineName)
async def test_markup_survives_the_vendor_protocol(stub, engine_name):
    segments = ['Pay <g id="0">within 30 days</g><x id="1"/> &amp; keep it.', "Is 1 &lt; 2?"]

    async with open_engines(create_stub_engine_settings(stub.url)) as registry:
        result = await run_translation(registry.get_engines([engine_name]), segments)

    assert result.translations == [pseudo_translate(text, LANGUAGES["de"]) for text in segments]
