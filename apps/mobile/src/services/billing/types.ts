export type BillingPeriod = 'monthly' | 'yearly';

export interface BillingPlan {
  id: string;
  period: BillingPeriod;
  /** The price per period, in the currency's major unit. */
  price: number;
  /** An ISO 4217 code. */
  currencyCode: string;
}

export interface Purchase {
  plan: 'premium';
  expiresAt: string;
  /** Opaque proof of purchase. The server records the plan only after verifying it. */
  receipt: string;
}

export interface Billing {
  /** Resolves to an empty list when no subscription is on sale. */
  getPlans(): Promise<BillingPlan[]>;
  /** Resolves to null when the user cancels, and rejects when the payment fails. */
  purchase(planId: string): Promise<Purchase | null>;
  /** Resolves to null when the store account has no active subscription. */
  restore(): Promise<Purchase | null>;
}
