import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, SurfaceContext, useContainerColor } from '../theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, children, ...viewProps }: CardProps) {
  const backgroundColor = useContainerColor();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, { backgroundColor }, style]}
      {...viewProps}
    >
      <SurfaceContext value="card">{children}</SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: spacing.lg },
});
