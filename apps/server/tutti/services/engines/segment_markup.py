"""Converts document markup to HTML for a vendor, and any engine's reply back to markup."""

import html
import re

from tutti.services.documents.markup import (
    CloseTag,
    OpenTag,
    Placeholder,
    Token,
    parse_markup,
    serialize_markup,
)
from tutti.services.translation.protected_tokens import ENTITY

# Engines change quotes and spacing, and Google adds a `style` attribute.
_REPLY_TAG_PATTERN = re.compile(
    r"""<(?P<name>g|span|x|img)\s[^<>]{0,200}?\bid\s*=\s*["']?(?P<id>\d{1,9})[^<>]{0,200}>"""
    r"|</(?P<closed_name>g|span|x|img)\s*>"
)
_PAIRED_TAG_NAMES = ("g", "span")
_ENTITY_PATTERN = re.compile(ENTITY)


def convert_markup_to_html(markup: str) -> str:
    """Use real inline elements, because a vendor may end the sentence at an unknown one."""
    return "".join(map(_convert_token_to_html, parse_markup(markup)))


def normalize_reply_markup(reply: str) -> str:
    """Return HTML or loosely written markup in the canonical form. Other tags become text."""
    tokens: list[Token] = []
    offset = 0
    for match in _REPLY_TAG_PATTERN.finditer(reply):
        tokens.append(_decode_entities(reply[offset : match.start()]))
        if match["name"]:
            tag_class = OpenTag if match["name"] in _PAIRED_TAG_NAMES else Placeholder
            tokens.append(tag_class(int(match["id"])))
        elif match["closed_name"] in _PAIRED_TAG_NAMES:
            tokens.append(CloseTag())
        offset = match.end()
    tokens.append(_decode_entities(reply[offset:]))
    return serialize_markup(tokens)


def _decode_entities(text: str) -> str:
    """Decode only complete entities: html.unescape alone would alter `?a=1&copy=2`."""
    return _ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), text)


def _convert_token_to_html(token: Token) -> str:
    match token:
        case str():
            return html.escape(token, quote=False)
        case OpenTag():
            return f'<span id="{token.id}">'
        case CloseTag():
            return "</span>"
        case Placeholder():
            return f'<img id="{token.id}"/>'
