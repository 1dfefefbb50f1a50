"""Converts a paragraph to segment markup, and its translation back to styled pieces."""

import unicodedata
from bisect import bisect_left
from collections import Counter
from collections.abc import Sequence
from itertools import accumulate

import regex

from tutti.services.documents.markup import (
    CloseTag,
    OpenTag,
    Placeholder,
    Token,
    parse_markup,
    serialize_markup,
)
from tutti.services.documents.pdf.characters import UNSPACED
from tutti.services.documents.pdf.text.model import (
    Block,
    Piece,
    Snippet,
    Span,
    get_plain_text,
    has_same_format,
)

# After a space, or between two characters of a script without spaces, except before a mark,
# punctuation or a trailing Thai or Lao vowel, and after a leading one or a stacking sign.
_BREAK_OPPORTUNITY = regex.compile(
    rf"(?<= )|(?<={UNSPACED.pattern})(?<![เ-ไເ-ໄ\u1039\u17d2\p{{Ps}}])(?=\p{{Lo}})(?![ะ-ำະ-ຳ])"
)
# Forty ASCII characters without a space, hyphen or slash, such as a key or a query string.
_OVERLONG_WORD = regex.compile(r"[!-,.0-~]{40}(?=[!-~])")
_WHITESPACE = regex.compile(r"[\p{Cc}\u2028\u2029\ufeff\ufffe\uffff ]+")


class Segment:
    """A whole paragraph, which fills one block or several. A tag's id is its piece's index."""

    def __init__(self, blocks: Sequence[Block], pieces: Sequence[Piece]) -> None:
        self._blocks = blocks
        self._base = _find_dominant_format(pieces) or Span("", blocks[0].style)
        self._tagged_pieces: list[Piece] = []
        self.markup = serialize_markup(
            token for piece in pieces for token in self._tag_piece(piece)
        )

    def distribute_translation(self, translation: str) -> dict[Block, list[Piece]]:
        """Divide `translation` among the blocks in proportion to their source text."""
        pieces = self._parse_translation(translation)
        if len(self._blocks) == 1:
            return {self._blocks[0]: pieces}
        text = get_plain_text(pieces)
        offsets = [*(match.start() for match in _BREAK_OPPORTUNITY.finditer(text)), len(text)]
        *source_ends, source_length = accumulate(
            sum(len(get_plain_text(line)) + 1 for line in block.lines) for block in self._blocks
        )
        cuts = [
            offsets[bisect_left(offsets, len(text) * end / source_length)] for end in source_ends
        ]
        return {
            block: _slice_pieces(pieces, start, end)
            for block, start, end in zip(self._blocks, [0, *cuts], [*cuts, len(text)], strict=True)
        }

    def _tag_piece(self, piece: Piece) -> list[Token]:
        tag_id = len(self._tagged_pieces)
        if isinstance(piece, Snippet):
            self._tagged_pieces.append(piece)
            return [Placeholder(tag_id)]
        if has_same_format(piece, self._base) or not any(map(str.isalnum, piece.text)):
            return [piece.text]
        self._tagged_pieces.append(piece)
        leading_space, text, trailing_space = piece.text.partition(piece.text.strip())
        return [leading_space, OpenTag(tag_id), text, CloseTag(), trailing_space]

    def _parse_translation(self, translation: str) -> list[Piece]:
        pieces: list[Piece] = []
        formats: list[Piece] = [self._base]
        markup = unicodedata.normalize("NFC", _WHITESPACE.sub(" ", translation).strip())
        for token in parse_markup(markup):
            match token:
                case str():
                    text = _OVERLONG_WORD.sub("\\g<0>\N{ZERO WIDTH SPACE}", token)
                    pieces.append(Span(text, formats[-1].style, formats[-1].link))
                case OpenTag():
                    formats.append(self._tagged_pieces[token.id])
                case CloseTag():
                    formats.pop()
                case Placeholder():
                    pieces.append(self._tagged_pieces[token.id])
        return pieces


def _find_dominant_format(pieces: Sequence[Piece]) -> Span | None:
    character_counts: Counter[Span] = Counter()
    for piece in pieces:
        if isinstance(piece, Span):
            character_counts[piece._replace(text="")] += len(piece.text)
    return max(character_counts, key=character_counts.__getitem__, default=None)


def _slice_pieces(pieces: Sequence[Piece], start: int, end: int) -> list[Piece]:
    """Return the pieces between two offsets into their plain text."""
    result: list[Piece] = []
    offset = 0
    for piece in pieces:
        text = get_plain_text([piece])
        if part := text[max(0, start - offset) : max(0, end - offset)]:
            result.append(piece._replace(text=part) if isinstance(piece, Span) else piece)
        offset += len(text)
    return result
