import { ApiError } from '../../src/api/errors';
import type { DocumentJob } from '../../src/api/types';
import { useDocumentStore } from '../../src/stores/documentStore';
import { startDocuments } from '../../src/stores/startDocuments';
import { useUploadStore } from '../../src/stores/uploadStore';
import { advanceTime, ana, startDataLayer } from '../data/dataLayer';
import { buildDocument, LEASE_FILE } from './fixtures';

async function startWithDocuments(documents: DocumentJob[]) {
  const { api } = await startDataLayer(ana, startDocuments);
  api.on('GET /documents', () => [...documents]);
  await useDocumentStore.getState().loadDocuments();
  return api;
}

describe('sending a file again after a timeout', () => {
  const uploadLease = () => useUploadStore.getState().uploadFile(LEASE_FILE);

  async function timeOutUpload({ isAccepted }: { isAccepted: boolean }) {
    const documents = [buildDocument({ id: 'earlier' })];
    const api = await startWithDocuments(documents);
    api.on('POST /documents', () => {
      if (isAccepted) documents.unshift(buildDocument({ id: 'first-attempt' }));
      throw new ApiError('timeout');
    });
    useUploadStore.getState().setFile(LEASE_FILE);
    useUploadStore.getState().setLanguages({ targetLangs: buildDocument().targetLangs });
    await expect(uploadLease()).rejects.toThrow(ApiError);
    api.on('POST /documents', () => buildDocument({ id: 'second-attempt' }));
  }

  test('returns the job that the server had accepted', async () => {
    await timeOutUpload({ isAccepted: true });
    expect(await uploadLease()).toMatchObject({ id: 'first-attempt' });
  });

  test('makes a job when the server had accepted none', async () => {
    await timeOutUpload({ isAccepted: false });
    expect(await uploadLease()).toMatchObject({ id: 'second-attempt' });
  });

  test('makes a job when the targets have changed', async () => {
    await timeOutUpload({ isAccepted: true });
    useUploadStore.getState().setLanguages({ targetLangs: ['fr'] });
    expect(await uploadLease()).toMatchObject({ id: 'second-attempt' });
  });
});

test('a late poll does not reopen a finished job', async () => {
  const activeDocument = buildDocument({ status: 'processing' });
  const api = await startWithDocuments([activeDocument]);
  const responders: ((document: DocumentJob) => void)[] = [];
  api.on('GET /documents/:id', () => new Promise((resolve) => responders.push(resolve)));
  await advanceTime(6_000);
  responders[1]!(buildDocument({ status: 'done' }));
  responders[0]!(activeDocument);
  await advanceTime();
  expect(useDocumentStore.getState().documents).toMatchObject([{ status: 'done' }]);
});
