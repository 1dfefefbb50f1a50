import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tutti.services.engines.chunking import (
    SizeLimit,
    count_utf8_bytes,
    count_utf16_units,
    split_text,
)


@settings(deadline=None, derandomize=True, database=None)
@given(
    text=st.text("ab .\n。駅🎉\u0301\u200d", max_size=80),
    max_size=st.integers(4, 30),
    measure_size=st.sampled_from([len, count_utf8_bytes, count_utf16_units]),
)
def test_chunks_fit_the_limit_and_lose_nothing(text, max_size, measure_size):
    chunks = split_text(text, SizeLimit(max_size, measure_size, max_text_count=1))

    assert "".join(chunks) == text
    assert max(map(measure_size, chunks)) <= max_size


@pytest.mark.parametrize(
    ("expected_chunks", "max_size"),
    [
        (["One. Two.\n", "Three. Four."], 18),
        (["One two. ", "Three four."], 15),
        (["駅はどこですか。", "ここです。"], 10),
        (["घर कहाँ है।", " यहाँ है।"], 16),
        (["Version 1.5 ", "is out"], 13),
        (["火车站在", "哪ABC"], 6),
        (["👩‍👩‍👧", "👩‍👩‍👧"], 7),
        (["🇫🇷🇩🇪", "🇪🇸"], 5),
    ],
    ids=[
        "paragraph",
        "sentence",
        "ideographic stop",
        "danda",
        "word",
        "ideograph",
        "emoji sequence",
        "flag",
    ],
)
def test_text_splits_at_the_largest_unit(expected_chunks, max_size):
    limit = SizeLimit(max_size, len, max_text_count=1)

    assert split_text("".join(expected_chunks), limit) == expected_chunks
