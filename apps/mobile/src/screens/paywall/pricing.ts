import type { BillingPlan } from '../../services/billing/types';

const MONTHS_PER_YEAR = 12;

export const PERIOD_WORDS = {
  monthly: { label: 'Monthly', noun: 'month' },
  yearly: { label: 'Yearly', noun: 'year' },
} as const;

/** Uses the device's locale, as the app store's payment sheet does. */
export function formatPrice(price: number, currencyCode: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode }).format(
    price,
  );
}

export function getMonthlyPrice({ period, price }: BillingPlan): number {
  return period === 'yearly' ? price / MONTHS_PER_YEAR : price;
}

/** Returns the saving against the monthly plan, rounded down, or 0 without a monthly plan. */
export function getSavingPercent(plan: BillingPlan, plans: BillingPlan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'monthly');
  return monthlyPlan ? Math.floor((1 - getMonthlyPrice(plan) / monthlyPlan.price) * 100) : 0;
}
