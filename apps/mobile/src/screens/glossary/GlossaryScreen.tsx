import BookA from 'lucide-react-native/icons/book-a';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { SectionTitle } from '../../components/ListSection';
import { NoMatches } from '../../components/NoMatches';
import { ScrollScreen, useScreenPadding } from '../../components/ScrollScreen';
import { SearchField } from '../../components/SearchField';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGlossaryStore, type GlossaryEntry } from '../../stores/glossaryStore';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatting';
import { foldForSearch } from '../../utils/searchFolding';
import { splitSearchTerms } from '../../utils/searchTerms';
import { TermRow } from './TermRow';

function useMatchingTerms(terms: GlossaryEntry[], searchText: string): GlossaryEntry[] {
  const foldedTexts = useMemo(
    () =>
      terms.map(({ term, translations }) =>
        foldForSearch([term, ...Object.values(translations)].join('\n')),
      ),
    [terms],
  );
  const words = splitSearchTerms(searchText);
  return terms.filter((_term, index) => words.every((word) => foldedTexts[index]?.includes(word)));
}

export function GlossaryScreen() {
  const navigation = useAppNavigation();
  const padding = useScreenPadding();
  const terms = useGlossaryStore((state) => state.terms);
  const [searchText, setSearchText] = useState('');
  const matches = useMatchingTerms(terms, searchText);
  const addTerm = useCallback(() => navigation.navigate('GlossaryTerm'), [navigation]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <HeaderButton label="New term" icon={Plus} isIconOnly onPress={addTerm} />,
    });
  }, [navigation, addTerm]);

  if (terms.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={BookA}
          title="Your words, your way"
          message="Keep names and brands as they are, or choose how a term is translated. It works for texts and documents."
          action={{ label: 'Add a term', onPress: addTerm }}
        />
      </ScrollScreen>
    );
  }

  return (
    <FlatList
      data={matches}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <TermRow entry={item} isFirst={index === 0} isLast={index === matches.length - 1} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField placeholder="Search terms" value={searchText} onChangeText={setSearchText} />
          {matches.length > 0 && <SectionTitle>{formatCount(matches.length, 'term')}</SectionTitle>}
        </View>
      }
      ListEmptyComponent={
        <NoMatches
          title="No matching terms"
          message="Check the spelling, or add it as a new term."
          action={{
            label: 'Add a term',
            onPress: () => navigation.navigate('GlossaryTerm', { initialTerm: searchText.trim() }),
          }}
        />
      }
      initialNumToRender={15}
      windowSize={7}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
