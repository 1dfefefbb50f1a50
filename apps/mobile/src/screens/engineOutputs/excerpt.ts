import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { computeDiffSpans, type DiffSpan } from './textDiff';

/** In UTF-16 code units. A longer output starts collapsed, and only its excerpt is diffed. */
export const MAX_UNCOLLAPSED_LENGTH = 360;
const EXCERPT_LENGTH = 240;
/** Leaves room for a reference that says the same in more words. */
const REFERENCE_EXCERPT_LENGTH = 320;
const TRAILING_WORD_PATTERN = /\s+\S{0,30}$/;

/** Ends at a word boundary if one is near, and never inside a grapheme cluster. */
function getExcerpt(text: string): string {
  const graphemes = [...splitGraphemes(text.slice(0, EXCERPT_LENGTH))];
  // The last two segments can both be parts of a cluster that the slice cut through.
  return graphemes.slice(0, -2).join('').replace(TRAILING_WORD_PATTERN, '');
}

export function computeExcerptSpans(
  text: string,
  referenceText: string,
  script: string,
): DiffSpan[] {
  const excerpt = getExcerpt(text);
  const spans = computeDiffSpans(excerpt, referenceText.slice(0, REFERENCE_EXCERPT_LENGTH), script);
  return [...spans, { text: '…', isDifferent: false }];
}
