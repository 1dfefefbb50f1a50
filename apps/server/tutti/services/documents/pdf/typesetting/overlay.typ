// Draws the paragraphs of each page at their positions.
#import "paragraph.typ": apply-settings, build-paragraph
#show: apply-settings

#for placements in json(bytes(sys.inputs.content)) {
  page(for (paragraph, x, y, angle, width_scale) in placements {
    let body = build-paragraph(paragraph)
    if width_scale != 1 { body = scale(x: width_scale * 100%, origin: top + left, body) }
    if angle != 0 { body = rotate(-angle * 1deg, origin: top + left, body) }
    // The default edge of `place` depends on the text direction.
    place(top + left, dx: x * 1pt, dy: y * 1pt, body)
  })
}
