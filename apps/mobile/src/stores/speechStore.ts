import { create } from 'zustand';

import { getServices } from '../services/registry';
import type { SpeechOutcome, SpeechVoice } from '../services/speech/types';
import { findLanguage, getLanguageName } from '../utils/languages';
import { findByLocale } from '../utils/speechLocales';
import { showToast } from './toastStore';

const NORMAL_RATE = 1;
const SLOW_RATE = 0.6;

export interface Playback {
  /** Identifies the control that shows Stop during this playback. */
  id: string;
  text: string;
  languageCode: string;
  isSlow?: boolean;
}

interface SpeechState {
  /** Null until the device has listed its voices. */
  voices: SpeechVoice[] | null;
  playback: Playback | null;
  /** Never rejects. */
  loadVoices: () => Promise<void>;
  /** Replaces any current playback. Never rejects. */
  speakText: (playback: Playback) => Promise<void>;
  stopSpeaking: () => Promise<void>;
}

function findVoice(voices: SpeechVoice[], languageCode: string): SpeechVoice | undefined {
  const speechLocale = findLanguage(languageCode)?.speechLocale ?? languageCode;
  return findByLocale(voices, speechLocale, (voice) => voice.locale);
}

async function playText({ text, languageCode, isSlow }: Playback): Promise<SpeechOutcome> {
  const voice = findVoice(useSpeechStore.getState().voices ?? [], languageCode);
  if (!voice) return 'failed';
  return getServices().speech.speakText({ text, voice, rate: isSlow ? SLOW_RATE : NORMAL_RATE });
}

export const useSpeechStore = create<SpeechState>()((set, get) => ({
  voices: null,
  playback: null,

  async loadVoices() {
    const { speech } = getServices();
    set({ voices: await speech.getVoices().catch(() => null) });
  },

  async speakText(playback) {
    set({ playback });
    if (!get().voices) await get().loadVoices();
    if (get().playback !== playback) return;
    const outcome = await playText(playback).catch(() => 'failed');
    if (get().playback !== playback) return;
    set({ playback: null });
    if (outcome === 'failed') {
      const languageName = getLanguageName(playback.languageCode);
      showToast(`Couldn’t read that aloud. Check the ${languageName} voice in Settings.`, {
        kind: 'error',
      });
    }
  },

  async stopSpeaking() {
    if (!get().playback) return;
    set({ playback: null });
    await getServices().speech.stopPlayback();
  },
}));

/** A language counts as supported until the device has listed its voices. */
export function useIsSpeechSupported(languageCode: string): boolean {
  return useSpeechStore(({ voices }) => !voices || findVoice(voices, languageCode) !== undefined);
}
