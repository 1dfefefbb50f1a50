import pytest

from tests.documents.docx_builder import build_docx, build_paged_docx, build_paragraph

BODY = build_paragraph("Lease")


def test_page_breaks_are_counted(open_file):
    assert open_file(build_paged_docx(3)).document.page_count == 3


def test_declared_page_count_is_used(open_file):
    assert open_file(build_docx(BODY, declared_page_count=7)).document.page_count == 7


@pytest.mark.parametrize(("character", "expected_page_count"), [("a", 2), ("駅", 4)])
def test_text_length_overrides_an_understated_count(open_file, character, expected_page_count):
    content = build_docx(build_paragraph(character * 6_000), declared_page_count=1)

    assert open_file(content).document.page_count == expected_page_count


@pytest.mark.parametrize(
    ("break_type", "expected_page_count"), [("nextPage", 2), ("continuous", 1)]
)
def test_section_counts_when_it_starts_a_page(open_file, break_type, expected_page_count):
    first_section = build_paragraph("<w:pPr><w:sectPr/></w:pPr>", "Cover")
    last_section = f'{BODY}<w:sectPr><w:type w:val="{break_type}"/></w:sectPr>'

    file = open_file(build_docx(first_section, last_section))

    assert file.document.page_count == expected_page_count


def test_disabled_page_break_before_is_not_counted(open_file):
    paragraph = build_paragraph('<w:pPr><w:pageBreakBefore w:val="0"/></w:pPr>', "Lease")

    assert open_file(build_docx(paragraph * 20)).document.page_count == 1
