import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { subscribeToEvent } from '../api/events';
import { planLimits } from '../api/generated/catalog';
import type { EngineName, Plan, PlanLimits, Usage } from '../api/types';
import { usageApi } from '../api/usage';
import { onForeground } from '../utils/appState';
import { combineCleanups } from '../utils/cleanups';
import { onReconnect } from './networkStore';
import { useSessionStore } from './sessionStore';

const CACHE_KEY = 'tutti.usage';
// setTimeout overflows at about 24 days, so a later expiry is reached in several steps.
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

type Subscription = Pick<Usage, 'plan' | 'planExpiresAt'>;

interface CachedUsage {
  userId?: string;
  usage: Usage;
}

interface UsageState {
  /** The plan in effect now: free from `planExpiresAt` on, also while offline. */
  plan: Plan;
  limits: PlanLimits;
  /** The server's latest answer for this user. */
  usage: Usage | null;
  /** Null until the server has answered once. */
  configuredEngines: EngineName[] | null;
  hasLoadFailed: boolean;
  /** Never rejects. */
  refreshUsage: () => Promise<void>;
}

let expiryTimeoutId: ReturnType<typeof setTimeout> | undefined;
let latestRequest: AbortController | undefined;

export const useUsageStore = create<UsageState>()((set) => ({
  plan: 'free',
  limits: planLimits.free,
  usage: null,
  configuredEngines: null,
  hasLoadFailed: false,

  async refreshUsage() {
    latestRequest?.abort();
    latestRequest = new AbortController();
    const { signal } = latestRequest;
    try {
      const usage = await usageApi.getUsage(signal);
      set({ usage, configuredEngines: usage.configuredEngines, hasLoadFailed: false });
      applySubscription(usage);
      const cached: CachedUsage = { userId: useSessionStore.getState().user?.id, usage };
      await AsyncStorage.setItem(CACHE_KEY, JSON.stringify(cached));
    } catch {
      if (!signal.aborted) set({ hasLoadFailed: true });
    }
  },
}));

function applySubscription(subscription: Subscription | null): void {
  const expiresAt = subscription?.planExpiresAt;
  const remainingMs = expiresAt ? Date.parse(expiresAt) - Date.now() : Infinity;
  const plan = subscription?.plan === 'premium' && remainingMs > 0 ? 'premium' : 'free';
  const { usage } = useUsageStore.getState();
  useUsageStore.setState({ plan, limits: usage?.plan === plan ? usage.limits : planLimits[plan] });

  clearTimeout(expiryTimeoutId);
  if (plan === 'premium') {
    const delayMs = Math.min(remainingMs, MAX_TIMER_DELAY_MS);
    expiryTimeoutId = setTimeout(() => applySubscription(subscription), delayMs);
  }
}

function getUsedCount({ usage }: UsageState, meter: 'chars' | 'documents'): number {
  return usage && Date.parse(usage.resetsAt) > Date.now() ? usage[meter] : 0;
}

export function selectRemainingCharacterCount(state: UsageState): number {
  return Math.max(0, state.limits.charactersPerMonth - getUsedCount(state, 'chars'));
}

export function selectRemainingDocumentCount(state: UsageState): number {
  return Math.max(0, state.limits.documentsPerMonth - getUsedCount(state, 'documents'));
}

export async function restoreUsage(): Promise<void> {
  const json = await AsyncStorage.getItem(CACHE_KEY);
  const cached = json ? (JSON.parse(json) as CachedUsage) : null;
  const usage =
    cached && cached.userId === useSessionStore.getState().user?.id ? cached.usage : null;
  useUsageStore.setState({ usage, configuredEngines: usage?.configuredEngines ?? null });
}

export function startUsageTracking(): () => void {
  const refreshUsage = () => void useUsageStore.getState().refreshUsage();
  applySubscription(useSessionStore.getState().user);
  refreshUsage();

  return combineCleanups(
    useSessionStore.subscribe(({ user }, { user: previous }) => {
      if (user?.id !== previous?.id) {
        useUsageStore.setState({ usage: null, hasLoadFailed: false });
        void AsyncStorage.removeItem(CACHE_KEY);
      } else if (user?.plan === previous?.plan && user?.planExpiresAt === previous?.planExpiresAt) {
        return;
      }
      applySubscription(user);
      refreshUsage();
    }),
    onForeground(() => {
      // Timers don't run while the app is suspended.
      applySubscription(useSessionStore.getState().user);
      refreshUsage();
    }),
    onReconnect(refreshUsage),
    subscribeToEvent('sync_changed', refreshUsage),
    () => clearTimeout(expiryTimeoutId),
    () => latestRequest?.abort(),
  );
}
