import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentJob, DocumentStatus } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge, LanguageBadges } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUsageStore } from '../../stores/usageStore';
import { spacing, type HueName } from '../../theme';
import { formatList, formatRelativeTime } from '../../utils/formatting';
import { getLanguageName } from '../../utils/languages';
import { describeFailure } from './documentFailures';
import { DocumentIcon } from './DocumentIcon';
import { addBreakOpportunities, formatPageCount, joinDetails } from './documentLabels';

const STATUS_BADGES: Record<DocumentStatus, { label: string; hue: HueName }> = {
  uploading: { label: 'Uploading', hue: 'grey' },
  queued: { label: 'Queued', hue: 'grey' },
  processing: { label: 'Processing', hue: 'blue' },
  done: { label: 'Done', hue: 'green' },
  failed: { label: 'Failed', hue: 'red' },
};

export const DocumentCard = memo(function DocumentCard({ document }: { document: DocumentJob }) {
  const { id, fileName, mimeType, pageCount, createdAt, status, progress, targetLangs } = document;
  const navigation = useAppNavigation();
  const plan = useUsageStore((state) => state.plan);
  const isNarrow = useIsNarrowLayout();
  const badge = STATUS_BADGES[status];
  const details = joinDetails(formatPageCount(pageCount), formatRelativeTime(createdAt));
  const failureTitle = status === 'failed' ? describeFailure(document, plan).title : null;
  const progressLabel = status === 'processing' ? `${progress}%` : null;
  const targetNames = formatList(targetLangs.map(getLanguageName));

  return (
    <Touchable
      aria-label={joinDetails(
        fileName,
        badge.label,
        progressLabel,
        failureTitle,
        `into ${targetNames}`,
        details,
      )}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: id })}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <DocumentIcon fileName={fileName} mimeType={mimeType} />
          <View style={styles.flexible}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
              {addBreakOpportunities(fileName)}
            </AppText>
            <View style={styles.details}>
              <AppText variant="secondary">{details}</AppText>
              {isNarrow && <Badge {...badge} />}
            </View>
          </View>
          {!isNarrow && <Badge {...badge} />}
        </View>
        <LanguageBadges codes={targetLangs} />
        {progressLabel !== null && (
          <View aria-hidden style={styles.row}>
            <View style={styles.flexible}>
              <ProgressBar label="Translation progress" percent={progress} />
            </View>
            <AppText variant="secondary">{progressLabel}</AppText>
          </View>
        )}
        {failureTitle !== null && (
          <AppText variant="secondary" color="danger">
            {failureTitle}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
});

export function DocumentCardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={44} height={44} />
        <View style={[styles.flexible, styles.skeletonLines]}>
          <Skeleton width="70%" height={14} />
          <Skeleton width="40%" height={12} />
        </View>
      </View>
      <Skeleton width="45%" height={20} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  name: { textAlign: 'left' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  skeletonLines: { gap: spacing.sm },
});
