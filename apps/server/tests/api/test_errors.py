import json

import pytest
from pydantic import SecretStr

from dev.processes import find_free_port
from tests.support import post_translation
from tutti.api import catalog


def test_unknown_route_has_the_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_validation_error_does_not_echo_the_input(client):
    glossary = [{"term": "a", "translations": {"confidential": "confidential"}}]

    response = post_translation(client, glossary=glossary)

    assert response.status_code == 422
    assert "confidential" not in response.text


@pytest.mark.parametrize("field_name", ["sourceText", "sourceLang", "context"])
def test_lone_surrogate_is_an_invalid_request(client, field_name):
    body = {"sourceText": "a", "sourceLang": "auto", "targetLangs": ["es"], "engineMode": "google"}

    response = client.post(
        "/translate",
        content=json.dumps(body | {field_name: "a\ud800"}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


def test_nul_character_is_kept(client, user):
    job = post_translation(client, user.headers, sourceText="one\x00two").json()

    assert job["sourceText"] == "one\x00two"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_has_the_error_body(client, is_chunked):
    body = b" " * 2_000_000

    response = client.post("/translate", content=iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_request_past_the_rate_says_when_to_retry(create_client):
    client = create_client(request_rate_per_ip="1/minute")
    client.get("/usage")

    response = client.get("/usage")

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 61


def test_unhandled_error_names_its_request_id(client, monkeypatch):
    monkeypatch.setattr(catalog, "describe_languages", lambda: 1 / 0)

    response = client.get("/languages")

    assert response.status_code == 500
    assert response.headers["X-Request-Id"] in response.json()["message"]


@pytest.mark.parametrize("path", ["/usage", "/ready"])
def test_unreachable_mysql_is_named(create_client, path):
    database_url = SecretStr(f"mysql+pymysql://tutti@127.0.0.1:{find_free_port()}/tutti")

    response = create_client(database_url=database_url).get(path)

    assert (response.status_code, response.json()["message"]) == (503, "MySQL is unavailable")


@pytest.mark.parametrize("path", ["/usage", "/ready"])
def test_unreachable_redis_is_named(create_client, path):
    response = create_client(redis_url=f"redis://127.0.0.1:{find_free_port()}").get(path)

    assert (response.status_code, response.json()["message"]) == (503, "Redis is unavailable")
