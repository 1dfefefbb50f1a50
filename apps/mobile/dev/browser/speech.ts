import { deviceSpeech } from '../../src/services/speech/device';
import type { Speech, SpeechOutcome, SpeechRequest } from '../../src/services/speech/types';

const SILENT_VOICE_IDENTIFIER = 'silent';
const SILENT_MS_PER_CHARACTER = 90;
const MIN_SILENT_DURATION_MS = 2_000;

// The locales of a typical phone's voices.
const SILENT_VOICES = (
  'ar-001 cs-CZ da-DK de-DE el-GR en-GB en-US es-ES es-MX fi-FI fr-CA fr-FR he-IL hi-IN hu-HU ' +
  'id-ID it-IT ja-JP ko-KR nb-NO nl-NL pl-PL pt-BR pt-PT ro-RO ru-RU sv-SE th-TH tr-TR uk-UA ' +
  'vi-VN zh-CN zh-HK zh-TW'
)
  .split(' ')
  .map((locale) => ({ identifier: SILENT_VOICE_IDENTIFIER, locale }));

let stopSilentPlayback: (() => void) | undefined;

function playSilently({ text, rate }: SpeechRequest): Promise<SpeechOutcome> {
  const durationMs = Math.max(text.length * SILENT_MS_PER_CHARACTER, MIN_SILENT_DURATION_MS) / rate;
  return new Promise((resolve) => {
    setTimeout(() => resolve('finished'), durationMs);
    stopSilentPlayback = () => resolve('stopped');
  });
}

/** Uses the browser's voices. A browser without any gets silent playback of a realistic length. */
export const browserSpeech: Speech = {
  getVoices: async () =>
    window.speechSynthesis.getVoices().length > 0 ? deviceSpeech.getVoices() : SILENT_VOICES,

  speakText(request) {
    stopSilentPlayback?.();
    return request.voice.identifier === SILENT_VOICE_IDENTIFIER
      ? playSilently(request)
      : deviceSpeech.speakText(request);
  },

  stopPlayback() {
    stopSilentPlayback?.();
    return deviceSpeech.stopPlayback();
  },
};
