"""Rewrites content streams without the glyphs and paths that are marked as removed.

Every other operator is kept as it is. Fonts and XObjects that are no longer used leave the
resources, so the saved file holds no copy of the removed text.
"""

import zlib
from collections import Counter

import pikepdf
from pikepdf import Array, Dictionary, Name, Object, Pdf, String

from tutti.services.documents.pdf.extraction.content import (
    ContentStream,
    Instruction,
    PageContent,
    TextRun,
    create_instruction,
    get_operands,
)
from tutti.services.documents.pdf.extraction.fonts import Font
from tutti.services.documents.pdf.extraction.glyphs import get_text_space_scale
from tutti.services.documents.pdf.objects import copy_dictionary, get_resource

OVERLAY_NAME = Name("/Translation")
FIRST_CLIPPING_RENDER_MODE = 4

_REWRITTEN_OPERATORS = {"Tj", "TJ", "'", '"', "Tf", "ET", "Do", "BDC"}
_CLOSING_OPERATORS = {"BT": "ET", "BMC": "EMC", "BDC": "EMC", "q": "Q"}
_SOURCE_TEXT_KEYS = ("/ActualText", "/Alt", "/E")


class TextRemover:
    def __init__(self, pdf: Pdf) -> None:
        self._pdf = pdf
        self._empty_overlay = pdf.make_stream(b"", Subtype=Name.Form, BBox=[0, 0, 1, 1])
        self._rewritten_forms: dict[tuple[tuple[int, int], bytes, bytes], Object] = {}

    def rewrite_page(self, content: PageContent) -> None:
        """Rewrite the page, and make it draw the XObject OVERLAY_NAME, which starts empty, last."""
        used_fonts = {run.font for run in content.text_runs if _keeps_glyphs(run)}
        data, resources = self._rewrite_stream(content.stream, used_fonts)
        page = content.stream.owner
        page.Contents = self._create_stream(
            b"q\n%b\nQ %b Do" % (data, OVERLAY_NAME.unparse()), Dictionary()
        )
        resources.XObject[OVERLAY_NAME] = self._empty_overlay
        page.Resources = resources

    def _rewrite_stream(self, stream: ContentStream, used_fonts: set[Font]) -> tuple[bytes, Object]:
        forms = {
            index: self._rewrite_form(form, used_fonts) for index, form in stream.forms.items()
        }
        rewriter = _StreamRewriter(stream, used_fonts, forms)
        data = pikepdf.unparse_content_stream(rewriter.rewrite_instructions())
        return data, rewriter.build_resources()

    def _rewrite_form(self, form: ContentStream, used_fonts: set[Font]) -> Object:
        """Return a copy, because each use of a shared form may lose different text."""
        is_unchanged = not (form.text_runs or form.forms) and not any(
            path.is_removed for path in form.paths.values()
        )
        if is_unchanged and "/Resources" in form.owner:
            return form.owner
        data, resources = self._rewrite_stream(form, used_fonts)
        key = (form.owner.objgen, data, resources.unparse())
        if key not in self._rewritten_forms:
            dictionary = copy_dictionary(form.owner.stream_dict, ("/DecodeParms", "/PieceInfo"))
            dictionary.Resources = resources
            self._rewritten_forms[key] = self._create_stream(data, dictionary)
        return self._rewritten_forms[key]

    def _create_stream(self, data: bytes, dictionary: Dictionary) -> Object:
        """Compress here, so that it is not done again for each target."""
        stream = self._pdf.make_stream(b"")
        stream.stream_dict = dictionary
        stream.write(zlib.compress(data), filter=Name.FlateDecode)
        return stream


