"""Typed access to PDF objects. A missing or mistyped entry reads as empty, as in viewers."""

import copy
from collections.abc import Collection
from decimal import Decimal
from typing import cast

from pikepdf import Array, Dictionary, Name, Object

from tutti.services.documents.pdf.geometry import Box, enclose_points

NUMBER_TYPES = (int, float, Decimal)


def get_dictionary(parent: Object, key: str) -> Dictionary:
    value = parent.get(key)
    return value if isinstance(value, Dictionary) else Dictionary()


def get_array(parent: Object, key: str) -> list[Object]:
    value = parent.get(key)
    return list(value.as_list()) if isinstance(value, Array) else []


def get_number(parent: Object, key: str, default: float = 0) -> float:
    value: object = parent.get(key)
    return float(value) if isinstance(value, NUMBER_TYPES) else default


def get_numbers(parent: Object, key: str) -> list[float]:
    values: list[object] = [*get_array(parent, key)]
    return [float(value) for value in values if isinstance(value, NUMBER_TYPES)]


def get_box(parent: Object, key: str) -> Box | None:
    match get_numbers(parent, key):
        case [x0, y0, x1, y1] if x0 != x1 and y0 != y1:
            return enclose_points([(x0, y0), (x1, y1)])
        case _:
            return None


def get_resource(resources: Object, category: str, name: object) -> Object | None:
    resource = get_dictionary(resources, category).get(name) if isinstance(name, Name) else None
    return resource if isinstance(resource, Object) else None


def get_annotation_boxes(page: Object, subtype: str) -> dict[int, Box]:
    """Return the rectangles of the annotations of `subtype`, by index in /Annots."""
    return {
        index: box
        for index, annotation in enumerate(get_array(page, "/Annots"))
        if isinstance(annotation, Dictionary) and annotation.get("/Subtype") == subtype
        if (box := get_box(annotation, "/Rect"))
    }


def copy_dictionary(dictionary: Object, excluded_keys: Collection[str] = ()) -> Dictionary:
    """Return a shallow, direct copy."""
    result = cast(Dictionary, copy.copy(dictionary))
    delete_keys(result, excluded_keys)
    return result


def delete_keys(dictionary: Object, keys: Collection[str]) -> None:
    for key in keys:
        if key in dictionary:
            del dictionary[key]
