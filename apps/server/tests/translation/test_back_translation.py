import pytest

from tests.engines.support import open_stub_engines
from tutti.core.errors import ServiceError
from tutti.core.plans import PLAN_LIMITS, Plan
from tutti.schemas.translation import BackTranslationRequest
from tutti.services.translation.back_translation import translate_back


async def run_back_translation(stub, original_engine):
    request = BackTranslationRequest(
        source_text="¿Dónde está la estación?",
        source_lang="es",
        target_lang="en",
        original_engine=original_engine,
    )
    async with open_stub_engines(stub) as registry:
        return await translate_back(registry, request, PLAN_LIMITS[Plan.FREE].engines)


async def test_text_returns_in_the_original_language(stub):
    assert (await run_back_translation(stub, "combined")).text == "Where is the station?"


@pytest.mark.parametrize(
    ("original_engine", "expected_engine"),
    [("google", "gemini"), ("gemini", "google"), ("combined", "google")],
)
async def test_a_different_engine_translates_back(stub, original_engine, expected_engine):
    assert (await run_back_translation(stub, original_engine)).engine == expected_engine


async def test_original_engine_is_used_when_the_other_output_is_rejected(stub):
    stub.set_engine("gemini", output_text="```Where is the station?```")

    assert (await run_back_translation(stub, "google")).engine == "google"


async def test_failure_of_every_engine_is_an_error(stub):
    for name in ("google", "gemini"):
        stub.set_engine(name, mode="error")

    with pytest.raises(ServiceError) as raised:
        await run_back_translation(stub, "combined")

    assert raised.value.code == "engines_unavailable"
