from uuid import uuid4

import pytest

from tests.support import SOURCE_TEXT, dump_database, get_usage, post_translation


def test_results_follow_the_order_of_the_targets(client):
    job = post_translation(client, targetLangs=["de", "es", "fr"]).json()

    assert job["status"] == "done"
    assert [result["targetLang"] for result in job["results"]] == ["de", "es", "fr"]


def test_job_keeps_the_client_id(client):
    job_id = str(uuid4())

    assert post_translation(client, jobId=job_id).json()["id"] == job_id


def test_job_keeps_its_tone_and_context(client):
    job = post_translation(client, tone="formal", context="At a hotel").json()

    assert (job["tone"], job["context"]) == ("formal", "At a hotel")


def test_free_plan_uses_google_and_gemini(client):
    [result] = post_translation(client).json()["results"]

    assert [output["engine"] for output in result["engineOutputs"]] == ["google", "gemini"]


def test_premium_plan_uses_five_engines(client, premium_user):
    [result] = post_translation(client, premium_user.headers).json()["results"]

    assert len(result["engineOutputs"]) == 5


def test_one_failed_engine_makes_the_job_partial(client, stub, premium_user):
    stub.set_engine("azure", mode="error")

    assert post_translation(client, premium_user.headers).json()["status"] == "partial"


def test_guest_text_is_not_stored(client, database):
    post_translation(client, {"X-Install-Id": "device-1"})

    assert "station" not in dump_database(database)


@pytest.mark.parametrize(
    ("fields", "limit_name"),
    [
        ({"targetLangs": ["es", "fr", "de", "it"]}, "targets_per_job"),
        ({"sourceText": "a" * 2001}, "characters_per_job"),
        ({"engineMode": "azure"}, "engines"),
    ],
)
def test_free_plan_limit_is_refused_by_name(client, fields, limit_name):
    response = post_translation(client, **fields)

    assert (response.status_code, response.json()["limitName"]) == (402, limit_name)


def test_emoji_counts_as_one_character(client):
    post_translation(client, sourceText="a" * 1999 + "😀")

    assert get_usage(client)["chars"] == 2000


def test_engine_without_a_key_cannot_be_selected(create_client):
    client = create_client(engine_overrides={"google_api_key": None})

    assert post_translation(client, engineMode="google").json()["code"] == "engine_not_configured"


def test_job_past_the_concurrency_limit_is_refused(create_client):
    response = post_translation(create_client(max_concurrent_text_jobs=0))

    assert (response.status_code, response.json()["code"]) == (503, "overloaded")


@pytest.mark.parametrize(
    "fields",
    [
        {"sourceText": " \n"},
        {"targetLangs": []},
        {"targetLangs": ["xx"]},
        {"targetLangs": ["es", "es"]},
        {"sourceLang": "xx"},
        {"context": SOURCE_TEXT * 100},
    ],
)
def test_invalid_request_is_refused(client, fields):
    response = post_translation(client, **fields)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
