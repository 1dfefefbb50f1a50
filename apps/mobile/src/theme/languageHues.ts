import type { HueName } from './colors';

const LANGUAGE_HUES = ['green', 'pink', 'orange', 'teal', 'purple', 'indigo', 'blue'] as const;

/** Languages that are often selected together get different hues. */
const FIXED_HUES: Record<string, HueName> = {
  en: 'blue',
  es: 'orange',
  fr: 'indigo',
  de: 'green',
  it: 'purple',
  ja: 'pink',
  ar: 'teal',
  ko: 'indigo',
  hi: 'orange',
  ru: 'blue',
  th: 'green',
  nl: 'pink',
  vi: 'orange',
  'pt-BR': 'teal',
  'pt-PT': 'pink',
  'zh-Hans': 'teal',
  'zh-Hant': 'purple',
};

export function getLanguageHue(code: string): HueName {
  const hash = [...code].reduce((sum, character) => sum * 31 + character.charCodeAt(0), 0);
  return FIXED_HUES[code] ?? LANGUAGE_HUES[hash % LANGUAGE_HUES.length] ?? 'blue';
}
