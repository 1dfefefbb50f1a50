import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGlossaryStore, type GlossaryEntry } from '../../stores/glossaryStore';
import { offerUndo } from '../../stores/undoableDeletion';
import { createThemedStyles, radius } from '../../theme';
import { formatCount } from '../../utils/formatting';
import { getLanguageName } from '../../utils/languages';
import { RuleTile } from './RuleTile';

const MAX_LISTED_TRANSLATION_COUNT = 3;

interface TermRowProps {
  entry: GlossaryEntry;
  isFirst: boolean;
  isLast: boolean;
}

function describeTranslations(translations: [string, string][]): string {
  const lines = translations
    .slice(0, MAX_LISTED_TRANSLATION_COUNT)
    .map(([code, text]) => `${getLanguageName(code)}: ${text}`);
  const remainingCount = translations.length - lines.length;
  if (remainingCount > 0) lines.push(`and ${formatCount(remainingCount, 'more language')}`);
  return lines.join('\n');
}

export const TermRow = memo(function TermRow({ entry, isFirst, isLast }: TermRowProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const deleteTerm = useGlossaryStore((state) => state.deleteTerm);
  const translations = Object.entries(entry.translations);
  const isKeptAsIs = translations.length === 0;

  return (
    <SwipeToDelete
      onPress={() => navigation.navigate('GlossaryTerm', { termId: entry.id })}
      onDelete={() => offerUndo(deleteTerm(entry.id), 'Term deleted')}
      style={[isFirst && styles.first, isLast && styles.last]}
    >
      {(rowProps) => (
        <View style={[styles.row, isFirst && styles.withoutSeparator]}>
          <ListRow
            title={entry.term}
            subtitle={isKeptAsIs ? 'Kept as it is' : describeTranslations(translations)}
            leading={<RuleTile isKeptAsIs={isKeptAsIs} />}
            hasChevron
            {...rowProps}
          />
        </View>
      )}
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  withoutSeparator: { marginTop: -StyleSheet.hairlineWidth },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
