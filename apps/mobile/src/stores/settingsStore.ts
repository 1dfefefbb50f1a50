import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Appearance } from '../services/systemAppearance/types';
import { createPersistOptions } from './persistence';

const MAX_RECENT_LANGUAGE_COUNT = 5;

interface SettingsState {
  appearance: Appearance;
  /** Newest first. */
  recentLanguageCodes: string[];
  setAppearance: (appearance: Appearance) => void;
  addRecentLanguages: (codes: readonly string[]) => void;
  clearRecentLanguages: () => void;
}

export const useSettingsStore = create<SettingsState>()(
  persist(
    (set, get) => ({
      appearance: 'system',
      recentLanguageCodes: [],
      setAppearance: (appearance) => set({ appearance }),
      addRecentLanguages(codes) {
        const uniqueCodes = [...new Set([...codes, ...get().recentLanguageCodes])];
        set({ recentLanguageCodes: uniqueCodes.slice(0, MAX_RECENT_LANGUAGE_COUNT) });
      },
      clearRecentLanguages: () => set({ recentLanguageCodes: [] }),
    }),
    createPersistOptions('settings'),
  ),
);
