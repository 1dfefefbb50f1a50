import { foldForSearch } from './searchFolding';

// Each term becomes one SQL condition, and a pasted paragraph is identified well before this count.
const MAX_SEARCH_TERM_COUNT = 20;

/** Returns the folded words of `searchText`. A match contains all of them, in any order. */
export function splitSearchTerms(searchText: string): string[] {
  return foldForSearch(searchText).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
}
