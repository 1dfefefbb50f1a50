import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { createThemedStyles, iconSize, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';

export interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** The colour of the title and icon. */
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button, which has a check mark when true. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  color,
  leading,
  trailing,
  hasChevron = false,
  isSelected,
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      {Icon && <Icon size={iconSize.row} color={colors[color ?? 'secondaryText']} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <View style={styles.titles}>
            <AppText variant="row" color={color} style={styles.leftAligned}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="secondary" style={styles.leftAligned}>
                {subtitle}
              </AppText>
            )}
          </View>
          {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
        </View>
        {trailing}
        {isSelected && <Check size={iconSize.row} color={colors.accent} />}
        {hasChevron && <ChevronRight size={18} color={colors.outline} />}
      </View>
    </>
  );

  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.5 },
  body: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 7,
  },
  titles: { maxWidth: '100%' },
  leftAligned: { textAlign: 'left' },
}));
