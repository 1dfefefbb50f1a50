/** A file in the app's cache. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** React Native's FormData streams a file that is described by its URI. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** A relative directory path that identifies the content, such as `<document id>/<language>`. */
  cacheKey: string;
  fileName: string;
  mimeType: string;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Returns null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  createUploadPart(file: LocalFile): Promise<UploadPart>;
  /** Returns the cached copy when `cacheKey` was downloaded before. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  shareFile(file: LocalFile, dialogTitle: string): Promise<void>;
  /** Writes `text` as UTF-8 and opens the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
  deleteFile(file: LocalFile): void;
  /** Returns the first path segment of each cached download's `cacheKey`. */
  listDownloadKeys(): string[];
  /** Deletes the downloads at or below `cacheKey`. */
  deleteDownloads(cacheKey: string): void;
  /** Deletes every picked, received, downloaded and exported file. */
  deleteAllFiles(): void;
}
