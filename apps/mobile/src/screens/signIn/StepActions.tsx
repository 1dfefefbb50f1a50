import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** The fields and buttons below a sign-in step's `Hero`. */
export function StepActions({ children }: { children: ReactNode }) {
  return <View style={styles.actions}>{children}</View>;
}

export const STEP_IMAGE_SIZE = 84;

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
});
