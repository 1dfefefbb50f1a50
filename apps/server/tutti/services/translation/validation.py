"""Rejects AI outputs with a gross fault, by comparing them with the source and other candidates.

The checks measure form, not meaning, and hold no words of any language. Without candidates they
are more lenient, because there is less evidence and no other text to fall back to.
"""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from statistics import median

from tutti.core.languages import Language
from tutti.services.translation.protected_tokens import ENTITY
from tutti.services.translation.scripts import extract_foreign_letters
from tutti.services.translation.text_profile import TextProfile


class OutputFault(StrEnum):
    EMPTY = "empty"
    ADDED_MARKUP = "added_markup"
    LINE_COUNT = "line_count"
    LOST_TOKEN = "lost_token"
    REPETITION = "repetition"
    TOO_LONG = "too_long"
    TOO_SHORT = "too_short"
    UNTRANSLATED = "untranslated"
    WRONG_SCRIPT = "wrong_script"
    UNRELATED = "unrelated"


@dataclass(frozen=True, slots=True)
class _LengthBounds:
    min_ratio: float
    max_ratio: float
    margin: int


_BOUNDS_AGAINST_CANDIDATES = _LengthBounds(min_ratio=0.72, max_ratio=1.6, margin=20)
_BOUNDS_AGAINST_SOURCE = _LengthBounds(min_ratio=0.45, max_ratio=2.2, margin=40)

_MARKUP_PATTERNS = (
    re.compile("```"),
    re.compile(r"\*\*[^*\n]+\*\*"),
    re.compile(r"\A#{1,6} "),
    re.compile("</[a-z]{1,10}>"),
    re.compile(ENTITY),
)
_MAX_LIST_LINE_LENGTH = 100
_EXTRA_TEXT_RATIO = 1.25
_MIN_REPETITION_LENGTH = 60
_MIN_DENSITY_RATIO = 0.4
# Below this the source is a loop itself, and its density depends only on its encoding.
_MIN_SOURCE_DENSITY = 0.1
_IDENTIFIER_CHARACTER_PATTERN = re.compile(r"[0-9$#/_=+]")
_MIN_FOREIGN_WORD_LENGTH = 3
_MAX_SCRIPT_SHARE_DEFICIT = 0.35
_MIN_SCRIPT_SHARE = 0.3
_MIN_UNRELATED_LENGTH = 35
_MIN_NGRAM_OVERLAP = 0.1


class OutputValidator:
    """Validates the outputs of one source text, and measures each distinct text once."""

    def __init__(self, source_text: str) -> None:
        self._source = TextProfile(source_text)
        self._profiles: dict[str, TextProfile] = {}

    def find_fault(
        self,
        output_text: str,
        target: Language,
        candidates: Sequence[str] = (),
        glossary: Mapping[str, str] | None = None,
        allows_copy: bool = False,
    ) -> OutputFault | None:
        """Return the first fault of `output_text`. `candidates` are trusted translations."""
        if not output_text.strip():
            return OutputFault.EMPTY
        output = self._get_profile(output_text)
        profiles = [self._get_profile(candidate) for candidate in candidates]
        comparison = _Comparison(self._source, output, profiles, target, allows_copy)
        if fault := comparison.find_structure_fault():
            return fault
        if output_text in candidates:
            return None
        fault = comparison.find_wording_fault()
        if fault and glossary and any(required in output_text for required in glossary.values()):
            # The candidates ignore the glossary, so judge only the text around its terms.
            source = TextProfile(_remove_terms(self._source.text, glossary.keys()))
            output = TextProfile(_remove_terms(output_text, glossary.values()))
            return _Comparison(source, output, [], target, allows_copy).find_wording_fault()
        return fault

    def _get_profile(self, text: str) -> TextProfile:
        return self._profiles.setdefault(text, TextProfile(text))


def find_segment_fault(
    source_text: str, output_text: str, target: Language, glossary: Mapping[str, str] | None = None
) -> OutputFault | None:
    """Validate the plain text of a document segment, which may rightly be unchanged."""
    validator = OutputValidator(source_text)
    return validator.find_fault(output_text, target, glossary=glossary, allows_copy=True)


