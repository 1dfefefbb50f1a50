import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { reportCrash } from '../stores/crashReportStore';
import { useTranslationStore } from '../stores/translationStore';
import { createThemedStyles } from '../theme';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          hue="orange"
          title="Something went wrong"
          message="Your history and the text you were translating are still on this phone."
          action={{ label: 'Restart Tutti', onPress: onRestart }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Reports a rendering error, and offers to mount its children again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    void reportCrash(error);
    // If the open job caused the error, it would cause it again. History still has the job.
    useTranslationStore.getState().closeJob();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
