import json
from uuid import uuid4

import httpx2
import pytest

from dev.processes import find_free_port
from dev.stub.credentials import STUB_API_KEY
from tests.support import get_usage, post_translation

EMAIL = "erin@example.com"


def start_api(stack, **variables):
    port = find_free_port()
    server = stack.start_server(port, "tutti", "serve", API_PORT=str(port), **variables)
    return httpx2.Client(base_url=server.url, timeout=30)


@pytest.fixture(scope="module")
def metrics_port():
    return find_free_port()


@pytest.fixture(scope="module")
def api(production_stack, metrics_port):
    with start_api(production_stack, METRICS_PORT=str(metrics_port)) as client:
        yield client


@pytest.fixture
def headers(api, stub):
    api.post("/auth/request", json={"email": EMAIL})
    token = stub.get_emails()[0]["link"].split("token=")[1]
    session_token = api.post("/auth/verify", json={"token": token}).json()["sessionToken"]
    return {"Authorization": f"Bearer {session_token}"}


def test_no_request_makes_a_user_premium(api, headers):
    expiry = "2100-01-01T00:00:00Z"
    claims = {"plan": "premium", "expiresAt": expiry, "planExpiresAt": expiry}
    receipt = f"fake-receipt:purchase-1:{expiry}"

    api.post("/account/purchases", json=claims | {"receipt": receipt}, headers=headers)
    api.patch("/account", json=claims | {"crashReportsOn": True}, headers=headers)

    assert get_usage(api, headers)["plan"] == "free"


def test_test_logins_do_not_exist(api):
    assert api.post("/dev/sign-in-link", json={"email": "premium@example.com"}).status_code == 404


def test_log_holds_no_text_address_token_or_key(api, headers, stub, log_path):
    post_translation(api, headers, sourceText="Confidential plans")
    post_translation(api, headers, sourceText="Confidential plans", sourceLang="Confidential")
    stub.set_engine("gemini", mode="blocked")
    post_translation(api, headers, sourceText="Confidential plans")
    api.get("/health")

    log = log_path.read_text()
    private_values = ["Confidential", EMAIL, headers["Authorization"].split()[1], STUB_API_KEY]
    assert [value for value in private_values if value in log] == []


def test_log_line_has_the_request_id_of_the_response(api, log_path):
    request_id = api.get("/usage").headers["X-Request-Id"]
    # The next response on the connection follows the first request's log line.
    api.get("/health")

    [line] = [json.loads(line) for line in log_path.read_text().splitlines() if request_id in line]

    assert (line["route"], line["status"]) == ("/usage", 200)


def test_metrics_are_not_on_the_public_port(api):
    assert api.get("/metrics").status_code == 404


@pytest.mark.usefixtures("stub")
@pytest.mark.parametrize(
    "series",
    [
        'tutti_engine_latency_seconds_count{engine="gemini"}',
        'tutti_engine_characters_total{engine="gemini"}',
        'tutti_document_jobs{status="queued"}',
    ],
)
def test_metrics_port_serves_the_series(api, metrics_port, series):
    post_translation(api)

    assert series in httpx2.get(f"http://127.0.0.1:{metrics_port}/metrics").text


@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [("", 429), ("127.0.0.1", 200)])
def test_forwarded_ip_counts_only_from_a_trusted_proxy(
    production_stack, trusted_proxies, expected_status
):
    with start_api(
        production_stack,
        TRUSTED_PROXIES=trusted_proxies,
        REQUEST_RATE_PER_IP="1/hour",
        REDIS_KEY_PREFIX=f"{production_stack.settings.redis_key_prefix}:{uuid4()}",
    ) as client:
        client.get("/usage", headers={"X-Forwarded-For": "192.0.2.1"})

        response = client.get("/usage", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status
