"""XML helpers that work on both Transitional and Strict OOXML."""

from collections.abc import Sequence
from contextlib import suppress
from functools import lru_cache
from typing import TypeAlias

from lxml import etree

from tutti.core.document_errors import DocumentError, DocumentErrorCode

Element: TypeAlias = etree._Element

# Namespaces are in Clark notation, so that `namespace + name` is an lxml tag.
WORD_NAMESPACES = (
    "{http://schemas.openxmlformats.org/wordprocessingml/2006/main}",
    "{http://purl.oclc.org/ooxml/wordprocessingml/main}",
)
DRAWING_NAMESPACES = (
    "{http://schemas.openxmlformats.org/drawingml/2006/main}",
    "{http://purl.oclc.org/ooxml/drawingml/main}",
)
COMPATIBILITY_NAMESPACE = "{http://schemas.openxmlformats.org/markup-compatibility/2006}"
XML_SPACE = "{http://www.w3.org/XML/1998/namespace}space"


def parse_xml(content: bytes) -> Element:
    """Parse a part. Entities are never resolved, and a DTD is refused, as Word refuses it."""
    # `recover` is for the malformed namespace URIs of real files; _check_errors refuses the rest.
    parser = etree.XMLParser(
        recover=True, resolve_entities=False, remove_comments=True, remove_pis=True
    )
    root = None
    with suppress(etree.XMLSyntaxError):
        root = etree.fromstring(content, parser)
    _check_errors({error.type for error in parser.error_log.filter_from_errors()})
    if root is None or root.getroottree().docinfo.doctype:
        raise DocumentError(DocumentErrorCode.DAMAGED_FILE, "part is empty or declares a DTD")
    return root


def serialize_xml(root: Element) -> bytes:
    return etree.tostring(root, xml_declaration=True, encoding="UTF-8", standalone=True)


def get_namespace(element: Element) -> str:
    return _split_tag(str(element.tag))[0]


def get_local_name(element: Element) -> str:
    return _split_tag(str(element.tag))[1]


def get_word_name(element: Element) -> str:
    """Return the local name of a WordprocessingML element, or "" for another namespace."""
    namespace, local_name = _split_tag(str(element.tag))
    return local_name if namespace in WORD_NAMESPACES else ""


def get_word_attribute(element: Element, name: str = "val") -> str:
    return element.get(get_namespace(element) + name, "")


def create_word_tags(*names: str) -> list[str]:
    return [namespace + name for namespace in WORD_NAMESPACES for name in names]


def find_child(parent: Element, name: str) -> Element | None:
    """Return the first child called `name` in the parent's namespace."""
    return next(parent.iterchildren(get_namespace(parent) + name), None)


def get_child_value(parent: Element, name: str) -> str:
    child = find_child(parent, name)
    return "" if child is None else get_word_attribute(child)


def is_enabled(toggle: Element | None) -> bool:
    return toggle is not None and get_word_attribute(toggle) not in ("0", "false", "off")


def remove_element(element: Element | None) -> None:
    if element is not None and (parent := element.getparent()) is not None:
        parent.remove(element)


def reset_child(parent: Element, name: str, schema_order: Sequence[str]) -> Element:
    """Replace or add the empty child `name` at its schema position, which Word enforces."""
    remove_element(find_child(parent, name))
    predecessors = schema_order[: schema_order.index(name)]
    child = parent.makeelement(get_namespace(parent) + name)
    for sibling in reversed(parent):
        if get_word_name(sibling) in predecessors:
            sibling.addnext(child)
            return child
    parent.insert(0, child)
    return child


def ensure_first_child(parent: Element, name: str) -> Element:
    child = find_child(parent, name)
    return reset_child(parent, name, (name,)) if child is None else child


def _check_errors(error_types: set[int]) -> None:
    """Report error types and not the parser's messages, which can quote document text."""
    if etree.ErrorTypes.ERR_RESOURCE_LIMIT in error_types:
        raise DocumentError(DocumentErrorCode.COMPLEXITY_LIMIT, "XML exceeds a parser limit")
    if error_types - {etree.ErrorTypes.WAR_NS_URI}:
        raise DocumentError(DocumentErrorCode.DAMAGED_FILE, f"XML has error_types={error_types}")


@lru_cache(maxsize=4096)
def _split_tag(tag: str) -> tuple[str, str]:
    namespace, brace, local_name = tag.rpartition("}")
    return namespace + brace, local_name
