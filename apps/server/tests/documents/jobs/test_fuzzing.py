"""Mutated files end as done, or are refused or failed with a reason that names the cause."""

from random import Random

import pytest

from tests.documents.docx_builder import (
    build_docx,
    build_field,
    build_paragraph,
    build_run,
    build_table,
    build_zip,
    read_zip,
)
from tests.documents.pdf_builder import create_pdf, draw_image, draw_lines, draw_text, serialize_pdf

MUTATION_COUNT = 15
EXPECTED_OUTCOMES = {
    "done",
    "damaged_file",
    "unsupported_type",
    "password_protected",
    "no_text",
    "complexity_limit",
}
DOCX = build_docx(
    build_paragraph(build_run("Pay the rent "), build_run("on time.", "<w:b/>")),
    build_paragraph(build_run("See page "), build_field("PAGE", "1")),
    build_table(build_paragraph("Deposit"), build_paragraph("Two months")),
)
PDF = serialize_pdf(
    create_pdf(draw_lines(["Pay the rent", "on time."]), draw_text("Deposit"), draw_image()),
    compress_streams=False,
    deterministic_id=True,
)


def mutate_bytes(content, random):
    """Replace a short range with nothing, random bytes, digits or another range."""
    start, copy_start = random.randrange(len(content)), random.randrange(len(content))
    length = random.randint(1, 16)
    replacements = [b"", random.randbytes(length), b"9" * length, content[copy_start:][:length]]
    return content[:start] + random.choice(replacements) + content[start + length :]


def mutate_pdf(random):
    return mutate_bytes(mutate_bytes(PDF, random), random)


def mutate_docx_archive(random):
    return mutate_bytes(DOCX, random)


def mutate_docx_part(random):
    parts = read_zip(DOCX)
    part_name = random.choice(sorted(parts))
    return build_zip(parts | {part_name: mutate_bytes(parts[part_name], random)})


def get_outcome(api, worker, content):
    response = api.post_upload(content, targetLangs=["de"])
    if response.is_error:
        return response.json()["code"]
    worker.process_job()
    document = api.get_document(response.json()["id"])
    return document["errorCode"] or document["status"]


@pytest.mark.parametrize("mutate_file", [mutate_pdf, mutate_docx_archive, mutate_docx_part])
def test_mutated_file_is_translated_or_gets_a_reason(premium_api, worker, mutate_file):
    for seed in range(MUTATION_COUNT):
        outcome = get_outcome(premium_api, worker, mutate_file(Random(seed)))

        assert outcome in EXPECTED_OUTCOMES, f"seed={seed}"
