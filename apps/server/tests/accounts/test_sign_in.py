import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from itsdangerous import TimestampSigner

from dev.processes import find_free_port
from tests.support import dump_database
from tutti.services.mail import build_email


@pytest.fixture
def request_token(client, stub):
    def request(email="ana@example.com"):
        request_link(client, email).raise_for_status()
        return stub.get_emails()[0]["link"].split("token=")[1]

    return request


def request_link(client, email):
    return client.post("/auth/request", json={"email": email})


def verify_token(client, token):
    return client.post("/auth/verify", json={"token": token})


def test_emailed_link_starts_a_session(client, request_token):
    session_token = verify_token(client, request_token()).json()["sessionToken"]

    account = client.get("/account", headers={"Authorization": f"Bearer {session_token}"}).json()

    assert account["email"] == "ana@example.com"


def test_link_works_once_for_simultaneous_requests(client, request_token):
    token = request_token()

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: verify_token(client, token), range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


def test_link_expires_after_fifteen_minutes(client, request_token, monkeypatch):
    token = request_token()
    monkeypatch.setattr(TimestampSigner, "get_timestamp", lambda _: int(time.time()) + 15 * 60 + 1)

    assert verify_token(client, token).json()["code"] == "link_expired"


def test_altered_token_is_refused(client, request_token):
    assert verify_token(client, "x" + request_token()).json()["code"] == "link_invalid"


def test_fetching_the_link_does_not_use_it(client, stub, request_token):
    token = request_token()

    assert "tutti://sign-in" in client.get(stub.get_emails()[0]["link"]).text
    assert verify_token(client, token).status_code == 200


def test_accented_address_is_another_account(client, request_token, sign_in):
    jose = sign_in("jose@example.com")

    account = verify_token(client, request_token("josé@example.com")).json()["user"]

    assert account["id"] != jose.id


def test_case_and_spaces_in_an_address_are_ignored(client, request_token, user):
    assert verify_token(client, request_token("Ana@Example.com ")).json()["user"]["id"] == user.id


def test_request_is_answered_alike_for_known_and_unknown_addresses(client, user):
    responses = [request_link(client, email) for email in (user.email, "nobody@example.com")]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_link_token_is_stored_hashed(database, request_token):
    nonce = request_token().split(".")[0]

    assert nonce not in dump_database(database)


def test_requests_for_one_address_are_rate_limited(create_client):
    client = create_client(sign_in_rate_per_email="1/hour")
    request_link(client, "ana@example.com")

    assert request_link(client, "Ana@example.com").status_code == 429


def test_requests_from_one_ip_are_rate_limited(create_client):
    client = create_client(sign_in_rate_per_ip="1/hour")
    request_link(client, "ana@example.com")

    assert request_link(client, "ben@example.com").status_code == 429


def test_unreachable_mail_server_is_named_as_the_cause(create_client):
    response = request_link(create_client(smtp_port=find_free_port()), "ana@example.com")

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_of_the_email_holds_the_link(settings, subtype):
    link = "https://tutti.example/auth/open#token=abc"

    message = build_email(
        settings, "ana@example.com", "Subject", "sign_in_email", link=link, lifetime_minutes=15
    )

    assert link in message.get_body([subtype]).get_content()
