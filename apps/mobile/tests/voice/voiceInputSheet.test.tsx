import { act, fireEvent, screen } from '@testing-library/react-native';

import { useComposerStore } from '../../src/stores/composerStore';
import { emitAppState } from '../fakes/appState';
import { createFakeDictation } from '../fakes/dictation';
import { flushPromises, pressButton, renderApp } from '../support/renderApp';
import { setInput } from '../support/translate';

// The rest of the Translate screen is slow to render, and no test here needs it.
jest.mock('../../src/screens/translate/TranslateScreen', () => ({
  TranslateScreen: jest.requireActual('../../src/screens/voice/MicButton').MicButton,
}));
jest.useFakeTimers();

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

const getSourceText = () => useComposerStore.getState().sourceText;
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
  expect(getSourceText()).toBe('Hello. I need a taxi to the airport');
});

test('Japanese segments are joined without a space', async () => {
  await openSheet({ sourceLang: 'ja' });
  act(() => ['駅は', 'どこですか。'].forEach(dictation.emitSegment));
  await pressButton('Stop');
  expect(getSourceText()).toBe('駅はどこですか。');
});

test('Cancel changes nothing and releases the microphone', async () => {
  await openSheet({ sourceText: 'Hello.' });
  act(() => dictation.emitSegment('I need a taxi'));
  await pressButton('Cancel');
  expect(getSourceText()).toBe('Hello.');
  expect(dictation.isMicrophoneOpen()).toBe(false);
});

test('a double tap outside the sheet keeps the words once', async () => {
  await openSheet();
  act(() => dictation.emitInterimText('I need a taxi'));
  await pressButton('Dismiss');
  await pressButton('Dismiss');
  expect(getSourceText()).toBe('I need a taxi');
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
  expect(useComposerStore.getState().sourceLang).toBe('ar');
});

test('an unsupported source language disables the mic, and a tap says why', async () => {
  dictation.getSupportedLocales.mockResolvedValue(['en-GB']);
  await openSheet({ sourceLang: 'cy' });
  expect(screen.getByLabelText('Dictate')).toBeDisabled();
  expect(screen.getByText(/can’t recognise spoken Welsh/)).toBeOnTheScreen();
});

test('the sheet lists only the languages that the device supports', async () => {
  dictation.getSupportedLocales.mockResolvedValue(['en-GB', 'ar-SA']);
  await openSheet();
  await pressButton(/^Dictation language/);
  expect(screen.getByText('Arabic')).toBeOnTheScreen();
  expect(screen.queryByText('Albanian')).toBeNull();
});

test('an unsupported device language does not open the microphone', async () => {
  dictation.getSupportedLocales.mockResolvedValue(['ar-SA']);
  await openSheet();
  expect(screen.getByText('No dictation in English')).toBeOnTheScreen();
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
  expect(getSourceText()).toBe('I need a taxi');
});

test('dictation continues after a call', async () => {
  await openSheet();
  act(() => dictation.emitSegment('I need a taxi'));
  act(() => dictation.endSession('interrupted'));
  await pressButton('Keep speaking');
  act(() => dictation.emitSegment('to the airport'));
  expect(screen.getByText('I need a taxi to the airport')).toBeOnTheScreen();
});
