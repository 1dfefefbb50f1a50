"""Model-written translations of a few common phrases, read from phrasebook.toml."""

import tomllib
from dataclasses import dataclass
from pathlib import Path

from tutti.core.languages import LANGUAGES, Language

_BASE_VARIANT_CODES = {"es-MX": "es", "fr-CA": "fr", "pt-PT": "pt-BR"}
_OUTER_PUNCTUATION = " \n\u00a0.!?¡¿;。！？؟।"


@dataclass(frozen=True, slots=True)
class Wording:
    text: str
    pronunciation: str | None = None


Phrase = dict[str, list[Wording]]


def load_phrases() -> list[Phrase]:
    document = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [
        {code: [Wording(*line.split(" | ")) for line in lines] for code, lines in entry.items()}
        for entry in document["phrases"]
    ]


def _normalize_text(text: str) -> str:
    return text.strip(_OUTER_PUNCTUATION).replace("’", "'").casefold()


def _load_index() -> dict[str, dict[str, Phrase]]:
    """Return the phrases by normalized text, then by the code of that text's language."""
    index: dict[str, dict[str, Phrase]] = {}
    for phrase in load_phrases():
        for code, wordings in phrase.items():
            for wording in wordings:
                index.setdefault(_normalize_text(wording.text), {}).setdefault(code, phrase)
    return index


_INDEX = _load_index()


def find_phrase_language(text: str) -> Language | None:
    phrases = _INDEX.get(_normalize_text(text))
    return LANGUAGES[next(iter(phrases))] if phrases else None


def find_wordings(text: str, source: Language, target: Language) -> list[Wording]:
    phrases = _INDEX.get(_normalize_text(text))
    if not phrases:
        return []
    phrase = phrases.get(source.code) or next(iter(phrases.values()))
    return phrase.get(_BASE_VARIANT_CODES.get(target.code, target.code), [])
