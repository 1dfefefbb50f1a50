"""The text units of WordprocessingML paragraphs."""

from collections.abc import Iterator

from tutti.core.languages import Language
from tutti.services.documents.docx.inline_segment import InlineSegment
from tutti.services.documents.docx.inlines import Inline, Opaque, iterate_opaques, join_text
from tutti.services.documents.docx.ooxml import (
    COMPATIBILITY_NAMESPACE,
    WORD_NAMESPACES,
    Element,
    get_namespace,
    get_word_attribute,
    get_word_name,
    remove_element,
)
from tutti.services.documents.docx.paragraph_reader import read_inlines
from tutti.services.documents.docx.paragraph_writer import ParagraphWriter
from tutti.services.documents.docx.run_formats import RunFormatTable
from tutti.services.documents.markup import contains_letter

_BRANCH_TAGS = (COMPATIBILITY_NAMESPACE + "Choice", COMPATIBILITY_NAMESPACE + "Fallback")


class WordParagraph:
    def __init__(
        self, element: Element, inlines: list[Inline], namespace: str, formats: RunFormatTable
    ) -> None:
        self._element = element
        self._namespace = namespace
        self._formats = formats
        self._ordered_opaques: dict[str, list[Opaque]] = {}
        for opaque in iterate_opaques(inlines):
            if opaque.order_key is not None:
                self._ordered_opaques.setdefault(opaque.order_key, []).append(opaque)
        self._segment = InlineSegment(inlines)
        self.markup = self._segment.markup

    def apply_translation(self, translation: str, target: Language) -> None:
        writer = ParagraphWriter(self._namespace, self._formats, target, self._ordered_opaques)
        writer.replace_content(self._element, self._segment.build_inlines(translation))


def extract_word_paragraphs(root: Element, formats: RunFormatTable) -> Iterator[WordParagraph]:
    """Prepare a part for translation, and yield its paragraphs that hold a letter."""
    namespace = get_namespace(root)
    if namespace not in WORD_NAMESPACES:
        return
    _merge_drop_caps(root, namespace)
    _remove_data_bindings(root, namespace)
    for element in root.iter(namespace + "p", *_BRANCH_TAGS):
        if next(element.iter(namespace + "t"), None) is None:
            continue
        # A branch of mc:AlternateContent counts as a paragraph when it holds runs directly.
        if element.tag in _BRANCH_TAGS and element.find(namespace + "r") is None:
            continue
        inlines = read_inlines(element, formats)
        if contains_letter(join_text(inlines)):
            yield WordParagraph(element, inlines, namespace, formats)


def _remove_data_bindings(root: Element, namespace: str) -> None:
    """Unbind the controls that hold words, or Word would restore their source text on opening."""
    for binding in list(root.iter("{*}dataBinding")):
        control = next(binding.iterancestors(namespace + "sdt"), None)
        if control is not None and contains_letter("".join(control.itertext(namespace + "t"))):
            remove_element(binding)


def _merge_drop_caps(root: Element, namespace: str) -> None:
    """Return each drop cap, which Word stores as a paragraph of its own, to its word."""
    for frame in list(root.iter(namespace + "framePr")):
        if get_word_attribute(frame, "dropCap") not in ("drop", "margin"):
            continue
        drop_cap = next(frame.iterancestors(namespace + "p"), None)
        if drop_cap is None or (paragraph := drop_cap.getnext()) is None:
            continue
        first_run = paragraph.find(f"{namespace}r[{namespace}t]")
        if first_run is not None:
            _move_drop_cap(drop_cap, first_run, namespace)


def _move_drop_cap(drop_cap: Element, first_run: Element, namespace: str) -> None:
    first_text = next(first_run.iterchildren(namespace + "t"))
    for child in list(drop_cap):
        if get_word_name(child) == "r":
            for content in list(child):
                if get_word_name(content) != "rPr":
                    first_text.addprevious(content)
        elif get_word_name(child) != "pPr":
            first_run.addprevious(child)
    remove_element(drop_cap)
