"""A job's progress, computed from the work that is finished."""

from collections.abc import Sequence

from tutti.models.document import DocumentJob
from tutti.schemas.events import DocumentProgressEvent
from tutti.services.events.publisher import EventPublisher

# The shares sum to 99. Only a job that is done shows 100.
READING_PERCENT = 5
TRANSLATING_PERCENT = 74
WRITING_PERCENT = 20


class ProgressTracker:
    def __init__(self, target_langs: Sequence[str]) -> None:
        self._is_source_read = False
        self._translated_fractions = dict.fromkeys(target_langs, 0.0)
        self._stored_output_count = 0

    @property
    def percent(self) -> int:
        reading_percent = READING_PERCENT if self._is_source_read else 0
        target_percent_sum = (
            TRANSLATING_PERCENT * sum(self._translated_fractions.values())
            + WRITING_PERCENT * self._stored_output_count
        )
        return reading_percent + int(target_percent_sum / len(self._translated_fractions))

    def record_source_read(self) -> None:
        self._is_source_read = True

    def record_translated_fraction(self, lang: str, fraction: float) -> None:
        self._translated_fractions[lang] = fraction

    def record_stored_output(self) -> None:
        self._stored_output_count += 1


def publish_progress(publisher: EventPublisher, job: DocumentJob) -> None:
    event = DocumentProgressEvent(document_id=job.id, status=job.status, progress=job.progress)
    publisher.publish_event(job.user_id, event)
