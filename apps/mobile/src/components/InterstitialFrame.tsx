import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { ScrollScreen } from './ScrollScreen';

interface InterstitialFrameProps {
  onClose: () => void;
  children: ReactNode;
}

/** The label and close button around a full-screen ad. */
export function InterstitialFrame({ onClose, children }: InterstitialFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Badge label="Ad" />
        <IconButton icon={X} label="Close ad" onPress={onClose} />
      </View>
      <ScrollScreen>{children}</ScrollScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
});
