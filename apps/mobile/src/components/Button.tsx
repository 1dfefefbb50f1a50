import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme, type ColorName, type Theme } from '../theme';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Fully round and 44 high, for use inside a row. */
  isCompact?: boolean;
  isLoading?: boolean;
}

function getButtonColors(
  { colors, hues }: Theme,
  variant: ButtonVariant | 'disabled',
): { backgroundColor?: string; color: ColorName } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.accentFill, color: 'onFill' };
    case 'secondary':
      return { backgroundColor: hues.blue.tint, color: 'accent' };
    case 'destructive':
      return { backgroundColor: hues.red.tint, color: 'danger' };
    case 'plain':
      return { color: 'accent' };
    case 'disabled':
      return { backgroundColor: colors.fill, color: 'secondaryText' };
  }
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const theme = useTheme();
  const { backgroundColor, color } = getButtonColors(theme, disabled ? 'disabled' : variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[isCompact ? styles.compact : styles.regular, { backgroundColor }, style]}
      {...touchableProps}
    >
      {/* If collapsable, an opacity change reparents views, which can crash a closing Android screen. */}
      <View collapsable={false} style={[styles.content, isLoading && styles.hidden]}>
        {Icon && <Icon size={18} color={theme.colors[color]} />}
        <AppText variant="cardTitle" color={color} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  regular: {
    minHeight: 50,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { paddingHorizontal: 18, paddingVertical: spacing.xs, borderRadius: radius.round },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
