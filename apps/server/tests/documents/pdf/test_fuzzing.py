import re
from random import Random

import pikepdf
import pytest
from pikepdf import Array, Dictionary, Name, OutlineItem

from tests.documents.pdf.samples import PROSE_LINES, add_form_xobject, add_link, draw_runs
from tests.documents.pdf_builder import create_pdf, draw_image, draw_lines, draw_text, serialize_pdf
from tutti.core.document_errors import DocumentError, DocumentErrorCode

SEED_COUNT = 30
MUTATION_COUNT = 6
CONTENT = (
    draw_lines(PROSE_LINES)
    + draw_runs(("", "• Area in m"), ("/Regular 8 Tf 4 Ts", "2"), ("/Symbol 9 Tf 0 Ts", "a"), y=600)
    + draw_text("Total" + "." * 20 + "12", y=560)
    + draw_image(300, 300, 100, 100)
    + "/Span <</ActualText (Hi)>> BDC BT /Bold 9 Tf 0 1 -1 0 50 50 Tm [(Hi) -900 (7)] TJ ET EMC "
    + "/DeviceCMYK cs 0 1 1 0 sc 72 698 20 0.5 re f 60 540 200 40 re S /Form Do"
)
CONTENT_TOKENS = ["0", "-1", "99999999999", "0.00001", "9" * 400 + ".0", "/X", "()", "[", "Q", "ET"]


def create_sample(content=CONTENT):
    pdf = create_pdf(content)
    add_form_xobject(pdf, draw_text("Footer text", y=40))
    add_link(pdf, [71, 697, 94, 711])
    with pdf.open_outline() as outline:
        outline.root.append(OutlineItem("Start", 0))
    return pdf


def mutate_bytes(random):
    data = bytearray(serialize_pdf(create_sample(), compress_streams=False, deterministic_id=True))
    for _ in range(MUTATION_COUNT):
        data[random.randrange(len(data))] = random.randrange(256)
    return bytes(data)


def mutate_content(random):
    tokens = re.split(r"\s+", CONTENT)
    for _ in range(MUTATION_COUNT):
        tokens[random.randrange(len(tokens))] = random.choice(CONTENT_TOKENS)
    return serialize_pdf(create_sample(" ".join(tokens)))


def mutate_objects(random):
    pdf = create_sample()
    entries = [
        (item, key)
        for item in pdf.objects
        if isinstance(item, Dictionary | pikepdf.Stream)
        for key in sorted(item.keys() - {"/Length", "/Pages", "/Kids", "/Type"})
    ]
    for item, key in random.sample(entries, MUTATION_COUNT):
        values = [0, -1e9, "text", Name.Other, Array([1, "a"]), Array([0, 0, 1e9, 1]), Dictionary()]
        item[key] = random.choice([*values, item])
    return serialize_pdf(pdf)


@pytest.mark.filterwarnings("ignore:Unexpected end of stream")
@pytest.mark.parametrize("seed", range(SEED_COUNT))
@pytest.mark.parametrize("mutate_sample", [mutate_bytes, mutate_content, mutate_objects])
def test_mutated_file_is_translated_or_refused_with_a_reason(translate_pdf, mutate_sample, seed):
    error_code = None
    try:
        translate_pdf(mutate_sample(Random(seed)), target_code="ar" if seed % 2 else "de")
    except DocumentError as error:
        error_code = error.code

    assert error_code is not DocumentErrorCode.INTERNAL_ERROR
