import { create } from 'zustand';

import { accountApi } from '../api/account';
import { hasErrorCode } from '../api/errors';
import type { BillingPlan, Purchase } from '../services/billing/types';
import { getServices } from '../services/registry';
import { useSessionStore } from './sessionStore';

export type PurchaseOutcome =
  | 'activated'
  | 'cancelled'
  | 'payment_failed'
  | 'nothing_to_restore'
  | 'store_unreachable'
  | 'owned_by_other_account'
  /** The store has the subscription, but the server has not recorded it. */
  | 'unconfirmed';

interface PurchaseState {
  plans: BillingPlan[];
  plansStatus: 'loading' | 'loaded' | 'failed';
  activity: 'purchasing' | 'restoring' | null;
  loadPlans: () => Promise<void>;
  purchasePlan: (planId: string) => Promise<PurchaseOutcome>;
  restorePurchase: () => Promise<PurchaseOutcome>;
}

async function activatePurchase({ receipt }: Purchase): Promise<PurchaseOutcome> {
  try {
    const account = await accountApi.recordPurchase(receipt);
    useSessionStore.getState().setUser(account);
    return account.plan === 'premium' ? 'activated' : 'nothing_to_restore';
  } catch (error) {
    return hasErrorCode(error, 'purchase_in_use') ? 'owned_by_other_account' : 'unconfirmed';
  }
}

/** No action of this store rejects. */
export const usePurchaseStore = create<PurchaseState>()((set) => ({
  plans: [],
  plansStatus: 'loading',
  activity: null,

  async loadPlans() {
    set({ plansStatus: 'loading' });
    try {
      set({ plans: await getServices().billing.getPlans(), plansStatus: 'loaded' });
    } catch {
      set({ plansStatus: 'failed' });
    }
  },

  async purchasePlan(planId) {
    set({ activity: 'purchasing' });
    try {
      const purchase = await getServices().billing.purchase(planId);
      return purchase ? await activatePurchase(purchase) : 'cancelled';
    } catch {
      return 'payment_failed';
    } finally {
      set({ activity: null });
    }
  },

  async restorePurchase() {
    set({ activity: 'restoring' });
    try {
      const purchase = await getServices().billing.restore();
      return purchase ? await activatePurchase(purchase) : 'nothing_to_restore';
    } catch {
      return 'store_unreachable';
    } finally {
      set({ activity: null });
    }
  },
}));
