import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../src/api/errors';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useSessionStore } from '../../src/stores/sessionStore';
import { lightTheme } from '../../src/theme';
import { buildAccount, buildResult, buildUsage } from '../fakes/fixtures';
import { flushPromises, getButton, pressButton, renderApp } from '../support/renderApp';
import {
  answerJobs,
  getCard,
  getSentJobs,
  getSourceInput,
  pressMenuRow,
  setInput,
  TRANSLATE_ROUTE,
  translateText,
  typeText,
} from '../support/translate';

const TEN_TARGETS = ['es', 'fr', 'de', 'it', 'ja', 'ar', 'ko', 'nl', 'pl', 'sv'];

const getTranslateButton = () => getButton('Translate');

const getTargetNames = () =>
  screen
    .queryAllByLabelText(/^Target language/)
    .map((chip) => chip.props.accessibilityLabel.replace('Target language: ', ''));

async function pickLanguage(name: string) {
  fireEvent.changeText(screen.getByLabelText('Search languages'), name);
  fireEvent.press(screen.getByLabelText(name));
  await flushPromises();
}

function expectPaywall(reason: string) {
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason } });
}

describe('text box', () => {
  test('whitespace alone disables Translate', async () => {
    await renderApp();
    typeText(' \n\t');
    expect(getTranslateButton()).toBeDisabled();
  });

  test('an emoji counts as one character at the limit', async () => {
    await renderApp();
    typeText(`${'a'.repeat(1999)}😀`);
    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    expect(getTranslateButton()).toBeEnabled();
  });

  test('text over the limit turns the counter red and disables Translate', async () => {
    await renderApp();
    typeText('a'.repeat(2001));
    expect(screen.getByText('2,001 / 2,000')).toHaveStyle({ color: lightTheme.colors.danger });
    expect(getTranslateButton()).toBeDisabled();
  });

  test('one tap joins pasted hard-wrapped lines', async () => {
    const { services } = await renderApp();
    await services.textSharing.copyText('The parcel will be deliv-\nered to the front\ndesk.');
    await pressButton('Paste');
    await pressButton('Join lines');
    expect(getSourceInput().props.value).toBe('The parcel will be delivered to the front desk.');
  });

  test('Undo restores cleared text that was never translated', async () => {
    await renderApp();
    typeText('A long letter');
    await pressButton('Clear text');
    await pressButton('Undo');
    expect(getSourceInput()).toHaveDisplayValue('A long letter');
  });

  test('the text and targets survive a restart', async () => {
    const { restartApp } = await renderApp();
    setInput({ targetLangs: ['ja', 'it'] });
    typeText('Unsent');
    await restartApp();
    expect(getSourceInput()).toHaveDisplayValue('Unsent');
    expect(getTargetNames()).toEqual(['Japanese', 'Italian']);
  });

  test('signing out removes the stored text', async () => {
    const { restartApp } = await renderApp({ user: buildAccount() });
    typeText('Private');
    await act(() => useSessionStore.getState().endSession());
    await restartApp();
    expect(getSourceInput()).toHaveDisplayValue('');
  });

  test('being offline shows the banner and disables Translate', async () => {
    const { services } = await renderApp();
    typeText('Hello');
    act(() => services.network.setConnected(false));
    expect(screen.getByText('Offline — connect to translate')).toBeOnTheScreen();
    expect(getTranslateButton()).toBeDisabled();
  });
});

describe('languages', () => {
  test('a sample phrase selects three targets on a fresh install', async () => {
    await renderApp();
    await pressButton('Where is the station?');
    expect(getTargetNames()).toEqual(['Spanish', 'French', 'German']);
  });

  test('Translate without targets asks for them and then translates', async () => {
    const { api } = await renderApp();
    answerJobs(api);
    await translateText('Hello', []);
    await pickLanguage('Italian');
    await pressButton('Done');
    expect(getCard('it').getByText('it: Hello')).toBeOnTheScreen();
  });

  test('Cancel in the picker keeps the targets', async () => {
    await renderApp();
    setInput({ targetLangs: ['es'] });
    await pressButton('Add languages');
    await pickLanguage('Italian');
    await pressButton('Cancel');
    expect(getTargetNames()).toEqual(['Spanish']);
  });

  test('a language that was picked before is listed first', async () => {
    await renderApp();
    await pressButton(/^Source language/);
    await pickLanguage('Zulu');
    await pressButton('Add languages');
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Zulu');
  });

  test('an accessibility action reorders the targets', async () => {
    await renderApp();
    setInput({ targetLangs: ['es', 'fr', 'de'] });
    const event = { nativeEvent: { actionName: 'moveEarlier' } };
    fireEvent(screen.getByLabelText('Target language: German'), 'accessibilityAction', event);
    expect(getTargetNames()).toEqual(['Spanish', 'German', 'French']);
  });

  test('correcting the detected language translates again', async () => {
    const { api } = await renderApp();
    answerJobs(api, { detectedLang: 'en' });
    await translateText('Gift');
    await pressButton('Source language: English · detected');
    await pickLanguage('German');
    expect(getSentJobs(api).map((job) => job.sourceLang)).toEqual(['auto', 'de']);
  });

  test('a "Same language" card translates its text again from the corrected language', async () => {
    const { api } = await renderApp();
    const result = buildResult({
      targetLang: 'en',
      chosenEngine: 'same_language',
      engineOutputs: [],
    });
    answerJobs(api, { detectedLang: 'en', results: [result] });
    await translateText('Gift', ['en']);
    await pressButton('Wrong language?');
    await pickLanguage('German');
    expect(getSentJobs(api)[1]).toMatchObject({ sourceText: 'Gift', sourceLang: 'de' });
  });
});

