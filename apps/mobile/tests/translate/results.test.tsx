import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ApiError } from '../../src/api/errors';
import * as ResultCardModule from '../../src/screens/translate/results/ResultCard';
import { useHistoryStore } from '../../src/stores/historyStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { buildEngineOutput, buildResult } from '../fakes/fixtures';
import { flushPromises, pressButton, pressTab, renderApp } from '../support/renderApp';
import {
  answerJobs,
  deferJobs,
  getCard,
  getSentJobs,
  getSourceInput,
  getStoredTexts,
  TRANSLATE_ROUTE,
  translateText,
  typeText,
} from '../support/translate';

const SHOPPING_LIST = 'Bring:\n- milk\n- eggs\n\nThanks';

const getCardText = (code: string) => getCard(code).getByTestId('result-text').props.children;

function buildFailure(targetLang: string) {
  const engineOutputs = [buildEngineOutput({ text: '', error: 'timeout' })];
  return buildResult({
    targetLang,
    combinedText: '',
    chosenEngine: 'none',
    engineOutputs,
    combinerOutput: null,
  });
}

function throwTimeout() {
  throw new ApiError('timeout');
}

describe.each([
  ['line breaks', SHOPPING_LIST],
  ['an emoji between clauses', 'We landed 🎉 Meet us at gate 4.'],
])('text with %s', (_description, text) => {
  test('is unchanged in the request, the card, the clipboard and History', async () => {
    const { api, services } = await renderApp();
    answerJobs(api, { translations: { es: text } });
    await translateText(text);
    await pressButton('Copy Spanish');
    expect(getSentJobs(api)[0]?.sourceText).toBe(text);
    expect(getCardText('es')).toBe(text);
    expect(await services.textSharing.readClipboard()).toBe(text);
    expect(await getStoredTexts(api)).toEqual([[text]]);
  });
});

describe('cards', () => {
  test('Arabic that starts with a Latin letter is right-to-left', async () => {
    const { api } = await renderApp();
    answerJobs(api, { translations: { ar: 'Wi-Fi مجاني في الغرفة 12.' } });
    await translateText('Free Wi-Fi in room 12.', ['ar']);
    expect(getCard('ar').getByText('\u200FWi-Fi مجاني في الغرفة 12.')).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  });

  test('a draft shows its text and has no actions', async () => {
    const { api } = await renderApp();
    const jobs = deferJobs(api);
    await translateText('Hello');
    act(() =>
      api.emitEvent({
        type: 'draft',
        jobId: jobs[0]!.jobId,
        targetLang: 'es',
        engine: 'google',
        text: 'Hola',
      }),
    );
    expect(await getCard('es').findByText('Hola')).toBeOnTheScreen();
    expect(getCard('es').queryAllByRole('button')).toHaveLength(0);
  });

  test('a result event finishes its card before the response', async () => {
    const { api } = await renderApp();
    const jobs = deferJobs(api);
    await translateText('Hello', ['es', 'fr']);
    const result = buildResult({ targetLang: 'fr', combinedText: 'Salut' });
    act(() => api.emitEvent({ type: 'result', jobId: jobs[0]!.jobId, detectedLang: 'en', result }));
    expect(await getCard('fr').findByTestId('result-text')).toHaveTextContent('Salut');
    expect(screen.getByLabelText('Translating into Spanish')).toBeOnTheScreen();
  });

  test('Show all reveals the whole of a long result', async () => {
    const combinedText = `${'El tren sale a mediodía. '.repeat(200)}Fin.`;
    const { api } = await renderApp();
    answerJobs(api, { results: [buildResult({ combinedText })] });
    await translateText('Hello');
    await pressButton('Show all');
    expect(getCardText('es')).toBe(combinedText);
  });

  test('the outcome is announced', async () => {
    const { api } = await renderApp();
    answerJobs(api, { results: [buildResult(), buildFailure('fr')] });
    await translateText('Hello', ['es', 'fr']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Translated into Spanish. French failed.',
    );
  });

  test('typing renders no card again', async () => {
    const renderCard = jest.spyOn(ResultCardModule, 'ResultCard');
    await renderApp({ configureApi: answerJobs });
    await translateText('Hello');
    expect(renderCard).toHaveBeenCalled();
    renderCard.mockClear();
    typeText('Hello there');
    expect(renderCard).not.toHaveBeenCalled();
  });

  test('the star of one card marks every card', async () => {
    await renderApp({ configureApi: answerJobs });
    await translateText('Hello', ['es', 'fr']);
    await pressButton('Add to favourites');
    expect(screen.getAllByLabelText('Remove from favourites')).toHaveLength(2);
  });

  test('a star that is set before the response is stored', async () => {
    const { api } = await renderApp();
    const jobs = deferJobs(api);
    await translateText('Hello', ['es', 'fr']);
    const { jobId, sendResponse } = jobs[0]!;
    act(() => api.emitEvent({ type: 'result', jobId, detectedLang: 'en', result: buildResult() }));
    await screen.findByLabelText('Add to favourites');
    await pressButton('Add to favourites');
    await sendResponse();
    expect(await useHistoryStore.getState().getJob(jobId)).toMatchObject({ favourite: true });
  });
});

