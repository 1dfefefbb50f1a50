import { EventEmitter } from 'node:events';

export type NativeEvent = [name: string, payload?: unknown];

const emitter = new EventEmitter();

/** Replaces ExpoSpeechRecognitionModule. Tests replay the native module's events through it. */
export const nativeRecognizer = {
  addListener(name: string, listener: (payload: unknown) => void) {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  },
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  isRecognitionAvailable: jest.fn(),
  getSupportedLocales: jest.fn(),
  getDefaultRecognitionService: () => ({ packageName: 'com.google.android.tts' }),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setCategoryIOS: jest.fn(),
  setAudioSessionActiveIOS: jest.fn(),
};

export function emitEvents(...events: NativeEvent[]) {
  // emitter.emit() would throw for an `error` event that has no listener.
  for (const [name, payload] of events) {
    emitter.listeners(name).forEach((listener) => listener(payload));
  }
}

export function resetNativeRecognizer() {
  emitter.removeAllListeners();
  jest.clearAllMocks();
}

export function buildResultEvent(transcript: string | null, isFinal: boolean): NativeEvent {
  const results = transcript === null ? [] : [{ transcript, confidence: 0.9, segments: [] }];
  return ['result', { isFinal, results }];
}

export function buildErrorEvent(error: string): NativeEvent {
  return ['error', { error, message: error }];
}
