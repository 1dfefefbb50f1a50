import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { ApiError } from '../api/errors';
import type { LimitName } from '../api/types';
import type { PaywallReason } from '../navigation/types';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { showToast } from '../stores/toastStore';
import { useUsageStore } from '../stores/usageStore';
import { getLimitMessage } from '../utils/errorMessages';

/** Returns the plan limit for which the server refused a request, or null for any other error. */
export function findLimitName(error: unknown): LimitName | null {
  return error instanceof ApiError ? error.limitName : null;
}

/** Returns the handler of a plan limit: the Paywall on the free plan, a message on Premium. */
export function useLimitHandler(): (reason: PaywallReason) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (reason) => {
      const { plan, limits } = useUsageStore.getState();
      if (plan === 'premium') return showToast(getLimitMessage(reason, limits));
      Keyboard.dismiss();
      navigation.navigate('Paywall', { reason });
    },
    [navigation],
  );
}
