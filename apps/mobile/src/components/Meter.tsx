import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { formatNumber } from '../utils/formatting';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface MeterProps {
  label: string;
  usedCount: number;
  limit: number;
  /** Follows the numbers, as in "3 of 5 documents". */
  unit?: string;
}

export function Meter({ label, usedCount, limit, unit = '' }: MeterProps) {
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        <AppText variant="secondary">
          {`${formatNumber(usedCount)} of ${formatNumber(limit)} ${unit}`.trim()}
        </AppText>
      </View>
      <ProgressBar
        label={label}
        percent={(usedCount / limit) * 100}
        color={usedCount >= limit ? 'dangerFill' : 'accentFill'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
