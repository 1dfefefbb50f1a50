import type { DownloadRequest, Files, LocalFile, TextFile } from '../../src/services/files/types';

export function createFakeFiles() {
  return {
    pickFile: jest.fn(async (): Promise<LocalFile | null> => null),
    createUploadPart: jest.fn(async (file: LocalFile) => new Blob([], { type: file.mimeType })),
    downloadFile: jest.fn(async ({ cacheKey, fileName, mimeType }: DownloadRequest) => ({
      uri: `file:///cache/downloads/${cacheKey}`,
      name: fileName,
      mimeType,
      sizeBytes: 1,
    })),
    shareFile: jest.fn<Promise<void>, [LocalFile, string]>().mockResolvedValue(),
    shareTextFile: jest.fn<Promise<void>, [TextFile]>().mockResolvedValue(),
    deleteFile: jest.fn(),
    listDownloadKeys: jest.fn((): string[] => []),
    deleteDownloads: jest.fn(),
    deleteAllFiles: jest.fn(),
  } satisfies Files;
}
