import { useState } from 'react';

import { ApiError } from '../../api/errors';
import { useLimitHandler } from '../../hooks/useLimitHandler';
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
      if (error instanceof ApiError && error.limitName) handleLimit(error.limitName);
      else onError(error);
    }
    setIsPending(false);
  }

  return [runAction, isPending];
}
