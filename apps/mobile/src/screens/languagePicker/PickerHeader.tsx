import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '../../components/HeaderButton';
import { SearchField } from '../../components/SearchField';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

interface PickerHeaderProps {
  title: string;
  query: string;
  onChangeQuery: (query: string) => void;
  onDone?: () => void;
  children?: ReactNode;
}

/** Sets the navigation header, and renders the part of a picker that does not scroll. */
export function PickerHeader({ title, query, onChangeQuery, onDone, children }: PickerHeaderProps) {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: () => <HeaderButton label="Cancel" onPress={() => navigation.goBack()} />,
      headerRight: onDone && (() => <HeaderButton label="Done" isBold onPress={onDone} />),
    });
  }, [navigation, title, onDone]);

  return (
    <View style={styles.header}>
      <SearchField placeholder="Search languages" value={query} onChangeText={onChangeQuery} />
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
