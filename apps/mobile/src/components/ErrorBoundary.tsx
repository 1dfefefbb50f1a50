import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { reportCrash } from '../stores/crashReportStore';
import { useTranslationStore } from '../stores/translationStore';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  hasCrashed: boolean;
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
    return (
      <RecoveryScreen
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your history and the text you were translating are still on this phone."
        action={{ label: 'Restart Tutti', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
