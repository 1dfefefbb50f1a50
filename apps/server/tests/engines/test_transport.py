import asyncio
import socket
import traceback

import pytest

from dev.stub.credentials import STUB_API_KEY
from tests.engines.support import build_timeout_overrides, get_metric_value, open_stub_engines
from tutti.core.languages import LANGUAGES
from tutti.services.engines.base import TranslationOptions
from tutti.services.engines.concurrency import gather_results
from tutti.services.engines.errors import EngineError


async def test_transient_error_is_retried(stub, translate_text):
    stub.queue_response("google", 503, {})

    assert (await translate_text("google", "Hello")).text == "Bonjour"


@pytest.mark.parametrize(
    ("mode", "expected_attempt_count"),
    [("error", 3), ("rate_limited", 3), ("truncated", 2), ("blocked", 1)],
)
async def test_attempts_are_bounded(stub, get_error_category, mode, expected_attempt_count):
    stub.set_engine("google", mode=mode)

    await get_error_category("google")

    assert len(stub.get_requests("google")) == expected_attempt_count


async def test_splitting_after_truncation_is_bounded(stub, get_error_category):
    stub.set_engine("gemini", mode="truncated")

    await get_error_category("gemini", text="The shop is open. " * 250)

    assert len(stub.get_requests("gemini")) <= 15


async def test_hung_engine_times_out(stub, get_error_category):
    stub.set_engine("google", mode="timeout")

    assert await get_error_category("google", **build_timeout_overrides(0.1)) == "timeout"


@pytest.mark.parametrize(
    ("name", "body", "headers"),
    [
        ("azure", {}, {"Retry-After": "600"}),
        ("gemini", {"error": {"details": [{"retryDelay": "59.5s"}]}}, {}),
    ],
)
async def test_delay_hint_past_the_deadline_fails_at_once(
    stub, get_error_category, name, body, headers
):
    stub.queue_response(name, 429, body, headers)

    assert await get_error_category(name) == "rate_limited"


async def test_refused_connection_is_unavailable(get_error_category):
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        base_url = f"http://127.0.0.1:{unused_socket.getsockname()[1]}"

        assert await get_error_category("google", google_base_url=base_url) == "unavailable"


async def test_redirect_is_not_followed(stub, get_error_category):
    stub.queue_response("google", 307, {}, {"Location": f"{stub.url}/language/translate/v2"})

    assert await get_error_category("google") == "invalid_request"


async def test_engine_at_its_concurrency_bound_does_not_block_another(stub):
    stub.set_engine("amazon", mode="timeout")
    stub.set_engine("google", latency_ms=100)
    arguments = ("Hello", None, LANGUAGES["fr"], TranslationOptions())
    async with open_stub_engines(stub, amazon_max_concurrency=2) as registry:
        google, amazon = registry.get_engines(["google", "amazon"])
        calls = (amazon.translate_text(*arguments) for _ in range(5))
        hung_task = asyncio.create_task(gather_results(calls))
        await google.translate_text(*arguments)
        hung_task.cancel()
        await asyncio.wait([hung_task])

    assert len(stub.get_requests("amazon")) == 2


@pytest.mark.parametrize("status", [200, 400])
async def test_failure_reveals_no_vendor_text(stub, translate_text, caplog, status):
    vendor_message = f"Cannot translate with {STUB_API_KEY}"
    for _ in range(2):
        stub.queue_response("google", status, {"error": {"message": vendor_message}})

    with pytest.raises(EngineError) as raised:
        await translate_text("google")

    assert STUB_API_KEY not in caplog.text + "".join(traceback.format_exception(raised.value))


@pytest.mark.parametrize(
    ("metric_name", "expected_increase"),
    [("tutti_engine_characters_total", 5), ("tutti_engine_latency_seconds_count", 1)],
)
async def test_successful_call_is_measured(translate_text, metric_name, expected_increase):
    initial_value = get_metric_value(metric_name, engine="azure")

    await translate_text("azure", "Hello")

    assert get_metric_value(metric_name, engine="azure") - initial_value == expected_increase


async def test_failed_call_is_counted_once_by_category(stub, get_error_category):
    labels = {"engine": "azure", "category": "unavailable"}
    initial_count = get_metric_value("tutti_engine_errors_total", **labels)
    stub.set_engine("azure", mode="error")

    await get_error_category("azure")

    assert get_metric_value("tutti_engine_errors_total", **labels) == initial_count + 1


async def test_gather_results_awaits_the_cleanup_of_cancelled_tasks():
    cleanup_event = asyncio.Event()

    async def wait_until_cancelled():
        try:
            await asyncio.Event().wait()
        finally:
            await asyncio.sleep(0.01)
            cleanup_event.set()

    async def raise_error():
        raise KeyError

    with pytest.raises(KeyError):
        await gather_results([wait_until_cancelled(), raise_error()])

    assert cleanup_event.is_set()
