import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { getLanguageHue, iconSize, radius, spacing, useTheme, type HueName } from '../theme';
import { getLanguageName } from '../utils/languages';
import { AppText } from './AppText';

const SPIN_ANIMATION = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: 900,
  animationTimingFunction: 'linear',
  animationIterationCount: 'infinite',
} as const;

interface BadgeProps {
  label: string;
  hue?: HueName;
  icon?: LucideIcon;
  isIconSpinning?: boolean;
}

export function Badge({ label, hue = 'grey', icon: Icon, isIconSpinning = false }: BadgeProps) {
  const { text: color, tint } = useTheme().hues[hue];
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && (
        <Animated.View style={isIconSpinning && !isMotionReduced && SPIN_ANIMATION}>
          <Icon size={iconSize.badge} color={color} />
        </Animated.View>
      )}
      <AppText variant="badge" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

/** A wrapping row with one badge per language. */
export function LanguageBadges({ codes }: { codes: readonly string[] }) {
  return (
    <View style={styles.row}>
      {codes.map((code) => (
        <Badge key={code} label={getLanguageName(code)} hue={getLanguageHue(code)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
