import { useWindowDimensions } from 'react-native';

import type { TranslationJob } from '../../../api/types';
import { TextButton } from '../../../components/TextButton';
import { useLanguagePicker } from '../../../hooks/useLanguagePicker';
import { selectInput } from '../../../stores/composerStore';
import { replaceInput } from '../../../stores/translationStore';
import { useJobActions } from '../useJobActions';

/** With less room beside the icons, the button moves to its own line. */
const MIN_BUTTON_WIDTH = 88;

/** Translates `job` again from another source language, for a card that came back unchanged. */
export function SourceCorrection({ job }: { job: TranslationJob }) {
  const { fontScale } = useWindowDimensions();
  const { pickSource } = useLanguagePicker();
  const { translateInput } = useJobActions();
  const currentCode = job.detectedLang ?? job.sourceLang;

  function correctSource(sourceLang: string): void {
    if (sourceLang === currentCode) return;
    replaceInput({ ...selectInput(job), sourceLang }, 'Replaced the text you had typed');
    void translateInput();
  }

  return (
    <TextButton
      label="Wrong language?"
      accessibilityHint="Lets you choose the language of your text"
      onPress={() =>
        pickSource({ selectedCode: currentCode, offersDetection: false, onSelect: correctSource })
      }
      style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale, alignItems: 'flex-end' }}
    />
  );
}
