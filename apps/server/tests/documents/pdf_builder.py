"""Small PDFs for tests. A page is a content stream; coordinates start at the bottom left."""

import io

import pikepdf
from pikepdf import Dictionary, Name

PAGE_WIDTH = 612
PAGE_HEIGHT = 792
STANDARD_FONTS = {
    "Regular": "Helvetica",
    "Bold": "Helvetica-Bold",
    "Italic": "Helvetica-Oblique",
    "Serif": "Times-Roman",
    "Mono": "Courier",
}
SYMBOL_FONTS = {"Symbol": "Symbol", "Dingbats": "ZapfDingbats"}


def encode_text(text):
    return f"<{text.encode('cp1252').hex()}>"


def draw_text(text, x=72, y=700, *, size=12, font="Regular"):
    return f"BT /{font} {size} Tf {x} {y} Td {encode_text(text)} Tj ET\n"


def draw_lines(lines, x=72, y=700, *, size=12, font="Regular"):
    return "".join(
        draw_text(line, x, y - index * size * 1.25, size=size, font=font)
        for index, line in enumerate(lines)
    )


def draw_image(x=0, y=0, width=PAGE_WIDTH, height=PAGE_HEIGHT):
    """Draw dark stripes on a light ground. With the defaults, the page looks like a scan."""
    return f"q {width} 0 0 {height} {x} {y} cm /Image Do Q\n"


def create_pdf(*page_contents):
    """Return an open `pikepdf.Pdf` with one page for each content stream."""
    pdf = pikepdf.new()
    resources = pdf.make_indirect(
        Dictionary(Font=_create_fonts(pdf), XObject=Dictionary(Image=_create_image(pdf)))
    )
    for content in page_contents:
        page = pdf.add_blank_page(page_size=(PAGE_WIDTH, PAGE_HEIGHT))
        page.Contents = pdf.make_stream(content.encode("latin-1"))
        page.Resources = resources
    return pdf


def serialize_pdf(pdf, **save_options):
    output = io.BytesIO()
    pdf.save(output, **save_options)
    return output.getvalue()


def build_pdf(*page_contents, user_password=None):
    """Return the bytes of a PDF. An empty user_password sets only an owner password."""
    pdf = create_pdf(*page_contents)
    if user_password is None:
        return serialize_pdf(pdf, compress_streams=False, deterministic_id=True)
    return serialize_pdf(pdf, encryption=pikepdf.Encryption(user=user_password, owner="owner"))


def build_text_pdf(page_count=1):
    """Return a PDF whose page N reads "This is page N."."""
    return build_pdf(*(draw_text(f"This is page {index + 1}.") for index in range(page_count)))


def _create_fonts(pdf):
    fonts = Dictionary()
    for name, base_font in (STANDARD_FONTS | SYMBOL_FONTS).items():
        font = Dictionary(Type=Name.Font, Subtype=Name.Type1, BaseFont=Name(f"/{base_font}"))
        if name in STANDARD_FONTS:
            font.Encoding = Name.WinAnsiEncoding
        fonts[f"/{name}"] = pdf.make_indirect(font)
    return fonts


def _create_image(pdf):
    row = bytes([30, 235, 235, 235] * 50)
    return pdf.make_stream(
        row * 2,
        Subtype=Name.Image,
        Width=len(row),
        Height=2,
        ColorSpace=Name.DeviceGray,
        BitsPerComponent=8,
    )
