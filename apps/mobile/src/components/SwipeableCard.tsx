import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { Card } from './Card';
import { SwipeToDelete } from './SwipeToDelete';

interface SwipeableCardProps extends Omit<PressableProps, 'style'> {
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeableCard({ onPress, onDelete, ...pressableProps }: SwipeableCardProps) {
  const styles = useStyles();
  return (
    <SwipeToDelete onPress={onPress} onDelete={onDelete} style={styles.container}>
      {(rowProps) => (
        <Card isPadded={false}>
          <Pressable
            role="button"
            style={({ pressed }) => [styles.content, pressed && styles.pressed]}
            {...rowProps}
            {...pressableProps}
          />
        </Card>
      )}
    </SwipeToDelete>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderRadius: radius.card, borderCurve: 'continuous' },
  content: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.pressed },
}));
