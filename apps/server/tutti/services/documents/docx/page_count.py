"""Estimates the page count of a Word file, which stores no page layout."""

import math
import re
from collections.abc import Iterable

from tutti.services.documents.docx.ooxml import (
    COMPATIBILITY_NAMESPACE,
    Element,
    create_word_tags,
    get_child_value,
    get_namespace,
    get_word_attribute,
    is_enabled,
)

CHARACTERS_PER_PAGE = 3_000

# Hangul, kana, ideographs and full-width forms take the width of two Latin letters.
_WIDE_TEXT_PATTERN = re.compile(
    r"[\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\uff01-\uff60\U00020000-\U0003ffff]+"
)
_PAGE_COUNT_PATTERN = re.compile(r"[0-9]{1,6}")


def estimate_page_count(
    main_root: Element, note_roots: Iterable[Element], application_properties: Element | None
) -> int:
    text_width = sum(map(measure_text_width, (main_root, *note_roots)))
    return max(
        _read_declared_page_count(application_properties),
        _count_page_breaks(main_root) + 1,
        math.ceil(text_width / CHARACTERS_PER_PAGE),
    )


def _read_declared_page_count(application_properties: Element | None) -> int:
    if application_properties is None:
        return 0
    text = application_properties.findtext("{*}Pages", "").strip()
    return int(text) if _PAGE_COUNT_PATTERN.fullmatch(text) else 0


def _count_page_breaks(root: Element) -> int:
    namespace = get_namespace(root)
    break_types = [get_word_attribute(element, "type") for element in root.iter(namespace + "br")]
    toggles = filter(_is_current, root.iter(namespace + "pageBreakBefore"))
    sections = list(filter(_is_current, root.iter(namespace + "sectPr")))
    section_break_count = sum(
        get_child_value(section, "type") not in ("continuous", "nextColumn")
        for section in sections[1:]
    )
    return break_types.count("page") + sum(map(is_enabled, toggles)) + section_break_count


def _is_current(element: Element) -> bool:
    """Return False for a property inside the record of a tracked change."""
    return next(element.iterancestors("{*}pPrChange", "{*}sectPrChange"), None) is None


def measure_text_width(root: Element) -> int:
    """Return the width of the text in Latin letters, counting one branch of each alternative."""
    text_tags = create_word_tags("t")
    fallback_elements = {
        element
        for fallback in root.iter(COMPATIBILITY_NAMESPACE + "Fallback")
        for element in fallback.iter(text_tags)
    }
    text = "".join(
        [element.text or "" for element in root.iter(text_tags) if element not in fallback_elements]
    )
    return len(text) + sum(map(len, _WIDE_TEXT_PATTERN.findall(text)))
