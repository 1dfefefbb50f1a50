import pytest

from tests.documents.pdf.samples import PROSE, PROSE_LINES, build_typeset_pdf, build_unicode_pdf
from tests.documents.pdf_builder import build_pdf, draw_lines, draw_text

FIRST_HALF = ["The river rose during the night and", "by morning it had covered all of the"]
SECOND_HALF = ["fields between the mill and the old", "stone church on the far side."]


def test_wrapped_lines_form_one_segment(read_segments):
    assert read_segments(build_pdf(draw_lines(PROSE_LINES))) == [PROSE]


def test_short_last_line_ends_a_paragraph(read_segments):
    assert read_segments(build_pdf(draw_lines(PROSE_LINES * 2))) == [PROSE, PROSE]


def test_double_spaced_lines_form_one_segment(read_segments):
    content = "".join(draw_text(line, y=700 - 27 * row) for row, line in enumerate(PROSE_LINES))

    assert read_segments(build_pdf(content)) == [PROSE]


def test_loosely_justified_lines_form_one_segment(read_segments):
    source = f"#set par(justify: true)\n#set text(hyphenate: false)\n#block(width: 108pt)[{PROSE}]"

    assert read_segments(build_typeset_pdf(source)) == [PROSE]


def test_heading_stays_apart_from_its_body(read_segments):
    content = draw_text("Road closure", y=715, font="Bold") + draw_lines(PROSE_LINES)

    assert read_segments(build_pdf(content)) == ["Road closure", PROSE]


def test_columns_stay_apart(read_segments):
    content = draw_lines(PROSE_LINES, x=40, size=10) + draw_lines(PROSE_LINES, x=302, size=10)

    assert read_segments(build_pdf(content)) == [PROSE, PROSE]


def test_sentence_continues_in_the_next_column(read_segments):
    content = draw_lines(FIRST_HALF, y=100) + draw_lines(SECOND_HALF, x=320)

    assert read_segments(build_pdf(content)) == [" ".join(FIRST_HALF + SECOND_HALF)]


def test_sentence_continues_past_a_footer_on_the_next_page(read_segments):
    first_page = draw_lines(FIRST_HALF, y=100) + draw_text("Annual report", y=40, size=8)

    segments = read_segments(build_pdf(first_page, draw_lines(SECOND_HALF)))

    assert segments == [" ".join(FIRST_HALF + SECOND_HALF), "Annual report"]


def test_continued_translation_is_divided_between_its_columns(translate_pdf):
    content = draw_lines(FIRST_HALF, y=100) + draw_lines(SECOND_HALF, x=320)

    output = translate_pdf(build_pdf(content), ["Anfang " + "Wort " * 20 + "Ende"])

    assert output.find_word("Anfang").right < 320 <= output.find_word("Ende").left


@pytest.mark.parametrize(
    "lines",
    [
        ["Maria Keller", "14 Harbour Street", "Bristol", "United Kingdom"],
        ["Name of applicant:", "Date of birth:", "Place of issue:"],
        ["apples", "oranges", "lemons"],
        ["1. Open the box", "2. Lift the tray", "3. Shut the lid"],
    ],
    ids=["address", "form labels", "lowercase list", "numbered list"],
)
def test_separate_lines_stay_apart(read_segments, lines):
    assert read_segments(build_pdf(draw_lines(lines))) == lines


def test_lines_of_code_stay_apart(read_segments):
    lines = ["total = add(first, second)", "print(total, file=output)"]

    assert read_segments(build_pdf(draw_lines(lines, font="Mono"))) == lines


def test_bullets_start_items_and_are_not_sent(read_segments):
    content = draw_lines(["• Fresh bread and butter", "• Green tea with lemon"])

    assert read_segments(build_pdf(content)) == ["Fresh bread and butter", "Green tea with lemon"]


def test_rows_of_an_unruled_table_stay_apart(read_segments):
    content = "BT /Regular 12 Tf 15 TL 72 700 Td [(web design) -6000 (in progress)] TJ T* "
    content += "[(site hosting) -6000 (not started)] TJ ET"

    segments = read_segments(build_pdf(content))

    assert segments == ["web design", "in progress", "site hosting", "not started"]


def test_vertical_rule_separates_close_cells(read_segments):
    content = draw_text("Name") + draw_text("Town", x=110) + "107 690 m 107 715 l S"

    assert read_segments(build_pdf(content)) == ["Name", "Town"]


def test_horizontal_rule_separates_lines(read_segments):
    lines = ["income from sales of", "other goods and stock"]
    content = draw_lines(lines) + "40 696 m 570 696 l S"

    assert read_segments(build_pdf(content)) == lines


def test_shape_behind_a_paragraph_does_not_split_it(read_segments):
    watermark = "0.9 g 94.4 600 m 230 740 l 230 600 l f 0 g "

    assert read_segments(build_pdf(watermark + draw_lines(PROSE_LINES))) == [PROSE]


def test_leader_and_page_number_are_not_sent(read_segments):
    assert read_segments(build_pdf(draw_text("Introduction" + "." * 60 + "7"))) == ["Introduction"]


def test_drop_cap_rejoins_its_word(read_segments):
    content = draw_text("T", x=50, y=685, size=36) + draw_lines(
        [PROSE_LINES[0][1:], *PROSE_LINES[1:]]
    )

    assert read_segments(build_pdf(content)) == [PROSE]


@pytest.mark.parametrize(
    ("lines", "expected_word"),
    [
        (["We have now received the final trans-", "lation of the contract."], "translation"),
        (["The author of this book is a very well-", "known teacher."], "well-known"),
        (["One user-friendly tool and one more user-", "friendly guide."], "user-friendly guide"),
        (["They have just installed a state-of-the-", "art heating system."], "state-of-the-art"),
        (["The treaty put an end to the long Franco-", "Prussian dispute."], "Franco-Prussian"),
    ],
)
def test_only_a_hyphen_added_at_a_line_end_is_removed(read_segments, lines, expected_word):
    [segment] = read_segments(build_pdf(draw_lines(lines)))

    assert expected_word in segment


def test_chinese_lines_join_without_a_space(read_segments):
    lines = ["这座桥将在维修期间对重型车辆关闭直到所有", "工程完成为止。"]

    assert read_segments(build_unicode_pdf(*lines)) == ["".join(lines)]
