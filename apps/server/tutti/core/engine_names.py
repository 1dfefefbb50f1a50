from enum import StrEnum


class EngineName(StrEnum):
    """The translation engines, declared in fallback order."""

    GOOGLE = "google"
    AZURE = "azure"
    AMAZON = "amazon"
    GEMINI = "gemini"
    QIANFAN = "qianfan"
