"""What a page's content streams draw, in page coordinates."""

from dataclasses import dataclass, field
from enum import Enum, auto
from typing import NamedTuple, Protocol

from pikepdf import ContentStreamInlineImage, ContentStreamInstruction, Object, Operator

from tutti.services.documents.pdf.extraction.fonts import Font
from tutti.services.documents.pdf.geometry import Box, Matrix

Instruction = ContentStreamInstruction | ContentStreamInlineImage
Rgb = tuple[int, int, int]

BLACK: Rgb = (0, 0, 0)
WHITE: Rgb = (255, 255, 255)


class ObjectSequence(Protocol):
    def __len__(self) -> int: ...
    def __getitem__(self, index: int, /) -> Object: ...


def create_instruction(operator: str, *operands: Object | float) -> Instruction:
    return ContentStreamInstruction(operands, Operator(operator))


def get_operands(instruction: Instruction) -> list[Object]:
    return get_elements(instruction.operands)


def get_elements(sequence: ObjectSequence) -> list[Object]:
    # Indexing is several times faster than pikepdf's iterator, which ends with a C++ exception.
    return [*map(sequence.__getitem__, range(len(sequence)))]


def get_color_distance(first: Rgb, second: Rgb) -> int:
    return max(abs(first[0] - second[0]), abs(first[1] - second[1]), abs(first[2] - second[2]))


@dataclass(eq=False, slots=True)
class Paint:
    """A colour in any colour space. `probe` sets `rgb`; a pattern has no components."""

    color_space: Object
    components: tuple[float, ...]
    rgb: Rgb = BLACK


class GraphicsState(NamedTuple):
    """The parameters that `q` saves."""

    clip: Box
    fill: Paint
    stroke: Paint
    matrix: Matrix = Matrix()
    opacity: float = 1
    group_opacity: float = 1
    line_width: float = 1
    font: Font | None = None
    font_size: float = 0
    character_spacing: float = 0
    word_spacing: float = 0
    horizontal_scale: float = 1
    leading: float = 0
    rise: float = 0
    render_mode: int = 0


@dataclass(eq=False, slots=True)
class MarkedContent:
    actual_text: str = ""
    is_in_hidden_layer: bool = False


@dataclass(eq=False, slots=True)
class Glyph:
    """`offset` and `advance` are in text space; later lengths are in reading coordinates."""

    state: GraphicsState
    line_matrix: Matrix
    font: Font
    code: bytes
    text: str
    offset: float
    advance: float
    left: float = 0
    right: float = 0
    baseline: float = 0
    scale: float = 0
    # Copies drawn almost in place, to imitate bold.
    overprints: tuple["Glyph", ...] = ()
    is_removed: bool = False


@dataclass(eq=False, slots=True)
class TextRun:
    """One text-showing operator. `items` holds character codes and TJ adjustments."""

    state: GraphicsState
    font: Font
    line_matrix: Matrix
    starts_line: bool
    items: list[bytes | float]
    marked_content: MarkedContent
    paint_order: int
    glyphs: list[Glyph] = field(default_factory=list)
    start_offset: float = 0
    end_offset: float = 0


@dataclass(eq=False, slots=True)
class PaintedPath:
    """A path's operators, ending with the one that paints it."""

    state: GraphicsState
    instructions: list[Instruction]
    is_removed: bool = False


class GraphicKind(Enum):
    FILL = auto()
    STROKE = auto()
    FILL_AND_STROKE = auto()
    IMAGE = auto()
    SHADING = auto()
    FORM_FIELD = auto()


@dataclass(eq=False, slots=True)
class Graphic:
    """The bounds of a subpath or an image. `path` is set if it can be removed on its own."""

    kind: GraphicKind
    box: Box
    paint_order: int = 0
    paint: Paint | None = None
    path: PaintedPath | None = None


@dataclass(eq=False, slots=True)
class ContentStream:
    """A page's content, or one use of a Form XObject. Keys are indexes into `instructions`."""

    owner: Object
    resources: Object
    instructions: list[Instruction]
    operators: list[str]
    text_runs: dict[int, TextRun] = field(default_factory=dict)
    paths: dict[int, PaintedPath] = field(default_factory=dict)
    fonts: dict[int, Font] = field(default_factory=dict)
    forms: dict[int, "ContentStream"] = field(default_factory=dict)


@dataclass(eq=False, slots=True)
class PageContent:
    page_index: int
    box: Box
    stream: ContentStream
    text_runs: list[TextRun] = field(default_factory=list)
    graphics: list[Graphic] = field(default_factory=list)
    instruction_count: int = 0
    text_byte_count: int = 0

    @property
    def next_paint_order(self) -> int:
        return len(self.text_runs) + len(self.graphics)
