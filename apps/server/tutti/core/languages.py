"""The language table. Names, scripts and locales are from the Unicode CLDR."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from importlib.resources import files
from typing import Literal

from pydantic import TypeAdapter

AUTO_DETECT = "auto"

Direction = Literal["ltr", "rtl"]


@dataclass(frozen=True, slots=True)
class Language:
    """A row of languages.csv. An empty vendor code means that the vendor lacks the language."""

    code: str
    english_name: str
    native_name: str
    script: str
    direction: Direction
    google_code: str
    azure_code: str
    amazon_code: str
    speech_locale: str


def _load_languages() -> dict[str, Language]:
    lines = files("tutti.core").joinpath("languages.csv").read_text(encoding="utf-8").splitlines()
    languages = TypeAdapter(list[Language]).validate_python(list(csv.DictReader(lines)))
    return {language.code: language for language in languages}


LANGUAGES: Mapping[str, Language] = _load_languages()


def get_source_language(source_lang: str) -> Language | None:
    """Return the language of a request's source_lang, or None for automatic detection."""
    return None if source_lang == AUTO_DETECT else LANGUAGES[source_lang]
