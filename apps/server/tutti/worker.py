"""The production entry of Celery: `celery --app tutti.worker worker`, and the same with `beat`."""

from tutti.core.logging import configure_logging
from tutti.core.worker_settings import WorkerSettings
from tutti.main import load_production_dependencies
from tutti.tasks.app import create_worker_app

configure_logging()
app = create_worker_app(load_production_dependencies(), WorkerSettings())
