import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  CACHE_DIRECTORY_NAMES,
  deleteIfExists,
  prepareCacheFile,
  UNKNOWN_MIME_TYPE,
} from './cache';
import type { Files } from './types';

export const deviceFiles: Files = {
  async pickFile(mimeTypes) {
    // Android filters by the type that a file was saved with, which is often the generic one.
    const type = Platform.OS === 'android' ? [...mimeTypes, UNKNOWN_MIME_TYPE] : mimeTypes;
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
      // Cloud storage providers on Android can omit the size or report 0.
      sizeBytes: new File(asset.uri).size,
    };
  },

  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),

  async downloadFile({ url, headers, cacheKey, fileName, mimeType }) {
    const pathSegments = [CACHE_DIRECTORY_NAMES.downloads, cacheKey];
    const file = prepareCacheFile(pathSegments, fileName);
    if (!file.exists) {
      // On Android a failed download leaves a truncated file at its destination.
      const partialFile = prepareCacheFile(pathSegments, 'download.partial');
      await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
      await partialFile.move(file);
    }
    return { uri: file.uri, name: fileName, mimeType, sizeBytes: file.size };
  },

  shareFile: ({ uri, mimeType }, dialogTitle) => shareAsync(uri, { mimeType, dialogTitle }),

  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareCacheFile([CACHE_DIRECTORY_NAMES.exports], fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  deleteFile: ({ uri }) => deleteIfExists(new File(uri)),

  listDownloadKeys() {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAMES.downloads);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  deleteDownloads(cacheKey) {
    deleteIfExists(new Directory(Paths.cache, CACHE_DIRECTORY_NAMES.downloads, cacheKey));
  },

  deleteAllFiles() {
    for (const directoryName of Object.values(CACHE_DIRECTORY_NAMES)) {
      deleteIfExists(new Directory(Paths.cache, directoryName));
    }
  },
};
