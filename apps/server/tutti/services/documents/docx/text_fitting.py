"""Keeps a longer translation visible where Word clips text: in text boxes and fixed-height rows."""

import math
import re
from collections.abc import Iterable
from copy import copy

from tutti.services.documents.docx.ooxml import (
    Element,
    create_word_tags,
    ensure_first_child,
    find_child,
    get_namespace,
    get_word_attribute,
    get_word_name,
    reset_child,
)
from tutti.services.documents.docx.page_count import measure_text_width
from tutti.services.documents.docx.schema_order import RUN_PROPERTY_ORDER

MIN_FONT_SCALE = 0.7

_TOLERATED_GROWTH_RATIO = 1.05
_MAX_SINGLE_LINE_WIDTH = 40
# Sizes are in half-points.
_DEFAULT_FONT_SIZE = "20"
_MIN_FONT_SIZE = 12
_FONT_SIZE_PATTERN = re.compile(r"[0-9]{1,4}")


class FontSizes:
    """Resolves the font size that a run inherits from styles."""

    def __init__(self, roots: Iterable[Element]) -> None:
        self._styles: dict[str, Element] = {}
        self._default_style_id = ""
        self._default_size = _DEFAULT_FONT_SIZE
        root = next((root for root in roots if get_word_name(root) == "styles"), None)
        if root is None:
            return
        self._default_size = _find_value(root, "{*}docDefaults//{*}sz") or _DEFAULT_FONT_SIZE
        for style in root.iterchildren("{*}style"):
            style_id = get_word_attribute(style, "styleId")
            self._styles[style_id] = style
            is_default = get_word_attribute(style, "default") in ("1", "true")
            if is_default and get_word_attribute(style, "type") == "paragraph":
                self._default_style_id = style_id

    def resolve_size(self, run: Element, paragraph: Element) -> str:
        paragraph_style_id = _find_value(paragraph, "{*}pPr/{*}pStyle") or self._default_style_id
        return (
            _find_value(run, "{*}rPr/{*}sz")
            or self._resolve_style_size(_find_value(run, "{*}rPr/{*}rStyle"))
            or self._resolve_style_size(paragraph_style_id)
            or self._default_size
        )

    def _resolve_style_size(self, style_id: str) -> str:
        visited_ids = set()
        while style_id in self._styles and style_id not in visited_ids:
            visited_ids.add(style_id)
            if size := _find_value(self._styles[style_id], "{*}rPr/{*}sz"):
                return size
            style_id = _find_value(self._styles[style_id], "{*}basedOn")
        return ""


class TextFitter:
    """Records the source text's width in each clipping element of a part."""

    def __init__(self, root: Element, font_sizes: FontSizes) -> None:
        self._root = root
        self._font_sizes = font_sizes
        self._source_widths = {
            element: measure_text_width(element) for element in _find_clipping_elements(root)
        }

    def fit_translation(self) -> Element:
        """Return the translated part, fitted. Changes go to a copy, since targets share root."""
        if not self._source_widths:
            return self._root
        root = copy(self._root)
        originals = _find_clipping_elements(self._root)
        for original, element in zip(originals, _find_clipping_elements(root), strict=True):
            width = measure_text_width(element)
            source_width = self._source_widths.get(original, width)
            if width <= source_width * _TOLERATED_GROWTH_RATIO:
                continue
            if get_word_name(element) == "tr":
                for height in element.iterfind("{*}trPr/{*}trHeight"):
                    height.set(get_namespace(height) + "hRule", "atLeast")
            else:
                self._scale_fonts(element, _compute_font_scale(source_width, width))
        return root

    def _scale_fonts(self, text_box: Element, scale: float) -> None:
        for paragraph in list(text_box.iter(create_word_tags("p"))):
            for run in list(paragraph.iter(create_word_tags("r"))):
                size = self._font_sizes.resolve_size(run, paragraph)
                if not _FONT_SIZE_PATTERN.fullmatch(size) or int(size) <= _MIN_FONT_SIZE:
                    continue
                scaled_size = str(max(int(int(size) * scale), _MIN_FONT_SIZE))
                for name in ("sz", "szCs"):
                    element = reset_child(ensure_first_child(run, "rPr"), name, RUN_PROPERTY_ORDER)
                    element.set(get_namespace(run) + "val", scaled_size)


def _compute_font_scale(source_width: int, width: int) -> float:
    """A single line shrinks in proportion to its length, and wrapped text to its area."""
    ratio = source_width / width
    is_single_line = source_width <= _MAX_SINGLE_LINE_WIDTH
    return max(ratio if is_single_line else math.sqrt(ratio), MIN_FONT_SCALE)


def _find_clipping_elements(root: Element) -> list[Element]:
    return list(filter(_has_fixed_height, root.iter(create_word_tags("txbxContent", "tr"))))


def _has_fixed_height(element: Element) -> bool:
    if get_word_name(element) == "tr":
        properties = find_child(element, "trPr")
        height = None if properties is None else find_child(properties, "trHeight")
        return height is not None and get_word_attribute(height, "hRule") == "exact"
    shape = next(element.iterancestors("{*}wsp", "{*}textbox"), element)
    has_vml_autofit = "mso-fit-shape-to-text:t" in shape.get("style", "")
    return not has_vml_autofit and shape.find("{*}bodyPr/{*}spAutoFit") is None


def _find_value(parent: Element, path: str) -> str:
    element = parent.find(path)
    return "" if element is None else get_word_attribute(element)
