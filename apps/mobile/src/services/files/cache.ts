import { Directory, File, Paths } from 'expo-file-system';

export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export const CACHE_DIRECTORY_NAMES = {
  // expo-document-picker chooses this name on both platforms.
  picked: 'DocumentPicker',
  received: 'received',
  downloads: 'downloads',
  exports: 'exports',
} as const;

/** Creates the directory at `pathSegments` in the cache, and returns a reference to a file in it. */
export function prepareCacheFile(pathSegments: string[], fileName: string): File {
  const directory = new Directory(Paths.cache, ...pathSegments);
  directory.create({ intermediates: true, idempotent: true });
  // expo-file-system leaves "[" and "]" unescaped in a path segment, and java.net.URI rejects them.
  return new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
