"""XML fragments that several test modules use."""

from tests.documents.docx_builder import Part, build_run

BOLD = "<w:b/>"
TAB = "<w:r><w:tab/></w:r>"
PICTURE = '<w:r><w:drawing><a:blip r:embed="rId9"/></w:drawing></w:r>'
EQUATION = "<m:oMath><m:r><m:t>sin x</m:t></m:r></m:oMath>"
FOOTNOTE_REFERENCE = '<w:r><w:footnoteReference w:id="2"/></w:r>'
DELETION = '<w:del w:id="3" w:author="Ann"><w:r><w:delText>old</w:delText></w:r></w:del>'
BOOKMARK_START = '<w:bookmarkStart w:id="1" w:name="terms"/>'
BOOKMARK_END = '<w:bookmarkEnd w:id="1"/>'


def build_link(text):
    return f'<w:hyperlink r:id="rId5">{build_run(text, "<w:u/>")}</w:hyperlink>'


def build_insertion(content):
    return f'<w:ins w:id="4" w:author="Ann">{content}</w:ins>'


def build_bound_control(content):
    properties = '<w:sdtPr><w:dataBinding w:xpath="/title"/><w:text/></w:sdtPr>'
    return f"<w:sdt>{properties}<w:sdtContent>{content}</w:sdtContent></w:sdt>"


def build_text_box(paragraph, style=""):
    content = f"<w:txbxContent>{paragraph}</w:txbxContent>"
    return f'<w:r><w:pict><v:textbox style="{style}">{content}</v:textbox></w:pict></w:r>'


def build_word_part(kind, content, root_name=None):
    return Part(f"word/{kind}.xml", f"wordprocessingml.{kind}", f"w:{root_name or kind}", content)
