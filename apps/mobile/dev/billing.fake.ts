import type { Billing, BillingPeriod, BillingPlan, Purchase } from '../src/services/billing/types';

export type FakeBillingMode =
  'succeed' | 'cancel' | 'fail' | 'no_plans' | 'unreachable' | 'unresponsive';

export interface FakeBilling extends Billing {
  getMode(): FakeBillingMode;
  setMode(mode: FakeBillingMode): void;
  /** Leaves `restore` nothing to find. */
  clearPurchase(): void;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAY_COUNTS: Record<BillingPeriod, number> = { monthly: 30, yearly: 365 };
const PLANS: BillingPlan[] = [
  { id: 'premium_monthly', period: 'monthly', price: 7.99, currencyCode: 'USD' },
  { id: 'premium_yearly', period: 'yearly', price: 59.99, currencyCode: 'USD' },
];

/** The receipt has the format that the server's dev entry accepts. */
function createPurchase(period: BillingPeriod): Purchase {
  const purchaseId = Math.random().toString(36).slice(2);
  const expiresAt = new Date(Date.now() + PERIOD_DAY_COUNTS[period] * DAY_MS).toISOString();
  return { plan: 'premium', expiresAt, receipt: `fake-receipt:${purchaseId}:${expiresAt}` };
}

export function createFakeBilling(): FakeBilling {
  let mode: FakeBillingMode = 'succeed';
  let latestPurchase: Purchase | null = null;

  function assertStoreReachable() {
    if (mode === 'unreachable') throw new Error(`fake billing failed: mode=${mode}`);
  }

  return {
    getMode: () => mode,

    setMode(nextMode) {
      mode = nextMode;
    },

    clearPurchase() {
      latestPurchase = null;
    },

    async getPlans() {
      if (mode === 'unresponsive') await new Promise(() => {});
      assertStoreReachable();
      return mode === 'no_plans' ? [] : PLANS;
    },

    async purchase(planId) {
      if (mode === 'cancel') return null;
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan || mode !== 'succeed') {
        throw new Error(`fake purchase failed: planId=${planId}, mode=${mode}`);
      }
      latestPurchase = createPurchase(plan.period);
      return latestPurchase;
    },

    async restore() {
      assertStoreReachable();
      return latestPurchase;
    },
  };
}
