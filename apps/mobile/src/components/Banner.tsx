import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type HueName } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  hue?: HueName;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  hue = 'orange',
  icon: Icon = TriangleAlert,
  action,
}: BannerProps) {
  const { text: color, tint } = useTheme().hues[hue];
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <Icon size={18} color={color} />
      <AppText role="alert" aria-live="polite" variant="label" style={[styles.message, { color }]}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" isCentered style={[styles.actionLabel, { color }]}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: 13, fontWeight: '500' },
  action: { maxWidth: '40%', paddingLeft: spacing.xs },
  actionLabel: { fontWeight: '700' },
});
