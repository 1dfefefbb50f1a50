"""Inline markup of a segment: `Pay <g id="0">now</g><x id="1"/> &amp; save.`

`g` is a paired tag around formatted text, and `x` is a placeholder for content that is not
translated. Ids are unique within a segment. Text has `&`, `<` and `>` escaped.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from xml.sax.saxutils import escape, unescape

_TAG_PATTERN = re.compile(r'<g id="(?P<open>\d{1,9})">|</g>|<x id="(?P<placeholder>\d{1,9})"/>')


@dataclass(frozen=True, slots=True)
class OpenTag:
    id: int


@dataclass(frozen=True, slots=True)
class CloseTag:
    pass


@dataclass(frozen=True, slots=True)
class Placeholder:
    id: int


Token = str | OpenTag | CloseTag | Placeholder


def parse_markup(markup: str) -> list[Token]:
    """Split markup into tags and unescaped text. Nesting is not checked."""
    tokens: list[Token] = []
    offset = 0
    for match in _TAG_PATTERN.finditer(markup):
        if match.start() > offset:
            tokens.append(unescape(markup[offset : match.start()]))
        if match["open"]:
            tokens.append(OpenTag(int(match["open"])))
        elif match["placeholder"]:
            tokens.append(Placeholder(int(match["placeholder"])))
        else:
            tokens.append(CloseTag())
        offset = match.end()
    if offset < len(markup):
        tokens.append(unescape(markup[offset:]))
    return tokens


def serialize_markup(tokens: Iterable[Token]) -> str:
    return "".join(_serialize_token(token) for token in tokens)


def strip_markup(markup: str) -> str:
    """Return the unescaped text without its tags."""
    return unescape(_TAG_PATTERN.sub("", markup))


def contains_letter(text: str) -> bool:
    return any(map(str.isalpha, text))


def _serialize_token(token: Token) -> str:
    match token:
        case str():
            return escape(token)
        case OpenTag():
            return f'<g id="{token.id}">'
        case CloseTag():
            return "</g>"
        case Placeholder():
            return f'<x id="{token.id}"/>'
