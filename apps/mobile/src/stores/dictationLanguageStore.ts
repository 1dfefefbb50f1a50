import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { languages } from '../api/generated/catalog';
import { getServices } from '../services/registry';
import { AUTO_DETECT, findLanguage } from '../utils/languages';
import { findByLocale, findDictationLocale, getLanguageVariant } from '../utils/speechLocales';
import { createPersistOptions } from './persistence';

const FALLBACK_LANGUAGE_CODE = 'en';

interface StoredState {
  lastLanguageCode: string | null;
}

interface DictationLanguageState extends StoredState {
  /** Null when the device does not report its locales. Every language is then offered. */
  supportedLocales: string[] | null;
}

export const useDictationLanguageStore = create<DictationLanguageState>()(
  persist((): DictationLanguageState => ({ lastLanguageCode: null, supportedLocales: null }), {
    ...createPersistOptions<StoredState>('dictation'),
    partialize: ({ lastLanguageCode }) => ({ lastLanguageCode }),
  }),
);

export async function loadDictationLocales(): Promise<void> {
  const supportedLocales = await getServices().dictation.getSupportedLocales();
  useDictationLanguageStore.setState({ supportedLocales });
}

/** Returns the recognizer's locale for a language, or undefined when it is unsupported. */
export function selectDictationLocale(
  { supportedLocales }: DictationLanguageState,
  languageCode: string,
): string | undefined {
  const language = findLanguage(languageCode);
  const deviceLocale = getServices().dictation.getDeviceLocale();
  return language && findDictationLocale(language, supportedLocales, deviceLocale);
}

export function getDictationLanguageCodes(): Set<string> {
  const variants = useDictationLanguageStore.getState().supportedLocales?.map(getLanguageVariant);
  const supportedLanguages = languages.filter(
    ({ speechLocale }) => variants?.includes(getLanguageVariant(speechLocale)) ?? true,
  );
  return new Set(supportedLanguages.map(({ code }) => code));
}

/** Recognizers cannot detect a language, so Detect means the last one used, else the device's. */
export function getInitialDictationLanguage(sourceLang: string): string {
  if (sourceLang !== AUTO_DETECT) return sourceLang;
  const deviceLocale = getServices().dictation.getDeviceLocale();
  return (
    useDictationLanguageStore.getState().lastLanguageCode ??
    findByLocale(languages, deviceLocale, (language) => language.speechLocale)?.code ??
    FALLBACK_LANGUAGE_CODE
  );
}
