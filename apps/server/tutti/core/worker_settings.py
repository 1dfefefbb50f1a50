from pydantic import PositiveFloat, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict

_TASK_TIMEOUT_MARGIN_SECONDS = 3 * 60


class WorkerSettings(BaseSettings):
    """Limits and intervals of the document worker, from the WORKER_ environment variables."""

    model_config = SettingsConfigDict(env_prefix="WORKER_", env_ignore_empty=True)

    job_timeout_seconds: PositiveFloat = 30 * 60
    file_timeout_seconds: PositiveFloat = 3 * 60
    """The time limit for reading the source, and for writing one output."""
    memory_limit_mebibytes: PositiveInt = 2048
    heartbeat_interval_seconds: PositiveFloat = 0.5
    heartbeat_timeout_seconds: PositiveFloat = 45
    recovery_interval_seconds: PositiveFloat = 10

    @property
    def task_timeout_seconds(self) -> float:
        """Celery kills a task after this time. The margin lets a job record its own timeout."""
        return self.job_timeout_seconds + _TASK_TIMEOUT_MARGIN_SECONDS
