"""The production entry of Celery: `celery --app tutti.worker worker`, and the same with `beat`."""

from celery.signals import worker_ready

from tutti.core.logging import configure_logging
from tutti.core.worker_settings import WorkerSettings
from tutti.main import load_production_dependencies
from tutti.metrics_server import serve_worker_metrics
from tutti.tasks.app import create_worker_app

configure_logging()
dependencies = load_production_dependencies()
app = create_worker_app(dependencies, WorkerSettings())


@worker_ready.connect
def start_metrics_server(**_: object) -> None:
    serve_worker_metrics(dependencies.settings)
