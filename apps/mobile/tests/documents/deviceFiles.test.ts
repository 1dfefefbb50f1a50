import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { configureApiClient } from '../../src/api/client';
import { documentsApi } from '../../src/api/documents';
import { prepareCacheFile } from '../../src/services/files/cache';
import { deviceFiles } from '../../src/services/files/device';
import { installFakeApi } from '../fakes/api';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// axios reads the global FormData when it is loaded, and Jest's is Node's.
jest.mock('axios', () => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

const FILE_NAME = 'Résumé 履歴書 (final).PDF';
const DOWNLOAD = {
  url: 'https://api.tutti.test/documents/1/files/ja',
  headers: { Authorization: 'Bearer session-token' },
  cacheKey: 'document-1/ja',
  fileName: 'Résumé 履歴書 [v2] 100% (Japanese).pdf',
  mimeType: 'application/pdf',
};

const downloadSpy = jest.spyOn(File, 'downloadFileAsync');

async function pickFile() {
  const copy = prepareCacheFile(['DocumentPicker'], 'f3a1.PDF');
  copy.write('%PDF-1.7');
  const assets = [{ uri: copy.uri, name: FILE_NAME, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return (await deviceFiles.pickFile(['application/pdf']))!;
}

afterEach(() => {
  deviceFiles.deleteAllFiles();
  jest.clearAllMocks();
});

describe('picking', () => {
  test('a file without a reported type or size keeps its name and gets its real size', async () => {
    expect(await pickFile()).toMatchObject({
      name: FILE_NAME,
      mimeType: 'application/octet-stream',
      sizeBytes: 8,
    });
  });

  test('files of the generic type are offered on Android only', async () => {
    await pickFile();
    const { type } = jest.mocked(getDocumentAsync).mock.lastCall![0]!;
    expect(type?.includes('application/octet-stream')).toBe(Platform.OS === 'android');
  });

  test('cancelling the picker returns null', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFiles.pickFile(['application/pdf'])).toBeNull();
  });
});

describe("uploading with React Native's FormData", () => {
  async function uploadPickedFile() {
    configureApiClient({
      baseUrl: 'https://api.tutti.test',
      getCredentials: () => ({ sessionToken: 'session-token', installId: 'install-id' }),
      onSessionRejected: jest.fn(),
      onReachabilityChange: jest.fn(),
    });
    const api = installFakeApi();
    api.on<{ getParts(): unknown[] }>('POST /documents', ({ body }) => body.getParts());
    const file = await pickFile();
    const upload = {
      filePart: await deviceFiles.createUploadPart(file),
      fileName: file.name,
      sizeBytes: file.sizeBytes,
      sourceLang: 'auto',
      targetLangs: ['ja'],
      tone: 'automatic' as const,
      context: '',
    };
    const options = { signal: new AbortController().signal, onProgress: jest.fn() };
    return { file, parts: await documentsApi.uploadDocument(upload, options) };
  }

  test('the file is streamed from its URI', async () => {
    const { file, parts } = await uploadPickedFile();
    expect(parts).toContainEqual(
      expect.objectContaining({ fieldName: 'file', uri: file.uri, type: file.mimeType }),
    );
  });

  test('the name is also sent unencoded, as a field', async () => {
    const { parts } = await uploadPickedFile();
    expect(parts).toContainEqual(
      expect.objectContaining({ fieldName: 'fileName', string: FILE_NAME }),
    );
  });
});

describe('downloading', () => {
  test('the request carries the session headers', async () => {
    await deviceFiles.downloadFile(DOWNLOAD);
    expect(downloadSpy.mock.lastCall?.[2]?.headers).toEqual(DOWNLOAD.headers);
  });

  test('the file is saved under its own name', async () => {
    const { uri } = await deviceFiles.downloadFile(DOWNLOAD);
    expect(new File(uri)).toMatchObject({ name: DOWNLOAD.fileName, exists: true });
  });

  test('the URI has no character that java.net.URI rejects', async () => {
    expect((await deviceFiles.downloadFile(DOWNLOAD)).uri).not.toMatch(/[[\] ]/);
  });

  test('a second request uses the cached copy', async () => {
    await deviceFiles.downloadFile(DOWNLOAD);
    await deviceFiles.downloadFile(DOWNLOAD);
    expect(downloadSpy).toHaveBeenCalledTimes(1);
  });

  test('a truncated download is not used as the cached copy', async () => {
    downloadSpy.mockImplementationOnce(async (_url, destination) => {
      (destination as File).write('truncated');
      throw new Error('Connection reset');
    });
    await expect(deviceFiles.downloadFile(DOWNLOAD)).rejects.toThrow('Connection reset');
    const { uri } = await deviceFiles.downloadFile(DOWNLOAD);
    expect(await new File(uri).text()).not.toBe('truncated');
  });
});

describe('sharing', () => {
  test('the share sheet receives the local URI and the MIME type', async () => {
    const file = await deviceFiles.downloadFile(DOWNLOAD);
    await deviceFiles.shareFile(file, 'Open with');
    expect(shareAsync).toHaveBeenCalledWith(file.uri, {
      mimeType: 'application/pdf',
      dialogTitle: 'Open with',
    });
  });

  test('a text file replaces an earlier export of the same name', async () => {
    const textFile = { fileName: 'History.csv', mimeType: 'text/csv' };
    await deviceFiles.shareTextFile({ ...textFile, text: 'an earlier, longer export' });
    await deviceFiles.shareTextFile({ ...textFile, text: '駅,gare' });
    expect(await new File(jest.mocked(shareAsync).mock.lastCall![0]).text()).toBe('駅,gare');
  });
});

describe('deleting', () => {
  test("deleting a document's downloads keeps those of other documents", async () => {
    await deviceFiles.downloadFile(DOWNLOAD);
    await deviceFiles.downloadFile({ ...DOWNLOAD, cacheKey: 'document-2/de' });
    deviceFiles.deleteDownloads('document-1');
    expect(deviceFiles.listDownloadKeys()).toEqual(['document-2']);
  });

  test('deleting all files covers picked and downloaded ones', async () => {
    const files = [await pickFile(), await deviceFiles.downloadFile(DOWNLOAD)];
    deviceFiles.deleteAllFiles();
    expect(files.map(({ uri }) => new File(uri).exists)).toEqual([false, false]);
  });
});
