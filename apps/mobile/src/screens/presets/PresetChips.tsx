import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { SectionTitle } from '../../components/ListSection';
import { usePresetStore } from '../../stores/presetStore';
import { SavePresetSheet } from './SavePresetSheet';

interface PresetChipsProps {
  selectedCodes: readonly string[];
  onApply: (codes: string[]) => void;
}

/** The Language Picker's presets: apply one, or save the selection as a new one. */
export function PresetChips({ selectedCodes, onApply }: PresetChipsProps) {
  const presets = usePresetStore((state) => state.presets);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isApplied = (langs: string[]) => langs.join() === selectedCodes.join();
  const canSave = selectedCodes.length > 0 && !presets.some(({ langs }) => isApplied(langs));

  // The row is always drawn, so that the list below doesn't move when a language is selected.
  return (
    <View>
      <SectionTitle>Presets</SectionTitle>
      <ChipRow style={{ marginTop: -5 }}>
        {presets.map(({ id, name, langs }) => (
          <Chip
            key={id}
            label={name}
            style={{ maxWidth: '60%' }}
            onPress={() => onApply(langs)}
            {...(isApplied(langs) && {
              hue: 'blue',
              icon: Check,
              'aria-label': `${name}, applied`,
            })}
          />
        ))}
        <Chip
          label="Save these"
          hue="blue"
          icon={BookmarkPlus}
          disabled={!canSave}
          onPress={() => setIsSheetVisible(true)}
        />
      </ChipRow>
      <SavePresetSheet
        visible={isSheetVisible}
        langs={selectedCodes}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
