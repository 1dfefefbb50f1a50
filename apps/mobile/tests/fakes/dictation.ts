import type {
  Dictation,
  DictationFailure,
  DictationListener,
} from '../../src/services/dictation/types';

export function createFakeDictation() {
  let activeListener: DictationListener | null = null;

  function endSession(failure: DictationFailure | null) {
    const listener = activeListener;
    activeListener = null;
    listener?.onEnd(failure);
  }

  const dictation = {
    hasRecognizer: jest.fn(() => true),
    getSupportedLocales: jest.fn(async (): Promise<string[] | null> => null),
    getDeviceLocale: jest.fn(() => 'en-GB'),
    hasPermission: jest.fn(async (): Promise<boolean> => true),
    requestPermission: jest.fn(async (): Promise<boolean> => true),
    startSession: jest.fn((_locale: string, listener: DictationListener) => {
      activeListener = listener;
      return { stop: () => endSession(null), cancel: () => (activeListener = null) };
    }),
  } satisfies Dictation;

  return {
    ...dictation,
    endSession,
    isMicrophoneOpen: () => activeListener !== null,
    emitInterimText: (text: string) => activeListener?.onInterimText(text),
    emitSegment: (text: string) => activeListener?.onSegment(text),
  };
}
