"""Splits texts and groups segments to fit a vendor's request size."""

from bisect import bisect_right
from collections.abc import Callable, Mapping
from dataclasses import dataclass

import regex

# The end of a paragraph, a sentence, a word and an ideograph, in order of preference.
# `(?r)` searches backwards.
_SEPARATOR_PATTERNS = (
    regex.compile(r"(?r)\n"),
    regex.compile(r"""(?r)[.!?…]["'”’»)\]]{0,3}\s|[。！？।॥؟۔።။។][」』”’）]{0,3}"""),
    regex.compile(r"(?r)[\s，、་]"),
    regex.compile(r"(?r)\p{Han}(?=\p{Han})"),
)
_GRAPHEME_CLUSTER_PATTERN = regex.compile(r"\X")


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
    chunks = []
    while len(text) > 1 and limit.measure_size(text) > limit.max_size:
        chunk_end = _find_chunk_end(text, limit)
        chunks.append(text[:chunk_end])
        text = text[chunk_end:]
    return [*chunks, text]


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


def _find_chunk_end(text: str, limit: SizeLimit) -> int:
    """Return the last boundary in the second half of the longest prefix that fits `limit`."""
    lengths = range(1, min(len(text), limit.max_size) + 1)
    max_end = bisect_right(lengths, limit.max_size, key=lambda end: limit.measure_size(text[:end]))
    for pattern in _SEPARATOR_PATTERNS:
        if separator := pattern.search(text, max_end // 2, max_end):
            return separator.end()
    overflowing_cluster = _GRAPHEME_CLUSTER_PATTERN.findall(text, 0, max_end + 1)[-1]
    cluster_start = max_end + 1 - len(overflowing_cluster)
    # A single cluster can exceed the limit, and is then cut between code points.
    return cluster_start or max(max_end, 1)
