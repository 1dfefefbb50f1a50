import { create } from 'zustand';

import { DOCUMENT_PAGE_SIZE, documentsApi } from '../api/documents';
import { hasErrorCode } from '../api/errors';
import type { DocumentJob, DocumentOutput } from '../api/types';
import type { LocalFile } from '../services/files/types';
import { getServices } from '../services/registry';
import { useSessionStore } from './sessionStore';
import { useUsageStore } from './usageStore';

interface DocumentList {
  /** Newest first. */
  documents: DocumentJob[];
  listStatus: 'loading' | 'loaded' | 'failed';
  hasMore: boolean;
}

interface DocumentState extends DocumentList {
  /** Reloads the newest page. Never rejects. */
  loadDocuments: () => Promise<void>;
  loadOlderDocuments: () => Promise<void>;
  /** Reloads one document, and removes it when the server no longer has it. */
  refreshDocument: (documentId: string) => Promise<void>;
  retryDocument: (documentId: string) => Promise<void>;
  deleteDocument: (documentId: string) => Promise<void>;
  deleteOutput: (documentId: string, languageCode: string) => Promise<void>;
  downloadOutput: (document: DocumentJob, output: DocumentOutput) => Promise<LocalFile>;
}

const EMPTY_LIST: DocumentList = { documents: [], listStatus: 'loading', hasMore: false };

// A read that overlaps a write or a change of session is stale, and its response is discarded.
let writeCount = 0;

export function isDocumentActive({ status }: Pick<DocumentJob, 'status'>): boolean {
  return status !== 'done' && status !== 'failed';
}

export function findDocument(state: DocumentList, documentId: string): DocumentJob | undefined {
  return state.documents.find((document) => document.id === documentId);
}

function refreshUsage(): void {
  void useUsageStore.getState().refreshUsage();
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}

/** Replaces a listed document. Events and polls can arrive out of order, so it never regresses. */
export function updateDocument(document: DocumentJob): void {
  const previous = findDocument(useDocumentStore.getState(), document.id);
  if (!previous || (previous.status === 'done' && isDocumentActive(document))) return;
  const wasActive = isDocumentActive(previous);
  const progress = wasActive ? Math.max(previous.progress, document.progress) : document.progress;
  useDocumentStore.setState(({ documents }) => ({
    documents: documents.map((item) => (item === previous ? { ...document, progress } : item)),
  }));
  if (wasActive !== isDocumentActive(document)) refreshUsage();
}

export function addDocument(document: DocumentJob): void {
  writeCount += 1;
  useDocumentStore.setState(({ documents }) => ({
    documents: [document, ...documents.filter(({ id }) => id !== document.id)],
  }));
  refreshUsage();
}

function removeDocument(documentId: string): void {
  writeCount += 1;
  useDocumentStore.setState(({ documents }) => ({
    documents: documents.filter(({ id }) => id !== documentId),
  }));
  getServices().files.deleteDownloads(documentId);
  refreshUsage();
}

export function resetDocumentList(): void {
  writeCount += 1;
  useDocumentStore.setState(EMPTY_LIST);
}

function applyNewestPage(page: DocumentJob[]): void {
  const { documents, hasMore } = useDocumentStore.getState();
  const isFullPage = page.length === DOCUMENT_PAGE_SIZE;
  const lastIndex = documents.findIndex(({ id }) => id === page.at(-1)?.id);
  const olderDocuments = isFullPage && lastIndex >= 0 ? documents.slice(lastIndex + 1) : [];
  useDocumentStore.setState({
    documents: [...page, ...olderDocuments],
    listStatus: 'loaded',
    hasMore: olderDocuments.length > 0 ? hasMore : isFullPage,
  });
  if (documents.some(isDocumentActive)) refreshUsage();
}

/** Deletes the downloads of documents that were deleted on another device. */
function deleteUnlistedDownloads(): void {
  const { files } = getServices();
  files
    .listDownloadKeys()
    .filter((documentId) => !findDocument(useDocumentStore.getState(), documentId))
    .forEach((documentId) => files.deleteDownloads(documentId));
}

export const useDocumentStore = create<DocumentState>()((set, get) => ({
  ...EMPTY_LIST,

  async loadDocuments() {
    if (!useSessionStore.getState().user) return;
    const initialWriteCount = writeCount;
    if (get().listStatus === 'failed') set({ listStatus: 'loading' });
    const page = await documentsApi.listDocuments().catch(() => null);
    if (writeCount !== initialWriteCount) return get().loadDocuments();
    if (!page) return set({ listStatus: 'failed' });
    applyNewestPage(page);
    deleteUnlistedDownloads();
  },

  async loadOlderDocuments() {
    const lastId = get().documents.at(-1)?.id;
    const page = await documentsApi.listDocuments(lastId);
    if (get().documents.at(-1)?.id !== lastId) return;
    set({ documents: [...get().documents, ...page], hasMore: page.length === DOCUMENT_PAGE_SIZE });
  },

  async refreshDocument(documentId) {
    const initialWriteCount = writeCount;
    const document = await documentsApi.getDocument(documentId).catch(ignoreNotFound);
    if (writeCount !== initialWriteCount) return;
    if (document) updateDocument(document);
    else removeDocument(documentId);
  },

  async retryDocument(documentId) {
    const document = await documentsApi.retryDocument(documentId);
    writeCount += 1;
    updateDocument(document);
  },

  async deleteDocument(documentId) {
    await documentsApi.deleteDocument(documentId).catch(ignoreNotFound);
    removeDocument(documentId);
  },

  async deleteOutput(documentId, languageCode) {
    await documentsApi.deleteOutput(documentId, languageCode).catch(ignoreNotFound);
    writeCount += 1;
    getServices().files.deleteDownloads(`${documentId}/${languageCode}`);
    const document = findDocument(get(), documentId);
    if (!document) return;
    const outputs = document.outputs.filter(({ lang }) => lang !== languageCode);
    updateDocument({ ...document, outputs });
  },

  async downloadOutput(document, output) {
    try {
      return await getServices().files.downloadFile({
        ...documentsApi.getOutputRequest(document.id, output.lang),
        cacheKey: `${document.id}/${output.lang}`,
        fileName: output.fileName,
        mimeType: document.mimeType,
      });
    } catch (error) {
      // A download bypasses the API client. This request detects a lost connection, an expired
      // session or a deleted output.
      await get().refreshDocument(document.id);
      throw error;
    }
  },
}));
