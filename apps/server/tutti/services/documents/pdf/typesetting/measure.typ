// Reports the width and height of each paragraph.
#import "paragraph.typ": apply-settings, build-paragraph
#show: apply-settings

#context metadata(for paragraph in json(bytes(sys.inputs.content)) {
  let (width, height) = measure(build-paragraph(paragraph))
  ((width.pt(), height.pt()),)
})
