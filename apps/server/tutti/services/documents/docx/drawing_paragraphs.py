"""The text units of DrawingML paragraphs, which charts and SmartArt use."""

from collections.abc import Hashable, Iterable, Iterator
from copy import copy

from lxml.etree import SubElement

from tutti.core.languages import Language
from tutti.services.documents.docx.inline_segment import InlineSegment
from tutti.services.documents.docx.inlines import Inline, Opaque, RunFormat, Text, join_text
from tutti.services.documents.docx.ooxml import (
    DRAWING_NAMESPACES,
    Element,
    find_child,
    get_namespace,
)
from tutti.services.documents.docx.run_formats import create_structure_key
from tutti.services.documents.docx.run_merging import merge_runs
from tutti.services.documents.markup import contains_letter

DRAWING_PARAGRAPH_TAGS = [namespace + "p" for namespace in DRAWING_NAMESPACES]

_PROOFING_ATTRIBUTES = ("lang", "altLang", "dirty", "err", "noProof", "smtClean")


class DrawingParagraph:
    def __init__(self, element: Element, inlines: list[Inline]) -> None:
        self._element = element
        self._segment = InlineSegment(inlines)
        self.markup = self._segment.markup

    def apply_translation(self, translation: str, target: Language) -> None:
        del self._element[:]
        self._write_inlines(self._segment.build_inlines(translation), target)

    def _write_inlines(self, inlines: Iterable[Inline], target: Language) -> None:
        for inline in inlines:
            if isinstance(inline, Text):
                self._write_text(inline, target)
            elif isinstance(inline, Opaque):
                self._element.append(inline.element)
            else:
                self._write_inlines(inline.children, target)

    def _write_text(self, node: Text, target: Language) -> None:
        namespace = get_namespace(self._element)
        run = SubElement(self._element, namespace + "r")
        properties = _copy_properties(run, node.format.properties)
        properties.set("lang", target.speech_locale)
        run.append(properties)
        SubElement(run, namespace + "t").text = node.text


def extract_drawing_paragraphs(root: Element) -> Iterator[DrawingParagraph]:
    for paragraph in root.iter(DRAWING_PARAGRAPH_TAGS):
        inlines = merge_runs(list(_read_inlines(paragraph)))
        if contains_letter(join_text(inlines)):
            yield DrawingParagraph(paragraph, inlines)


def _read_inlines(paragraph: Element) -> Iterator[Inline]:
    namespace = get_namespace(paragraph)
    appearance_ids: dict[Hashable, int] = {}
    for child in paragraph:
        if child.tag != namespace + "r":
            yield Opaque(child)
        elif text := child.findtext(namespace + "t"):
            properties = _copy_properties(child, find_child(child, "rPr"))
            for attribute in _PROOFING_ATTRIBUTES:
                properties.attrib.pop(attribute, "")
            key = create_structure_key(properties)
            appearance_id = appearance_ids.setdefault(key, len(appearance_ids))
            yield Text(text, RunFormat(appearance_id, properties))


def _copy_properties(run: Element, properties: Element | None) -> Element:
    return run.makeelement(get_namespace(run) + "rPr") if properties is None else copy(properties)
