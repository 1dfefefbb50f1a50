import pikepdf
import pytest
from pikepdf import Dictionary, Name, OutlineItem

from benchmarks.pdf_metrics import measure_changed_pixel_share, read_contents
from benchmarks.poppler import read_words
from tests.documents.pdf.samples import add_annotation, add_form_xobject, add_link
from tests.documents.pdf_builder import (
    PAGE_HEIGHT,
    build_pdf,
    build_text_pdf,
    create_pdf,
    draw_image,
    draw_text,
    serialize_pdf,
)
from tutti.core.languages import LANGUAGES
from tutti.services.documents.pdf.typesetting.stamping import PAGES_PER_COMPILATION


def read_all_streams(path):
    with pikepdf.open(path) as pdf:
        return b"".join(
            item.read_bytes() for item in pdf.objects if isinstance(item, pikepdf.Stream)
        )


def test_source_text_and_its_actual_text_leave_the_file(translate_pdf):
    content = "/Span <</ActualText (Hello)>> BDC BT /Regular 12 Tf 72 700 Td (Hello) Tj ET EMC"

    assert b"Hello" not in read_all_streams(translate_pdf(build_pdf(content)).path)


def test_source_text_of_a_shared_form_leaves_the_file(translate_pdf):
    pdf = create_pdf("/Form Do", "1 0 0 1 0 -50 cm /Form Do", draw_image())
    add_form_xobject(pdf, "BT /Regular 12 Tf 72 700 Td (Hello) Tj ET")

    assert b"Hello" not in read_all_streams(translate_pdf(serialize_pdf(pdf)).path)


@pytest.mark.parametrize(
    "operators",
    [
        "[(Total) -9000 (1,250.00)] TJ",
        "(Total) Tj [-9000] TJ (1,250.00) Tj",
        "1 Tc 80 Tz [(Total) -9000 (1,250.00)] TJ",
        '14 TL 90 0 (Total 1,250.00) "',
    ],
)
def test_number_stays_when_the_text_before_it_is_removed(translate_pdf, operators):
    output = translate_pdf(build_pdf(f"BT /Regular 12 Tf 72 700 Td {operators} ET"), ["Summe"])

    number, source_number = output.find_word("1,250.00"), output.find_source_word("1,250.00")
    assert (number.left, number.top) == pytest.approx(
        (source_number.left, source_number.top), abs=0.01
    )


def test_images_and_vector_art_are_unchanged(translate_pdf):
    art = draw_image(72, 300, 200, 100) + "1 0 0 RG 300 300 m 400 500 450 200 500 400 c S"

    output = translate_pdf(build_pdf(draw_text("Figure one") + art))

    source = read_contents(output.source_path)
    assert measure_changed_pixel_share(source, read_contents(output.path)) == 0


def test_unbalanced_graphics_state_does_not_move_the_translation(translate_pdf):
    output = translate_pdf(build_pdf(draw_text("Hello") + "Q 2 0 0 2 0 0 cm q q"), ["Hallo"])

    assert output.find_word("Hallo").left == pytest.approx(72, abs=0.1)


def test_picture_that_filled_the_letters_is_not_revealed(translate_pdf):
    content = f"q 7 Tr {draw_text('Sale', size=40)} 0 0 612 792 re f Q"

    page = translate_pdf(build_pdf(content), ["Angebot"]).render_page()

    assert page.getpixel((300, 400)) == 255


def test_page_rotation_is_kept(translate_pdf):
    pdf = create_pdf(draw_text("Hello"))
    pdf.pages[0].Rotate = 270

    output = translate_pdf(serialize_pdf(pdf), ["Hallo"])

    assert output.find_word("Hallo").bottom == pytest.approx(
        output.find_source_word("Hello").bottom
    )


def test_link_follows_its_text(translate_pdf):
    pdf = create_pdf(draw_text("Guide for all new members"))
    add_link(pdf, [71, 697, 105, 711])

    output = translate_pdf(serialize_pdf(pdf), ['Für alle Mitglieder: <g id="0">Anleitung</g>'])

    word = output.find_word("Anleitung")
    with pikepdf.open(output.path) as result:
        [link] = result.pages[0].Annots
        expected = [word.left, PAGE_HEIGHT - word.bottom, word.right, PAGE_HEIGHT - word.top]
        assert [float(number) for number in link.Rect] == pytest.approx(expected, abs=4)


def test_link_is_kept_when_the_engine_drops_its_tag(translate_pdf):
    pdf = create_pdf(draw_text("Guide for all new members"))
    add_link(pdf, [71, 697, 105, 711])

    with pikepdf.open(translate_pdf(serialize_pdf(pdf), ["Anleitung"]).path) as result:
        assert [link.A.URI for link in result.pages[0].Annots] == ["https://example.com/"]


def test_bookmark_is_translated_and_keeps_its_page(translate_pdf):
    pdf = create_pdf("", draw_text("Hello"))
    with pdf.open_outline() as outline:
        outline.root.append(OutlineItem("Q & A", 1))

    output = translate_pdf(serialize_pdf(pdf), ["Hallo", "F &amp; A"])

    with pikepdf.open(output.path) as result:
        [bookmark] = result.open_outline().root
        assert (bookmark.title, bookmark.destination[0]) == ("F & A", result.pages[1].obj)


def build_form_pdf():
    pdf = create_pdf(draw_text("Name"))
    field = add_annotation(pdf, Name.Widget, [150, 695, 300, 712], FT=Name.Tx, T="name", V="Ada")
    pdf.Root.AcroForm = Dictionary(Fields=[field])
    return serialize_pdf(pdf)


def test_form_field_keeps_its_value(translate_pdf):
    with pikepdf.open(translate_pdf(build_form_pdf()).path) as result:
        assert result.Root.AcroForm.Fields[0].V == result.pages[0].Annots[0].V == "Ada"


def test_label_does_not_grow_into_its_form_field(translate_pdf):
    output = translate_pdf(build_form_pdf(), ["Familiennamenangabe"])

    assert output.find_word("Familien").right < 150


def test_every_page_gets_its_own_translation(translate_pdf):
    numbers = [str(number) for number in range(PAGES_PER_COMPILATION + 2)]

    output = translate_pdf(build_text_pdf(len(numbers)), numbers)

    assert [page[0].text for page in read_words(output.path)] == numbers


def test_second_target_holds_nothing_of_the_first(open_document, tmp_path):
    with open_document(build_pdf(draw_text("Hello"))) as document:
        document.write_translation(["Hallo"], LANGUAGES["de"], tmp_path / "de.pdf")
        document.write_translation(["Bonjour"], LANGUAGES["fr"], tmp_path / "fr.pdf")

    assert [word.text for word in read_words(tmp_path / "fr.pdf")[0]] == ["Bonjour"]


def test_output_declares_the_target_language(translate_pdf):
    with pikepdf.open(translate_pdf(build_text_pdf(), target_code="pt-BR").path) as result:
        assert result.Root.Lang == "pt-BR"
