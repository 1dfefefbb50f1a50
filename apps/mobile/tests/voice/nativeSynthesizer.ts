import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

const ANDROID_MAX_INPUT_LENGTH = 4_000;

interface Utterance {
  id: string;
  text: string;
  options: { voice?: string; language?: string; rate?: number };
}

/** Replaces expo-speech's native module. It follows SpeechModule.swift and SpeechModule.kt. */
class NativeSynthesizer extends EventEmitter {
  queue: Utterance[] = [];
  utterances: Utterance[] = [];
  getVoices = jest.fn();

  async speak(id: string, text: string, options: Utterance['options']) {
    if (Platform.OS === 'android' && text.length > ANDROID_MAX_INPUT_LENGTH) return;
    this.queue.push({ id, text, options });
    this.utterances.push({ id, text, options });
    this.emit('Exponent.speakingStarted', { id });
  }

  async stop() {
    while (this.queue.length > 0) this.endUtterance('Exponent.speakingStopped');
  }

  endUtterance(eventName = 'Exponent.speakingDone') {
    this.emit(eventName, { id: this.queue.shift()?.id });
  }
}

export const nativeSynthesizer = new NativeSynthesizer();
