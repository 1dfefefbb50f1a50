import unicodedata

import pytest
import typst

from benchmarks.pdf_metrics import find_overlapping_words
from tests.documents.pdf.samples import PROSE, PROSE_LINES, draw_runs
from tests.documents.pdf_builder import PAGE_WIDTH, build_pdf, draw_lines, draw_text
from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.core.languages import LANGUAGES
from tutti.services.documents.pdf.typesetting import compiler

HELLO = build_pdf(draw_text("Hello"))
CELL = build_pdf(draw_text("Speed") + "68 694 60 20 re S")


def get_letters(text):
    return sorted(filter(str.isalpha, unicodedata.normalize("NFKD", text)))


@pytest.mark.parametrize("language", LANGUAGES.values(), ids=LANGUAGES)
def test_native_name_is_typeset_as_selectable_text(translate_pdf, language):
    output = translate_pdf(HELLO, [language.native_name], language.code)

    assert get_letters(output.text) == get_letters(language.native_name)


def test_missing_font_for_the_target_fails(translate_pdf, monkeypatch):
    monkeypatch.setattr(compiler, "load_fonts", lambda: typst.Fonts(include_system_fonts=False))

    with pytest.raises(DocumentError) as caught:
        translate_pdf(HELLO, ["สวัสดี"], "th")

    assert caught.value.code is DocumentErrorCode.MISSING_FONT


def test_one_character_without_a_glyph_is_replaced(translate_pdf):
    assert translate_pdf(HELLO, ["Hallo \U0010fffd Welt"]).text == "Hallo \ufffd Welt"


@pytest.mark.parametrize("character", "\ufeff\u200b\u202e\ufffc\xad\u0301\uf0b7\n🌱", ids=ord)
def test_unusual_character_does_not_fail_the_file(translate_pdf, character):
    assert "Hallo" in translate_pdf(HELLO, [f"Hallo {character} Welt"]).text


def test_typst_markup_stays_text(translate_pdf):
    text = '#panic("x") *a* $b$ \\u{41} // c'

    assert translate_pdf(HELLO, [text]).text == text


def test_empty_translation_leaves_no_text(translate_pdf):
    assert translate_pdf(HELLO, [""]).text == ""


def test_size_and_color_carry_over(translate_pdf):
    output = translate_pdf(build_pdf("0 0 1 rg " + draw_text("Hello", size=20)), ["Hallo"])

    style = output.find_style("Hallo")
    assert (style.size, style.color) == (20, "#0000ff")


@pytest.mark.parametrize("font", ["Bold", "Italic"])
def test_inline_format_follows_its_tag(translate_pdf, font):
    content = draw_runs(("", "Please pay "), (f"/{font} 12 Tf", "today"))

    output = translate_pdf(build_pdf(content), ['<g id="0">Heute</g> bitte zahlen'])

    assert font in output.find_style("Heute").font_name
    assert font not in output.find_style("zahlen").font_name


def test_underline_leaves_with_its_text(translate_pdf):
    content = draw_text("Terms and conditions") + "72 698 113.4 0.6 re f"

    page = translate_pdf(build_pdf(content), ["AGB"]).render_page()

    assert page.crop((110, 80, 200, 100)).getextrema() == (255, 255)


def test_centered_heading_stays_centered(translate_pdf):
    content = draw_text("Minutes", x=285, y=740) + draw_lines(PROSE_LINES)

    word = translate_pdf(build_pdf(content), ["Sitzungsprotokoll", PROSE]).find_word("Sitzung")

    assert (word.left + word.right) / 2 == pytest.approx(PAGE_WIDTH / 2, abs=1)


def test_header_of_a_numeric_column_stays_right_aligned(translate_pdf):
    content = draw_text("Price", x=372.7) + draw_text("1,250.00", x=353.3, y=685)

    word = translate_pdf(build_pdf(content), ["Einzelpreis"]).find_word("Einzelpreis")

    assert word.right == pytest.approx(400, abs=1)


