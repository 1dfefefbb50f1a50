import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  iconSize,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
  useContainerColor,
  useTheme,
} from '../theme';
import { FieldGroup } from './FieldGroup';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon: Icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = useContainerColor();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldGroup label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          styles.field,
          { backgroundColor, borderColor: backgroundColor },
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {Icon && <Icon size={iconSize.row} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontSize: typography.row.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 84, paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
}));
