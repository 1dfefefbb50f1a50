"""The dev entry of the Celery worker, with beat: `python -m dev.worker [worker options]`."""

import sys

from structlog.dev import ConsoleRenderer

from dev.engines import load_dev_engine_settings
from dev.purchase_verifier import FakePurchaseVerifier
from dev.settings import DevSettings, DevStorageSettings
from tutti.core.logging import configure_logging
from tutti.core.worker_settings import WorkerSettings
from tutti.services.context import Dependencies
from tutti.tasks.app import create_worker_app

configure_logging(ConsoleRenderer())
settings = DevSettings()
engine_settings = load_dev_engine_settings(settings.stub_url)
dependencies = Dependencies(settings, engine_settings, DevStorageSettings(), FakePurchaseVerifier())
app = create_worker_app(dependencies, WorkerSettings())

if __name__ == "__main__":
    app.worker_main(["--quiet", "worker", "--beat", "--concurrency=2", *sys.argv[1:]])
