import DatabaseZap from 'lucide-react-native/icons/database-zap';

import { useTheme } from '../theme';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

export function StartupFailure({ onRetry }: { onRetry: () => void }) {
  const { colors } = useTheme();
  return (
    <ScrollScreen style={{ backgroundColor: colors.page }}>
      <EmptyState
        icon={DatabaseZap}
        hue="orange"
        title="Tutti couldn’t open your data"
        message="Nothing has been deleted. Check that your phone has some free storage, then try again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
