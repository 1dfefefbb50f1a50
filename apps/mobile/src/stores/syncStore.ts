import { create } from 'zustand';

import { subscribeToEvent } from '../api/events';
import { syncApi } from '../api/sync';
import { getDatabase } from '../database/connection';
import {
  countGuestRecords,
  transferGuestRecords,
  type RecordCounts,
} from '../database/ownerRepository';
import { RECORD_KINDS } from '../database/records';
import {
  countUnsyncedChanges,
  getSyncState,
  requeueRejectedChanges,
} from '../database/syncRepository';
import { syncRecords } from '../sync/syncRecords';
import { onForeground } from '../utils/appState';
import { combineCleanups } from '../utils/cleanups';
import { createRetryTimer } from '../utils/retryTimer';
import { onReconnect, useNetworkStore } from './networkStore';
import { localEdits, reloadStores } from './recordEvents';
import { onSessionChange, onUserDataCleared, useSessionStore } from './sessionStore';

const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

interface SyncState {
  status: 'idle' | 'syncing' | 'failed';
  lastSyncedAt: string | null;
  /** Resolves after a sync that began after the call, or at once for a guest. Never rejects. */
  syncNow: () => Promise<void>;
  countUnsyncedChanges: () => Promise<number>;
  countGuestRecords: () => Promise<RecordCounts>;
  /** Moves the guest's records into the signed-in account. Sync uploads them in the background. */
  uploadGuestRecords: () => Promise<void>;
}

let abortController = new AbortController();
let lastSync = Promise.resolve();
let isSyncQueued = false;

const retryTimer = createRetryTimer(requestSync, MAX_RETRY_DELAY_MS);

async function runSync(): Promise<void> {
  const ownerId = useSessionStore.getState().user?.id;
  if (!ownerId || !useNetworkStore.getState().isConnected) return;

  const database = getDatabase();
  const { signal } = abortController;
  useSyncStore.setState({ status: 'syncing' });
  try {
    await syncRecords({ database, api: syncApi, ownerId, signal, onRecordsChanged: reloadStores });
    if (signal.aborted) return;
    retryTimer.reset();
    useSyncStore.setState({ status: 'idle', lastSyncedAt: new Date().toISOString() });
  } catch {
    if (signal.aborted) return;
    retryTimer.schedule();
    useSyncStore.setState({ status: 'failed' });
  }
}

export const useSyncStore = create<SyncState>()(() => ({
  status: 'idle',
  lastSyncedAt: null,

  syncNow() {
    // Syncs run one at a time, and all calls during one of them share the next.
    if (!isSyncQueued) {
      isSyncQueued = true;
      lastSync = lastSync.then(() => {
        isSyncQueued = false;
        return runSync();
      });
    }
    return lastSync;
  },

  async countUnsyncedChanges() {
    const { user, expiredUser } = useSessionStore.getState();
    const account = user ?? expiredUser;
    return account ? countUnsyncedChanges(getDatabase(), account.id) : 0;
  },

  countGuestRecords: () => countGuestRecords(getDatabase()),

  async uploadGuestRecords() {
    const { user } = useSessionStore.getState();
    if (!user) return;
    await transferGuestRecords(getDatabase(), user.id);
    await reloadStores(RECORD_KINDS);
    requestSync();
  },
}));

function requestSync(): void {
  void useSyncStore.getState().syncNow();
}

function cancelSync(): void {
  abortController.abort();
  abortController = new AbortController();
  retryTimer.reset();
  useSyncStore.setState({ status: 'idle' });
}

export async function restoreSyncState(): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;
  await requeueRejectedChanges(getDatabase(), user.id);
  useSyncStore.setState({ lastSyncedAt: (await getSyncState(getDatabase(), user.id)).syncedAt });
}

export function startSync(): () => void {
  requestSync();
  return combineCleanups(
    onSessionChange(() => {
      cancelSync();
      useSyncStore.setState({ lastSyncedAt: null });
      requestSync();
    }),
    onUserDataCleared(cancelSync),
    onReconnect(requestSync),
    onForeground(requestSync),
    localEdits.subscribe(requestSync),
    subscribeToEvent('sync_changed', requestSync),
    // Events that were sent while the socket was down are lost.
    subscribeToEvent('ready', requestSync),
    cancelSync,
  );
}
