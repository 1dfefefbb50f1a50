import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  radius,
  useTheme,
  type ColorName,
} from '../theme';

interface ProgressBarProps {
  label: string;
  /** Clamped to 0–100. */
  percent: number;
  color?: ColorName;
}

export function ProgressBar({ label, percent, color = 'accentFill' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const clampedPercent = Math.min(100, Math.max(0, Math.ceil(percent)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clampedPercent}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.bar,
          {
            width: `${clampedPercent}%`,
            backgroundColor: colors[color],
            transitionProperty: 'width',
            transitionDuration: ANIMATION_DURATION_MS,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radius.round },
}));
