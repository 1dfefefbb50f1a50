import pytest
from sqlmodel import update

from tests.support import get_usage, post_translation
from tests.sync.support import pull_data
from tutti.core.clock import get_utc_now
from tutti.models.user import User

RECEIPT = "fake-receipt:purchase-1:2100-01-01T00:00:00Z"


def post_receipt(client, user, receipt=RECEIPT):
    return client.post("/account/purchases", json={"receipt": receipt}, headers=user.headers)


@pytest.fixture
def expire_plans(database):
    def expire():
        with database.begin_transaction() as session:
            session.exec(update(User).values(plan_expires_at=get_utc_now()))

    return expire


def test_verified_receipt_raises_the_limits(client, user):
    post_receipt(client, user)

    assert get_usage(client, user.headers)["limits"]["targetsPerJob"] == 10


def test_unverified_receipt_is_rejected(client, user):
    assert post_receipt(client, user, "invented").json()["code"] == "purchase_rejected"


def test_receipt_serves_one_account(client, user, other_user):
    post_receipt(client, user)

    assert post_receipt(client, other_user).json()["code"] == "purchase_in_use"


def test_older_receipt_does_not_shorten_the_plan(client, user):
    post_receipt(client, user)

    account = post_receipt(client, user, "fake-receipt:purchase-0:2020-01-01T00:00:00Z").json()

    assert account["planExpiresAt"] == "2100-01-01T00:00:00Z"


def test_lapsed_plan_is_free_again(client, premium_user, expire_plans):
    expire_plans()

    assert post_translation(client, premium_user.headers, engineMode="azure").status_code == 402


def test_lapsed_plan_keeps_its_history(client, premium_user, expire_plans):
    job = post_translation(client, premium_user.headers).json()

    expire_plans()

    assert pull_data(client, premium_user) == [job]
