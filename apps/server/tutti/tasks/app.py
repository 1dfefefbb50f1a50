"""The Celery application of workers and beat."""

import logging

from celery import Celery
from celery.schedules import crontab
from celery.signals import setup_logging, worker_process_init

from tutti.core.worker_settings import WorkerSettings
from tutti.services.context import Dependencies
from tutti.services.documents import cleanup, recovery, runner
from tutti.services.documents.queue import (
    PROCESS_JOB_TASK_NAME,
    REMOVE_FILES_TASK_NAME,
    DocumentQueue,
)
from tutti.services.documents.worker_context import WorkerContext
from tutti.services.retention import delete_expired_rows
from tutti.tasks.runtime import TaskRuntime

RECOVERY_TASK_NAME = "recover_jobs"
CLEANUP_TASK_NAME = "run_daily_cleanup"
# A pool process whose peak memory passed this is replaced after its task.
PROCESS_RECYCLE_KIBIBYTES = 400 * 1024
# These log several lines for each periodic task.
VERBOSE_LOGGER_NAMES = ("celery.beat", "celery.app.trace", "celery.worker.strategy")


def create_worker_app(dependencies: Dependencies, worker_settings: WorkerSettings) -> Celery:
    settings = dependencies.settings
    queue = DocumentQueue(settings.redis_url, settings.redis_key_prefix)
    app = queue.celery_app
    app.conf.update(
        # Together, these keep a busy worker from reserving messages that an idle one could take.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        task_time_limit=worker_settings.task_timeout_seconds,
        worker_max_memory_per_child=PROCESS_RECYCLE_KIBIBYTES,
        # A running job does not need the broker.
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
        # The default scheduler keeps its state in a local file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule=_create_schedule(worker_settings.recovery_interval_seconds),
    )
    runtime = TaskRuntime(dependencies, worker_settings, queue)
    worker_process_init.connect(runtime.limit_process_memory)
    _register_tasks(app, runtime)
    return app


@setup_logging.connect
def configure_celery_loggers(**_: object) -> None:
    """A receiver of this signal also stops Celery from replacing the entry point's log setup."""
    for logger_name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)


async def remove_expired_data(context: WorkerContext) -> None:
    await context.database.run_transaction(delete_expired_rows)
    await cleanup.remove_orphaned_files(context)


def _create_schedule(recovery_interval_seconds: float) -> dict[str, dict[str, object]]:
    return {
        RECOVERY_TASK_NAME: {"task": RECOVERY_TASK_NAME, "schedule": recovery_interval_seconds},
        CLEANUP_TASK_NAME: {"task": CLEANUP_TASK_NAME, "schedule": crontab(hour=3, minute=0)},
    }


def _register_tasks(app: Celery, runtime: TaskRuntime) -> None:
    @app.task(name=PROCESS_JOB_TASK_NAME, shared=False)
    def process_next_job() -> None:
        runtime.run_task(runner.process_next_job)

    @app.task(name=REMOVE_FILES_TASK_NAME, shared=False)
    def remove_document_files(document_ids: list[str]) -> None:
        runtime.run_task(cleanup.remove_document_files, document_ids)

    @app.task(name=RECOVERY_TASK_NAME, shared=False)
    def recover_jobs() -> None:
        runtime.run_task(recovery.recover_jobs)

    @app.task(name=CLEANUP_TASK_NAME, shared=False)
    def run_daily_cleanup() -> None:
        runtime.run_task(remove_expired_data)
