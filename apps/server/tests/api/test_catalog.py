from datetime import UTC, datetime

import pytest

from tests.support import get_usage
from tutti.services.usage import get_next_month_start


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_running_server_reports_ok(client, path):
    assert client.get(path).json() == {"status": "ok"}


def test_all_languages_are_listed(client):
    assert len({language["code"] for language in client.get("/languages").json()}) == 176


def test_language_lists_the_engines_that_support_it(client):
    languages = {language["code"]: language for language in client.get("/languages").json()}

    assert languages["fo"]["engines"] == ["azure", "gemini", "qianfan"]


def test_usage_omits_an_engine_without_a_key(create_client):
    usage = get_usage(create_client(engine_overrides={"google_api_key": None}))

    assert usage["configuredEngines"] == ["azure", "amazon", "gemini", "qianfan"]


def test_december_resets_in_january_of_the_next_year():
    assert get_next_month_start("2026-12") == datetime(2027, 1, 1, tzinfo=UTC)
