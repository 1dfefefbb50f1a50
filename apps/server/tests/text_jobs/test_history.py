import asyncio

import pytest
from sqlalchemy.exc import OperationalError

from tests.support import post_translation
from tests.sync.support import build_change, pull_data, push_changes
from tutti.services.text_jobs import runner


def test_job_of_a_signed_in_user_is_stored_whole(client, user):
    job = post_translation(client, user.headers, sourceText="We landed 🎉\nGate 4.").json()

    assert pull_data(client, user) == [job]


def test_failed_job_is_not_stored(client, stub, user):
    stub.set_engine("gemini", mode="blocked")
    post_translation(client, user.headers, engineMode="gemini")

    assert pull_data(client, user) == []


def test_resend_updates_the_same_job(client, user):
    job = post_translation(client, user.headers).json()

    resent_job = post_translation(client, user.headers, jobId=job["id"]).json()

    assert pull_data(client, user) == [resent_job]


def test_failed_resend_keeps_the_good_result(client, stub, user):
    job = post_translation(client, user.headers, engineMode="gemini").json()
    stub.set_engine("gemini", mode="blocked")

    resent_job = post_translation(client, user.headers, jobId=job["id"], engineMode="gemini").json()

    assert resent_job["results"] == job["results"]


def test_resend_with_a_failed_ai_step_keeps_the_combined_result(client, stub, user):
    job = post_translation(client, user.headers).json()
    stub.set_engine("combiner", mode="blocked")

    resent_job = post_translation(client, user.headers, jobId=job["id"]).json()

    assert (resent_job["status"], resent_job["results"]) == ("done", job["results"])


def test_resend_keeps_the_engine_that_the_user_chose(client, user):
    job = post_translation(client, user.headers).json()
    [result] = job["results"]
    gemini_text = result["engineOutputs"][-1]["text"]
    result.update(chosenEngine="gemini", combinedText=gemini_text)
    push_changes(client, user, build_change(job, job["id"], kind="job"))

    [new_result] = post_translation(client, user.headers, jobId=job["id"]).json()["results"]

    assert (new_result["chosenEngine"], new_result["combinedText"]) == ("gemini", gemini_text)


def test_job_that_runs_during_a_data_deletion_is_not_stored(client, user, monkeypatch):
    translate_text = runner.translate_text

    async def translate_after_deletion(*arguments):
        await asyncio.to_thread(client.post, "/account/data-deletion", headers=user.headers)
        return await translate_text(*arguments)

    monkeypatch.setattr(runner, "translate_text", translate_after_deletion)

    post_translation(client, user.headers)

    assert pull_data(client, user) == []


def test_resend_keeps_the_favourite(client, user):
    job = post_translation(client, user.headers).json()
    push_changes(client, user, build_change(job | {"favourite": True}, job["id"], kind="job"))

    assert post_translation(client, user.headers, jobId=job["id"]).json()["favourite"]


@pytest.mark.parametrize("is_guest", [False, True])
def test_job_id_of_another_user_is_refused(client, user, other_user, is_guest):
    job = post_translation(client, user.headers).json()

    response = post_translation(client, None if is_guest else other_user.headers, jobId=job["id"])

    assert response.status_code == 404
    assert pull_data(client, user) == [job]


def test_result_is_returned_unsynced_when_mysql_fails_after_the_engines(client, user, monkeypatch):
    def raise_connection_error(*_):
        raise OperationalError("statement", None, ConnectionError())

    monkeypatch.setattr(runner, "store_job", raise_connection_error)

    job = post_translation(client, user.headers).json()

    assert (job["status"], job["syncedAt"]) == ("done", None)
