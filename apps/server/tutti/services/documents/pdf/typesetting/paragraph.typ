// Builds and measures one paragraph. Numbers in the input are points unless they are ratios.
// Text arrives as JSON strings, so it is never read as markup.
#let input = json(bytes(sys.inputs.overlay))
#let line-height = input.ascent + input.descent

// Keeps rounding from wrapping a line that just fits, in points.
#let width-tolerance = 0.05
// Shrunk text gives up this share of its shrinkage again in line pitch, down to the tight pitch.
#let pitch-tightening = 0.4
#let tight-line-pitch = 1.15

#let alignments = (left: left, center: center, right: right)
#let text-arguments = input.styles.map(style => (
  font: input.fonts.at(style.family),
  fill: rgb(..style.color, style.opacity * 100%),
  weight: if style.is_bold { "bold" } else { "regular" },
  style: if style.is_italic { "italic" } else { "normal" },
))

// A link annotation reports where a snippet or a linked phrase ends up.
#let build-piece(piece, size, step) = {
  if "snippet" in piece {
    let space = box(
      width: piece.width / size * 1em,
      height: line-height * 1em,
      baseline: input.descent * 1em,
    )
    return link("snippet:" + str(piece.snippet) + ":" + str(step), space)
  }
  let style = input.styles.at(piece.style)
  let body = piece.text
  if style.is_underlined { body = underline(body) }
  if style.is_struck { body = strike(body) }
  if style.highlight != none { body = highlight(fill: rgb(..style.highlight), body) }
  if "link" in piece { body = link("link:" + str(piece.link), body) }
  text(..text-arguments.at(piece.style), size: style.size / size * 1em, body)
}

#let build-pieces(pieces, size, step) = pieces.map(piece => build-piece(piece, size, step)).join()

// Returns the frame with the unscaled widths of its text and of its widest word.
#let measure-frame((frame, content)) = {
  let measure-width(body) = {
    measure(text(..text-arguments.at(content.style), size: frame.size * 1pt, [#body])).width.pt()
  }
  frame.text_width = measure-width(build-pieces(content.pieces, frame.size, 0))
  frame.text_indent = frame.first_line_indent + frame.marker_width
  let is-overlong = frame.text_indent + frame.text_width > frame.max_width
  frame.word_width = calc.max(0, ..if is-overlong { content.long_words.map(measure-width) })
  frame
}

#let get-line-width(frame, text-width, step) = {
  let (size, width) = input.scales.at(step)
  frame.text_indent + text-width * size * width
}

#let fits-one-line(frame, step) = get-line-width(frame, frame.text_width, step) <= frame.max_width

// In ems of the scaled text.
#let get-line-pitch(frame, step) = {
  let tightened = frame.line_pitch * (1 - pitch-tightening * (1 - input.scales.at(step).size))
  let tightest = calc.min(frame.line_pitch, tight-line-pitch)
  calc.max(tightened, tightest, input.min_line_pitch, frame.snippet_height)
}

// Returns the paragraph at `width` before its glyphs are narrowed.
#let build-paragraph(frame, content, step, width) = {
  let scale = input.scales.at(step)
  let to-length(points) = points / scale.width * 1pt
  set text(..text-arguments.at(content.style), size: frame.size * scale.size * 1pt)
  set align(alignments.at(frame.alignment))
  let body = {
    if frame.first_line_indent > 0 { h(to-length(frame.first_line_indent)) }
    if content.marker != () {
      box(width: to-length(frame.marker_width), build-pieces(content.marker, frame.size, step))
    }
    build-pieces(content.pieces, frame.size, step)
    if frame.leader_pitch != none {
      let dot = box(width: to-length(frame.leader_pitch), align(end, "."))
      box(width: 1fr, align(end, repeat(justify: false, dot)))
    }
  }
  block(width: to-length(width + width-tolerance), par(
    justify: frame.is_justified,
    leading: (get-line-pitch(frame, step) - line-height) * 1em,
    hanging-indent: to-length(frame.hanging_indent),
    [#body],
  ))
}

#let count-lines(frame, content, step) = {
  if fits-one-line(frame, step) { return 1 }
  let height = measure(build-paragraph(frame, content, step, frame.max_width)).height.pt()
  let height-in-ems = height / (frame.size * input.scales.at(step).size)
  calc.max(1, 1 + calc.round((height-in-ems - line-height) / get-line-pitch(frame, step)))
}
