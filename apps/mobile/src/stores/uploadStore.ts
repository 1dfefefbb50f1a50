import { create } from 'zustand';

import { documentsApi } from '../api/documents';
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

async function sendFile(file: LocalFile, signal: AbortSignal): Promise<DocumentJob> {
  const { sourceLang, targetLangs } = useUploadStore.getState();
  const { tone, context } = useComposerStore.getState();
  await syncGlossary();
  const filePart = await getServices().files.createUploadPart(file);
  const { name: fileName, sizeBytes } = file;
  return documentsApi.uploadDocument(
    { filePart, fileName, sizeBytes, sourceLang, targetLangs, tone, context },
    {
      signal,
      onProgress(fraction) {
        if (!signal.aborted) useUploadStore.setState({ percent: Math.round(fraction * 100) });
      },
    },
  );
}

export const useUploadStore = create<UploadState>()((set, get) => ({
  file: null,
  percent: null,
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
    set({ percent: 0 });
    try {
      const document = await sendFile(file, signal);
      addDocument(document);
      return document;
    } catch (error) {
      // The server may have accepted the file although its response did not arrive.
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
    set({ file: null });
  },
}));
