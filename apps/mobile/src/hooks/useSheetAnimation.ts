import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../theme';

const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;

/** Slides a sheet in and out with `visible`, and calls `onClose` after a downward drag. */
export function useSheetAnimation(visible: boolean, onClose: () => void) {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => openFraction.set(withTiming(visible ? 1 : 0, TIMING)), [openFraction, visible]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0, TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) onClose();
    });

  return {
    dragGesture,
    measurePanel: (event: LayoutChangeEvent) => panelHeight.set(event.nativeEvent.layout.height),
    backdropStyle: useAnimatedStyle(() => ({ opacity: openFraction.get() })),
    panelStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() + dragOffset.get() }],
    })),
  };
}