def test_heading_moves_to_the_right_edge_of_a_right_to_left_column(translate_pdf):
    content = draw_text("Minutes", y=725, font="Bold") + draw_lines(PROSE_LINES)

    heading, *body = translate_pdf(build_pdf(content), ["محضر", "نص " * 40], "ar").words

    assert heading.right == pytest.approx(max(word.right for word in body), abs=1)


def test_bullet_moves_to_the_right_of_right_to_left_text(translate_pdf):
    output = translate_pdf(build_pdf(draw_text("• Fresh bread")), ["خبز"], "ar")

    assert max(output.words, key=lambda word: word.left).text == "•"


def test_right_to_left_label_stays_beside_its_check_box(translate_pdf):
    content = "56 699 10 10 re S " + draw_text("I accept the terms and conditions")

    [word] = translate_pdf(build_pdf(content), ["أوافق"], "ar").words

    assert word.left == pytest.approx(72, abs=1)


def test_digit_groups_keep_their_order_in_right_to_left_text(translate_pdf):
    output = translate_pdf(HELLO, ["اتصل 020 7946 0958 الآن"], "ar")

    assert (
        output.find_word("020").left < output.find_word("7946").left < output.find_word("0958").left
    )


def test_rotated_text_keeps_its_direction(translate_pdf):
    content = "BT /Regular 12 Tf 0 1 -1 0 100 300 Tm (Rainfall) Tj ET"

    word = translate_pdf(build_pdf(content), ["Regen"]).find_word("Regen")

    assert word.bottom - word.top > 2 * (word.right - word.left)


def test_translation_does_not_grow_into_rotated_text(translate_pdf):
    content = draw_text("Month") + "BT /Regular 12 Tf 0 1 -1 0 150 690 Tm (12345) Tj ET"

    output = translate_pdf(build_pdf(content), ["Abrechnungsmonat"])

    assert output.find_word("Abrechnungsmonat").right < output.find_word("12345").left


def test_long_word_stays_in_its_cell(translate_pdf):
    assert translate_pdf(CELL, ["Höchstgeschwindigkeit"]).find_word("Höchst").right < 128


@pytest.mark.parametrize("target_code", ["de", "ja", "ar", "hi", "th"])
def test_long_translation_wraps_within_its_box(translate_pdf, target_code):
    content = draw_lines(PROSE_LINES) + "66 664 320 52 re S"
    separator = "" if target_code in ("ja", "th") else " "
    translation = separator.join([LANGUAGES[target_code].native_name] * 60)

    words = translate_pdf(build_pdf(content), [translation], target_code).words

    assert 66 < min(word.left for word in words) < max(word.right for word in words) < 386
    assert 74 < min(word.top for word in words) < max(word.bottom for word in words) < 130


def test_neighboring_paragraphs_shrink_to_one_size(translate_pdf):
    content = draw_lines(PROSE_LINES) + draw_lines(PROSE_LINES, y=645) + "40 605 m 570 605 l S"

    output = translate_pdf(build_pdf(content), ["lang " * 80, "kurz"])

    assert output.find_style("kurz").size == output.find_style("lang").size < 12


def test_longer_paragraph_keeps_its_distance_from_the_next(translate_pdf):
    content = draw_lines(PROSE_LINES) + draw_lines(PROSE_LINES, y=640)

    *first_words, second = translate_pdf(build_pdf(content), ["lang " * 60, "kurz"]).words

    assert second.top - first_words[-1].bottom > 12


def test_longer_table_cells_do_not_overlap(translate_pdf):
    cells = [draw_text("Item name", x, y) for y in (700, 686, 672) for x in (72, 150, 228)]

    output = translate_pdf(build_pdf("".join(cells)), ["Genaue Bezeichnung des Artikels"] * 9)

    assert find_overlapping_words(output.words) == set()


def test_entry_grows_into_its_leader_at_full_size(translate_pdf):
    content = draw_text("Scope" + "." * 90 + "7")

    output = translate_pdf(build_pdf(content), ["Anwendungsbereich dieser Regeln"])

    assert output.find_style("Anwendungsbereich").size == 12
