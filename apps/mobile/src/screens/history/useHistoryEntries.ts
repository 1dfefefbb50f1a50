import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useHistoryStore, type HistoryEntry } from '../../stores/historyStore';
import { onForeground } from '../../utils/appState';

export const HISTORY_PAGE_SIZE = 30;

export interface HistoryFilter {
  searchText: string;
  favouritesOnly: boolean;
}

interface LoadedList {
  filter: HistoryFilter;
  entries: HistoryEntry[];
  hasMore: boolean;
}

/** Loads History a page at a time, and reloads the loaded range whenever a job changes. */
export function useHistoryEntries(filter: HistoryFilter) {
  const { changeCount, listEntries } = useHistoryStore();
  const [list, setList] = useState<LoadedList | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const runningQuery = useRef<Promise<HistoryEntry[]> | null>(null);

  /** Appends up to `limit` entries to `keptEntries`. A later call supersedes this one. */
  function loadEntries(keptEntries: HistoryEntry[], limit: number): void {
    const query = listEntries({ ...filter, limit, after: keptEntries.at(-1)?.data });
    runningQuery.current = query;

    function finishQuery(page: HistoryEntry[] | null): void {
      if (runningQuery.current !== query) return;
      runningQuery.current = null;
      setHasFailed(page === null);
      setList(
        page && { filter, entries: [...keptEntries, ...page], hasMore: page.length === limit },
      );
    }
    query.then(finishQuery, () => finishQuery(null));
  }

  function reloadEntries(): void {
    const loadedCount = list?.filter === filter ? list.entries.length : 0;
    loadEntries([], Math.max(loadedCount, HISTORY_PAGE_SIZE));
  }

  function loadNextPage(): void {
    if (list?.hasMore && !runningQuery.current) loadEntries(list.entries, HISTORY_PAGE_SIZE);
  }

  const handleChange = useEffectEvent(reloadEntries);
  useEffect(() => handleChange(), [filter, changeCount]);
  // "Today" may have become "Yesterday" while the app was in the background.
  useEffect(() => onForeground(() => handleChange()), []);

  return { list, hasFailed, reloadEntries, loadNextPage };
}
