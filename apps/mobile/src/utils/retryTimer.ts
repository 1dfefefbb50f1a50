const INITIAL_DELAY_MS = 1_000;

export interface RetryTimer {
  /** Schedules the next attempt, replacing one that is already scheduled. */
  schedule: () => void;
  /** Cancels the scheduled attempt and restores the initial delay. */
  reset: () => void;
}

/** Exponential backoff with jitter, so that devices don't all return at once after an outage. */
export function createRetryTimer(attempt: () => void, maxDelayMs: number): RetryTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(attempt, delayMs * (0.5 + Math.random() / 2));
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    },
    reset() {
      clearTimeout(timeoutId);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
