import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorName } from '../theme';

interface SpinnerProps {
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
  color?: ColorName;
}

export function Spinner({ label, color = 'secondaryText' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={colors[color]} />;
}
