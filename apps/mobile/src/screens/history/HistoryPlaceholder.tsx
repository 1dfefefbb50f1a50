import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NoMatches } from '../../components/NoMatches';
import { Skeleton } from '../../components/Skeleton';
import { openTab } from '../../navigation/navigationRef';
import { useSyncStore } from '../../stores/syncStore';
import { spacing } from '../../theme';
import type { HistoryFilter } from './useHistoryEntries';

interface HistoryPlaceholderProps {
  /** The filter that matched nothing. Absent while the first page loads. */
  filter?: HistoryFilter;
  hasFailed: boolean;
  onRetry: () => void;
}

function LoadingCards() {
  return (
    <View accessible role="progressbar" aria-label="Loading history" style={{ gap: spacing.md }}>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={{ gap: spacing.md }}>
          <Skeleton width="70%" />
          <Skeleton width="85%" height={12} />
          <Skeleton width="40%" />
        </Card>
      ))}
    </View>
  );
}

/** What the list shows while it has no entries. */
export function HistoryPlaceholder({ filter, hasFailed, onRetry }: HistoryPlaceholderProps) {
  const isFirstSync = useSyncStore((state) => state.status === 'syncing' && !state.lastSyncedAt);

  if (hasFailed) {
    return (
      <EmptyState
        icon={TriangleAlert}
        hue="orange"
        title="Couldn’t open your history"
        message="Nothing has been deleted. If this keeps happening, restart Tutti."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (!filter || isFirstSync) return <LoadingCards />;
  if (filter.searchText.trim()) {
    const message = filter.favouritesOnly
      ? 'Try another word, or choose All to search beyond your favourites.'
      : 'Try another word, from the text or from any of its translations.';
    return <NoMatches title="No matches" message={message} />;
  }
  if (filter.favouritesOnly) {
    return (
      <EmptyState
        icon={Star}
        hue="orange"
        title="No favourites yet"
        message="Tap the star on a translation to keep it here, ready for when you’re offline."
      />
    );
  }
  return (
    <EmptyState
      icon={RotateCcwClock}
      title="No translations yet"
      message="Everything you translate is kept here, and opens without a connection."
      action={{ label: 'Start translating', onPress: () => openTab('Translate') }}
    />
  );
}
