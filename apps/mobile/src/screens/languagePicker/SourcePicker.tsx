import { useState } from 'react';

import { useScreenPadding } from '../../components/ScrollScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SingleLanguageRequest } from '../../stores/languagePickerStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { AUTO_DETECT } from '../../utils/languages';
import { LanguageList } from './LanguageList';
import { PickerHeader } from './PickerHeader';

export function SourcePicker({
  title = 'Translate from',
  selectedCode,
  offersDetection = true,
  onSelect,
}: SingleLanguageRequest) {
  const navigation = useAppNavigation();
  const padding = useScreenPadding();
  const [query, setQuery] = useState('');

  function selectLanguage(code: string): void {
    if (code !== AUTO_DETECT) useSettingsStore.getState().addRecentLanguages([code]);
    navigation.goBack();
    onSelect(code);
  }

  return (
    <>
      <PickerHeader title={title} query={query} onChangeQuery={setQuery} />
      <LanguageList
        query={query}
        selectedCodes={selectedCode ? [selectedCode] : []}
        offersDetection={offersDetection}
        onPressLanguage={selectLanguage}
        contentContainerStyle={padding}
      />
    </>
  );
}
