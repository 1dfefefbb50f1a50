import type { TranslationJob, TranslationResult } from '../../api/types';
import { countCharacters } from '../../utils/characters';
import { foldForSearch } from '../../utils/searchFolding';

const MAX_EXCERPT_LENGTH = 240;
/** A match that starts later than this may lie outside the lines that a card shows. */
const MAX_VISIBLE_MATCH_OFFSET = 40;
const LEADING_CONTEXT_LENGTH = 15;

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
  const start = offset > MAX_VISIBLE_MATCH_OFFSET ? offset - LEADING_CONTEXT_LENGTH : 0;
  const excerpt = [...text]
    .slice(start, start + MAX_EXCERPT_LENGTH)
    .join('')
    .trim();
  return start > 0 ? `…${excerpt}` : excerpt;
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
