"""Chooses the text with which a stub engine answers."""

import re
from collections.abc import Mapping
from functools import lru_cache

from dev.stub.phrasebook import Wording, find_wordings
from dev.stub.pseudo_translation import pseudo_translate
from tutti.core.languages import Language
from tutti.services.translation.protected_tokens import PROTECTED_TOKEN_PATTERN

# The other engines and the combiner use a phrase's first wording.
_WORDING_INDEXES = {"gemini": 1, "amazon": -1}
_TONE_WORDING_INDEXES = {"formal": 0, "informal": 1}


def select_wording(
    text: str, source: Language, target: Language, engine_name: str, tone: str = ""
) -> Wording:
    if source == target:
        return Wording(text)
    wordings = find_wordings(text, source, target)
    if not wordings:
        return Wording(pseudo_translate(text, target))
    index = _TONE_WORDING_INDEXES.get(tone, _WORDING_INDEXES.get(engine_name, 0))
    return wordings[index % len(wordings)]


def translate_with_glossary(text: str, target: Language, glossary: Mapping[str, str]) -> str:
    """Pseudo-translate `text`, with each glossary term replaced by its required translation."""
    return _translate_with_terms(text, target, tuple(glossary.items()))


@lru_cache(maxsize=64)
def _translate_with_terms(text: str, target: Language, items: tuple[tuple[str, str], ...]) -> str:
    translations = {term.lower(): required for term, required in items}
    terms = "|".join(map(re.escape, sorted(translations, key=len, reverse=True)))
    pattern = rf"{PROTECTED_TOKEN_PATTERN.pattern}|(?<![A-Za-z])(?i:{terms})(?![A-Za-z])"
    parts: list[str] = []
    offset = 0
    for match in re.finditer(pattern, text):
        parts.append(pseudo_translate(text[offset : match.start()], target))
        parts.append(translations.get(match[0].lower(), match[0]))
        offset = match.end()
    return "".join([*parts, pseudo_translate(text[offset:], target)])
