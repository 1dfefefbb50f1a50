import json

import pytest

from dev.stub.pseudo_translation import pseudo_translate
from tests.engines.support import AI_ENGINES, ALL_ENGINES
from tutti.core.languages import LANGUAGES
from tutti.services.engines.segment_markup import normalize_reply_markup


def build_expected_replies(segments):
    return {index: pseudo_translate(text, LANGUAGES["de"]) for index, text in enumerate(segments)}


def queue_segments_reply(stub, *replies):
    content = json.dumps({"segments": [{"id": index, "text": text} for index, text in replies]})
    choice = {"finish_reason": "stop", "message": {"content": content}}
    stub.queue_response("qianfan", 200, {"choices": [choice]})


@pytest.mark.parametrize("name", ALL_ENGINES)
@pytest.mark.parametrize(
    "segments",
    [
        ['Pay <g id="0">now</g><x id="1"/> &amp; save.', "It's true that 1 &lt; 2."],
        ["Research &amp; development", "Type &amp;#39; if 2 &gt; 1."],
    ],
    ids=["with tags", "without tags"],
)
async def test_markup_returns_in_canonical_form(translate_segments, name, segments):
    assert await translate_segments(name, segments) == build_expected_replies(segments)


@pytest.mark.parametrize(("name", "segment_count"), [("google", 129), ("azure", 1_001)])
async def test_one_segment_over_the_vendors_count_takes_a_second_request(
    stub, translate_segments, name, segment_count
):
    await translate_segments(name, [f"Row {index}" for index in range(segment_count)])

    text_counts = [len(request["sourceTexts"]) for request in stub.get_requests(name)]
    assert sorted(text_counts) == [1, segment_count - 1]


async def test_segment_over_the_size_limit_is_absent(translate_segments):
    replies = await translate_segments("amazon", ["First", "駅" * 3_334, "Last"])

    assert list(replies) == [0, 2]


@pytest.mark.parametrize("name", AI_ENGINES)
async def test_truncated_batch_is_resent_in_halves(stub, translate_segments, name):
    segments = [f"This is paragraph {index}." for index in range(20)]
    stub.set_engine(name, max_output_length=400)

    assert await translate_segments(name, segments) == build_expected_replies(segments)


async def test_replies_are_matched_by_id(stub, translate_segments):
    queue_segments_reply(stub, (2, "Drei"), (0, "Eins"))

    assert await translate_segments("qianfan", ["One", "Two", "Three"]) == {0: "Eins", 2: "Drei"}


async def test_blank_repeated_and_unknown_ids_are_absent(stub, translate_segments):
    queue_segments_reply(stub, (0, " "), (1, "Zwei"), (1, "Drei"), (7, "Acht"))

    assert await translate_segments("qianfan", ["One", "Two", "Three"]) == {}


@pytest.mark.parametrize(
    ("reply", "expected_markup"),
    [
        ('<span style=";direction:rtl" id="3">a</span>', '<g id="3">a</g>'),
        ("<g id='0'>a</g><x id=1 />", '<g id="0">a</g><x id="1"/>'),
        ('<x id="1"></x><img id="2">', '<x id="1"/><x id="2"/>'),
        ("l&#39;a & <b>", "l'a &amp; &lt;b&gt;"),
        ("?a=1&copy=2", "?a=1&amp;copy=2"),
    ],
)
def test_loosely_written_reply_is_normalized(reply, expected_markup):
    assert normalize_reply_markup(reply) == expected_markup
