"""The parts of a PDF outside its pages' content."""

from pikepdf import Dictionary, Object, Pdf, String

from tutti.services.documents.pdf.objects import delete_keys, get_dictionary


def find_bookmarks(pdf: Pdf) -> list[Object]:
    """Return the outline items that have a title, in reading order."""
    bookmarks: list[Object] = []
    visited_ids = set()
    pending = [get_dictionary(pdf.Root, "/Outlines").get("/First")]
    while pending:
        item = pending.pop()
        if isinstance(item, Dictionary) and item.objgen not in visited_ids:
            visited_ids.add(item.objgen)
            pending += [item.get("/Next"), item.get("/First")]
            if isinstance(item.get("/Title"), String):
                bookmarks.append(item)
    return bookmarks


def remove_stale_entries(pdf: Pdf) -> None:
    """Remove what a viewer would show or read aloud in place of the translated pages.

    That is the structure tree, an XFA form, thumbnails and an editor's private copy. The
    signatures under /Perms no longer match the file.
    """
    delete_keys(
        pdf.Root, ("/StructTreeRoot", "/MarkInfo", "/PieceInfo", "/Perms", "/NeedsRendering")
    )
    delete_keys(get_dictionary(pdf.Root, "/AcroForm"), ("/XFA",))
    for page in pdf.pages:
        delete_keys(page.obj, ("/Thumb", "/PieceInfo", "/StructParents"))
    for bookmark in find_bookmarks(pdf):
        delete_keys(bookmark, ("/SE",))
