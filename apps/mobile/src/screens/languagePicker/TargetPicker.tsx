import { useState } from 'react';

import { useScreenPadding } from '../../components/ScrollScreen';
import { useLimitHandler } from '../../hooks/useLimitHandler';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MultipleLanguagesRequest } from '../../stores/languagePickerStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { showToast } from '../../stores/toastStore';
import { useUsageStore } from '../../stores/usageStore';
import { formatCount } from '../../utils/formatting';
import { PresetChips } from '../presets/PresetChips';
import { LanguageList } from './LanguageList';
import { PickerHeader } from './PickerHeader';
import { SelectedLanguages } from './SelectedLanguages';

export function TargetPicker({
  title = 'Translate to',
  selectedCodes,
  maxCount,
  onSelect,
}: MultipleLanguagesRequest) {
  const navigation = useAppNavigation();
  const padding = useScreenPadding();
  const handleLimit = useLimitHandler();
  const limit = useUsageStore((state) => maxCount ?? state.limits.targetsPerJob);
  const [codes, setCodes] = useState(selectedCodes);
  const [query, setQuery] = useState('');

  function selectWithinLimit(nextCodes: readonly string[]): void {
    if (nextCodes.length <= limit) {
      setCodes(nextCodes);
      setQuery('');
    } else if (maxCount === undefined) {
      handleLimit('targets_per_job');
    } else {
      showToast(`You can choose up to ${formatCount(maxCount, 'language')}.`);
    }
  }

  function toggleLanguage(code: string): void {
    if (codes.includes(code)) setCodes(codes.filter((selectedCode) => selectedCode !== code));
    else selectWithinLimit([...codes, code]);
  }

  function confirmSelection(): void {
    useSettingsStore.getState().addRecentLanguages(codes);
    navigation.goBack();
    onSelect([...codes]);
  }

  return (
    <>
      <PickerHeader title={title} query={query} onChangeQuery={setQuery} onDone={confirmSelection}>
        <SelectedLanguages codes={codes} maxCount={limit} onRemove={toggleLanguage} />
      </PickerHeader>
      <LanguageList
        isMultiSelect
        query={query}
        selectedCodes={codes}
        onPressLanguage={toggleLanguage}
        header={<PresetChips selectedCodes={codes} onApply={selectWithinLimit} />}
        contentContainerStyle={padding}
      />
    </>
  );
}
