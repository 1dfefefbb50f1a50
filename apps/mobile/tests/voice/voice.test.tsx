import { act, screen } from '@testing-library/react-native';

import { useAdStore } from '../../src/stores/adStore';
import { emitAppState } from '../fakes/appState';
import { pressButton, pressTab, renderApp } from '../support/renderApp';
import {
  answerJobs,
  deferJobs,
  getCard,
  pressMenuRow,
  translateText,
  typeText,
} from '../support/translate';

jest.useFakeTimers();

describe('reading aloud', () => {
  async function renderResults(targetLangs = ['fr']) {
    const { api, services } = await renderApp();
    answerJobs(api);
    await translateText('Hello', targetLangs);
    return services.speech;
  }

  async function playFrench(targetLangs?: string[]) {
    const speech = await renderResults(targetLangs);
    await pressButton('Read French aloud');
    return speech;
  }

  const isStopShown = (code: string) => getCard(code).queryByLabelText(/^Stop reading/) !== null;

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
    await playFrench(['fr', 'de']);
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
    await renderResults(['cy']);
    await pressButton('Read Welsh aloud');
    expect(screen.getByLabelText('Read Welsh aloud')).toBeDisabled();
    expect(screen.getByText(/has no Welsh voice/)).toBeOnTheScreen();
  });

  test('a voice that was installed in Settings enables the speaker on return', async () => {
    const speech = await renderResults(['cy']);
    speech.getVoices.mockResolvedValue([{ identifier: 'welsh', locale: 'cy-GB' }]);
    await emitAppState('active');
    expect(screen.getByLabelText('Read Welsh aloud')).toBeEnabled();
  });

  test('the full screen reads its translation aloud', async () => {
    const speech = await renderResults(['de']);
    await pressButton('More for German');
    await pressMenuRow('Show full screen');
    await pressButton('Read aloud');
    expect(speech.speakText.mock.lastCall?.[0].text).toBe('de: Hello');
  });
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
