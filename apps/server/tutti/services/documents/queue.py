"""The Celery messages that wake workers.

The queue of jobs is the document_jobs table. A job message names no job: it tells a worker to
take the next one. So a duplicate message is harmless, and a lost one can be replaced.
"""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import cast

from celery import Celery
from kombu import Connection, Queue
from kombu.exceptions import OperationalError
from kombu.transport.redis import Channel
from redis import RedisError

from tutti.core.redis_client import TIMEOUT_SECONDS

# Workers alternate between the queues, so a backlog of jobs does not hold up maintenance.
JOB_QUEUE_NAME = "documents"
MAINTENANCE_QUEUE_NAME = "maintenance"
PROCESS_JOB_TASK_NAME = "process_next_job"
REMOVE_FILES_TASK_NAME = "remove_document_files"
_MAX_IDS_PER_MESSAGE = 100

logger = logging.getLogger(__name__)


class DocumentQueue:
    """Its methods block. They do not raise when Redis is down: periodic tasks repeat the work."""

    def __init__(self, redis_url: str, key_prefix: str) -> None:
        self.celery_app = Celery("tutti", broker=redis_url, set_as_current=False)
        self.celery_app.conf.update(
            broker_transport_options={
                "global_keyprefix": f"{key_prefix}:celery:",
                "socket_timeout": TIMEOUT_SECONDS,
                "socket_connect_timeout": TIMEOUT_SECONDS,
            },
            task_queues=[
                Queue(name, routing_key=name) for name in (JOB_QUEUE_NAME, MAINTENANCE_QUEUE_NAME)
            ],
            task_default_queue=MAINTENANCE_QUEUE_NAME,
            task_ignore_result=True,
            task_publish_retry=False,
        )

    def enqueue_job(self) -> None:
        with _suppress_broker_errors(), self._open_connection() as connection:
            self._send_job_message(connection)

    def restore_job_messages(self, queued_job_count: int) -> None:
        """Send job messages until the broker holds one for each queued job."""
        with _suppress_broker_errors(), self._open_connection() as connection:
            channel = cast(Channel, connection.default_channel)
            _, message_count, _ = channel.queue_declare(JOB_QUEUE_NAME)
            for _ in range(queued_job_count - message_count):
                self._send_job_message(connection)

    def enqueue_file_removal(self, document_ids: Sequence[str]) -> None:
        with _suppress_broker_errors(), self._open_connection() as connection:
            for offset in range(0, len(document_ids), _MAX_IDS_PER_MESSAGE):
                batch = document_ids[offset : offset + _MAX_IDS_PER_MESSAGE]
                self.celery_app.send_task(REMOVE_FILES_TASK_NAME, [batch], connection=connection)

    def close(self) -> None:
        self.celery_app.close()

    def _send_job_message(self, connection: Connection) -> None:
        self.celery_app.send_task(
            PROCESS_JOB_TASK_NAME, queue=JOB_QUEUE_NAME, connection=connection
        )

    def _open_connection(self) -> Connection:
        """Connect without retries, so that an upload does not wait for a broker that is down."""
        connection = self.celery_app.connection_for_write()
        connection.ensure_connection(max_retries=0)
        return connection


@contextmanager
def _suppress_broker_errors() -> Iterator[None]:
    try:
        yield
    except (OperationalError, RedisError):
        logger.warning("The broker is unavailable; a periodic task will repeat the work")
