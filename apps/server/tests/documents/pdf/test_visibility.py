import pytest
from pikepdf import Dictionary, Name

from tests.documents.pdf.samples import add_unicode_font
from tests.documents.pdf_builder import build_pdf, create_pdf, draw_image, draw_text, serialize_pdf

VISIBLE = draw_text("Public notice", y=500)
SECRET = draw_text("Secret")
OCR_TEXT = draw_text("Scanned words on old paper")
OCR_LAYERS = {
    "invisible": f"{draw_image()} 3 Tr {OCR_TEXT}",
    "white under the image": f"1 g {OCR_TEXT} {draw_image()}",
}


@pytest.mark.parametrize(
    "content",
    [
        f"{SECRET} 60 690 100 30 re f",
        f"{SECRET} {draw_image(60, 690, 100, 30)}",
        f"1 g {SECRET}",
        f"3 Tr {SECRET}",
        f"0 0 10 10 re W n {SECRET}",
        draw_text("Secret", x=-200),
    ],
    ids=["under a shape", "under an image", "white", "unpainted", "clipped", "off the page"],
)
def test_hidden_text_is_not_translated(read_segments, content):
    assert read_segments(build_pdf(VISIBLE + content)) == ["Public notice"]


def test_covered_text_stays_hidden_under_its_replacement(read_segments):
    content = f"{draw_text('Draft')} 1 g 60 690 200 30 re f 0 g {draw_text('Approved')}"

    assert read_segments(build_pdf(content)) == ["Approved"]


def test_text_in_a_hidden_layer_is_not_translated(read_segments):
    pdf = create_pdf(f"{VISIBLE} /OC /Layer BDC {SECRET} EMC")
    layer = pdf.make_indirect(Dictionary(Type=Name.OCG, Name="Notes"))
    pdf.pages[0].Resources.Properties = Dictionary(Layer=layer)
    pdf.Root.OCProperties = Dictionary(OCGs=[layer], D=Dictionary(OFF=[layer]))

    assert read_segments(serialize_pdf(pdf)) == ["Public notice"]


def test_text_under_a_translucent_shape_is_translated(read_segments):
    pdf = create_pdf(f"{VISIBLE} /Faint gs 1 1 0 rg 0 400 600 200 re f")
    pdf.pages[0].Resources.ExtGState = Dictionary(Faint=Dictionary(ca=0.4))

    assert read_segments(serialize_pdf(pdf)) == ["Public notice"]


def test_white_text_on_a_dark_shape_is_translated(read_segments):
    assert read_segments(build_pdf(f"0 400 600 200 re f 1 g {VISIBLE}")) == ["Public notice"]


@pytest.mark.parametrize("content", OCR_LAYERS.values(), ids=OCR_LAYERS)
def test_ocr_layer_is_translated_in_a_readable_color(translate_pdf, content):
    assert translate_pdf(build_pdf(content), ["Worte"]).find_style("Worte").color == "#000000"


@pytest.mark.parametrize("content", OCR_LAYERS.values(), ids=OCR_LAYERS)
def test_scanned_words_are_covered_in_the_color_of_the_paper(translate_pdf, content):
    page = translate_pdf(build_pdf(content), ["Worte"]).render_page()

    darkest, lightest = page.crop((130, 84, 220, 93)).getextrema()
    assert 225 <= darkest == lightest <= 240


def test_space_with_a_bounding_box_separates_ocr_words(read_segments):
    pdf = create_pdf(OCR_LAYERS["invisible"])
    font = pdf.pages[0].Resources.Font.Regular
    font.Encoding = Dictionary(Differences=[32, Name.x])
    font.ToUnicode = pdf.make_stream(b"1 beginbfrange <20> <7e> <0020> endbfrange")

    assert read_segments(serialize_pdf(pdf)) == ["Scanned words on old paper"]


def test_mirrored_ocr_layer_is_read_from_right_to_left(read_segments):
    codes = "מחיר 125 שקל".encode("utf-16-be").hex()
    pdf = create_pdf(f"{draw_image()} BT 3 Tr /Unicode 12 Tf -0.5 0 0 1 400 700 Tm <{codes}> Tj ET")
    add_unicode_font(pdf, "1 beginbfrange <0000> <FFFF> <0000> endbfrange")

    assert read_segments(serialize_pdf(pdf)) == ["מחיר 125 שקל"]


def test_watermark_does_not_hide_what_was_drawn_over_it(translate_pdf):
    content = f"0.9 g {draw_text('DRAFT', size=90, y=400)} 0 g 0 440 612 4 re f"

    page = translate_pdf(build_pdf(content), ["ENTWURF"]).render_page()

    assert page.crop((72, 349, 500, 351)).getextrema() == (0, 0)
