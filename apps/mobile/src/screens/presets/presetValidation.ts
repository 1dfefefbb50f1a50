import { inputLimits } from '../../api/generated/catalog';
import { usePresetStore } from '../../stores/presetStore';
import { countCharacters } from '../../utils/characters';

/** Returns the message for an invalid name, or null. `name` must be trimmed. */
export function validatePresetName(name: string, presetId?: string): string | null {
  if (name === '') return 'Give the preset a name.';
  if (countCharacters(name) > inputLimits.maxPresetNameLength) {
    return `Use ${inputLimits.maxPresetNameLength} characters or fewer.`;
  }
  const isTaken = usePresetStore
    .getState()
    .presets.some(
      (preset) => preset.id !== presetId && preset.name.toLowerCase() === name.toLowerCase(),
    );
  return isTaken ? 'You already have a preset with this name.' : null;
}
