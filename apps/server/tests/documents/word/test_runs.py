import pytest

from tests.documents.docx_builder import build_docx, build_paragraph, build_run
from tests.documents.word.fragments import BOLD, BOOKMARK_END, BOOKMARK_START, PICTURE, TAB

SPLIT_SENTENCE = build_paragraph("Do ", build_run("not", BOLD), " sign the con", "tract.")


def test_split_runs_form_one_segment(open_file):
    segments = open_file(build_docx(SPLIT_SENTENCE)).segments

    assert segments == ['Do <g id="0">not</g> sign the contract.']


def test_bold_follows_its_word_to_a_new_position(open_file):
    file = open_file(build_docx(SPLIT_SENTENCE))

    output = file.write_output('Unterschreiben Sie den Vertrag <g id="0">nicht</g>.')

    assert output.read_texts() == ["Unterschreiben Sie den Vertrag nicht."]
    assert output.select_nodes("//w:r[w:rPr/w:b]/w:t/text()") == ["nicht"]


@pytest.mark.parametrize(
    "word_end",
    [
        '<w:proofErr w:type="spellStart"/>' + build_run("tract"),
        "<w:r><w:lastRenderedPageBreak/><w:t>tract</w:t></w:r>",
        "<w:r><w:softHyphen/><w:t>tract</w:t></w:r>",
        "<w:r><w:t>\n    tract\n  </w:t></w:r>",
        f'<w:smartTag w:element="place">{build_run("tract")}</w:smartTag>',
        build_run("tract", '<w:noProof/><w:lang w:val="en-GB"/>'),
        build_run("tract", '<w:rFonts w:hint="eastAsia"/><w:bCs/>'),
        build_run("tract", '<w:spacing w:val="-2"/>'),
        BOOKMARK_START + BOOKMARK_END + build_run("tract"),
    ],
)
def test_invisible_markup_does_not_split_a_word(open_file, word_end):
    assert open_file(build_docx(build_paragraph("con", word_end))).segments == ["contract"]


def test_plain_space_does_not_split_a_bold_phrase(open_file):
    paragraph = build_paragraph(build_run("Final", BOLD), " ", build_run("notice", BOLD))

    assert open_file(build_docx(paragraph)).segments == ["Final notice"]


def test_dominant_format_is_kept_without_a_tag(open_file):
    file = open_file(build_docx(build_paragraph(build_run("Notice", BOLD))))

    assert file.write_output("Hinweis").select_nodes("//w:r[w:rPr/w:b]/w:t/text()") == ["Hinweis"]


def test_drop_cap_rejoins_its_word(open_file):
    frame = '<w:pPr><w:framePr w:dropCap="drop" w:lines="3"/></w:pPr>'
    drop_cap = build_paragraph(frame, build_run("O", '<w:sz w:val="120"/>'))

    assert open_file(build_docx(drop_cap, build_paragraph("nce more"))).segments == ["Once more"]


def test_ruby_reading_is_dropped_with_its_source_word(open_file):
    ruby = f"<w:rt>{build_run('えき')}</w:rt><w:rubyBase>{build_run('駅')}</w:rubyBase>"
    file = open_file(build_docx(build_paragraph(f"<w:r><w:ruby>{ruby}</w:ruby></w:r>", "です")))

    assert file.segments == ["駅です"]
    assert file.write_output("Bahnhof").read_texts() == ["Bahnhof"]


def test_numbers_beyond_a_tab_stay_outside_the_segment(open_file):
    file = open_file(build_docx(build_paragraph("1.", TAB, "Scope", TAB, "12", PICTURE)))

    assert file.segments == ["Scope"]
    assert file.write_output("Umfang").read_texts() == ["1.Umfang12"]


def test_blank_to_fill_in_keeps_its_width(open_file):
    file = open_file(build_docx(build_paragraph("Name:        Date:")))

    assert file.write_output('Name:<x id="0"/>Datum:').read_texts() == ["Name:        Datum:"]


@pytest.mark.parametrize("properties", ["<w:vanish/>", '<w:rFonts w:ascii="Wingdings"/>'])
def test_hidden_text_and_symbols_are_kept_as_placeholders(open_file, properties):
    file = open_file(build_docx(build_paragraph("Yes ", build_run("o", properties), " No")))

    assert file.segments == ['Yes <x id="0"/> No']
    assert file.write_output('Ja <x id="0"/> Nein').read_texts() == ["Ja o Nein"]


def test_non_breaking_hyphen_stays_inside_its_word(open_file):
    file = open_file(build_docx(build_paragraph("e", "<w:r><w:noBreakHyphen/></w:r>", "mail")))

    assert file.segments == ["e\u2011mail"]
    assert file.write_output("E\u2011Mail").select_nodes("count(//w:noBreakHyphen)") == 1


def test_typed_tag_characters_stay_text(open_file):
    text = 'Type <x id="0"/> &amp; </g>'
    file = open_file(build_docx(build_paragraph(text)))

    assert file.write_output(*file.segments).read_texts() == [text]


def test_paragraph_without_a_letter_is_left_alone(open_file):
    file = open_file(build_docx(build_paragraph("Total"), build_paragraph("1,250.00")))

    assert file.write_output("Summe").read_texts() == ["Summe", "1,250.00"]


def test_split_run_gets_distinct_format_change_ids(open_file):
    change = '<w:rPrChange w:id="7" w:author="Ann"><w:rPr/></w:rPrChange>'
    paragraph = build_paragraph(build_run("Please sign it ", change), build_run("now", BOLD))

    output = open_file(build_docx(paragraph)).write_output('Bitte <g id="0">jetzt</g> zeichnen')

    assert len(set(output.select_nodes("//w:rPrChange/@w:id"))) == 2
