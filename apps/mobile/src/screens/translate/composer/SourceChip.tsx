import { useLanguagePicker } from '../../../hooks/useLanguagePicker';
import { useComposerStore } from '../../../stores/composerStore';
import { useTranslationStore } from '../../../stores/translationStore';
import { AUTO_DETECT, getLanguageName } from '../../../utils/languages';
import { useJobActions } from '../useJobActions';
import { SelectorChip } from './SelectorChip';

export function SourceChip() {
  const { pickSource } = useLanguagePicker();
  const { translateInput } = useJobActions();
  const job = useTranslationStore((state) => state.job);
  const sourceLang = useComposerStore((state) => state.sourceLang);
  const isJobText = useComposerStore((state) => state.sourceText === job?.sourceText);
  const isDetected = isJobText && sourceLang === AUTO_DETECT && job?.sourceLang === AUTO_DETECT;
  const label =
    isDetected && job.detectedLang
      ? `${getLanguageName(job.detectedLang)} · detected`
      : getLanguageName(sourceLang);

  function changeSource(code: string): void {
    useComposerStore.getState().updateInput({ sourceLang: code });
    const isCorrection =
      isJobText && ![AUTO_DETECT, job?.sourceLang, job?.detectedLang].includes(code);
    if (isCorrection) void translateInput();
  }

  return (
    <SelectorChip
      hue="blue"
      label={label}
      aria-label={`Source language: ${label}`}
      onPress={() => pickSource({ selectedCode: sourceLang, onSelect: changeSource })}
    />
  );
}
