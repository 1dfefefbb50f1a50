"""Cleans and checks the markup that an engine returns."""

import re
from collections import Counter

from tutti.services.documents.markup import (
    CloseTag,
    OpenTag,
    Placeholder,
    parse_markup,
    serialize_markup,
    strip_markup,
)

_LINE_BREAK_PATTERN = re.compile(r"[\n\v\f\r]+")
_XML_FORBIDDEN_PATTERN = re.compile(r"[\x00-\x08\v\f\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
_MALFORMED_TAG_PATTERN = re.compile(r"<\s?/?\s?(?:g|x|span)\b", re.IGNORECASE)


def clean_reply(reply: str, source: str) -> str:
    """Remove outer whitespace, invented line breaks and the characters that XML forbids."""
    if "\n" not in source:
        reply = _LINE_BREAK_PATTERN.sub(" ", reply)
    return _XML_FORBIDDEN_PATTERN.sub("", reply).strip()


def has_source_tags(reply: str, source: str) -> bool:
    """Return whether reply holds each tag of source once, well nested, and no other tag."""
    reply_tags = [token for token in parse_markup(reply) if not isinstance(token, str)]
    source_tags = [token for token in parse_markup(source) if not isinstance(token, str)]
    if reply_tags != source_tags and Counter(reply_tags) != Counter(source_tags):
        return False
    depth = 0
    for tag in reply_tags:
        depth += isinstance(tag, OpenTag) - isinstance(tag, CloseTag)
        if depth < 0:
            return False
    return not _has_malformed_tag(reply) or _has_malformed_tag(source)


def convert_to_plain_text(markup: str) -> str:
    """Return the text with a space for each placeholder, which may stand for a tab or a break."""
    return "".join(
        " " if isinstance(token, Placeholder) else token
        for token in parse_markup(markup)
        if isinstance(token, str | Placeholder)
    ).strip()


def append_placeholders(plain_text: str, source: str) -> str:
    placeholders = [token for token in parse_markup(source) if isinstance(token, Placeholder)]
    return serialize_markup([plain_text, *placeholders])


def remove_paired_tags(markup: str) -> str:
    return serialize_markup(
        token for token in parse_markup(markup) if isinstance(token, str | Placeholder)
    )


def _has_malformed_tag(markup: str) -> bool:
    return _MALFORMED_TAG_PATTERN.search(strip_markup(markup)) is not None
