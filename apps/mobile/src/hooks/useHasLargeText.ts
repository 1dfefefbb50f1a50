import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.35;

/** True at the text sizes at which two texts no longer fit side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
