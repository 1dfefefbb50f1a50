import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createEmitter } from '../utils/emitter';
import { useDictationStore } from './dictationStore';
import { createPersistOptions } from './persistence';
import { useUsageStore } from './usageStore';

const JOBS_PER_INTERSTITIAL = 5;

interface AdState {
  jobCountSinceInterstitial: number;
}

export const useAdStore = create<AdState>()(
  persist(() => ({ jobCountSinceInterstitial: 0 }), createPersistOptions('ads')),
);

const interstitialDue = createEmitter();

/** An interstitial that the listener does not show is due again after the next job. */
export const onInterstitialDue = interstitialDue.subscribe;

export function recordFinishedJob(): void {
  if (!useUsageStore.getState().limits.showsAds) return;
  const jobCount = useAdStore.getState().jobCountSinceInterstitial + 1;
  useAdStore.setState({ jobCountSinceInterstitial: jobCount });
  if (jobCount >= JOBS_PER_INTERSTITIAL && !useDictationStore.getState().isOpen) {
    interstitialDue.emit();
  }
}

export function recordInterstitial(): void {
  useAdStore.setState({ jobCountSinceInterstitial: 0 });
}
