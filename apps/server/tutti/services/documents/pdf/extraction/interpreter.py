"""Walks a page's content streams and records where each text run and graphic is drawn."""

from collections.abc import Sequence
from dataclasses import replace

import pikepdf
from pikepdf import Array, Dictionary, Name, Object, Stream, String

from tutti.core.document_errors import DocumentError, DocumentErrorCode
from tutti.services.documents.pdf.extraction import paths
from tutti.services.documents.pdf.extraction.content import (
    ContentStream,
    Graphic,
    GraphicKind,
    GraphicsState,
    Instruction,
    MarkedContent,
    PageContent,
    PaintedPath,
    TextRun,
    get_elements,
    get_operands,
)
from tutti.services.documents.pdf.extraction.fonts import Font
from tutti.services.documents.pdf.extraction.resources import ResourceCache
from tutti.services.documents.pdf.extraction.state_operators import (
    STATE_OPERATORS,
    apply_state_operator,
)
from tutti.services.documents.pdf.geometry import Box, Matrix, enclose_boxes
from tutti.services.documents.pdf.objects import (
    NUMBER_TYPES,
    get_box,
    get_dictionary,
    get_numbers,
    get_resource,
)

MAX_FORM_DEPTH = 28
MAX_INSTRUCTIONS_PER_PAGE = 1_000_000
MAX_TEXT_BYTES_PER_PAGE = 300_000
DEFAULT_PAGE_BOX = Box(0, 0, 612, 792)
UNIT_SQUARE = Box(0, 0, 1, 1)

_PATH_OPERATORS = paths.CONSTRUCTION_OPERATORS | paths.CLIP_OPERATORS


def interpret_page(page: pikepdf.Page, page_index: int, cache: ResourceCache) -> PageContent:
    media_box = get_box(page.obj, "/MediaBox") or DEFAULT_PAGE_BOX
    box = media_box.clip_to(get_box(page.obj, "/CropBox") or media_box)
    stream = _parse_stream(page.obj, get_dictionary(page.obj, "/Resources"))
    content = PageContent(page_index, box, stream)
    black = cache.get_paint(Name.DeviceGray, (0,))
    state = GraphicsState(clip=box, fill=black, stroke=black)
    _Interpreter(content, cache, [stream], state, MarkedContent()).run_stream()
    return content


def _parse_stream(owner: Object, resources: Object) -> ContentStream:
    try:
        instructions = pikepdf.parse_content_stream(owner)
    except (TypeError, ValueError, IndexError):
        raise DocumentError(
            DocumentErrorCode.DAMAGED_FILE, "a content stream is malformed"
        ) from None
    operators = [instruction.operator.unparse().decode("latin-1") for instruction in instructions]
    return ContentStream(owner, resources, instructions, operators)


