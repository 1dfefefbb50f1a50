"""Builds small Word files from XML fragments, and reads their text back."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from io import BytesIO
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

from lxml import etree

TRANSITIONAL_NAMESPACE = "http://schemas.openxmlformats.org/wordprocessingml/2006/main"
STRICT_NAMESPACE = "http://purl.oclc.org/ooxml/wordprocessingml/main"
NAMESPACES = {
    "w": TRANSITIONAL_NAMESPACE,
    "a": "http://schemas.openxmlformats.org/drawingml/2006/main",
    "c": "http://schemas.openxmlformats.org/drawingml/2006/chart",
    "dgm": "http://schemas.openxmlformats.org/drawingml/2006/diagram",
    "m": "http://schemas.openxmlformats.org/officeDocument/2006/math",
    "mc": "http://schemas.openxmlformats.org/markup-compatibility/2006",
    "r": "http://schemas.openxmlformats.org/officeDocument/2006/relationships",
    "v": "urn:schemas-microsoft-com:vml",
    "wp": "http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing",
}
MAIN_PART_NAME = "word/document.xml"
PAGE_BREAK = '<w:r><w:br w:type="page"/></w:r>'

_PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006"


@dataclass(frozen=True)
class Part:
    name: str
    content_subtype: str
    """The distinguishing end of the content type, such as "wordprocessingml.footer"."""
    root_tag: str
    content: str


def build_run(text: str, properties: str = "") -> str:
    properties_xml = f"<w:rPr>{properties}</w:rPr>" if properties else ""
    return f'<w:r>{properties_xml}<w:t xml:space="preserve">{escape(text)}</w:t></w:r>'


def build_paragraph(*children: str) -> str:
    """Each child is an XML fragment, or plain text for an unformatted run."""
    content = "".join(child if child.startswith("<") else build_run(child) for child in children)
    return f"<w:p>{content}</w:p>"


def build_field_start(code: str) -> str:
    return (
        '<w:r><w:fldChar w:fldCharType="begin"/></w:r>'
        f'<w:r><w:instrText xml:space="preserve">{escape(code)}</w:instrText></w:r>'
        '<w:r><w:fldChar w:fldCharType="separate"/></w:r>'
    )


def build_field_end() -> str:
    return '<w:r><w:fldChar w:fldCharType="end"/></w:r>'


def build_field(code: str, result: str) -> str:
    return build_field_start(code) + build_run(result) + build_field_end()


def build_table(*cells: str) -> str:
    grid = '<w:gridCol w:w="2000"/>' * len(cells)
    row = "".join(f"<w:tc>{cell}</w:tc>" for cell in cells)
    properties = '<w:tblPr><w:tblStyle w:val="Grid"/><w:tblW w:w="0" w:type="auto"/></w:tblPr>'
    return f"<w:tbl>{properties}<w:tblGrid>{grid}</w:tblGrid><w:tr>{row}</w:tr></w:tbl>"


def build_docx(
    *body: str,
    parts: Iterable[Part] = (),
    main_part_name: str = MAIN_PART_NAME,
    namespace: str = TRANSITIONAL_NAMESPACE,
    declared_page_count: int | None = None,
) -> bytes:
    body_xml = f"<w:body>{''.join(body)}</w:body>"
    pages_xml = "" if declared_page_count is None else f"<Pages>{declared_page_count}</Pages>"
    all_parts = [
        Part(main_part_name, "wordprocessingml.document.main", "w:document", body_xml),
        Part("docProps/app.xml", "extended-properties", "Properties", pages_xml),
        *parts,
    ]
    declarations = " ".join(
        f'xmlns:{prefix}="{uri}"' for prefix, uri in (NAMESPACES | {"w": namespace}).items()
    )
    entries = {
        "[Content_Types].xml": _build_content_types(all_parts),
        "_rels/.rels": _build_root_relationships(main_part_name),
    }
    for part in all_parts:
        entries[part.name] = f"<{part.root_tag} {declarations}>{part.content}</{part.root_tag}>"
    return build_zip({name: content.encode() for name, content in entries.items()})


def build_paged_docx(page_count: int) -> bytes:
    pages = [build_paragraph(f"This is page {number}.") for number in range(1, page_count + 1)]
    return build_docx(build_paragraph(PAGE_BREAK).join(pages))


def build_zip(entries: Mapping[str, bytes], compression: int = ZIP_DEFLATED) -> bytes:
    output = BytesIO()
    with ZipFile(output, "w", compression) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return output.getvalue()


def read_zip(content: bytes) -> dict[str, bytes]:
    with ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def read_paragraph_texts(docx: bytes, part_name: str = MAIN_PART_NAME) -> list[str]:
    """Return the text of each paragraph that has any, without the text of its text boxes."""
    texts: dict[etree._Element, str] = {}
    for element in etree.fromstring(read_zip(docx)[part_name]).iter("{*}t"):
        owner = next(element.iterancestors("{*}p"))
        texts[owner] = texts.get(owner, "") + (element.text or "")
    return list(texts.values())


def _build_content_types(parts: Iterable[Part]) -> str:
    overrides = "".join(
        f'<Override PartName="/{part.name}" ContentType='
        f'"application/vnd.openxmlformats-officedocument.{part.content_subtype}+xml"/>'
        for part in parts
    )
    return (
        f'<Types xmlns="{_PACKAGE_NAMESPACE}/content-types"><Default Extension="rels" '
        f'ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
        f"{overrides}</Types>"
    )


def _build_root_relationships(main_part_name: str) -> str:
    targets = {"officeDocument": main_part_name, "extended-properties": "docProps/app.xml"}
    relationships = "".join(
        f'<Relationship Id="{name}" Type="{NAMESPACES["r"]}/{name}" Target="{target}"/>'
        for name, target in targets.items()
    )
    namespace = f"{_PACKAGE_NAMESPACE}/relationships"
    return f'<Relationships xmlns="{namespace}">{relationships}</Relationships>'
