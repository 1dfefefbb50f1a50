import pytest

from tests.engines.support import get_prompt
from tutti.schemas.glossary import GlossaryTerm
from tutti.services.translation.glossary import find_terms, find_unapplied_terms

TEXT = "Open Tutti and pay the invoice."
GLOSSARY = [
    {"term": "Tutti", "translations": {}},
    {"term": "invoice", "translations": {"es": "factura"}},
    {"term": "pay", "translations": {"de": "begleichen"}},
    {"term": "refund", "translations": {"es": "reembolso"}},
]


def is_term_found(term, text):
    return bool(find_terms([GlossaryTerm(term=term, translations={})], text))


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("tutti", "Open TUTTI, now."),
        ("New York", "Fly to New\nYork."),
        ("café", "Un cafe\u0301, merci."),
        ("C++", "I write C++."),
        ("McDonald's", "At McDonald’s."),
        ("istanbul", "İstanbul’da"),
        ("车站", "火车站在哪里"),
        ("駅", "駅はどこ"),
        ("Tutti", "Tuttiを開く"),
        ("コーヒー", "コーヒーをください"),
        ("สถานี", "สถานีอยู่ที่ไหน"),
        ("서울", "서울에서 만나요"),
        ("محطة", "أين المحطة؟"),
    ],
)
def test_term_is_found(term, text):
    assert is_term_found(term, text)


@pytest.mark.parametrize(
    ("term", "text"),
    [("art", "Start the party."), ("кот", "который"), ("कम", "कमी"), ("New York", "York is new.")],
)
def test_part_of_a_word_or_phrase_is_not_a_term(term, text):
    assert not is_term_found(term, text)


def test_total_length_of_overlapping_terms_is_bounded():
    terms = [GlossaryTerm(term="駅" * length, translations={}) for length in range(1, 101)]

    assert sum(len(term.term) for term in find_terms(terms, "駅" * 100)) <= 500


def test_translation_inside_a_compound_counts_as_applied():
    text = "Die Schlussrechnung ist da."

    assert find_unapplied_terms({"invoice": "Rechnung"}, [text]) == {text: []}


@pytest.mark.parametrize("name", ["gemini", "qianfan", "combiner"])
async def test_only_occurring_terms_with_a_rule_for_the_target_are_sent(stub, get_result, name):
    await get_result(TEXT, glossary=GLOSSARY)

    _, message = get_prompt(stub, name)
    assert message["glossary"] == {"Tutti": "Tutti", "invoice": "factura"}


async def test_combined_result_applies_the_glossary(get_result):
    result = await get_result(TEXT, glossary=GLOSSARY)

    assert result.combined_text.endswith("factura.")
    assert result.unapplied_terms == []


async def test_result_names_the_terms_that_it_lacks(stub, get_result):
    stub.set_engine("google", output_text="Abre Tutti y paga el recibo.")

    result = await get_result(TEXT, engine_mode="google", glossary=GLOSSARY)

    assert result.unapplied_terms == ["invoice"]
