import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, useTheme } from '../theme';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A placeholder for one line of loading content. */
export function Skeleton({ width = '100%', height = 16 }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius.tile, backgroundColor: colors.separator },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
