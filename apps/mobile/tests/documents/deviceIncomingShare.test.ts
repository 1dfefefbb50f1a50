import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { deleteIfExists, prepareCacheFile } from '../../src/services/files/cache';
import { deviceIncomingShare } from '../../src/services/incomingShare/device';
import { emitAppState } from '../fakes/appState';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(() => []),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));

const sharing = jest.mocked(Sharing);
const libraryCopy = prepareCacheFile(['expo-sharing'], 'Lease.pdf');
const listener = jest.fn();
let unsubscribe: () => void;

function setPayload(payload: Partial<Sharing.ResolvedSharePayload>) {
  const payloads = [payload as Sharing.ResolvedSharePayload];
  sharing.getSharedPayloads.mockReturnValue(payloads);
  sharing.getResolvedSharedPayloadsAsync.mockResolvedValue(payloads);
  sharing.clearSharedPayloads.mockImplementation(() => {
    sharing.getSharedPayloads.mockReturnValue([]);
    deleteIfExists(libraryCopy);
  });
}

function setFilePayload() {
  setPayload({
    shareType: 'file',
    value: 'content://downloads/42',
    contentUri: libraryCopy.uri,
    contentMimeType: 'application/pdf',
    originalName: 'Lease.pdf',
  });
}

async function launchApp() {
  unsubscribe = deviceIncomingShare.subscribe(listener);
  await emitAppState('active');
}

afterEach(() => {
  unsubscribe();
  jest.clearAllMocks();
});

test('the share that launched the app is delivered once', async () => {
  setPayload({ shareType: 'text', value: 'Où est la gare ?' });
  await launchApp();
  await emitAppState('active');
  expect(listener.mock.calls).toEqual([[{ kind: 'text', text: 'Où est la gare ?' }]]);
});

test('a share to the running app is delivered when it returns to the foreground', async () => {
  await launchApp();
  setPayload({ shareType: 'text', value: 'Hello' });
  await emitAppState('active');
  expect(listener).toHaveBeenCalledWith({ kind: 'text', text: 'Hello' });
});

test('a shared link stays text and is not requested', async () => {
  setPayload({ shareType: 'url', value: 'https://example.com/private' });
  await launchApp();
  expect(listener).toHaveBeenCalledWith({ kind: 'text', text: 'https://example.com/private' });
  expect(sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test("a shared file outlives the library's copy", async () => {
  libraryCopy.write('%PDF-1.7');
  setFilePayload();
  await launchApp();
  const { file } = listener.mock.lastCall[0];
  expect(file).toMatchObject({ name: 'Lease.pdf', mimeType: 'application/pdf', sizeBytes: 8 });
  expect(await new File(file.uri).text()).toBe('%PDF-1.7');
});

test('a file that the library failed to copy is reported as unreadable', async () => {
  setFilePayload();
  await launchApp();
  expect(listener).toHaveBeenCalledWith({ kind: 'unreadable' });
});
