"""Maps between the app's language codes and the codes that engines use."""

from collections.abc import Callable

from tutti.core.languages import LANGUAGES, Language

_ALIASES = {
    "iw": "he",
    "jw": "jv",
    "ku": "kmr",
    "no": "nb",
    "pt": "pt-BR",
    "sr": "sr-Cyrl",
    "tl": "fil",
    "zh": "zh-Hans",
    "zh-hk": "zh-Hant",
    "zh-tw": "zh-Hant",
}
_LANGUAGES_BY_TAG = {code.lower(): language for code, language in LANGUAGES.items()} | {
    alias: LANGUAGES[code] for alias, code in _ALIASES.items()
}
_SCRIPT_SUBTAG_LENGTH = 4


def find_language_by_tag(tag: str) -> Language | None:
    """Look up a BCP 47 tag. An unlisted region is ignored; an unlisted script has no match."""
    subtags = tag.strip().lower().replace("_", "-").split("-")
    language = _LANGUAGES_BY_TAG.get("-".join(subtags[:2])) or _LANGUAGES_BY_TAG.get(subtags[0])
    has_script = len(subtags) > 1 and len(subtags[1]) == _SCRIPT_SUBTAG_LENGTH
    if language and has_script and subtags[1] != language.script.lower():
        return None
    return language


class VendorCodes:
    """One vendor's column of the language table."""

    def __init__(self, get_code: Callable[[Language], str]) -> None:
        self.get_code = get_code
        self._languages = {
            code.lower(): language
            for language in LANGUAGES.values()
            if (code := get_code(language))
        }

    def find_language(self, vendor_code: str) -> Language | None:
        return self._languages.get(vendor_code.lower()) or find_language_by_tag(vendor_code)
