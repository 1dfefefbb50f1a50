import pytest

from tests.documents.docx_builder import (
    build_docx,
    build_paragraph,
    build_run,
    build_table,
    read_zip,
)
from tests.documents.word.fragments import (
    BOLD,
    PICTURE,
    build_link,
    build_text_box,
    build_word_part,
)

BODY = build_paragraph("Lease")
ARABIC_PARAGRAPH = build_paragraph(
    "<w:pPr><w:bidi/></w:pPr>", build_run("عقد إيجار", "<w:bCs/><w:rtl/>")
)


@pytest.mark.parametrize(
    ("target", "attribute", "expected_tag"),
    [("de", "val", "de-DE"), ("ja", "eastAsia", "ja-JP"), ("hi", "bidi", "hi-IN")],
)
def test_run_declares_the_target_language(open_file, target, attribute, expected_tag):
    output = open_file(build_docx(BODY)).write_output(target=target)

    assert output.select_nodes(f"//w:lang/@w:{attribute}") == [expected_tag]


def test_arabic_run_has_complex_script_properties_in_schema_order(open_file):
    run = build_run("Lease", '<w:b/><w:i/><w:color w:val="FF0000"/><w:sz w:val="28"/><w:u/>')

    output = open_file(build_docx(build_paragraph(run))).write_output(target="ar")

    assert " ".join(output.select_names("//w:rPr/*")) == "b bCs i iCs color sz szCs u rtl lang"


def test_arabic_paragraph_has_bidi_in_schema_order(open_file):
    properties = '<w:pPr><w:pStyle w:val="Title"/><w:jc w:val="center"/></w:pPr>'

    output = open_file(build_docx(build_paragraph(properties, "Lease"))).write_output(target="ar")

    assert output.select_names("//w:pPr/*") == ["pStyle", "bidi", "jc"]


def test_arabic_table_is_mirrored_in_schema_order(open_file):
    output = open_file(build_docx(build_table(BODY))).write_output(target="ar")

    assert output.select_names("//w:tblPr/*") == ["tblStyle", "bidiVisual", "tblW"]


@pytest.mark.parametrize(
    ("column_count", "expected_names"),
    [(1, ["cols", "rtlGutter"]), (2, ["cols", "bidi", "rtlGutter"])],
)
def test_only_a_section_with_columns_is_mirrored(open_file, column_count, expected_names):
    section = f'<w:sectPr><w:cols w:num="{column_count}"/><w:rtlGutter/></w:sectPr>'

    output = open_file(build_docx(BODY, section)).write_output(target="ar")

    assert output.select_names("//w:sectPr/*") == expected_names


@pytest.mark.parametrize(
    ("translation", "expected_ltr_text"),
    [("شبكة Wi-Fi 6 مجانية.", "Wi-Fi 6"), ("شركة (Acme (UK) Ltd) هنا", "Acme (UK) Ltd")],
)
def test_latin_name_in_arabic_is_a_left_to_right_run(open_file, translation, expected_ltr_text):
    output = open_file(build_docx(BODY)).write_output(translation, target="ar")

    assert output.select_nodes("//w:r[not(w:rPr/w:rtl)]/w:t/text()") == [expected_ltr_text]


def test_hebrew_name_in_german_is_a_right_to_left_run(open_file):
    output = open_file(build_docx(BODY)).write_output("Nach תל אביב reisen")

    assert output.select_nodes("//w:r[w:rPr/w:rtl]/w:t/text()") == ["תל אביב"]


def test_thai_run_is_complex_script_but_left_to_right(open_file):
    output = open_file(build_docx(BODY)).write_output("สัญญาเช่า", target="th")

    assert output.select_names("//w:cs | //w:rtl | //w:bidi") == ["cs"]


def test_arabic_source_becomes_left_to_right(open_file):
    table = build_table(ARABIC_PARAGRAPH).replace("<w:tblW", "<w:bidiVisual/><w:tblW")

    output = open_file(build_docx(table)).write_output("Mietvertrag")

    assert output.select_names("//w:bidi | //w:rtl | //w:bidiVisual") == []


def test_bold_arabic_stays_bold_in_latin_script(open_file):
    output = open_file(build_docx(ARABIC_PARAGRAPH)).write_output("Mietvertrag")

    assert output.select_nodes("//w:r[w:rPr/w:b]/w:t/text()") == ["Mietvertrag"]


def test_table_keeps_its_column_order_between_right_to_left_languages(open_file):
    output = open_file(build_docx(build_table(ARABIC_PARAGRAPH))).write_output(target="he")

    assert output.select_names("//w:bidiVisual") == []


def test_right_aligned_arabic_stays_on_the_right_in_hebrew(open_file):
    paragraph = build_paragraph('<w:pPr><w:jc w:val="right"/></w:pPr>', "عقد إيجار")

    output = open_file(build_docx(paragraph)).write_output(target="he")

    assert output.select_names("//w:pPr/*") == ["jc"]


def test_floating_shape_is_not_mirrored_with_its_text(open_file):
    shape = f"<w:r><w:drawing><wp:anchor>{BODY}</wp:anchor></w:drawing></w:r>"

    output = open_file(build_docx(build_paragraph(shape))).write_output(target="ar")

    assert output.select_names("//*[w:p/w:pPr/w:bidi]") == ["anchor"]


def test_heading_style_applies_to_arabic(open_file):
    style = f'<w:style><w:rPr>{BOLD}<w:sz w:val="32"/></w:rPr></w:style>'
    part = build_word_part("styles", style)

    output = open_file(build_docx(BODY, parts=[part])).write_output(target="ar")

    assert output.select_nodes("//w:rPr[w:bCs]/w:szCs/@w:val", part.name) == ["32"]


def test_theme_fonts_follow_the_target_language(open_file):
    part = build_word_part("settings", '<w:themeFontLang w:val="en-US" w:eastAsia="zh-CN"/>')

    output = open_file(build_docx(BODY, parts=[part])).write_output(target="ja")

    assert output.select_nodes("//w:themeFontLang/@*", part.name) == ["en-US", "ja-JP"]


@pytest.mark.parametrize(("target", "expected"), [("de", "decimal"), ("ja", "chineseCounting")])
def test_list_numbers_use_a_script_of_the_target(open_file, target, expected):
    part = build_word_part("numbering", '<w:lvl><w:numFmt w:val="chineseCounting"/></w:lvl>')

    output = open_file(build_docx(BODY, parts=[part])).write_output(target=target)

    assert output.select_nodes("//w:numFmt/@w:val", part.name) == [expected]


def test_output_does_not_depend_on_earlier_targets(open_file):
    text_box = build_text_box(build_paragraph("Important notice"))
    paragraph = build_paragraph("Read ", build_link("this"), PICTURE, text_box, " first")
    file = open_file(build_docx(build_table(paragraph)))
    first_output = file.write_output(target="de")

    file.write_output(target="ar")

    assert read_zip(file.write_output(target="de").content) == read_zip(first_output.content)
