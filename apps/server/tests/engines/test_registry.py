import os

import pytest
from pydantic import ValidationError

from dev.engines import create_stub_engine_settings, load_dev_engine_settings
from tests.engines.support import ALL_ENGINES, open_stub_engines
from tutti.core.engine_settings import EngineSettings
from tutti.core.languages import LANGUAGES
from tutti.services.engines.check import check_engines
from tutti.services.engines.language_codes import find_language_by_tag
from tutti.services.engines.providers.amazon import AmazonEngine
from tutti.services.engines.providers.azure import AzureEngine
from tutti.services.engines.providers.google import GoogleEngine
from tutti.services.engines.registry import get_configured_engine_names, get_supporting_engine_names

STUB_URL = "http://stub.test"


@pytest.fixture
def environment(monkeypatch):
    monkeypatch.setattr(os, "environ", {})
    return os.environ


def test_empty_key_leaves_an_engine_unconfigured(environment):
    environment.update(GOOGLE_API_KEY="", GEMINI_API_KEY="key")

    assert get_configured_engine_names(EngineSettings()) == ["gemini"]


def test_half_of_the_amazon_credentials_is_refused(environment):
    environment.update(AMAZON_SECRET_ACCESS_KEY="secret")

    with pytest.raises(ValidationError, match="AMAZON_ACCESS_KEY_ID"):
        EngineSettings()


def test_whitespace_around_a_key_is_removed(environment):
    environment.update(GEMINI_API_KEY=" key\n")

    assert EngineSettings().gemini_api_key.get_secret_value() == "key"


def test_development_without_a_key_uses_every_stub_engine(environment):
    assert get_configured_engine_names(load_dev_engine_settings(STUB_URL)) == ALL_ENGINES


def test_development_with_a_key_uses_no_stub_engine(environment):
    environment.update(GEMINI_API_KEY="key")

    assert get_configured_engine_names(load_dev_engine_settings(STUB_URL)) == ["gemini"]


def test_stub_settings_ignore_the_environment(environment):
    environment.update(GEMINI_MODEL="gemini-helium")

    assert create_stub_engine_settings(STUB_URL).gemini_model != "gemini-helium"


def test_language_without_a_vendor_code_lists_only_the_other_engines():
    assert get_supporting_engine_names(LANGUAGES["bo"]) == ["azure", "gemini", "qianfan"]


@pytest.mark.parametrize("engine", [GoogleEngine, AzureEngine, AmazonEngine])
def test_every_vendor_code_maps_back_to_its_language(engine):
    languages = [language for language in LANGUAGES.values() if engine.supports_language(language)]
    codes = map(engine.codes.get_code, languages)

    assert list(map(engine.codes.find_language, codes)) == languages


@pytest.mark.parametrize(
    ("tag", "expected_code"),
    [("en-US", "en"), ("zh_TW", "zh-Hant"), ("zh-Hant-HK", "zh-Hant"), ("FR-ca", "fr-CA")],
)
def test_language_tag_maps_to_the_app_code(tag, expected_code):
    assert find_language_by_tag(tag).code == expected_code


@pytest.mark.parametrize("tag", ["", "und", "hi-Latn", "mn-Mong"])
def test_unlisted_language_or_script_has_no_match(tag):
    assert find_language_by_tag(tag) is None


async def test_check_reports_the_cause_for_each_configured_engine(stub):
    stub.set_engine("amazon", mode="rate_limited")
    overrides = {"google_api_key": "wrong", "azure_api_key": None, "qianfan_api_key": None}
    async with open_stub_engines(
        stub, gemini_combiner_model="gemini-1.5-pro", **overrides
    ) as registry:
        checks = await check_engines(registry)

    assert {check.engine: check.error for check in checks} == {
        "google": "authentication_failed",
        "amazon": "rate_limited",
        "gemini": None,
        "combiner": "model_unavailable",
    }
