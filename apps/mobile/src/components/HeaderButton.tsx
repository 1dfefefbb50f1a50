import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { iconSize, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Keeps `label` for screen readers only. */
  isIconOnly?: boolean;
  isBold?: boolean;
  color?: ColorName;
  disabled?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  icon: Icon,
  isIconOnly = false,
  isBold = false,
  color = 'accent',
  disabled = false,
}: HeaderButtonProps) {
  const { colors } = useTheme();
  const contentColor = disabled ? 'outline' : color;
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      {Icon && <Icon size={iconSize[isIconOnly ? 'header' : 'row']} color={colors[contentColor]} />}
      {!isIconOnly && (
        <AppText
          variant="header"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={!isBold && styles.regularWeight}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  regularWeight: { fontWeight: '400' },
});
