"""The three classes of script for which Word keeps separate fonts, sizes and languages."""

from collections.abc import Iterator
from typing import Literal

import regex

from tutti.core.languages import Language

# The run property that makes Word apply complex-script formatting.
ScriptFlag = Literal["rtl", "cs"]

_EAST_ASIAN_SCRIPTS = frozenset({"Hans", "Hant", "Jpan", "Kore"})
_SIMPLE_SCRIPTS = frozenset({"Armn", "Cans", "Cyrl", "Ethi", "Geor", "Grek", "Latn"})

_RTL_CLASSES = r"\p{Bidi_Class=R}\p{Bidi_Class=AL}"
_SIMPLE_LETTERS = r"\p{Latin}\p{Cyrillic}\p{Greek}"
_RTL_WORD_PATTERN = regex.compile(rf"[{_RTL_CLASSES}]+")
_LTR_WORD_PATTERN = regex.compile(r"\p{Bidi_Class=L}+")
_RTL_SPAN_PATTERN = regex.compile(
    rf"([{_RTL_CLASSES}](?:\P{{Bidi_Class=L}}*[{_RTL_CLASSES}])?\p{{M}}*)"
)
# A bracket joins a span only with its partner, or one of the pair would be drawn mirrored.
_SPAN_CHARACTER = rf"[[{_SIMPLE_LETTERS}\P{{L}}]--[()\[\]]]"
_BRACKETED_TEXT = rf"[(\[]{_SPAN_CHARACTER}*+[)\]]"
_SIMPLE_SPAN_PATTERN = regex.compile(
    rf"([{_SIMPLE_LETTERS}](?:{_SPAN_CHARACTER}*+{_BRACKETED_TEXT})*"
    rf"(?:{_SPAN_CHARACTER}*[{_SIMPLE_LETTERS}0-9+#])?)",
    regex.V1,
)


def is_east_asian(language: Language) -> bool:
    return language.script in _EAST_ASIAN_SCRIPTS


def is_complex_script(language: Language) -> bool:
    return language.script not in _SIMPLE_SCRIPTS and not is_east_asian(language)


def get_language_attribute(language: Language) -> str:
    """Return the attribute of `w:lang` that Word reads for the language's script."""
    if is_east_asian(language):
        return "eastAsia"
    return "bidi" if is_complex_script(language) else "val"


def is_mostly_rtl(text: str) -> bool:
    rtl_count = sum(map(len, _RTL_WORD_PATTERN.findall(text)))
    return rtl_count > 0 and rtl_count > sum(map(len, _LTR_WORD_PATTERN.findall(text)))


def split_by_script(text: str, target: Language) -> Iterator[tuple[str, ScriptFlag | None]]:
    """Split text into the runs that Word needs: a Latin name in Arabic must not have `w:rtl`."""
    flags: tuple[ScriptFlag | None, ScriptFlag | None]
    if is_complex_script(target):
        pattern, flags = _SIMPLE_SPAN_PATTERN, ("rtl" if target.direction == "rtl" else "cs", None)
    else:
        pattern, flags = _RTL_SPAN_PATTERN, (None, "rtl")
    for index, span in enumerate(pattern.split(text)):
        if span:
            yield span, flags[index % 2]
