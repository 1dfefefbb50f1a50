"""Writes inlines as the children of a WordprocessingML paragraph."""

from collections.abc import Iterable, Mapping, Sequence

from lxml.etree import SubElement

from tutti.core.languages import Language
from tutti.services.documents.docx.inlines import Container, Inline, Opaque, Text
from tutti.services.documents.docx.ooxml import XML_SPACE, Element
from tutti.services.documents.docx.paragraph_reader import (
    NON_BREAKING_HYPHEN,
    count_property_children,
    get_content_element,
)
from tutti.services.documents.docx.run_formats import RunFormatTable
from tutti.services.documents.docx.scripts import split_by_script


class ParagraphWriter:
    """Writes one translation of one paragraph.

    Kept elements are moved and never copied, so the paragraphs of a text box stay in the tree.
    """

    def __init__(
        self,
        namespace: str,
        formats: RunFormatTable,
        target: Language,
        ordered_opaques: Mapping[str, Sequence[Opaque]],
    ) -> None:
        self._namespace = namespace
        self._formats = formats
        self._target = target
        self._ordered_opaques = {key: iter(group) for key, group in ordered_opaques.items()}

    def replace_content(self, parent: Element, inlines: Iterable[Inline]) -> None:
        # Old children are deleted last, because lxml is slow to detach a large drawing.
        start_index = count_property_children(parent)
        sentinel = SubElement(parent, self._namespace + "r")
        self._write_inlines(parent, inlines)
        del parent[start_index : parent.index(sentinel) + 1]

    def _write_inlines(self, parent: Element, inlines: Iterable[Inline]) -> None:
        for inline in inlines:
            if isinstance(inline, Text):
                self._write_text(parent, inline)
            elif isinstance(inline, Opaque):
                self._write_opaque(parent, inline)
            else:
                self._write_container(parent, inline)

    def _write_container(self, parent: Element, container: Container) -> None:
        if container.element is None:
            self._write_inlines(parent, (*container.prefix, *container.children, *container.suffix))
        else:
            parent.append(container.element)
            self.replace_content(get_content_element(container.element), container.children)

    def _write_opaque(self, parent: Element, opaque: Opaque) -> None:
        if opaque.order_key is not None:
            opaque = next(self._ordered_opaques[opaque.order_key])
        if opaque.format is not None:
            parent = self._add_run(parent, opaque.format.properties)
        parent.append(opaque.element)

    def _write_text(self, parent: Element, node: Text) -> None:
        if not node.uses_target_format:
            self._add_text(self._add_run(parent, node.format.properties), node.text)
            return
        for text, script_flag in split_by_script(node.text, self._target):
            properties = self._formats.get_target_properties(node.format, self._target, script_flag)
            self._add_text(self._add_run(parent, properties), text)

    def _add_run(self, parent: Element, properties: Element | None) -> Element:
        run = SubElement(parent, self._namespace + "r")
        if properties is not None:
            run.append(self._formats.copy_properties(properties))
        return run

    def _add_text(self, run: Element, text: str) -> None:
        for index, span in enumerate(text.split(NON_BREAKING_HYPHEN)):
            if index:
                SubElement(run, self._namespace + "noBreakHyphen")
            if span:
                element = SubElement(run, self._namespace + "t")
                element.set(XML_SPACE, "preserve")
                element.text = span
