import { View } from 'react-native';

import { inputLimits } from '../../api/generated/catalog';
import type { Tone } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { ListSection } from '../../components/ListSection';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useComposerStore } from '../../stores/composerStore';
import { formatCount } from '../../utils/formatting';
import { GlossaryLinkRow } from './GlossaryLinkRow';
import { TONE_LABELS } from './toneLabels';

const TONES: Tone[] = ['automatic', 'formal', 'informal'];
/** The hint counts down once this many characters or fewer remain. */
const COUNTDOWN_LENGTH = 50;

interface OptionsSheetProps {
  visible: boolean;
  onClose: () => void;
}

function getContextHint(context: string): string {
  const remainingLength = inputLimits.maxContextLength - context.length;
  if (remainingLength <= 0) return `The note stops at ${inputLimits.maxContextLength} characters.`;
  if (remainingLength <= COUNTDOWN_LENGTH)
    return `${formatCount(remainingLength, 'character')} left.`;
  return 'Helps pick the right meaning. It is not translated.';
}

export function OptionsSheet({ visible, onClose }: OptionsSheetProps) {
  const navigation = useAppNavigation();
  const selectedTone = useComposerStore((state) => state.tone);
  const context = useComposerStore((state) => state.context);
  const updateInput = useComposerStore((state) => state.updateInput);
  const { closeThenRun, onDismissed } = useDeferredAction(onClose);

  return (
    <Sheet
      visible={visible}
      title="Options"
      closeLabel="Done"
      onClose={onClose}
      onDismissed={onDismissed}
    >
      <View>
        <AppText variant="secondary">Tone</AppText>
        <ChipRow role="radiogroup" aria-label="Tone">
          {TONES.map((tone) => (
            <Chip
              key={tone}
              label={TONE_LABELS[tone]}
              isSelected={tone === selectedTone}
              onPress={() => updateInput({ tone })}
            />
          ))}
        </ChipRow>
      </View>
      <TextField
        label="Context"
        placeholder="Who is it for, and what is it about?"
        hint={getContextHint(context)}
        multiline
        maxLength={inputLimits.maxContextLength}
        value={context}
        onChangeText={(text) => updateInput({ context: text })}
      />
      <ListSection>
        <GlossaryLinkRow onPress={() => closeThenRun(() => navigation.navigate('Glossary'))} />
      </ListSection>
    </Sheet>
  );
}
