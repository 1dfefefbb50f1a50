import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import {
  iconSize,
  radius,
  spacing,
  SurfaceContext,
  useTheme,
  type Hue,
  type HueName,
} from '../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Without a hue, the chip is white on the page and grey on a card. */
  hue?: HueName;
  /** Makes the chip a radio button, which is filled when true. */
  isSelected?: boolean;
  hasDot?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

function useChipHue(hue: HueName | undefined, isSelected: boolean | undefined): Hue {
  const { colors, hues } = useTheme();
  const surface = useContext(SurfaceContext);
  if (isSelected) return { text: colors.onFill, tint: colors.accentFill };
  if (hue) return hues[hue];
  return surface === 'page' ? { text: colors.text, tint: colors.card } : hues.grey;
}

export function Chip({
  label,
  hue,
  isSelected,
  hasDot = false,
  icon: Icon,
  trailingIcon: TrailingIcon,
  style,
  ...touchableProps
}: ChipProps) {
  const { text: color, tint } = useChipHue(hue, isSelected);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.target, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, { backgroundColor: tint }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
        {Icon && <Icon size={iconSize.chip} color={color} />}
        <AppText variant="label" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={iconSize.chip} color={color} />}
      </View>
    </Touchable>
  );
}

/** A wrapping row of chips. Their touch targets provide the gap between rows. */
export function ChipRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

export const CHIP_GAP = 6;

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 2 },
  disabled: { opacity: 0.5 },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: CHIP_GAP },
});
