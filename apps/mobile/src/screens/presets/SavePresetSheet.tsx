import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { LanguageBadges } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { usePresetStore } from '../../stores/presetStore';
import { validatePresetName } from './presetValidation';

interface SavePresetSheetProps {
  visible: boolean;
  langs: readonly string[];
  onClose: () => void;
}

export function SavePresetSheet({ visible, langs, onClose }: SavePresetSheetProps) {
  const savePreset = usePresetStore((state) => state.savePreset);
  const nameInput = useRef<TextInput>(null);
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function submitPreset(): Promise<void> {
    const nameError = validatePresetName(name.trim());
    setError(nameError);
    if (nameError || isSaving) return;
    setIsSaving(true);
    try {
      await savePreset({ name: name.trim(), langs: [...langs] });
      setName('');
      onClose();
    } catch {
      setError('The preset couldn’t be saved. Try again.');
    }
    setIsSaving(false);
  }

  return (
    <Sheet
      visible={visible}
      title="Save as a preset"
      closeLabel="Cancel"
      onShown={() => nameInput.current?.focus()}
      onClose={onClose}
    >
      <LanguageBadges codes={langs} />
      <TextField
        ref={nameInput}
        label="Preset name"
        placeholder="For example, Europe trip"
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={submitPreset}

        enterKeyHint="done"
      />
      <Button label="Save preset" isLoading={isSaving} onPress={submitPreset} />
    </Sheet>
  );
}
