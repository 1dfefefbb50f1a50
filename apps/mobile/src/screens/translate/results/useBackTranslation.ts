import { useState } from 'react';

import type { BackTranslation, TranslationJob, TranslationResult } from '../../../api/types';
import { findLimitName, useLimitHandler } from '../../../hooks/useLimitHandler';
import { buildBackTranslationRequest, translateBack } from '../../../stores/backTranslation';

type BackTranslationState =
  | { status: 'loading' }
  | { status: 'done'; translation: BackTranslation }
  | { status: 'failed'; error: unknown };

export interface BackTranslationControls {
  /** Undefined while the panel is closed. */
  state: BackTranslationState | undefined;
  languageCode: string;
  sendRequest: () => void;
  closePanel: () => void;
}

/** Returns null when `result` can't be translated back. */
export function useBackTranslation(
  job: TranslationJob,
  result: TranslationResult,
): BackTranslationControls | null {
  const handleLimit = useLimitHandler();
  // Keyed by the card's text, which "Use this one" and Retry can change.
  const [statesByText, setStatesByText] = useState(new Map<string, BackTranslationState>());
  const [isOpen, setIsOpen] = useState(false);
  const request = buildBackTranslationRequest(job, result);
  if (!request) return null;

  const state = statesByText.get(request.sourceText);
  const setState = (nextState: BackTranslationState) =>
    setStatesByText((states) => new Map(states).set(request.sourceText, nextState));

  return {
    state: isOpen ? state : undefined,
    languageCode: request.targetLang,
    closePanel: () => setIsOpen(false),
    async sendRequest() {
      setIsOpen(true);
      if (state && state.status !== 'failed') return;
      setState({ status: 'loading' });
      try {
        setState({ status: 'done', translation: await translateBack(request) });
      } catch (error) {
        setState({ status: 'failed', error });
        const limitName = findLimitName(error);
        if (limitName) handleLimit(limitName);
      }
    },
  };
}
