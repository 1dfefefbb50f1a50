import { apiClient } from './client';
import type {
  BackTranslation,
  BackTranslationRequest,
  TranslateRequest,
  TranslationJob,
} from './types';

const BASE_TIMEOUT_MS = 40_000;
const TIMEOUT_MS_PER_CHARACTER = 24;

/** Exceeds the server's engine and combiner timeouts, which grow with the text's length. */
function computeTimeoutMs(sourceText: string): number {
  return BASE_TIMEOUT_MS + sourceText.length * TIMEOUT_MS_PER_CHARACTER;
}

export const translationApi = {
  async translateText(request: TranslateRequest, signal?: AbortSignal): Promise<TranslationJob> {
    const config = { signal, timeout: computeTimeoutMs(request.sourceText) };
    return (await apiClient.post<TranslationJob>('/translate', request, config)).data;
  },

  async translateBack(
    request: BackTranslationRequest,
    signal?: AbortSignal,
  ): Promise<BackTranslation> {
    const config = { signal, timeout: computeTimeoutMs(request.sourceText) };
    return (await apiClient.post<BackTranslation>('/translate/back', request, config)).data;
  },
};
