import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { TranslateRequest } from '../../src/api/types';
import { useComposerStore, type ComposerInput } from '../../src/stores/composerStore';
import { useHistoryStore } from '../../src/stores/historyStore';
import type { FakeApi } from '../fakes/api';
import { buildJob, type JobOverrides } from '../fakes/fixtures';
import { flushPromises, pressButton } from './renderApp';

export const TRANSLATE_ROUTE = 'POST /translate';

export const getSourceInput = () => screen.getByLabelText('Text to translate');

export const getCard = (code: string) => within(screen.getByTestId(`result-card-${code}`));

export function typeText(text: string) {
  fireEvent.changeText(getSourceInput(), text);
}

export function setInput(changes: Partial<ComposerInput>) {
  act(() => useComposerStore.getState().updateInput(changes));
}

/** Without overrides, each translation is "<code>: <source text>". */
function buildResponse(request: TranslateRequest, overrides: JobOverrides = {}) {
  const { jobId, glossary, ...input } = request;
  const translations = Object.fromEntries(
    input.targetLangs.map((code) => [code, `${code}: ${input.sourceText}`]),
  );
  return buildJob({ ...input, id: jobId!, translations, ...overrides });
}

export function answerJobs(api: FakeApi, overrides?: JobOverrides) {
  api.on<TranslateRequest>(TRANSLATE_ROUTE, ({ body }) => buildResponse(body, overrides));
}

/** Leaves every request open until its `sendResponse` is called. */
export function deferJobs(api: FakeApi) {
  const jobs: { jobId: string; sendResponse: (overrides?: JobOverrides) => Promise<void> }[] = [];
  api.on<TranslateRequest>(
    TRANSLATE_ROUTE,
    ({ body }) =>
      new Promise((resolve) => {
        jobs.push({
          jobId: body.jobId!,
          sendResponse: (overrides) => act(async () => resolve(buildResponse(body, overrides))),
        });
      }),
  );
  return jobs;
}

export function getSentJobs(api: FakeApi) {
  return api.getRequests<TranslateRequest>(TRANSLATE_ROUTE).map(({ body }) => body);
}

/** Returns, for each sent job, the result texts that History holds. */
export async function getStoredTexts(api: FakeApi) {
  const jobs = await Promise.all(
    getSentJobs(api).map(({ jobId }) => useHistoryStore.getState().getJob(jobId!)),
  );
  return jobs.map((job) => job?.results.map((result) => result.combinedText));
}

export async function translateText(text: string, targetLangs = ['es']) {
  setInput({ targetLangs });
  typeText(text);
  await pressButton('Translate');
}

/** Presses a row of the open menu, and waits for the action that follows its dismissal. */
export async function pressMenuRow(name: string, role: 'button' | 'radio' = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitFor(() => expect(screen.queryByLabelText('Dismiss') === null).toBe(true));
  await flushPromises();
}
