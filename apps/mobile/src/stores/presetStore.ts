import { create } from 'zustand';

import type { TargetPreset } from '../api/types';
import { createId } from '../utils/ids';
import {
  deleteLocalRecord,
  listLocalRecords,
  saveLocalRecord,
  type UndoDeletion,
} from './localRecords';

export type Preset = TargetPreset & { id: string };

interface PresetState {
  /** Sorted by name. */
  presets: Preset[];
  /** Creates a preset, or replaces the one with `presetId`. */
  savePreset: (preset: TargetPreset, presetId?: string) => Promise<void>;
  deletePreset: (presetId: string) => Promise<UndoDeletion>;
}

export const usePresetStore = create<PresetState>()(() => ({
  presets: [],
  savePreset: (preset, presetId = createId()) => saveLocalRecord('preset', presetId, preset),
  deletePreset: (presetId) => deleteLocalRecord('preset', presetId),
}));

export async function loadPresets(): Promise<void> {
  const presets = await listLocalRecords('preset');
  presets.sort((first, second) => first.name.localeCompare(second.name));
  usePresetStore.setState({ presets });
}
