import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import type { LocalFile } from '../../src/services/files/types';
import { useComposerStore } from '../../src/stores/composerStore';
import { useGlossaryStore } from '../../src/stores/glossaryStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { buildAccount, buildUsage } from '../fakes/fixtures';
import { createFakeIncomingShare } from '../fakes/incomingShare';
import { pressButton, renderApp, type RenderAppOptions } from '../support/renderApp';
import {
  advanceTime,
  buildDocument,
  createFailingHandler,
  LEASE_FILE,
  renderDocuments,
} from './support';

// No test here needs the first tab, which is slow to render.
jest.mock('../../src/screens/translate/TranslateScreen', () => ({ TranslateScreen: () => null }));
jest.useFakeTimers();

const MEBIBYTE = 1024 * 1024;

async function renderUploadStep(file: Partial<LocalFile> = {}, options?: RenderAppOptions) {
  const app = await renderDocuments([], options);
  act(() => useComposerStore.getState().updateInput({ targetLangs: ['ja'] }));
  app.api.on('POST /documents', () => buildDocument({ status: 'queued' }));
  app.services.files.pickFile.mockResolvedValue({ ...LEASE_FILE, ...file });
  await pressButton('Upload');
  const getSentField = (name: string) =>
    app.api.getRequests<FormData>('POST /documents')[0]?.body.getAll(name);
  return { ...app, getSentField };
}

describe('checks before sending', () => {
  test.each([
    [{ name: 'Photo.png', mimeType: 'image/png' }, 'Not a PDF or Word file'],
    [{ name: 'Lease.DOC', mimeType: 'application/msword' }, 'This is an old Word file'],
    [{ sizeBytes: 0 }, 'This file is empty'],
    [{ sizeBytes: 10 * MEBIBYTE + 1 }, 'This file is too large'],
  ])('%j is rejected with its reason', async (file, expectedReason) => {
    await renderUploadStep(file);
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Translate document' })).toBeNull();
  });

  test('Premium accepts a file of 50 MB', async () => {
    const user = buildAccount({ plan: 'premium' });
    await renderUploadStep({ sizeBytes: 50 * MEBIBYTE }, { user });
    expect(screen.getByRole('button', { name: 'Translate document' })).toBeEnabled();
  });

  test('Upload opens the Paywall when the monthly documents are used', async () => {
    await renderUploadStep(
      {},
      { configureApi: ({ on }) => on('GET /usage', () => buildUsage({ documents: 5 })) },
    );
    expect(navigationRef.getCurrentRoute()?.params).toEqual({ reason: 'documents_per_month' });
  });
});

