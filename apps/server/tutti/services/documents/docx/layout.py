"""Adapts direction, styles and list numbers of a part to the target's writing system."""

from copy import copy

from tutti.core.languages import Language
from tutti.services.documents.docx.drawing_paragraphs import DRAWING_PARAGRAPH_TAGS
from tutti.services.documents.docx.ooxml import (
    Element,
    create_word_tags,
    ensure_first_child,
    find_child,
    get_child_value,
    get_namespace,
    get_word_attribute,
    get_word_name,
    remove_element,
    reset_child,
)
from tutti.services.documents.docx.run_formats import unify_script_properties
from tutti.services.documents.docx.schema_order import (
    PARAGRAPH_PROPERTY_ORDER,
    SECTION_PROPERTY_ORDER,
    TABLE_PROPERTY_ORDER,
)
from tutti.services.documents.docx.scripts import (
    get_language_attribute,
    is_complex_script,
)

_DEFINITION_PART_NAMES = ("styles", "numbering", "settings")
_IDEOGRAPHIC_SCRIPTS = ("Hans", "Hant", "Jpan")
# The scripts whose readers know a list number format, by the prefix of the format's name.
_NUMBER_FORMAT_SCRIPTS = {
    ("chinese", "taiwanese", "ideograph", "japanese"): _IDEOGRAPHIC_SCRIPTS,
    ("aiueo", "iroha"): ("Jpan",),
    ("korean", "ganada", "chosung"): ("Kore",),
    ("arabic",): ("Arab",),
    ("hebrew",): ("Hebr",),
    ("hindi",): ("Deva",),
    ("thai",): ("Thai",),
    ("russian",): ("Cyrl",),
}


def adapt_layout(root: Element, target: Language, is_rtl_source: bool) -> Element:
    """Return the part as the target needs it. Changes go to a copy, since targets share root."""
    if get_word_name(root) in _DEFINITION_PART_NAMES:
        root = copy(root)
        _adapt_definitions(root, target, is_rtl_source)
    elif target.direction == "rtl":
        root = copy(root)
        _set_rtl_direction(root, is_rtl_source)
    elif _has_direction_properties(root):
        root = copy(root)
        _set_ltr_direction(root, is_rtl_source)
    return root


def _adapt_definitions(root: Element, target: Language, is_rtl_source: bool) -> None:
    namespace = get_namespace(root)
    if target.direction == "ltr":
        _set_ltr_direction(root, is_rtl_source)
    if is_complex_script(target) != is_rtl_source:
        for properties in list(root.iter(namespace + "rPr")):
            unify_script_properties(properties, is_complex_source=is_rtl_source)
    for theme_language in root.iter(namespace + "themeFontLang"):
        theme_language.set(namespace + get_language_attribute(target), target.speech_locale)
    foreign_prefixes = tuple(
        prefix
        for prefixes, scripts in _NUMBER_FORMAT_SCRIPTS.items()
        if target.script not in scripts
        for prefix in prefixes
    )
    for number_format in root.iter(namespace + "numFmt"):
        if get_word_attribute(number_format).startswith(foreign_prefixes):
            number_format.set(namespace + "val", "decimal")


def _has_direction_properties(root: Element) -> bool:
    tags = create_word_tags("bidi", "bidiVisual") + DRAWING_PARAGRAPH_TAGS
    return next(root.iter(tags), None) is not None


def _set_rtl_direction(root: Element, is_rtl_source: bool) -> None:
    for paragraph in list(root.iter(create_word_tags("p"))):
        properties = ensure_first_child(paragraph, "pPr")
        # w:bidi would move text that its author aligned right by hand to the left.
        is_aligned_by_hand = is_rtl_source and get_child_value(properties, "jc") == "right"
        if not is_aligned_by_hand and not _only_anchors_shapes(paragraph):
            reset_child(properties, "bidi", PARAGRAPH_PROPERTY_ORDER)
    _set_drawing_direction(root, is_rtl=True)
    if is_rtl_source:
        # Its author has already ordered the columns for right-to-left reading.
        return
    for properties in list(root.iter(create_word_tags("tblPr"))):
        reset_child(properties, "bidiVisual", TABLE_PROPERTY_ORDER)
    for properties in list(root.iter(create_word_tags("sectPr"))):
        # It only orders columns, and LibreOffice misplaces shapes in a section that has it.
        if _has_several_columns(properties):
            reset_child(properties, "bidi", SECTION_PROPERTY_ORDER)
            # LibreOffice shortens a right-to-left page that has an East Asian line grid.
            remove_element(find_child(properties, "docGrid"))


def _only_anchors_shapes(paragraph: Element) -> bool:
    """LibreOffice mirrors the positions of a right-to-left paragraph's shapes, but not arrows."""
    if next(paragraph.iter("{*}anchor"), None) is None:
        return False
    return not any((text.text or "").strip() for text in paragraph.iterfind("{*}r/{*}t"))


def _has_several_columns(section_properties: Element) -> bool:
    columns = find_child(section_properties, "cols")
    return columns is not None and get_word_attribute(columns, "num") not in ("", "0", "1")


def _set_ltr_direction(root: Element, is_rtl_source: bool) -> None:
    names = ("bidi", "bidiVisual") if is_rtl_source else ("bidi",)
    for element in list(root.iter(create_word_tags(*names))):
        remove_element(element)
    _set_drawing_direction(root, is_rtl=False)


def _set_drawing_direction(root: Element, is_rtl: bool) -> None:
    for paragraph in list(root.iter(DRAWING_PARAGRAPH_TAGS)):
        properties = ensure_first_child(paragraph, "pPr")
        if (properties.get("rtl") in ("1", "true")) == is_rtl:
            continue
        properties.set("rtl", str(int(is_rtl)))
        # Unlike w:jc, DrawingML alignment does not follow the paragraph's direction.
        if (alignment := properties.get("algn")) in ("l", "r"):
            properties.set("algn", "r" if alignment == "l" else "l")
