"""Finds glossary terms in a text, ignoring case, Unicode form and line wrapping."""

import unicodedata
from collections.abc import Iterable, Mapping, Sequence

import regex

from tutti.core.languages import Language
from tutti.schemas.glossary import GlossaryTerm
from tutti.services.translation.scripts import SCRIPTS_WITHOUT_SPACES, build_character_class

# Korean, Arabic and Hebrew join particles to a word, so spaces do not delimit their terms either.
_UNDELIMITED_CHARACTERS = build_character_class(*SCRIPTS_WITHOUT_SPACES, "Kore", "Arab", "Hebr")
_WORD_PATTERN = regex.compile(
    rf"([[\p{{L}}\p{{M}}\p{{N}}]--[\p{{Lm}}\p{{Inherited}}{_UNDELIMITED_CHARACTERS}]]+)", regex.V1
)
# str.split() treats this character as whitespace, so folded text never contains it.
_WORD_BOUNDARY = "\x1f"


def find_terms(terms: Sequence[GlossaryTerm], text: str) -> list[GlossaryTerm]:
    """Return the terms that occur in `text`, as whole words where the script delimits words."""
    if not terms:
        return []
    marked_text = _mark_word_boundaries(text)
    return [term for term in terms if _mark_word_boundaries(term.term) in marked_text]


def resolve_terms(terms: Iterable[GlossaryTerm], target: Language) -> dict[str, str]:
    """Return the required translation of each term that has a rule for `target`."""
    return {
        term.term: term.translations.get(target.code, term.term)
        for term in terms
        if not term.translations or target.code in term.translations
    }


def find_unapplied_terms(glossary: Mapping[str, str], translated_text: str) -> list[str]:
    """Return the terms whose required translation is missing. It may be part of a compound."""
    if not glossary:
        return []
    folded_text = _fold_text(translated_text)
    return [term for term, required in glossary.items() if _fold_text(required) not in folded_text]


def _fold_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text).replace("İ", "i").casefold()
    return " ".join(folded_text.replace("’", "'").split())


def _mark_word_boundaries(text: str) -> str:
    """Surround each word with a marker, which turns a substring test into a whole-word test."""
    return _WORD_BOUNDARY.join(_WORD_PATTERN.split(_fold_text(text)))
