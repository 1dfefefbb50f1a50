import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useDictationStore } from '../../stores/dictationStore';
import { createThemedStyles, radius, spacing } from '../../theme';

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 48;
const BAR_TRANSITION = { transitionProperty: 'height', transitionDuration: 120 } as const;

/** Each bar's share of the full height at the highest level. */
const BAR_GAINS = [
  0.12, 0.22, 0.38, 0.26, 0.54, 0.8, 0.46, 0.92, 0.66, 1, 0.74, 0.42, 0.82, 0.6, 0.3, 0.5, 0.36,
  0.18, 0.28, 0.12,
];

export function LevelMeter() {
  const styles = useStyles();
  const level = useDictationStore((state) => state.level);
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={styles.meter}>
      {BAR_GAINS.map((gain, index) => (
        <Animated.View
          key={index}
          style={[
            styles.bar,
            { height: BAR_WIDTH + (MAX_BAR_HEIGHT - BAR_WIDTH) * gain * level },
            !isMotionReduced && BAR_TRANSITION,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { width: BAR_WIDTH, borderRadius: radius.round, backgroundColor: colors.accentFill },
}));
