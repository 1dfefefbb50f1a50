"""Compares run properties by appearance, and adapts them to a target language."""

from collections.abc import Hashable
from copy import copy
from itertools import count

from tutti.core.languages import Language
from tutti.services.documents.docx.inlines import RunFormat
from tutti.services.documents.docx.ooxml import (
    Element,
    find_child,
    get_child_value,
    get_namespace,
    get_word_attribute,
    get_word_name,
    is_enabled,
    remove_element,
    reset_child,
)
from tutti.services.documents.docx.schema_order import RUN_PROPERTY_ORDER
from tutti.services.documents.docx.scripts import ScriptFlag, get_language_attribute

_INVISIBLE_PROPERTIES = frozenset({"lang", "noProof", "rtl", "cs"})
# PDF converters fit each word with a slight spacing (twips) or scale (percent) of its own.
_NEGLIGIBLE_VALUES = {
    "spacing": frozenset(map(str, range(-19, 20))) - {"0"},
    "w": frozenset(map(str, range(95, 106))) - {"100"},
}
_SPACE_DECORATIONS = ("u", "strike", "dstrike", "highlight", "shd", "bdr", "rStyle")
_SYMBOL_FONT_PREFIXES = ("symbol", "wingdings", "webdings", "zapfdingbats", "marlett", "mt extra")
_FIRST_REVISION_ID = 1_000_000_000


class RunFormatTable:
    """The distinct run formats of a document. Each is analysed and adapted only once."""

    def __init__(self) -> None:
        self._formats: dict[Hashable, RunFormat] = {}
        self._appearance_ids: dict[Hashable, int] = {}
        self._normalized_properties: dict[int, Element] = {}
        self._target_properties: dict[Hashable, Element] = {}
        self._revision_ids = count(_FIRST_REVISION_ID)

    def get_format(self, run: Element, properties: Element | None) -> RunFormat:
        key = get_namespace(run) if properties is None else create_structure_key(properties)
        run_format = self._formats.get(key)
        if run_format is None:
            run_format = self._formats[key] = self._create_format(run, properties)
        return run_format

    def get_target_properties(
        self, run_format: RunFormat, target: Language, script_flag: ScriptFlag | None
    ) -> Element:
        key = (run_format.appearance_id, target.code, script_flag)
        properties = self._target_properties.get(key)
        if properties is None:
            properties = copy(self._normalized_properties[run_format.appearance_id])
            _set_language(properties, target, script_flag)
            self._target_properties[key] = properties
        return properties

    def copy_properties(self, properties: Element) -> Element:
        """Copy properties for a new run. A tracked format change gets an id of its own."""
        duplicate = copy(properties)
        if len(duplicate) and get_word_name(change := duplicate[-1]) == "rPrChange":
            change.set(get_namespace(change) + "id", str(next(self._revision_ids)))
        return duplicate

    def _create_format(self, run: Element, properties: Element | None) -> RunFormat:
        if properties is None:
            normalized = run.makeelement(get_namespace(run) + "rPr")
        else:
            normalized = _normalize_properties(properties)
        appearance_id = self._appearance_ids.setdefault(
            create_structure_key(normalized), len(self._appearance_ids)
        )
        self._normalized_properties.setdefault(appearance_id, normalized)
        fonts = find_child(normalized, "rFonts")
        font_name = "" if fonts is None else get_word_attribute(fonts, "ascii")
        return RunFormat(
            appearance_id,
            copy(properties),
            is_visible_on_spaces=any(
                is_enabled(find_child(normalized, name))
                and get_child_value(normalized, name) != "none"
                for name in _SPACE_DECORATIONS
            ),
            is_hidden=is_enabled(find_child(normalized, "vanish")),
            has_symbol_font=font_name.lower().startswith(_SYMBOL_FONT_PREFIXES),
        )


def create_structure_key(root: Element) -> Hashable:
    return tuple([(str(element.tag), *element.items()) for element in root.iter()])


def unify_script_properties(properties: Element, is_complex_source: bool) -> None:
    """Give bold, italic and size the same value for simple and complex scripts."""
    for simple_name in ("b", "i", "sz"):
        complex_name = f"{simple_name}Cs"
        simple_property = find_child(properties, simple_name)
        complex_property = find_child(properties, complex_name)
        if is_complex_source and complex_property is not None:
            _set_property(properties, simple_name, complex_property)
        elif simple_property is not None:
            _set_property(properties, complex_name, simple_property)
        else:
            remove_element(complex_property)


def _set_property(properties: Element, name: str, source: Element) -> None:
    reset_child(properties, name, RUN_PROPERTY_ORDER).attrib.update(source.items())


def _normalize_properties(source: Element) -> Element:
    """Return a copy without what belongs to the source language or has no visible effect."""
    properties = copy(source)
    namespace = get_namespace(properties)
    is_complex_source = any(is_enabled(find_child(properties, name)) for name in ("rtl", "cs"))
    unify_script_properties(properties, is_complex_source)
    for child in list(properties):
        name = get_word_name(child)
        is_negligible = get_word_attribute(child) in _NEGLIGIBLE_VALUES.get(name, ())
        if name in _INVISIBLE_PROPERTIES or is_negligible:
            properties.remove(child)
        elif name == "rPrChange":
            child.set(namespace + "id", "0")
        elif name == "rFonts":
            child.attrib.pop(namespace + "hint", "")
            if not child.attrib:
                properties.remove(child)
    return properties


def _set_language(properties: Element, target: Language, script_flag: ScriptFlag | None) -> None:
    namespace = get_namespace(properties)
    language = reset_child(properties, "lang", RUN_PROPERTY_ORDER)
    for attribute in ("val", get_language_attribute(target)):
        language.set(namespace + attribute, target.speech_locale)
    if script_flag:
        reset_child(properties, script_flag, RUN_PROPERTY_ORDER)
    if target.script in ("Hans", "Hant", "Jpan"):
        # The hint selects full-width glyphs for quotation marks and ellipses.
        fonts = find_child(properties, "rFonts")
        if fonts is None:
            fonts = reset_child(properties, "rFonts", RUN_PROPERTY_ORDER)
        fonts.set(namespace + "hint", "eastAsia")
