import pytest

from tests.documents.docx_builder import build_docx, build_paragraph, build_run, build_table
from tests.documents.word.fragments import build_text_box, build_word_part

LABEL = build_paragraph(build_run("Deadline", '<w:sz w:val="40"/>'))


@pytest.mark.parametrize(
    ("translation", "expected_size"),
    [("Frist", "40"), ("Abgabezeit", "32"), ("Spätester Termin der Abgabe", "28")],
)
def test_text_box_font_shrinks_with_a_longer_translation(open_file, translation, expected_size):
    file = open_file(build_docx(build_paragraph(build_text_box(LABEL))))

    assert file.write_output(translation).select_nodes("//w:sz/@w:val") == [expected_size]


def test_text_box_that_grows_keeps_its_font_size(open_file):
    text_box = build_text_box(LABEL, style="mso-fit-shape-to-text:t")

    output = open_file(build_docx(build_paragraph(text_box))).write_output("Abgabezeit")

    assert output.select_nodes("//w:sz/@w:val") == ["40"]


def test_inherited_font_size_is_the_one_that_shrinks(open_file):
    styles = build_word_part(
        "styles",
        '<w:style w:styleId="Base"><w:rPr><w:sz w:val="30"/></w:rPr></w:style>'
        '<w:style w:styleId="Normal" w:type="paragraph" w:default="1">'
        '<w:basedOn w:val="Base"/></w:style>',
    )
    body = build_paragraph(build_text_box(build_paragraph("Deadline")))

    output = open_file(build_docx(body, parts=[styles])).write_output("Abgabezeit")

    assert output.select_nodes("//w:sz/@w:val") == ["24"]


@pytest.mark.parametrize(
    ("translation", "expected_rule"), [("Frist", "exact"), ("Abgabezeit", "atLeast")]
)
def test_fixed_row_may_grow_for_a_longer_translation(open_file, translation, expected_rule):
    height = '<w:trPr><w:trHeight w:val="300" w:hRule="exact"/></w:trPr>'
    file = open_file(build_docx(build_table(LABEL).replace("<w:tr>", f"<w:tr>{height}")))

    assert file.write_output(translation).select_nodes("//@w:hRule") == [expected_rule]
