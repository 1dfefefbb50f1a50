import { format } from 'date-fns/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TranslationJob } from '../../api/types';
import { AppText } from '../../components/AppText';
import { LanguageBadges } from '../../components/Badge';
import { SwipeableCard } from '../../components/SwipeableCard';
import type { HistoryEntry } from '../../stores/historyStore';
import { useSessionStore } from '../../stores/sessionStore';
import { iconSize, spacing, typography, useTheme } from '../../theme';
import { formatList } from '../../utils/formatting';
import { getLanguageName } from '../../utils/languages';
import { splitSearchTerms } from '../../utils/searchTerms';
import { deleteEntry, openEntry } from './entryActions';
import { createExcerpt, selectPreviewResult } from './entryPreview';
import { EntryText } from './EntryText';

interface HistoryCardProps {
  entry: HistoryEntry;
  searchText: string;
  onLongPress: (job: TranslationJob) => void;
}

export const HistoryCard = memo(function HistoryCard({
  entry,
  searchText,
  onLongPress,
}: HistoryCardProps) {
  const { colors } = useTheme();
  const userId = useSessionStore((state) => state.user?.id);
  const job = entry.data;
  const searchTerms = splitSearchTerms(searchText);
  const sourceExcerpt = createExcerpt(job.sourceText, searchTerms);
  const result = selectPreviewResult(job, searchTerms);
  const resultExcerpt = createExcerpt(result?.combinedText ?? '', searchTerms);
  const time = format(job.createdAt, 'HH:mm');
  const isDeviceOnly =
    userId !== undefined && (entry.ownerId !== userId || entry.syncStatus === 'rejected');

  const labelParts = [
    sourceExcerpt,
    resultExcerpt,
    formatList(job.targetLangs.map(getLanguageName)),
    time,
    job.favourite && 'favourite',
    isDeviceOnly && 'only on this phone',
  ];

  return (
    <SwipeableCard
      testID="history-entry"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openEntry(job)}
      onLongPress={() => onLongPress(job)}
      onDelete={() => deleteEntry(job)}
    >
      <View style={styles.titleRow}>
        <EntryText
          languageCode={job.detectedLang ?? job.sourceLang}
          variant="cardTitle"
          searchTerms={searchTerms}
          style={styles.title}
        >
          {sourceExcerpt}
        </EntryText>
        <View style={styles.status}>
          {isDeviceOnly && <CloudOff size={iconSize.chip} color={colors.outline} />}
          {job.favourite && <Star size={iconSize.chip} color={colors.star} fill={colors.star} />}
          <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
            {time}
          </AppText>
        </View>
      </View>
      {result && (
        <EntryText
          languageCode={result.targetLang}
          color="secondaryText"
          searchTerms={searchTerms}
          style={styles.translation}
        >
          {resultExcerpt}
        </EntryText>
      )}
      <LanguageBadges codes={job.targetLangs} />
    </SwipeableCard>
  );
});

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  status: {
    minHeight: typography.cardTitle.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  translation: { marginTop: -2 },
});