class _Interpreter:
    """Interprets the last stream of `call_stack`; the others are the streams that invoked it."""

    def __init__(
        self,
        page: PageContent,
        cache: ResourceCache,
        call_stack: list[ContentStream],
        state: GraphicsState,
        marked_content: MarkedContent,
    ) -> None:
        self._page = page
        self._cache = cache
        self._call_stack = call_stack
        self._stream = call_stack[-1]
        self._state = state
        self._saved_states: list[GraphicsState] = []
        self._marked_contents = [marked_content]
        self._path: list[tuple[str, Instruction]] = []
        self._fonts: dict[bytes, Font] = {}
        self._line_matrix = Matrix()
        self._is_at_line_start = True

    def run_stream(self) -> None:
        self._page.instruction_count += len(self._stream.instructions)
        if self._page.instruction_count > MAX_INSTRUCTIONS_PER_PAGE:
            detail = f"a page exceeds MAX_INSTRUCTIONS_PER_PAGE={MAX_INSTRUCTIONS_PER_PAGE}"
            raise DocumentError(DocumentErrorCode.COMPLEXITY_LIMIT, detail)
        for index, operator in enumerate(self._stream.operators):
            if operator in _PATH_OPERATORS:
                self._path.append((operator, self._stream.instructions[index]))
                continue
            try:
                self._run_operator(index, operator)
            except (TypeError, ValueError, IndexError):
                # Viewers skip an operator whose operands are malformed.
                continue

    def _run_operator(self, index: int, operator: str) -> None:
        instruction = self._stream.instructions[index]
        match operator:
            case "q":
                self._saved_states.append(self._state)
            case "Q":
                self._state = self._saved_states.pop()
            case _ if operator in STATE_OPERATORS:
                self._state = apply_state_operator(
                    self._state,
                    operator,
                    get_operands(instruction),
                    self._stream.resources,
                    self._cache,
                )
            case "Tj" | "TJ" | "'" | '"':
                self._show_text(index, operator, get_operands(instruction))
            case "BT" | "Tm" | "Td" | "TD" | "T*":
                self._start_line(operator, [*map(float, get_operands(instruction))])
            case "Tf":
                self._set_font(index, *get_operands(instruction))
            case _ if operator == "n" or operator in paths.PAINT_OPERATORS:
                self._end_path(index, paths.PAINT_OPERATORS.get(operator))
            case "BMC" | "BDC":
                self._begin_marked_content(*get_operands(instruction)[1:2])
            case "EMC" if len(self._marked_contents) > 1:
                self._marked_contents.pop()
            case "Do":
                self._draw_xobject(
                    index, get_resource(self._stream.resources, "/XObject", instruction.operands[0])
                )
            case "INLINE IMAGE":
                self._add_graphic(GraphicKind.IMAGE, UNIT_SQUARE.transform(self._state.matrix))
            case "sh":
                self._add_graphic(GraphicKind.SHADING, self._state.clip)

    def _set_font(self, index: int, name: Object, size: Object) -> None:
        key = name.unparse() if isinstance(name, Name) else b""
        if key not in self._fonts:
            self._fonts[key] = self._cache.get_font(
                get_resource(self._stream.resources, "/Font", name)
            )
        font = self._fonts[key]
        self._state = self._state._replace(font=font, font_size=float(size))
        self._stream.fonts[index] = font

    def _start_line(self, operator: str, numbers: list[float]) -> None:
        if operator in ("BT", "Tm"):
            self._line_matrix = Matrix(*numbers)
        else:
            x, y = (0, -self._state.leading) if operator == "T*" else numbers
            self._line_matrix = Matrix(e=x, f=y).multiply(self._line_matrix)
            if operator == "TD":
                self._state = self._state._replace(leading=-y)
        self._is_at_line_start = True

    def _show_text(self, index: int, operator: str, operands: list[Object]) -> None:
        if operator == '"':
            self._state = self._state._replace(
                word_spacing=float(operands[0]), character_spacing=float(operands[1])
            )
        if operator in ("'", '"'):
            self._start_line("T*", [])
        font = self._state.font
        if font is None:
            return
        run = TextRun(
            state=self._state,
            font=font,
            line_matrix=self._line_matrix.multiply(self._state.matrix),
            starts_line=self._is_at_line_start,
            items=self._read_text_items(font, operands[-1]),
            marked_content=self._marked_contents[-1],
            paint_order=self._page.next_paint_order,
        )
        self._is_at_line_start = False
        self._stream.text_runs[index] = run
        self._page.text_runs.append(run)

    def _read_text_items(self, font: Font, operand: Object) -> list[bytes | float]:
        is_array = isinstance(operand, Array)
        elements: Sequence[object] = get_elements(operand.as_list()) if is_array else [operand]
        items: list[bytes | float] = []
        for element in elements:
            if isinstance(element, String):
                string = bytes(element)
                self._page.text_byte_count += len(string)
                if self._page.text_byte_count > MAX_TEXT_BYTES_PER_PAGE:
                    detail = f"a page exceeds MAX_TEXT_BYTES_PER_PAGE={MAX_TEXT_BYTES_PER_PAGE}"
                    raise DocumentError(DocumentErrorCode.COMPLEXITY_LIMIT, detail)
                items += font.split_codes(string)
            elif isinstance(element, NUMBER_TYPES):
                items.append(float(element))
        return items

    def _begin_marked_content(self, properties: Object | None = None) -> None:
        current = self._marked_contents[-1]
        if isinstance(properties, Name):
            properties = get_resource(self._stream.resources, "/Properties", properties)
        if self._cache.is_layer_hidden(properties):
            current = MarkedContent(is_in_hidden_layer=True)
        elif isinstance(properties, Dictionary) and not current.actual_text:
            actual_text = properties.get("/ActualText")
            if isinstance(actual_text, String):
                current = replace(current, actual_text=str(actual_text))
        self._marked_contents.append(current)

    def _end_path(self, index: int, kind: GraphicKind | None) -> None:
        segments, self._path = self._path, []
        boxes = paths.measure_subpaths(segments, self._state)
        is_clip = any(operator in paths.CLIP_OPERATORS for operator, _ in segments)
        if kind:
            if len(boxes) == 1 and not is_clip:
                instructions = [instruction for _, instruction in segments]
                instructions.append(self._stream.instructions[index])
                self._stream.paths[index] = PaintedPath(self._state, instructions)
            for box in boxes:
                is_stroked = kind is not GraphicKind.FILL
                painted_box = paths.add_stroke_width(box, self._state) if is_stroked else box
                self._add_graphic(kind, painted_box, self._stream.paths.get(index))
        if is_clip and boxes:
            self._state = self._state._replace(clip=self._state.clip.clip_to(enclose_boxes(boxes)))

    def _add_graphic(self, kind: GraphicKind, box: Box, path: PaintedPath | None = None) -> None:
        state = self._state
        is_transparent = kind is GraphicKind.FILL and state.opacity == 0
        is_hidden = is_transparent or self._marked_contents[-1].is_in_hidden_layer
        if box.overlaps(state.clip) and not is_hidden:
            paint = state.stroke if kind is GraphicKind.STROKE else state.fill
            is_solid = kind in paths.PAINT_OPERATORS.values() and paint.components
            order = self._page.next_paint_order
            self._page.graphics.append(
                Graphic(kind, box.clip_to(state.clip), order, paint if is_solid else None, path)
            )

    def _draw_xobject(self, index: int, xobject: Object | None) -> None:
        if not isinstance(xobject, Stream) or self._cache.is_layer_hidden(xobject.get("/OC")):
            return
        if xobject.get("/Subtype") != "/Form":
            self._add_graphic(GraphicKind.IMAGE, UNIT_SQUARE.transform(self._state.matrix))
        elif all(stream.owner.objgen != xobject.objgen for stream in self._call_stack):
            self._draw_form(index, xobject)

    def _draw_form(self, index: int, form: Stream) -> None:
        if len(self._call_stack) > MAX_FORM_DEPTH:
            detail = f"forms are nested deeper than MAX_FORM_DEPTH={MAX_FORM_DEPTH}"
            raise DocumentError(DocumentErrorCode.COMPLEXITY_LIMIT, detail)
        matrix = Matrix(*get_numbers(form, "/Matrix")).multiply(self._state.matrix)
        state = self._state._replace(matrix=matrix)
        if "/Group" in form:
            state = state._replace(opacity=1, group_opacity=state.opacity * state.group_opacity)
        if box := get_box(form, "/BBox"):
            state = state._replace(clip=state.clip.clip_to(box.transform(matrix)))
        stream = _parse_stream(form, get_dictionary(form, "/Resources") or self._stream.resources)
        self._stream.forms[index] = stream
        _Interpreter(
            self._page, self._cache, [*self._call_stack, stream], state, self._marked_contents[-1]
        ).run_stream()
