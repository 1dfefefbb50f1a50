import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { AppState, Linking } from 'react-native';

import { CACHE_DIRECTORY_NAMES, prepareCacheFile, UNKNOWN_MIME_TYPE } from '../files/cache';
import type { IncomingShare, SharedContent } from './types';

function isTextPayload({ shareType }: SharePayload): boolean {
  return shareType === 'text' || shareType === 'url';
}

async function readSharedFile(): Promise<SharedContent> {
  const payloads = await getResolvedSharedPayloadsAsync();
  const payload = payloads.find((candidate) => !isTextPayload(candidate));
  if (!payload?.contentUri) return { kind: 'unreadable' };
  // clearSharedPayloads() deletes the library's copy.
  const sharedFile = new File(payload.contentUri);
  const copy = prepareCacheFile([CACHE_DIRECTORY_NAMES.received], String(Date.now()));
  await sharedFile.copy(copy);
  const file = {
    uri: copy.uri,
    name: payload.originalName ?? sharedFile.name,
    mimeType: payload.contentMimeType ?? UNKNOWN_MIME_TYPE,
    sizeBytes: copy.size,
  };
  return { kind: 'file', file };
}

async function readSharedContent(payloads: SharePayload[]): Promise<SharedContent> {
  // Text is not resolved, because resolving a link sends a request to it.
  if (payloads.every(isTextPayload)) {
    return { kind: 'text', text: payloads.map((payload) => payload.value).join('\n') };
  }
  return readSharedFile().catch(() => ({ kind: 'unreadable' }));
}

export const deviceIncomingShare: IncomingShare = {
  subscribe(listener) {
    let isReading = false;

    async function deliverPendingShare(): Promise<void> {
      const payloads = getSharedPayloads();
      if (isReading || payloads.length === 0) return;
      isReading = true;
      const content = await readSharedContent(payloads);
      clearSharedPayloads();
      isReading = false;
      listener(content);
    }

    // A share opens tutti://expo-sharing. In split view the app state does not change.
    const subscriptions = [
      Linking.addEventListener('url', () => void deliverPendingShare()),
      AppState.addEventListener('change', (state) => {
        if (state === 'active') void deliverPendingShare();
      }),
    ];
    void deliverPendingShare();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
