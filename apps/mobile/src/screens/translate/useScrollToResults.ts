import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** The first card starts at most this fraction of the window's height below the header. */
const MAX_RESULTS_OFFSET_FRACTION = 0.4;

/** Brings the first card into view once per job. A press on the active tab scrolls to the top. */
export function useScrollToResults(jobId: string | undefined) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrolledJobId = useRef(jobId);
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  useScrollToTop(scrollViewRef);

  function measureResults({ nativeEvent }: LayoutChangeEvent): void {
    if (scrolledJobId.current === jobId) return;
    scrolledJobId.current = jobId;
    const y = Math.max(0, nativeEvent.layout.y - height * MAX_RESULTS_OFFSET_FRACTION);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return { scrollViewRef, measureResults };
}
