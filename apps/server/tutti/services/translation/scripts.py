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


def extract_script_characters(text: str, script: str) -> str:
    return "".join(_compile_script_pattern(script).findall(text))


def count_script_characters(text: str, script: str) -> int:
    return len(extract_script_characters(text, script))


@cache
def _compile_script_pattern(script: str) -> regex.Pattern[str]:
    return regex.compile(f"[{build_character_class(script)}]+")
