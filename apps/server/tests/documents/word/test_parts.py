import pytest

from tests.documents.docx_builder import (
    MAIN_PART_NAME,
    STRICT_NAMESPACE,
    TRANSITIONAL_NAMESPACE,
    Part,
    build_docx,
    build_field,
    build_paragraph,
    build_run,
    build_table,
    build_zip,
    read_zip,
)
from tests.documents.word.fragments import build_text_box, build_word_part

BODY = build_paragraph("Lease")


def test_footer_is_translated_around_its_unchanged_page_field(open_file):
    footer = build_word_part(
        "footer", build_paragraph("Draft, page ", build_field(" PAGE ", "1")), "ftr"
    )

    output = open_file(build_docx(BODY, parts=[footer])).write_output("Miete", "Entwurf, Seite ")

    assert output.read_texts(footer.name) == ["Entwurf, Seite 1"]
    assert output.select_nodes("//w:instrText/text()", footer.name) == [" PAGE "]


@pytest.mark.parametrize(
    "part",
    [
        build_word_part("header", build_paragraph("Note"), "hdr"),
        build_word_part("footnotes", f"<w:footnote>{build_paragraph('Note')}</w:footnote>"),
        build_word_part("endnotes", f"<w:endnote>{build_paragraph('Note')}</w:endnote>"),
        build_word_part("comments", f"<w:comment>{build_paragraph('Note')}</w:comment>"),
    ],
    ids=lambda part: part.name,
)
def test_secondary_part_is_translated(open_file, part):
    output = open_file(build_docx(BODY, parts=[part])).write_output("Miete", "Hinweis")

    assert output.read_texts(part.name) == ["Hinweis"]


def test_main_part_is_found_through_its_relationship(open_file):
    output = open_file(build_docx(BODY, main_part_name="word/document2.xml")).write_output("Miete")

    assert output.read_texts("word/document2.xml") == ["Miete"]


@pytest.mark.parametrize("entry_name", ["word\\document.xml", "Word/Document.xml"])
def test_entry_name_may_differ_in_case_and_separator(open_file, entry_name):
    entries = read_zip(build_docx(BODY))
    entries[entry_name] = entries.pop(MAIN_PART_NAME)

    assert open_file(build_zip(entries)).segments == ["Lease"]


def test_malformed_namespace_uri_is_accepted(open_file):
    body = BODY.replace("<w:p>", '<w:p xmlns:tag="urn:my smart tags">')

    assert open_file(build_docx(body)).segments == ["Lease"]


def test_strict_file_stays_strict(open_file):
    file = open_file(build_docx(BODY, namespace=STRICT_NAMESPACE))

    output = file.write_output("إيجار", target="ar")

    assert output.read_texts() == ["إيجار"]
    assert TRANSITIONAL_NAMESPACE.encode() not in read_zip(output.content)[MAIN_PART_NAME]


def test_other_parts_are_copied_byte_for_byte(open_file):
    other_parts = {"word/media/image1.png": bytes(range(256)), "customXml/item1.xml": b"<a> </a>"}

    output = open_file(build_zip(read_zip(build_docx(BODY)) | other_parts)).write_output()

    assert read_zip(output.content).items() >= other_parts.items()


def test_nested_tables_are_read_in_order(open_file):
    inner_table = build_table(build_paragraph("Inner"))
    table = build_table(build_paragraph("Left"), inner_table + build_paragraph("Right"))

    assert open_file(build_docx(table)).segments == ["Left", "Inner", "Right"]


def test_text_box_inside_a_sentence_is_a_segment_of_its_own(open_file):
    paragraph = build_paragraph("See ", build_text_box(build_paragraph("Box")), " here")

    output = open_file(build_docx(paragraph)).write_output('Siehe hier<x id="0"/>', "Kasten")

    assert output.read_texts() == ["Siehe hier", "Kasten"]


@pytest.mark.parametrize("branch", [build_text_box(build_paragraph("Box")), build_run("Box")])
def test_both_branches_of_alternate_content_are_translated(open_file, branch):
    branches = f'<mc:Choice Requires="v">{branch}</mc:Choice><mc:Fallback>{branch}</mc:Fallback>'
    paragraph = build_paragraph(f"<mc:AlternateContent>{branches}</mc:AlternateContent>")

    output = open_file(build_docx(paragraph)).write_output("Kasten", "Kasten")

    assert output.select_nodes("//w:t/text()") == ["Kasten", "Kasten"]


def test_smart_art_keeps_its_formatting(open_file):
    runs = '<a:r><a:t>Plan the </a:t></a:r><a:r><a:rPr b="1"/><a:t>work</a:t></a:r>'
    content = f"<a:p><a:pPr/>{runs}<a:endParaRPr/></a:p>"
    part = Part("word/diagrams/data1.xml", "drawingml.diagramData", "dgm:dataModel", content)

    output = open_file(build_docx(parts=[part])).write_output('<g id="0">Arbeit</g> planen')

    assert output.select_nodes("//a:r[a:rPr/@b='1']/a:t/text()", part.name) == ["Arbeit"]
    assert output.select_names("//a:p/*", part.name) == ["pPr", "r", "r", "endParaRPr"]


def test_chart_labels_are_translated_but_not_formulas_or_numbers(open_file):
    content = (
        "<c:f>Sheet1!A1</c:f><c:strCache><c:pt><c:v>Sales</c:v></c:pt></c:strCache>"
        "<c:numCache><c:pt><c:v>1E3</c:v></c:pt></c:numCache>"
    )
    part = Part("word/charts/chart1.xml", "drawingml.chart", "c:chartSpace", content)

    output = open_file(build_docx(parts=[part])).write_output("Umsatz")

    assert output.select_nodes("//text()", part.name) == ["Sheet1!A1", "Umsatz", "1E3"]


def test_watermark_is_translated(open_file):
    watermark = build_paragraph('<w:r><w:pict><v:textpath string="DRAFT"/></w:pict></w:r>')

    output = open_file(build_docx(watermark)).write_output("ENTWURF")

    assert output.select_nodes("//v:textpath/@string") == ["ENTWURF"]


def test_drop_down_item_keeps_its_value(open_file):
    items = '<w:dropDownList><w:listItem w:displayText="Yes" w:value="yes"/></w:dropDownList>'
    file = open_file(build_docx(f"<w:sdt><w:sdtPr>{items}</w:sdtPr></w:sdt>"))

    assert file.write_output("Ja").select_nodes("//w:listItem/@*") == ["Ja", "yes"]


def test_only_list_labels_with_a_word_are_translated(open_file):
    levels = "".join(f'<w:lvl><w:lvlText w:val="{text}"/></w:lvl>' for text in ("第%1条", "A.%2"))
    part = build_word_part("numbering", levels)

    output = open_file(build_docx(BODY, parts=[part])).write_output("Miete", 'Artikel <x id="0"/>')

    assert output.select_nodes("//w:lvlText/@w:val", part.name) == ["Artikel %1", "A.%2"]
