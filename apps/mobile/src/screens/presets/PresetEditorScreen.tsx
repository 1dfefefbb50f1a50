import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { EditorScreen } from '../../components/EditorScreen';
import { FieldGroup } from '../../components/FieldGroup';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { TextField } from '../../components/TextField';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import type { ScreenProps } from '../../navigation/types';
import { usePresetStore } from '../../stores/presetStore';
import { offerUndo } from '../../stores/undoableDeletion';
import { useUsageStore } from '../../stores/usageStore';
import { spacing } from '../../theme';
import { getLimitMessage } from '../../utils/errorMessages';
import { getLanguageName } from '../../utils/languages';
import { getLanguageRowProps } from '../languagePicker/LanguageRow';
import { validatePresetName } from './presetValidation';

export function PresetEditorScreen({ route }: ScreenProps<'PresetEditor'>) {
  const { pickTargets } = useLanguagePicker();
  const limits = useUsageStore((state) => state.limits);
  const { presets, savePreset, deletePreset } = usePresetStore();
  // A change that sync brings during editing must not reset the form.
  const [original] = useState(() => presets.find(({ id }) => id === route.params?.presetId));
  const [name, setName] = useState(original?.name ?? '');
  const [langs, setLangs] = useState(original?.langs ?? []);
  const [showsErrors, setShowsErrors] = useState(false);

  const nameError = validatePresetName(name.trim(), original?.id);
  const langsError = langs.length === 0 ? 'Choose at least one language.' : null;

  async function submitPreset(): Promise<boolean> {
    const isValid = !nameError && !langsError;
    setShowsErrors(!isValid);
    if (isValid) await savePreset({ name: name.trim(), langs }, original?.id);
    return isValid;
  }

  return (
    <EditorScreen
      title={original ? 'Edit preset' : 'New preset'}
      hasChanges={
        name !== (original?.name ?? '') || langs.join() !== (original?.langs ?? []).join()
      }
      onSave={submitPreset}
      deleteAction={
        original && {
          label: 'Delete preset',
          onPress: () => offerUndo(deletePreset(original.id), 'Preset deleted'),
        }
      }
    >
      <TextField
        label="Name"
        placeholder="For example, Europe trip"
        value={name}
        onChangeText={setName}
        error={showsErrors ? nameError : null}
        autoFocus={!original}
        enterKeyHint="done"
      />
      <FieldGroup
        label="Languages"
        hint={getLimitMessage('targets_per_job', limits)}
        error={showsErrors ? langsError : null}
      >
        <ListSection>
          {langs.map((code) => (
            <ListRow
              key={code}
              {...getLanguageRowProps(code)}
              trailing={
                <IconButton
                  icon={CircleMinus}
                  label={`Remove ${getLanguageName(code)}`}
                  onPress={() => setLangs(langs.filter((other) => other !== code))}
                  style={{ marginRight: -spacing.md }}
                />
              }
            />
          ))}
          <ListRow
            title="Add languages"
            color="accent"
            leading={<IconTile icon={Plus} size={32} />}
            onPress={() =>
              pickTargets({ selectedCodes: langs, onSelect: setLangs, title: 'Languages' })
            }
          />
        </ListSection>
      </FieldGroup>
    </EditorScreen>
  );
}
