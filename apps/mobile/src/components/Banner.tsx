import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { radius, spacing, useTheme, type HueName } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  hue?: HueName;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Has the screen reader speak `message`. Defaults to true for the red hue. */
  isAnnounced?: boolean;
}

export function Banner({
  message,
  hue = 'orange',
  icon: Icon = TriangleAlert,
  action,
  isAnnounced = hue === 'red',
}: BannerProps) {
  const { text: color, tint } = useTheme().hues[hue];
  const isStacked = useHasLargeText();
  useAnnouncement(isAnnounced ? message : null);

  return (
    <View style={[styles.banner, !isStacked && styles.row, { backgroundColor: tint }]}>
      <View style={[styles.row, !isStacked && styles.flexible]}>
        <Icon size={18} color={color} />
        <AppText role="alert" variant="label" style={[styles.message, { color }]}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={isStacked ? styles.stackedAction : styles.action}
        >
          <AppText variant="label" isCentered style={[styles.actionLabel, { color }]}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
  message: { flex: 1, paddingVertical: 13, fontWeight: '500' },
  action: { maxWidth: '40%', paddingLeft: spacing.xs },
  stackedAction: { alignSelf: 'flex-end', marginTop: -spacing.md, marginBottom: spacing.sm },
  actionLabel: { fontWeight: '700' },
});
