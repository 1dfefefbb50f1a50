"""Splits texts and groups segments to fit a vendor's request size."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass

import regex

# Each pattern matches the end of a unit: paragraph, sentence, word, grapheme cluster, code point.
_UNIT_END_PATTERNS = (
    regex.compile(r"\n\s*"),
    regex.compile(r"""[.!?…]["'”’»)\]]{0,3}\s+|[。！？।॥؟۔።။។]+[」』”’）]*\s*"""),
    regex.compile(r"\s+|[，、་]"),
    regex.compile(r"\X"),
    regex.compile(r".", regex.DOTALL),
)


def count_utf8_bytes(text: str) -> int:
    return len(text.encode())


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


@dataclass(frozen=True, slots=True)
class SizeLimit:
    """What one request holds: `max_text_count` texts of `max_size` in total, in a vendor's unit."""

    max_size: int
    measure_size: Callable[[str], int]
    max_text_count: int


def split_text(text: str, limit: SizeLimit) -> list[str]:
    """Split at the largest units that fit `limit`. The chunks concatenate to `text`."""
    return list(_split_at_units(text, limit, _UNIT_END_PATTERNS))


def group_indexes(sizes: Mapping[int, int], limit: SizeLimit) -> list[list[int]]:
    """Group neighbouring indexes into requests, leaving out any whose size exceeds `limit`."""
    batches: list[list[int]] = []
    batch_size = 0
    for index, size in sizes.items():
        if size > limit.max_size:
            continue
        if (
            batches
            and len(batches[-1]) < limit.max_text_count
            and batch_size + size <= limit.max_size
        ):
            batches[-1].append(index)
            batch_size += size
        else:
            batches.append([index])
            batch_size = size
    return batches


def _split_at_units(
    text: str, limit: SizeLimit, patterns: Sequence[regex.Pattern[str]]
) -> Iterator[str]:
    if not patterns or limit.measure_size(text) <= limit.max_size:
        yield text
        return
    chunk_start = unit_start = chunk_size = 0
    for unit_end in [*(match.end() for match in patterns[0].finditer(text)), len(text)]:
        unit_size = limit.measure_size(text[unit_start:unit_end])
        if chunk_size and unit_size and chunk_size + unit_size > limit.max_size:
            yield from _split_at_units(text[chunk_start:unit_start], limit, patterns[1:])
            chunk_start, chunk_size = unit_start, 0
        chunk_size += unit_size
        unit_start = unit_end
    yield from _split_at_units(text[chunk_start:], limit, patterns[1:])
