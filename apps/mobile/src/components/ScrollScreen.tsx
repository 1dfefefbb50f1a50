import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ComponentProps } from 'react';
import type { ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Leaves room under the focused field for its error message and the form's button. */
const KEYBOARD_OFFSET = 96;

/** Returns the padding of a screen's scrolling content, clear of the home indicator. */
export function useScreenPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + (isAboveTabBar ? 0 : insets.bottom),
  };
}

/** A screen's scrolling container, which keeps the focused field above the keyboard. */
export function ScrollScreen({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const padding = useScreenPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, { gap: spacing.md }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
