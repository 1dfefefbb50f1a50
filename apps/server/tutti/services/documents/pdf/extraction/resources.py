"""The fonts, colours and layers of a document, each read once."""

from pikepdf import Dictionary, Name, Object, Pdf

from tutti.services.documents.pdf.extraction.content import Paint
from tutti.services.documents.pdf.extraction.fonts import Font, read_font
from tutti.services.documents.pdf.extraction.probe import probe_resources
from tutti.services.documents.pdf.objects import copy_dictionary, get_array, get_dictionary


class ResourceCache:
    def __init__(self, pdf: Pdf) -> None:
        self._pdf = pdf
        self._fonts: dict[bytes, Font] = {}
        self._paints: dict[tuple[bytes, tuple[float, ...]], Paint] = {}
        configuration = get_dictionary(get_dictionary(pdf.Root, "/OCProperties"), "/D")
        self._hidden_layer_ids = {
            layer.objgen
            for layer in get_array(configuration, "/OFF")
            if isinstance(layer, Dictionary)
        }

    def get_font(self, dictionary: Object | None) -> Font:
        """Return the font for `dictionary`. Like viewers, use Helvetica for a missing one."""
        if not isinstance(dictionary, Dictionary):
            dictionary = Dictionary(Type=Name.Font, Subtype=Name.Type1, BaseFont=Name.Helvetica)
        key = dictionary.unparse()
        if key not in self._fonts:
            if not dictionary.is_indirect:
                dictionary = self._pdf.make_indirect(copy_dictionary(dictionary))
            self._fonts[key] = read_font(dictionary)
        return self._fonts[key]

    def get_paint(self, color_space: Object, components: tuple[float, ...]) -> Paint:
        key = (color_space.unparse(), components)
        if key not in self._paints:
            self._paints[key] = Paint(color_space, components)
        return self._paints[key]

    def is_layer_hidden(self, layer: Object | None) -> bool:
        """`layer` is an optional content group or a membership dictionary."""
        if not isinstance(layer, Dictionary) or not self._hidden_layer_ids:
            return False
        groups = get_array(layer, "/OCGs") or [layer.get("/OCGs", layer)]
        return all(
            isinstance(group, Dictionary) and group.objgen in self._hidden_layer_ids
            for group in groups
        )

    def resolve_pending(self) -> None:
        """Fill in the glyph metrics and RGB values of everything used since the last call."""
        paints = [paint for paint in self._paints.values() if paint.components]
        probe_resources(self._pdf, list(self._fonts.values()), paints)
        self._paints.clear()
