import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { RecognitionSession } from './RecognitionSession';
import type { Dictation } from './types';

export const deviceDictation: Dictation = {
  // On iOS, isRecognitionAvailable() describes only the device's own language.
  hasRecognizer: () => Platform.OS === 'ios' || recognizer.isRecognitionAvailable(),

  async getSupportedLocales() {
    try {
      // Without a package, Android queries its on-device recognizer, which sessions do not use.
      const { locales } = await recognizer.getSupportedLocales({
        androidRecognitionServicePackage: recognizer.getDefaultRecognitionService().packageName,
      });
      // Android 12 and earlier always return an empty list.
      return locales.length > 0 ? locales : null;
    } catch {
      // Some Android recognition services reject the query and still recognize speech.
      return null;
    }
  },

  getDeviceLocale: () => getLocales()[0].languageTag,

  // On iOS these two calls cover both the microphone and the speech recognition permission.
  hasPermission: async () => (await recognizer.getPermissionsAsync()).granted,
  requestPermission: async () => (await recognizer.requestPermissionsAsync()).granted,

  startSession(locale, listener) {
    const session = new RecognitionSession(locale, listener);
    session.start();
    return session;
  },
};
