import pytest

from tests.documents.segments.support import FakeEngine, run_translation
from tutti.services.documents.segments.splitting import MAX_PIECE_LENGTH, split_segment

SENTENCES = " ".join(f"Clause {number} binds the tenant &amp; the owner." for number in range(200))


@pytest.mark.parametrize(
    "segment",
    [SENTENCES, f'See <g id="0">{SENTENCES}</g>.', "駅" * 7_000, "&amp;" * 2_000, "a " * 4_000],
    ids=["sentences", "inside a tag", "no spaces", "entities", "no sentence end"],
)
def test_pieces_fit_the_limit_and_concatenate_to_the_segment(segment):
    pieces = split_segment(segment)

    assert "".join(pieces) == segment
    assert max(map(len, pieces)) <= MAX_PIECE_LENGTH


def test_cuts_fall_at_sentence_ends():
    assert all(piece.rstrip().endswith("owner.") for piece in split_segment(SENTENCES))


def test_no_cut_falls_inside_a_short_paired_tag():
    segment = " ".join(f'<g id="{number}">Stop. Read this</g> now.' for number in range(300))

    assert all(piece.count("<g ") == piece.count("</g>") for piece in split_segment(segment))


async def test_every_sentence_returns_in_order_inside_its_tag():
    segment = f'Note: <g id="0">{SENTENCES}</g>'

    result = await run_translation([FakeEngine("google")], [segment])

    assert result.translations[0].replace("google:", "") == segment


async def test_pieces_of_an_unspaced_source_are_joined_with_spaces():
    segment = "駅はどこですか。" * 500
    engine = FakeEngine("google", replies=dict.fromkeys(split_segment(segment), "Wo?"))

    assert (await run_translation([engine], [segment])).translations == ["Wo? Wo?"]


async def test_one_plain_text_piece_removes_every_paired_tag():
    segment = f'<g id="0">First</g> {SENTENCES} <g id="1">Last</g><x id="2"/>'
    engine = FakeEngine("google", replies={split_segment(segment)[-1]: "no tags"})

    [translation] = (await run_translation([engine], [segment])).translations

    assert "<g" not in translation
    assert translation.endswith('Last<x id="2"/>')
