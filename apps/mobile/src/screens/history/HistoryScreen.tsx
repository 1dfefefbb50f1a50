import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { TranslationJob } from '../../api/types';
import { useScreenPadding } from '../../components/ScrollScreen';
import type { HistoryEntry } from '../../stores/historyStore';
import { onUserDataCleared } from '../../stores/sessionStore';
import { useSyncStore } from '../../stores/syncStore';
import { spacing } from '../../theme';
import { EntryMenu } from './EntryMenu';
import { HistoryCard } from './HistoryCard';
import { HistoryFilters } from './HistoryFilters';
import { HistoryHeaderActions } from './HistoryHeaderActions';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { SyncNotice } from './SyncNotice';
import { TimelineRow } from './TimelineRow';
import { useHistoryEntries, type HistoryFilter } from './useHistoryEntries';
import { useHistorySummary } from './useHistorySummary';

const NO_FILTER: HistoryFilter = { searchText: '', favouritesOnly: false };

function usePullToSync() {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await useSyncStore.getState().syncNow();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

export function HistoryScreen() {
  const refreshProps = usePullToSync();
  const padding = useScreenPadding();
  const listRef = useRef<FlatList<HistoryEntry>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const [menu, setMenu] = useState<{ job: TranslationJob; visible: boolean } | null>(null);
  const { list, hasFailed, reloadEntries, loadNextPage } = useHistoryEntries(filter);
  const summary = useHistorySummary();
  const openMenu = useCallback((job: TranslationJob) => setMenu({ job, visible: true }), []);
  const isHistoryEmpty =
    list?.entries.length === 0 && !list.filter.searchText && !list.filter.favouritesOnly;

  useScrollToTop(listRef);
  useEffect(() => onUserDataCleared(() => setFilter(NO_FILTER)), []);

  return (
    <>
      <FlatList
        ref={listRef}
        testID="history-list"
        data={list?.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <TimelineRow
            timestamp={item.data.createdAt}
            previousTimestamp={list?.entries[index - 1]?.data.createdAt}
          >
            <HistoryCard
              entry={item}
              searchText={list?.filter.searchText ?? ''}
              onLongPress={openMenu}
            />
          </TimelineRow>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isHistoryEmpty && <HistoryFilters filter={filter} onChange={setFilter} />}
            <SyncNotice guestJobCount={summary.guestJobCount} />
          </View>
        }
        ListEmptyComponent={
          <HistoryPlaceholder filter={list?.filter} hasFailed={hasFailed} onRetry={reloadEntries} />
        }
        {...refreshProps}
        onEndReached={loadNextPage}
        windowSize={7}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
      <HistoryHeaderActions summary={summary} favouritesOnly={filter.favouritesOnly} />
      {menu && <EntryMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingBottom: spacing.sm },
});
