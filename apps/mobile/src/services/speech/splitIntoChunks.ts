const THROUGH_LAST_SENTENCE = /^[\s\S]*(?:[.!?؟।]\s|[。！？\n])/;
const THROUGH_LAST_WORD = /^[\s\S]*\s/;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function getFirstChunk(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength);
  const match = THROUGH_LAST_SENTENCE.exec(prefix) ?? THROUGH_LAST_WORD.exec(prefix);
  return match?.[0] ?? prefix.replace(TRAILING_HIGH_SURROGATE, '');
}

/** Splits text into chunks of at most maxLength UTF-16 units, at sentence or word boundaries. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainingText = text;
  while (remainingText) {
    const chunk = getFirstChunk(remainingText, maxLength);
    chunks.push(chunk);
    remainingText = remainingText.slice(chunk.length);
  }
  return chunks;
}
