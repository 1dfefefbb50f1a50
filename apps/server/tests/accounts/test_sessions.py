from sqlmodel import update

from tests.support import dump_database, post_translation
from tutti.core.clock import get_utc_now
from tutti.models.tokens import SessionToken


def test_session_token_is_stored_hashed(database, user):
    assert user.token not in dump_database(database)


def test_sign_out_revokes_the_session_at_once(client, user):
    client.post("/auth/sign-out", headers=user.headers)

    assert client.get("/account", headers=user.headers).json()["code"] == "unauthenticated"


def test_sign_out_leaves_other_devices_signed_in(client, user, sign_in):
    second_device = sign_in(user.email)

    client.post("/auth/sign-out", headers=user.headers).raise_for_status()

    assert client.get("/account", headers=second_device.headers).status_code == 200


def test_expired_session_is_refused(client, database, user):
    with database.begin_transaction() as session:
        session.exec(update(SessionToken).values(expires_at=get_utc_now()))

    assert client.get("/account", headers=user.headers).status_code == 401


def test_unknown_token_is_not_treated_as_a_guest(client):
    assert post_translation(client, {"Authorization": "Bearer unknown"}).status_code == 401


def test_crash_report_setting_is_kept(client, user):
    client.patch("/account", json={"crashReportsOn": False}, headers=user.headers)

    assert client.get("/account", headers=user.headers).json()["crashReportsOn"] is False
