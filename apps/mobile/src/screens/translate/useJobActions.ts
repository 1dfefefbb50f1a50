import { Keyboard } from 'react-native';

import { findLimitName, useLimitHandler } from '../../hooks/useLimitHandler';
import { useComposerStore } from '../../stores/composerStore';
import { isResend, useTranslationStore } from '../../stores/translationStore';
import { selectRemainingCharacterCount, useUsageStore } from '../../stores/usageStore';
import { findExceededLimit } from '../../utils/jobLimits';

/** Sends jobs, and handles a plan limit that either the app or the server finds. */
export function useJobActions() {
  const handleLimit = useLimitHandler();

  async function handleRefusal(request: Promise<void>): Promise<void> {
    const jobId = useTranslationStore.getState().job?.id;
    await request;
    const { job, requestError } = useTranslationStore.getState();
    const limitName = findLimitName(requestError);
    if (limitName && job?.id === jobId) handleLimit(limitName);
  }

  async function translateInput(): Promise<void> {
    Keyboard.dismiss();
    const input = useComposerStore.getState();
    const usage = useUsageStore.getState();
    const remainingCount = isResend(input) ? Infinity : selectRemainingCharacterCount(usage);
    const exceededLimit = findExceededLimit(input, usage.limits, remainingCount);
    if (exceededLimit) return handleLimit(exceededLimit);
    await handleRefusal(useTranslationStore.getState().translateInput());
  }

  return {
    translateInput,
    retryJob: () => handleRefusal(useTranslationStore.getState().retryJob()),
  };
}
