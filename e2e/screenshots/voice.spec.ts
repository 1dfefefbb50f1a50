import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  chooseCardAction,
  getButton,
  pickLanguage,
  selectTargets,
  translateText,
} from '../support/translate';
import {
  emitRecognizerError,
  emitTranscript,
  installRecognizer,
  installSynthesizer,
} from '../support/voice';

test('Voice Input while dictating', async ({ page }) => {
  await installRecognizer(page);
  await page.goto('/');
  await getButton(page, 'Dictate').click();
  await captureScreen(page, 'voice-ready');

  await emitTranscript(page, 'Could you tell me how to get to');
  await emitTranscript(page, 'the old town', { isFinal: false });
  await captureScreen(page, 'voice-listening');

  await emitRecognizerError(page, 'audio-capture');
  await captureScreen(page, 'voice-interrupted');

  await getButton(page, /^Dictation language/).click();
  await captureScreen(page, 'voice-languages');

  await pickLanguage(page, 'Arabic');
  await emitTranscript(page, 'هل يمكنك أن تخبرني كيف أصل إلى البلدة القديمة؟ '.repeat(4));
  await captureScreen(page, 'voice-long-arabic');
});

test('Voice Input failures', async ({ page }) => {
  await installRecognizer(page);
  await page.goto('/');
  for (const error of ['no-speech', 'network', 'service-not-allowed', 'language-not-supported']) {
    await getButton(page, 'Dictate').click();
    await emitRecognizerError(page, error);
    if (error === 'no-speech') await getButton(page, 'Stop').click();
    await captureScreen(page, `voice-${error}`);
    await getButton(page, 'Cancel').click();
  }
});

test('Voice Input without the permission', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Dictate').click();
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'voice-permission-denied');
});

test('Reading aloud and the full screen', async ({ page }) => {
  await installSynthesizer(page);
  await page.goto('/');
  await selectTargets(page, ['French', 'Arabic']);
  await translateText(page, 'I am allergic to peanuts.');
  await getButton(page, 'Read French aloud').click();
  await getButton(page, 'Read Arabic aloud').click();
  await captureScreen(page, 'voice-reading-and-tooltip');
  await page.keyboard.press('Escape');

  await chooseCardAction(page, 'French', 'Show full screen');
  await captureScreen(page, 'voice-full-screen');
  await getButton(page, 'Close').click();

  await chooseCardAction(page, 'Arabic', 'Show full screen');
  await captureScreen(page, 'voice-full-screen-no-voice');
});
