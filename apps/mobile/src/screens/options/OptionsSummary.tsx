import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Chip, CHIP_GAP } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { useComposerStore } from '../../stores/composerStore';
import { iconSize } from '../../theme';
import { TONE_LABELS } from './toneLabels';

/** Shows the tone and context that the next job will use. Renders nothing when neither is set. */
export function OptionsSummary({ onPress }: { onPress: () => void }) {
  const tone = useComposerStore((state) => state.tone);
  const context = useComposerStore((state) => state.context.trim());
  const updateInput = useComposerStore((state) => state.updateInput);
  if (tone === 'automatic' && context === '') return null;

  return (
    <View style={styles.row}>
      {tone !== 'automatic' && (
        <Chip
          icon={SlidersHorizontal}
          label={TONE_LABELS[tone]}
          aria-label={`Tone: ${TONE_LABELS[tone]}`}
          onPress={onPress}
        />
      )}
      {context !== '' && (
        <Chip
          icon={MessageSquareText}
          label={context}
          aria-label={`Context: ${context}`}
          onPress={onPress}
          style={styles.context}
        />
      )}
      <IconButton
        icon={X}
        size={iconSize.chip}
        label="Reset tone and context"
        onPress={() => updateInput({ tone: 'automatic', context: '' })}
        style={styles.reset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CHIP_GAP },
  context: { flexShrink: 1 },
  reset: { marginLeft: -CHIP_GAP },
});
