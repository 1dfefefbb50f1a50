from datetime import timedelta

import pytest
from sqlmodel import select

from tests.support import dump_database, get_usage, post_translation
from tests.sync.support import build_change, build_preset, pull_data, pull_page, push_changes
from tutti.core.clock import get_utc_now
from tutti.models.tokens import SessionToken, SignInToken
from tutti.models.usage import JobCharge, UsageCounter
from tutti.services import retention
from tutti.services.usage import add_usage, get_current_month

STORED_WORDS = ["station", "Holiday", "Acme"]


@pytest.fixture
def active_user(client, premium_user):
    """A user with a job, a preset, a glossary term and an unused sign-in link."""
    post_translation(client, premium_user.headers).raise_for_status()
    term = build_change({"term": "Acme", "translations": {}}, kind="glossary_term")
    push_changes(client, premium_user, build_change(build_preset("Holiday")), term)
    client.post("/auth/request", json={"email": premium_user.email}).raise_for_status()
    return premium_user


def erase_data(client, user):
    client.post("/account/data-deletion", headers=user.headers).raise_for_status()


def test_account_deletion_leaves_nothing_of_the_user(client, database, active_user):
    client.delete("/account", headers=active_user.headers)

    rows = dump_database(database)
    values = [active_user.id, active_user.email, *STORED_WORDS]
    assert [value for value in values if value in rows] == []


def test_other_device_is_told_that_the_account_was_deleted(client, user, sign_in):
    second_device = sign_in(user.email)
    client.delete("/account", headers=user.headers)

    response = client.get("/sync/pull", headers=second_device.headers)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_deletions_leave_other_users_alone(client, active_user, other_user):
    stored_data = pull_data(client, active_user)
    push_changes(client, other_user, build_change(build_preset()))

    erase_data(client, other_user)
    client.delete("/account", headers=other_user.headers).raise_for_status()

    assert pull_data(client, active_user) == stored_data


def test_data_deletion_erases_all_text(client, database, active_user):
    erase_data(client, active_user)

    rows = dump_database(database)
    assert [word for word in STORED_WORDS if word in rows] == []


def test_data_deletion_keeps_the_plan_and_usage(client, active_user):
    usage = get_usage(client, active_user.headers)

    erase_data(client, active_user)

    assert get_usage(client, active_user.headers) == usage


def test_data_deletion_reaches_devices_as_tombstones(client, active_user):
    revision = pull_page(client, active_user)["revision"]

    erase_data(client, active_user)

    assert pull_data(client, active_user, revision) == [None] * 3


def test_offline_edit_from_before_a_data_deletion_is_erased(client, user):
    erase_data(client, user)

    result = push_changes(client, user, build_change(build_preset(), age_seconds=600))

    assert [change["data"] for change in result["newerChanges"]] == [None]


def test_edit_after_a_data_deletion_is_kept(client, user):
    erase_data(client, user)

    push_changes(client, user, build_change(build_preset()))

    assert pull_data(client, user) == [build_preset()]


@pytest.mark.usefixtures("active_user")
@pytest.mark.parametrize(("age_days", "row_count"), [(0, 1), (400, 0)])
def test_cleanup_removes_only_expired_rows(database, monkeypatch, age_days, row_count):
    monkeypatch.setattr(retention, "get_utc_now", lambda: get_utc_now() + timedelta(days=age_days))
    models = [SignInToken, SessionToken, JobCharge, UsageCounter]

    with database.begin_transaction() as session:
        retention.delete_expired_rows(session)

        assert [len(session.exec(select(model)).all()) for model in models] == [row_count] * 4


def test_cleanup_removes_a_counter_written_after_the_account_deletion(client, database, user):
    client.delete("/account", headers=user.headers)

    with database.begin_transaction() as session:
        add_usage(session, user.id, get_current_month(), chars=1)
        retention.delete_expired_rows(session)

    assert user.id not in dump_database(database)


def test_cleanup_keeps_the_counter_of_a_guest(client, database):
    post_translation(client, sourceText="Hello")

    with database.begin_transaction() as session:
        retention.delete_expired_rows(session)

    assert get_usage(client)["chars"] == 5
