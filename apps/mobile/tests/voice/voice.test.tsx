import { act, fireEvent, screen } from '@testing-library/react-native';

import { useAdStore } from '../../src/stores/adStore';
import { emitAppState } from '../fakes/appState';
import { createFakeDictation } from '../fakes/dictation';
import { flushPromises, pressButton, pressTab, renderApp } from '../support/renderApp';
import {
  answerJobs,
  deferJobs,
  getCard,
  getSourceInput,
  pressMenuRow,
  setInput,
  translateText,
  typeText,
} from '../support/translate';

jest.useFakeTimers();

describe('dictation', () => {
  let dictation: ReturnType<typeof createFakeDictation>;

  beforeEach(() => {
    dictation = createFakeDictation();
  });

  async function openSheet({ sourceText = '', sourceLang = 'auto' } = {}) {
    const app = await renderApp({ services: { dictation } });
    setInput({ sourceText, sourceLang });
    await pressButton('Dictate');
    return app;
  }

  async function chooseArabic() {
    await pressButton(/^Dictation language/);
    fireEvent.press(screen.getByRole('radio', { name: 'Arabic' }));
    await flushPromises();
  }

  function denyPermission() {
    dictation.hasPermission.mockResolvedValue(false);
    dictation.requestPermission.mockResolvedValue(false);
  }

  const getSessionLocale = () => dictation.startSession.mock.lastCall?.[0];

  test('the sheet shows the live transcript', async () => {
    await openSheet();
    act(() => dictation.emitSegment('I need a taxi'));
    act(() => dictation.emitInterimText('to the'));
    expect(screen.getByText('I need a taxi to the')).toBeOnTheScreen();
  });

  test('Stop adds the words before and after a pause to what was typed', async () => {
    await openSheet({ sourceText: 'Hello.' });
    act(() => ['I need a taxi', 'to the airport'].forEach(dictation.emitSegment));
    await pressButton('Stop');
    expect(getSourceInput()).toHaveDisplayValue('Hello. I need a taxi to the airport');
  });

  test('Japanese segments are joined without a space', async () => {
    await openSheet({ sourceLang: 'ja' });
    act(() => ['駅は', 'どこですか。'].forEach(dictation.emitSegment));
    await pressButton('Stop');
    expect(getSourceInput()).toHaveDisplayValue('駅はどこですか。');
  });

  test('Cancel changes nothing and releases the microphone', async () => {
    await openSheet({ sourceText: 'Hello.' });
    act(() => dictation.emitSegment('I need a taxi'));
    await pressButton('Cancel');
    expect(getSourceInput()).toHaveDisplayValue('Hello.');
    expect(dictation.isMicrophoneOpen()).toBe(false);
  });

  test('a double tap outside the sheet keeps the words once', async () => {
    await openSheet();
    act(() => dictation.emitInterimText('I need a taxi'));
    await pressButton('Dismiss');
    await pressButton('Dismiss');
    expect(getSourceInput()).toHaveDisplayValue('I need a taxi');
  });

  test("Detect starts in the device's language", async () => {
    dictation.getDeviceLocale.mockReturnValue('de-AT');
    await openSheet();
    expect(getSessionLocale()).toBe('de-AT');
  });

  test('Detect starts in the last language used, also after a restart', async () => {
    const { restartApp } = await openSheet();
    await chooseArabic();
    act(() => dictation.emitSegment('مرحبا'));
    await pressButton('Stop');
    await restartApp();
    await pressButton('Dictate');
    expect(getSessionLocale()).toBe('ar-SA');
  });

  test('a chosen source language follows the language that was dictated', async () => {
    await openSheet({ sourceLang: 'fr' });
    await chooseArabic();
    act(() => dictation.emitSegment('مرحبا'));
    await pressButton('Stop');
    expect(screen.getByLabelText('Source language: Arabic')).toBeOnTheScreen();
  });

  test('an unsupported source language disables the mic, and a tap says why', async () => {
    dictation.getSupportedLocales.mockResolvedValue(['en-GB']);
    await openSheet({ sourceLang: 'cy' });
    expect(screen.getByLabelText('Dictate')).toBeDisabled();
    expect(screen.getByText(/can’t recognise spoken Welsh/)).toBeOnTheScreen();
  });

  test('an unsupported language in the sheet does not open the microphone', async () => {
    dictation.getSupportedLocales.mockResolvedValue(['en-GB']);
    await openSheet();
    await chooseArabic();
    expect(screen.getByText('No dictation in Arabic')).toBeOnTheScreen();
    expect(dictation.isMicrophoneOpen()).toBe(false);
  });

  test('a denied permission offers Open Settings', async () => {
    denyPermission();
    const { services } = await openSheet();
    await pressButton('Open Settings');
    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test('a permission that was granted in Settings starts listening on return', async () => {
    denyPermission();
    await openSheet();
    dictation.hasPermission.mockResolvedValue(true);
    await emitAppState('active');
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('returning without the permission does not prompt again', async () => {
    denyPermission();
    await openSheet();
    await emitAppState('active');
    expect(dictation.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('Cancel during the permission prompt never opens the microphone', async () => {
    denyPermission();
    dictation.requestPermission.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 5_000, true)),
    );
    await openSheet();
    await pressButton('Cancel');
    await act(() => jest.advanceTimersByTimeAsync(5_000));
    expect(dictation.startSession).not.toHaveBeenCalled();
  });

  test('a phone without a recognizer says so', async () => {
    dictation.hasRecognizer.mockReturnValue(false);
    await openSheet();
    expect(screen.getByText('Dictation isn’t available')).toBeOnTheScreen();
  });

  test('Stop without any words says that nothing was heard', async () => {
    await openSheet();
    await pressButton('Stop');
    expect(screen.getByText('Didn’t hear anything')).toBeOnTheScreen();
  });

  test('Try again listens after a network error', async () => {
    await openSheet();
    act(() => dictation.endSession('network'));
    await pressButton('Try again');
    expect(dictation.isMicrophoneOpen()).toBe(true);
  });

  test('leaving the app releases the microphone and keeps the words', async () => {
    await openSheet();
    act(() => dictation.emitInterimText('I need a taxi'));
    await emitAppState('background');
    expect(dictation.isMicrophoneOpen()).toBe(false);
    await pressButton('Add this text');
    expect(getSourceInput()).toHaveDisplayValue('I need a taxi');
  });

  test('dictation continues after a call', async () => {
    await openSheet();
    act(() => dictation.emitSegment('I need a taxi'));
    act(() => dictation.endSession('interrupted'));
    await pressButton('Keep speaking');
    act(() => dictation.emitSegment('to the airport'));
    expect(screen.getByText('I need a taxi to the airport')).toBeOnTheScreen();
  });

  test.each([
    ['does not appear while the sheet is open', true],
    ['appears while the sheet is closed', false],
  ])('a due interstitial %s', async (_behaviour, isSheetOpen) => {
    const jobs = deferJobs((await renderApp()).api);
    useAdStore.setState({ jobCountSinceInterstitial: 4 });
    await translateText('Hello');
    if (isSheetOpen) await pressButton('Dictate');
    await jobs[0]?.sendResponse();
    await act(() => jest.advanceTimersByTimeAsync(5_000));
    expect(screen.queryAllByLabelText('Close ad')).toHaveLength(isSheetOpen ? 0 : 1);
  });
});

describe('reading aloud', () => {
  async function renderResults() {
    const { api, services } = await renderApp();
    answerJobs(api);
    await translateText('Hello', ['fr', 'de', 'cy']);
    return services.speech;
  }

  async function playFrench() {
    const speech = await renderResults();
    await pressButton('Read French aloud');
    return speech;
  }

  const isStopShown = (code: string) => getCard(code).queryByText('Stop') !== null;

  test('the voice matches the language and the region', async () => {
    const speech = await playFrench();
    expect(speech.speakText.mock.lastCall?.[0].voice.locale).toBe('fr-FR');
  });

  test('the button shows Stop until playback ends', async () => {
    const speech = await playFrench();
    expect(isStopShown('fr')).toBe(true);
    await act(async () => speech.endPlayback('finished'));
    expect(isStopShown('fr')).toBe(false);
  });

  test('playing another card resets the first', async () => {
    await playFrench();
    await pressButton('Read German aloud');
    expect(['fr', 'de'].filter(isStopShown)).toEqual(['de']);
  });

  test.each([
    ['Stop', () => pressButton('Stop reading French')],
    ['leaving the screen', () => pressTab('Documents')],
    ['leaving the app', () => emitAppState('background')],
    ['a new job', () => translateText('Goodbye', ['fr'])],
    ['dictation', () => pressButton('Dictate')],
  ])('%s ends the playback', async (_cause, performAction) => {
    const speech = await playFrench();
    await performAction();
    expect(speech.stopPlayback).toHaveBeenCalled();
  });

  test('typing does not end the playback', async () => {
    await playFrench();
    typeText('Hello again');
    expect(isStopShown('fr')).toBe(true);
  });

  test("the card's menu offers a slow reading", async () => {
    const speech = await renderResults();
    await pressButton('More for French');
    await pressMenuRow('Read slowly');
    expect(speech.speakText.mock.lastCall?.[0].rate).toBeLessThan(1);
  });

  test('a failed playback is reported', async () => {
    const speech = await playFrench();
    await act(async () => speech.endPlayback('failed'));
    expect(await screen.findByText(/Couldn’t read that aloud/)).toBeOnTheScreen();
  });

  test('a language without a voice disables the speaker, and a tap says why', async () => {
    await renderResults();
    await pressButton('Read Welsh aloud');
    expect(screen.getByLabelText('Read Welsh aloud')).toBeDisabled();
    expect(screen.getByText(/has no Welsh voice/)).toBeOnTheScreen();
  });

  test('a voice that was installed in Settings enables the speaker on return', async () => {
    const speech = await renderResults();
    speech.getVoices.mockResolvedValue([{ identifier: 'welsh', locale: 'cy-GB' }]);
    await emitAppState('active');
    expect(screen.getByLabelText('Read Welsh aloud')).toBeEnabled();
  });

  test('the full screen reads its translation aloud', async () => {
    const speech = await renderResults();
    await pressButton('More for German');
    await pressMenuRow('Show full screen');
    await pressButton('Read aloud');
    expect(speech.speakText.mock.lastCall?.[0].text).toBe('de: Hello');
  });
});
