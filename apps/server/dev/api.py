"""The dev entry of the API: `python -m dev.api`."""

import logging

from fastapi.middleware.cors import CORSMiddleware
from structlog.dev import ConsoleRenderer

from dev import logins
from dev.engines import load_dev_engine_settings
from dev.purchase_verifier import FakePurchaseVerifier
from dev.settings import DevSettings, DevStorageSettings
from tutti.app import create_app
from tutti.core.engine_settings import EngineSettings
from tutti.core.logging import configure_logging
from tutti.http_server import serve_app
from tutti.services.context import Dependencies
from tutti.services.engines.registry import get_configured_engine_names

# The browser preview, on this machine or by its address on the local network.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+):\d+"

logger = logging.getLogger(__name__)


def main() -> None:
    configure_logging(ConsoleRenderer())
    settings = DevSettings()
    # A phone needs the network interface, but vendor keys must not be open to the network.
    has_vendor_key = bool(get_configured_engine_names(EngineSettings()))
    if "api_host" not in settings.model_fields_set and not has_vendor_key:
        settings.api_host = "0.0.0.0"

    engine_settings = load_dev_engine_settings(settings.stub_url)
    app = create_app(
        Dependencies(settings, engine_settings, DevStorageSettings(), FakePurchaseVerifier())
    )
    app.include_router(logins.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    engine_kind = "vendor" if has_vendor_key else "stub"
    logger.info("API on %s:%d with %s engines", settings.api_host, settings.api_port, engine_kind)
    serve_app(app, settings)


if __name__ == "__main__":
    main()
