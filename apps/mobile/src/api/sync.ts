import { apiClient } from './client';
import type { SyncChange, SyncPage, SyncPushResult } from './types';

const SYNC_TIMEOUT_MS = 90_000;

export const syncApi = {
  async pushChanges(changes: SyncChange[], signal: AbortSignal): Promise<SyncPushResult> {
    const body = { sentAt: new Date().toISOString(), changes };
    const config = { signal, timeout: SYNC_TIMEOUT_MS };
    return (await apiClient.post<SyncPushResult>('/sync/push', body, config)).data;
  },

  async pullPage(afterRevision: number, signal: AbortSignal): Promise<SyncPage> {
    const config = { params: { afterRevision }, signal, timeout: SYNC_TIMEOUT_MS };
    return (await apiClient.get<SyncPage>('/sync/pull', config)).data;
  },
};

export type SyncApi = typeof syncApi;
