"""The base model and the field types that request and response schemas share."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from tutti.core.languages import AUTO_DETECT, LANGUAGES


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def _validate_language_code(code: str) -> str:
    if code not in LANGUAGES:
        raise ValueError("language code is not listed by GET /languages")
    return code


def _validate_source_code(code: str) -> str:
    return code if code == AUTO_DETECT else _validate_language_code(code)


def _validate_unique_codes(codes: list[str]) -> list[str]:
    if len(set(codes)) != len(codes):
        raise ValueError("language codes must be unique")
    return codes


def _validate_not_blank(text: str) -> str:
    if text.isspace():
        raise ValueError("text must not be blank")
    return text


# A length constraint makes Pydantic encode the string, which rejects lone surrogates.
Text = Annotated[str, StringConstraints(min_length=0)]
NonBlankText = Annotated[str, StringConstraints(min_length=1), AfterValidator(_validate_not_blank)]
LanguageCode = Annotated[str, Field(examples=["es"]), AfterValidator(_validate_language_code)]
SourceLanguageCode = Annotated[str, Field(examples=["auto"]), AfterValidator(_validate_source_code)]
TargetLanguageCodes = Annotated[
    list[LanguageCode], Field(min_length=1), AfterValidator(_validate_unique_codes)
]
