import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme';

const FADE_WIDTH = 36;
const FULL_OPACITY_WIDTH = 20;

/** Fades the right edge of its parent into the page while `hiddenWidth` of content lies past it. */
export function ScrollFade({ hiddenWidth }: { hiddenWidth: DerivedValue<number> }) {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp(hiddenWidth.get() / FULL_OPACITY_WIDTH, 0, 1),
  }));
  return (
    <Animated.View aria-hidden style={[styles.fade, opacityStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="scroll-fade">
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scroll-fade)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
});
