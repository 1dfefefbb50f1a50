import { act, screen } from '@testing-library/react-native';

import type { DocumentJob } from '../../src/api/types';
import { useSessionStore } from '../../src/stores/sessionStore';
import { emitAppState } from '../fakes/appState';
import { buildAccount } from '../fakes/fixtures';
import { pressButton, type RenderAppOptions } from '../support/renderApp';
import { advanceTime, buildDocument, createFailingHandler, renderDocuments } from './support';

// No test here needs the first tab, which is slow to render.
jest.mock('../../src/screens/translate/TranslateScreen', () => ({ TranslateScreen: () => null }));
jest.useFakeTimers();

async function renderDetail(overrides: Partial<DocumentJob> = {}, options?: RenderAppOptions) {
  const app = await renderDocuments([buildDocument(overrides)], options);
  await pressButton(/^Lease\.docx/);
  return app;
}

async function confirmDeletion(buttonName: string) {
  await pressButton(buttonName);
  await pressButton('Delete');
  await advanceTime(500);
}

describe('list', () => {
  test('a guest is asked to sign in, and nothing is requested', async () => {
    const { api } = await renderDocuments([], { user: undefined });
    expect(screen.getByRole('button', { name: 'Sign in to upload' })).toBeOnTheScreen();
    expect(api.getRequests('GET /documents')).toEqual([]);
  });

  test('a card names the file, its status, targets and pages', async () => {
    await renderDocuments([buildDocument()]);
    const name = 'Lease.docx · Done · into Japanese and German · 3 pages · just now';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('a failed load can be repeated', async () => {
    const { api } = await renderDocuments([], {
      configureApi: ({ on }) => on('GET /documents', createFailingHandler('internal_error')),
    });
    api.on('GET /documents', () => [buildDocument()]);
    await pressButton('Try again');
    expect(screen.getByText('Lease.docx')).toBeOnTheScreen();
  });

  test('going offline shows the banner and disables Upload', async () => {
    const { services } = await renderDocuments([buildDocument()]);
    act(() => services.network.setConnected(false));
    expect(screen.getByText('Offline — connect to translate')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
  });

  test('older documents are requested after the last listed one', async () => {
    const page = Array.from({ length: 50 }, (_item, index) => buildDocument({ id: `id-${index}` }));
    const { api, server } = await renderDocuments(page);
    server.documents = [];
    await pressButton('Show older documents');
    expect(api.getRequests('GET /documents').at(-1)?.query.before).toBe('id-49');
  });
});

describe('polling', () => {
  test('an active job is requested every 3 seconds', async () => {
    const { api } = await renderDocuments([buildDocument({ status: 'queued' })]);
    await advanceTime(9_000);
    expect(api.getRequests('GET /documents/:id')).toHaveLength(3);
  });

  test('polling stops when the job is done', async () => {
    const { api, server } = await renderDocuments([buildDocument({ status: 'processing' })]);
    server.documents = [buildDocument()];
    await advanceTime(12_000);
    expect(screen.getByText('Done')).toBeOnTheScreen();
    expect(api.getRequests('GET /documents/:id')).toHaveLength(1);
  });

  test('polling pauses in the background and resumes in the foreground', async () => {
    const { api } = await renderDocuments([buildDocument({ status: 'processing' })]);
    await emitAppState('background');
    await advanceTime(9_000);
    await emitAppState('active');
    await advanceTime(3_000);
    expect(api.getRequests('GET /documents/:id')).toHaveLength(1);
  });

  test('a poll that is behind an event does not lower the progress', async () => {
    const { api } = await renderDocuments([buildDocument({ status: 'processing', progress: 40 })]);
    const event = { documentId: 'lease', status: 'processing', progress: 62 } as const;
    act(() => api.emitEvent({ type: 'document_progress', ...event }));
    await advanceTime(3_000);
    expect(screen.getByRole('button', { name: /62%/ })).toBeOnTheScreen();
  });
});

describe('outputs', () => {
  test.each(['Open', 'Share'])('%s hands the named file to the share sheet', async (action) => {
    const { services } = await renderDetail();
    await pressButton(`${action} Japanese`);
    expect(services.files.shareFile.mock.lastCall?.[0].name).toBe('Lease (Japanese).docx');
  });

  test('a download is authenticated', async () => {
    const { services } = await renderDetail();
    await pressButton('Open Japanese');
    expect(services.files.downloadFile.mock.lastCall?.[0]).toMatchObject({
      url: 'https://api.tutti.test/documents/lease/files/ja',
      headers: { Authorization: 'Bearer session-token' },
    });
  });

  test('a failed download is reported', async () => {
    const { services } = await renderDetail();
    services.files.downloadFile.mockRejectedValue(new Error('No space left on device'));
    await pressButton('Open Japanese');
    expect(await screen.findByText(/Couldn’t download that file/)).toBeOnTheScreen();
  });

  test('deleting one output keeps the others', async () => {
    const { services } = await renderDetail();
    await confirmDeletion('Delete Japanese');
    expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(1);
    expect(services.files.deleteDownloads.mock.calls).toEqual([['lease/ja']]);
  });

  test('the tone that the job was sent with is shown', async () => {
    await renderDetail({ tone: 'formal' });
    expect(screen.getByText('Formal')).toBeOnTheScreen();
  });

  test('the pages without text are listed', async () => {
    await renderDetail({ pagesWithoutText: [2, 3, 4, 7] });
    expect(screen.getByText(/^Pages 2–4 and 7 had no readable text/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  const OVER_PAGE_LIMIT = { status: 'failed', errorCode: 'page_limit', pageCount: 12 } as const;

  test('Retry queues the job again', async () => {
    const { api } = await renderDetail({ status: 'failed', errorCode: 'engines_unavailable' });
    api.on('POST /documents/:id/retry', () => buildDocument({ status: 'queued' }));
    await pressButton('Retry');
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  test('a scan fails with "No readable text found"', async () => {
    await renderDetail({ status: 'failed', errorCode: 'no_text' });
    expect(screen.getByRole('heading', { name: 'No readable text found' })).toBeOnTheScreen();
  });

  test('Premium is offered when it covers the pages', async () => {
    await renderDetail(OVER_PAGE_LIMIT);
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });

  test('Premium is not offered when it does not cover the pages', async () => {
    await renderDetail({ ...OVER_PAGE_LIMIT, pageCount: 117 });
    expect(screen.queryByRole('button', { name: 'See Premium' })).toBeNull();
  });

  test('after an upgrade the reason says that the plan covers the pages', async () => {
    await renderDetail(OVER_PAGE_LIMIT, { user: buildAccount({ plan: 'premium' }) });
    expect(screen.getByText(/12 pages, which your plan now covers/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('cancelling a running job deletes it and returns to the list', async () => {
    const { api, server } = await renderDetail({ status: 'processing' });
    api.on('DELETE /documents/:id', () => (server.documents = []));
    await confirmDeletion('Cancel and delete');
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });

  test('a failed deletion is reported and keeps the document', async () => {
    const { api } = await renderDetail();
    api.on('DELETE /documents/:id', createFailingHandler('storage_unavailable'));
    await confirmDeletion('Delete document');
    expect(screen.getByText(/Files are unavailable right now/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Lease.docx' })).toBeOnTheScreen();
  });

  test("a deletion on another device removes this device's downloads", async () => {
    const { api, server, services } = await renderDocuments([buildDocument()]);
    services.files.listDownloadKeys.mockReturnValue(['lease']);
    server.documents = [];
    await act(async () => api.emitEvent({ type: 'sync_changed' }));
    expect(services.files.deleteDownloads).toHaveBeenCalledWith('lease');
  });

  test.each([
    ['signing out', 'endSession'],
    ['deleting the account', 'eraseDevice'],
    ['a data-deletion request', 'eraseLocalData'],
  ] as const)('%s removes the documents and their files', async (_cause, actionName) => {
    const { server, services } = await renderDocuments([buildDocument()]);
    server.documents = [];
    await act(() => useSessionStore.getState()[actionName]());
    expect(screen.queryByText('Lease.docx')).toBeNull();
    expect(services.files.deleteAllFiles).toHaveBeenCalled();
  });

  test('a response that arrives after a change of account is not shown', async () => {
    const { api } = await renderDocuments([], {
      configureApi: ({ on }) =>
        on(
          'GET /documents',
          () => new Promise((resolve) => setTimeout(resolve, 5_000, [buildDocument()])),
        ),
    });
    api.on('GET /documents', () => []);
    const otherSession = { sessionToken: 'other-token', user: buildAccount({ id: 'user-ben' }) };
    await act(() => useSessionStore.getState().startSession(otherSession));
    await advanceTime(5_000);
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });
});
