import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CHIP_GAP } from '../../components/Chip';
import { LanguageChip } from '../../components/LanguageChip';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { formatCount } from '../../utils/formatting';
import { getLanguageName } from '../../utils/languages';

interface SelectedLanguagesProps {
  codes: readonly string[];
  maxCount: number;
  onRemove: (code: string) => void;
}

/** Has one line for any count, so that selecting a language doesn't move the list below. */
export function SelectedLanguages({ codes, maxCount, onRemove }: SelectedLanguagesProps) {
  const scrollView = useRef<ScrollView>(null);
  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollView.current?.scrollToEnd()}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {codes.length === 0 && (
          <AppText
            variant="secondary"
            style={styles.hint}
          >{`Choose up to ${formatCount(maxCount, 'language')}`}</AppText>
        )}
        {codes.map((code) => (
          <LanguageChip
            key={code}
            code={code}
            hasDot={false}
            trailingIcon={X}
            aria-label={`Remove ${getLanguageName(code)}`}
            onPress={() => onRemove(code)}
          />
        ))}
      </ScrollView>
      <AppText variant="secondary" color={codes.length > maxCount ? 'danger' : 'secondaryText'}>
        {`${codes.length} of ${maxCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scrollView: { flex: 1, marginLeft: -spacing.lg },
  chips: { alignItems: 'center', gap: CHIP_GAP, paddingLeft: spacing.lg },
  hint: { paddingLeft: spacing.lg },
});
