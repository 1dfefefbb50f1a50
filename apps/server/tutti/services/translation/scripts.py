"""Properties of writing systems, by their ISO 15924 codes."""

from functools import cache

import regex

SCRIPTS_WITHOUT_SPACES = frozenset({"Hans", "Hant", "Jpan", "Khmr", "Laoo", "Mymr", "Thai", "Tibt"})

_UNICODE_SCRIPTS = {
    "Hans": ("Hani",),
    "Hant": ("Hani",),
    "Jpan": ("Hani", "Hira", "Kana"),
    "Kore": ("Hang",),
}


def build_character_class(*scripts: str) -> str:
    """Return the body of a `regex` character class that matches the characters of `scripts`."""
    names = {name for script in scripts for name in _UNICODE_SCRIPTS.get(script, (script,))}
    return "".join(rf"\p{{Script={name}}}" for name in sorted(names))


def count_script_characters(text: str, script: str) -> int:
    return sum(map(len, _compile_script_pattern(script).findall(text)))


def extract_foreign_letters(text: str, script: str) -> str:
    """Return the letters of `text` that belong to a script other than `script`."""
    return "".join(_compile_foreign_letter_pattern(script).findall(text))


@cache
def _compile_foreign_letter_pattern(script: str) -> regex.Pattern[str]:
    return regex.compile(
        rf"[^{build_character_class(script)}\p{{Common}}\p{{Inherited}}\P{{Alphabetic}}]+"
    )


@cache
def _compile_script_pattern(script: str) -> regex.Pattern[str]:
    return regex.compile(f"[{build_character_class(script)}]+")
