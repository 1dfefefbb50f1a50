import { create } from 'zustand';

import { documentsApi, type DocumentUpload } from '../api/documents';
import type { DocumentJob } from '../api/types';
import type { LocalFile } from '../services/files/types';
import { getServices } from '../services/registry';
import { DOCUMENT_MIME_TYPES } from '../utils/documentFiles';
import { AUTO_DETECT } from '../utils/languages';
import { useComposerStore } from './composerStore';
import { addDocument, useDocumentStore } from './documentStore';
import { useGlossaryStore } from './glossaryStore';
import { useSyncStore } from './syncStore';
import { showToast } from './toastStore';
import { useUsageStore } from './usageStore';

export class GlossarySyncError extends Error {
  override name = 'GlossarySyncError';
}

interface UploadLanguages {
  sourceLang: string;
  targetLangs: string[];
}

interface UploadState extends UploadLanguages {
  file: LocalFile | null;
  /** From 0 to 100 during an upload, else null. */
  percent: number | null;
  /** The documents that were listed before the draft's first failed or cancelled upload. */
  earlierDocumentIds: string[] | null;
  /** Opens the file picker, and resolves to whether a file was chosen. Never rejects. */
  pickFile: () => Promise<boolean>;
  /** Starts a draft with the composer's targets, or replaces the current draft's file. */
  setFile: (file: LocalFile) => void;
  setLanguages: (changes: Partial<UploadLanguages>) => void;
  /** Resolves to null when the upload is cancelled. */
  uploadFile: (file: LocalFile) => Promise<DocumentJob | null>;
  cancelUpload: () => void;
  discardDraft: () => void;
}

let currentUpload: AbortController | undefined;

/** The server applies its own copy of the glossary to a document. */
async function syncGlossary(): Promise<void> {
  const { syncNow, countUnsyncedChanges } = useSyncStore.getState();
  await syncNow();
  if (useSyncStore.getState().status !== 'failed') return;
  const unsyncedCount = await countUnsyncedChanges();
  if (unsyncedCount > 0 && useGlossaryStore.getState().terms.length > 0) {
    throw new GlossarySyncError(`Sync failed with unsyncedCount=${unsyncedCount}`);
  }
}

function isResultOfUpload(document: DocumentJob, upload: DocumentUpload): boolean {
  const fieldNames = ['sizeBytes', 'sourceLang', 'targetLangs', 'tone', 'context'] as const;
  return fieldNames.every((name) => String(document[name]) === String(upload[name]));
}

/** An attempt whose response was lost may have made a job, and a second job would count again. */
async function findAcceptedDocument(upload: DocumentUpload): Promise<DocumentJob | undefined> {
  const { earlierDocumentIds } = useUploadStore.getState();
  if (!earlierDocumentIds) return undefined;
  return (await documentsApi.listDocuments()).find(
    (document) => !earlierDocumentIds.includes(document.id) && isResultOfUpload(document, upload),
  );
}

async function sendFile(file: LocalFile, signal: AbortSignal): Promise<DocumentJob> {
  const { sourceLang, targetLangs } = useUploadStore.getState();
  const { tone, context } = useComposerStore.getState();
  await syncGlossary();
  const filePart = await getServices().files.createUploadPart(file);
  const { name: fileName, sizeBytes } = file;
  const upload = { filePart, fileName, sizeBytes, sourceLang, targetLangs, tone, context };
  const onProgress = (fraction: number) => {
    if (!signal.aborted) useUploadStore.setState({ percent: Math.round(fraction * 100) });
  };
  const acceptedDocument = await findAcceptedDocument(upload);
  return acceptedDocument ?? documentsApi.uploadDocument(upload, { signal, onProgress });
}

export const useUploadStore = create<UploadState>()((set, get) => ({
  file: null,
  percent: null,
  earlierDocumentIds: null,
  sourceLang: AUTO_DETECT,
  targetLangs: [],

  async pickFile() {
    try {
      const file = await getServices().files.pickFile(Object.values(DOCUMENT_MIME_TYPES));
      if (file) get().setFile(file);
      return file !== null;
    } catch {
      showToast('Couldn’t open that file. Download it to your phone and try again.', {
        kind: 'error',
      });
      return false;
    }
  },

  setFile(file) {
    if (!get().file) {
      const { targetsPerJob } = useUsageStore.getState().limits;
      const targetLangs = useComposerStore.getState().targetLangs.slice(0, targetsPerJob);
      set({ sourceLang: AUTO_DETECT, targetLangs });
    }
    get().discardDraft();
    set({ file });
  },

  setLanguages: (changes) => set(changes),

  async uploadFile(file) {
    currentUpload = new AbortController();
    const { signal } = currentUpload;
    const listedIds = useDocumentStore.getState().documents.map(({ id }) => id);
    set({ percent: 0 });
    try {
      const document = await sendFile(file, signal);
      if (signal.aborted) return null;
      addDocument(document);
      return document;
    } catch (error) {
      // The server may have accepted the file although its response did not arrive.
      if (get().file === file) set({ earlierDocumentIds: get().earlierDocumentIds ?? listedIds });
      void useDocumentStore.getState().loadDocuments();
      if (signal.aborted) return null;
      throw error;
    } finally {
      // Aborting also ignores a throttled progress event that arrives after the response.
      if (!signal.aborted) get().cancelUpload();
    }
  },

  cancelUpload() {
    currentUpload?.abort();
    set({ percent: null });
  },

  discardDraft() {
    const { file, cancelUpload } = get();
    cancelUpload();
    if (file) getServices().files.deleteFile(file);
    set({ file: null, earlierDocumentIds: null });
  },
}));