describe('engine selector', () => {
  test('the chosen engine is sent', async () => {
    const { api } = await renderApp({ configureApi: answerJobs });
    await pressButton('Engine: Combined');
    await pressMenuRow('Gemini', 'radio');
    await translateText('Hello');
    expect(getSentJobs(api)).toMatchObject([{ engineMode: 'gemini' }]);
  });

  test('only configured engines are offered', async () => {
    const usage = buildUsage({ configuredEngines: ['gemini'] });
    await renderApp({ configureApi: (api) => api.on('GET /usage', () => usage) });
    await pressButton('Engine: Combined');
    const labels = screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel);
    expect(labels).toEqual(['Combined', 'Gemini']);
  });

  test('a language that the engine lacks is named before sending', async () => {
    await renderApp();
    setInput({ engineMode: 'google', targetLangs: ['es', 'hsb'] });
    expect(screen.getByText('Google doesn’t offer Upper Sorbian.')).toBeOnTheScreen();
  });

  test('a Premium engine opens the Paywall on the free plan', async () => {
    await renderApp();
    await pressButton('Engine: Combined');
    await pressMenuRow('Azure, Premium', 'radio');
    expectPaywall('engines');
  });
});

describe('plan limits', () => {
  const lapsedUser = buildAccount({ plan: 'premium', planExpiresAt: '2020-01-01T00:00:00Z' });

  test('a fourth target opens the Paywall', async () => {
    await renderApp();
    setInput({ targetLangs: ['es', 'fr', 'de'] });
    await pressButton('Add languages');
    await pickLanguage('Italian');
    expectPaywall('targets_per_job');
  });

  test('an eleventh target shows a message on Premium', async () => {
    await renderApp({ user: buildAccount({ plan: 'premium' }) });
    setInput({ targetLangs: TEN_TARGETS });
    await pressButton('Add languages');
    await pickLanguage('Zulu');
    expect(screen.getByText('Your plan translates into 10 languages at once.')).toBeOnTheScreen();
  });

  test('a job past the monthly allowance is explained before sending', async () => {
    const usage = buildUsage({ chars: 49_990 });
    await renderApp({ configureApi: (api) => api.on('GET /usage', () => usage) });
    setInput({ sourceText: 'Hello', targetLangs: ['es', 'fr', 'de'] });
    expect(
      screen.getByText('This needs 15 characters, and you have 10 left this month.'),
    ).toBeOnTheScreen();
  });

  test('ten targets on a lapsed plan open the Paywall without a request', async () => {
    const { api } = await renderApp({ user: lapsedUser });
    await translateText('Hello', TEN_TARGETS);
    expectPaywall('targets_per_job');
    expect(getSentJobs(api)).toEqual([]);
  });

  test('a lapsed plan offers to keep the first three targets', async () => {
    await renderApp({ user: lapsedUser });
    setInput({ targetLangs: TEN_TARGETS });
    await pressButton('Keep first 3');
    expect(getTargetNames()).toEqual(['Spanish', 'French', 'German']);
  });

  test('a lapsed plan offers Combined in place of a Premium engine', async () => {
    await renderApp({ user: lapsedUser });
    setInput({ engineMode: 'azure' });
    await pressButton('Use Combined');
    expect(screen.getByLabelText('Engine: Combined')).toBeOnTheScreen();
  });

  test('a limit that only the server finds opens the Paywall', async () => {
    const { api } = await renderApp();
    api.on(TRANSLATE_ROUTE, () => {
      throw new ApiError('limit_exceeded', { status: 402, limitName: 'characters_per_month' });
    });
    await translateText('Hello');
    expectPaywall('characters_per_month');
  });
});
