import { languages } from '../api/generated/catalog';
import type { LanguageInfo } from '../api/types';
import { foldForSearch } from './searchFolding';

/** The source language that asks the server to detect it. */
export const AUTO_DETECT = 'auto';

const languagesByCode = new Map(languages.map((language) => [language.code, language]));

export function findLanguage(code: string): LanguageInfo | undefined {
  return languagesByCode.get(code);
}

/** Returns the English name, or `code` for a language that is newer than this app version. */
export function getLanguageName(code: string): string {
  return code === AUTO_DETECT ? 'Detect' : (findLanguage(code)?.englishName ?? code);
}

export function isRightToLeft(code: string): boolean {
  return findLanguage(code)?.direction === 'rtl';
}

const searchIndex = languages.map((language) => ({
  language,
  code: language.code.toLowerCase(),
  names: [language.englishName, language.nativeName].map(foldForSearch),
}));

/** Returns matches by code first, then by the start of a name, then by any part of a name. */
export function searchLanguages(query: string): LanguageInfo[] {
  const foldedQuery = foldForSearch(query.trim());
  const words = foldedQuery.split(/\s+/);
  const matches = new Set([
    ...searchIndex.filter(({ code }) => code === foldedQuery || code.startsWith(`${foldedQuery}-`)),
    ...searchIndex.filter(({ names }) => names.some((name) => name.startsWith(foldedQuery))),
    ...searchIndex.filter(({ names }) =>
      names.some((name) => words.every((word) => name.includes(word))),
    ),
  ]);
  return [...matches].map(({ language }) => language);
}
