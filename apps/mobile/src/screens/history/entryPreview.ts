import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { TranslationJob, TranslationResult } from '../../api/types';
import { countCharacters } from '../../utils/characters';
import { foldForSearch } from '../../utils/searchFolding';

const MAX_EXCERPT_LENGTH = 240;
/** A match that starts later than this may lie outside the lines that a card shows. */
const MAX_VISIBLE_MATCH_OFFSET = 40;
const LEADING_CONTEXT_LENGTH = 20;
const PARTIAL_WORD = /^\S*\s+/;

/** Returns the offset in code points of the first term that occurs, or null. */
function findMatchOffset(text: string, searchTerms: string[]): number | null {
  if (searchTerms.length === 0) return null;
  const foldedText = foldForSearch(text);
  const index = searchTerms.map((term) => foldedText.indexOf(term)).find((found) => found >= 0);
  return index === undefined ? null : countCharacters(foldedText.slice(0, index));
}

/** Returns the start of `text`, or the part around a match that lies further on. */
export function createExcerpt(text: string, searchTerms: string[]): string {
  const offset = findMatchOffset(text, searchTerms) ?? 0;
  const characters = [...text];
  const sliceText = (start: number, end: number) => characters.slice(start, end).join('');
  if (offset <= MAX_VISIBLE_MATCH_OFFSET) return sliceText(0, MAX_EXCERPT_LENGTH).trim();

  const context = sliceText(offset - LEADING_CONTEXT_LENGTH, offset).replace(PARTIAL_WORD, '');
  return `…${context}${sliceText(offset, offset + MAX_EXCERPT_LENGTH)}`.trim();
}

interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the occurrences of `searchTerms`, never between a letter and its marks. */
export function splitAtMatches(text: string, searchTerms: string[]): TextSpan[] {
  const clusters = [...splitGraphemes(text)];
  const foldedClusters = clusters.map(foldForSearch);
  const foldedText = foldedClusters.join('');
  const spans: TextSpan[] = [];
  let offset = 0;
  let matchEnd = 0;

  clusters.forEach((cluster, index) => {
    for (const term of searchTerms) {
      if (foldedText.startsWith(term, offset)) matchEnd = Math.max(matchEnd, offset + term.length);
    }
    const isMatch = offset < matchEnd;
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === isMatch) lastSpan.text += cluster;
    else spans.push({ text: cluster, isMatch });
    offset += foldedClusters[index]?.length ?? 0;
  });
  return spans;
}

/** Returns the translation that matches the search, or else the first one. */
export function selectPreviewResult(
  job: TranslationJob,
  searchTerms: string[],
): TranslationResult | undefined {
  const results = job.results.filter(
    ({ chosenEngine }) => chosenEngine !== 'none' && chosenEngine !== 'same_language',
  );
  const match = results.find(
    ({ combinedText }) => findMatchOffset(combinedText, searchTerms) !== null,
  );
  return match ?? results[0];
}
