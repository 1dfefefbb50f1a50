"""Sources that several test modules use."""

import typst
from pikepdf import Array, Dictionary, Name

from tests.documents.pdf_builder import create_pdf, encode_text, serialize_pdf

PROSE_LINES = [
    "The committee met on Tuesday and agreed that the old",
    "bridge should be closed to heavy traffic until all repairs",
    "are complete.",
]
PROSE = " ".join(PROSE_LINES)


def draw_runs(*runs, x=72, y=700):
    """Draw one line from (state operators, text) pairs."""
    body = " ".join(f"{operators} {encode_text(text)} Tj" for operators, text in runs)
    return f"q BT /Regular 12 Tf {x} {y} Td {body} ET Q\n"


def build_typeset_pdf(typst_source):
    return typst.compile(typst_source.encode(), ignore_system_fonts=True)


def build_unicode_pdf(*glyph_rows, encoding="/Identity-H"):
    """Draw each row's glyphs, given as their texts, from left to right."""
    texts = sorted({text for row in glyph_rows for text in row})
    codes = {text: f"{index + 1:04x}" for index, text in enumerate(texts)}
    rows = " ".join(f"<{''.join(codes[text] for text in row)}> '" for row in glyph_rows)
    pdf = create_pdf(f"BT /Unicode 12 Tf 14 TL 72 700 Td {rows} ET")
    mappings = " ".join(f"<{codes[text]}> <{text.encode('utf-16-be').hex()}>" for text in texts)
    widths = [250 if text == " " else 1000 for text in texts]
    add_unicode_font(pdf, f"{len(texts)} beginbfchar {mappings} endbfchar", widths, encoding)
    return serialize_pdf(pdf)


def add_unicode_font(pdf, unicode_map, widths=(), encoding="/Identity-H"):
    """Add the font /Unicode. `widths` start at code 1."""
    descendant = Dictionary(
        Subtype=Name.CIDFontType2,
        BaseFont=Name.Sample,
        W=[1, list(widths)],
        CIDSystemInfo=Dictionary(Registry="Adobe", Ordering="Identity", Supplement=0),
    )
    pdf.pages[0].Resources.Font.Unicode = Dictionary(
        Type=Name.Font,
        Subtype=Name.Type0,
        Encoding=Name(encoding),
        DescendantFonts=[descendant],
        ToUnicode=pdf.make_stream(unicode_map.encode()),
    )


def add_annotation(pdf, subtype, rectangle, **entries):
    annotation = pdf.make_indirect(Dictionary(Subtype=subtype, Rect=rectangle, **entries))
    pdf.pages[0].Annots = Array([*pdf.pages[0].get("/Annots", []), annotation])
    return annotation


def add_link(pdf, rectangle):
    action = Dictionary(S=Name.URI, URI="https://example.com/")
    return add_annotation(pdf, Name.Link, rectangle, A=action, Border=[0, 0, 0])


def add_form_xobject(pdf, content):
    """Add the XObject /Form, which uses the resources of its page."""
    form = pdf.make_stream(content.encode(), Subtype=Name.Form, BBox=[0, 0, 612, 792])
    pdf.pages[0].Resources.XObject.Form = form
