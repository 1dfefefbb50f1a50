import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { useComposerStore, type ComposerInput } from '../../src/stores/composerStore';
import { useHistoryStore } from '../../src/stores/historyStore';
import type { FakeApi } from '../fakes/api';
import { getSentJobs } from '../fakes/translateRoute';
import { flushPromises, pressButton } from './renderApp';

export * from '../fakes/translateRoute';

export const getSourceInput = () => screen.getByLabelText('Text to translate');

export const getCard = (code: string) => within(screen.getByTestId(`result-card-${code}`));

export function typeText(text: string) {
  fireEvent.changeText(getSourceInput(), text);
}

export function setInput(changes: Partial<ComposerInput>) {
  act(() => useComposerStore.getState().updateInput(changes));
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
