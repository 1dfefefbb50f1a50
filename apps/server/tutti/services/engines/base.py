"""The interface of a translation engine. A `source` of None means automatic detection."""

from abc import ABC, abstractmethod
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from tutti.core.engine_names import EngineName
from tutti.core.languages import Language
from tutti.schemas.translation import OptionName, Tone


@dataclass(frozen=True, slots=True)
class TranslationOptions:
    tone: Tone = Tone.AUTOMATIC
    context: str = ""
    glossary: Mapping[str, str] = field(default_factory=dict)
    """The required translation of each glossary term that occurs in the text."""


@dataclass(frozen=True, slots=True)
class TextTranslation:
    text: str
    detected_language: Language | None = None
    pronunciation: str | None = None


class Engine(ABC):
    name: EngineName
    is_language_model = False
    """Whether the output is generated from a prompt, and so needs validation."""

    @classmethod
    def supports_language(cls, language: Language) -> bool:
        return True

    def supports_languages(self, source: Language | None, target: Language) -> bool:
        return self.supports_language(target) and (source is None or self.supports_language(source))

    def supports_option(self, option_name: OptionName, target: Language) -> bool:
        return self.is_language_model

    @abstractmethod
    async def translate_text(
        self, text: str, source: Language | None, target: Language, options: TranslationOptions
    ) -> TextTranslation:
        """Translate plain text of any length, or raise EngineError."""

    @abstractmethod
    async def translate_segments(
        self,
        segments: Sequence[str],
        source: Language | None,
        target: Language,
        options: TranslationOptions,
    ) -> dict[int, str]:
        """Translate document markup and return it by segment index, or raise EngineError.

        An index is absent when the engine returned no text for it or when the segment exceeds
        the vendor's size limit. The caller checks the returned tags.
        """
