/**
 * One sync of one account: push the local edits, then pull the pages after the stored revision.
 * The server alone decides conflicts. Every step can be repeated, so a failure loses nothing.
 */

import { ApiError, hasErrorCode } from '../api/errors';
import { inputLimits } from '../api/generated/catalog';
import type { SyncApi } from '../api/sync';
import type { SyncChange, SyncPage, SyncPushResult } from '../api/types';
import { RECORD_KINDS, type RecordKind } from '../database/records';
import {
  applyPulledPage,
  applyPushResult,
  getSyncState,
  listPendingChanges,
} from '../database/syncRepository';
import type { Database } from '../services/database/types';

const BATCH_LIMITS = {
  maxChangeCount: inputLimits.maxSyncPushChangeCount,
  // Far below the server's size limit, so that a batch beats its timeout on a slow connection.
  maxCharacterCount: 500_000,
};

export interface SyncContext {
  database: Database;
  api: SyncApi;
  ownerId: string;
  /** Once it is aborted, the sync sends no request and starts no write. */
  signal: AbortSignal;
  onRecordsChanged?: (kinds: RecordKind[]) => Promise<void>;
}

// React Native's AbortSignal has no throwIfAborted.
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new ApiError('cancelled');
}

/** The server refuses a whole batch for one invalid record, so bisect a refused batch. */
async function pushBatch(context: SyncContext, changes: SyncChange[]): Promise<SyncPushResult> {
  throwIfAborted(context.signal);
  try {
    return await context.api.pushChanges(changes, context.signal);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_request', 'request_too_large')) throw error;
  }
  if (changes.length === 1) return { newerChanges: [], rejectedIds: changes.map(({ id }) => id) };

  const middleIndex = Math.ceil(changes.length / 2);
  const first = await pushBatch(context, changes.slice(0, middleIndex));
  const second = await pushBatch(context, changes.slice(middleIndex));
  return {
    newerChanges: [...first.newerChanges, ...second.newerChanges],
    rejectedIds: [...first.rejectedIds, ...second.rejectedIds],
  };
}

async function pushPendingChanges(context: SyncContext, kind: RecordKind): Promise<void> {
  const { database, ownerId, signal } = context;
  for (;;) {
    const pendingChanges = await listPendingChanges(database, kind, ownerId, BATCH_LIMITS);
    if (pendingChanges.length === 0) return;
    const changes = pendingChanges.map(({ change }) => change);
    const result = await pushBatch(context, changes);
    throwIfAborted(signal);
    const changedKinds = await applyPushResult(database, ownerId, { kind, pendingChanges }, result);
    await context.onRecordsChanged?.(changedKinds);
  }
}

async function storePage(context: SyncContext, page: SyncPage): Promise<void> {
  throwIfAborted(context.signal);
  const changedKinds = await applyPulledPage(context.database, context.ownerId, page);
  await context.onRecordsChanged?.(changedKinds);
}

/** Each page is stored while the next one downloads. */
async function pullChanges(context: SyncContext): Promise<void> {
  const { database, api, ownerId, signal } = context;
  const { revision } = await getSyncState(database, ownerId);
  let page = await api.pullPage(revision, signal);
  while (page.hasMore) {
    [page] = await Promise.all([api.pullPage(page.revision, signal), storePage(context, page)]);
  }
  await storePage(context, page);
}

export async function syncRecords(context: SyncContext): Promise<void> {
  for (const kind of RECORD_KINDS) await pushPendingChanges(context, kind);
  await pullChanges(context);
}
