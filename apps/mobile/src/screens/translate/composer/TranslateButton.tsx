import { Button } from '../../../components/Button';
import { useLanguagePicker } from '../../../hooks/useLanguagePicker';
import { useComposerStore } from '../../../stores/composerStore';
import { useNetworkStore } from '../../../stores/networkStore';
import { useUsageStore } from '../../../stores/usageStore';
import { countCharacters } from '../../../utils/characters';
import { useJobActions } from '../useJobActions';

export function TranslateButton() {
  const { translateInput } = useJobActions();
  const { pickTargets } = useLanguagePicker();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const limit = useUsageStore((state) => state.limits.charactersPerJob);
  const hasTargets = useComposerStore((state) => state.targetLangs.length > 0);
  const isTextValid = useComposerStore(
    ({ sourceText }) => sourceText.trim() !== '' && countCharacters(sourceText) <= limit,
  );

  function pickTargetsThenTranslate(): void {
    pickTargets({
      selectedCodes: [],
      onSelect(targetLangs) {
        useComposerStore.getState().updateInput({ targetLangs });
        if (targetLangs.length > 0) void translateInput();
      },
    });
  }

  return (
    <Button
      label="Translate"
      isCompact
      disabled={!isTextValid || isOffline}
      onPress={hasTargets ? translateInput : pickTargetsThenTranslate}
    />
  );
}