describe('sending', () => {
  test('a PDF with a generic type and an upper-case extension is sent under its name', async () => {
    const name = 'Résumé 履歴書 (final).PDF';
    const { getSentField } = await renderUploadStep({ name, mimeType: 'application/octet-stream' });
    await pressButton('Translate document');
    expect(getSentField('fileName')).toEqual([name]);
  });

  test("the picked targets are sent and leave the composer's unchanged", async () => {
    const { getSentField } = await renderUploadStep();
    await pressButton('Add languages');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Arabic' }));
    await pressButton('Done');
    await pressButton('Translate document');
    expect(getSentField('targetLangs')).toEqual(['ja', 'ar']);
    expect(useComposerStore.getState().targetLangs).toEqual(['ja']);
  });

  test('the picked source language is sent', async () => {
    const { getSentField } = await renderUploadStep();
    await pressButton('Document language: Detect');
    fireEvent.press(screen.getByRole('radio', { name: 'Arabic' }));
    await pressButton('Translate document');
    expect(getSentField('sourceLang')).toEqual(['ar']);
  });

  test('the tone and context are sent', async () => {
    const { getSentField } = await renderUploadStep();
    await pressButton(/^Options/);
    fireEvent.press(screen.getByRole('radio', { name: 'Formal' }));
    fireEvent.changeText(screen.getByLabelText('Context'), 'A flat rental');
    await pressButton('Done');
    await pressButton('Translate document');
    expect(['tone', 'context'].flatMap(getSentField)).toEqual(['formal', 'A flat rental']);
  });

  test('the upload waits for a sync', async () => {
    const { api } = await renderUploadStep();
    const page = { changes: [], revision: 0, hasMore: false };
    api.on('GET /sync/pull', () => new Promise((resolve) => setTimeout(resolve, 1_000, page)));
    await pressButton('Translate document');
    expect(api.getRequests('POST /documents')).toHaveLength(0);
    await advanceTime(1_000);
    expect(api.getRequests('POST /documents')).toHaveLength(1);
  });

  test('a glossary term that cannot sync stops the upload', async () => {
    const { api } = await renderUploadStep();
    api.on('POST /sync/push', createFailingHandler('service_unavailable', { status: 503 }));
    await act(() => useGlossaryStore.getState().saveTerm({ term: 'Tutti', translations: {} }));
    await pressButton('Translate document');
    expect(screen.getByText('Your glossary hasn’t synced')).toBeOnTheScreen();
  });

  test('an accepted upload opens Document Detail and deletes the local copy', async () => {
    const { services } = await renderUploadStep();
    await pressButton('Translate document');
    expect(screen.getByText('Queued')).toBeOnTheScreen();
    expect(services.files.deleteFile).toHaveBeenCalledWith(LEASE_FILE);
  });

  test('Cancel returns to the form without an error', async () => {
    const { api } = await renderUploadStep();
    api.on('POST /documents', () => new Promise(() => {}));
    await pressButton('Translate document');
    await pressButton('Cancel upload');
    expect(screen.getByRole('button', { name: 'Translate document' })).toBeEnabled();
    expect(screen.queryByText('Upload failed')).toBeNull();
  });

  test("a refusal shows the server's reason", async () => {
    const { api } = await renderUploadStep();
    api.on('POST /documents', createFailingHandler('password_protected', { status: 422 }));
    await pressButton('Translate document');
    expect(screen.getByText(/This file has a password/)).toBeOnTheScreen();
  });

  test('a file that the server cannot read is not offered for another upload', async () => {
    const { api } = await renderUploadStep();
    api.on('POST /documents', createFailingHandler('damaged_file', { status: 422 }));

    await pressButton('Translate document');

    expect(screen.queryByRole('button', { name: 'Translate document' })).toBeNull();
  });

  test('a limit that the server enforces opens the Paywall', async () => {
    const { api } = await renderUploadStep();
    const details = { status: 402, limitName: 'documents_per_month' } as const;
    api.on('POST /documents', createFailingHandler('limit_exceeded', details));
    await pressButton('Translate document');
    expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
  });
});

describe('sharing into Tutti', () => {
  const SHARED_FILE = { kind: 'file', file: LEASE_FILE } as const;

  test('text opens Translate and follows what was typed', async () => {
    const { services } = await renderDocuments([]);
    act(() => useComposerStore.getState().updateInput({ sourceText: 'Hello.' }));
    await act(async () => services.incomingShare.emitShare({ kind: 'text', text: 'Gate 4.' }));
    expect(screen.getByLabelText('Translate tab')).toBeSelected();
    expect(useComposerStore.getState().sourceText).toBe('Hello. Gate 4.');
  });

  test('a file that launched the app opens the upload step', async () => {
    const incomingShare = createFakeIncomingShare(SHARED_FILE);
    await renderApp({ user: buildAccount(), services: { incomingShare } });
    expect(await screen.findByRole('heading', { name: 'Lease.docx' })).toBeOnTheScreen();
  });

  test('a file replaces the one in an open upload step', async () => {
    const { services } = await renderUploadStep({ name: 'Menu.pdf', uri: 'file:///menu.pdf' });
    await act(async () => services.incomingShare.emitShare(SHARED_FILE));
    expect(screen.getByRole('heading', { name: 'Lease.docx' })).toBeOnTheScreen();
  });

  test('a guest reaches the upload step through sign-in', async () => {
    const { services } = await renderApp();
    await act(async () => services.incomingShare.emitShare(SHARED_FILE));
    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
    const session = { sessionToken: 'session-token', user: buildAccount() };
    await act(() => useSessionStore.getState().startSession(session));
    expect(await screen.findByRole('heading', { name: 'Lease.docx' })).toBeOnTheScreen();
  });

  test('unreadable content is reported', async () => {
    const { services } = await renderApp();
    await act(async () => services.incomingShare.emitShare({ kind: 'unreadable' }));
    expect(await screen.findByText(/couldn’t read what you shared/)).toBeOnTheScreen();
  });
});
