"""Finds glossary terms in a text, ignoring case, Unicode form and line wrapping."""

import unicodedata
from collections.abc import Iterable, Mapping, Sequence
from itertools import pairwise

import regex

from tutti.core.languages import Language
from tutti.schemas.glossary import GlossaryTerm
from tutti.services.translation.scripts import SCRIPTS_WITHOUT_SPACES, build_character_class

# Korean, Arabic and Hebrew join particles to a word, so spaces do not delimit their terms either.
_UNDELIMITED_CHARACTERS = build_character_class(*SCRIPTS_WITHOUT_SPACES, "Kore", "Arab", "Hebr")
_WORD_PATTERN = regex.compile(
    rf"([[\p{{L}}\p{{M}}\p{{N}}]--[\p{{Lm}}\p{{Inherited}}{_UNDELIMITED_CHARACTERS}]]+)", regex.V1
)
# Placed around each word, it turns a substring test into a whole-word test. str.split() treats it
# as whitespace, so folded text never contains it.
_WORD_BOUNDARY = "\x1f"
# Terms are sent to paid engines but not metered, so the text's length bounds their total length.
_BASE_TOTAL_TERM_LENGTH = 200
_MAX_TERM_COVERAGE = 3


class _TextIndex:
    """Two set lookups rule out most terms, so that few need a scan of the text."""

    def __init__(self, text: str) -> None:
        folded_text = _fold_text(text)
        parts = _WORD_PATTERN.split(folded_text)
        self._bigrams = set(pairwise(folded_text))
        self._words = set(parts[1::2])
        self._marked_text = _WORD_BOUNDARY.join(parts)

    def contains_term(self, term: str) -> bool:
        folded_term = _fold_text(term)
        if not self._bigrams.issuperset(pairwise(folded_term)):
            return False
        parts = _WORD_PATTERN.split(folded_term)
        return (
            self._words.issuperset(parts[1::2]) and _WORD_BOUNDARY.join(parts) in self._marked_text
        )


def find_terms(terms: Sequence[GlossaryTerm], text: str) -> list[GlossaryTerm]:
    """Return the terms that occur in `text`, as whole words where the script delimits words."""
    if not terms:
        return []
    index = _TextIndex(text)
    remaining_length = _BASE_TOTAL_TERM_LENGTH + _MAX_TERM_COVERAGE * len(text)
    found_terms = []
    for term in terms:
        if len(term.term) <= remaining_length and index.contains_term(term.term):
            found_terms.append(term)
            remaining_length -= len(term.term)
    return found_terms


def resolve_terms(terms: Iterable[GlossaryTerm], target: Language) -> dict[str, str]:
    """Return the required translation of each term that has a rule for `target`."""
    return {
        term.term: term.translations.get(target.code, term.term)
        for term in terms
        if not term.translations or target.code in term.translations
    }


def find_unapplied_terms(
    glossary: Mapping[str, str], translated_texts: Iterable[str]
) -> dict[str, list[str]]:
    """Return, for each distinct text, the terms whose required translation it lacks."""
    return {text: _find_missing_terms(glossary, text) for text in set(translated_texts)}


def _find_missing_terms(glossary: Mapping[str, str], text: str) -> list[str]:
    """A required translation counts as present also inside a compound."""
    if all(required in text for required in glossary.values()):
        return []
    folded_text = _fold_text(text)
    return [
        term
        for term, required in glossary.items()
        if not _contains_substring(folded_text, _fold_text(required))
    ]


def _contains_substring(text: str, substring: str) -> bool:
    # A scan for one character is many times faster, and rules out a term in another script.
    return substring[:1] in text and substring in text


def _fold_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFC", text).replace("İ", "i").casefold()
    return " ".join(folded_text.replace("’", "'").split())
