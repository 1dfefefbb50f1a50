import { act, screen } from '@testing-library/react-native';

import { ApiError } from '../../src/api/errors';
import type { TranslationResult } from '../../src/api/types';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useGlossaryStore } from '../../src/stores/glossaryStore';
import { buildEngineOutput, buildResult } from '../fakes/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import {
  answerJobs,
  getCard,
  getSentJobs,
  getStoredTexts,
  pressMenuRow,
  setInput,
  translateText,
} from '../support/translate';

const BACK_ROUTE = 'POST /translate/back';

async function renderResult(overrides: Partial<TranslationResult> = {}) {
  const app = await renderApp();
  const result = buildResult({ combinedText: 'Hola', ...overrides });
  answerJobs(app.api, { results: [result] });
  await translateText('Hello', [result.targetLang]);
  return app;
}

async function chooseCardAction(name: string) {
  await pressButton('More for Spanish');
  await pressMenuRow(name);
}

test('only the glossary terms that occur are sent', async () => {
  const { api } = await renderApp({ configureApi: answerJobs });
  for (const term of ['Acme', 'Globex']) {
    await act(() => useGlossaryStore.getState().saveTerm({ term, translations: {} }));
  }
  await translateText('Welcome to Acme');
  expect(getSentJobs(api)[0]?.glossary).toEqual([{ term: 'Acme', translations: {} }]);
});

test.each<[string, Partial<TranslationResult>]>([
  ['Translated by Google', { chosenEngine: 'google' }],
  ['Same language', { chosenEngine: 'same_language', engineOutputs: [] }],
  ['Konnichiwa', { targetLang: 'ja', pronunciation: 'Konnichiwa' }],
  ['This engine can’t apply your tone or context.', { unappliedOptions: ['tone', 'context'] }],
  ['Your glossary wasn’t applied to “Acme”.', { unappliedTerms: ['Acme'] }],
])('a card shows the note "%s"', async (expectedNote, overrides) => {
  await renderResult(overrides);
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

test('Use this one replaces the result on the card and in History', async () => {
  const { api } = await renderResult({
    engineOutputs: [buildEngineOutput({ engine: 'gemini', text: 'Buenas' })],
  });
  await pressButton('1 engine for Spanish');
  await pressButton('Use this one: Gemini');
  expect(getCard('es').getByTestId('result-text')).toHaveTextContent('Buenas');
  expect(await getStoredTexts(api)).toEqual([['Buenas']]);
});

describe('sharing', () => {
  test('Share sends one translation', async () => {
    const { services } = await renderResult();
    await pressButton('Share Spanish');
    expect(services.textSharing.shareText).toHaveBeenCalledWith('Hola');
  });

  test.each([
    ['Copy all', 'copyText'],
    ['Share all', 'shareText'],
  ] as const)('%s lists every language in the order of the chips', async (action, method) => {
    const { services } = await renderApp({ configureApi: answerJobs });
    await translateText('Hello', ['es', 'fr']);
    setInput({ targetLangs: ['fr', 'es'] });
    await chooseCardAction(action);
    expect(services.textSharing[method]).toHaveBeenCalledWith(
      'French:\nfr: Hello\n\nSpanish:\nes: Hello',
    );
  });
});

test('Show full screen opens the translation', async () => {
  await renderResult();
  await chooseCardAction('Show full screen');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'FullScreen',
    params: { text: 'Hola', languageCode: 'es' },
  });
});

describe('Translate back', () => {
  const answerBack = () => ({ text: 'Hi', engine: 'google' });

  test('is not billed again when reopened', async () => {
    const { api } = await renderResult();
    api.on(BACK_ROUTE, answerBack);
    await chooseCardAction('Translate back');
    await pressButton('Close back translation');
    await chooseCardAction('Translate back');
    expect(api.getRequests(BACK_ROUTE)).toHaveLength(1);
  });

  test('asks for the detected language', async () => {
    const { api } = await renderResult();
    api.on(BACK_ROUTE, answerBack);
    await chooseCardAction('Translate back');
    expect(api.getRequests(BACK_ROUTE).map(({ body }) => body)).toEqual([
      { sourceText: 'Hola', sourceLang: 'es', targetLang: 'en', originalEngine: 'combined' },
    ]);
  });

  test('Retry after a failure shows the text inside the card', async () => {
    const { api } = await renderResult();
    api.on(BACK_ROUTE, () => {
      throw new ApiError('engines_unavailable', { status: 503 });
    });
    await chooseCardAction('Translate back');
    api.on(BACK_ROUTE, answerBack);
    await pressButton('Retry');
    expect(getCard('es').getByText('Hi')).toBeOnTheScreen();
  });
});
