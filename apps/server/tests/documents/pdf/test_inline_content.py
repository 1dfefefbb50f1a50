import pytest

from tests.documents.pdf.samples import (
    add_unicode_font,
    build_typeset_pdf,
    build_unicode_pdf,
    draw_runs,
)
from tests.documents.pdf_builder import build_pdf, create_pdf, draw_text, serialize_pdf

FORMULA_SOURCE = "We assume that $x != y^2$ holds here."


@pytest.mark.parametrize("operators", ["/Bold 12 Tf", "/Italic 12 Tf", "1 0 0 rg"])
def test_inline_format_becomes_a_paired_tag(read_segments, operators):
    content = draw_runs(
        ("", "Please pay "), (operators, "today"), ("/Regular 12 Tf 0 g", " or soon")
    )

    assert read_segments(build_pdf(content)) == ['Please pay <g id="0">today</g> or soon']


def test_markup_characters_are_escaped(read_segments):
    assert read_segments(build_pdf(draw_text("Salt & <pepper>"))) == ["Salt &amp; &lt;pepper&gt;"]


def test_inline_formula_becomes_one_placeholder(read_segments):
    segments = read_segments(build_typeset_pdf(FORMULA_SOURCE))

    assert segments == ['We assume that <x id="0"/> holds here.']


def test_formula_moves_to_its_placeholder(translate_pdf):
    output = translate_pdf(build_typeset_pdf(FORMULA_SOURCE), ['Sei <x id="0"/> wahr.'])

    assert (
        output.find_word("Sei").right < output.find_word("≠").left < output.find_word("wahr").left
    )


def test_fraction_bar_leaves_with_its_formula(translate_pdf):
    source = build_typeset_pdf("The share that we measured last year was $a/b$")

    output = translate_pdf(source, ['<x id="0"/> war es'])

    old_left = round(output.find_source_word("was").right)
    assert output.render_page().crop((old_left, 0, 590, 200)).getextrema() == (255, 255)


def test_display_formula_stays_where_it_is(translate_pdf):
    output = translate_pdf(build_typeset_pdf("It follows that $ lim_(n -> oo) a_n / 2 != 7 $"))

    assert output.find_word("lim") == output.find_source_word("lim")


def test_exponent_stays_with_its_base(read_segments):
    content = draw_runs(
        ("", "About 10"), ("/Regular 8 Tf 4 Ts", "6"), ("/Regular 12 Tf 0 Ts", " cells")
    )

    assert read_segments(build_pdf(content)) == ['About <x id="0"/> cells']


def test_footnote_mark_leaves_the_text_before_it(read_segments):
    content = draw_runs(("", "As shown (Lee, 2017)."), ("/Regular 8 Tf 4 Ts", "4"))

    assert read_segments(build_pdf(content)) == ['As shown (Lee, 2017).<x id="0"/>']


def test_raised_ordinal_suffix_is_text(read_segments):
    content = draw_runs(
        ("", "On the 3"), ("/Regular 8 Tf 4 Ts", "rd"), ("/Regular 12 Tf 0 Ts", " day")
    )

    assert read_segments(build_pdf(content)) == ["On the 3rd day"]


def test_private_use_character_becomes_a_placeholder(read_segments):
    assert read_segments(build_unicode_pdf("Press \uf0b7 twice")) == ['Press <x id="0"/> twice']


def test_font_whose_codes_are_unicode_is_read(read_segments):
    pdf = create_pdf(f"BT /Unicode 12 Tf 72 700 Td <{'Привет'.encode('utf-16-be').hex()}> Tj ET")
    add_unicode_font(pdf, "1 beginbfrange <0000> <FFFF> <0000> endbfrange")

    assert read_segments(serialize_pdf(pdf)) == ["Привет"]


def test_ligature_is_expanded(read_segments):
    assert read_segments(build_unicode_pdf("o\ufb03ce")) == ["office"]


def test_separately_drawn_accent_joins_its_letter(read_segments):
    content = r"BT /Regular 12 Tf 72 700 Td [(f) -110 (\250) 443 (ur)] TJ ET"

    assert read_segments(build_pdf(content)) == ["für"]


def test_letter_spaced_heading_is_read_as_words(read_segments):
    assert read_segments(build_pdf(draw_runs(("3 Tc", "ANNUAL REPORT")))) == ["ANNUAL REPORT"]


def test_shadowed_text_is_read_once(read_segments):
    content = draw_text("Grand opening", x=72.5, y=699.5) + draw_text("Grand opening")

    assert read_segments(build_pdf(content)) == ["Grand opening"]


def test_overprinted_text_is_bold(translate_pdf):
    content = "".join(draw_text("Total", x=x) for x in (72, 72.2, 72.4))

    assert "Bold" in translate_pdf(build_pdf(content), ["Summe"]).find_style("Summe").font_name


def test_actual_text_replaces_its_glyphs(read_segments):
    content = f"/Span <</ActualText (Zucker)>> BDC {draw_text('Zukker')} EMC"

    assert read_segments(build_pdf(content)) == ["Zucker"]


@pytest.mark.parametrize(
    ("glyphs", "expected"),
    [
        ("שלום עולם"[::-1], "שלום עולם"),
        (" שקל"[::-1] + "12.50" + "מחיר "[::-1], "מחיר 12.50 שקל"),
        (" חדש"[::-1] + "Open Office" + "קובץ מסוג "[::-1], "קובץ מסוג Open Office חדש"),
        (["م", "لا", "س"], "سلام"),
        ("\ufee1\ufefc\ufeb3", "سلام"),
        ("שלום )עולם("[::-1], "שלום (עולם)"),
    ],
    ids=["words", "number", "Latin words", "ligature", "presentation forms", "brackets"],
)
def test_right_to_left_text_is_in_reading_order(read_segments, glyphs, expected):
    assert read_segments(build_unicode_pdf(glyphs)) == [expected]