class _StreamRewriter:
    def __init__(
        self, stream: ContentStream, used_fonts: set[Font], forms: dict[int, Object]
    ) -> None:
        self._stream = stream
        self._used_fonts = used_fonts
        self._forms = forms
        self._fonts = Dictionary()
        self._xobjects = Dictionary()
        self._text_offset = 0.0
        self._clipping_runs: list[TextRun] = []

    def rewrite_instructions(self) -> list[Instruction]:
        """Also balance the paired operators, so that no state leaks into the overlay."""
        result: list[Instruction] = []
        open_counts = Counter(dict.fromkeys(_CLOSING_OPERATORS.values(), 0))
        for index, operator in enumerate(self._stream.operators):
            if operator in _CLOSING_OPERATORS:
                open_counts[_CLOSING_OPERATORS[operator]] += 1
            elif operator in open_counts:
                if not open_counts[operator]:
                    continue
                open_counts[operator] -= 1
            if operator in _REWRITTEN_OPERATORS or index in self._stream.paths:
                result += self._rewrite_instruction(index, operator)
            else:
                result.append(self._stream.instructions[index])
        return result + [create_instruction(operator) for operator in open_counts.elements()]

    def build_resources(self) -> Object:
        resources = copy_dictionary(self._stream.resources)
        resources.Font, resources.XObject = self._fonts, self._xobjects
        return resources

    def _rewrite_instruction(self, index: int, operator: str) -> list[Instruction]:
        stream, instruction = self._stream, self._stream.instructions[index]
        if run := stream.text_runs.get(index):
            if run.state.render_mode >= FIRST_CLIPPING_RENDER_MODE:
                self._clipping_runs.append(run)
            return self._rewrite_text(run, operator, instruction)
        if font := stream.fonts.get(index):
            return self._keep_font(instruction) if font in self._used_fonts else []
        if (path := stream.paths.get(index)) and path.is_removed:
            return [create_instruction("n")]
        if operator == "ET":
            return [instruction, *self._replace_text_clip()]
        if operator == "Do":
            return self._rewrite_xobject(index, instruction)
        if operator == "BDC":
            return [self._remove_actual_text(instruction)]
        return [instruction]

    def _replace_text_clip(self) -> list[Instruction]:
        """Without an empty clip, a picture that filled the removed letters would fill its box."""
        runs, self._clipping_runs = self._clipping_runs, []
        if not runs or any(map(_keeps_glyphs, runs)):
            return []
        return [create_instruction("re", 0, 0, 0, 0), *map(create_instruction, ("W", "n"))]

    def _keep_font(self, instruction: Instruction) -> list[Instruction]:
        name = instruction.operands[0]
        font = get_resource(self._stream.resources, "/Font", name)
        if isinstance(name, Name) and font is not None:
            self._fonts[name] = font
        return [instruction]

    def _rewrite_xobject(self, index: int, instruction: Instruction) -> list[Instruction]:
        original = get_resource(
            self._stream.resources, "/XObject", next(iter(get_operands(instruction)), None)
        )
        xobject = self._forms.get(index, original)
        if xobject is None:
            return []
        name = Name(f"/X{xobject.objgen[0]}")
        self._xobjects[name] = xobject
        return [create_instruction("Do", name)]

    def _remove_actual_text(self, instruction: Instruction) -> Instruction:
        match get_operands(instruction):
            case [tag, operand]:
                properties = get_resource(self._stream.resources, "/Properties", operand) or operand
                if isinstance(properties, Dictionary) and any(
                    properties.get(key) is not None for key in _SOURCE_TEXT_KEYS
                ):
                    return create_instruction(
                        "BDC", tag, copy_dictionary(properties, _SOURCE_TEXT_KEYS)
                    )
        return instruction

    def _rewrite_text(
        self, run: TextRun, operator: str, instruction: Instruction
    ) -> list[Instruction]:
        if run.starts_line:
            self._text_offset = 0
        keeps_glyphs = _keeps_glyphs(run)
        is_intact = keeps_glyphs and not any(glyph.is_removed for glyph in run.glyphs)
        if is_intact and self._text_offset == run.start_offset:
            self._text_offset = run.end_offset
            return [instruction]
        result: list[Instruction] = []
        if operator == '"':
            result.append(create_instruction("Tw", run.state.word_spacing))
            result.append(create_instruction("Tc", run.state.character_spacing))
        if operator in ("'", '"'):
            result.append(create_instruction("T*"))
        if keeps_glyphs:
            result.append(self._show_remaining_glyphs(run))
        return result

    def _show_remaining_glyphs(self, run: TextRun) -> Instruction:
        """Return a TJ whose adjustments replace the advances of the removed glyphs."""
        items: list[float | Object] = []
        for glyph in run.glyphs:
            if glyph.is_removed:
                continue
            distance = self._text_offset - glyph.offset
            if adjustment := round(1000 * distance / get_text_space_scale(run), 2):
                items.append(adjustment)
            items.append(String(glyph.code))
            self._text_offset = glyph.offset + glyph.advance
        return create_instruction("TJ", Array(items))


def _keeps_glyphs(run: TextRun) -> bool:
    return get_text_space_scale(run) != 0 and not all(glyph.is_removed for glyph in run.glyphs)
