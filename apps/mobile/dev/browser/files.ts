import { getDocumentAsync } from 'expo-document-picker';

import type { Files, LocalFile } from '../../src/services/files/types';

export function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

function saveFile({ uri, name }: LocalFile): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

/** Keeps files as blobs and caches nothing. A browser download replaces the share sheet. */
export const browserFiles: Files = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    return file ? createLocalFile(file, file.name) : null;
  },

  async createUploadPart({ uri, name, mimeType }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mimeType });
  },

  async downloadFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
    return createLocalFile(await response.blob(), fileName);
  },

  shareFile: async (file) => saveFile(file),

  async shareTextFile({ fileName, mimeType, text }) {
    saveFile(createLocalFile(new Blob([text], { type: mimeType }), fileName));
  },

  deleteFile: ({ uri }) => URL.revokeObjectURL(uri),
  listDownloadKeys: () => [],
  deleteDownloads: () => undefined,
  deleteAllFiles: () => undefined,
};
