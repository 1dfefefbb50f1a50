from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest

from tests.support import SOURCE_TEXT, get_usage, post_translation
from tutti.core.plans import PLAN_LIMITS, Plan
from tutti.services.text_jobs.charges import Charge, confirm_charge, refund_charge, reserve_charge
from tutti.services.usage import add_usage, get_current_month, get_usage_counter

LENGTH = len(SOURCE_TEXT)


@pytest.fixture
def send_job(client):
    """Send the same job id on each call."""
    return partial(post_translation, client, jobId=str(uuid4()), engineMode="gemini")


def test_job_is_billed_as_length_times_targets(client):
    post_translation(client, targetLangs=["es", "fr", "de"])

    assert get_usage(client)["chars"] == LENGTH * 3


def test_guests_are_metered_by_install_id(client):
    post_translation(client, {"X-Install-Id": "device-1"})

    assert get_usage(client, {"X-Install-Id": "device-1"})["chars"] == LENGTH
    assert get_usage(client, {"X-Install-Id": "device-2"})["chars"] == 0


def test_failed_job_is_refunded(client, stub, send_job):
    stub.set_engine("gemini", mode="blocked")

    assert send_job().json()["status"] == "failed"
    assert get_usage(client)["chars"] == 0


def test_successful_retry_of_a_refunded_job_is_billed(client, stub, send_job):
    stub.set_engine("gemini", mode="blocked")
    send_job()
    stub.reset()
    send_job()

    assert get_usage(client)["chars"] == LENGTH


@pytest.mark.parametrize(("resend_count", "billed_count"), [(3, 1), (4, 2)])
def test_only_three_resends_are_free(client, send_job, resend_count, billed_count):
    for _ in range(1 + resend_count):
        send_job()

    assert get_usage(client)["chars"] == LENGTH * billed_count


def test_changed_request_under_the_same_id_is_billed(client, send_job):
    send_job()
    send_job(targetLangs=["fr"])

    assert get_usage(client)["chars"] == LENGTH * 2


def test_failed_resend_does_not_refund_a_delivered_job(client, stub, send_job):
    send_job()
    stub.set_engine("gemini", mode="blocked")
    send_job()

    assert get_usage(client)["chars"] == LENGTH


def test_delivery_is_billed_after_a_simultaneous_attempt_was_refunded(database):
    charge = Charge("subject", "hash", "2027-01", character_count=10)
    with database.begin_transaction() as session:
        first_attempt = reserve_charge(session, charge, PLAN_LIMITS[Plan.FREE])
        reserve_charge(session, charge, PLAN_LIMITS[Plan.FREE])
        refund_charge(session, charge, first_attempt)

    with database.begin_transaction() as session:
        confirm_charge(session, charge)

        assert get_usage_counter(session, "subject", "2027-01").chars == 10


def test_fifty_concurrent_jobs_cannot_overspend_the_month(client, database, user):
    with database.begin_transaction() as session:
        add_usage(session, user.id, get_current_month(), chars=50_000 - 10 * LENGTH)

    with ThreadPoolExecutor(50) as executor:
        responses = list(executor.map(lambda _: post_translation(client, user.headers), range(50)))

    assert sorted(response.status_code for response in responses) == [200] * 10 + [402] * 40
    assert get_usage(client, user.headers)["chars"] == 50_000


def test_fifty_concurrent_first_jobs_of_a_guest_are_all_counted(client):
    with ThreadPoolExecutor(50) as executor:
        list(executor.map(lambda _: post_translation(client, engineMode="google"), range(50)))

    assert get_usage(client)["chars"] == 50 * LENGTH


def test_new_install_id_does_not_escape_the_daily_cap(create_client):
    client = create_client(free_characters_per_ip=f"{LENGTH}/day")
    post_translation(client, {"X-Install-Id": "device-1"})

    response = post_translation(client, {"X-Install-Id": "device-2"})

    assert (response.status_code, response.json()["code"]) == (429, "daily_cap_reached")


def test_job_refused_by_the_daily_cap_is_not_billed(create_client):
    client = create_client(free_characters_per_ip="1/day")
    post_translation(client)

    assert get_usage(client)["chars"] == 0


def test_daily_cap_does_not_apply_to_premium(create_client, premium_user):
    client = create_client(free_characters_per_ip="1/day")

    assert post_translation(client, premium_user.headers).status_code == 200
