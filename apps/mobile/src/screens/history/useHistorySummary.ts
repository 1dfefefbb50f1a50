import { useEffect, useState } from 'react';

import { useHistoryStore } from '../../stores/historyStore';
import { useSyncStore } from '../../stores/syncStore';

const EMPTY_SUMMARY = {
  hasEntries: false,
  hasFavourites: false,
  guestJobCount: 0,
};

export type HistorySummary = typeof EMPTY_SUMMARY;

async function loadSummary(): Promise<HistorySummary> {
  const { listEntries } = useHistoryStore.getState();
  const [entries, favourites, guestCounts] = await Promise.all([
    listEntries({ limit: 1 }),
    listEntries({ limit: 1, favouritesOnly: true }),
    useSyncStore.getState().countGuestRecords(),
  ]);
  return {
    hasEntries: entries.length > 0,
    hasFavourites: favourites.length > 0,
    guestJobCount: guestCounts.jobCount,
  };
}

/** Describes the whole history, whatever filter the list has. */
export function useHistorySummary(): HistorySummary {
  const changeCount = useHistoryStore((state) => state.changeCount);
  const [summary, setSummary] = useState(EMPTY_SUMMARY);

  useEffect(() => {
    let isCurrent = true;
    void loadSummary()
      // The list reads the same table and shows the error.
      .catch(() => EMPTY_SUMMARY)
      .then((loadedSummary) => isCurrent && setSummary(loadedSummary));
    return () => {
      isCurrent = false;
    };
  }, [changeCount]);

  return summary;
}
