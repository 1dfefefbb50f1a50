from contextlib import contextmanager

import pytest

from tests.support import post_translation
from tests.sync.support import build_change, build_preset, push_changes


@contextmanager
def open_socket(client, **credentials):
    with client.websocket_connect("/events") as socket:
        socket.send_json(credentials)
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close_frame(socket):
    while (message := socket.receive())["type"] != "websocket.close":
        pass
    return message["code"], message["reason"]


def test_guest_receives_a_draft_and_then_the_result(client):
    with open_socket(client, installId="device-1") as socket:
        job = post_translation(client, {"X-Install-Id": "device-1"}).json()

        assert socket.receive_json()["type"] == "draft"
        assert socket.receive_json()["result"] == job["results"][0]


def test_event_reaches_a_socket_of_another_api_instance(create_client, user):
    with open_socket(create_client(), sessionToken=user.token) as socket:
        push_changes(create_client(), user, build_change(build_preset()))

        assert socket.receive_json() == {"type": "sync_changed"}


def test_events_of_other_callers_are_not_delivered(client, user, other_user):
    with open_socket(client, sessionToken=user.token) as socket:
        post_translation(client, other_user.headers)
        own_job = post_translation(client, user.headers).json()

        assert socket.receive_json()["jobId"] == own_job["id"]


@pytest.mark.parametrize("credentials", [{}, {"sessionToken": "unknown", "installId": "device-1"}])
def test_socket_without_valid_credentials_is_closed(client, credentials):
    with client.websocket_connect("/events") as socket:
        socket.send_json(credentials)

        assert receive_close_frame(socket) == (4401, "unauthenticated")


def test_malformed_first_message_closes_the_socket(client):
    with client.websocket_connect("/events") as socket:
        socket.send_bytes(b"\x00")

        assert receive_close_frame(socket) == (1008, "invalid_request")


def test_sign_out_closes_the_socket(client, user):
    with open_socket(client, sessionToken=user.token) as socket:
        client.post("/auth/sign-out", headers=user.headers)

        assert receive_close_frame(socket) == (4401, "unauthenticated")


def test_account_deletion_closes_the_socket_with_its_reason(client, user):
    with open_socket(client, sessionToken=user.token) as socket:
        client.delete("/account", headers=user.headers)

        assert receive_close_frame(socket) == (4401, "account_deleted")


@pytest.mark.parametrize("setting_name", ["max_sockets", "max_sockets_per_ip"])
def test_socket_past_the_limit_is_refused(create_client, setting_name):
    client = create_client(**{setting_name: 1})

    with open_socket(client, installId="device-1"), client.websocket_connect("/events") as socket:
        assert receive_close_frame(socket) == (1013, "overloaded")
