from tutti.core.engine_names import EngineName
from tutti.core.languages import Direction
from tutti.schemas.base import ApiModel


class LanguageInfo(ApiModel):
    """A language. The app looks up `speechLocale` on the device to find its speech support."""

    code: str
    english_name: str
    native_name: str
    script: str
    direction: Direction
    speech_locale: str
    engines: list[EngineName]
