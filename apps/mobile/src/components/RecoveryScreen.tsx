import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Replaces the whole app, navigation included, after a failure. */
export function RecoveryScreen(props: Omit<EmptyStateProps, 'hue'>) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState hue="orange" {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
