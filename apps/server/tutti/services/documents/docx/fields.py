"""Groups the runs of complex fields, and decides which field results are translated."""

import re
from dataclasses import dataclass

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.services.documents.docx.inlines import (
    Container,
    Inline,
    Opaque,
    iterate_opaques,
    join_text,
)
from tutti.services.documents.docx.ooxml import get_word_attribute
from tutti.services.documents.markup import contains_letter

# The order_key of the pieces of a field that starts or ends in another paragraph or container.
FIELD_ORDER_KEY = "field"
MAX_FIELD_DEPTH = 50

_FIELD_TYPE_PATTERN = re.compile(r"=|\w+")
# fmt: off
_COMPUTED_FIELD_TYPES = frozenset({
    "=", "ADDIN", "AUTHOR", "AUTONUM", "AUTONUMLGL", "AUTONUMOUT", "CITATION", "EDITTIME", "EQ",
    "FILENAME", "FILESIZE", "LASTSAVEDBY", "LISTNUM", "MERGEFIELD", "NOTEREF", "NUMCHARS",
    "NUMPAGES", "NUMWORDS", "PAGE", "PAGEREF", "REVNUM", "SECTION", "SECTIONPAGES", "SEQ", "SYMBOL",
    "TEMPLATE", "USERINITIALS", "USERNAME",
})
# fmt: on


@dataclass(slots=True)
class _OpenField:
    begin_index: int
    result_index: int | None = None


def create_field(code: str, result: list[Inline]) -> Container:
    match = _FIELD_TYPE_PATTERN.search(code)
    field_type = match[0].upper() if match else ""
    has_words = contains_letter(join_text(result))
    return Container(
        result,
        is_link=field_type == "HYPERLINK",
        is_translatable=has_words and field_type not in _COMPUTED_FIELD_TYPES,
    )


def group_fields(inlines: list[Inline]) -> list[Inline]:
    """Replace each complex field that begins and ends within `inlines` with a container."""
    grouped: list[Inline] = []
    open_fields: list[_OpenField] = []
    for inline in inlines:
        grouped.append(inline)
        if not isinstance(inline, Opaque) or inline.order_key != FIELD_ORDER_KEY:
            continue
        character_type = get_word_attribute(inline.element, "fldCharType")
        if character_type == "begin":
            open_fields.append(_OpenField(len(grouped) - 1))
            if len(open_fields) > MAX_FIELD_DEPTH:
                detail = f"field nesting exceeds MAX_FIELD_DEPTH={MAX_FIELD_DEPTH}"
                raise DocumentError(DocumentErrorCode.COMPLEXITY_LIMIT, detail)
        elif character_type == "separate" and open_fields:
            open_fields[-1].result_index = len(grouped)
        elif character_type == "end" and open_fields:
            _close_field(grouped, open_fields.pop())
    return grouped


def _close_field(grouped: list[Inline], open_field: _OpenField) -> None:
    result_index = open_field.result_index or len(grouped) - 1
    prefix, suffix = grouped[open_field.begin_index : result_index], grouped[-1:]
    code = ""
    for piece in iterate_opaques(prefix + suffix):
        if piece.order_key == FIELD_ORDER_KEY:
            piece.order_key = None
            code += piece.element.text or ""
    field = create_field(code, grouped[result_index:-1])
    field.prefix, field.suffix = prefix, suffix
    grouped[open_field.begin_index :] = [field]
