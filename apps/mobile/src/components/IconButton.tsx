import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { iconSize, radius, useTheme, type ColorName } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  /** Draws a tinted circle behind the icon. */
  isTinted?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  isTinted = false,
  color = isTinted ? 'accent' : 'secondaryText',
  size = iconSize.row,
  isFilled = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors, hues } = useTheme();
  const iconColor = colors[touchableProps.disabled ? 'outline' : color];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isTinted && { backgroundColor: hues.blue.tint }, style]}
      {...touchableProps}
    >
      <Icon size={size} color={iconColor} fill={isFilled ? iconColor : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
});
