import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { EngineMode, Tone } from '../api/types';
import { replaceLoneSurrogates } from '../utils/characters';
import { AUTO_DETECT } from '../utils/languages';
import { createPersistOptions } from './persistence';

/** Everything that the user sets for a text job. */
export interface ComposerInput {
  sourceText: string;
  sourceLang: string;
  targetLangs: string[];
  engineMode: EngineMode;
  tone: Tone;
  context: string;
}

interface ComposerState extends ComposerInput {
  updateInput: (changes: Partial<ComposerInput>) => void;
  /** Adds `text` after what is already typed. */
  appendText: (text: string) => void;
  resetInput: () => void;
}

const DEFAULT_INPUT: ComposerInput = {
  sourceText: '',
  sourceLang: AUTO_DETECT,
  targetLangs: [],
  engineMode: 'combined',
  tone: 'automatic',
  context: '',
};

/** Returns the input fields of the composer's state or of a job, as a request holds them. */
export function selectInput(source: ComposerInput): ComposerInput {
  const { sourceText, sourceLang, targetLangs, engineMode, tone, context } = source;
  return {
    sourceText: replaceLoneSurrogates(sourceText),
    sourceLang,
    targetLangs,
    engineMode,
    tone,
    context: replaceLoneSurrogates(context),
  };
}

export const useComposerStore = create<ComposerState>()(
  persist(
    (set, get) => ({
      ...DEFAULT_INPUT,
      updateInput(changes) {
        set(changes);
      },
      appendText(text) {
        const { sourceText } = get();
        const separator = /\S$/.test(sourceText) && /^\S/.test(text) ? ' ' : '';
        set({ sourceText: sourceText + separator + text });
      },
      resetInput() {
        set(DEFAULT_INPUT);
      },
    }),
    createPersistOptions('composer'),
  ),
);
