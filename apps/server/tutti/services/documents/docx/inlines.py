"""The content of a paragraph, independent of how its XML splits it into runs."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import Protocol

from tutti.core.languages import Language
from tutti.services.documents.docx.ooxml import Element


class TextUnit(Protocol):
    """A segment together with the XML that it came from."""

    @property
    def markup(self) -> str: ...

    def apply_translation(self, translation: str, target: Language) -> None:
        """Rewrite the XML in place. The result does not depend on earlier calls."""


@dataclass(slots=True, eq=False)
class RunFormat:
    """A run's properties. Formats that look the same share an appearance_id."""

    appearance_id: int
    properties: Element | None
    is_visible_on_spaces: bool = False
    is_hidden: bool = False
    has_symbol_font: bool = False


@dataclass(slots=True, eq=False)
class Text:
    text: str
    format: RunFormat
    uses_target_format: bool = False


@dataclass(slots=True, eq=False)
class Opaque:
    """An element that is kept as it is. It has a format when it is the child of a run.

    Elements that share an order_key, such as the two ends of a bookmark, keep their order.
    """

    element: Element
    format: RunFormat | None = None
    order_key: str | None = None


@dataclass(slots=True, eq=False)
class Container:
    """An element around runs, or a complex field: its code in prefix and its end in suffix."""

    children: list["Inline"]
    element: Element | None = None
    prefix: Sequence["Inline"] = ()
    suffix: Sequence["Inline"] = ()
    is_link: bool = False
    is_translatable: bool = True


Inline = Text | Opaque | Container


def iterate_texts(inlines: Iterable[Inline]) -> Iterator[Text]:
    """Yield the translatable text nodes in document order."""
    for inline in inlines:
        if isinstance(inline, Text):
            yield inline
        elif isinstance(inline, Container) and inline.is_translatable:
            yield from iterate_texts(inline.children)


def iterate_opaques(inlines: Iterable[Inline]) -> Iterator[Opaque]:
    for inline in inlines:
        if isinstance(inline, Opaque):
            yield inline
        elif isinstance(inline, Container):
            yield from iterate_opaques((*inline.prefix, *inline.children, *inline.suffix))


def join_text(inlines: Iterable[Inline]) -> str:
    return "".join([node.text for node in iterate_texts(inlines)])
