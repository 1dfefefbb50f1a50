import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Tooltip } from '../../components/Tooltip';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, iconSize, MIN_TOUCH_SIZE, radius, useTheme } from '../../theme';

interface UnsupportedButtonProps {
  icon: LucideIcon;
  label: string;
  reason: string;
  isTinted?: boolean;
}

/** A disabled icon button that shows its reason in a tooltip when it is tapped. */
export function UnsupportedButton({ icon: Icon, label, reason, isTinted }: UnsupportedButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isTooltipVisible, setIsTooltipVisible] = useState(false);

  return (
    <Tooltip visible={isTooltipVisible} message={reason} onClose={() => setIsTooltipVisible(false)}>
      <Touchable
        aria-label={label}
        aria-disabled
        accessibilityHint={reason}
        onPress={() => setIsTooltipVisible(true)}
      >
        {/* Android delivers touches only to the children of a view with aria-disabled. */}
        <View collapsable={false} style={[styles.circle, isTinted && styles.tinted]}>
          <Icon size={iconSize.row} color={colors.outline} />
        </View>
      </Touchable>
    </Tooltip>
  );
}

const useStyles = createThemedStyles(({ hues }) => ({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  tinted: { backgroundColor: hues.grey.tint },
}));
