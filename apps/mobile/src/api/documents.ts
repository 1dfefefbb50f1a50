import type { UploadPart } from '../services/files/types';
import { apiClient, getApiUrl, getAuthHeaders } from './client';
import type { DocumentJob, Tone } from './types';

export const DOCUMENT_PAGE_SIZE = 50;

// On Android the timeout covers the whole call, so it grows with the size of the file.
const UPLOAD_BASE_TIMEOUT_MS = 60_000;
const MIN_UPLOAD_BYTES_PER_MS = 25;

export interface DocumentUpload {
  filePart: UploadPart;
  fileName: string;
  sizeBytes: number;
  sourceLang: string;
  targetLangs: string[];
  tone: Tone;
  context: string;
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

function createUploadForm(upload: DocumentUpload): FormData {
  const form = new FormData();
  // React Native percent-encodes the part's own file name.
  form.append('fileName', upload.fileName);
  form.append('sourceLang', upload.sourceLang);
  upload.targetLangs.forEach((code) => form.append('targetLangs', code));
  form.append('tone', upload.tone);
  form.append('context', upload.context);
  // The DOM typings of FormData lack React Native's {uri, name, type} part.
  form.append('file', upload.filePart as Blob);
  return form;
}

export const documentsApi = {
  async uploadDocument(upload: DocumentUpload, options: UploadOptions): Promise<DocumentJob> {
    const response = await apiClient.post<DocumentJob>('/documents', createUploadForm(upload), {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_BASE_TIMEOUT_MS + Math.ceil(upload.sizeBytes / MIN_UPLOAD_BYTES_PER_MS),
      signal: options.signal,
      onUploadProgress: ({ progress }) => options.onProgress(progress ?? 0),
    });
    return response.data;
  },

  async listDocuments(beforeId?: string): Promise<DocumentJob[]> {
    const params = { before: beforeId, limit: DOCUMENT_PAGE_SIZE };
    return (await apiClient.get<DocumentJob[]>('/documents', { params })).data;
  },

  async getDocument(documentId: string): Promise<DocumentJob> {
    return (await apiClient.get<DocumentJob>(`/documents/${documentId}`)).data;
  },

  async retryDocument(documentId: string): Promise<DocumentJob> {
    return (await apiClient.post<DocumentJob>(`/documents/${documentId}/retry`)).data;
  },

  async deleteDocument(documentId: string): Promise<void> {
    await apiClient.delete(`/documents/${documentId}`);
  },

  async deleteOutput(documentId: string, languageCode: string): Promise<void> {
    await apiClient.delete(`/documents/${documentId}/files/${languageCode}`);
  },

  getOutputRequest(documentId: string, languageCode: string) {
    return {
      url: getApiUrl(`/documents/${documentId}/files/${languageCode}`),
      headers: getAuthHeaders(),
    };
  },
};
