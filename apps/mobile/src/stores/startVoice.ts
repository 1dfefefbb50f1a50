import { AppState } from 'react-native';

import { getServices } from '../services/registry';
import { onForeground } from '../utils/appState';
import { combineCleanups } from '../utils/cleanups';
import { loadDictationLocales, useDictationLanguageStore } from './dictationLanguageStore';
import { useDictationStore } from './dictationStore';
import { useSpeechStore } from './speechStore';

function loadDeviceSupport(): void {
  void useSpeechStore.getState().loadVoices();
  void loadDictationLocales();
}

function releaseAudio(): void {
  void useSpeechStore.getState().stopSpeaking();
  const { isOpen, status, pauseListening } = useDictationStore.getState();
  // A permission prompt also sends an Android app to the background, during `starting`.
  if (isOpen && status === 'listening') pauseListening('interrupted');
}

function isAwaitingPermission(): boolean {
  const { isOpen, failure } = useDictationStore.getState();
  return isOpen && failure === 'permission_denied';
}

async function recheckPermission(): Promise<void> {
  const isGranted = isAwaitingPermission() && (await getServices().dictation.hasPermission());
  const { languageCode, startListening } = useDictationStore.getState();
  if (isGranted && isAwaitingPermission()) await startListening(languageCode);
}

export function startVoice(): () => void {
  void useDictationLanguageStore.persist.rehydrate();
  loadDeviceSupport();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') releaseAudio();
  });
  return combineCleanups(
    () => subscription.remove(),
    // The user may have installed a voice or granted the permission in Settings.
    onForeground(loadDeviceSupport),
    onForeground(recheckPermission),
  );
}
