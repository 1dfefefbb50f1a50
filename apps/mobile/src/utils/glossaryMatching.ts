import type { GlossaryTerm } from '../api/types';
import { foldForSearch } from './searchFolding';

export interface FoldedTerm extends GlossaryTerm {
  /** The result of `foldForMatching(term)`. */
  foldedTerm: string;
}

/** Removes case, accents and line wrapping. */
export function foldForMatching(text: string): string {
  return foldForSearch(text).replace(/\s+/g, ' ');
}

/** Returns the terms that may occur in `text`. Matching whole words is left to the server. */
export function findCandidateTerms(terms: FoldedTerm[], text: string): GlossaryTerm[] {
  const foldedText = foldForMatching(text);
  return terms
    .filter(({ foldedTerm }) => foldedText.includes(foldedTerm))
    .map(({ term, translations }) => ({ term, translations }));
}
