import { setImmediate as flushPromises } from 'node:timers/promises';

import { Platform } from 'react-native';

import { deviceSpeech } from '../../src/services/speech/device';
import { splitIntoChunks } from '../../src/services/speech/splitIntoChunks';
import { nativeRecognizer, resetNativeRecognizer } from './nativeRecognizer';
import { nativeSynthesizer } from './nativeSynthesizer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('./nativeRecognizer').nativeRecognizer,
}));
jest.mock('expo-speech/build/ExponentSpeech', () => ({
  __esModule: true,
  default: jest.requireActual('./nativeSynthesizer').nativeSynthesizer,
}));

const LONG_TEXT = 'Le train part à midi. '.repeat(200);
const FRENCH_VOICE = { identifier: 'fr-fr-x-frb-local', locale: 'fr-FR' };
const isIos = Platform.OS === 'ios';

async function startPlayback(text = 'Où est la gare ?') {
  const onEnd = jest.fn();
  void deviceSpeech.speakText({ text, voice: FRENCH_VOICE, rate: 1 }).then(onEnd);
  await flushPromises();
  return onEnd;
}

async function endUtterance(eventName?: string) {
  nativeSynthesizer.endUtterance(eventName);
  await flushPromises();
}

afterEach(async () => {
  await deviceSpeech.stopPlayback();
  nativeSynthesizer.utterances = [];
  resetNativeRecognizer();
});

test('an utterance names its voice, a bare language code and its rate', async () => {
  await startPlayback();
  expect(nativeSynthesizer.utterances[0]?.options).toMatchObject({
    voice: 'fr-fr-x-frb-local',
    language: 'fr',
    rate: 1,
  });
});

test('a long text is spoken in full', async () => {
  await startPlayback(LONG_TEXT);
  await endUtterance();
  expect(nativeSynthesizer.utterances.map(({ text }) => text).join('')).toBe(LONG_TEXT);
});

test('a long text finishes only with its last chunk', async () => {
  const onEnd = await startPlayback(LONG_TEXT);
  await endUtterance();
  expect(onEnd).not.toHaveBeenCalled();
  await endUtterance();
  expect(onEnd).toHaveBeenCalledWith('finished');
});

test('stopping a long text cancels its remaining chunks', async () => {
  const onEnd = await startPlayback(LONG_TEXT);
  await deviceSpeech.stopPlayback();
  await flushPromises();
  expect(onEnd).toHaveBeenCalledWith('stopped');
  expect(nativeSynthesizer.queue).toEqual([]);
});

test('a second playback replaces the first', async () => {
  const onFirstEnd = await startPlayback(LONG_TEXT);
  await startPlayback('Bonjour');
  expect(onFirstEnd).toHaveBeenCalledWith('stopped');
  expect(nativeSynthesizer.queue.map(({ text }) => text)).toEqual(['Bonjour']);
});

test('a stop that precedes the first utterance prevents it', async () => {
  await Promise.all([startPlayback(), deviceSpeech.stopPlayback()]);
  expect(nativeSynthesizer.utterances).toEqual([]);
});

test('a synthesis error ends the playback as failed', async () => {
  const onEnd = await startPlayback(LONG_TEXT);
  await endUtterance('Exponent.speakingError');
  expect(onEnd).toHaveBeenCalledWith('failed');
});

test('the playback category is set on iOS only', async () => {
  await startPlayback();
  const categories = nativeRecognizer.setCategoryIOS.mock.calls.map(([{ category }]) => category);
  expect(categories).toEqual(isIos ? ['playback'] : []);
});

test('the audio session is deactivated after playback on iOS only', async () => {
  await startPlayback();
  await endUtterance();
  expect(nativeRecognizer.setAudioSessionActiveIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('enhanced voices come first, and novelty and network voices last', async () => {
  nativeSynthesizer.getVoices.mockResolvedValue([
    { identifier: 'com.apple.speech.synthesis.voice.Bubbles', quality: 'Default' },
    { identifier: 'en-us-x-sfg-network', quality: 'Enhanced' },
    { identifier: 'com.apple.voice.compact.en-US.Samantha', quality: 'Default' },
    { identifier: 'com.apple.voice.enhanced.en-US.Ava', quality: 'Enhanced' },
  ]);
  const voices = await deviceSpeech.getVoices();
  expect(voices.slice(0, 2).map(({ identifier }) => identifier)).toEqual([
    'com.apple.voice.enhanced.en-US.Ava',
    'com.apple.voice.compact.en-US.Samantha',
  ]);
});

test.each([
  ['sentences', 'One two. Three four.', 15, ['One two. ', 'Three four.']],
  ['sentences without spaces', '駅です。どこですか。', 7, ['駅です。', 'どこですか。']],
  ['words', 'pay 3.50 euros', 8, ['pay ', '3.50 ', 'euros']],
  ['code points', '😀😀', 3, ['😀', '😀']],
])('chunks are split between %s', (_boundary, text, maxLength, expectedChunks) => {
  expect(splitIntoChunks(text, maxLength)).toEqual(expectedChunks);
});
