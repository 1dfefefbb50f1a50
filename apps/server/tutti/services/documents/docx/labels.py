"""Visible text outside paragraphs: chart labels, list labels, drop-down items and WordArt."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

import regex

from tutti.core.languages import Language
from tutti.services.documents.docx.ooxml import (
    Element,
    create_word_tags,
    find_child,
    get_child_value,
    get_local_name,
    get_namespace,
    get_word_attribute,
)
from tutti.services.documents.markup import (
    Placeholder,
    contains_letter,
    parse_markup,
    serialize_markup,
)

_CHART_LABEL_PATHS = (
    ".//{*}strCache/{*}pt/{*}v",
    ".//{*}strLit/{*}pt/{*}v",
    ".//{*}multiLvlStrCache/{*}lvl/{*}pt/{*}v",
    ".//{*}tx/{*}v",
    ".//{*}txData/{*}v",
    ".//{*}strDim/{*}lvl/{*}pt",
    ".//{*}trendline/{*}name",
)
_WORD_ART_TAG = "{urn:schemas-microsoft-com:vml}textpath"
_LEVEL_NUMBER_PATTERN = re.compile(r"(%[1-9])")
# "Article %1" and "第%1条" hold a word; "A.%1" does not.
_LABEL_WORD_PATTERN = regex.compile(r"[\p{L}\p{M}]{3}|[\p{Han}\p{Hangul}]")
# Word refuses a file with a longer drop-down item.
_MAX_LIST_ITEM_LENGTH = 255


@dataclass(frozen=True, slots=True)
class Label:
    """Plain text in an attribute, or in the element itself when `attribute` is None."""

    markup: str
    element: Element
    attribute: str | None = None
    placeholder_texts: tuple[str, ...] = ()
    max_length: int | None = None

    def apply_translation(self, translation: str, target: Language) -> None:
        text = ""
        for token in parse_markup(translation):
            if isinstance(token, str):
                text += token
            elif isinstance(token, Placeholder):
                text += self.placeholder_texts[token.id]
        if self.attribute is None:
            self.element.text = text
        else:
            self.element.set(self.attribute, text[: self.max_length])


def extract_labels(root: Element) -> Iterator[Label]:
    if get_local_name(root) == "chartSpace":
        for path in _CHART_LABEL_PATHS:
            for element in root.iterfind(path):
                if contains_letter(text := element.text or ""):
                    yield Label(serialize_markup([text]), element)
    for element in root.iter(_WORD_ART_TAG):
        if contains_letter(text := element.get("string", "")):
            yield Label(serialize_markup([text]), element, "string")
    for element in root.iter(create_word_tags("listItem", "listEntry")):
        name = "displayText" if get_local_name(element) == "listItem" else "val"
        if contains_letter(text := get_word_attribute(element, name)):
            attribute = get_namespace(element) + name
            markup = serialize_markup([text])
            yield Label(markup, element, attribute, max_length=_MAX_LIST_ITEM_LENGTH)


def extract_numbering_labels(root: Element) -> Iterator[Label]:
    for level in root.iter(create_word_tags("lvl")):
        element = find_child(level, "lvlText")
        if element is None or not _LABEL_WORD_PATTERN.search(get_word_attribute(element)):
            continue
        pieces = _LEVEL_NUMBER_PATTERN.split(get_child_value(level, "lvlText"))
        markup = serialize_markup(
            Placeholder(index // 2) if index % 2 else piece for index, piece in enumerate(pieces)
        )
        yield Label(markup, element, get_namespace(element) + "val", tuple(pieces[1::2]))
