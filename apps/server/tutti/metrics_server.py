"""Serves Prometheus metrics on METRICS_PORT, which the HTTPS proxy does not forward."""

from collections.abc import Iterator

from prometheus_client import REGISTRY, CollectorRegistry, Metric, start_http_server
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector

from tutti.core.database import DATABASE_UNAVAILABLE_ERRORS, Database
from tutti.core.settings import Settings
from tutti.services.documents.job_state import count_active_jobs


class QueueDepthCollector(Collector):
    def __init__(self, database: Database) -> None:
        self._database = database

    def collect(self) -> Iterator[Metric]:
        gauge = GaugeMetricFamily(
            "tutti_document_jobs", "Document jobs that are queued or processing.", labels=["status"]
        )
        try:
            with self._database.begin_transaction() as session:
                job_counts = count_active_jobs(session)
        except DATABASE_UNAVAILABLE_ERRORS:
            # The other metrics stay readable during a MySQL outage.
            return
        for status, job_count in job_counts.items():
            gauge.add_metric([status], job_count)
        yield gauge


def serve_api_metrics(settings: Settings) -> None:
    if settings.metrics_port:
        REGISTRY.register(QueueDepthCollector(Database(settings)))
        start_http_server(settings.metrics_port, settings.metrics_host)


def serve_worker_metrics(settings: Settings) -> None:
    """Serve the sum of what the pool's processes write to PROMETHEUS_MULTIPROC_DIR."""
    if settings.metrics_port:
        registry = CollectorRegistry()
        MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
        start_http_server(settings.metrics_port, settings.metrics_host, registry)
