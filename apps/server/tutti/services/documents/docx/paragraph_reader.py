"""Reads the children of a WordprocessingML paragraph as inlines, without changing the XML."""

import re

from tutti.services.documents.docx.fields import FIELD_ORDER_KEY, create_field, group_fields
from tutti.services.documents.docx.inlines import Container, Inline, Opaque, RunFormat, Text
from tutti.services.documents.docx.ooxml import (
    XML_SPACE,
    Element,
    find_child,
    get_word_attribute,
    get_word_name,
)
from tutti.services.documents.docx.run_formats import RunFormatTable
from tutti.services.documents.docx.run_merging import merge_runs

NON_BREAKING_HYPHEN = "\u2011"

_CONTAINER_NAMES = frozenset({"hyperlink", "ins", "moveTo", "sdt", "customXml", "dir", "bdo"})
_DROPPED_RUN_CHILDREN = frozenset({"rPr", "lastRenderedPageBreak", "softHyphen"})
_RANGE_MARKER_SUFFIX_PATTERN = re.compile(r"(?:Start|End)$")
_SYMBOL_TEXT_PATTERN = re.compile(r"[\x00-\xff\uf000-\uf0ff]+")


def read_inlines(parent: Element, formats: RunFormatTable) -> list[Inline]:
    inlines: list[Inline] = []
    for child in parent[count_property_children(parent) :]:
        name = get_word_name(child)
        if name == "r":
            _read_run(child, formats, inlines)
        elif name in _CONTAINER_NAMES:
            children = read_inlines(get_content_element(child), formats)
            inlines.append(Container(children, child, is_link=name == "hyperlink"))
        elif name == "smartTag":
            inlines.extend(read_inlines(child, formats))
        elif name == "fldSimple":
            field = create_field(get_word_attribute(child, "instr"), read_inlines(child, formats))
            field.element = child
            inlines.append(field)
        elif name != "proofErr":
            inlines.append(Opaque(child, order_key=_get_range_key(child, name)))
    return group_fields(merge_runs(inlines)) if len(inlines) > 1 else inlines


def count_property_children(parent: Element) -> int:
    """Count the leading children, such as `w:pPr`, that describe the parent and must stay first."""
    child_count = 0
    for child in parent:
        if not get_word_name(child).endswith(("Pr", "fldData")):
            break
        child_count += 1
    return child_count


def get_content_element(container: Element) -> Element:
    content = find_child(container, "sdtContent")
    return container if content is None else content


def _read_run(run: Element, formats: RunFormatTable, inlines: list[Inline]) -> None:
    properties = None
    run_format = None
    for child in run:
        name = get_word_name(child)
        if name == "rPr":
            properties = child
        if name in _DROPPED_RUN_CHILDREN:
            continue
        run_format = run_format or formats.get_format(run, properties)
        if name == "t":
            _read_text(child, run_format, inlines)
        elif name == "noBreakHyphen" and not run_format.is_hidden:
            inlines.append(Text(NON_BREAKING_HYPHEN, run_format))
        elif name == "ruby" and (base := find_child(child, "rubyBase")) is not None:
            inlines.extend(read_inlines(base, formats))
        elif name in ("fldChar", "instrText"):
            inlines.append(Opaque(child, run_format, FIELD_ORDER_KEY))
        else:
            inlines.append(Opaque(child, run_format))


def _read_text(element: Element, run_format: RunFormat, inlines: list[Inline]) -> None:
    text = element.text or ""
    if "\n" in text:
        text = (text if element.get(XML_SPACE) == "preserve" else text.strip()).replace("\n", " ")
    is_symbol = run_format.has_symbol_font and _SYMBOL_TEXT_PATTERN.fullmatch(text)
    if run_format.is_hidden or is_symbol:
        inlines.append(Opaque(element, run_format))
    elif text:
        inlines.append(Text(text, run_format))


def _get_range_key(element: Element, name: str) -> str | None:
    """Return a key that the start and the end of a bookmark or another range share."""
    range_type, match_count = _RANGE_MARKER_SUFFIX_PATTERN.subn("", name)
    return f"{range_type}:{get_word_attribute(element, 'id')}" if match_count else None
