"""The operators that only change the graphics state."""

from pikepdf import Dictionary, Name, Object

from tutti.services.documents.pdf.extraction.content import GraphicsState, Paint
from tutti.services.documents.pdf.extraction.resources import ResourceCache
from tutti.services.documents.pdf.geometry import Matrix
from tutti.services.documents.pdf.objects import get_array, get_number, get_resource

_DEVICE_COLOR_SPACES = {"g": Name.DeviceGray, "rg": Name.DeviceRGB, "k": Name.DeviceCMYK}
_FILL_OPERATORS = {"g", "rg", "k", "cs", "sc", "scn"}
_STROKE_OPERATORS = {operator.upper() for operator in _FILL_OPERATORS}
_PARAMETER_OPERATORS = {"cm", "w", "Tc", "Tw", "Tz", "TL", "Ts", "Tr"}

STATE_OPERATORS = _FILL_OPERATORS | _STROKE_OPERATORS | _PARAMETER_OPERATORS | {"gs"}


def apply_state_operator(
    state: GraphicsState,
    operator: str,
    operands: list[Object],
    resources: Object,
    cache: ResourceCache,
) -> GraphicsState:
    if operator in _FILL_OPERATORS:
        fill = _read_paint(state.fill, operator, operands, resources, cache)
        return state if fill is state.fill else state._replace(fill=fill)
    if operator in _STROKE_OPERATORS:
        stroke = _read_paint(state.stroke, operator.lower(), operands, resources, cache)
        return state if stroke is state.stroke else state._replace(stroke=stroke)
    if operator == "gs":
        parameters = get_resource(resources, "/ExtGState", operands[0])
        return _apply_parameter_dictionary(state, parameters, cache)
    return _set_parameter(state, operator, [float(operand) for operand in operands])


def _set_parameter(state: GraphicsState, operator: str, numbers: list[float]) -> GraphicsState:
    match operator:
        case "cm":
            return state._replace(matrix=Matrix(*numbers).multiply(state.matrix))
        case "w":
            return state._replace(line_width=numbers[0])
        case "Tc":
            return state._replace(character_spacing=numbers[0])
        case "Tw":
            return state._replace(word_spacing=numbers[0])
        case "Tz":
            return state._replace(horizontal_scale=numbers[0] / 100)
        case "TL":
            return state._replace(leading=numbers[0])
        case "Ts":
            return state._replace(rise=numbers[0])
        case _:
            return state._replace(render_mode=int(numbers[0]))


def _apply_parameter_dictionary(
    state: GraphicsState, parameters: Object | None, cache: ResourceCache
) -> GraphicsState:
    if not isinstance(parameters, Dictionary):
        return state
    if font_and_size := get_array(parameters, "/Font"):
        font, size = font_and_size
        state = state._replace(font=cache.get_font(font), font_size=float(size))
    return state._replace(
        opacity=min(1, max(0, get_number(parameters, "/ca", state.opacity))),
        line_width=get_number(parameters, "/LW", state.line_width),
    )


def _read_paint(
    current: Paint, operator: str, operands: list[Object], resources: Object, cache: ResourceCache
) -> Paint:
    if operator == "cs":
        color_space = get_resource(resources, "/ColorSpace", operands[0])
        return cache.get_paint(Name(str(operands[0])) if color_space is None else color_space, ())
    is_pattern = isinstance(operands[-1], Name)
    components = () if is_pattern else tuple(map(float, operands))
    return cache.get_paint(_DEVICE_COLOR_SPACES.get(operator, current.color_space), components)
