import { fireEvent, screen, within } from '@testing-library/react-native';

import type { EngineMode, TranslationResult } from '../../src/api/types';
import { expectText, getRouteName } from '../account/support';
import { buildEngineOutput, buildResult } from '../fakes/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import {
  answerJobs,
  getSentJobs,
  pressMenuRow,
  setInput,
  translateText,
} from '../support/translate';

const COMBINED_TEXT = '¿Dónde está la estación?';
const GEMINI_TEXT = '¿Dónde queda la estación?';
const ENGINE_OUTPUTS = [
  buildEngineOutput({ engine: 'google', text: COMBINED_TEXT, ms: 180 }),
  buildEngineOutput({ engine: 'azure', text: '', error: 'timeout' }),
  buildEngineOutput({ engine: 'gemini', text: GEMINI_TEXT, ms: 1240 }),
];

const getRow = (engine: EngineMode) => within(screen.getByTestId(`engine-output-${engine}`));

async function openEngines(overrides: Partial<TranslationResult> = {}) {
  const result = buildResult({
    combinedText: COMBINED_TEXT,
    engineOutputs: ENGINE_OUTPUTS,
    ...overrides,
  });
  const app = await renderApp({ configureApi: (api) => answerJobs(api, { results: [result] }) });
  await translateText('Where is the station?');
  await pressButton(/\d engines?/);
  return app;
}

describe('engines list', () => {
  test('shows each engine’s text and time', async () => {
    await openEngines();
    expect(getRow('gemini').getByText(GEMINI_TEXT)).toBeOnTheScreen();
    expect(getRow('gemini').getByText('1.2 s')).toBeOnTheScreen();
  });

  test('marks the word that differs from the result', async () => {
    await openEngines();
    expect(screen.getByTestId('difference')).toHaveTextContent('queda');
  });

  test('attributes Google’s output', async () => {
    await openEngines();
    expect(getRow('google').getByText('Translated by Google')).toBeOnTheScreen();
  });

  test('shows an engine’s error in plain words', async () => {
    await openEngines();
    expect(getRow('azure').getByText('Didn’t answer in time')).toBeOnTheScreen();
  });

  test('Retry on a failed engine resends the job', async () => {
    const { api } = await openEngines();
    await pressButton('Retry Azure');
    const [firstRequest, secondRequest] = getSentJobs(api);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('Use this one makes an output the card’s result', async () => {
    const { services } = await openEngines();
    await pressButton('Use this one: Gemini');
    await pressButton(/^Copy/);
    expect(services.textSharing.copyText).toHaveBeenCalledWith(GEMINI_TEXT);
  });

  test('offers a way back to the combined version', async () => {
    const { services } = await openEngines();
    await pressButton('Use this one: Gemini');
    await pressButton('Use this one: Combined');
    await pressButton(/^Copy/);
    expect(services.textSharing.copyText).toHaveBeenCalledWith(COMBINED_TEXT);
  });

  test('a long output is an excerpt until Show all', async () => {
    const text = `${'El tren sale a mediodía. '.repeat(40)}Fin.`;
    await openEngines({ engineOutputs: [buildEngineOutput({ text })] });
    expect(getRow('google').getByText(/…$/)).toBeOnTheScreen();
    await pressButton('Show all: Google');
    expect(getRow('google').getByText(/Fin\.$/)).toBeOnTheScreen();
  });
});

describe('Options sheet', () => {
  test('sends the chosen tone and context with the next job', async () => {
    const { api } = await renderApp({ configureApi: answerJobs });
    await pressButton('Options');
    fireEvent.press(screen.getByLabelText('Formal'));
    fireEvent.changeText(screen.getByLabelText('Context'), 'Asking a stranger');
    await pressMenuRow('Done');
    await translateText('Where is the station?');
    expect(getSentJobs(api)[0]).toMatchObject({ tone: 'formal', context: 'Asking a stranger' });
  });

  test('the summary shows what is set until it is reset', async () => {
    await renderApp();
    setInput({ tone: 'informal', context: 'To a friend' });
    expectText('Informal');
    expectText('To a friend');
    await pressButton('Reset tone and context');
    expect(screen.queryAllByLabelText(/^(Tone|Context): /)).toHaveLength(0);
  });

  test('opens the glossary after the sheet has closed', async () => {
    await renderApp();
    await pressButton('Options');
    await pressMenuRow('Glossary, None');
    expect(getRouteName()).toBe('Glossary');
  });
});
