import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

function updateAudioSession(update: () => void): void {
  if (Platform.OS !== 'ios') return;
  try {
    update();
  } catch {
    // AVAudioSession rejects changes during a call or while audio is still running.
    // The session then keeps its previous configuration, which is usable.
  }
}

/**
 * On iOS the default category is muted by silent mode, and the category that dictation leaves
 * behind plays at low volume.
 */
export function setPlaybackCategory(): void {
  updateAudioSession(() =>
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'playback',
      categoryOptions: ['duckOthers'],
      mode: 'spokenAudio',
    }),
  );
}

/** Lets other apps' audio resume on iOS. Neither speech library deactivates the session. */
export function deactivateAudioSession(): void {
  updateAudioSession(() =>
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    }),
  );
}
