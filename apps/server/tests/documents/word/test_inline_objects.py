import pytest

from tests.documents.docx_builder import (
    build_docx,
    build_field,
    build_field_end,
    build_field_start,
    build_paragraph,
    build_run,
)
from tests.documents.word.fragments import (
    BOOKMARK_END,
    BOOKMARK_START,
    DELETION,
    EQUATION,
    FOOTNOTE_REFERENCE,
    PICTURE,
    TAB,
    build_bound_control,
    build_insertion,
    build_link,
)

LINK_SENTENCE = build_paragraph("Read the ", build_link("terms"), " first.")


@pytest.mark.parametrize(
    "content",
    [
        TAB,
        PICTURE,
        EQUATION,
        FOOTNOTE_REFERENCE,
        DELETION,
        TAB + PICTURE,
        build_field("PAGE \\* roman", "iv"),
        build_field("MERGEFIELD Name", "«Name»"),
        f'<w:fldSimple w:instr="AUTHOR">{build_run("Ann Baker")}</w:fldSimple>',
    ],
)
def test_object_inside_a_sentence_is_one_placeholder(open_file, content):
    file = open_file(build_docx(build_paragraph("See ", content, " here.")))

    assert file.segments == ['See <x id="0"/> here.']


def test_equation_moves_with_its_placeholder(open_file):
    file = open_file(build_docx(build_paragraph("Let ", EQUATION, " be small.")))

    output = file.write_output('<x id="0"/> sei klein.')

    assert output.select_names("//w:p/*") == ["oMath", "r"]


def test_link_encloses_its_translated_text(open_file):
    output = open_file(build_docx(LINK_SENTENCE)).write_output('Erst <g id="0">AGB</g> lesen.')

    assert output.select_nodes("//w:hyperlink[@r:id='rId5']/w:r[w:rPr/w:u]/w:t/text()") == ["AGB"]


@pytest.mark.parametrize("translation", ["Erst AGB lesen.", 'Erst AGB lesen.<g id="0"></g>'])
def test_link_without_translated_text_stays_clickable(open_file, translation):
    output = open_file(build_docx(LINK_SENTENCE)).write_output(translation)

    assert output.select_nodes("//w:hyperlink//w:t/text()") == [" terms"]


def test_hyperlink_field_translates_its_result_and_keeps_its_code(open_file):
    code = 'HYPERLINK "https://example.com/terms"'
    file = open_file(build_docx(build_paragraph("Read the ", build_field(code, "terms"))))

    output = file.write_output('<g id="0">AGB</g> lesen')

    nodes = output.select_nodes("//@w:fldCharType | //w:instrText/text() | //w:t/text()")
    assert nodes == ["begin", code, "separate", "AGB", "end", " lesen"]


def test_date_in_words_is_translated(open_file):
    paragraph = build_paragraph(build_field("CREATEDATE", "Monday, 4 May"))

    assert open_file(build_docx(paragraph)).segments == ["Monday, 4 May"]


def test_table_of_contents_keeps_its_field_across_paragraphs(open_file):
    page_number = TAB + build_field("PAGEREF _Toc1", "3")
    file = open_file(
        build_docx(
            build_paragraph(build_field_start("TOC \\o"), build_link("Scope"), page_number),
            build_paragraph(build_link("Rent"), build_field_end()),
        )
    )

    output = file.write_output("Umfang", "Miete")

    nodes = output.select_nodes("//@w:fldCharType | //w:t/text()")
    assert " ".join(nodes) == "begin separate Umfang begin separate 3 end Miete end"


def test_tracked_changes_stay_tracked(open_file):
    paragraph = build_paragraph("Use the ", DELETION, build_insertion(build_run("new")), " form.")

    output = open_file(build_docx(paragraph)).write_output(
        'Das <x id="0"/><g id="1">neue</g> Formular.'
    )

    assert output.select_nodes("//w:del//text() | //w:ins//text()") == ["old", "neue"]


def test_translated_control_loses_its_data_binding(open_file):
    control = build_bound_control(build_paragraph("Annual report"))

    output = open_file(build_docx(control)).write_output("Jahresbericht")

    assert output.select_nodes("//w:sdtContent//w:t/text()") == ["Jahresbericht"]
    assert output.select_names("//w:sdtPr/*") == ["text"]


def test_numeric_control_keeps_its_data_binding(open_file):
    file = open_file(build_docx(build_paragraph("Year ", build_bound_control(build_run("2026")))))

    assert file.write_output().select_names("//w:sdtPr/*") == ["dataBinding", "text"]


def test_swapped_bookmark_ends_keep_their_order(open_file):
    paragraph = build_paragraph("See ", BOOKMARK_START, "terms", BOOKMARK_END, " below")

    output = open_file(build_docx(paragraph)).write_output('Siehe <x id="1"/>AGB<x id="0"/>')

    assert output.select_names("//w:p/*") == ["r", "bookmarkStart", "r", "bookmarkEnd"]


def test_picture_does_not_enter_a_plain_text_control(open_file):
    paragraph = build_paragraph("Logo ", PICTURE, " of ", build_bound_control(build_run("firm")))

    output = open_file(build_docx(paragraph)).write_output('Logo <g id="1">Firma<x id="0"/></g>')

    assert output.select_nodes("count(//w:p/w:r/w:drawing)") == 1
