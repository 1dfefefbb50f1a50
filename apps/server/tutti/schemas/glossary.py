from typing import Annotated

from pydantic import Field

from tutti.core.input_limits import MAX_GLOSSARY_TERM_LENGTH
from tutti.schemas.base import ApiModel, LanguageCode, NonBlankText

TermText = Annotated[NonBlankText, Field(max_length=MAX_GLOSSARY_TERM_LENGTH)]


class GlossaryTerm(ApiModel):
    term: TermText
    translations: dict[LanguageCode, TermText] = Field(
        description="The fixed translation per target. Empty keeps the term in every language."
    )
