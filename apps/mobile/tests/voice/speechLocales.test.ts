import { findByLocale, findDictationLocale } from '../../src/utils/speechLocales';

describe('findByLocale', () => {
  test.each([
    ['prefers the same region', 'pt-PT', ['pt-BR', 'pt-PT'], 'pt-PT'],
    ['falls back to another region', 'ar-SA', ['en-US', 'ar-001'], 'ar-001'],
    ['accepts a legacy Java code', 'he-IL', ['iw-IL'], 'iw-IL'],
    ['accepts an underscore', 'fr-CA', ['fr_FR', 'fr_CA'], 'fr_CA'],
    ['accepts cmn for Mandarin', 'zh-TW', ['cmn-Hans-CN', 'cmn-Hant-TW'], 'cmn-Hant-TW'],
    ['treats zh-HK as Cantonese', 'yue-HK', ['zh-CN', 'zh-HK'], 'zh-HK'],
    ['does not use Cantonese for Mandarin', 'zh-CN', ['zh-HK'], undefined],
    ['does not use Gurmukhi for Shahmukhi', 'pa-PK', ['pa-IN'], undefined],
    ['does not match a code by its prefix', 'fi-FI', ['fil-PH'], undefined],
  ])('%s', (_behaviour, locale, candidates, expectedLocale) => {
    expect(findByLocale(candidates, locale, (candidate) => candidate)).toBe(expectedLocale);
  });
});

describe('findDictationLocale', () => {
  const english = { code: 'en', speechLocale: 'en-US' };

  test("a language without a region takes the device's region", () => {
    expect(findDictationLocale(english, ['en-US', 'en-IN'], 'hi-IN')).toBe('en-IN');
  });

  test('a language with a region keeps it', () => {
    const language = { code: 'pt-BR', speechLocale: 'pt-BR' };
    expect(findDictationLocale(language, ['pt-PT', 'pt-BR'], 'pt-PT')).toBe('pt-BR');
  });

  test('every language is offered when support is unknown', () => {
    expect(findDictationLocale(english, null, 'de-DE')).toBe('en-US');
  });

  test('a language outside the reported locales is unsupported', () => {
    expect(findDictationLocale(english, ['de-DE'], 'en-GB')).toBeUndefined();
  });
});
