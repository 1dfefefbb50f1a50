import re

import pytest

from dev.stub.pseudo_translation import pseudo_translate
from tests.engines.support import ALL_ENGINES, build_timeout_overrides, get_metric_value, get_prompt
from tests.translation.support import get_engine_names, get_errors, get_output
from tutti.core.errors import ServiceError
from tutti.core.languages import LANGUAGES
from tutti.core.plans import Plan
from tutti.services.translation.status import compute_job_status

TEN_TARGETS = ["en", "es", "fr", "de", "it", "ru", "ar", "hi", "ko", "zh-Hans"]
NUMBERED_SENTENCES = " ".join(f"This is sentence {number}." for number in range(1, 101))


def find_numbers(text):
    return [int(number) for number in re.findall("[0-9]+", text)]


async def test_each_target_gets_a_combined_result_in_order(run_job):
    outcome = await run_job(targets=["es", "fr", "de"])

    assert [(result.chosen_engine, result.combined_text) for result in outcome.results] == [
        ("combined", "¿Dónde está la estación?"),
        ("combined", "Où est la gare ?"),
        ("combined", "Wo ist der Bahnhof?"),
    ]


async def test_result_is_the_combiners_own_wording(stub, get_result):
    stub.set_engine("combiner", output_text="¿Por dónde se va a la estación?")

    assert (await get_result()).combined_text == "¿Por dónde se va a la estación?"


async def test_combiner_gets_unnamed_candidates_without_duplicates(stub, get_result):
    await get_result()

    _, message = get_prompt(stub, "combiner")
    assert message["candidates"] == ["¿Dónde está la estación?", "¿Dónde queda la estación?"]


@pytest.mark.parametrize(
    "text",
    [
        "It's the hotel's \"R&D\" room. Type &amp; here.",
        " Bring:\n- milk\n- eggs\n\nThanks\n",
        "We landed 🎉 Meet us at gate 4.",
    ],
    ids=["entities", "line breaks", "emoji"],
)
async def test_result_keeps_everything_but_the_words(get_result, text):
    result = await get_result(text)

    assert result.combiner_output.text == pseudo_translate(text, LANGUAGES["es"])


async def test_largest_job_returns_every_sentence_in_order_from_every_engine(run_job):
    numbers = list(range(1_000, 2_000))
    text = "".join(f"駅はどこか{number}。" for number in numbers)

    outcome = await run_job(text, TEN_TARGETS)

    for result in outcome.results:
        for output in [*result.engine_outputs, result.combiner_output]:
            assert find_numbers(output.text) == numbers


@pytest.mark.parametrize("engine_mode", ["combined", "gemini"])
async def test_model_that_stops_early_loses_no_sentence(stub, get_result, engine_mode):
    for name in ("gemini", "combiner"):
        stub.set_engine(name, max_output_length=1_000)

    result = await get_result(NUMBERED_SENTENCES, engine_mode=engine_mode)

    assert find_numbers(result.combined_text) == list(range(1, 101))


async def test_free_plan_uses_google_and_gemini(get_result):
    assert get_engine_names(await get_result(plan=Plan.FREE)) == ["google", "gemini"]


async def test_engine_without_a_key_or_the_language_is_skipped(get_result):
    result = await get_result(target="bo", overrides={"qianfan_api_key": None})

    assert get_engine_names(result) == ["azure", "gemini"]


async def test_failed_engine_shows_its_error_beside_the_result(stub, get_result):
    stub.set_engine("azure", mode="error")

    result = await get_result()

    assert (result.chosen_engine, get_errors(result)) == ("combined", {"azure": "unavailable"})


@pytest.mark.parametrize(
    ("failing_engines", "expected_status"),
    [([], "done"), (["azure"], "partial"), (["combiner"], "partial"), (ALL_ENGINES, "failed")],
)
async def test_job_status(stub, get_result, failing_engines, expected_status):
    for name in failing_engines:
        stub.set_engine(name, mode="error")

    assert compute_job_status([await get_result()]) == expected_status


