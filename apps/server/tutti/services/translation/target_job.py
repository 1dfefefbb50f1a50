from collections.abc import Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from tutti.core.engine_settings import EngineSettings
from tutti.core.languages import Language
from tutti.schemas.events import DraftEvent, ResultEvent
from tutti.services.engines.base import TranslationOptions
from tutti.services.translation.detection import SourceLanguage
from tutti.services.translation.validation import OutputFault, OutputValidator

PublishEvent = Callable[[DraftEvent | ResultEvent], None]


@dataclass(frozen=True, slots=True, repr=False)
class TargetJob:
    """The part of a text job that produces one target. `source` and `validator` are job-wide."""

    job_id: UUID
    text: str
    source: SourceLanguage
    target: Language
    options: TranslationOptions
    settings: EngineSettings
    validator: OutputValidator
    publish_event: PublishEvent

    @property
    def timeout_seconds(self) -> float:
        return self.settings.compute_timeout_seconds(len(self.text))

    def find_output_fault(self, output_text: str, candidates: Sequence[str]) -> OutputFault | None:
        return self.validator.find_fault(
            output_text,
            self.target,
            candidates,
            glossary=self.options.glossary,
            allows_copy=self.source.is_variant_of(self.target),
        )
