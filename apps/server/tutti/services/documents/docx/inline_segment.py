"""Converts a paragraph's inlines to segment markup, and translated markup back to inlines."""

import re
from collections import Counter
from dataclasses import dataclass, replace

from tutti.services.documents.docx.inlines import (
    Container,
    Inline,
    RunFormat,
    Text,
    iterate_texts,
    join_text,
)
from tutti.services.documents.markup import (
    CloseTag,
    OpenTag,
    Placeholder,
    Token,
    parse_markup,
    serialize_markup,
)

# Engines collapse the long sequences of spaces that align text or leave a blank to fill in.
_LAYOUT_SPACE_PATTERN = re.compile(r"(\s{4,})")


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
                    scopes[-1].children.append(Text(token, scopes[-1].format, is_translated=True))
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
            if container.is_link and not _has_visible_text(container):
                container.children.append(Text(f" {join_text([tag.container])}", tag.format))


def _find_scope(scopes: list[_Scope], parent_id: int | None) -> _Scope:
    """Return the scope of the source parent if it is open, else the paragraph's.

    Content never enters another container, since Word rejects nestings such as a link in an
    insertion or a picture in a plain-text control.
    """
    return next((scope for scope in scopes if scope.container_id == parent_id), scopes[0])


def _isolate_body(inlines: list[Inline]) -> Container:
    """Wrap the innermost slice that holds all visible text in a container without XML."""
    indexes = [index for index, inline in enumerate(inlines) if _has_visible_text(inline)]
    first = inlines[indexes[0]]
    if len(indexes) == 1 and isinstance(first, Container):
        return _isolate_body(first.children)
    body_slice = slice(indexes[0], indexes[-1] + 1)
    body = Container(inlines[body_slice])
    inlines[body_slice] = [body]
    return body


def _has_visible_text(inline: Inline) -> bool:
    if isinstance(inline, Text):
        return not inline.text.isspace()
    return isinstance(inline, Container) and bool(join_text([inline]).strip())


def _find_dominant_format(inlines: list[Inline]) -> RunFormat:
    nodes = [inline for inline in inlines if isinstance(inline, Text)]
    if len(nodes) == 1:
        return nodes[0].format
    nodes = nodes or list(iterate_texts(inlines))
    character_counts: Counter[int] = Counter()
    for node in nodes:
        character_counts[node.format.appearance_id] += len(node.text.strip())
    return max(nodes, key=lambda node: character_counts[node.format.appearance_id]).format
