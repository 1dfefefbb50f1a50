import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { EmptyState, type EmptyStateProps } from './EmptyState';

/** The empty state of a search. It stays at the top, clear of the keyboard. */
export function NoMatches(props: Omit<EmptyStateProps, 'icon' | 'hue'>) {
  return (
    <View>
      <EmptyState icon={SearchX} hue="grey" {...props} />
    </View>
  );
}
