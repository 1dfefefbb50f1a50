"""Converts a paragraph's inlines to segment markup, and translated markup back to inlines."""

import re
from collections import Counter
from dataclasses import dataclass, replace

from tutti.services.documents.docx.inlines import (
    Container,
    Inline,
    Opaque,
    RunFormat,
    Text,
    iterate_texts,
    join_text,
)
from tutti.services.documents.docx.ooxml import get_local_name
from tutti.services.documents.markup import (
    CloseTag,
    OpenTag,
    Placeholder,
    Token,
    contains_letter,
    parse_markup,
    serialize_markup,
)

# Engines collapse the long sequences of spaces that align text or leave a blank to fill in.
_LAYOUT_SPACE_PATTERN = re.compile(r"(\s{4,})")
_SEPARATOR_NAMES = ("tab", "ptab", "br", "cr")


@dataclass(slots=True)
class _PairedTag:
    format: RunFormat
    parent_id: int | None
    container: Container | None = None


@dataclass(slots=True)
class _PlaceholderContent:
    inlines: list[Inline]
    parent_id: int | None


@dataclass(slots=True)
class _Scope:
    """An open tag of a translation: the list that receives its content, and its text's format."""

    children: list[Inline]
    format: RunFormat
    container_id: int | None


class InlineSegment:
    """The markup of inlines that hold visible text.

    The dominant format has no tag, and neither has what precedes, follows or encloses all the text.
    """

    def __init__(self, inlines: list[Inline]) -> None:
        self._inlines = inlines
        self._body = _isolate_body(inlines)
        self._format = _find_dominant_format(self._body.children)
        self._paired_tags: dict[int, _PairedTag] = {}
        self._placeholders: dict[int, _PlaceholderContent] = {}
        self._tokens: list[Token] = []
        self._add_inlines(self._body.children, self._format, None)
        self.markup = serialize_markup(self._tokens)

    def build_inlines(self, translation: str) -> list[Inline]:
        """Return the whole paragraph's inlines with `translation` in place of the source text."""
        scopes = [_Scope([], self._format, None)]
        containers: dict[int, Container] = {}
        for token in parse_markup(translation):
            match token:
                case str():
                    scopes[-1].children.append(
                        Text(token, scopes[-1].format, uses_target_format=True)
                    )
                case Placeholder():
                    content = self._placeholders[token.id]
                    _find_scope(scopes, content.parent_id).children.extend(content.inlines)
                case OpenTag():
                    scopes.append(self._open_scope(token.id, scopes, containers))
                case CloseTag():
                    scopes.pop()
        self._body.children = scopes[0].children
        self._restore_containers(containers)
        return self._inlines

    def _add_inlines(
        self, inlines: list[Inline], untagged_format: RunFormat, parent_id: int | None
    ) -> None:
        for inline in inlines:
            if isinstance(inline, Text):
                self._add_text(inline, untagged_format, parent_id)
            elif isinstance(inline, Container) and join_text([inline]):
                inner_format = _find_dominant_format(inline.children)
                tag_id = self._open_tag(_PairedTag(inner_format, parent_id, inline))
                self._add_inlines(inline.children, inner_format, tag_id)
                self._tokens.append(CloseTag())
            else:
                self._add_placeholder(inline, parent_id)

    def _add_text(self, node: Text, untagged_format: RunFormat, parent_id: int | None) -> None:
        for index, text in enumerate(_LAYOUT_SPACE_PATTERN.split(node.text)):
            if not text:
                continue
            if index % 2:
                self._add_placeholder(Text(text, node.format), parent_id)
            elif node.format.appearance_id == untagged_format.appearance_id:
                self._tokens.append(text)
            else:
                self._open_tag(_PairedTag(node.format, parent_id))
                self._tokens += [text, CloseTag()]

    def _open_tag(self, tag: _PairedTag) -> int:
        tag_id = self._get_next_id()
        self._paired_tags[tag_id] = tag
        self._tokens.append(OpenTag(tag_id))
        return tag_id

    def _add_placeholder(self, inline: Inline, parent_id: int | None) -> None:
        if self._tokens and isinstance(previous := self._tokens[-1], Placeholder):
            self._placeholders[previous.id].inlines.append(inline)
            return
        tag_id = self._get_next_id()
        self._placeholders[tag_id] = _PlaceholderContent([inline], parent_id)
        self._tokens.append(Placeholder(tag_id))

    def _get_next_id(self) -> int:
        return len(self._paired_tags) + len(self._placeholders)

    def _open_scope(
        self, tag_id: int, scopes: list[_Scope], containers: dict[int, Container]
    ) -> _Scope:
        tag = self._paired_tags[tag_id]
        if tag.container is None:
            return _Scope(scopes[-1].children, tag.format, scopes[-1].container_id)
        container = containers[tag_id] = replace(tag.container, children=[])
        _find_scope(scopes, tag.parent_id).children.append(container)
        return _Scope(container.children, tag.format, tag_id)

    def _restore_containers(self, containers: dict[int, Container]) -> None:
        """Append the containers that a translation lacks, and keep every link clickable."""
        for tag_id, tag in self._paired_tags.items():
            if tag.container is None:
                continue
            container = containers.get(tag_id)
            if container is None:
                container = replace(tag.container, children=[])
                self._body.children.append(container)
            if container.is_link and not join_text([container]).strip():
                container.children.append(Text(f" {join_text([tag.container])}", tag.format))


def _find_scope(scopes: list[_Scope], parent_id: int | None) -> _Scope:
    """Return the scope of the source parent if it is open, else the paragraph's.

    Content never enters another container, since Word rejects nestings such as a link in an
    insertion or a picture in a plain-text control.
    """
    return next((scope for scope in scopes if scope.container_id == parent_id), scopes[0])


def _isolate_body(inlines: list[Inline]) -> Container:
    """Wrap the innermost slice that holds all the sentences in a container without XML."""
    body_slice = _find_body_slice(inlines)
    body = Container(inlines[body_slice])
    # A typed list number beside the body follows the translation's direction.
    for node in iterate_texts(inlines[: body_slice.start]):
        node.uses_target_format = not node.text.isspace()
    if len(body.children) == 1 and isinstance(only_child := body.children[0], Container):
        return _isolate_body(only_child.children)
    inlines[body_slice] = [body]
    return body


def _find_body_slice(inlines: list[Inline]) -> slice:
    """Extend from the first and the last letter over other visible text, up to a tab or break."""
    texts = [join_text([inline]) for inline in inlines]
    letter_indexes = [index for index, text in enumerate(texts) if contains_letter(text)]

    def extend_edge(edge_index: int, outward_indexes: range) -> int:
        for index in outward_indexes:
            inline = inlines[index]
            if isinstance(inline, Opaque) and get_local_name(inline.element) in _SEPARATOR_NAMES:
                break
            if texts[index].strip():
                edge_index = index
        return edge_index

    first_index, last_index = letter_indexes[0], letter_indexes[-1]
    return slice(
        extend_edge(first_index, range(first_index - 1, -1, -1)),
        extend_edge(last_index, range(last_index + 1, len(inlines))) + 1,
    )


def _find_dominant_format(inlines: list[Inline]) -> RunFormat:
    nodes = [inline for inline in inlines if isinstance(inline, Text)]
    if len(nodes) == 1:
        return nodes[0].format
    nodes = nodes or list(iterate_texts(inlines))
    character_counts: Counter[int] = Counter()
    for node in nodes:
        character_counts[node.format.appearance_id] += len(node.text.strip())
    return max(nodes, key=lambda node: character_counts[node.format.appearance_id]).format
