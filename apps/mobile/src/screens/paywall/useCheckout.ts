import { useCallback, useState } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePurchaseStore, type PurchaseOutcome } from '../../stores/purchaseStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showPurchaseOutcome } from './purchaseMessages';

/** Sends a guest to sign in first, and closes the Paywall once Premium is active. */
export function useCheckout() {
  const navigation = useAppNavigation();
  const purchasePlan = usePurchaseStore((state) => state.purchasePlan);
  const restorePurchase = usePurchaseStore((state) => state.restorePurchase);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);

  const runCheckout = useCallback(
    async (startTransaction: () => Promise<PurchaseOutcome>) => {
      if (!useSessionStore.getState().user) {
        navigation.navigate('SignIn');
        return;
      }
      const outcome = await startTransaction();
      showPurchaseOutcome(outcome);
      if (outcome !== 'store_unreachable') setIsUnconfirmed(outcome === 'unconfirmed');
      if (outcome === 'activated' && navigation.isFocused()) navigation.goBack();
    },
    [navigation],
  );

  return {
    isUnconfirmed,
    subscribeToPlan: (planId: string) => runCheckout(() => purchasePlan(planId)),
    restoreSubscription: useCallback(
      () => runCheckout(restorePurchase),
      [runCheckout, restorePurchase],
    ),
  };
}
