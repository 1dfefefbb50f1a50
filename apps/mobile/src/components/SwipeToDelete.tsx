import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, iconSize, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SwipeableRowProps = Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeToDeleteProps {
  onPress: () => void;
  onDelete: () => void;
  style?: StyleProp<ViewStyle>;
  /** Renders an opaque pressable row with `rowProps`. */
  children: (rowProps: SwipeableRowProps) => ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

let openRow: SwipeableMethods | null = null;

function closeOtherRow(row: SwipeableMethods | null): void {
  if (openRow !== row) openRow?.close();
  openRow = row;
}

/** Reveals a Delete button on a swipe to the left. Screen readers get an action instead. */
export function SwipeToDelete({ onPress, onDelete, style, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const rowRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Swipeable
      ref={rowRef}
      containerStyle={[style, isOpen && styles.openContainer]}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => {
        closeOtherRow(rowRef.current);
        setIsOpen(true);
      }}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isOpen}
          disabled={!isOpen}
          onPress={onDelete}
          style={[styles.button, !isOpen && styles.hidden]}
        >
          <Trash size={iconSize.row} color={colors.onFill} />
          <AppText variant="label" color="onFill">
            Delete
          </AppText>
        </Touchable>
      )}
    >
      {children({
        // A tap on an open row only closes it.
        onPress: () => !isOpen && onPress(),
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: ({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(),
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  openContainer: { backgroundColor: colors.dangerFill },
  button: { minWidth: 80, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  hidden: { opacity: 0 },
}));
