"""The source language of a job, chosen by the user or detected by the first engine to reply."""

from tutti.core.languages import LANGUAGES, Language
from tutti.services.translation.scripts import count_script_characters

# Engines report a bare `pt` for both variants, and the text's letters do not tell them apart.
_UNDETECTABLE_VARIANT_CODES = frozenset({"pt-BR", "pt-PT"})
# Standards of one macrolanguage, in which a whole sentence can be identical.
_MACROLANGUAGE_CODES = {"bs": "hbs", "hr": "hbs", "sr": "hbs", "id": "ms", "yue": "zh"}


class SourceLanguage:
    def __init__(self, text: str, selected_language: Language | None) -> None:
        self._text = text
        self.selected_language = selected_language
        self._detected_language: Language | None = None

    @property
    def language(self) -> Language | None:
        return self.selected_language or self._detected_language

    @property
    def detected_code(self) -> str | None:
        return self._detected_language.code if self._detected_language else None

    def record_detection(self, language: Language | None) -> None:
        """Keep the first detection, so that every target of the job uses the same one."""
        if language and self.language is None:
            self._detected_language = select_script_variant(language, self._text)

    def is_same_language(self, target: Language) -> bool:
        """Whether the text is known to be in the language, script and variant of `target`."""
        if self.selected_language:
            return self.selected_language.code == target.code
        return (
            self.detected_code == target.code
            and target.code not in _UNDETECTABLE_VARIANT_CODES
            and count_script_characters(self._text, target.script) > 0
        )

    def is_variant_of(self, target: Language) -> bool:
        """Whether source and target differ at most in region or national standard."""
        language = self.language
        if language is None or language.script != target.script:
            return False
        return _get_macrolanguage_code(language) == _get_macrolanguage_code(target)


def select_script_variant(language: Language, text: str) -> Language:
    """Decide the script from the text, since engines report a bare `zh` or `sr` for either."""
    if language.code in ("sr-Cyrl", "sr-Latn"):
        is_latin = count_script_characters(text, "Latn") > count_script_characters(text, "Cyrl")
        return LANGUAGES["sr-Latn" if is_latin else "sr-Cyrl"]
    if language.code in ("zh-Hans", "zh-Hant"):
        simplified_count = _count_encodable_ideographs(text, "gb2312")
        traditional_count = _count_encodable_ideographs(text, "big5")
        if simplified_count != traditional_count:
            return LANGUAGES["zh-Hans" if simplified_count > traditional_count else "zh-Hant"]
    return language


def _get_macrolanguage_code(language: Language) -> str:
    primary_subtag = language.code.split("-")[0]
    return _MACROLANGUAGE_CODES.get(primary_subtag, primary_subtag)


def _count_encodable_ideographs(text: str, encoding: str) -> int:
    return count_script_characters(text.encode(encoding, "ignore").decode(encoding), "Hans")
