import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for the `secondary` variant, else to `text`. */
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'secondaryText' : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
