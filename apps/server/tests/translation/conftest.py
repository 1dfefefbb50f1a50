from uuid import uuid4

import pytest

from tests.engines.support import open_stub_engines
from tutti.core.plans import PLAN_LIMITS, Plan
from tutti.schemas.translation import TranslateRequest
from tutti.services.translation.service import translate_text


@pytest.fixture
def events():
    """The events that `run_job` published, in order."""
    return []


@pytest.fixture
def run_job(stub, events):
    """Run a job against the stub. Other keyword arguments are fields of the request."""

    async def call_service(
        text="Where is the station?", targets=("es",), plan=Plan.PREMIUM, overrides=None, **fields
    ):
        fields = {"source_lang": "auto", "engine_mode": "combined", **fields}
        request = TranslateRequest(source_text=text, target_langs=targets, **fields)
        engines = PLAN_LIMITS[plan].engines
        async with open_stub_engines(stub, **(overrides or {})) as registry:
            return await translate_text(registry, request, uuid4(), engines, events.append)

    return call_service


@pytest.fixture
def get_result(run_job):
    """Run a job with one target and return its result."""

    async def call_service(text="Where is the station?", target="es", **arguments):
        return (await run_job(text, [target], **arguments)).results[0]

    return call_service
