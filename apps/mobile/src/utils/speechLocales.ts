import type { LanguageInfo } from '../api/types';

// Android reports Java's legacy codes, and Google's services use `cmn` for Mandarin.
const LANGUAGE_ALIASES: Record<string, string> = {
  cmn: 'zh',
  in: 'id',
  iw: 'he',
  ji: 'yi',
  jw: 'jv',
  no: 'nb',
  tl: 'fil',
};

// Locales that cannot substitute for the other regions of their language.
const VARIANTS: Record<string, string> = {
  'zh-HK': 'yue',
  'zh-TW': 'zh-Hant',
  'zh-Hant': 'zh-Hant',
  'pa-PK': 'pa-Arab',
};

function getRegion(locale: string): string | undefined {
  return locale.split(/[-_]/).find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
}

/** Returns a key that is equal for locales which can substitute for each other. */
export function getLanguageVariant(locale: string): string {
  const [primarySubtag = '', ...subtags] = locale.split(/[-_]/);
  const language = LANGUAGE_ALIASES[primarySubtag] ?? primarySubtag;
  const script = subtags.find((subtag) => subtag.length === 4);
  return (
    VARIANTS[`${language}-${getRegion(locale)}`] ?? VARIANTS[`${language}-${script}`] ?? language
  );
}

function isSameLanguage(firstLocale: string, secondLocale: string): boolean {
  return getLanguageVariant(firstLocale) === getLanguageVariant(secondLocale);
}

function isSameRegion(firstLocale: string, secondLocale: string): boolean {
  return getRegion(firstLocale) === getRegion(secondLocale);
}

/** Returns the first candidate with the language and region of `locale`, else with its language. */
export function findByLocale<Candidate>(
  candidates: readonly Candidate[],
  locale: string,
  getLocale: (candidate: Candidate) => string,
): Candidate | undefined {
  const matches = candidates.filter((candidate) => isSameLanguage(getLocale(candidate), locale));
  return matches.find((candidate) => isSameRegion(getLocale(candidate), locale)) ?? matches[0];
}

/**
 * Returns the locale to dictate `language` in, or undefined when the device has none.
 * A language without a region of its own takes the device's, which matches the user's accent.
 */
export function findDictationLocale(
  language: Pick<LanguageInfo, 'code' | 'speechLocale'>,
  supportedLocales: string[] | null,
  deviceLocale: string,
): string | undefined {
  const candidates = supportedLocales ?? [language.speechLocale, deviceLocale];
  const regionalLocale = candidates.find(
    (locale) => isSameLanguage(locale, language.speechLocale) && isSameRegion(locale, deviceLocale),
  );
  if (regionalLocale && !language.code.includes('-')) return regionalLocale;
  return findByLocale(candidates, language.speechLocale, (locale) => locale);
}
