import { ActivityIndicator, View } from 'react-native';

import { useTheme, type ColorName } from '../theme';

interface SpinnerProps {
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
  color?: ColorName;
}

export function Spinner({ label, color = 'secondaryText' }: SpinnerProps) {
  const { colors } = useTheme();
  // The native ActivityIndicator ignores aria-* props.
  return (
    <View accessible={Boolean(label)} aria-hidden={!label} role="progressbar" aria-label={label}>
      <ActivityIndicator aria-hidden importantForAccessibility="no" color={colors[color]} />
    </View>
  );
}
