"""Cuts over-long segments into pieces, and groups neighbouring pieces into batches."""

import re
from collections.abc import Iterator, Sequence

import regex

from tutti.services.documents.markup import (
    CloseTag,
    OpenTag,
    Token,
    parse_markup,
    serialize_markup,
)
from tutti.services.engines.chunking import SizeLimit, group_indexes

# At three UTF-8 bytes a character, a piece fits the smallest vendor limit: Amazon's 10,000 bytes.
MAX_PIECE_LENGTH = 3_000
BATCH_LIMIT = SizeLimit(max_size=4_000, measure_size=len, max_text_count=50)

_WORD_PATTERN = regex.compile(r"(?=.)[^\s\p{STerm}]{0,100}\p{STerm}{0,10}\s{0,100}", regex.DOTALL)
_SENTENCE_END_PATTERN = regex.compile(r"\p{STerm}\s+$|[。！？]$")
_PAIRED_ELEMENT_PATTERN = re.compile(r"(<g [^>]+>)(.*)(</g>)", re.DOTALL)


def split_segment(markup: str) -> list[str]:
    """Cut markup at sentence ends into pieces of at most MAX_PIECE_LENGTH that concatenate to it.

    Tags are balanced within each piece that holds text. The two tags around a longer text become
    pieces of their own.
    """
    if len(markup) <= MAX_PIECE_LENGTH:
        return [markup]
    pieces: list[str] = []
    pending, sentence_end_offset = "", 0
    for atom in _split_atoms(markup):
        if len(atom) > MAX_PIECE_LENGTH and (match := _PAIRED_ELEMENT_PATTERN.fullmatch(atom)):
            pieces += [pending, match[1], *split_segment(match[2]), match[3]]
            pending, sentence_end_offset = "", 0
            continue
        while len(pending) + len(atom) > MAX_PIECE_LENGTH:
            cut_offset = sentence_end_offset or len(pending)
            pieces.append(pending[:cut_offset])
            pending, sentence_end_offset = pending[cut_offset:], 0
        pending += atom
        if _SENTENCE_END_PATTERN.search(atom):
            sentence_end_offset = len(pending)
    return [piece for piece in (*pieces, pending) if piece]


def create_batches(pieces: Sequence[str]) -> Iterator[list[str]]:
    for indexes in group_indexes(dict(enumerate(map(len, pieces))), BATCH_LIMIT):
        yield [pieces[index] for index in indexes]


def _split_atoms(markup: str) -> Iterator[str]:
    """Yield the outermost words, placeholders and paired elements."""
    tokens: list[Token] = []
    depth = 0
    for token in parse_markup(markup):
        if depth == 0 and isinstance(token, str):
            yield from (serialize_markup([word]) for word in _WORD_PATTERN.findall(token))
            continue
        tokens.append(token)
        depth += isinstance(token, OpenTag) - isinstance(token, CloseTag)
        if depth == 0:
            yield serialize_markup(tokens)
            tokens = []
