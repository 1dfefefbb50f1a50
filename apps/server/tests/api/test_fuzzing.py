"""Seeded requests generated from openapi.json. None may cause a server error."""

import json
from contextlib import closing
from uuid import uuid4

import httpx2
import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis.checks import not_a_server_error

from dev.processes import SERVER_DIRECTORY
from dev.stack import open_stack
from tutti.core.database import Database
from tutti.services.accounts.sessions import create_session_token
from tutti.services.accounts.users import get_or_create_user

LANGUAGE_EXAMPLES = (["es"], ["auto"])
QUICK_RUN = settings(
    max_examples=15, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck)
)
FREE_TEXT_FIELDS = {
    *("sourceText", "combinedText", "text", "context", "term", "name"),
    *("email", "token", "receipt", "stack"),
}


def restrict_language_codes(node):
    """Random strings are never language codes, so no request would get past validation."""
    if node.get("examples") in LANGUAGE_EXAMPLES:
        return node | {"enum": [*node["examples"], "ja", "ar"]}
    return node


def has_json_body(operation):
    return "application/json" in operation.definition.raw.get("requestBody", {}).get("content", {})


def append_to_text(value, suffix, field_name=None):
    if isinstance(value, dict):
        return {name: append_to_text(item, suffix, name) for name, item in value.items()}
    if isinstance(value, list):
        return [append_to_text(item, suffix) for item in value]
    if isinstance(value, str) and field_name in FREE_TEXT_FIELDS:
        return value + suffix
    return value


schema = schemathesis.openapi.from_dict(
    json.loads(
        (SERVER_DIRECTORY / "openapi.json").read_bytes(), object_hook=restrict_language_codes
    ),
)
# schema.parametrize() gives all operations one test id, and pytest-xdist then runs only one.
OPERATIONS = {result.ok().label: result.ok() for result in schema.get_all_operations()}
JSON_OPERATION_LABELS = [label for label in OPERATIONS if has_json_body(OPERATIONS[label])]


@pytest.fixture(scope="module")
def stack():
    with open_stack() as stack:
        stack.start_stub()
        yield stack


@pytest.fixture(scope="module")
def api_url(stack):
    return stack.start_api().url


@pytest.fixture(scope="module")
def http_client(api_url):
    with httpx2.Client(base_url=api_url) as client:
        yield client


@pytest.fixture(scope="module")
def create_session_headers(stack):
    """Each request gets a new account, because some routes end the session."""
    with closing(Database(stack.settings)) as database:

        def create():
            with database.begin_transaction() as session:
                user = get_or_create_user(session, f"{uuid4()}@example.com")
                return {"authorization": f"Bearer {create_session_token(session, user.id)}"}

        yield create


@pytest.mark.parametrize("label", OPERATIONS)
@QUICK_RUN
@given(data=strategies.data())
def test_valid_request_causes_no_server_error(api_url, create_session_headers, label, data):
    case = data.draw(OPERATIONS[label].as_strategy())

    case.call_and_validate(api_url, headers=create_session_headers(), checks=[not_a_server_error])


@pytest.mark.parametrize("label", JSON_OPERATION_LABELS)
@QUICK_RUN
@given(data=strategies.data())
def test_invalid_request_causes_no_server_error(api_url, create_session_headers, label, data):
    case = data.draw(OPERATIONS[label].as_strategy(schemathesis.GenerationMode.NEGATIVE))

    case.call_and_validate(api_url, headers=create_session_headers(), checks=[not_a_server_error])


@pytest.mark.parametrize("label", JSON_OPERATION_LABELS)
@QUICK_RUN
@given(data=strategies.data())
def test_nul_or_lone_surrogate_causes_no_server_error(
    http_client, create_session_headers, label, data
):
    case = data.draw(OPERATIONS[label].as_strategy())
    headers = create_session_headers() | {"content-type": "application/json"}
    # Generating a case takes most of the time, so both suffixes share it.
    for suffix in ("\x00", "\ud800"):
        body = json.dumps(append_to_text(case.body, suffix), default=str)

        response = http_client.request(
            case.method, case.formatted_path, content=body, headers=headers
        )

        assert response.status_code < 500, f"suffix={suffix!r}"
