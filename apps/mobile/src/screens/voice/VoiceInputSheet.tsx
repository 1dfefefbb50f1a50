import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { HeaderButton } from '../../components/HeaderButton';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { getDictationLanguageCodes } from '../../stores/dictationLanguageStore';
import { useDictationStore } from '../../stores/dictationStore';
import { spacing, SurfaceContext } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import { LanguageList } from '../languagePicker/LanguageList';
import { ListeningView } from './ListeningView';
import { PausedView } from './PausedView';

const LIST_HEIGHT_FRACTION = 0.6;

export function VoiceInputSheet() {
  const isOpen = useDictationStore((state) => state.isOpen);
  const acceptTranscript = useDictationStore((state) => state.acceptTranscript);
  const closeSheet = useDictationStore((state) => state.closeSheet);
  useEffect(() => closeSheet, [closeSheet]);

  // Only Cancel discards the transcript. A swipe or a tap outside the sheet keeps it.
  return (
    <Sheet visible={isOpen} onClose={acceptTranscript} isScrollable={false}>
      <VoiceInputContent />
    </Sheet>
  );
}

function VoiceInputContent() {
  const languageCode = useDictationStore((state) => state.languageCode);
  const failure = useDictationStore((state) => state.failure);
  const isPaused = useDictationStore((state) => state.status === 'paused');
  const { startListening, pauseListening, closeSheet } = useDictationStore.getState();
  const isChoosingLanguage = isPaused && failure === null;
  const languageName = getLanguageName(languageCode);
  const chooseLanguage = () => pauseListening(null);

  return (
    <>
      <View style={styles.header}>
        <Chip
          label={languageName}
          aria-label={`Dictation language: ${languageName}`}
          aria-expanded={isChoosingLanguage}
          hue="blue"
          trailingIcon={isChoosingLanguage ? ChevronUp : ChevronDown}
          onPress={isChoosingLanguage ? () => startListening(languageCode) : chooseLanguage}
          style={styles.shrinkable}
        />
        <HeaderButton label="Cancel" onPress={closeSheet} />
      </View>
      {!isPaused && <ListeningView />}
      {failure && <PausedView failure={failure} onChooseLanguage={chooseLanguage} />}
      {isChoosingLanguage && (
        <LanguageSearch selectedCode={languageCode} onSelect={startListening} />
      )}
    </>
  );
}

interface LanguageSearchProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** The list is part of the sheet, because iOS cannot present the Language Picker over a modal. */
function LanguageSearch({ selectedCode, onSelect }: LanguageSearchProps) {
  const [query, setQuery] = useState('');
  const [supportedCodes] = useState(getDictationLanguageCodes);
  const height = useWindowDimensions().height * LIST_HEIGHT_FRACTION;
  return (
    <>
      <SearchField placeholder="Search languages" value={query} onChangeText={setQuery} />
      <View style={[styles.list, { height }]}>
        {/* The rows take the sheet's own colour: language tiles lack contrast on an inset. */}
        <SurfaceContext value="page">
          <LanguageList
            query={query}
            selectedCodes={[selectedCode]}
            isLanguageOffered={(code) => supportedCodes.has(code)}
            onPressLanguage={onSelect}
          />
        </SurfaceContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
  list: { flexShrink: 1, marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
});