async def test_one_failed_target_makes_the_job_partial(run_job):
    outcome = await run_job(targets=["es", "bo"], engine_mode="google")

    assert compute_job_status(outcome.results) == "partial"


@pytest.mark.parametrize("mode", ["error", "rate_limited", "blocked", "truncated"])
async def test_failed_combiner_falls_back_to_google(stub, get_result, mode):
    stub.set_engine("combiner", mode=mode)

    result = await get_result()

    assert result.chosen_engine == "google"
    assert result.combined_text == get_output(result, "google").text


@pytest.mark.parametrize("failed_count", range(1, 5))
async def test_fallback_follows_the_engine_order(stub, get_result, failed_count):
    for name in ["combiner", *ALL_ENGINES[:failed_count]]:
        stub.set_engine(name, mode="error")

    assert (await get_result()).chosen_engine == ALL_ENGINES[failed_count]


async def test_fallback_is_counted(stub, get_result):
    initial_count = get_metric_value("tutti_combined_results_total", outcome="fallback")
    stub.set_engine("combiner", mode="blocked")

    await get_result()

    assert get_metric_value("tutti_combined_results_total", outcome="fallback") == initial_count + 1


async def test_safety_block_shows_an_error_and_gives_googles_text(stub, get_result):
    stub.set_engine("gemini", mode="blocked")

    result = await get_result()

    assert (result.chosen_engine, get_errors(result)) == ("google", {"gemini": "content_blocked"})


async def test_combiner_timeout_falls_back_to_google(stub, get_result):
    stub.set_engine("combiner", mode="timeout")

    result = await get_result(overrides=build_timeout_overrides(1.5))

    assert (result.chosen_engine, result.combiner_output.error) == ("google", "timeout")


async def test_combiner_is_not_tried_after_gemini_times_out(stub, get_result):
    stub.set_engine("gemini", mode="timeout")

    result = await get_result(overrides=build_timeout_overrides(1.5))

    assert (result.chosen_engine, stub.get_requests("combiner")) == ("google", [])


async def test_hung_engine_is_cancelled_after_the_grace_period(stub, get_result):
    stub.set_engine("qianfan", mode="timeout")
    overrides = {"engine_grace_period_seconds": 0.05, **build_timeout_overrides(60)}

    result = await get_result(overrides=overrides)

    # Its own timeout would have caused a second request.
    assert (get_errors(result)["qianfan"], len(stub.get_requests("qianfan"))) == ("timeout", 1)


async def test_grace_period_does_not_start_before_gemini_replies(stub, get_result):
    stub.set_engine("gemini", latency_ms=200)

    result = await get_result(overrides={"engine_grace_period_seconds": 0.001})

    assert get_errors(result) == {}


async def test_first_candidate_is_published_as_a_draft_before_the_result(stub, get_result, events):
    stub.set_engine("google", latency_ms=300)

    result = await get_result(plan=Plan.FREE)

    draft_event, result_event = events
    assert (draft_event.engine, draft_event.text) == ("gemini", "¿Dónde queda la estación?")
    assert result_event.result == result


@pytest.mark.parametrize("name", ALL_ENGINES)
async def test_single_engine_mode_calls_only_that_engine(stub, get_result, name):
    result = await get_result(engine_mode=name)

    assert (
        [request["engine"] for request in stub.get_requests()] == [result.chosen_engine] == [name]
    )


async def test_single_engine_without_the_language_says_so(get_result):
    result = await get_result(target="bo", engine_mode="google")

    assert (result.chosen_engine, get_errors(result)) == (
        "none",
        {"google": "unsupported_language"},
    )


async def test_single_engine_without_a_key_is_refused(get_result):
    with pytest.raises(ServiceError) as raised:
        await get_result(engine_mode="azure", overrides={"azure_api_key": None})

    assert raised.value.code == "engine_not_configured"
