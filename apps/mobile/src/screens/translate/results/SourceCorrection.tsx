import type { TranslationJob } from '../../../api/types';
import { TextButton } from '../../../components/TextButton';
import { useLanguagePicker } from '../../../hooks/useLanguagePicker';
import { selectInput } from '../../../stores/composerStore';
import { replaceInput } from '../../../stores/translationStore';
import { useJobActions } from '../useJobActions';

/** Translates `job` again from another source language, for a card that came back unchanged. */
export function SourceCorrection({ job }: { job: TranslationJob }) {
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
      style={{ marginLeft: 'auto' }}
    />
  );
}
