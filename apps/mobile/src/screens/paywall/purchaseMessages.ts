import type { PurchaseOutcome } from '../../stores/purchaseStore';
import { showToast, type Toast } from '../../stores/toastStore';

const OUTCOME_TOASTS: Record<PurchaseOutcome, Toast | null> = {
  activated: { kind: 'success', message: 'Welcome to Tutti Premium' },
  cancelled: null,
  payment_failed: {
    kind: 'error',
    message: 'The payment didn’t go through. Check your payment method and try again.',
  },
  nothing_to_restore: { kind: 'info', message: 'There’s no active subscription to restore.' },
  store_unreachable: {
    kind: 'error',
    message: 'Can’t reach the app store. Try again in a moment.',
  },
  owned_by_other_account: {
    kind: 'error',
    message: 'That subscription belongs to another Tutti account. Sign in with that address.',
  },
  unconfirmed: {
    kind: 'error',
    message: 'We couldn’t confirm your subscription. Restore it in a moment.',
  },
};

export function showPurchaseOutcome(outcome: PurchaseOutcome): void {
  const toast = OUTCOME_TOASTS[outcome];
  if (toast) showToast(toast.message, { kind: toast.kind });
}
