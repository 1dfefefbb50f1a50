import { Keyboard } from 'react-native';

import { ApiError } from '../../api/errors';
import { useLimitHandler } from '../../hooks/useLimitHandler';
import { useComposerStore } from '../../stores/composerStore';
import { isResend, useTranslationStore } from '../../stores/translationStore';
import { selectRemainingCharacterCount, useUsageStore } from '../../stores/usageStore';
import { findExceededLimit } from '../../utils/jobLimits';

/** Sends jobs, and handles a plan limit that either the app or the server finds. */
export function useJobActions() {
  const handleLimit = useLimitHandler();

  function handleRefusal(): void {
    const { requestError } = useTranslationStore.getState();
    if (requestError instanceof ApiError && requestError.limitName)
      handleLimit(requestError.limitName);
  }

  async function translateInput(): Promise<void> {
    Keyboard.dismiss();
    const input = useComposerStore.getState();
    const usage = useUsageStore.getState();
    const remainingCount = isResend(input) ? Infinity : selectRemainingCharacterCount(usage);
    const exceededLimit = findExceededLimit(input, usage.limits, remainingCount);
    if (exceededLimit) return handleLimit(exceededLimit);
    await useTranslationStore.getState().translateInput();
    handleRefusal();
  }

  async function retryJob(): Promise<void> {
    await useTranslationStore.getState().retryJob();
    handleRefusal();
  }

  return { translateInput, retryJob };
}