@dataclass(frozen=True, slots=True)
class _Comparison:
    source: TextProfile
    output: TextProfile
    candidates: Sequence[TextProfile]
    target: Language
    allows_copy: bool

    def find_structure_fault(self) -> OutputFault | None:
        if self._has_added_markup():
            return OutputFault.ADDED_MARKUP
        if self._has_wrong_line_count():
            return OutputFault.LINE_COUNT
        if any(token not in self.output.text for token in self.source.protected_tokens):
            return OutputFault.LOST_TOKEN
        return None

    def find_wording_fault(self) -> OutputFault | None:
        if self.output.is_copy_of(self.source):
            return OutputFault.UNTRANSLATED if self._needs_translation() else None
        # A candidate that left the text untranslated is no evidence of a translation's form.
        translations = [item for item in self.candidates if not item.is_copy_of(self.source)]
        return replace(self, candidates=translations)._find_translation_fault()

    def _find_translation_fault(self) -> OutputFault | None:
        if self._has_repetition():
            return OutputFault.REPETITION
        if fault := self._find_length_fault():
            return fault
        if self._has_wrong_script():
            return OutputFault.WRONG_SCRIPT
        return OutputFault.UNRELATED if self._is_unrelated() else None

    def _has_added_markup(self) -> bool:
        return any(
            pattern.search(self.output.text) and not pattern.search(self.source.text)
            for pattern in _MARKUP_PATTERNS
        )

    def _has_wrong_line_count(self) -> bool:
        """Whether added lines hold extra text, or a list lost lines that a candidate kept."""
        expected_count = self.source.line_count
        if self.output.line_count > expected_count:
            return self._has_extra_text()
        is_list = self.source.weighted_length <= expected_count * _MAX_LIST_LINE_LENGTH
        is_kept_elsewhere = any(profile.line_count == expected_count for profile in self.candidates)
        return is_list and is_kept_elsewhere and self.output.line_count < expected_count

    def _has_extra_text(self) -> bool:
        return self.output.weighted_length > self._get_expected_length() * _EXTRA_TEXT_RATIO

    def _needs_translation(self) -> bool:
        source = self.source
        if self.allows_copy or source.is_source_code:
            return False
        if any(candidate.is_copy_of(source) for candidate in self.candidates):
            return False
        if source.is_prose:
            return True
        # A short text in capitals, or with digits or symbols, may be an acronym, a unit or an id.
        if source.text.isupper() or _IDENTIFIER_CHARACTER_PATTERN.search(source.text):
            return False
        return not self._is_respelled_name() if self.candidates else self._is_foreign_word()

    def _is_respelled_name(self) -> bool:
        return self.source.text.istitle() and any(
            candidate.has_similar_prefix(self.source) for candidate in self.candidates
        )

    def _is_foreign_word(self) -> bool:
        """Other scripts borrow names, which have capitals, and commands, which are ASCII."""
        text = self.source.text
        return (
            text == text.lower()
            and not self.source.letters.isascii()
            and self.source.weighted_length >= _MIN_FOREIGN_WORD_LENGTH
            and self.source.compute_script_share(self.target.script) == 0
        )

    def _has_repetition(self) -> bool:
        if (
            self.output.weighted_length < _MIN_REPETITION_LENGTH
            or not self.output.has_recurring_middle
            or self.source.information_density < _MIN_SOURCE_DENSITY
        ):
            return False
        return (
            self.output.information_density < _MIN_DENSITY_RATIO * self.source.information_density
        )

    def _get_expected_length(self) -> float:
        return median(profile.weighted_length for profile in self.candidates or [self.source])

    def _find_length_fault(self) -> OutputFault | None:
        bounds = _BOUNDS_AGAINST_CANDIDATES if self.candidates else _BOUNDS_AGAINST_SOURCE
        expected_length = self._get_expected_length()
        # NMT engines drop sentences, so the source's length is never too long.
        full_length = max(expected_length, self.source.weighted_length)
        if self.output.weighted_length > full_length * bounds.max_ratio + bounds.margin:
            return OutputFault.TOO_LONG
        if self.output.weighted_length < (expected_length - bounds.margin) * bounds.min_ratio:
            return OutputFault.TOO_SHORT
        return None

    def _has_wrong_script(self) -> bool:
        script = self.target.script
        share = self.output.compute_script_share(script)
        if share >= 1 - _MAX_SCRIPT_SHARE_DEFICIT:
            return False
        if not self.candidates:
            return share < _MIN_SCRIPT_SHARE and not self._is_borrowed_latin_text()
        expected_share = min(profile.compute_script_share(script) for profile in self.candidates)
        return share < expected_share - _MAX_SCRIPT_SHARE_DEFICIT

    def _is_borrowed_latin_text(self) -> bool:
        """Whether the letters outside the target's script may be names, terms or source code."""
        foreign_letters = extract_foreign_letters(self.output.letters, self.target.script)
        if extract_foreign_letters(foreign_letters, "Latn"):
            return False
        return self.source.is_source_code or not self.output.is_prose

    def _is_unrelated(self) -> bool:
        """Whether the output is longer than the candidates and shares almost nothing with them."""
        is_short = self.output.weighted_length < _MIN_UNRELATED_LENGTH
        if not self.candidates or is_short or not self._has_extra_text():
            return False
        candidate_ngrams = set().union(*(candidate.ngrams for candidate in self.candidates))
        shared_count = len(self.output.ngrams & candidate_ngrams)
        return shared_count < _MIN_NGRAM_OVERLAP * min(
            len(self.output.ngrams), len(candidate_ngrams)
        )


def _remove_terms(text: str, terms: Iterable[str]) -> str:
    pattern = "|".join(map(re.escape, sorted(terms, key=len, reverse=True)))
    return re.sub(pattern, " ", text, flags=re.IGNORECASE)
