import * as ExpoSpeech from 'expo-speech';

import { deactivateAudioSession, setPlaybackCategory } from './audioSession';
import { splitIntoChunks } from './splitIntoChunks';
import type { Speech, SpeechOutcome, SpeechRequest } from './types';

// Android fires no callback for a text of maxSpeechInputLength (4,000) units or more.
const MAX_CHUNK_LENGTH = 3_000;

// iOS lists novelty and Eloquence voices, and Android lists voices that need a connection.
const LAST_RESORT_VOICE = /^com\.apple\.(speech\.synthesis|eloquence)\.|-network$/;

let currentPlayback: AbortController | null = null;

function getVoiceRank(voice: ExpoSpeech.Voice): number {
  if (LAST_RESORT_VOICE.test(voice.identifier)) return 2;
  return voice.quality === ExpoSpeech.VoiceQuality.Enhanced ? 0 : 1;
}

function speakChunk({ text, voice, rate }: SpeechRequest, signal: AbortSignal) {
  return new Promise<SpeechOutcome>((resolve) => {
    signal.addEventListener('abort', () => resolve('stopped'));
    ExpoSpeech.speak(text, {
      voice: voice.identifier,
      // Android treats a tag with a region as an unknown language and uses the device's language.
      language: voice.locale.split('-')[0],
      // Android keeps the previous utterance's rate when none is passed.
      rate,
      onDone: () => resolve('finished'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    });
  });
}

async function speakChunks(request: SpeechRequest, signal: AbortSignal): Promise<SpeechOutcome> {
  for (const text of splitIntoChunks(request.text, MAX_CHUNK_LENGTH)) {
    if (signal.aborted) return 'stopped';
    const outcome = await speakChunk({ ...request, text }, signal);
    if (outcome !== 'finished') return outcome;
  }
  return 'finished';
}

export const deviceSpeech: Speech = {
  async getVoices() {
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    return voices
      .sort((first, second) => getVoiceRank(first) - getVoiceRank(second))
      .map((voice) => ({ identifier: voice.identifier, locale: voice.language }));
  },

  async speakText(request) {
    currentPlayback?.abort();
    const playback = new AbortController();
    currentPlayback = playback;
    setPlaybackCategory();
    // Both platforms queue a new utterance behind the current one.
    await ExpoSpeech.stop();
    const outcome = await speakChunks(request, playback.signal);
    if (currentPlayback === playback) {
      currentPlayback = null;
      deactivateAudioSession();
    }
    return outcome;
  },

  async stopPlayback() {
    if (!currentPlayback) return;
    currentPlayback.abort();
    currentPlayback = null;
    await ExpoSpeech.stop();
    if (!currentPlayback) deactivateAudioSession();
  },
};
