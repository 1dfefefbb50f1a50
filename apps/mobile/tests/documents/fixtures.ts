import type { DocumentJob } from '../../src/api/types';
import type { LocalFile } from '../../src/services/files/types';
import { DOCUMENT_MIME_TYPES } from '../../src/utils/documentFiles';
import { buildAccount } from '../fakes/fixtures';

export const LEASE_FILE: LocalFile = {
  uri: 'file:///cache/DocumentPicker/f3a1.docx',
  name: 'Lease.docx',
  mimeType: DOCUMENT_MIME_TYPES.docx,
  sizeBytes: 412_000,
};

export function buildDocument(overrides: Partial<DocumentJob> = {}): DocumentJob {
  const outputs = [
    { lang: 'ja', fileKey: 'ja', fileName: 'Lease (Japanese).docx', sizeBytes: 420_000 },
    { lang: 'de', fileKey: 'de', fileName: 'Lease (German).docx', sizeBytes: 415_000 },
  ];
  const isDone = (overrides.status ?? 'done') === 'done';
  return {
    id: 'lease',
    userId: buildAccount().id,
    fileName: LEASE_FILE.name,
    mimeType: LEASE_FILE.mimeType,
    sizeBytes: LEASE_FILE.sizeBytes,
    pageCount: 3,
    sourceKey: 'source',
    sourceLang: 'auto',
    detectedLang: 'en',
    targetLangs: ['ja', 'de'],
    tone: 'automatic',
    context: '',
    status: 'done',
    progress: isDone ? 100 : 0,
    outputs: isDone ? outputs : [],
    pagesWithoutText: [],
    error: null,
    errorCode: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
