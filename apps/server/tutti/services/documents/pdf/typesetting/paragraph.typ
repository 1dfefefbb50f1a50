// Builds a paragraph from the JSON that template_input.py writes. Lengths are in points.
// Text arrives as strings, so it is never read as markup.
#let settings = json(bytes(sys.inputs.settings))
#let alignments = (left: left, center: center, right: right)

#let text-arguments = settings.styles.map(style => (
  font: settings.fonts.at(style.family),
  fill: rgb(..style.color, style.opacity * 100%),
  weight: if style.is_bold { "bold" } else { "regular" },
  style: if style.is_italic { "italic" } else { "normal" },
))

#let apply-settings(body) = {
  set page(width: settings.page_size * 1pt, height: settings.page_size * 1pt, margin: 0pt)
  set text(
    lang: settings.language,
    top-edge: settings.ascent * 1em,
    bottom-edge: -settings.descent * 1em,
    overhang: false,
  )
  set highlight(top-edge: 0.9em, bottom-edge: -0.25em)
  // Optimized breaking shapes every candidate line, which takes seconds a page in Indic scripts.
  set par(linebreaks: "simple")
  body
}

// A link annotation reports where a snippet or a linked phrase ends up.
#let build-piece(piece) = {
  if "text" not in piece {
    let height = (settings.ascent + settings.descent) * 1em
    let space = box(width: piece.width * 1pt, height: height, baseline: settings.descent * 1em)
    return link(piece.url, space)
  }
  let style = settings.styles.at(piece.style)
  let body = piece.text
  if style.is_underlined { body = underline(body) }
  if style.is_struck { body = strike(body) }
  if style.highlight != none { body = highlight(fill: rgb(..style.highlight), body) }
  if "url" in piece { body = link(piece.url, body) }
  text(..text-arguments.at(piece.style), size: piece.size * 1pt, body)
}

#let build-paragraph(paragraph) = {
  let body = {
    if paragraph.first_line_indent > 0 { h(paragraph.first_line_indent * 1pt) }
    if paragraph.marker != () {
      let marker = for piece in paragraph.marker { build-piece(piece) }
      box(width: paragraph.marker_width * 1pt, marker)
    }
    for piece in paragraph.pieces { if type(piece) == str { piece } else { build-piece(piece) } }
    if paragraph.leader_pitch != none {
      let dot = box(width: paragraph.leader_pitch * 1pt, align(end, "."))
      box(width: 1fr, align(end, repeat(justify: false, dot)))
    }
  }
  let direction = if paragraph.is_right_to_left { rtl } else { ltr }
  set text(..text-arguments.at(paragraph.style), size: paragraph.size * 1pt, dir: direction)
  set align(alignments.at(paragraph.alignment))
  block(width: if paragraph.width == none { auto } else { paragraph.width * 1pt }, par(
    justify: paragraph.is_justified,
    leading: paragraph.leading * 1pt,
    hanging-indent: paragraph.hanging_indent * 1pt,
    [#body],
  ))
}
