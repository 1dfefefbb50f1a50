import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useComposerStore } from '../../../stores/composerStore';
import { useUsageStore } from '../../../stores/usageStore';
import { countCharacters } from '../../../utils/characters';
import { formatNumber } from '../../../utils/formatting';

export function CharacterCounter() {
  const characterCount = useComposerStore((state) => countCharacters(state.sourceText));
  const limit = useUsageStore((state) => state.limits.charactersPerJob);
  const isOverLimit = characterCount > limit;
  useAnnouncement(isOverLimit ? 'The text is too long to translate.' : null);

  return (
    <AppText
      variant="secondary"
      color={isOverLimit ? 'danger' : 'secondaryText'}
      style={[styles.counter, isOverLimit && styles.overLimit]}
    >
      {`${formatNumber(characterCount)} / ${formatNumber(limit)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  overLimit: { fontWeight: '600' },
});
