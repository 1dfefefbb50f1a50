import { translationApi } from '../api/translation';
import type {
  BackTranslation,
  BackTranslationRequest,
  TranslationJob,
  TranslationResult,
} from '../api/types';
import { AUTO_DETECT } from '../utils/languages';
import { useUsageStore } from './usageStore';

/** Returns null when `result` is not a translation, or the source language is unknown. */
export function buildBackTranslationRequest(
  job: TranslationJob,
  { chosenEngine, combinedText, targetLang }: TranslationResult,
): BackTranslationRequest | null {
  const originalLang = job.sourceLang === AUTO_DETECT ? job.detectedLang : job.sourceLang;
  if (!originalLang || chosenEngine === 'none' || chosenEngine === 'same_language') return null;
  return {
    sourceText: combinedText,
    sourceLang: targetLang,
    targetLang: originalLang,
    originalEngine: chosenEngine,
  };
}

export async function translateBack(request: BackTranslationRequest): Promise<BackTranslation> {
  const backTranslation = await translationApi.translateBack(request);
  void useUsageStore.getState().refreshUsage();
  return backTranslation;
}
