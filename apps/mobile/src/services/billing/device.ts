import type { Billing } from './types';

/** Offers no plans, because the app has no store-billing adapter. */
export const deviceBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: (planId) => Promise.reject(new Error(`planId=${planId} is not on sale`)),
  restore: () => Promise.resolve(null),
};