describe('overlapping jobs', () => {
  test('a slow earlier job goes to History and leaves the cards alone', async () => {
    const { api } = await renderApp();
    const jobs = deferJobs(api);
    await translateText('red wine');
    await translateText('water');
    await jobs[1]!.sendResponse();
    await jobs[0]!.sendResponse();
    expect(getCardText('es')).toBe('es: water');
    expect(await getStoredTexts(api)).toEqual([['es: red wine'], ['es: water']]);
  });

  test('a double tap sends one request', async () => {
    const { api } = await renderApp({ configureApi: deferJobs });
    await translateText('Hello');
    await pressButton('Translate');
    expect(getSentJobs(api)).toHaveLength(1);
  });

  test('a response that arrives after a data deletion is not stored', async () => {
    const { api } = await renderApp();
    const jobs = deferJobs(api);
    await translateText('Private');
    await act(() => useSessionStore.getState().eraseLocalData());
    await jobs[0]!.sendResponse();
    expect(await getStoredTexts(api)).toEqual([undefined]);
  });
});

describe('failures', () => {
  test('a failed request keeps the text and says why', async () => {
    const { api } = await renderApp();
    api.on(TRANSLATE_ROUTE, throwTimeout);
    await translateText('Hello');
    expect(screen.getByText('Tutti took too long to answer. Try again.')).toBeOnTheScreen();
    expect(getSourceInput()).toHaveDisplayValue('Hello');
  });

  test('Retry resends the same request with the same job id', async () => {
    const { api } = await renderApp();
    api.on(TRANSLATE_ROUTE, throwTimeout);
    await translateText('Hello');
    typeText('Something else');
    await pressButton('Retry');
    const [firstRequest, secondRequest] = getSentJobs(api);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('Retry fills the failed card and keeps a result that fails this time', async () => {
    const { api } = await renderApp();
    answerJobs(api, { results: [buildResult({ combinedText: 'Hola' }), buildFailure('fr')] });
    await translateText('Hello', ['es', 'fr']);
    answerJobs(api, {
      results: [buildFailure('es'), buildResult({ targetLang: 'fr', combinedText: 'Salut' })],
    });
    await pressButton('Retry French');
    expect(['es', 'fr'].map(getCardText)).toEqual(['Hola', 'Salut']);
  });
});

describe('History', () => {
  test('opening an entry three times makes no request and no other entry', async () => {
    const { api } = await renderApp({ configureApi: answerJobs });
    await translateText('Hello');
    for (let openCount = 0; openCount < 3; openCount += 1) {
      await pressButton('Clear text');
      await pressTab('History');
      fireEvent.press(await screen.findByTestId('history-entry'));
      await flushPromises();
    }
    expect(getCardText('es')).toBe('es: Hello');
    expect(getSentJobs(api)).toHaveLength(1);
    expect(screen.getAllByTestId('history-entry', { hidden: true })).toHaveLength(1);
  });

  test('deleting the open job removes its cards', async () => {
    const { api } = await renderApp({ configureApi: answerJobs });
    await translateText('Hello');
    await act(() => useHistoryStore.getState().deleteJob(getSentJobs(api)[0]!.jobId!));
    expect(screen.queryByTestId('result-card-es')).not.toBeOnTheScreen();
  });
});
