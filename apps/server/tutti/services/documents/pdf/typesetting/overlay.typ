// Fits each stack of paragraphs into its box and draws it. A step is an index into input.scales.
#import "paragraph.typ": *

// Paragraphs of one style share the smallest scale that any of them needs on the page, but one
// that needs this many more steps than the style's median shrinks alone.
#let max-shared-extra-steps = 3
// The estimate assumes that this much of each line stays empty, in ems.
#let ragged-line-waste = 1.5
#let justified-line-waste = 0.2
#let anchor-shares = (left: 0, center: 0.5, right: 1)

#set page(width: input.page_size * 1pt, height: input.page_size * 1pt, margin: 0pt, fill: none)
#set text(
  lang: input.language,
  dir: if input.is_right_to_left { rtl } else { ltr },
  top-edge: input.ascent * 1em,
  bottom-edge: -input.descent * 1em,
  overhang: false,
)

#let estimate-lines(frame, step) = {
  if fits-one-line(frame, step) { return 1 }
  let waste = if frame.is_justified { justified-line-waste } else { ragged-line-waste }
  let width = calc.max(frame.max_width - frame.hanging_indent, 1)
  let usable-width = calc.max(width - waste * frame.size, 0.9 * width)
  calc.ceil((get-line-width(frame, frame.text_width, step) - frame.hanging_indent) / usable-width)
}

#let get-font-size(frame, step) = frame.size * input.scales.at(step).size

#let get-height(frame, step, line-count) = {
  (line-height + (line-count - 1) * get-line-pitch(frame, step)) * get-font-size(frame, step)
}

// Returns the least space above each frame of a stack.
#let get-gaps(frames, steps) = {
  let gaps = (0,)
  for (above, frame, step) in frames.zip(frames.slice(1), steps.slice(1)) {
    let min-gap = (input.min_line_pitch - line-height) * get-font-size(frame, step)
    gaps.push(calc.max(min-gap, (frame.top - above.bottom) * input.scales.at(step).size))
  }
  gaps
}

#let get-heights(stack, steps, is-exact) = {
  let heights = ()
  for (frame, content, step) in stack.frames.zip(stack.contents, steps) {
    let count = if is-exact { count-lines(frame, content, step) } else { estimate-lines(frame, step) }
    heights.push(get-height(frame, step, count))
  }
  heights
}

#let last-step = input.scales.len() - 1

#let find-step-for-widest-word(frame) = {
  let step = 0
  while step < last-step and get-line-width(frame, frame.word_width, step) > frame.max_width {
    step += 1
  }
  step
}

// Shrinks the largest paragraphs of the stack until it fits.
#let fit-stack(stack, steps, is-exact) = {
  let available-height = stack.bottom - stack.top + width-tolerance
  for min-step in range(calc.min(..steps), last-step + 1) {
    steps = steps.map(step => calc.max(step, min-step))
    let height = get-heights(stack, steps, is-exact).sum() + get-gaps(stack.frames, steps).sum()
    if height <= available-height { break }
  }
  steps
}

#let find-shared-step(samples) = {
  let remaining-width = samples.map(sample => sample.width).sum() / 2
  let median = 0
  for sample in samples.sorted(key: sample => sample.step) {
    median = sample.step
    remaining-width -= sample.width
    if remaining-width <= 0 { break }
  }
  let steps = samples.map(sample => sample.step)
  calc.max(..steps.filter(step => step <= median + max-shared-extra-steps))
}

#let share-steps(stacks, page-steps) = {
  let samples = (:)
  for (stack, steps) in stacks.zip(page-steps) {
    for (frame, step) in stack.frames.zip(steps) {
      if frame.style_key not in samples { samples.insert(frame.style_key, ()) }
      samples.at(frame.style_key).push((step: step, width: frame.text_width))
    }
  }
  let shared = samples.pairs().map(((key, group)) => (key, find-shared-step(group))).to-dict()
  for (stack, steps) in stacks.zip(page-steps) {
    (stack.frames.zip(steps).map(((frame, step)) => calc.max(step, shared.at(frame.style_key))),)
  }
}

// A paragraph stays where its source was, unless a neighbour needs the space.
#let get-tops(stack, steps) = {
  let heights = get-heights(stack, steps, true)
  let gaps = get-gaps(stack.frames, steps)
  let tops = ()
  let limit = stack.top
  for (frame, step, height, gap) in stack.frames.zip(steps, heights, gaps) {
    let preferred-top = if frame.line_count == 1 and fits-one-line(frame, step) {
      frame.baseline - input.ascent * get-font-size(frame, step)
    } else if stack.is_vertically_centered {
      (frame.top + frame.bottom - height) / 2
    } else {
      frame.top
    }
    tops.push(calc.max(preferred-top, limit + gap))
    limit = tops.last() + height
  }
  limit = stack.bottom
  for index in range(tops.len()).rev() {
    tops.at(index) = calc.min(tops.at(index), limit - heights.at(index))
    limit = tops.at(index) - gaps.at(index)
  }
  tops
}

// The default edge of `place` depends on the text direction, so each call names its own.
#let draw-paragraph(frame, content, step, y) = {
  let line-width = get-line-width(frame, frame.text_width, step)
  let width = calc.min(calc.max(line-width, frame.min_width), frame.max_width)
  let x = frame.left + (frame.max_width - width) * anchor-shares.at(frame.anchor)
  let body = build-paragraph(frame, content, step, width)
  if step > 0 { body = scale(x: input.scales.at(step).width * 100%, origin: top + left, body) }
  place(top + left, dx: x * 1pt, dy: y * 1pt, body)
}

#let draw-stack(stack, steps) = {
  let body = for arguments in stack.frames.zip(stack.contents, steps, get-tops(stack, steps)) {
    draw-paragraph(..arguments)
  }
  if stack.angle == 0 { return body }
  place(top + left, rotate(-stack.angle * 1deg, origin: top + left, block(body)))
}

// Exact line counts need a layout each, so estimates find the steps first.
#let draw-page(page-stacks) = {
  let stacks = page-stacks.map(((paragraphs, ..stack)) => (
    ..stack,
    frames: paragraphs.map(measure-frame),
    contents: paragraphs.map(paragraph => paragraph.content),
  ))
  let page-steps = stacks.map(stack => stack.frames.map(find-step-for-widest-word))
  for is-exact in (false, true) {
    let fitted = stacks.zip(page-steps).map(((stack, steps)) => fit-stack(stack, steps, is-exact))
    page-steps = share-steps(stacks, fitted)
  }
  for (stack, steps) in stacks.zip(page-steps) { draw-stack(stack, steps) }
}

#for page-stacks in input.pages { page(context draw-page(page-stacks)) }
