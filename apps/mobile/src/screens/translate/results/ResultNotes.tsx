import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import type { TranslationResult } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { getDirectionStyle } from '../../../components/LanguageText';
import { spacing, useTheme } from '../../../theme';
import { formatList } from '../../../utils/formatting';

const MAX_LISTED_TERM_COUNT = 5;

function describeUnappliedTerms(terms: readonly string[]): string {
  const listedTerms = terms.slice(0, MAX_LISTED_TERM_COUNT).map((term) => `“${term}”`);
  const otherCount = terms.length - listedTerms.length;
  return `Your glossary wasn’t applied to ${formatList(otherCount > 0 ? [...listedTerms, `${otherCount} more`] : listedTerms)}.`;
}

export function ResultNotes({ result }: { result: TranslationResult }) {
  const { targetLang, pronunciation, unappliedOptions, unappliedTerms } = result;
  const { textAlign } = getDirectionStyle(targetLang);
  return (
    <>
      {Boolean(pronunciation) && (
        <AppText selectable color="secondaryText" style={[styles.pronunciation, { textAlign }]}>
          {pronunciation}
        </AppText>
      )}
      {unappliedOptions.length > 0 && (
        <Note message={`This engine can’t apply your ${unappliedOptions.join(' or ')}.`} />
      )}
      {unappliedTerms.length > 0 && <Note message={describeUnappliedTerms(unappliedTerms)} />}
    </>
  );
}

function Note({ message }: { message: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <Info size={14} color={colors.warning} style={styles.icon} />
      <AppText variant="secondary" color="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pronunciation: { marginTop: 2 },
  note: { flexDirection: 'row', gap: 6, marginTop: spacing.sm },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
