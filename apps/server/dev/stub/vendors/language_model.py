"""Plays a language model that follows Tutti's prompts."""

from dataclasses import dataclass
from xml.sax.saxutils import escape

from pydantic import BaseModel
from pydantic_core import to_json

from dev.stub.detection import detect_language
from dev.stub.phrasebook import Wording
from dev.stub.pseudo_translation import pseudo_translate, romanize_text
from dev.stub.state import EngineConfig, Mode
from dev.stub.translator import select_wording, translate_with_glossary
from tutti.core.languages import LANGUAGES
from tutti.schemas.base import LanguageCode

_TRUNCATED_SHARE = 0.4


class _Segment(BaseModel):
    id: int
    text: str


class UserMessage(BaseModel):
    target_language: LanguageCode
    source_language: LanguageCode | None = None
    tone: str = ""
    glossary: dict[str, str] = {}
    source_text: str = ""
    candidates: list[str] = []
    segments: list[_Segment] = []

    @property
    def source_texts(self) -> list[str]:
        return [segment.text for segment in self.segments] or [self.source_text]


@dataclass(frozen=True, slots=True)
class Completion:
    text: str
    is_truncated: bool


def generate_completion(
    instruction: str, message: UserMessage, engine_name: str, config: EngineConfig
) -> Completion:
    if message.segments:
        segments = [
            {"id": segment.id, "text": _translate_segment(segment.text, message, config)}
            for segment in message.segments
        ]
        text = to_json({"segments": segments}).decode()
    else:
        reply = _build_text_reply(message, engine_name, config, "pronunciation" in instruction)
        text = to_json(reply).decode()
    if config.mode is Mode.TRUNCATED or len(text) > (config.max_output_length or len(text)):
        return Completion(text[: int(len(text) * _TRUNCATED_SHARE)], is_truncated=True)
    return Completion(text, is_truncated=False)


def _build_text_reply(
    message: UserMessage, engine_name: str, config: EngineConfig, has_pronunciation: bool
) -> dict[str, str]:
    text, target = message.source_text, LANGUAGES[message.target_language]
    source = (
        LANGUAGES[message.source_language] if message.source_language else detect_language(text)
    )
    if config.output_text is not None:
        wording = Wording(config.output_text)
    elif message.glossary:
        wording = Wording(translate_with_glossary(text, target, message.glossary))
    else:
        wording = select_wording(text, source, target, engine_name, message.tone)
    reply = {"detected_language": source.code, "translated_text": wording.text}
    if has_pronunciation:
        reply["pronunciation"] = wording.pronunciation or romanize_text(wording.text)
    return reply


def _translate_segment(markup: str, message: UserMessage, config: EngineConfig) -> str:
    target = LANGUAGES[message.target_language]
    if config.output_text is not None:
        return config.output_text
    if not message.glossary:
        return pseudo_translate(markup, target)
    glossary = {escape(term): escape(required) for term, required in message.glossary.items()}
    return translate_with_glossary(markup, target, glossary)
