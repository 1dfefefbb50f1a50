import type {
  Speech,
  SpeechOutcome,
  SpeechRequest,
  SpeechVoice,
} from '../../src/services/speech/types';

const DEFAULT_VOICES: SpeechVoice[] = ['en-US', 'es-ES', 'fr-CA', 'fr-FR', 'de-DE', 'ja-JP'].map(
  (locale) => ({ identifier: `voice.${locale}`, locale }),
);

export function createFakeSpeech() {
  let resolvePlayback: ((outcome: SpeechOutcome) => void) | undefined;
  const endPlayback = (outcome: SpeechOutcome) => resolvePlayback?.(outcome);

  const speech = {
    getVoices: jest.fn(async () => DEFAULT_VOICES),
    speakText: jest.fn<Promise<SpeechOutcome>, [SpeechRequest]>(() => {
      endPlayback('stopped');
      return new Promise((resolve) => (resolvePlayback = resolve));
    }),
    stopPlayback: jest.fn(async () => endPlayback('stopped')),
  } satisfies Speech;

  return { ...speech, endPlayback };
}
