"""Engine settings for development, tests and benchmarks."""

from pydantic_settings import BaseSettings, PydanticBaseSettingsSource

from dev.stub.credentials import STUB_ACCESS_KEY_ID, STUB_API_KEY
from tutti.core.engine_names import EngineName
from tutti.core.engine_settings import EngineSettings
from tutti.services.engines.registry import get_configured_engine_names


class _ExplicitEngineSettings(EngineSettings):
    """Ignores the environment, so that a test cannot pick up a real key."""

    @classmethod
    def settings_customise_sources(
        cls,
        settings_cls: type[BaseSettings],
        init_settings: PydanticBaseSettingsSource,
        env_settings: PydanticBaseSettingsSource,
        dotenv_settings: PydanticBaseSettingsSource,
        file_secret_settings: PydanticBaseSettingsSource,
    ) -> tuple[PydanticBaseSettingsSource, ...]:
        return (init_settings,)


def create_stub_engine_settings(stub_url: str, **overrides: object) -> EngineSettings:
    """Point all five engines at the stub server. An override of `azure_api_key=None` drops one."""
    values = {
        **{f"{name}_base_url": stub_url for name in EngineName},
        "google_api_key": STUB_API_KEY,
        "azure_api_key": STUB_API_KEY,
        "amazon_access_key_id": STUB_ACCESS_KEY_ID,
        "amazon_secret_access_key": STUB_API_KEY,
        "gemini_api_key": STUB_API_KEY,
        "qianfan_api_key": STUB_API_KEY,
        **overrides,
    }
    if not values["amazon_secret_access_key"]:
        del values["amazon_access_key_id"]
    return _ExplicitEngineSettings.model_validate(values)


def load_dev_engine_settings(stub_url: str) -> EngineSettings:
    """Use the real engines that have a key in the environment, or the stub if none has."""
    settings = EngineSettings()
    if get_configured_engine_names(settings):
        return settings
    timing_names = {name for name in EngineSettings.model_fields if name.startswith("engine_")}
    return create_stub_engine_settings(stub_url, **settings.model_dump(include=timing_names))
