import { useState } from 'react';

import { findLimitName, useLimitHandler } from '../../hooks/useLimitHandler';
import { showErrorToast } from '../../stores/toastStore';

/**
 * Returns a function that runs `action`, and whether it is pending. A plan limit goes to the limit
 * handler, and any other failure to `onError`.
 */
export function useDocumentAction(
  action: () => Promise<void>,
  onError: (error: unknown) => void = showErrorToast,
): [runAction: () => Promise<void>, isPending: boolean] {
  const handleLimit = useLimitHandler();
  const [isPending, setIsPending] = useState(false);

  async function runAction(): Promise<void> {
    setIsPending(true);
    try {
      await action();
    } catch (error) {
      const limitName = findLimitName(error);
      if (limitName) handleLimit(limitName);
      else onError(error);
    }
    setIsPending(false);
  }

  return [runAction, isPending];
}
