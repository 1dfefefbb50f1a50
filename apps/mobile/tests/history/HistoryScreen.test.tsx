import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { ApiError } from '../../src/api/errors';
import { getDatabase } from '../../src/database/connection';
import { HISTORY_PAGE_SIZE } from '../../src/screens/history/useHistoryEntries';
import { useHistoryStore } from '../../src/stores/historyStore';
import { buildAccount, buildJob, type JobOverrides } from '../fakes/fixtures';
import {
  flushPromises,
  pressButton,
  pressTab,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';

const STATION = {
  sourceText: 'Where is the station?',
  translations: { es: '¿Dónde está la estación?', 'zh-Hans': '火车站在哪里？' },
};
const PEANUTS = {
  sourceText: 'No peanuts',
  translations: { it: 'Senza arachidi' },
  favourite: true,
};

async function openHistory(jobs: JobOverrides[], options?: RenderAppOptions) {
  const app = await renderApp(options);
  await act(async () => {
    for (const job of jobs) await useHistoryStore.getState().saveJob(buildJob(job));
  });
  await pressTab('History');
  return app;
}

function getEntries() {
  return screen.queryAllByTestId('history-entry');
}

function getOnlyEntry() {
  return screen.getByTestId('history-entry');
}

async function searchHistory(searchText: string) {
  fireEvent.changeText(screen.getByLabelText('Search in any language'), searchText);
  await flushPromises();
}

test('an empty history leads to Translate', async () => {
  await openHistory([]);
  await pressButton('Start translating');
  expect(screen.getByLabelText('Text to translate')).toBeOnTheScreen();
});

test('entries are grouped by day, newest first', async () => {
  const createdAt = subDays(Date.now(), 1).toISOString();
  await openHistory([
    { createdAt },
    {},
    { createdAt },
    { createdAt: new Date(2020, 0, 4).toISOString() },
  ]);
  const headings = within(screen.getByTestId('history-list')).getAllByRole('heading');
  expect(headings.map(({ children }) => children[0])).toEqual([
    'Today',
    'Yesterday',
    '4 January 2020',
  ]);
});

test('a five-line text shows all five lines', async () => {
  const sourceText = 'Bring:\n- milk\n- eggs\n\nThanks';
  await openHistory([{ sourceText }]);
  expect(screen.getByText(sourceText, { normalizer: String })).toHaveProp('numberOfLines', 5);
});

test('a search shows the translation that matched', async () => {
  await openHistory([STATION, PEANUTS]);
  await searchHistory('车站');
  expect(getOnlyEntry()).toHaveTextContent(/火车站在哪里？/);
});

test('a search shows the part of a long text that matched', async () => {
  await openHistory([{ sourceText: `${'The tenant agrees. '.repeat(50)}Return all keys.` }]);
  await searchHistory('keys');
  expect(getOnlyEntry()).toHaveTextContent(/^….*Return all keys\./);
});

test('a search marks the match with its own case and accents', async () => {
  await openHistory([STATION]);
  await searchHistory('donde');
  expect(screen.getByTestId('search-match')).toHaveTextContent('Dónde');
});

test('Favourites shows only starred entries', async () => {
  await openHistory([STATION, PEANUTS]);
  fireEvent.press(screen.getByRole('radio', { name: 'Favourites' }));
  await flushPromises();
  expect(getOnlyEntry()).toHaveTextContent(/No peanuts/);
});

test('a long press offers to make an entry a favourite', async () => {
  await openHistory([STATION]);
  fireEvent(getOnlyEntry(), 'longPress');
  await pressButton('Add to favourites');
  expect(await screen.findByLabelText(/^Where is the station.*, favourite$/)).toBeOnTheScreen();
});

test('the Delete accessibility action can be undone', async () => {
  await openHistory([STATION]);
  fireEvent(getOnlyEntry(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushPromises();
  expect(getEntries()).toHaveLength(0);

  await pressButton('Undo');
  expect(getEntries()).toHaveLength(1);
});

test('Clear all deletes nothing before it is confirmed', async () => {
  await openHistory([STATION, PEANUTS]);
  await pressButton('Clear all');
  expect(getEntries()).toHaveLength(2);

  await pressButton('Clear history');
  expect(await screen.findByText('No translations yet')).toBeOnTheScreen();
});

test('Clear all can keep the favourites', async () => {
  await openHistory([STATION, PEANUTS]);
  await pressButton('Clear all');
  await pressButton('Clear, but keep favourites');
  await screen.findByText('History cleared');
  await flushPromises();
  expect(getOnlyEntry()).toHaveTextContent(/No peanuts/);
});

test('the next page loads only at the end of the list', async () => {
  await openHistory(Array(HISTORY_PAGE_SIZE + 5).fill({}));
  const list = screen.getByTestId('history-list');
  expect(list.props.data).toHaveLength(HISTORY_PAGE_SIZE);

  fireEvent(list, 'endReached');
  await flushPromises();
  expect(list.props.data).toHaveLength(HISTORY_PAGE_SIZE + 5);
});

test('exporting favourites shares all of them, not only the loaded page', async () => {
  const { services } = await openHistory([STATION, ...Array(201).fill(PEANUTS)]);
  fireEvent.press(screen.getByRole('radio', { name: 'Favourites' }));
  await pressButton('Export');
  await pressButton(/^Spreadsheet/);
  await waitFor(() => expect(services.files.shareTextFile).toHaveBeenCalled());

  const [file] = services.files.shareTextFile.mock.calls[0]!;
  expect(file.text.match(/^"[^"]+"/gm)).toEqual(Array(201).fill('"No peanuts"'));
});

test('entries that are only on this device can be uploaded from the list', async () => {
  const { api } = await openHistory([STATION], { user: buildAccount() });
  await pressButton('Upload');
  expect(api.getRequests('POST /sync/push')).toHaveLength(1);
});

test('a failed sync is shown', async () => {
  await openHistory([], {
    user: buildAccount(),
    configureApi: (api) =>
      api.on('GET /sync/pull', () => Promise.reject(new ApiError('internal_error'))),
  });
  expect(screen.getByText(/^Couldn’t sync/)).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  await openHistory([STATION]);
  jest.spyOn(getDatabase(), 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await searchHistory('station');
  await pressButton('Try again');
  expect(getEntries()).toHaveLength(1);
});
