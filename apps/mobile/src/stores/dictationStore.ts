import { create } from 'zustand';

import type {
  DictationFailure,
  DictationListener,
  DictationSession,
} from '../services/dictation/types';
import { getServices } from '../services/registry';
import { AUTO_DETECT } from '../utils/languages';
import { useComposerStore } from './composerStore';
import {
  getInitialDictationLanguage,
  selectDictationLocale,
  useDictationLanguageStore,
} from './dictationLanguageStore';
import { useSpeechStore } from './speechStore';

// CJK punctuation, kana, ideographs and full-width forms.
const ENDS_IN_UNSPACED_SCRIPT = /[\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]$/;

interface DictationState {
  isOpen: boolean;
  status: 'starting' | 'listening' | 'stopping' | 'paused';
  /** Why the dictation is paused. Null when the user paused it. */
  failure: DictationFailure | null;
  languageCode: string;
  finalText: string;
  /** The unfinished segment, with the space that separates it from `finalText`. */
  interimText: string;
  level: number;
  openSheet: () => void;
  /** Starts or resumes listening, and keeps the transcript. */
  startListening: (languageCode: string) => Promise<void>;
  /** Releases the microphone, and keeps the transcript. */
  pauseListening: (failure: DictationFailure | null) => void;
  /** Waits for the final segment, then accepts the transcript. */
  stopListening: () => void;
  /** Closes the sheet and appends the transcript to the composer. */
  acceptTranscript: () => void;
  /** Closes the sheet and leaves the composer unchanged. */
  closeSheet: () => void;
}

let session: DictationSession | null = null;

function cancelSession(): void {
  session?.cancel();
  session = null;
}

function prependSeparator(text: string): string {
  const { finalText } = useDictationStore.getState();
  return text && finalText && !ENDS_IN_UNSPACED_SCRIPT.test(finalText) ? ` ${text}` : text;
}

function selectTranscript({ finalText, interimText }: DictationState): string {
  return finalText + interimText;
}

const sessionListener: DictationListener = {
  onInterimText: (text) => useDictationStore.setState({ interimText: prependSeparator(text) }),
  onSegment: (text) =>
    useDictationStore.setState(({ finalText }) => ({
      finalText: finalText + prependSeparator(text),
      interimText: '',
    })),
  onLevel: (level) => useDictationStore.setState({ level }),
  onEnd(failure) {
    session = null;
    const state = useDictationStore.getState();
    if (failure === null && selectTranscript(state)) state.acceptTranscript();
    else state.pauseListening(failure ?? 'no_speech');
  },
};

/** Returns the reason that a session cannot start, or null. */
async function prepareMicrophone(): Promise<DictationFailure | null> {
  const { dictation } = getServices();
  await useSpeechStore.getState().stopSpeaking();
  if (!dictation.hasRecognizer()) return 'recognizer_unavailable';
  // On Android a request pauses the activity even when the permission is already granted.
  const isGranted = (await dictation.hasPermission()) || (await dictation.requestPermission());
  return isGranted ? null : 'permission_denied';
}

export const useDictationStore = create<DictationState>()((set, get) => ({
  isOpen: false,
  status: 'paused',
  failure: null,
  languageCode: AUTO_DETECT,
  finalText: '',
  interimText: '',
  level: 0,

  openSheet() {
    set({ isOpen: true, finalText: '', interimText: '' });
    void get().startListening(getInitialDictationLanguage(useComposerStore.getState().sourceLang));
  },

  async startListening(languageCode) {
    cancelSession();
    set({ status: 'starting', failure: null, languageCode });
    const failure = await prepareMicrophone();
    if (!get().isOpen || get().status !== 'starting') return;
    const locale = selectDictationLocale(useDictationLanguageStore.getState(), get().languageCode);
    if (failure || !locale) return get().pauseListening(failure ?? 'unsupported_language');
    set({ status: 'listening' });
    session = getServices().dictation.startSession(locale, sessionListener);
  },

  pauseListening(failure) {
    cancelSession();
    const finalText = selectTranscript(get());
    set({ status: 'paused', failure, finalText, interimText: '', level: 0 });
  },

  stopListening() {
    if (!session) return get().acceptTranscript();
    set({ status: 'stopping', level: 0 });
    session.stop();
  },

  acceptTranscript() {
    const { isOpen, languageCode, closeSheet } = get();
    const transcript = selectTranscript(get());
    closeSheet();
    // The sheet's controls stay tappable during its exit animation.
    if (!isOpen || !transcript) return;
    const composer = useComposerStore.getState();
    composer.appendText(transcript);
    if (composer.sourceLang !== AUTO_DETECT) composer.updateInput({ sourceLang: languageCode });
    useDictationLanguageStore.setState({ lastLanguageCode: languageCode });
  },

  closeSheet() {
    cancelSession();
    set({ isOpen: false, level: 0 });
  },
}));
