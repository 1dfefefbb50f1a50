"""The production dependencies, which `tutti serve` and the worker start with."""

from tutti.core.engine_settings import EngineSettings
from tutti.core.settings import Settings
from tutti.core.storage_settings import StorageSettings
from tutti.services.accounts.purchase_verifier import RejectingPurchaseVerifier
from tutti.services.context import Dependencies
from tutti.services.engines.registry import get_configured_engine_names


class ConfigurationError(Exception):
    pass


def load_engine_settings() -> EngineSettings:
    engine_settings = EngineSettings()
    if not get_configured_engine_names(engine_settings):
        raise ConfigurationError("At least one engine key is required, such as GEMINI_API_KEY")
    return engine_settings


def load_production_dependencies() -> Dependencies:
    settings = Settings()
    if not settings.public_url.startswith("https://"):
        raise ConfigurationError("PUBLIC_URL must start with https://")
    return Dependencies(
        settings, load_engine_settings(), StorageSettings(), RejectingPurchaseVerifier()
    )
