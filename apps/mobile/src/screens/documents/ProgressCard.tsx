import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ProgressCardProps {
  /** The progress bar's accessibility label. */
  label: string;
  percent: number;
  /** Defaults to the percentage. */
  headline?: string;
  caption: string;
}

export function ProgressCard({ label, percent, headline, caption }: ProgressCardProps) {
  useAnnouncement(caption);
  return (
    <Card style={styles.card}>
      <AppText
        color="accent"
        isCentered
        style={[styles.percent, headline !== undefined && styles.headline]}
      >
        {headline ?? `${percent}%`}
      </AppText>
      <ProgressBar label={label} percent={percent} />
      <AppText color="secondaryText" isCentered>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 20 },
  percent: { fontSize: 44, lineHeight: 50, fontWeight: '700', fontVariant: ['tabular-nums'] },
  headline: { fontSize: 30 },
});
